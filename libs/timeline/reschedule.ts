import type { PlanChanges, PlanRecord } from "@/libs/api/generated";
import { addDays, countDaysBetween } from "@/libs/time/days";
import { toInstant, toLocalTime } from "@/libs/time/zones";

import { getStartEvent, sortDayEvents } from "./events";

// Leaves room between neighbors, so that a reorder usually edits only the moved plan.
const SORT_INDEX_STEP = 1024;

export interface PlanEdit {
  plan: PlanRecord;
  changes: PlanChanges;
}

export interface MoveTarget {
  day: string;
  /** The index among the day's other untimed plans. Defaults to after them. */
  untimedIndex?: number;
}

/** Returns the dates and end time that keep `plan`'s start time and duration on `day`. */
export function shiftSchedule(plan: PlanRecord, day: string) {
  const endDate = plan.endDate && addDays(plan.endDate, countDaysBetween(plan.date, day));
  // A stay or a rental lasts whole days and ends at a clock time, even across a clock change.
  const endsByClock = plan.type === "hotel" || plan.type === "car";
  if (endsByClock || !plan.startTime || !plan.endTime) {
    return { date: day, endDate, endTime: plan.endTime };
  }
  const durationMs = Date.parse(plan.endsAt) - Date.parse(plan.startsAt);
  const endTimestamp = Date.parse(toInstant(day, plan.startTime, plan.timezone)) + durationMs;
  const end = toLocalTime(endTimestamp, plan.endTimezone ?? plan.timezone);
  return {
    date: day,
    endDate: endDate || end.date !== day ? end.date : endDate,
    endTime: end.time,
  };
}

function listUntimedPlans(plans: PlanRecord[], day: string): PlanRecord[] {
  const dayPlans = plans.filter(({ date, startTime }) => date === day && !startTime);
  return sortDayEvents(dayPlans.map(getStartEvent)).map(({ plan }) => plan);
}

/** Returns the `sortIndex` that puts a new untimed plan after the others on `day`. */
export function getNextSortIndex(plans: PlanRecord[], day: string): number {
  const last = listUntimedPlans(plans, day).at(-1);
  return last ? last.sortIndex + SORT_INDEX_STEP : 0;
}

/** Returns undefined when no integer is free between the neighbors. */
function findSortIndexBetween(previous?: PlanRecord, next?: PlanRecord): number | undefined {
  if (!next) return previous ? previous.sortIndex + SORT_INDEX_STEP : 0;
  if (!previous) return next.sortIndex - SORT_INDEX_STEP;
  const middle = Math.floor((previous.sortIndex + next.sortIndex) / 2);
  return middle > previous.sortIndex ? middle : undefined;
}

/** Returns the edits that move `plan`, which is one of `plans`. None when it is already there. */
export function buildMoveEdits(
  plan: PlanRecord,
  plans: PlanRecord[],
  { day, untimedIndex }: MoveTarget,
): PlanEdit[] {
  const schedule = shiftSchedule(plan, day);
  if (plan.startTime) return day === plan.date ? [] : [{ plan, changes: schedule }];

  const dayPlans = listUntimedPlans(plans, day);
  const siblings = dayPlans.filter(({ id }) => id !== plan.id);
  const index = untimedIndex ?? siblings.length;
  if (dayPlans[index]?.id === plan.id) return [];

  const sortIndex = findSortIndexBetween(siblings[index - 1], siblings[index]);
  if (sortIndex !== undefined) return [{ plan, changes: { ...schedule, sortIndex } }];
  return [...siblings.slice(0, index), plan, ...siblings.slice(index)].map((item, itemIndex) => ({
    plan: item,
    changes: { ...(item === plan && schedule), sortIndex: itemIndex * SORT_INDEX_STEP },
  }));
}

/** Returns the edits that restore the fields that `edits` set. */
export function invertEdits(edits: PlanEdit[]): PlanEdit[] {
  return edits.map(({ plan, changes }) => ({
    plan,
    changes: Object.fromEntries(
      Object.keys(changes).map((field) => [field, plan[field as keyof PlanRecord] ?? null]),
    ),
  }));
}
