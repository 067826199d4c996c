// Mirrors the server's plan rules, because a refusal can arrive hours after an offline edit.
import { z } from "zod";

import type { PlanType } from "@/libs/api/generated";
import { formatNumber } from "@/libs/format/text";
import { getCurrency } from "@/libs/reference/currencies";
import { isValidDay, isValidTime } from "@/libs/time/days";
import { derivePlanInstants } from "@/libs/time/plan-instants";
import { isValidTimezone } from "@/libs/time/zones";
import { getTripLimitError } from "@/libs/trips/limits";

import { parseFlightCode } from "./flight-code";
import {
  listTextFields,
  NEW_TRIP_ID,
  parsePrice,
  type PlanFormContext,
  type PlanFormValues,
  type StringFieldName,
  suggestTitle,
  toSchedule,
} from "./form-values";

const MAX_PRICE = 10 ** 12;

type FieldErrors = Partial<Record<StringFieldName, string>>;

function createTextSchema(maxLength: number) {
  return (
    z
      .string()
      .trim()
      // The server counts code points, and `length` counts an emoji twice.
      .refine(
        (text) => [...text].length <= maxLength,
        `Use ${formatNumber(maxLength)} characters or fewer.`,
      )
      .refine((text) => !text.includes("\0"), "This has a hidden character. Type it again.")
  );
}

function allowEmpty(schema: z.ZodType<string, string>) {
  return z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(schema.optional());
}

const shortTextSchema = createTextSchema(200);
const daySchema = z
  .string()
  .refine(isValidDay, { error: "Choose a date.", abort: true })
  .refine((day) => day >= "1970" && day < "2101", "Check the year.");
const timeSchema = z.string().refine(isValidTime, "Choose a time.");
const timezoneSchema = z.string().refine(isValidTimezone, "Choose a time zone.");
const airportSchema = z.string().regex(/^[A-Z]{3}$/, "Choose an airport.");

const FIELD_SCHEMAS: Partial<Record<StringFieldName, z.ZodType>> = {
  tripId: z.string().min(1, "Choose a trip."),
  newTripName: createTextSchema(80).refine(Boolean, "Name the trip."),
  notes: createTextSchema(5000),
  flightCode: z.string().refine(parseFlightCode, "Enter the airline code and number, like TP 217."),
  depAirport: allowEmpty(airportSchema),
  arrAirport: allowEmpty(airportSchema),
  date: daySchema,
  startTime: allowEmpty(timeSchema),
  timezone: timezoneSchema,
  endDate: allowEmpty(daySchema),
  endTime: allowEmpty(timeSchema),
  endTimezone: allowEmpty(timezoneSchema),
  freeCancelDate: allowEmpty(daySchema),
  freeCancelTime: allowEmpty(timeSchema),
  bookedDate: allowEmpty(daySchema),
  bookedTime: allowEmpty(timeSchema),
  travelerCount: allowEmpty(z.string().regex(/^0*[1-9]\d?$/, "Enter a number from 1 to 99.")),
};

const SCHEDULE_FIELDS = [
  "date",
  "startTime",
  "timezone",
  "endDate",
  "endTime",
  "endTimezone",
] as const;

const MISSING_TITLE_ERRORS: Record<PlanType, FieldErrors> = {
  flight: { flightCode: "Enter the flight number or choose the airports." },
  hotel: { propertyName: "Enter the hotel’s name." },
  car: { company: "Enter the rental company." },
  train: { depStation: "Enter a station." },
  restaurant: { title: "Enter the restaurant’s name." },
  activity: { title: "Enter what you’re doing." },
};

const END_BEFORE_START_MESSAGES: Record<PlanType, string> = {
  flight: "This lands before it takes off.",
  hotel: "Check-out is before check-in.",
  car: "The return is before the pickup.",
  train: "This arrives before it departs.",
  restaurant: "This ends before it starts.",
  activity: "This ends before it starts.",
};

/** A field of another type keeps its text while hidden, and is neither checked nor saved. */
function listCheckedFields({ type, tripId }: PlanFormValues): StringFieldName[] {
  return [
    tripId === NEW_TRIP_ID ? "newTripName" : "tripId",
    "title",
    ...(type === "flight" ? (["flightCode"] as const) : []),
    ...SCHEDULE_FIELDS,
    ...listTextFields(type),
    "freeCancelDate",
    "freeCancelTime",
    "bookedDate",
    "bookedTime",
    "travelerCount",
  ];
}

function checkFields(values: PlanFormValues, names: readonly StringFieldName[]): FieldErrors {
  const errors: FieldErrors = {};
  for (const name of names) {
    const { error } = (FIELD_SCHEMAS[name] ?? shortTextSchema).safeParse(values[name]);
    if (error) errors[name] = error.issues[0]?.message;
  }
  return errors;
}

function checkTitle(values: PlanFormValues): FieldErrors {
  return values.title.trim() || suggestTitle(values) ? {} : MISSING_TITLE_ERRORS[values.type];
}

function checkPrice(values: PlanFormValues, { initialPlan }: PlanFormContext): FieldErrors {
  if (values.pricePaid.trim() === "") return {};
  const price = parsePrice(values, initialPlan);
  if (price === null) return { pricePaid: "Enter an amount, like 249.90." };
  if (Number(price) >= MAX_PRICE) return { pricePaid: "This amount is too large." };
  return getCurrency(values.currency) ? {} : { currency: "Choose a currency." };
}

/** Returns null while a schedule field is invalid, and a negative value for an end before the start. */
export function getDurationMs(values: PlanFormValues): number | null {
  if (Object.keys(checkFields(values, SCHEDULE_FIELDS)).length > 0) return null;
  const { startsAt, endsAt } = derivePlanInstants(toSchedule(values));
  return Date.parse(endsAt) - Date.parse(startsAt);
}

function checkSchedule(values: PlanFormValues, context: PlanFormContext): FieldErrors {
  const durationMs = getDurationMs(values);
  if (durationMs === null) return {};
  if (durationMs < 0) {
    const message = `${END_BEFORE_START_MESSAGES[values.type]} Check the time or date.`;
    return { [values.endTime ? "endTime" : "endDate"]: message };
  }

  const { date, endDate } = toSchedule(values);
  const trip = context.trips.find(({ id }) => id === values.tripId) ?? { startDate: date };
  const otherPlans = context.plans.filter(
    ({ id, tripId }) => tripId === values.tripId && id !== context.initialPlan?.id,
  );
  const startError = getTripLimitError(trip, [...otherPlans, { date }]);
  if (startError) return { date: startError };
  const endError = getTripLimitError(trip, [...otherPlans, { date, endDate }]);
  return endError ? { endDate: endError } : {};
}

export function createPlanFormSchema(context: PlanFormContext) {
  return z.custom<PlanFormValues>().superRefine((values, refinement) => {
    const errors = {
      ...checkTitle(values),
      ...checkFields(values, listCheckedFields(values)),
      ...checkPrice(values, context),
      ...checkSchedule(values, context),
    };
    for (const [name, message] of Object.entries(errors)) {
      refinement.addIssue({ code: "custom", path: [name], message });
    }
  });
}
