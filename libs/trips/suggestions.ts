// Corrections that the traveler is offered for the trips that forwarded emails create.
import type { PlanRecord } from "@/libs/api/generated";
import { normalizeSearchText } from "@/libs/format/text";
import { sortByStart } from "@/libs/plans/bookings";
import { getAirport } from "@/libs/reference/airports";
import { countDaysBetween } from "@/libs/time/days";
import { arrivesAtOrigin, isConfirmedLeg } from "@/libs/timeline/legs";

import { getDaySpan, listConfirmedPlans } from "./trip-dates";
import type { TripWithPlans } from "./trip-summary";

const MAX_STOP_DAY_COUNT = 7;
const MIN_EMPTY_DAY_COUNT = 3;

interface MergeSuggestion {
  earlier: TripWithPlans;
  later: TripWithPlans;
}

/** A station's name usually starts with its city, as in "Paris Gare du Nord". */
function getCityKey(airportCode?: string | null, stationName?: string | null) {
  return normalizeSearchText(getAirport(airportCode)?.city ?? stationName ?? "").split(" ")[0];
}

function arrivesInOriginCity(arriving: PlanRecord, departing: PlanRecord): boolean {
  if (arrivesAtOrigin(arriving, departing)) return true;
  const cityKey = getCityKey(arriving.arrAirport, arriving.arrStation);
  return (
    Boolean(cityKey) &&
    cityKey === getCityKey(departing.depAirport, departing.depStation) &&
    (arriving.endTimezone ?? arriving.timezone) === departing.timezone
  );
}

/** True when `earlier` ends away from its origin, and `later` soon leaves from there. */
function isContinuation({ earlier, later }: MergeSuggestion): boolean {
  const earlierLegs = sortByStart(earlier.plans.filter(isConfirmedLeg));
  const [firstLeg, lastLeg] = [earlierLegs[0], earlierLegs.at(-1)];
  const [onwardLeg] = sortByStart(later.plans.filter(isConfirmedLeg));
  if (!firstLeg || !lastLeg || !onwardLeg) return false;
  const { lastDay } = getDaySpan(earlier.trip, earlier.plans);
  return (
    countDaysBetween(lastDay, onwardLeg.date) <= MAX_STOP_DAY_COUNT &&
    !arrivesInOriginCity(lastLeg, firstLeg) &&
    arrivesInOriginCity(lastLeg, onwardLeg)
  );
}

/** One-way tickets on different days each start a trip. `trips` must be in order of start. */
export function listMergeSuggestions(trips: TripWithPlans[], userId?: string): MergeSuggestion[] {
  const ownTrips = trips.filter(({ trip }) => trip.ownerId === userId);
  return ownTrips.flatMap((later, index) => {
    const earlier = ownTrips[index - 1];
    const isImported = [earlier, later].some((entry) => entry?.trip.source === "email");
    return earlier && isImported && isContinuation({ earlier, later }) ? [{ earlier, later }] : [];
  });
}

/** Returns the dates of the plans, when a rebooking has left empty days at an end of the trip. */
export function suggestTripDates({ trip, plans }: TripWithPlans) {
  const confirmedPlans = listConfirmedPlans(plans);
  const [firstPlan] = confirmedPlans;
  if (trip.source !== "email" || !firstPlan) return undefined;
  const { firstDay, lastDay } = getDaySpan({ startDate: firstPlan.date }, confirmedPlans);
  const emptyDayCount = Math.max(
    countDaysBetween(trip.startDate, firstDay),
    countDaysBetween(lastDay, trip.endDate ?? lastDay),
  );
  // A cancelled booking is often about to be replaced, so its days stay.
  const isSuggested =
    emptyDayCount >= MIN_EMPTY_DAY_COUNT && confirmedPlans.length === plans.length;
  return isSuggested ? { startDate: firstDay, endDate: lastDay } : undefined;
}
