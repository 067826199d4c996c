import { router } from "expo-router";

import { MenuButton } from "@/components/ui/icon-button";
import { useShareDocument } from "@/hooks/use-share-document";
import { useUndoableDelete } from "@/hooks/use-undoable-delete";
import type { AttachmentRecord } from "@/libs/api/generated";
import { getDocumentTitle } from "@/libs/documents/document-kinds";
import type { ColorName } from "@/libs/theme";

interface DocumentMenuProps {
  attachment: AttachmentRecord;
  color?: ColorName;
  /** Called before the delete. */
  onDelete?: () => void;
}

export function DocumentMenu({ attachment, color, onDelete }: DocumentMenuProps) {
  const { shareDocument } = useShareDocument();
  const deleteWithUndo = useUndoableDelete();

  function deleteDocument() {
    onDelete?.();
    void deleteWithUndo("attachments", attachment.id, "Document deleted");
  }

  return (
    <MenuButton
      label={`Options for ${getDocumentTitle(attachment)}`}
      color={color}
      actions={[
        { title: "Share", icon: "share", onPress: () => shareDocument(attachment) },
        {
          title: "Edit",
          icon: "edit",
          onPress: () => router.push(`/sheets/edit-document?attachmentId=${attachment.id}`),
        },
        { title: "Delete", icon: "trash", isDestructive: true, onPress: deleteDocument },
      ]}
    />
  );
}
