import moment from "moment-timezone";

/** The browser's time zone. */
export const TIMEZONE = "America/New_York";

/** Returns the ISO date that is `dayOffset` days after the browser's today. */
export function getDay(dayOffset: number): string {
  return moment.tz(TIMEZONE).add(dayOffset, "days").format("YYYY-MM-DD");
}

/** Returns the local date and time in `timezone` at `hourOffset` hours from now. */
export function getLocalTime(hourOffset: number, timezone = TIMEZONE) {
  const localTime = moment.tz(timezone).add(hourOffset, "hours");
  return { date: localTime.format("YYYY-MM-DD"), time: localTime.format("HH:mm") };
}
