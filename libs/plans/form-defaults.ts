import type { PlanRecord, PlanType } from "@/libs/api/generated";
import { getAirport } from "@/libs/reference/airports";
import { getDeviceCurrency } from "@/libs/reference/currencies";
import { addDays, countDaysBetween, getToday, isValidDay } from "@/libs/time/days";
import { getDeviceTimezone } from "@/libs/time/zones";

import { listLegs, sortByStart } from "./bookings";
import {
  type PlanFormContext,
  type PlanFormValues,
  type StringFieldName,
  suggestTitle,
  toFormValues,
} from "./form-values";
import { hasLegs, isNamedByTitle } from "./plan-types";

const DEFAULT_TIMES = { freeCancelTime: "23:59", bookedTime: "00:00" };

/** Returns the last of `plans` that starts by `day`, else the first one after it. */
function findNearestPlan(plans: PlanRecord[], day: string): PlanRecord | undefined {
  const sortedPlans = sortByStart(plans.filter(({ status }) => status === "confirmed"));
  return sortedPlans.filter(({ date }) => date <= day).at(-1) ?? sortedPlans[0];
}

function listTripPlans({ plans }: PlanFormContext, tripId: string): PlanRecord[] {
  return plans.filter((plan) => plan.tripId === tripId);
}

/** Returns the zone that the traveler is in on `day`, judging by the trip's other plans. */
function getDefaultTimezone(context: PlanFormContext, tripId: string, day: string): string {
  const plans = listTripPlans(context, tripId);
  const nearestPlan = findNearestPlan(plans, day);
  if (!nearestPlan) return getDeviceTimezone();
  // On the day of the journey home, other plans happen before the departure.
  const isFinalDeparture =
    hasLegs(nearestPlan.type) &&
    nearestPlan.date === day &&
    plans.some(({ date }) => date < day) &&
    !plans.some(({ date }) => date > day);
  if (nearestPlan.date > day || isFinalDeparture) return nearestPlan.timezone;
  return nearestPlan.endTimezone ?? nearestPlan.timezone;
}

/** Prefers the plans that start in the day's zone: the ticket there was often paid elsewhere. */
function getDefaultCurrency(context: PlanFormContext, tripId: string, day: string): string {
  const pricedPlans = listTripPlans(context, tripId).filter(({ currency }) => currency);
  const timezone = getDefaultTimezone(context, tripId, day);
  const localPlans = pricedPlans.filter((plan) => plan.timezone === timezone);
  const nearestPlan = findNearestPlan(localPlans, day) ?? findNearestPlan(pricedPlans, day);
  return nearestPlan?.currency ?? getDeviceCurrency();
}

/** Returns today during the trip, and otherwise its first day. */
function getDefaultDay({ trips }: PlanFormContext, tripId: string): string {
  const today = getToday();
  const trip = trips.find(({ id }) => id === tripId);
  if (!trip) return today;
  return trip.startDate <= today && today <= (trip.endDate ?? "") ? today : trip.startDate;
}

export function getNewPlanValues(
  context: PlanFormContext,
  { tripId, date, type }: { tripId: string; date?: string; type: PlanType },
): PlanFormValues {
  const day = date && isValidDay(date) ? date : getDefaultDay(context, tripId);
  return toFormValues({
    tripId,
    type,
    date: day,
    timezone: getDefaultTimezone(context, tripId, day),
    currency: getDefaultCurrency(context, tripId, day),
  });
}

/** The next leg shares the booking's details and starts where its last leg ends. */
export function getNextLegValues(context: PlanFormContext, leg: PlanRecord): PlanFormValues {
  const lastLeg = listLegs(leg, context.plans).at(-1) ?? leg;
  return toFormValues({
    tripId: leg.tripId,
    type: leg.type,
    confirmationCode: leg.confirmationCode,
    provider: leg.provider,
    travelerCount: leg.travelerCount,
    fareClass: leg.fareClass,
    operatorName: leg.operatorName,
    refundable: leg.refundable,
    freeCancelUntil: leg.freeCancelUntil,
    bookedAt: leg.bookedAt,
    currency: getDefaultCurrency(context, leg.tripId, leg.date),
    date: lastLeg.endDate ?? lastLeg.date,
    timezone: lastLeg.endTimezone ?? lastLeg.timezone,
    depAirport: lastLeg.arrAirport,
    depStation: lastLeg.arrStation,
  });
}

