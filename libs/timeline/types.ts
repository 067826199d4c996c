import type { PlanRecord } from "@/libs/api/generated";

/** A plan has an "end" row when it ends on another day: an arrival, a check-out or a car return. */
export type PlanPhase = "start" | "end";

export interface PlanEvent {
  plan: PlanRecord;
  phase: PlanPhase;
  day: string;
  /** "HH:MM" in `timezone`. Undefined for an untimed event. */
  time?: string;
  timezone: string;
  timestamp: number;
  /** On a check-out, the leg that leaves before the check-out time. */
  earlierLeg?: PlanRecord;
}

/** Two consecutive legs, of which the second leaves where the first arrives. */
export interface Layover {
  inbound: PlanRecord;
  onward: PlanRecord;
}

export type RowContent =
  | ({ kind: "plan" } & PlanEvent)
  | ({ kind: "layover" } & Layover)
  | { kind: "night"; plan: PlanRecord }
  | { kind: "zone"; city: string; offsetChangeMinutes: number }
  | { kind: "empty" };

export interface DayHeaderItem {
  kind: "day";
  key: string;
  day: string;
  /** Counts from 1 on the trip's start date. Undefined outside the trip's dates. */
  dayNumber?: number;
  /** Names the zone, when the day starts in another one than the previous timed row. */
  zoneCity?: string;
}

/** `isFirst` and `isLast` are positions within the day. */
export type RowItem = RowContent & { key: string; day: string; isFirst: boolean; isLast: boolean };

export type TimelineItem = DayHeaderItem | RowItem;

export interface Timeline {
  items: TimelineItem[];
  /** Consecutive days, without gaps. */
  days: string[];
  /** The index in `items` of the header of each of `days`. */
  headerIndices: number[];
}
