import { StyleSheet, View } from "react-native";
import PdfRendererView from "react-native-pdf-renderer";

import type { PdfViewerProps } from "@/libs/services/controls";

export function NativePdfViewer({ uri, accessibilityLabel }: PdfViewerProps) {
  return (
    <View aria-label={accessibilityLabel} style={styles.viewer}>
      <PdfRendererView source={uri} maxZoom={5} />
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
});
