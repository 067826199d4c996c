import { lazy, Suspense } from "react";
import { StyleSheet, View } from "react-native";

import type { PdfViewerProps } from "@/libs/services/controls";

// A static import would fail the development server's web bundle: Metro refuses this package there.
const PdfRendererView = lazy(() => import("react-native-pdf-renderer"));

export function NativePdfViewer({ uri, accessibilityLabel }: PdfViewerProps) {
  return (
    <View aria-label={accessibilityLabel} style={styles.viewer}>
      <Suspense>
        <PdfRendererView source={uri} maxZoom={5} />
      </Suspense>
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
});
