import { useLocalSearchParams } from "expo-router";

import { AddDocumentSheet } from "@/components/documents/add-document-sheet";

export default function AddDocumentRoute() {
  const { tripId, planId } = useLocalSearchParams<{ tripId: string; planId?: string }>();
  return <AddDocumentSheet tripId={tripId} planId={planId} />;
}
