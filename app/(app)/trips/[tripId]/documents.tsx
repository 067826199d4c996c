import { useLocalSearchParams } from "expo-router";

import { TripDocumentsScreen } from "@/components/documents/trip-documents-screen";

export default function TripDocumentsRoute() {
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  return <TripDocumentsScreen tripId={tripId} />;
}
