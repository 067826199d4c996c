import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { IconCircle } from "@/components/ui/icon-circle";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { Text } from "@/components/ui/text";
import { useOfflineDocuments } from "@/hooks/use-offline-documents";
import { useShareDocument } from "@/hooks/use-share-document";
import { useSyncStatus } from "@/hooks/use-sync-status";
import type { AttachmentRecord } from "@/libs/api/generated";
import {
  DOCUMENT_KINDS,
  formatFileSize,
  getDocumentTitle,
  getViewerType,
} from "@/libs/documents/document-kinds";
import { joinFacts } from "@/libs/format/text";
import { SPACING } from "@/libs/theme";

import { DocumentMenu } from "./document-menu";

interface DocumentRowProps {
  attachment: AttachmentRecord;
  isStored: boolean;
  isUnsent: boolean;
  /** True when another row has the same title. */
  showsFileName: boolean;
}

function DocumentRow({ attachment, isStored, isUnsent, showsFileName }: DocumentRowProps) {
  const { shareDocument, isSharing } = useShareDocument();
  const title = getDocumentTitle(attachment);
  const fileName = showsFileName && attachment.fileName;
  const status = joinFacts([
    isStored ? "Ready offline" : `Not downloaded · ${formatFileSize(attachment.sizeBytes)}`,
    attachment.isPrivate && "Private",
    isUnsent && "Waiting to sync",
  ]);

  function openDocument() {
    if (getViewerType(attachment.mimeType)) router.push(`/documents/${attachment.id}`);
    else shareDocument(attachment);
  }

  return (
    <View style={styles.row}>
      <View style={styles.fill}>
        <ListRow
          title={title}
          accessibilityLabel={joinFacts([`Open ${title}`, fileName, status], ", ")}
          leading={<IconCircle icon={DOCUMENT_KINDS[attachment.kind].icon} />}
          subtitle={
            <>
              {fileName ? (
                <Text variant="detail" color="secondary" isSingleLine>
                  {fileName}
                </Text>
              ) : null}
              <View style={styles.status}>
                <Icon
                  name={isStored ? "checkCircle" : "download"}
                  color={isStored ? "success" : "secondary"}
                  size={15}
                />
                <Text variant="detail" color="secondary" style={styles.fill}>
                  {status}
                </Text>
              </View>
            </>
          }
          hasChevron={false}
          isDisabled={isSharing}
          onPress={openDocument}
        />
      </View>
      <DocumentMenu attachment={attachment} color="secondary" />
    </View>
  );
}

export function DocumentList({ attachments }: { attachments: AttachmentRecord[] }) {
  const { attachmentIds: storedIds } = useOfflineDocuments();
  const { pendingRecordIds } = useSyncStatus();
  const titles = attachments.map(getDocumentTitle);

  return (
    <ListSection>
      {attachments.map((attachment, index) => (
        <DocumentRow
          key={attachment.id}
          attachment={attachment}
          isStored={storedIds.has(attachment.id)}
          isUnsent={pendingRecordIds.includes(attachment.id)}
          showsFileName={titles.filter((title) => title === titles[index]).length > 1}
        />
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: SPACING.xs },
  fill: { flex: 1 },
  status: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
});
