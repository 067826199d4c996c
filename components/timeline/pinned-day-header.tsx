import type { FlashListRef } from "@shopify/flash-list";
import { useImperativeHandle, useState, type Ref, type RefObject } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";

import { describeDay } from "@/libs/timeline/describe-day";
import { findPinnedHeader, getScrollOffset } from "@/libs/timeline/list-geometry";
import type { Timeline, TimelineItem } from "@/libs/timeline/types";

import { DayHeader } from "./day-header";

export interface PinnedDayHeaderRef {
  /** Call after each scroll and layout of the list. It does not render the list. */
  updatePosition: () => void;
}

interface PinnedDayHeaderProps {
  ref: Ref<PinnedDayHeaderRef>;
  listRef: RefObject<FlashListRef<TimelineItem> | null>;
  timeline: Timeline;
  today: string;
}

/** A copy of the top day's header, drawn over the list until the next header pushes it out. */
export function PinnedDayHeader({ ref, listRef, timeline, today }: PinnedDayHeaderProps) {
  const [headerIndex, setHeaderIndex] = useState<number>();
  const [pushOffset, setPushOffset] = useState<number>();
  const scrollOffset = useSharedValue(0);

  useImperativeHandle(ref, () => ({
    updatePosition() {
      const list = listRef.current;
      if (!list) return;
      const offset = getScrollOffset(list);
      const header = findPinnedHeader(list, timeline.headerIndices, offset);
      scrollOffset.set(offset);
      setHeaderIndex(header?.index);
      setPushOffset(header?.pushOffset);
    },
  }));

  const pushStyle = useAnimatedStyle(() => {
    const translateY = Math.min(0, (pushOffset ?? Infinity) - scrollOffset.get());
    return { transform: [{ translateY }] };
  });

  const item = headerIndex === undefined ? undefined : timeline.items[headerIndex];
  return (
    <View aria-hidden testID="pinned-day-header" style={styles.container}>
      <Animated.View style={pushStyle}>
        {item?.kind === "day" && <DayHeader {...describeDay(item, today)} />}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: "absolute", top: 0, left: 0, right: 0, overflow: "hidden" },
});
