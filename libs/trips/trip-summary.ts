import type { PlanRecord, TripRecord } from "@/libs/api/generated";
import { formatDay } from "@/libs/format/dates";
import { sumByCurrency } from "@/libs/format/money";
import { formatCount, formatNumber, joinFacts } from "@/libs/format/text";
import { groupBy } from "@/libs/group-by";
import { sortByStart } from "@/libs/plans/bookings";
import { countDaysBetween } from "@/libs/time/days";
import {
  getOpenDeadline,
  getSavingTag,
  REVIEW_TAG,
  type Saving,
  type TagContent,
} from "@/libs/timeline/plan-tags";

import { formatTripDates, getTripEndDay, isTripPast, listConfirmedPlans } from "./trip-dates";

export const ASSISTANT_TAG: TagContent = {
  label: "Added by your assistant",
  tone: "action",
  icon: "sparkles",
};

export interface TripWithPlans {
  trip: TripRecord;
  plans: PlanRecord[];
}

/** Earliest start first. */
export function attachPlans(trips: TripRecord[], plans: PlanRecord[]): TripWithPlans[] {
  const plansByTripId = groupBy(plans, ({ tripId }) => tripId);
  return [...trips]
    .sort((left, right) => countDaysBetween(right.startDate, left.startDate))
    .map((trip) => ({ trip, plans: plansByTripId.get(trip.id) ?? [] }));
}

export function isTripCancelled(plans: PlanRecord[]): boolean {
  return plans.length > 0 && listConfirmedPlans(plans).length === 0;
}

/** Each list starts with the trip that is nearest to `now`. Cancelled trips end `upcoming`. */
export function partitionTrips(trips: TripWithPlans[], now: Date) {
  const groups = groupBy(trips, ({ trip, plans }) => {
    if (isTripPast(trip, plans, now)) return "past";
    return isTripCancelled(plans) ? "cancelled" : "upcoming";
  });
  const upcoming = [...(groups.get("upcoming") ?? []), ...(groups.get("cancelled") ?? [])];
  return { upcoming, past: (groups.get("past") ?? []).reverse() };
}

/** Returns "May 13 – 20 · 11 plans · 2 cancelled". */
export function formatTripSummary({ trip, plans }: TripWithPlans, today: string): string {
  const confirmedCount = listConfirmedPlans(plans).length;
  const cancelledCount = plans.length - confirmedCount;
  return joinFacts([
    formatTripDates(trip, plans, today),
    plans.length === 0 && "No plans yet",
    confirmedCount > 0 && formatCount(confirmedCount, "plan"),
    cancelledCount > 0 &&
      (confirmedCount > 0 ? `${formatNumber(cancelledCount)} cancelled` : "Cancelled"),
  ]);
}

/** Returns "In 5 days", "Tomorrow", "Today" or "Day 3 of 8". */
export function formatCountdown({ trip, plans }: TripWithPlans, today: string): string {
  const remainingDayCount = countDaysBetween(today, trip.startDate);
  if (remainingDayCount >= 0) {
    return (
      ["Today", "Tomorrow"][remainingDayCount] ?? `In ${formatCount(remainingDayCount, "day")}`
    );
  }
  const dayCount = countDaysBetween(trip.startDate, getTripEndDay(trip, plans)) + 1;
  const dayNumber = 1 - remainingDayCount;
  return dayNumber > dayCount ? `Day ${dayNumber}` : `Day ${dayNumber} of ${dayCount}`;
}

/** Returns what the confirmed plans cost, with one total for each currency. */
export function sumPricesPaid(plans: PlanRecord[]) {
  return sumByCurrency(
    sortByStart(listConfirmedPlans(plans)).flatMap(({ pricePaid, currency }) =>
      pricePaid && currency ? [{ amount: pricePaid, currency }] : [],
    ),
  );
}

function getTotalSavingTag(savings: Saving[]): TagContent | undefined {
  const [total, otherTotal] = sumByCurrency(savings);
  if (!total) return undefined;
  const tag = getSavingTag({ ...total, isEstimate: savings.some(({ isEstimate }) => isEstimate) });
  // Amounts in different currencies are never summed.
  return otherTotal ? { ...tag, label: `${formatCount(savings.length, "saving")} to claim` } : tag;
}

function getUrgentDeadlineTag(plans: PlanRecord[], now: Date): TagContent | undefined {
  const [deadline] = plans
    .flatMap((plan) => getOpenDeadline(plan, now) ?? [])
    .sort((left, right) => left.remainingMs - right.remainingMs);
  if (!deadline?.isUrgent) return undefined;
  const label = `Free cancellation ends ${formatDay(deadline.date)}`;
  return { label, tone: "warning", icon: "clock" };
}

/** Returns the one fact about a trip that most needs attention. */
export function getTripTag(
  { trip, plans }: TripWithPlans,
  savings: ReadonlyMap<string, Saving>,
  now: Date,
): TagContent | undefined {
  const attentionTag =
    getTotalSavingTag(plans.flatMap(({ id }) => savings.get(id) ?? [])) ??
    getUrgentDeadlineTag(plans, now);
  if (attentionTag) return attentionTag;
  if (listConfirmedPlans(plans).some(({ needsReview }) => needsReview)) return REVIEW_TAG;
  if (trip.source === "assistant") return ASSISTANT_TAG;
  if (trip.members.length > 1) {
    const label = formatCount(trip.members.length, "traveler");
    return { label, tone: "secondary", icon: "people" };
  }
  return undefined;
}
