import { useLocalSearchParams } from "expo-router";

import { TripSettingsScreen } from "@/components/trips/trip-settings-screen";

export default function TripSettingsRoute() {
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  return <TripSettingsScreen tripId={tripId} />;
}
