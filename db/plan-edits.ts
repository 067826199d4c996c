// Turns the plan form's values into the edits that one Save commits.
import type { PlanChanges, PlanRecord } from "@/libs/api/generated";
import { listLegs } from "@/libs/plans/bookings";
import {
  getPlanChanges,
  NEW_TRIP_ID,
  type PlanFormValues,
  toPlanFields,
} from "@/libs/plans/form-values";
import { getNextSortIndex } from "@/libs/timeline/reschedule";

import type { RecordEdit } from "./editor";

const SHARED_LEG_FIELDS = ["confirmationCode", "provider"] as const;

interface NewPlanOptions {
  planId: string;
  /** The id of the trip to create when `values.tripId` is `NEW_TRIP_ID`. */
  newTripId: string;
  /** Set for a further leg. */
  bookingId?: string;
  plans: PlanRecord[];
}

export function buildCreateEdits(
  values: PlanFormValues,
  { planId, newTripId, bookingId, plans }: NewPlanOptions,
): RecordEdit[] {
  const isNewTrip = values.tripId === NEW_TRIP_ID;
  const tripId = isNewTrip ? newTripId : values.tripId;
  const tripPlans = plans.filter((plan) => plan.tripId === tripId);
  const sortIndex = getNextSortIndex(tripPlans, values.date);
  const planEdit: RecordEdit = {
    operation: "create",
    collection: "plans",
    fields: { ...toPlanFields(values), id: planId, tripId, bookingId, sortIndex },
  };
  if (!isNewTrip) return [planEdit];
  const tripFields = { id: tripId, name: values.newTripName.trim(), startDate: values.date };
  return [{ operation: "create", collection: "trips", fields: tripFields }, planEdit];
}

/** A changed code or seller also changes on each leg that shared the previous value. */
export function buildUpdateEdits(
  values: PlanFormValues,
  initialPlan: PlanRecord,
  plans: PlanRecord[],
): RecordEdit[] {
  const changes = getPlanChanges(values, initialPlan);

  function getLegChanges(leg: PlanRecord): PlanChanges {
    if (leg === initialPlan) return { ...changes, reviewFields: [] };
    const sharedNames = SHARED_LEG_FIELDS.filter((name) => leg[name] === initialPlan[name]);
    return Object.fromEntries(sharedNames.map((name) => [name, changes[name]]));
  }

  return listLegs(initialPlan, plans).map((leg) => ({
    operation: "update",
    collection: "plans",
    id: leg.id,
    changes: getLegChanges(leg),
    initialRecord: leg,
  }));
}
