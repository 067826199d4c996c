import {
  buildAttachment,
  buildFlight,
  buildPlan,
  buildPullResponse,
  buildTrip,
  TRIP_ID,
} from "@/test/factories";
import { flushTasks, startDevice } from "@/test/start-device";

import { applyPull } from "../apply-pull";

const NEW_PLAN = {
  tripId: TRIP_ID,
  type: "activity",
  title: "Fado",
  date: "2027-05-05",
  timezone: "Europe/Lisbon",
};
const PORTO = buildTrip({
  id: "trip-2",
  name: "Porto",
  startDate: "2027-05-08",
  endDate: "2027-05-11",
});

async function startOfflineDevice(records) {
  const device = await startDevice(records);
  device.api.isOnline = false;
  return device;
}

async function listSentFields(device) {
  await flushTasks();
  return device.listSentMutations().map(({ change }) => change.fields);
}

it("shows one plan with both edits after an offline create, rename and move", async () => {
  const { editor, listRecords } = await startOfflineDevice();

  const { id } = await editor.createRecord("plans", NEW_PLAN);
  await editor.updateRecord("plans", id, { title: "Fado night" });
  await editor.updateRecord("plans", id, { date: "2027-05-07" });

  expect(await listRecords("plans", { tripId: TRIP_ID })).toMatchObject([
    { title: "Fado night", date: "2027-05-07", startsAt: "2027-05-06T23:00:00.000Z" },
  ]);
});

it("keeps a companion's new time when a form opened earlier saves a note", async () => {
  const dinner = buildPlan({ startTime: "19:00" });
  const device = await startDevice({ plans: [dinner] });
  await device.receiveChanges({ plans: [{ ...dinner, startTime: "20:30" }] });
  device.api.isOnline = false;

  await device.editor.updateRecord(
    "plans",
    dinner.id,
    { startTime: "19:00", notes: "Terrace" },
    dinner,
  );

  expect(await device.listRecords("plans")).toMatchObject([
    { startTime: "20:30", notes: "Terrace" },
  ]);
});

it("sends nothing when a form is saved unchanged", async () => {
  const flight = buildFlight({
    startTime: "23:30",
    timezone: "America/Los_Angeles",
    pricePaid: "300.00",
    currency: "USD",
    freeCancelUntil: "2027-05-01T10:00:00Z",
  });
  const device = await startDevice({ plans: [flight] });
  const formValues = {
    ...flight,
    pricePaid: "300",
    freeCancelUntil: "2027-05-01T10:00:00.000Z",
    seat: null,
  };

  await device.editor.updateRecord("plans", flight.id, formValues, flight);

  expect(await listSentFields(device)).toEqual([]);
});

it("sends no schedule when an untimed plan is renamed", async () => {
  const plan = buildPlan();
  const device = await startDevice({ plans: [plan] });

  await device.editor.updateRecord("plans", plan.id, { title: "Tram 12", date: plan.date });

  expect(await listSentFields(device)).toEqual([{ title: "Tram 12" }]);
});

it("sends a whole conflict group when one of its fields changes", async () => {
  const plan = buildPlan({ pricePaid: "20.00", currency: "EUR" });
  const device = await startDevice({ plans: [plan] });

  await device.editor.updateRecord("plans", plan.id, { pricePaid: "25" });

  expect(await listSentFields(device)).toEqual([{ pricePaid: "25", currency: "EUR" }]);
});

it("clears a field that is set to null", async () => {
  const plan = buildPlan({ notes: "Bring cash" });
  const { editor, listRecords } = await startOfflineDevice({ plans: [plan] });

  await editor.updateRecord("plans", plan.id, { notes: null });

  expect((await listRecords("plans"))[0]).not.toHaveProperty("notes");
});

it("saves none of a batch when one edit fails", async () => {
  const { editor, getOutbox, listRecords } = await startOfflineDevice();

  const saving = editor.applyEdits([
    { operation: "create", collection: "plans", fields: NEW_PLAN },
    { operation: "update", collection: "plans", id: "missing", changes: { title: "Other" } },
  ]);

  await expect(saving).rejects.toThrow("no record with id missing");
  expect(await listRecords("plans")).toEqual([]);
  expect((await getOutbox()).pendingCount).toBe(0);
});

it("moves a plan's attachments with it", async () => {
  const plan = buildPlan();
  const attachment = buildAttachment({ planId: plan.id });
  const { editor, listRecords } = await startOfflineDevice({
    trips: [buildTrip(), PORTO],
    plans: [plan],
    attachments: [attachment],
  });

  await editor.updateRecord("plans", plan.id, { tripId: PORTO.id });

  expect(await listRecords("attachments", { tripId: PORTO.id })).toMatchObject([
    { id: attachment.id },
  ]);
});

