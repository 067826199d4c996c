import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useEffectEvent, useState, type RefObject } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { playHaptic } from "@/libs/haptics";
import { findDropTarget, getAutoScrollSpeed, type DropTarget } from "@/libs/timeline/drop-target";
import { findIndexAtOffset, getScrollOffset } from "@/libs/timeline/list-geometry";
import type { PlanEvent, Timeline, TimelineItem } from "@/libs/timeline/types";

export const HOLD_DURATION_MS = 350;
// A row that is lifted near an edge does not scroll the list until the finger has moved this far.
const MIN_SCROLL_DISTANCE = 12;
// Bounds the jump after a dropped frame.
const MAX_FRAME_DURATION_MS = 50;

type List = FlashListRef<TimelineItem>;

export interface PlanDrag {
  event: PlanEvent;
  sourceIndex: number;
  rowHeight: number;
  /** From the top of the row to the pointer. */
  grabOffset: number;
  startY: number;
  target: DropTarget;
  isDropped: boolean;
  /** The items stay as they were at the lift, so that a companion's edit cannot move the target. */
  timeline: Timeline;
}

function locatePointer(list: List, { items }: Timeline, pointerY: number) {
  const visibleY = Math.max(0, Math.min(pointerY, list.getWindowSize().height));
  const offset = visibleY + getScrollOffset(list);
  const index = findIndexAtOffset(list, items.length, offset);
  const { y, height } = list.getLayout(index) ?? { y: 0, height: 0 };
  return { index, height, offsetInRow: offset - y, isInLowerHalf: offset - y > height / 2 };
}

/**
 * One gesture on the whole list drags any plan. A gesture on each row would end when auto-scroll
 * recycles that row. The lifted row follows `pointerY` on the UI thread.
 */
export function usePlanDrag(
  listRef: RefObject<List | null>,
  timeline: Timeline,
  onDrop: (planId: string, target: DropTarget) => Promise<unknown>,
) {
  const [drag, setDrag] = useState<PlanDrag>();
  const pointerY = useSharedValue(0);

  function startDrag(startY: number) {
    const list = listRef.current;
    if (!list || drag) return;
    const { index, height, offsetInRow } = locatePointer(list, timeline, startY);
    const event = timeline.items[index];
    if (event?.kind !== "plan" || event.phase !== "start" || offsetInRow > height) return;
    playHaptic("lift");
    setDrag({
      event,
      sourceIndex: index,
      rowHeight: height,
      grabOffset: offsetInRow,
      startY,
      target: { day: event.day, gapIndex: index },
      isDropped: false,
      timeline,
    });
  }

  function findTarget({ event, timeline: liftedTimeline }: PlanDrag, list: List, y: number) {
    return findDropTarget(liftedTimeline, event.plan, locatePointer(list, liftedTimeline, y));
  }

  function endDrag(endY: number, isReleased: boolean) {
    setDrag((current) => {
      const list = listRef.current;
      if (current?.isDropped) return current;
      if (!current || !list || !isReleased) return undefined;
      return { ...current, target: findTarget(current, list, endY), isDropped: true };
    });
  }

  // The gap stays open until the confirmation and the save are done.
  const saveDrop = useEffectEvent(async () => {
    if (drag) await onDrop(drag.event.plan.id, drag.target);
    setDrag(undefined);
  });
  const isDropped = drag?.isDropped;
  useEffect(() => {
    if (isDropped) void saveDrop();
  }, [isDropped]);

  /** Returns whether the list is auto-scrolling. */
  const trackPointer = useEffectEvent((frameDurationMs: number, edgeDurationMs: number) => {
    const list = listRef.current;
    if (!drag || drag.isDropped || !list) return false;
    const y = pointerY.get();
    const target = findTarget(drag, list, y);
    if (target.gapIndex !== drag.target.gapIndex || target.day !== drag.target.day) {
      if (target.day !== drag.target.day) playHaptic("selection");
      setDrag((current) => (current && !current.isDropped ? { ...current, target } : current));
    }
    const speed = getAutoScrollSpeed(y, list.getWindowSize().height, edgeDurationMs);
    if (speed === 0 || Math.abs(y - drag.startY) < MIN_SCROLL_DISTANCE) return false;
    const offset = Math.max(0, list.getAbsoluteLastScrollOffset() + speed * frameDurationMs);
    list.scrollToOffset({ offset, animated: false });
    return true;
  });
  useEffect(() => {
    if (isDropped !== false) return;
    let previousMs = performance.now();
    let edgeDurationMs = 0;
    let frameId = requestAnimationFrame(function handleFrame() {
      const nowMs = performance.now();
      const frameDurationMs = Math.min(nowMs - previousMs, MAX_FRAME_DURATION_MS);
      const isScrolling = trackPointer(frameDurationMs, edgeDurationMs);
      edgeDurationMs = isScrolling ? edgeDurationMs + frameDurationMs : 0;
      previousMs = nowMs;
      frameId = requestAnimationFrame(handleFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isDropped]);

  const gesture = Gesture.Pan()
    .withTestId("plan-drag")
    .activateAfterLongPress(HOLD_DURATION_MS)
    .maxPointers(1)
    .onStart(({ y }) => {
      pointerY.set(y);
      scheduleOnRN(startDrag, y);
    })
    .onUpdate(({ y }) => pointerY.set(y))
    .onEnd(({ y }, isReleased) => scheduleOnRN(endDrag, y, isReleased));

  return { gesture, drag, pointerY };
}
