import type { PlanRecord } from "@/libs/api/generated";
import { formatDay } from "@/libs/format/dates";
import { formatCount } from "@/libs/format/text";
import { playHaptic } from "@/libs/haptics";
import { redactError } from "@/libs/redact-error";
import {
  buildMoveEdits,
  invertEdits,
  shiftSchedule,
  type MoveTarget,
  type PlanEdit,
} from "@/libs/timeline/reschedule";
import { showErrorToast, showToast, showUndoToast } from "@/libs/toast";
import { describeNewAccess } from "@/libs/trips/access";
import { getTripLimitError } from "@/libs/trips/limits";
import type { TripWithPlans } from "@/libs/trips/trip-summary";

import { useRecordEditor } from "./use-record-editor";
import { useServices } from "./use-services";

/** Moves plans out of `source`'s days or out of `source`. Each function resolves to whether it did. */
export function useMovePlan(source: TripWithPlans) {
  const editor = useRecordEditor();
  const { dialogs, crashReporter } = useServices();

  async function saveEdits(edits: PlanEdit[]): Promise<boolean> {
    try {
      await editor.applyEdits(
        edits.map(({ plan, changes }) => ({
          operation: "update",
          collection: "plans",
          id: plan.id,
          changes,
        })),
      );
      return true;
    } catch (error) {
      crashReporter.reportError(redactError(error));
      showErrorToast("Couldn’t move it. Try again.");
      return false;
    }
  }

  async function saveWithUndo(edits: PlanEdit[], message: string): Promise<boolean> {
    if (!(await saveEdits(edits))) return false;
    playHaptic("success");
    showUndoToast(message, async () => {
      if (await saveEdits(invertEdits(edits))) showToast("Moved back");
    });
    return true;
  }

  async function moveToDay(planId: string, target: MoveTarget): Promise<boolean> {
    // A companion can delete the plan during a drag.
    const plan = source.plans.find(({ id }) => id === planId);
    if (!plan) return false;
    const edits = buildMoveEdits(plan, source.plans, target);
    if (edits.length === 0) return false;
    if (target.day === plan.date) return saveWithUndo(edits, "Order changed");

    const otherPlans = source.plans.filter(({ id }) => id !== plan.id);
    const movedPlan = shiftSchedule(plan, target.day);
    const limitError = getTripLimitError(source.trip, [...otherPlans, movedPlan]);
    if (limitError) {
      showErrorToast(limitError);
      return false;
    }
    const dayText = formatDay(target.day, "weekday");
    const isConfirmed =
      !plan.confirmationCode ||
      (await dialogs.confirm({
        title: `Move to ${dayText}?`,
        message: `This only changes your timeline. Booking ${plan.confirmationCode} keeps its date until you change it with ${plan.provider ?? "the provider"}.`,
        confirmLabel: "Move",
      }));
    return isConfirmed && saveWithUndo(edits, `Moved to ${dayText}`);
  }

  async function moveToTrip(plans: PlanRecord[], target: TripWithPlans): Promise<boolean> {
    const limitError = getTripLimitError(target.trip, [...target.plans, ...plans]);
    if (limitError) {
      showErrorToast(limitError);
      return false;
    }
    const subject = plans.length > 1 ? `these ${formatCount(plans.length, "plan")}` : "this plan";
    const message = describeNewAccess(
      source.trip,
      target.trip,
      `${subject}, with prices and shared documents`,
    );
    const title = `Move to ${target.trip.name}?`;
    const isConfirmed =
      !message || (await dialogs.confirm({ title, message, confirmLabel: "Move" }));
    const edits = plans.map((plan) => ({ plan, changes: { tripId: target.trip.id } }));
    if (!isConfirmed || !(await saveEdits(edits))) return false;
    playHaptic("success");
    // No Undo: in the target trip, the user may lack the right to move the plan back.
    showToast(`Moved to ${target.trip.name}`);
    return true;
  }

  return { moveToDay, moveToTrip };
}
