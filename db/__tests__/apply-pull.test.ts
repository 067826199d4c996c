import { buildAttachment, buildNotice, buildPlan, buildTrip, TRIP_ID } from "@/test/factories";
import { startDevice } from "@/test/start-device";

/** Queues a rename that the server never receives. */
async function queueRename(device, plan) {
  delete device.api.handlers["POST /sync/mutations"];
  await device.editor.updateRecord("plans", plan.id, { title: "Renamed" });
}

it("sends the versions of the last pull", async () => {
  const device = await startDevice({ trips: [buildTrip({ version: 7 })], userVersion: 3 });

  await device.requestPull();

  expect(device.api.requests.at(-1).body).toEqual({
    tripVersions: { [TRIP_ID]: 7 },
    userVersion: 3,
  });
});

it("applies an unsent edit over a pulled change", async () => {
  const plan = buildPlan();
  const device = await startDevice({ plans: [plan] });
  await queueRename(device, plan);

  await device.receiveChanges({ plans: [{ ...plan, notes: "From Jonas" }] });

  expect(await device.listRecords("plans")).toMatchObject([
    { title: "Renamed", notes: "From Jonas" },
  ]);
});

it("does not bring back a deleted plan for an unsent edit", async () => {
  const plan = buildPlan();
  const device = await startDevice({ plans: [plan] });
  await queueRename(device, plan);

  await device.receiveChanges({ removedRecords: [{ collection: "plans", id: plan.id }] });

  expect(await device.listRecords("plans")).toEqual([]);
});

it("replaces a trip with its snapshot and keeps the outbox", async () => {
  const [keptPlan, expiredPlan] = [buildPlan(), buildPlan()];
  const device = await startDevice({ plans: [keptPlan, expiredPlan] });
  await queueRename(device, keptPlan);

  await device.receiveChanges({
    snapshotTripIds: [TRIP_ID],
    trips: [buildTrip()],
    plans: [keptPlan],
  });

  expect(await device.listRecords("plans")).toMatchObject([{ id: keptPlan.id, title: "Renamed" }]);
});

it("replaces only per-user collections with a user snapshot", async () => {
  const device = await startDevice({ notices: [buildNotice()] });

  await device.receiveChanges({ isUserSnapshot: true });

  expect(await device.listRecords("notices")).toEqual([]);
  expect(await device.listRecords("trips")).toHaveLength(1);
});

it("removes the local copy of a trip that is no longer shared", async () => {
  const device = await startDevice({ plans: [buildPlan()], attachments: [buildAttachment()] });

  await device.receiveChanges({ removedTripIds: [TRIP_ID] });

  const lists = await Promise.all(
    ["trips", "plans", "attachments"].map((name) => device.listRecords(name)),
  );
  expect(lists).toEqual([[], [], []]);
});

it("keeps a plan that leaves one trip and enters another in the same pull", async () => {
  const plan = buildPlan();
  const device = await startDevice({ plans: [plan] });

  await device.receiveChanges({
    removedRecords: [{ collection: "plans", id: plan.id }],
    plans: [{ ...plan, tripId: "trip-2" }],
  });

  expect(await device.listRecords("plans", { tripId: "trip-2" })).toHaveLength(1);
});

it("reports only the records that a snapshot changed", async () => {
  const [plan, otherPlan] = [buildPlan(), buildPlan()];
  const onChange = jest.fn();
  const device = await startDevice({ plans: [plan, otherPlan] }, { onChange });

  await device.receiveChanges({
    snapshotTripIds: [TRIP_ID],
    trips: [buildTrip()],
    plans: [{ ...plan, title: "Belém" }, otherPlan],
  });

  expect(onChange.mock.lastCall[0].records).toMatchObject([{ collection: "plans", id: plan.id }]);
});

it("stores 5,000 plans from one pull", async () => {
  const device = await startDevice({ plans: Array.from({ length: 5000 }, () => buildPlan()) });

  expect(await device.listRecords("plans")).toHaveLength(5000);
});
