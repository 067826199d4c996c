import { useLocalSearchParams } from "expo-router";

import { MergeTripSheet } from "@/components/trips/merge-trip-sheet";

export default function MergeTripRoute() {
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  return <MergeTripSheet tripId={tripId} />;
}
