import { useQuery } from "@tanstack/react-query";
import { Asset } from "expo-asset";
import { ScrollView, StyleSheet } from "react-native";

import { ErrorState } from "@/components/ui/empty-state";
import { memoize } from "@/libs/memoize";
import type { PdfViewerProps } from "@/libs/services/controls";

const RENDER_SCALE = 3;
const PAGE_STYLE = { width: "100%", borderRadius: 8 };

// Headless Chromium has no PDF plugin, so pages are drawn by PDFium compiled to WebAssembly.
const loadPdfium = memoize(async () => {
  const { PDFiumLibrary } = await import("@hyzyla/pdfium");
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro resolves assets by require
  const wasmAsset = Asset.fromModule(require("@hyzyla/pdfium/pdfium.wasm"));
  return PDFiumLibrary.init({ wasmUrl: wasmAsset.uri });
});

/** Returns a data URL for each page of the PDF at `uri`. */
async function renderPages(uri: string): Promise<string[]> {
  const content = new Uint8Array(await (await fetch(uri)).arrayBuffer());
  const pdf = await (await loadPdfium()).loadDocument(content);
  const pageUrls = [];
  for (const page of pdf.pages()) {
    const { data, width, height } = await page.render({ scale: RENDER_SCALE, render: "bitmap" });
    const canvas = Object.assign(document.createElement("canvas"), { width, height });
    canvas.getContext("2d")?.putImageData(new ImageData(new Uint8ClampedArray(data), width), 0, 0);
    pageUrls.push(canvas.toDataURL());
  }
  pdf.destroy();
  return pageUrls;
}

export function PdfViewer({ uri, accessibilityLabel }: PdfViewerProps) {
  const { data, isError, refetch } = useQuery({
    queryKey: ["pdfPages", uri],
    queryFn: () => renderPages(uri),
    staleTime: Infinity,
    gcTime: 0,
  });

  if (isError)
    return (
      <ErrorState
        title="Couldn’t open this file"
        message="The preview can’t draw this PDF."
        onRetry={refetch}
      />
    );
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.pages}>
      {data?.map((pageUrl, index) => (
        <img
          key={index}
          src={pageUrl}
          alt={`${accessibilityLabel}, page ${index + 1}`}
          style={PAGE_STYLE}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pages: { flexGrow: 1, justifyContent: "center", gap: 12, padding: 12 },
});
