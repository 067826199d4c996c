import { toInstant } from "./zones";

const END_OF_DAY = "23:59";

export interface PlanSchedule {
  date: string;
  startTime?: string | null;
  endDate?: string | null;
  endTime?: string | null;
  timezone: string;
  endTimezone?: string | null;
}

function deriveEndInstant(schedule: PlanSchedule): string {
  const { date, startTime, endDate, endTime, timezone } = schedule;
  if (startTime && !endDate && !endTime) return toInstant(date, startTime, timezone);
  return toInstant(endDate ?? date, endTime ?? END_OF_DAY, schedule.endTimezone ?? timezone);
}

/** Computes the instants that the server derives, so that an unsent edit sorts and counts down. */
export function derivePlanInstants(schedule: PlanSchedule): { startsAt: string; endsAt: string } {
  return {
    startsAt: toInstant(schedule.date, schedule.startTime ?? "00:00", schedule.timezone),
    endsAt: deriveEndInstant(schedule),
  };
}
