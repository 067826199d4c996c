import { useLocalSearchParams } from "expo-router";

import { AddDocumentSheet } from "@/components/documents/add-document-sheet";

export default function AddDocumentRoute() {
  const { planId } = useLocalSearchParams<{ planId: string }>();
  return <AddDocumentSheet planId={planId} />;
}
