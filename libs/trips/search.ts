import type { PlanRecord } from "@/libs/api/generated";
import { joinFacts, normalizeSearchText } from "@/libs/format/text";
import { sortByStart } from "@/libs/plans/bookings";

import type { TripWithPlans } from "./trip-summary";

export interface SearchEntry extends TripWithPlans {
  /** Undefined when the entry is the trip itself. */
  plan?: PlanRecord;
  text: string;
}

function getPlanText(plan: PlanRecord): string {
  const facts = [
    plan.title,
    plan.type,
    // Without separators, a code matches whether it is typed as "PP-20417" or "pp20417".
    plan.confirmationCode?.replace(/[\s_/-]/g, ""),
    joinFacts([plan.carrierCode, plan.flightNumber], ""),
    plan.provider,
    plan.depAirport,
    plan.arrAirport,
    plan.propertyName,
    plan.company,
    plan.pickupLocation,
    plan.dropoffLocation,
    plan.operatorName,
    plan.trainNumber,
    plan.depStation,
    plan.arrStation,
    plan.address,
    plan.notes,
  ];
  return normalizeSearchText(joinFacts(facts, " "));
}

/** Lists all trips and then all plans, each in the order of `trips`. */
export function buildSearchEntries(trips: TripWithPlans[]): SearchEntry[] {
  return [
    ...trips.map((item) => ({ ...item, text: normalizeSearchText(item.trip.name) })),
    ...trips.flatMap((item) =>
      sortByStart(item.plans).map((plan) => ({ ...item, plan, text: getPlanText(plan) })),
    ),
  ];
}

/** An entry matches when it contains every word of `query`, in any order. */
export function searchEntries(entries: SearchEntry[], query: string): SearchEntry[] {
  const words = normalizeSearchText(query).split(" ").filter(Boolean);
  if (words.length === 0) return [];
  return entries.filter(({ text }) => words.every((word) => text.includes(word)));
}
