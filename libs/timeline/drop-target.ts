import type { PlanRecord } from "@/libs/api/generated";
import { toInstant } from "@/libs/time/zones";

import type { MoveTarget } from "./reschedule";
import type { Timeline } from "./types";

const EDGE_HEIGHT = 72;
const MAX_SCROLL_SPEED = 0.9;
// After this long at an edge the speed starts to rise, so that a distant day stays within reach.
const ACCELERATION_DELAY_MS = 1500;
const MAX_ACCELERATION = 6;

export interface DropTarget extends MoveTarget {
  /** The gap opens above the item at this index. */
  gapIndex: number;
}

interface PointerPosition {
  /** The item under the pointer. */
  index: number;
  isInLowerHalf: boolean;
}

/** An untimed plan lands at the pointer, among the day's untimed plans. A timed plan lands by time. */
export function findDropTarget(
  { items, days, headerIndices }: Timeline,
  plan: PlanRecord,
  pointer: PointerPosition,
): DropTarget {
  const day = items[pointer.index]?.day ?? plan.date;
  const dayIndex = days.indexOf(day);
  const startIndex = (headerIndices[dayIndex] ?? 0) + 1;
  const endIndex = headerIndices[dayIndex + 1] ?? items.length;
  const rows = items.slice(startIndex, endIndex);
  const events = rows.flatMap((row, offset) =>
    row.kind === "plan" ? [{ ...row, index: startIndex + offset }] : [],
  );
  const topIndex = startIndex + rows.filter(({ kind }) => kind === "night").length;

  if (plan.startTime) {
    const timestamp = Date.parse(toInstant(day, plan.startTime, plan.timezone));
    const next =
      events.find((event) => event.plan.id === plan.id && event.phase === "start") ??
      events.find((event) => event.time && event.timestamp > timestamp);
    return { day, gapIndex: next?.index ?? (events.length > 0 ? endIndex : topIndex) };
  }

  const siblings = events.filter(
    (event) => !event.time && event.phase === "start" && event.plan.id !== plan.id,
  );
  const insertionIndex = pointer.index + Number(pointer.isInLowerHalf);
  const siblingsAbove = siblings.filter(({ index }) => index < insertionIndex);
  const previous = siblingsAbove.at(-1);
  return {
    day,
    untimedIndex: siblingsAbove.length,
    gapIndex: previous ? previous.index + 1 : topIndex,
  };
}

/** Returns points per millisecond: negative near the top edge, positive near the bottom, else 0. */
export function getAutoScrollSpeed(pointerY: number, listHeight: number, edgeDurationMs: number) {
  const topDepth = Math.max(0, EDGE_HEIGHT - pointerY);
  const bottomDepth = Math.max(0, pointerY - (listHeight - EDGE_HEIGHT));
  const intensity = Math.max(-1, Math.min(1, (bottomDepth - topDepth) / EDGE_HEIGHT));
  const acceleration = Math.max(1, edgeDurationMs / ACCELERATION_DELAY_MS);
  return intensity * MAX_SCROLL_SPEED * Math.min(acceleration, MAX_ACCELERATION);
}
