// The name, route and schedule of each plan type, in the order that a confirmation lists them.
import type { ComponentType } from "react";

import { FieldRow } from "@/components/ui/field";
import type { PlanType } from "@/libs/api/generated";
import { parseFlightCode } from "@/libs/plans/flight-code";
import { findAirportOptions, formatAirport } from "@/libs/plans/picker-options";
import { getAirline } from "@/libs/reference/airlines";
import { getAirport } from "@/libs/reference/airports";

import { PlanSelectField, PlanTextField, useEnclosingForm, useFormValues } from "./form-fields";
import { EndFields, StartFields, TimezoneFields } from "./schedule-fields";

const MAX_SUGGESTED_AIRPORT_COUNT = 8;

function AirportField({ name, label }: { name: "depAirport" | "arrAirport"; label: string }) {
  const { context } = useEnclosingForm();
  const values = useFormValues();

  /** The airports of this trip come first, then those of other trips. */
  function listSuggestedCodes(): string[] {
    const tripPlans = context.plans.filter(({ tripId }) => tripId === values.tripId);
    const codes = [...tripPlans, ...context.plans].flatMap(({ depAirport, arrAirport }) => [
      depAirport ?? "",
      arrAirport ?? "",
    ]);
    return [...new Set(codes.filter(Boolean))].slice(0, MAX_SUGGESTED_AIRPORT_COUNT);
  }

  return (
    <PlanSelectField
      name={name}
      label={label}
      placeholder="City or code"
      searchLabel="City or airport code"
      options={(query) => findAirportOptions(query, listSuggestedCodes())}
      displayValue={formatAirport(values[name])}
    />
  );
}

function FlightFields() {
  const { context, defaultValues } = useEnclosingForm();
  const { flightCode, depAirport, arrAirport, timezone, endTimezone } = useFormValues();
  const hasUnknownZone =
    (depAirport !== "" && getAirport(depAirport)?.timezone !== timezone) ||
    (arrAirport !== "" && getAirport(arrAirport)?.timezone !== (endTimezone || timezone)) ||
    (context.initialPlan !== undefined && !(defaultValues.depAirport && defaultValues.arrAirport));

  return (
    <>
      <PlanTextField
        name="flightCode"
        label="Flight number"
        placeholder="Like TP 217"
        autoCapitalize="characters"
        hint={getAirline(parseFlightCode(flightCode)?.carrierCode)?.name}
      />
      <FieldRow>
        <AirportField name="depAirport" label="From" />
        <AirportField name="arrAirport" label="To" />
      </FieldRow>
      <StartFields />
      <EndFields />
      {hasUnknownZone && <TimezoneFields />}
    </>
  );
}

function ScheduleFields() {
  return (
    <>
      <StartFields />
      <EndFields />
      <TimezoneFields />
    </>
  );
}

export function AddressField() {
  return <PlanTextField name="address" label="Address" autoComplete="off" />;
}

function HotelFields() {
  return (
    <>
      <PlanTextField name="propertyName" label="Hotel name" />
      <ScheduleFields />
      <AddressField />
    </>
  );
}

function CarFields() {
  return (
    <>
      <PlanTextField name="company" label="Rental company" />
      <PlanTextField name="pickupLocation" label="Pickup location" />
      <PlanTextField name="dropoffLocation" label="Return location" placeholder="Same as pickup" />
      <ScheduleFields />
    </>
  );
}

function TrainFields() {
  return (
    <>
      <FieldRow>
        <PlanTextField name="depStation" label="From" placeholder="Station" />
        <PlanTextField name="arrStation" label="To" placeholder="Station" />
      </FieldRow>
      <ScheduleFields />
      <FieldRow>
        <PlanTextField name="operatorName" label="Operator" />
        <PlanTextField name="trainNumber" label="Train number" />
      </FieldRow>
    </>
  );
}

function RestaurantFields() {
  return (
    <>
      <PlanTextField name="title" label="Restaurant" />
      <ScheduleFields />
      <AddressField />
    </>
  );
}

function ActivityFields() {
  return (
    <>
      <PlanTextField
        name="title"
        label="Name"
        placeholder="A tour or a show"
        autoCapitalize="sentences"
        autoCorrect
      />
      <ScheduleFields />
      <AddressField />
    </>
  );
}

export const TYPE_FIELDS: Record<PlanType, ComponentType> = {
  flight: FlightFields,
  hotel: HotelFields,
  car: CarFields,
  train: TrainFields,
  restaurant: RestaurantFields,
  activity: ActivityFields,
};
