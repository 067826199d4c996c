import { buildHotel, buildPlan } from "@/test/factories";

import { describeSchedule } from "../describe-schedule";

it("gives a plan without an end a date and a time with its zone", () => {
  const plan = buildPlan({ date: "2027-05-04", startTime: "20:00", timezone: "Asia/Kathmandu" });

  expect(describeSchedule(plan).columns).toMatchObject([
    { label: "Date", headline: "Tue, May 4" },
    { label: "Time", headline: expect.stringMatching(/^8:00\sPM$/), details: ["Kathmandu time"] },
  ]);
});

it("shows an untimed plan at any time", () => {
  expect(describeSchedule(buildPlan()).columns[1].headline).toBe("Any time");
});

it("leads with the days of a stay", () => {
  const hotel = buildHotel({ date: "2027-05-04", endDate: "2027-05-08", startTime: "15:00" });

  expect(describeSchedule(hotel).columns).toMatchObject([
    { label: "Check in", headline: "Tue, May 4" },
    { label: "Check out", headline: "Sat, May 8" },
  ]);
});
