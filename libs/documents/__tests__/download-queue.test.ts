import { buildAttachment, buildPlan, buildTrip } from "@/test/factories";

import { downloadAll, listUpcomingAttachmentIds } from "../download-queue";

const IDS = ["a", "b", "c", "d", "e", "f", "g"];

it("lists the files of upcoming trips, earliest plan first", () => {
  const pastTrip = buildTrip({ id: "past", startDate: "2027-01-01", endDate: "2027-01-02" });
  const plans = [
    buildPlan({ id: "later", date: "2027-05-07" }),
    buildPlan({ id: "earlier", date: "2027-05-05" }),
    buildPlan({ id: "old", tripId: "past", date: "2027-01-01" }),
  ];
  const attachments = plans.map(({ id, tripId }) => buildAttachment({ id, planId: id, tripId }));

  const ids = listUpcomingAttachmentIds(
    { trips: [buildTrip(), pastTrip], plans, attachments },
    new Date("2027-04-01T12:00:00Z"),
  );

  expect(ids).toEqual(["earlier", "later"]);
});

it("runs at most three downloads at once", async () => {
  let activeCount = 0;
  const activeCounts = [];
  async function download() {
    activeCounts.push(++activeCount);
    await Promise.resolve();
    activeCount -= 1;
  }

  await downloadAll(IDS, download, new AbortController().signal);

  expect(Math.max(...activeCounts)).toBe(3);
});

it("attempts the remaining files after a failure, then rejects", async () => {
  const download = jest.fn().mockRejectedValueOnce(new Error("timeout")).mockResolvedValue(null);

  await expect(downloadAll(IDS, download, new AbortController().signal)).rejects.toThrow("1 of 7");

  expect(download.mock.calls.flat()).toEqual(IDS);
});
