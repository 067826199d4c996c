import type { PdfViewerProps } from "@/libs/services/controls";

const FRAME_STYLE = { flex: 1, width: "100%", border: 0, background: "white" };

export function PdfViewer({ uri, accessibilityLabel }: PdfViewerProps) {
  return (
    <iframe title={accessibilityLabel} src={`${uri}#toolbar=0&view=FitH`} style={FRAME_STYLE} />
  );
}
