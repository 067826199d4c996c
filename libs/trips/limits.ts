// The server's limits. Checking them here reports a problem before an offline edit is queued.
import { formatNumber } from "@/libs/format/text";
import { countDaysBetween } from "@/libs/time/days";

import { getDaySpan, type PlanDates, type TripDates } from "./trip-dates";
import type { TripWithPlans } from "./trip-summary";

const MAX_PLAN_COUNT = 2000;
const MAX_MEMBER_COUNT = 50;
const MAX_SPAN_DAY_COUNT = 731;

/** Returns a message for the traveler when `trip` with `plans` would exceed a limit. */
export function getTripLimitError(trip: TripDates, plans: PlanDates[]): string | undefined {
  if (plans.length > MAX_PLAN_COUNT) {
    return `A trip can hold up to ${formatNumber(MAX_PLAN_COUNT)} plans.`;
  }
  const { firstDay, lastDay } = getDaySpan(trip, plans);
  if (countDaysBetween(firstDay, lastDay) > MAX_SPAN_DAY_COUNT) {
    return "A trip and its plans can span up to 2 years.";
  }
  return undefined;
}

export function getMergeLimitError(source: TripWithPlans, target: TripWithPlans) {
  const members = [...source.trip.members, ...target.trip.members];
  if (new Set(members.map(({ userId }) => userId)).size > MAX_MEMBER_COUNT) {
    return `A trip can have up to ${MAX_MEMBER_COUNT} travelers.`;
  }
  const spans = [source, target].map(({ trip }) => ({
    date: trip.startDate,
    endDate: trip.endDate,
  }));
  const { firstDay, lastDay } = getDaySpan(target.trip, spans);
  const mergedTrip = { startDate: firstDay, endDate: lastDay };
  return getTripLimitError(mergedTrip, [...source.plans, ...target.plans]);
}