it("shows a pending merge as one trip with all plans and both date ranges", async () => {
  const plan = buildPlan();
  const { editor, listRecords } = await startOfflineDevice({
    trips: [buildTrip(), PORTO],
    plans: [plan],
  });

  await editor.updateRecord("trips", TRIP_ID, { mergedIntoTripId: PORTO.id });

  expect(await listRecords("trips")).toMatchObject([
    { id: PORTO.id, startDate: "2027-05-04", endDate: "2027-05-11" },
  ]);
  expect(await listRecords("plans", { tripId: PORTO.id })).toMatchObject([{ id: plan.id }]);
});

it("hides the plans and attachments of a deleted trip", async () => {
  const plan = buildPlan();
  const { editor, listRecords } = await startOfflineDevice({
    plans: [plan],
    attachments: [buildAttachment({ planId: plan.id })],
  });

  await editor.deleteRecord("trips", TRIP_ID);

  expect([await listRecords("plans"), await listRecords("attachments")]).toEqual([[], []]);
});

it("restores a trip's plans when its delete is undone offline", async () => {
  const plan = buildPlan();
  const { editor, listRecords } = await startOfflineDevice({ plans: [plan] });
  await editor.deleteRecord("trips", TRIP_ID);

  await editor.restoreRecord("trips", TRIP_ID);

  expect(await listRecords("plans")).toEqual([plan]);
});

it("restores a plan at once after its delete has synced", async () => {
  const plan = buildPlan();
  const device = await startDevice({ plans: [plan] });
  device.api.enqueuePull({ removedRecords: [{ collection: "plans", id: plan.id }] });
  await device.editor.deleteRecord("plans", plan.id);
  await flushTasks();
  device.api.isOnline = false;

  await device.editor.restoreRecord("plans", plan.id);

  expect(await device.listRecords("plans")).toEqual([plan]);
});

it("restores a plan's attachments, and no others, after its delete has synced", async () => {
  const plans = [buildPlan(), buildPlan()];
  const attachments = plans.map((plan) => buildAttachment({ planId: plan.id }));
  const device = await startDevice({ plans, attachments });
  device.api.enqueuePull({
    removedRecords: [
      { collection: "plans", id: plans[0].id },
      ...attachments.map(({ id }) => ({ collection: "attachments", id })),
    ],
  });
  await device.editor.deleteRecord("plans", plans[0].id);
  await flushTasks();
  device.api.isOnline = false;

  await device.editor.restoreRecord("plans", plans[0].id);

  expect(await device.listRecords("attachments")).toEqual([attachments[0]]);
});

describe("Undo of a trip's delete that has synced", () => {
  const plan = buildPlan();
  const attachment = buildAttachment({ planId: plan.id });

  async function restoreTripOffline() {
    const device = await startDevice({ plans: [plan], attachments: [attachment] });
    device.api.enqueuePull({ removedTripIds: [TRIP_ID] });
    await device.editor.deleteRecord("trips", TRIP_ID);
    await flushTasks();
    device.api.isOnline = false;
    await device.editor.restoreRecord("trips", TRIP_ID);
    await flushTasks();
    return device;
  }

  it("shows the plans and attachments at once", async () => {
    const { listRecords } = await restoreTripOffline();

    expect([await listRecords("plans"), await listRecords("attachments")]).toEqual([
      [plan],
      [attachment],
    ]);
  });

  it("applies an offline edit to a restored plan", async () => {
    const { editor, listRecords } = await restoreTripOffline();

    await editor.updateRecord("plans", plan.id, { title: "Belém" });

    expect(await listRecords("plans")).toMatchObject([{ id: plan.id, title: "Belém" }]);
  });

  it("keeps the server's copy of a plan while the Undo is unsent", async () => {
    const { database, editor, listRecords } = await restoreTripOffline();
    const movedPlan = { ...plan, tripId: PORTO.id };
    const response = buildPullResponse({ trips: [PORTO], plans: [movedPlan] });
    await database.runTransaction((transaction) => applyPull(transaction, response));

    await editor.updateRecord("trips", PORTO.id, { name: "Douro" });

    expect(await listRecords("plans")).toEqual([movedPlan]);
  });

  it("drops a plan that the server does not restore", async () => {
    const device = await restoreTripOffline();
    device.api.isOnline = true;

    await device.syncFully();

    expect(await device.listRecords("plans")).toEqual([]);
  });
});

it("keeps the identity of records that an edit does not change", async () => {
  const { editor, listRecords } = await startOfflineDevice({ plans: [buildPlan(), buildPlan()] });
  const [editedPlan, otherPlan] = await listRecords("plans");

  await editor.updateRecord("plans", editedPlan.id, { title: "Belém" });

  expect((await listRecords("plans"))[1]).toBe(otherPlan);
});
