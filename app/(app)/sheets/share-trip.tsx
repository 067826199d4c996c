import { useLocalSearchParams } from "expo-router";

import { ShareTripSheet } from "@/components/sharing/share-trip-sheet";

export default function ShareTripRoute() {
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  return <ShareTripSheet tripId={tripId} />;
}
