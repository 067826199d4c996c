// Runs the app's real data layer, on sql.js and without a browser, against the real API.
import fc from "fast-check";

import { callApi, createAccount, expect, test } from "./support";
import {
  NETWORK_FAULTS,
  type SimulatedDevice,
  startSimulatedDevice,
} from "./support/simulated-device";

const SEED = 20270504;
const RUN_COUNT = 15;
const HOUR_MS = 3_600_000;
const TRIP = { name: "Lisbon", startDate: "2027-05-04" };
const PLAN = {
  type: "activity",
  title: "Fado",
  date: "2027-05-05",
  timezone: "Europe/Lisbon",
} as const;

const ACTIONS = [
  "create",
  "title",
  "notes",
  "schedule",
  "move",
  "delete",
  "restore",
  "sync",
  "toggleNetwork",
];

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(1),
  action: fc.constantFrom(...ACTIONS),
  choice: fc.nat(20),
});
const deviceArbitrary = fc.record({
  clockOffsetMs: fc.integer({ min: -48 * HOUR_MS, max: 48 * HOUR_MS }),
  faults: fc.array(fc.constantFrom(...NETWORK_FAULTS), { minLength: 20, maxLength: 40 }),
});

/** Tracks the values that each field may end with: the latest from each device. */
class ExpectedValues {
  private readonly candidates = new Map<string, Map<number, unknown>>();

  /** `replacedValue` is what the device showed. Whoever wrote that has been overruled. */
  recordWrite(key: string, deviceIndex: number, value: unknown, replacedValue?: unknown) {
    const remaining = [...(this.candidates.get(key) ?? [])].filter(
      ([, candidate]) => candidate !== replacedValue,
    );
    this.candidates.set(key, new Map(remaining).set(deviceIndex, value));
  }

  listCandidates(key: string, initialValue: unknown): unknown[] {
    return [...(this.candidates.get(key)?.values() ?? [initialValue])];
  }
}

async function runSteps(devices: SimulatedDevice[], tripIds: string[], steps) {
  const expected = new ExpectedValues();
  const createdPlans = await devices[0].listRecords("plans");
  const deletedIds: string[][] = [[], []];

  for (const [stepIndex, { deviceIndex, action, choice }] of steps.entries()) {
    const { editor, network, listRecords, syncFully } = devices[deviceIndex];
    const visiblePlans = await listRecords("plans");
    const visibleInCreationOrder = createdPlans.flatMap(({ id }) =>
      visiblePlans.filter((other) => other.id === id),
    );
    const plan = visibleInCreationOrder[choice % visibleInCreationOrder.length];

    if (action === "sync") {
      await syncFully();
    } else if (action === "toggleNetwork") {
      network.isOnline = !network.isOnline;
    } else if (action === "restore") {
      const id = deletedIds[deviceIndex].pop();
      if (!id) continue;
      await editor.restoreRecord("plans", id);
      expected.recordWrite(`${id}/isVisible`, deviceIndex, true);
    } else if (action === "create" || !plan) {
      createdPlans.push(
        await editor.createRecord("plans", { ...PLAN, tripId: tripIds[choice % 2] }),
      );
    } else if (action === "delete") {
      await editor.deleteRecord("plans", plan.id);
      deletedIds[deviceIndex].push(plan.id);
      expected.recordWrite(`${plan.id}/isVisible`, deviceIndex, false);
    } else if (action === "move") {
      const tripId = tripIds.find((id) => id !== plan.tripId);
      await editor.updateRecord("plans", plan.id, { tripId }, plan);
      expected.recordWrite(`${plan.id}/tripId`, deviceIndex, tripId);
    } else if (action === "schedule") {
      const sortIndex = stepIndex + 1;
      await editor.updateRecord(
        "plans",
        plan.id,
        { date: `2027-05-${10 + choice}`, sortIndex },
        plan,
      );
      expected.recordWrite(`${plan.id}/sortIndex`, deviceIndex, sortIndex, plan.sortIndex);
    } else {
      const text = `Edit ${stepIndex}`;
      await editor.updateRecord("plans", plan.id, { [action]: text }, plan);
      expected.recordWrite(`${plan.id}/${action}`, deviceIndex, text, plan[action]);
    }
  }
  return { expected, createdPlans };
}

/** Restores the network, sends every outbox, then lets each device pull the result. */
async function convergeDevices(devices: SimulatedDevice[]) {
  for (const device of devices) Object.assign(device.network, { isOnline: true, faults: [] });
  for (const device of [...devices, ...devices]) await device.syncFully();
}

