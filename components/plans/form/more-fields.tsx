import { useState } from "react";

import { Button } from "@/components/ui/button";
import { FieldRow } from "@/components/ui/field";
import { SwitchRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { SectionHeader } from "@/components/ui/section-header";
import { suggestTitle } from "@/libs/plans/form-values";
import { isNamedByTitle } from "@/libs/plans/plan-types";

import {
  PlanDateField,
  PlanTextField,
  PlanTimeField,
  useEnclosingForm,
  useFormValues,
} from "./form-fields";
import { AddressField } from "./type-fields";

/** The optional fields. They start collapsed for a new plan. */
export function MoreFields({ isInitiallyExpanded }: { isInitiallyExpanded: boolean }) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  if (isExpanded) return <OptionalFields />;
  return (
    <Button
      label="More details"
      variant="plain"
      trailingIcon="chevronDown"
      onPress={() => setIsExpanded(true)}
    />
  );
}

function OptionalFields() {
  const { api, context, defaultValues } = useEnclosingForm();
  const values = useFormValues();
  const { type } = values;
  const hasSeat =
    ["flight", "train", "activity"].includes(type) || Boolean(values.seat || defaultValues.seat);
  const hasAddressAbove = isNamedByTitle(type) || type === "hotel";

  return (
    <>
      <SectionHeader title="More details" isCompact />
      {type === "flight" && <PlanTextField name="fareClass" label="Fare" placeholder="Economy" />}
      {type === "hotel" && <PlanTextField name="roomType" label="Room" />}
      {type === "hotel" && <PlanTextField name="rateName" label="Rate" />}
      {type === "car" && <PlanTextField name="carClass" label="Car class" />}
      <FieldRow>
        {type === "train" && <PlanTextField name="coachNumber" label="Coach" />}
        {hasSeat && <PlanTextField name="seat" label="Seat" autoCapitalize="characters" />}
        <PlanTextField name="travelerCount" label="Travelers" inputMode="numeric" />
      </FieldRow>
      <PlanTextField name="provider" label="Booked with" />
      <FieldRow>
        <PlanDateField name="bookedDate" label="Booked on" isClearable />
        {values.bookedDate !== "" && <PlanTimeField name="bookedTime" label="Booked at" />}
      </FieldRow>
      {!hasAddressAbove && <AddressField />}
      <PlanTextField name="phoneNumber" label="Phone" inputMode="tel" autoComplete="off" />
      {!isNamedByTitle(type) && (
        <PlanTextField name="title" label="Name on timeline" placeholder={suggestTitle(values)} />
      )}
      <PlanTextField name="notes" label="Notes" multiline autoCapitalize="sentences" autoCorrect />
      {context.initialPlan && (
        <ListSection>
          <SwitchRow
            title="Cancelled"
            subtitle="Stays on the timeline, without alerts."
            value={values.isCancelled}
            onChange={(isCancelled) => api.setFieldValue("isCancelled", isCancelled)}
          />
        </ListSection>
      )}
    </>
  );
}
