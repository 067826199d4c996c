import type { PlanRecord } from "@/libs/api/generated";
import { formatDay, formatTime } from "@/libs/format/dates";
import { formatDuration } from "@/libs/format/durations";
import { type Fact, joinFacts } from "@/libs/format/text";
import { getTimezoneCity } from "@/libs/reference/timezones";
import { getDeviceTimezone, getUtcOffsetMinutes, toTimestamp } from "@/libs/time/zones";

import { isNamedByTitle, PLAN_TYPES } from "./plan-types";

export interface ScheduleColumn {
  label: string;
  headline: string;
  details: Fact[];
  station?: string | null;
}

interface Schedule {
  /** The start and the end, or the day and the time of a plan without an end. */
  columns: [ScheduleColumn, ScheduleColumn];
  hasEnd: boolean;
  /** The line under both columns. Empty when there is none. */
  note: string;
}

function formatZone(timezone: string): string {
  return `${getTimezoneCity(timezone)} time`;
}

/** Names the plan's zone only when it has a time that the phone's clock would misread. */
function describeForeignZone({ startsAt, timezone, startTime, endTime }: PlanRecord): Fact {
  const isPhoneOffset =
    getUtcOffsetMinutes(startsAt, timezone) === getUtcOffsetMinutes(startsAt, getDeviceTimezone());
  return (startTime ?? endTime) && !isPhoneOffset && formatZone(timezone);
}

/** A stay is read by its days, and any other plan by its times. */
function describeEnd(day: string, time?: string | null, stayPrefix?: string | false) {
  const dayText = formatDay(day, "weekday");
  if (!time) return { headline: dayText };
  return stayPrefix
    ? { headline: dayText, detail: `${stayPrefix} ${formatTime(time)}` }
    : { headline: formatTime(time), detail: dayText };
}

function listDayAndTime(plan: PlanRecord): Schedule["columns"] {
  const { type, date, startTime, depStation } = plan;
  return [
    {
      label: isNamedByTitle(type) ? "Date" : PLAN_TYPES[type].startLabel,
      headline: formatDay(date, "weekday"),
      details: [],
      station: depStation,
    },
    {
      label: "Time",
      headline: startTime ? formatTime(startTime) : "Any time",
      details: [describeForeignZone(plan)],
    },
  ];
}

/** Describes when any plan but a flight happens, each end in its own zone. */
export function describeSchedule(plan: PlanRecord): Schedule {
  const { type, timezone, startTime, endTime } = plan;
  const trainNote = type === "train" && "Trains aren’t tracked live";
  if (!plan.endDate && !endTime && !plan.arrStation) {
    return { columns: listDayAndTime(plan), hasEnd: false, note: joinFacts([trainNote]) };
  }

  const isHotel = type === "hotel";
  const endTimezone = plan.endTimezone ?? timezone;
  const hasTwoZones = endTimezone !== timezone;
  const start = describeEnd(plan.date, startTime, isHotel && "From");
  const end = describeEnd(plan.endDate ?? plan.date, endTime, isHotel && "By");
  const hasDuration = startTime && endTime && !isHotel && type !== "car";

  return {
    columns: [
      {
        label: PLAN_TYPES[type].startLabel,
        headline: start.headline,
        details: [start.detail, hasTwoZones && formatZone(timezone)],
        station: plan.depStation,
      },
      {
        label: PLAN_TYPES[type].endLabel,
        headline: end.headline,
        details: [end.detail, hasTwoZones && formatZone(endTimezone)],
        station: plan.arrStation,
      },
    ],
    hasEnd: true,
    note: joinFacts([
      hasDuration && formatDuration(toTimestamp(plan.endsAt) - toTimestamp(plan.startsAt)),
      !isHotel && !hasTwoZones && describeForeignZone(plan),
      trainNote,
    ]),
  };
}
