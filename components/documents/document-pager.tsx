import { useEffect, useEffectEvent, useRef, useState } from "react";
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { useContentPadding } from "@/components/ui/screen-body";
import { Text } from "@/components/ui/text";
import type { AttachmentRecord } from "@/libs/api/generated";
import { SPACING } from "@/libs/theme";

import { DocumentPage } from "./document-page";

interface DocumentPagerProps {
  attachments: AttachmentRecord[];
  index: number;
  onIndexChange: (index: number) => void;
}

/** Swipes between `attachments`. Only the current page and its neighbors are loaded. */
export function DocumentPager({ attachments, index, onIndexChange }: DocumentPagerProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentPadding = useContentPadding();
  const [{ width, height }, setPageSize] = useState({ width: 0, height: 0 });
  const [zoomedId, setZoomedId] = useState<string | null>(null);
  const pageStyle = { width, height };

  function scrollToPage(pageIndex: number) {
    scrollViewRef.current?.scrollTo({ x: pageIndex * width, animated: false });
  }

  // The current page keeps its position when the layout changes or the files are reordered.
  const alignCurrentPage = useEffectEvent(() => scrollToPage(index));
  const pageOrder = attachments.map(({ id }) => id).join();
  useEffect(() => alignCurrentPage(), [width, pageOrder]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const visibleIndex = Math.round(nativeEvent.contentOffset.x / width);
    if (visibleIndex !== index && attachments[visibleIndex]) onIndexChange(visibleIndex);
  }

  function turnPage(offset: number) {
    const nextIndex = (index + offset + attachments.length) % attachments.length;
    setZoomedId(null);
    onIndexChange(nextIndex);
    scrollToPage(nextIndex);
  }

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        testID="document-pager"
        tabIndex={0}
        horizontal
        pagingEnabled
        scrollEnabled={zoomedId !== attachments[index]?.id}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={handleScroll}
        onLayout={({ nativeEvent }) => setPageSize(nativeEvent.layout)}
        onContentSizeChange={() => scrollToPage(index)}
        style={styles.pager}
      >
        {attachments.map((attachment, pageIndex) => (
          <View key={attachment.id} aria-hidden={pageIndex !== index} style={pageStyle}>
            {Math.abs(pageIndex - index) <= 1 && (
              <DocumentPage
                attachment={attachment}
                isZoomed={zoomedId === attachment.id}
                onZoomChange={(isZoomed) => setZoomedId(isZoomed ? attachment.id : null)}
              />
            )}
          </View>
        ))}
      </ScrollView>
      <View style={[styles.controls, contentPadding]}>
        {attachments.length > 1 && (
          <>
            <IconButton icon="chevronLeft" label="Previous document" onPress={() => turnPage(-1)} />
            <Text variant="callout" color="secondary" isTabular>
              {`${index + 1} of ${attachments.length}`}
            </Text>
            <IconButton icon="chevronRight" label="Next document" onPress={() => turnPage(1)} />
          </>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
  controls: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.lg,
    marginBottom: -SPACING.lg,
  },
});
