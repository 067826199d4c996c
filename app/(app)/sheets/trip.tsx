import { useLocalSearchParams } from "expo-router";

import { TripSheet } from "@/components/trips/trip-sheet";

export default function TripRoute() {
  const { tripId } = useLocalSearchParams<{ tripId?: string }>();
  return <TripSheet tripId={tripId} />;
}
