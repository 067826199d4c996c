import type { AttachmentKind, AttachmentRecord } from "@/libs/api/generated";
import { formatNumber } from "@/libs/format/text";
import type { IconName } from "@/libs/theme/icons";

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;
export const MAX_FILE_BYTES = 10 * MEGABYTE;

/** In the order that lists show them. */
export const DOCUMENT_KINDS: Record<AttachmentKind, { label: string; icon: IconName }> = {
  boarding_pass: { label: "Boarding pass", icon: "qrCode" },
  ticket: { label: "Ticket", icon: "ticket" },
  visa: { label: "Visa", icon: "passport" },
  other: { label: "Other", icon: "document" },
};

export const DOCUMENT_KIND_NAMES = Object.keys(DOCUMENT_KINDS) as AttachmentKind[];

/** Returns null for a type that only another app can open. */
export function getViewerType(mimeType: string): "pdf" | "image" | null {
  if (mimeType === "application/pdf") return "pdf";
  return /^image\/(jpe?g|png|gif|webp|hei[cf]|avif)$/.test(mimeType) ? "image" : null;
}

export function getDocumentTitle({ kind, fileName }: AttachmentRecord): string {
  return kind === "other" ? fileName.replace(/(.)\.\w{1,6}$/, "$1") : DOCUMENT_KINDS[kind].label;
}

/** Rounds up, so that a file just over the limit does not read as "10 MB". */
export function formatFileSize(sizeBytes: number): string {
  return sizeBytes < MEGABYTE
    ? `${formatNumber(Math.ceil(sizeBytes / KILOBYTE))} KB`
    : `${formatNumber(Math.ceil((10 * sizeBytes) / MEGABYTE) / 10)} MB`;
}

/** Returns the attachments of a plan by kind, then oldest first. */
export function listPlanDocuments(
  attachments: AttachmentRecord[],
  planId: string,
): AttachmentRecord[] {
  return attachments
    .filter((attachment) => attachment.planId === planId)
    .sort(
      (left, right) =>
        DOCUMENT_KIND_NAMES.indexOf(left.kind) - DOCUMENT_KIND_NAMES.indexOf(right.kind) ||
        Date.parse(left.createdAt) - Date.parse(right.createdAt),
    );
}
