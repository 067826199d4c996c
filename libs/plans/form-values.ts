// The plan form holds text as typed, with "" for an unset field.
import type { PlanChanges, PlanRecord, PlanType, TripRecord } from "@/libs/api/generated";
import { formatAmountInput, parseAmount } from "@/libs/format/money";
import { joinFacts } from "@/libs/format/text";
import { getAirport } from "@/libs/reference/airports";
import { getDeviceTimezone, toInstant, toLocalTime } from "@/libs/time/zones";

import { formatFlightCode, parseFlightCode } from "./flight-code";

/** The `tripId` that creates a trip named `newTripName`. */
export const NEW_TRIP_ID = "new";

const TYPE_TEXT_FIELDS = {
  flight: ["depAirport", "arrAirport", "fareClass"],
  hotel: ["propertyName", "roomType", "rateName"],
  car: ["company", "carClass", "pickupLocation", "dropoffLocation"],
  train: ["operatorName", "trainNumber", "depStation", "arrStation", "coachNumber"],
  restaurant: [],
  activity: [],
} as const satisfies Record<PlanType, (keyof PlanRecord)[]>;

const COMMON_TEXT_FIELDS = [
  "confirmationCode",
  "provider",
  "seat",
  "address",
  "phoneNumber",
  "notes",
] as const;

const TEXT_FIELDS = [...COMMON_TEXT_FIELDS, ...Object.values(TYPE_TEXT_FIELDS).flat()];

type TextFieldName = (typeof TEXT_FIELDS)[number];

export type StringFieldName =
  | TextFieldName
  | "tripId"
  | "newTripName"
  | "title"
  | "flightCode"
  | "date"
  | "startTime"
  | "timezone"
  | "endDate"
  | "endTime"
  | "endTimezone"
  | "pricePaid"
  | "currency"
  | "freeCancelDate"
  | "freeCancelTime"
  | "bookedDate"
  | "bookedTime"
  | "travelerCount";

export type PlanFormValues = Record<StringFieldName, string> & {
  type: PlanType;
  refundable: "yes" | "no" | "unknown";
  isCancelled: boolean;
};

/** What the phone holds when the form opens. */
export interface PlanFormContext {
  trips: Pick<TripRecord, "id" | "startDate" | "endDate">[];
  plans: PlanRecord[];
  /** The plan being edited. */
  initialPlan?: PlanRecord;
}

export type PlanDraft = PlanChanges & Pick<PlanRecord, "type" | "date" | "timezone">;

/** The text fields that a plan of `type` saves. */
export function listTextFields(type: PlanType): TextFieldName[] {
  return [...COMMON_TEXT_FIELDS, ...TYPE_TEXT_FIELDS[type]];
}

function suggestRouteTitle(noun: string, origin: string, destination: string, code: string) {
  if (origin && destination) return `${origin} to ${destination}`;
  if (destination) return `${noun} to ${destination}`;
  if (origin) return `${noun} from ${origin}`;
  return code && `${noun} ${code}`;
}

/** Returns the title of a plan whose `title` field is empty, or "" when it has none. */
export function suggestTitle(values: PlanFormValues): string {
  const getCity = (code: string) => getAirport(code)?.city || code;
  switch (values.type) {
    case "flight":
      return suggestRouteTitle(
        "Flight",
        getCity(values.depAirport),
        getCity(values.arrAirport),
        formatFlightCode(parseFlightCode(values.flightCode) ?? {}),
      );
    case "train":
      return suggestRouteTitle(
        "Train",
        values.depStation.trim(),
        values.arrStation.trim(),
        values.trainNumber.trim(),
      );
    case "hotel":
      return values.propertyName.trim();
    case "car":
      return joinFacts([values.company.trim(), values.pickupLocation.trim()], ", ");
    default:
      return "";
  }
}

/** Returns null when the text is not an amount. A stored "12.345" must not be read as thousands. */
export function parsePrice(values: PlanFormValues, initialPlan?: PlanRecord): string | null {
  const storedPrice = initialPlan?.pricePaid;
  if (storedPrice && values.pricePaid === formatAmountInput(storedPrice)) return storedPrice;
  return parseAmount(values.pricePaid, values.currency);
}

function toRefundableValue(refundable: boolean | null | undefined): PlanFormValues["refundable"] {
  if (typeof refundable !== "boolean") return "unknown";
  return refundable ? "yes" : "no";
}

