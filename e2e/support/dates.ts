import moment from "moment-timezone";

/** The browser's time zone. */
export const TIMEZONE = "America/New_York";

/** Returns the ISO date that is `dayOffset` days after the browser's today. */
export function getDay(dayOffset: number): string {
  return moment.tz(TIMEZONE).add(dayOffset, "days").format("YYYY-MM-DD");
}
