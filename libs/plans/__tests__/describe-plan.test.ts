import { buildHotel } from "@/test/factories";

import { describeDeadline } from "../describe-plan";

const HOTEL = buildHotel({ timezone: "Asia/Tokyo", freeCancelUntil: "2027-05-02T09:00:00Z" });

it.each([
  ["2027-05-01T14:00:00Z", /^Free cancellation ends May 2, 6:00\sPM hotel time$/],
  ["2027-05-01T16:00:00Z", /^Free cancellation ends today, 6:00\sPM hotel time$/],
  ["2027-05-02T10:00:00Z", /^Free cancellation ended May 2$/],
])("describes the deadline by the hotel's day at %s", (now, expectedPattern) => {
  expect(describeDeadline(HOTEL, new Date(now)).text).toMatch(expectedPattern);
});
