import { useLocalSearchParams } from "expo-router";

import { MergeTripSheet } from "@/components/trips/merge-trip-sheet";

export default function MergeTripRoute() {
  const { tripId, targetId } = useLocalSearchParams<{ tripId: string; targetId?: string }>();
  return <MergeTripSheet tripId={tripId} initialTargetId={targetId} />;
}
