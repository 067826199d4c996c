import type { PlanRecord } from "@/libs/api/generated";
import { toTimestamp } from "@/libs/time/zones";

export function sortByStart(plans: PlanRecord[]): PlanRecord[] {
  return [...plans].sort((left, right) => toTimestamp(left.startsAt) - toTimestamp(right.startsAt));
}

/** Returns the legs of `plan`'s booking within its trip, earliest first, including `plan`. */
export function listLegs(plan: PlanRecord, plans: PlanRecord[]): PlanRecord[] {
  const otherLegs = plans.filter(
    ({ id, bookingId, tripId }) =>
      id !== plan.id && bookingId === plan.bookingId && tripId === plan.tripId,
  );
  return sortByStart([plan, ...otherLegs]);
}

/** Returns the leg that holds the booking's total price. */
export function findPricedLeg(legs: PlanRecord[]): PlanRecord | undefined {
  return legs.find(({ pricePaid }) => pricePaid);
}
