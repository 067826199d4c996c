import { useState } from "react";

import { Sheet } from "@/components/ui/sheet";
import { useRecords } from "@/hooks/use-records";
import { useSyncStatus } from "@/hooks/use-sync-status";
import type { PlanType } from "@/libs/api/generated";
import {
  getEditedPlanValues,
  getNewPlanValues,
  getNextLegValues,
} from "@/libs/plans/form-defaults";
import { NEW_TRIP_ID, type PlanFormContext } from "@/libs/plans/form-values";
import { PLAN_TYPES } from "@/libs/plans/plan-types";

import { RecordPlaceholder } from "../record-placeholder";
import { PlanForm, type PlanFormTarget } from "./plan-form";

export type PlanSheetParams = Partial<
  Record<"tripId" | "date" | "type" | "planId" | "legOf", string>
>;

/** Returns undefined when a record that `params` names does not exist. */
function findTarget(params: PlanSheetParams, context: PlanFormContext): PlanFormTarget | undefined {
  const { tripId, date, planId, legOf } = params;
  if (planId ?? legOf) {
    const plan = context.plans.find(({ id }) => id === (planId ?? legOf));
    if (!plan) return undefined;
    return planId
      ? { initialPlan: plan, defaultValues: getEditedPlanValues(context, plan) }
      : { previousLeg: plan, defaultValues: getNextLegValues(context, plan) };
  }
  if (tripId && !context.trips.some(({ id }) => id === tripId)) return undefined;
  const type = (Object.keys(PLAN_TYPES).find((name) => name === params.type) ??
    "flight") as PlanType;
  const defaultTripId = context.trips.length === 0 ? NEW_TRIP_ID : "";
  return {
    defaultValues: getNewPlanValues(context, { tripId: tripId || defaultTripId, date, type }),
  };
}

/** Edits `planId`, adds a leg to the booking of `legOf`, or adds a plan to `tripId` or any trip. */
export function PlanSheet(params: PlanSheetParams) {
  const tripsQuery = useRecords("trips");
  const plansQuery = useRecords("plans");
  const { firstSync } = useSyncStatus();
  const [target, setTarget] = useState<PlanFormTarget>();
  const { data: trips } = tripsQuery;
  const { data: plans } = plansQuery;

  if (trips && plans) {
    if (target) return <PlanForm target={target} trips={trips} plans={plans} />;
    const foundTarget = firstSync !== "loading" && findTarget(params, { trips, plans });
    if (foundTarget) setTarget(foundTarget);
  }
  return (
    <Sheet title="Plan">
      <RecordPlaceholder
        noun={params.tripId ? "trip" : "plan"}
        queries={[tripsQuery, plansQuery]}
      />
    </Sheet>
  );
}
