import type { PlanRecord } from "@/libs/api/generated";
import { normalizeSearchText } from "@/libs/format/text";
import { sortByStart } from "@/libs/plans/bookings";
import { hasLegs } from "@/libs/plans/plan-types";
import { getAirport } from "@/libs/reference/airports";
import { HOUR_MS } from "@/libs/time/units";

import type { Layover } from "./types";

const MAX_LAYOVER_MS = 24 * HOUR_MS;

export function isLeg(plan: PlanRecord): boolean {
  return hasLegs(plan.type);
}

export function isConfirmedLeg(plan: PlanRecord): boolean {
  return isLeg(plan) && plan.status === "confirmed";
}

function getOrigin(leg: PlanRecord) {
  return leg.type === "flight" ? leg.depAirport : leg.depStation;
}

function getDestination(leg: PlanRecord) {
  return leg.type === "flight" ? leg.arrAirport : leg.arrStation;
}

/** Returns the city of a flight's arrival airport, or a train's arrival station. */
export function getDestinationName(leg: PlanRecord): string | undefined {
  const airport = leg.type === "flight" ? getAirport(leg.arrAirport) : undefined;
  return airport?.city ?? getDestination(leg) ?? undefined;
}

/** True when `arriving` ends where `departing` starts. */
export function arrivesAtOrigin(arriving: PlanRecord, departing: PlanRecord): boolean {
  const destination = getDestination(arriving);
  const origin = getOrigin(departing);
  if (!destination || !origin) return false;
  return normalizeSearchText(destination) === normalizeSearchText(origin);
}

function isConnection(inbound: PlanRecord, onward: PlanRecord): boolean {
  const durationMs = Date.parse(onward.startsAt) - Date.parse(inbound.endsAt);
  return (
    Boolean(inbound.endTime) &&
    durationMs >= 0 &&
    durationMs < MAX_LAYOVER_MS &&
    arrivesAtOrigin(inbound, onward) &&
    // The return leg of a day trip is not a connection.
    !arrivesAtOrigin(onward, inbound)
  );
}

/** Returns the layovers by the id of their onward leg. */
export function findLayovers(plans: PlanRecord[]): Map<string, Layover> {
  const legs = sortByStart(plans.filter((plan) => isConfirmedLeg(plan) && plan.startTime));
  const layovers = new Map<string, Layover>();
  legs.forEach((onward, index) => {
    const inbound = legs[index - 1];
    if (inbound && isConnection(inbound, onward)) layovers.set(onward.id, { inbound, onward });
  });
  return layovers;
}
