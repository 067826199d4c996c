import { useMutation } from "@tanstack/react-query";

import type { AttachmentRecord } from "@/libs/api/generated";
import { showErrorToast } from "@/libs/toast";

import { useDocumentFiles } from "./use-document-files";
import { useServices } from "./use-services";

/** Opens the share sheet with a document, after downloading it when necessary. */
export function useShareDocument() {
  const { fileStore } = useServices();
  const { downloadFile } = useDocumentFiles();
  const { mutate, isPending } = useMutation({
    async mutationFn(attachment: AttachmentRecord) {
      await downloadFile(attachment.id);
      await fileStore.shareFile(attachment);
    },
    onError: () => showErrorToast("Couldn’t open this file. Check your connection and try again."),
  });
  return { shareDocument: mutate, isSharing: isPending };
}
