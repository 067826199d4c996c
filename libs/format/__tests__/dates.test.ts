import { formatDay, formatDayRange, formatInstant } from "../dates";
import { formatDuration, formatRelativeTime } from "../durations";

it("formats a day without shifting it", () => {
  expect(formatDay("2027-05-05", "weekday")).toBe("Wed, May 5");
});

it.each([
  ["2027-05-04", null, "May 4"],
  ["2027-05-04", "2027-05-12", "May 4 – 12"],
  ["2027-05-28", "2027-06-02", "May 28 – Jun 2"],
  ["2027-12-28", "2028-01-02", "Dec 28, 2027 – Jan 2, 2028"],
])("formats the range %s to %s", (startDay, endDay, expected) => {
  expect(formatDayRange(startDay, endDay)).toBe(expected);
});

it("names the year once in a range", () => {
  expect(formatDayRange("2027-05-04", "2027-05-12", { withYear: true })).toBe("May 4 – 12, 2027");
});

it("shows an instant in the zone where it happens", () => {
  expect(formatInstant("2027-05-05T16:30:00Z", "Asia/Tokyo")).toMatch(/^Thu, May 6, 1:30\sAM$/);
});

it.each([
  [45, "45m"],
  [180, "3h"],
  [3130, "2d 4h"],
])("formats %i minutes as %s", (minutes, expected) => {
  expect(formatDuration(minutes * 60_000)).toBe(expected);
});

it.each([
  ["2027-05-05T11:59:30Z", "just now"],
  ["2027-05-05T11:55:00Z", "5m ago"],
  ["2027-05-05T14:40:00Z", "in 2h"],
])("describes %s at noon as %p", (instant, expected) => {
  expect(formatRelativeTime(instant, "2027-05-05T12:00:00Z")).toBe(expected);
});
