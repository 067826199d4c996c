import type { PlanRecord, TripRecord } from "@/libs/api/generated";
import { formatDay, formatTime } from "@/libs/format/dates";
import { formatMoney } from "@/libs/format/money";
import { type Fact, formatCount, joinFacts } from "@/libs/format/text";
import { isSuggestion } from "@/libs/price-watch/watch-state";
import { getAirline } from "@/libs/reference/airlines";
import { getTimezoneCity } from "@/libs/reference/timezones";
import { countDaysBetween } from "@/libs/time/days";
import { HOUR_MS } from "@/libs/time/units";
import { getDeviceTimezone, toLocalTime, toTimestamp } from "@/libs/time/zones";

import { findPricedLeg } from "./bookings";
import { formatFlightCode } from "./flight-code";
import { hasLegs, PLAN_TYPES } from "./plan-types";

const DEADLINE_WARNING_MS = 48 * HOUR_MS;

export interface PlanDetail {
  label: string;
  value: string;
  action?: "copy" | "call" | "openMap";
}

/** Returns the line under a plan's title, such as "4 nights · Booking.com". */
export function summarizePlan(plan: PlanRecord): string {
  const dayCount = countDaysBetween(plan.date, plan.endDate ?? plan.date);
  const summaries: Partial<Record<PlanRecord["type"], Fact[]>> = {
    flight: [formatFlightCode(plan), formatDay(plan.date, "weekday")],
    hotel: [dayCount > 0 && formatCount(dayCount, "night"), plan.provider],
    car: [dayCount > 0 && formatCount(dayCount, "day"), plan.carClass],
    train: [plan.operatorName, plan.trainNumber],
  };
  return joinFacts(summaries[plan.type] ?? []) || PLAN_TYPES[plan.type].label;
}

function listTypeDetails(plan: PlanRecord): [string, Fact, PlanDetail["action"]?][] {
  switch (plan.type) {
    case "flight":
      return [
        ["Airline", getAirline(plan.carrierCode)?.name ?? plan.carrierCode],
        ["Fare", plan.fareClass],
      ];
    case "hotel":
      return [
        ["Hotel", plan.propertyName !== plan.title && plan.propertyName],
        ["Room", plan.roomType],
        ["Rate", plan.rateName],
      ];
    case "car":
      return [
        ["Company", plan.company !== plan.title && plan.company],
        ["Pickup", plan.pickupLocation, "openMap"],
        ["Return", plan.dropoffLocation, "openMap"],
      ];
    default:
      return [];
  }
}

/** Returns the fields that have a value and that no card above the list shows. */
export function listPlanDetails(plan: PlanRecord, legs: PlanRecord[]): PlanDetail[] {
  const hasTiles = hasLegs(plan.type);
  const { pricePaid, currency } = findPricedLeg([plan, ...legs]) ?? {};
  const totalLabel = isSuggestion([plan]) ? "Price" : "Total paid";
  const bookedDay = plan.bookedAt && toLocalTime(plan.bookedAt, getDeviceTimezone()).date;
  const isBookedDirect = [getAirline(plan.carrierCode)?.name, plan.company].includes(
    plan.provider ?? "",
  );
  const rows: ReturnType<typeof listTypeDetails> = [
    ["Confirmation", !hasTiles && plan.confirmationCode, "copy"],
    ...listTypeDetails(plan),
    ["Seat", !hasTiles && plan.seat],
    ["Address", plan.address, "openMap"],
    ["Phone", plan.phoneNumber, "call"],
    [plan.type === "restaurant" ? "Table for" : "Travelers", plan.travelerCount?.toString()],
    [
      legs.length > 1 ? `Total for ${legs.length} legs` : totalLabel,
      pricePaid && currency && formatMoney(pricePaid, currency),
    ],
    ["Refundable", typeof plan.refundable === "boolean" && (plan.refundable ? "Yes" : "No")],
    ["Booked with", !isBookedDirect && plan.provider],
    ["Booked on", bookedDay && formatDay(bookedDay, "year")],
  ];
  return rows.flatMap(([label, value, action]) => (value ? [{ label, value, action }] : []));
}

/** Describes the free-cancellation deadline in the plan's zone, or returns null without one. */
export function describeDeadline(plan: PlanRecord, now: Date) {
  if (!plan.freeCancelUntil || plan.status === "cancelled") return null;
  const { date, time } = toLocalTime(plan.freeCancelUntil, plan.timezone);
  const remainingMs = toTimestamp(plan.freeCancelUntil) - now.getTime();
  if (remainingMs < 0) {
    return { tone: "secondary", text: `Free cancellation ended ${formatDay(date)}` } as const;
  }
  const dayText = date === toLocalTime(now, plan.timezone).date ? "today" : formatDay(date);
  const zoneText = plan.type === "hotel" ? "hotel" : getTimezoneCity(plan.timezone);
  return {
    tone: remainingMs < DEADLINE_WARNING_MS ? "warning" : "success",
    text: `Free cancellation ends ${dayText}, ${formatTime(time)} ${zoneText} time`,
  } as const;
}

/** Returns "Added by you", "Added from Mia's email" or "Added by your AI assistant". */
export function describeOrigin(
  plan: PlanRecord,
  members: TripRecord["members"],
  accountId: string | undefined,
): string {
  const isOwnPlan = plan.createdBy === accountId;
  const creator = members.find(({ userId }) => userId === plan.createdBy);
  const name = creator?.displayName ?? "a former companion";
  const possessive = isOwnPlan ? "your" : `${name}’s`;
  return {
    manual: `Added by ${isOwnPlan ? "you" : name}`,
    email: `Added from ${possessive} email`,
    assistant: `Added by ${possessive} AI assistant`,
  }[plan.source];
}
