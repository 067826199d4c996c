import type { FlashListRef } from "@shopify/flash-list";
import { useCallback, useEffect, useEffectEvent, useRef, useState, type RefObject } from "react";

import { playHaptic } from "@/libs/haptics";
import { findIndexAtOffset, getScrollOffset } from "@/libs/timeline/list-geometry";
import type { Timeline, TimelineItem } from "@/libs/timeline/types";

// A header that is this close to the top already counts as the current day.
const HEADER_THRESHOLD = 24;

/** Synchronizes the day strip and the list. The list opens at today and follows midnight. */
export function useDaySelection(
  listRef: RefObject<FlashListRef<TimelineItem> | null>,
  { items, days, headerIndices }: Timeline,
  today: string,
) {
  const [initialIndex] = useState(headerIndices[days.indexOf(today)] || undefined);
  const [requestedDay, setRequestedDay] = useState(today);
  const selectedDay = days.includes(requestedDay) ? requestedDay : (days[0] ?? today);
  // The last days cannot reach the top, so a chosen day stays selected while it is on screen.
  const targetDayRef = useRef<string | undefined>(today);
  const isJumpingRef = useRef(false);

  const scrollToDay = useCallback(
    async (day: string) => {
      const index = headerIndices[days.indexOf(day)];
      if (index === undefined) return;
      targetDayRef.current = day;
      isJumpingRef.current = true;
      setRequestedDay(day);
      await listRef.current?.scrollToIndex({ index });
      isJumpingRef.current = false;
    },
    [days, headerIndices, listRef],
  );

  const selectDay = useCallback(
    (day: string) => {
      playHaptic("selection");
      void scrollToDay(day);
    },
    [scrollToDay],
  );

  function selectTopDay() {
    const list = listRef.current;
    if (!list || isJumpingRef.current) return;
    const offset = getScrollOffset(list);
    const topDay = items[findIndexAtOffset(list, items.length, offset + HEADER_THRESHOLD)]?.day;
    const isAtEnd =
      offset + list.getWindowSize().height >= list.getChildContainerDimensions().height;
    const targetDay = targetDayRef.current;
    if (!topDay || (targetDay && isAtEnd && targetDay >= topDay)) return;
    targetDayRef.current = undefined;
    setRequestedDay(topDay);
  }

  const previousTodayRef = useRef(today);
  const followMidnight = useEffectEvent(() => {
    const wasAtToday = selectedDay === previousTodayRef.current;
    const hasDayChanged = today !== previousTodayRef.current;
    previousTodayRef.current = today;
    if (hasDayChanged && wasAtToday) void scrollToDay(today);
  });
  useEffect(() => followMidnight(), [today]);

  return { initialIndex, selectedDay, selectDay, selectTopDay };
}