async function startDevicesWithPlan() {
  const account = await createAccount();
  const devices = [await startSimulatedDevice(account), await startSimulatedDevice(account)];
  const { editor } = devices[0];
  const trips = [
    await editor.createRecord("trips", TRIP),
    await editor.createRecord("trips", TRIP),
  ];
  const plan = await editor.createRecord("plans", { ...PLAN, tripId: trips[0].id });
  await convergeDevices(devices);
  return { account, devices, plan, tripIds: trips.map(({ id }) => id) };
}

async function checkConvergence(deviceSettings, steps) {
  // Each run signs in three times, which would soon reach the rate limit.
  await callApi("POST /dev/rate-limits/reset");
  const { account, devices, tripIds } = await startDevicesWithPlan();
  for (const [index, { clockOffsetMs, faults }] of deviceSettings.entries()) {
    devices[index].clock.offsetMs = clockOffsetMs;
    devices[index].network.faults = [...faults];
  }

  const { expected, createdPlans } = await runSteps(devices, tripIds, steps);
  const newDevice = await startSimulatedDevice(account);
  await convergeDevices([...devices, newDevice]);

  const serverPlans = await newDevice.listRecords("plans");
  for (const device of devices) {
    expect(await device.getOutbox()).toMatchObject({ pendingCount: 0, rejections: [] });
    expect(await device.listRecords("plans")).toEqual(serverPlans);
  }
  for (const createdPlan of createdPlans) {
    const plan = serverPlans.find(({ id }) => id === createdPlan.id);
    expect(expected.listCandidates(`${createdPlan.id}/isVisible`, true)).toContain(Boolean(plan));
    for (const field of plan ? ["title", "notes", "sortIndex", "tripId"] : []) {
      expect(expected.listCandidates(`${plan.id}/${field}`, createdPlan[field])).toContain(
        plan[field],
      );
    }
  }
}

test("two devices with random edits, skewed clocks, lost responses and replays converge", async () => {
  test.slow();
  await fc.assert(
    fc.asyncProperty(
      fc.tuple(deviceArbitrary, deviceArbitrary),
      fc.array(stepArbitrary, { minLength: 30, maxLength: 50 }),
      checkConvergence,
    ),
    { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true },
  );
});

test("the later edit wins although the earlier one has a fast clock and arrives last", async () => {
  const { devices, plan } = await startDevicesWithPlan();
  const [fastDevice, otherDevice] = devices;
  fastDevice.clock.offsetMs = 24 * HOUR_MS;
  fastDevice.network.isOnline = false;
  await fastDevice.editor.updateRecord("plans", plan.id, { title: "Earlier" });
  fastDevice.clock.offsetMs += HOUR_MS;
  await otherDevice.editor.updateRecord("plans", plan.id, { title: "Later" });

  await convergeDevices([otherDevice]);
  await convergeDevices(devices);

  expect(await fastDevice.listRecords("plans")).toMatchObject([{ title: "Later" }]);
});

test("an unsent trip and plan already have the fields that the server derives", async () => {
  const device = await startSimulatedDevice(await createAccount());
  const trip = await device.editor.createRecord("trips", TRIP);
  const plan = await device.editor.createRecord("plans", { ...PLAN, tripId: trip.id });

  await device.syncFully();

  const [serverTrip] = await device.listRecords("trips");
  const [serverPlan] = await device.listRecords("plans");
  expect(serverTrip).toEqual({
    ...trip,
    version: expect.any(Number),
    updatedAt: expect.any(String),
  });
  expect(serverPlan).toEqual({
    ...plan,
    startsAt: plan.startsAt.replace(".000", ""),
    endsAt: plan.endsAt.replace(".000", ""),
    updatedAt: expect.any(String),
  });
});

test("a file attached offline reaches the other device, once, when its response is lost", async () => {
  const { devices, plan } = await startDevicesWithPlan();
  const { editor, network, syncFully } = devices[0];
  const upload = {
    id: editor.createId(),
    planId: plan.id,
    kind: "ticket",
    isPrivate: false,
    fileName: "ticket.pdf",
    mimeType: "application/pdf",
  } as const;
  network.isOnline = false;
  await editor.enqueueUpload({ ...upload, sizeBytes: 8 });
  Object.assign(network, { isOnline: true, faults: ["lostResponse", "lostResponse"] });
  await syncFully();

  await convergeDevices(devices);

  expect(await devices[1].listRecords("attachments")).toMatchObject([upload]);
});

test("Undo restores a trip and its plans after the delete has synced", async () => {
  const { devices, plan } = await startDevicesWithPlan();
  await devices[0].editor.deleteRecord("trips", plan.tripId);
  await convergeDevices(devices);

  await devices[0].editor.restoreRecord("trips", plan.tripId);
  await convergeDevices(devices);

  for (const device of devices) {
    expect(await device.listRecords("plans")).toMatchObject([{ id: plan.id }]);
  }
});
