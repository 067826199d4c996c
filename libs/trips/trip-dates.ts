import type { PlanRecord, TripRecord } from "@/libs/api/generated";
import { formatDayRange } from "@/libs/format/dates";
import { getToday } from "@/libs/time/days";

export type TripDates = Pick<TripRecord, "startDate" | "endDate">;
export type PlanDates = Pick<PlanRecord, "date" | "endDate">;

/** Returns the first and last day among the trip's own dates and those of its plans. */
export function getDaySpan(trip: TripDates, plans: PlanDates[]) {
  let firstDay = trip.startDate;
  let lastDay = trip.endDate ?? trip.startDate;
  for (const { date, endDate } of plans) {
    for (const day of [date, endDate ?? date]) {
      if (day < firstDay) firstDay = day;
      if (day > lastDay) lastDay = day;
    }
  }
  return { firstDay, lastDay };
}

export function listConfirmedPlans(plans: PlanRecord[]): PlanRecord[] {
  return plans.filter(({ status }) => status === "confirmed");
}

/** A trip with no end date ends with its last plan. */
export function getTripEndDay(trip: TripDates, plans: PlanRecord[]): string {
  return trip.endDate ?? getDaySpan(trip, listConfirmedPlans(plans)).lastDay;
}

/** The last arrival is compared as an instant, because the phone's day can be ahead of it. */
export function isTripPast(trip: TripDates, plans: PlanRecord[], now: Date): boolean {
  return (
    getTripEndDay(trip, plans) < getToday(now) &&
    listConfirmedPlans(plans).every(({ endsAt }) => Date.parse(endsAt) < now.getTime())
  );
}

export function formatTripDates(trip: TripDates, plans: PlanRecord[], today: string): string {
  const withYear = trip.startDate.slice(0, 4) !== today.slice(0, 4);
  return formatDayRange(trip.startDate, getTripEndDay(trip, plans), { withYear });
}
