import { useStore } from "@tanstack/react-form";
import { router } from "expo-router";
import { useState } from "react";

import { Banner } from "@/components/ui/banner";
import { submitForm } from "@/components/ui/form-binding";
import { FormSheet } from "@/components/ui/form-sheet";
import { SwitchRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { buildCreateEdits, buildUpdateEdits } from "@/db/plan-edits";
import { usePlanForm } from "@/hooks/use-plan-form";
import { useRecordEditor } from "@/hooks/use-record-editor";
import type { PlanRecord, TripRecord } from "@/libs/api/generated";
import { goBack } from "@/libs/navigation";
import { findPricedLeg, listLegs } from "@/libs/plans/bookings";
import { NEW_TRIP_ID, type PlanFormValues } from "@/libs/plans/form-values";
import { hasLegs, PLAN_TYPES } from "@/libs/plans/plan-types";

import { BookingFields } from "./booking-fields";
import { PlanFormContext } from "./form-fields";
import { MoreFields } from "./more-fields";
import { TripFields } from "./trip-fields";
import { TYPE_FIELDS } from "./type-fields";
import { TypeSelector } from "./type-selector";

/** Fixed when the form opens, so that a pull never replaces what the traveler typed. */
export interface PlanFormTarget {
  defaultValues: PlanFormValues;
  initialPlan?: PlanRecord;
  /** A leg of the booking that the new plan joins. */
  previousLeg?: PlanRecord;
}

interface PlanFormProps {
  target: PlanFormTarget;
  trips: TripRecord[];
  plans: PlanRecord[];
}

export function PlanForm({ target, trips, plans }: PlanFormProps) {
  const { defaultValues, initialPlan, previousLeg } = target;
  const { applyEdits, createId } = useRecordEditor();
  const [newIds] = useState(() => ({ planId: createId(), newTripId: createId() }));
  const [isAddingLeg, setIsAddingLeg] = useState(false);
  const form = usePlanForm({
    context: { trips, plans, initialPlan },
    defaultValues,
    onSubmit: (values) =>
      applyEdits(
        initialPlan
          ? buildUpdateEdits(values, initialPlan, plans)
          : buildCreateEdits(values, { ...newIds, bookingId: previousLeg?.bookingId, plans }),
      ),
  });
  const { api } = form;
  const type = useStore(api.store, ({ values }) => values.type);
  const tripId = useStore(api.store, ({ values }) => values.tripId);
  // Choosing the type of a new plan is not yet work worth a question.
  const isDirty = useStore(api.store, ({ values }) =>
    (Object.keys(values) as (keyof PlanFormValues)[])
      .filter((name) => name !== "type" || initialPlan)
      .some((name) => values[name] !== defaultValues[name]),
  );
  const errorCount = useStore(
    api.store,
    ({ errorMap }) => Object.keys(errorMap.onDynamic ?? {}).length,
  );

  const bookingLeg = initialPlan ?? previousLeg;
  const otherLegs = bookingLeg
    ? listLegs(bookingLeg, plans).filter(({ id }) => id !== initialPlan?.id)
    : [];
  const hasTripChoice = ["", NEW_TRIP_ID].includes(defaultValues.tripId);
  const isRemoved = initialPlan
    ? !plans.some(({ id }) => id === initialPlan.id)
    : !["", NEW_TRIP_ID].includes(tripId) && !trips.some(({ id }) => id === tripId);
  const canAddLeg = !initialPlan && hasLegs(type);
  const TypeFields = TYPE_FIELDS[type];

  function handleSaved() {
    if (canAddLeg && isAddingLeg) {
      router.replace({ pathname: "/sheets/plan", params: { legOf: newIds.planId } });
    } else if (hasTripChoice) {
      router.replace(`/trips/${tripId === NEW_TRIP_ID ? newIds.newTripId : tripId}`);
    } else {
      goBack();
    }
  }

  function renderFooter() {
    if (isRemoved) {
      const title = `This ${initialPlan ? "plan" : "trip"} is no longer here`;
      return <Banner tone="danger" icon="trash" title={title} message="Changes can’t be saved." />;
    }
    if (errorCount === 0) return null;
    const title = `Check the highlighted ${errorCount === 1 ? "field" : "fields"}.`;
    return <Banner tone="danger" icon="error" title={title} />;
  }

  return (
    <FormSheet
      title={previousLeg ? "New leg" : `${initialPlan ? "Edit" : "New"} ${PLAN_TYPES[type].noun}`}
      isDirty={isDirty}
      isSaveDisabled={isRemoved}
      onSave={() => submitForm(api)}
      onSaved={handleSaved}
      footer={renderFooter()}
    >
      <PlanFormContext value={form}>
        {otherLegs.length === 0 && <TypeSelector value={type} onChange={form.changeType} />}
        {hasTripChoice && <TripFields trips={trips} />}
        <TypeFields />
        <BookingFields pricedLeg={initialPlan?.pricePaid ? undefined : findPricedLeg(otherLegs)} />
        <MoreFields isInitiallyExpanded={initialPlan !== undefined} />
        {canAddLeg && (
          <ListSection>
            <SwitchRow
              title="Add another leg next"
              subtitle="A connection or the way back."
              value={isAddingLeg}
              onChange={setIsAddingLeg}
            />
          </ListSection>
        )}
      </PlanFormContext>
    </FormSheet>
  );
}
