// The server's limits. Checking them here reports a problem before an offline edit is queued.
import { formatNumber } from "@/libs/format/text";
import { countDaysBetween } from "@/libs/time/days";

import { getDaySpan, type PlanDates, type TripDates } from "./trip-dates";

const MAX_PLAN_COUNT = 2000;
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