function splitInstant(instant: string | null | undefined, timezone: string) {
  return instant ? toLocalTime(instant, timezone) : { date: "", time: "" };
}

export function toFormValues(plan: PlanDraft): PlanFormValues {
  const deadline = splitInstant(plan.freeCancelUntil, plan.timezone);
  const booking = splitInstant(plan.bookedAt, getDeviceTimezone());
  const isSameZone = plan.type !== "flight" && plan.endTimezone === plan.timezone;
  const texts = Object.fromEntries(TEXT_FIELDS.map((name) => [name, plan[name] ?? ""]));
  const values: PlanFormValues = {
    ...(texts as Record<TextFieldName, string>),
    type: plan.type,
    tripId: plan.tripId ?? "",
    newTripName: "",
    title: plan.title ?? "",
    isCancelled: plan.status === "cancelled",
    flightCode: formatFlightCode(plan),
    date: plan.date,
    startTime: plan.startTime ?? "",
    timezone: plan.timezone,
    endDate: plan.endDate ?? "",
    endTime: plan.endTime ?? "",
    // An empty end zone follows the start zone.
    endTimezone: isSameZone ? "" : (plan.endTimezone ?? ""),
    pricePaid: formatAmountInput(plan.pricePaid ?? ""),
    currency: plan.currency ?? "",
    refundable: toRefundableValue(plan.refundable),
    freeCancelDate: deadline.date,
    freeCancelTime: deadline.time,
    bookedDate: booking.date,
    bookedTime: booking.time,
    travelerCount: String(plan.travelerCount ?? ""),
  };
  // A title that was never customized keeps following the route or name.
  return values.title === suggestTitle(values) ? { ...values, title: "" } : values;
}

export function toSchedule(values: PlanFormValues) {
  return {
    date: values.date,
    startTime: values.startTime || null,
    timezone: values.timezone,
    endDate: values.endDate || null,
    endTime: values.endTime || null,
    endTimezone: values.endTimezone || null,
  };
}

function joinInstant(date: string, time: string, timezone: string): string | null {
  return date ? toInstant(date, time || "00:00", timezone) : null;
}

/** Converts valid `values`. An empty field, or a field of another type, becomes null. */
export function toPlanFields(values: PlanFormValues, initialPlan?: PlanRecord): PlanChanges {
  const savedNames = listTextFields(values.type);
  const texts = TEXT_FIELDS.map((name) => [
    name,
    (savedNames.includes(name) && values[name].trim()) || null,
  ]);
  const pricePaid = parsePrice(values, initialPlan);
  return {
    ...(Object.fromEntries(texts) as PlanChanges),
    ...parseFlightCode(values.type === "flight" ? values.flightCode : ""),
    ...toSchedule(values),
    type: values.type,
    title: values.title.trim() || [...suggestTitle(values)].slice(0, 200).join(""),
    status: values.isCancelled ? "cancelled" : "confirmed",
    pricePaid,
    currency: pricePaid === null ? null : values.currency,
    refundable: values.refundable === "unknown" ? null : values.refundable === "yes",
    freeCancelUntil: joinInstant(values.freeCancelDate, values.freeCancelTime, values.timezone),
    bookedAt: joinInstant(values.bookedDate, values.bookedTime, getDeviceTimezone()),
    travelerCount: values.travelerCount.trim() ? Number(values.travelerCount) : null,
  };
}

/**
 * Returns the fields that the traveler changed. Both sides pass through the same conversion, so a
 * value that the form cannot represent exactly, such as an instant with seconds, stays as stored.
 */
export function getPlanChanges(values: PlanFormValues, initialPlan: PlanRecord): PlanChanges {
  const initialFields = toPlanFields(toFormValues(initialPlan), initialPlan);
  const changes: PlanChanges = Object.fromEntries(
    Object.entries(toPlanFields(values, initialPlan)).filter(
      ([name, value]) => value !== initialFields[name as keyof PlanChanges],
    ),
  );
  if ("timezone" in changes) changes.endTimezone = values.endTimezone || null;
  // Without geocoding, coordinates would keep pointing at the previous address.
  if ("address" in changes && initialPlan.address) {
    Object.assign(changes, { latitude: null, longitude: null });
  }
  return changes;
}
