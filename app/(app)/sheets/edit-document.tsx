import { useLocalSearchParams } from "expo-router";

import { EditDocumentSheet } from "@/components/documents/edit-document-sheet";

export default function EditDocumentRoute() {
  const { attachmentId } = useLocalSearchParams<{ attachmentId: string }>();
  return <EditDocumentSheet attachmentId={attachmentId} />;
}
