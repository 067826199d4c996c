import { formatDuration } from "@/libs/format/durations";

import { derivePlanInstants } from "../plan-instants";
import { getZoneAbbreviation, isValidTimezone, toInstant, toLocalTime } from "../zones";

function getDuration(schedule) {
  const { startsAt, endsAt } = derivePlanInstants(schedule);
  return formatDuration(Date.parse(endsAt) - Date.parse(startsAt));
}

it("times a flight that crosses the date line and lands earlier on the same day", () => {
  const flight = {
    date: "2027-03-10",
    startTime: "17:30",
    timezone: "Asia/Tokyo",
    endDate: "2027-03-10",
    endTime: "09:25",
    endTimezone: "America/Los_Angeles",
  };

  expect(getDuration(flight)).toBe("8h 55m");
});

it("orders an onward leg after a flight that lands on the previous day", () => {
  const arrival = derivePlanInstants({
    date: "2027-06-10",
    startTime: "00:30",
    timezone: "Asia/Tokyo",
    endDate: "2027-06-09",
    endTime: "18:40",
    endTimezone: "America/Los_Angeles",
  });
  const onward = derivePlanInstants({
    date: "2027-06-09",
    startTime: "21:30",
    timezone: "America/Los_Angeles",
  });

  expect(Date.parse(onward.startsAt)).toBeGreaterThan(Date.parse(arrival.endsAt));
});

it("counts the extra hour when clocks go back overnight", () => {
  const train = {
    date: "2027-10-30",
    startTime: "21:40",
    timezone: "Europe/Zurich",
    endDate: "2027-10-31",
    endTime: "07:55",
    endTimezone: "Europe/Vienna",
  };

  expect(getDuration(train)).toBe("11h 15m");
});

it("spans an untimed plan over its local day", () => {
  expect(derivePlanInstants({ date: "2027-05-05", timezone: "Pacific/Auckland" })).toEqual({
    startsAt: "2027-05-04T12:00:00.000Z",
    endsAt: "2027-05-05T11:59:00.000Z",
  });
});

it.each(["Europe/Kyiv", "Europe/Kiev", "Asia/Kathmandu", "Asia/Kolkata", "US/Eastern"])(
  "accepts %s and reads a time back as entered",
  (timezone) => {
    const instant = toInstant("2027-05-05", "23:30", timezone);

    expect(isValidTimezone(timezone)).toBe(true);
    expect(toLocalTime(instant, timezone)).toEqual({ date: "2027-05-05", time: "23:30" });
  },
);

it("refuses an unknown zone", () => {
  expect(isValidTimezone("Mars/Olympus")).toBe(false);
});

it("resolves a repeated time to its first occurrence", () => {
  expect(toInstant("2027-10-31", "02:30", "Europe/Berlin")).toBe("2027-10-31T00:30:00.000Z");
});

it("moves a skipped time forward", () => {
  expect(toInstant("2027-03-28", "02:30", "Europe/Berlin")).toBe("2027-03-28T01:30:00.000Z");
});

it.each([
  ["Europe/Berlin", "CEST"],
  ["Asia/Kathmandu", "GMT+5:45"],
  ["America/Sao_Paulo", "GMT-3"],
])("abbreviates %s as %s", (timezone, expected) => {
  expect(getZoneAbbreviation("2027-05-05T12:00:00Z", timezone)).toBe(expected);
});