export function getEditedPlanValues(context: PlanFormContext, plan: PlanRecord): PlanFormValues {
  // An imported price never has an empty currency, so this default only serves a price typed now.
  const currency = plan.currency ?? getDefaultCurrency(context, plan.tripId, plan.date);
  return toFormValues({ ...plan, currency });
}

/** A new plan's zone follows its day and trip until an airport or the traveler sets it. */
function getFollowingTimezone(
  context: PlanFormContext,
  values: PlanFormValues,
  tripId: string,
  day: string,
): string {
  const isDefault =
    !context.initialPlan &&
    !(values.type === "flight" && values.depAirport) &&
    values.timezone === getDefaultTimezone(context, values.tripId, values.date);
  return isDefault ? getDefaultTimezone(context, tripId, day) : values.timezone;
}

/** A default currency follows the day until a price is typed. */
function getFollowingCurrency(context: PlanFormContext, values: PlanFormValues, day: string) {
  const isDefault =
    !values.pricePaid &&
    values.currency === getDefaultCurrency(context, values.tripId, values.date);
  return isDefault ? getDefaultCurrency(context, values.tripId, day) : values.currency;
}

/** Returns the other fields that change when `name` goes from its entry in `values` to `value`. */
export function getDependentValues(
  context: PlanFormContext,
  values: PlanFormValues,
  name: StringFieldName,
  value: string,
): Partial<Record<StringFieldName, string>> {
  switch (name) {
    case "depAirport":
      return { timezone: getAirport(value)?.timezone ?? values.timezone };
    case "arrAirport":
      return { endTimezone: getAirport(value)?.timezone ?? values.endTimezone };
    case "date": {
      if (!isValidDay(value) || !isValidDay(values.date)) return {};
      const dayOffset = countDaysBetween(values.date, value);
      // A stay or rental keeps its end day unless the new start passes it.
      const isEndFixed = ["hotel", "car"].includes(values.type) && value < values.endDate;
      const isEndShifted = isValidDay(values.endDate) && !isEndFixed;
      return {
        timezone: getFollowingTimezone(context, values, values.tripId, value),
        currency: getFollowingCurrency(context, values, value),
        endDate: isEndShifted ? addDays(values.endDate, dayOffset) : values.endDate,
      };
    }
    case "tripId": {
      const isDefaultDay = values.date === getDefaultDay(context, values.tripId) && !values.endDate;
      const date = isDefaultDay ? getDefaultDay(context, value) : values.date;
      return { date, timezone: getFollowingTimezone(context, values, value, date) };
    }
    case "freeCancelDate":
      return { freeCancelTime: value && (values.freeCancelTime || DEFAULT_TIMES.freeCancelTime) };
    case "bookedDate":
      return { bookedTime: value && (values.bookedTime || DEFAULT_TIMES.bookedTime) };
    default:
      return {};
  }
}

/** Returns the name fields after a change to `type`, so that a typed name is not lost or hidden. */
export function getNamesForType(
  { initialPlan }: PlanFormContext,
  values: PlanFormValues,
  type: PlanType,
): Pick<PlanFormValues, "title" | "propertyName"> {
  const { title, propertyName } = values;
  if (initialPlan) return { title: title || suggestTitle(values), propertyName };
  if (isNamedByTitle(type)) return { title: title || propertyName, propertyName };
  // `propertyName` holds the name meanwhile. Only a hotel saves it.
  return isNamedByTitle(values.type) ? { title: "", propertyName: title } : { title, propertyName };
}
