import { formatDuration } from "@/libs/format/durations";
import type { Tone } from "@/libs/theme";
import { MINUTE_MS } from "@/libs/time/units";

import { type FlightEnd, LATE_THRESHOLD_MS } from "./flight-ends";

export type FlightTone = Extract<Tone, "secondary" | "action" | "success" | "warning" | "danger">;

export function isLate({ delayMs }: FlightEnd): boolean {
  return delayMs >= LATE_THRESHOLD_MS;
}

/** Returns the status of one end: "45m late", "10m early", "On time" or "Scheduled". */
export function describeFlightEnd(
  end: FlightEnd,
  isCancelled = false,
): { note: string; tone: FlightTone } {
  if (isCancelled) return { note: "Cancelled", tone: "danger" };
  if (end.condition === "diverted") return { note: "Diverted", tone: "danger" };
  if (end.condition === "unconfirmed") return { note: "Scheduled", tone: "secondary" };
  if (end.condition === "untimedDelay") return { note: "Delayed", tone: "danger" };
  if (Math.abs(end.delayMs) >= MINUTE_MS) {
    const note = `${formatDuration(Math.abs(end.delayMs))} ${end.delayMs > 0 ? "late" : "early"}`;
    return { note, tone: isLate(end) ? "danger" : "success" };
  }
  if (end.isRescheduled) return { note: "Rescheduled", tone: "warning" };
  return { note: "On time", tone: "success" };
}
