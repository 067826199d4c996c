import { useLocalSearchParams } from "expo-router";

import { DocumentViewerScreen } from "@/components/documents/document-viewer-screen";

export default function DocumentViewerRoute() {
  const { attachmentId } = useLocalSearchParams<{ attachmentId: string }>();
  return <DocumentViewerScreen attachmentId={attachmentId} />;
}
