import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { EmptyState, ErrorState } from "@/components/ui/empty-state";
import { LOCAL_QUERY_OPTIONS } from "@/hooks/query-cache";
import { localQueryKeys } from "@/hooks/query-keys";
import { useDocumentFiles } from "@/hooks/use-document-files";
import { useOfflineDocuments } from "@/hooks/use-offline-documents";
import { useServices } from "@/hooks/use-services";
import { useShareDocument } from "@/hooks/use-share-document";
import { useSyncStatus } from "@/hooks/use-sync-status";
import { useTheme } from "@/hooks/use-theme";
import type { AttachmentRecord } from "@/libs/api/generated";
import { getDocumentTitle, getViewerType } from "@/libs/documents/document-kinds";

import { ZoomableImage } from "./zoomable-image";

interface DocumentPageProps {
  attachment: AttachmentRecord;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** One file of the viewer. A file that is not on the phone downloads as soon as it is online. */
export function DocumentPage({ attachment, ...zoomProps }: DocumentPageProps) {
  const { controls, fileStore } = useServices();
  const { colors } = useTheme();
  const { downloadFile } = useDocumentFiles();
  const { shareDocument, isSharing } = useShareDocument();
  const { isOnline } = useSyncStatus();
  const isStored = useOfflineDocuments().attachmentIds.has(attachment.id);
  const [isUnreadable, setIsUnreadable] = useState(false);
  const viewerType = isUnreadable ? null : getViewerType(attachment.mimeType);
  const isAvailable = isStored || isOnline;
  const uriQuery = useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: localQueryKeys.fileUri(attachment.id),
    queryFn: () => downloadFile(attachment.id).then(() => fileStore.getFileUri(attachment.id)),
    enabled: isAvailable && viewerType !== null,
    gcTime: 0,
  });

  if (viewerType === null) {
    return (
      <EmptyState
        icon="document"
        title={attachment.fileName}
        message="This file opens in another app."
        action={{
          label: "Open in…",
          isLoading: isSharing,
          onPress: () => shareDocument(attachment),
        }}
      />
    );
  }
  if (uriQuery.data) {
    const viewProps = {
      uri: uriQuery.data,
      accessibilityLabel: `${getDocumentTitle(attachment)} document`,
    };
    if (viewerType === "pdf") return <controls.PdfViewer {...viewProps} />;
    return <ZoomableImage {...viewProps} {...zoomProps} onError={() => setIsUnreadable(true)} />;
  }
  if (!isAvailable) {
    return (
      <EmptyState
        icon="offline"
        tone="secondary"
        title="Not on this phone yet"
        message="It will open as soon as you’re back online."
      />
    );
  }
  if (uriQuery.isError && !uriQuery.isFetching) {
    return <ErrorState title="Couldn’t download this" onRetry={uriQuery.refetch} />;
  }
  return <ActivityIndicator aria-label="Loading" color={colors.secondary} style={styles.spinner} />;
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
