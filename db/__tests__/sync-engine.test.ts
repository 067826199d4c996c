import { buildPlan, buildPullResponse, TRIP_ID } from "@/test/factories";
import { flushTasks, startDevice } from "@/test/start-device";

const MUTATIONS = "POST /sync/mutations";
const PULL = "POST /sync/pull";
const PLAN = buildPlan({ title: "Original" });
const NEW_PLAN = {
  tripId: TRIP_ID,
  type: "activity",
  title: "Fado",
  date: "2027-05-05",
  timezone: "Europe/Lisbon",
};
const UPLOAD = {
  id: "file-1",
  planId: PLAN.id,
  kind: "ticket",
  isPrivate: false,
  fileName: "ticket.pdf",
  mimeType: "application/pdf",
  sizeBytes: 100,
};

async function renamePlan(device, title = "Renamed") {
  await device.editor.updateRecord("plans", PLAN.id, { title });
  await flushTasks();
}

async function getTitle(device) {
  return (await device.listRecords("plans"))[0].title;
}

/** Delays each response of `route` until the test calls the function pushed for it. */
function delayResponses(device, route) {
  const resolvers = [];
  device.api.handlers[route] = () => new Promise((resolve) => resolvers.push(resolve));
  return resolvers;
}

it("sends offline edits in order on reconnect", async () => {
  const device = await startDevice({ plans: [PLAN] });
  device.api.isOnline = false;
  await renamePlan(device, "First");
  await renamePlan(device, "Second");
  device.api.isOnline = true;

  await device.requestSync();

  expect(device.listSentMutations().map(({ change }) => change.fields.title)).toEqual([
    "First",
    "Second",
  ]);
});

it("replays a mutation under the same id when its response is lost", async () => {
  const device = await startDevice({ plans: [PLAN] });
  device.api.handlers[MUTATIONS] = jest
    .fn()
    .mockRejectedValueOnce(new Error("connection reset"))
    .mockResolvedValue({ status: 204 });
  await renamePlan(device);

  await jest.advanceTimersByTimeAsync(1_000);

  const [attempt, replay] = device.listSentMutations();
  expect(replay.id).toBe(attempt.id);
  expect((await device.getOutbox()).pendingCount).toBe(0);
});

it.each([408, 429, 500, 503])("keeps an edit after status %i", async (status) => {
  const device = await startDevice({ plans: [PLAN] });
  device.api.handlers[MUTATIONS] = () => ({ status });

  await renamePlan(device);

  expect(await device.getOutbox()).toMatchObject({ pendingCount: 1, rejections: [] });
});

it("backs off while the server keeps failing", async () => {
  const device = await startDevice({ plans: [PLAN] });
  device.api.handlers[MUTATIONS] = () => ({ status: 503 });
  await renamePlan(device);

  await jest.advanceTimersByTimeAsync(30_000);

  expect([5, 6]).toContain(device.listSentMutations().length);
});

it("reverts and reports a rejected edit", async () => {
  const device = await startDevice({ plans: [PLAN] });
  device.api.handlers[MUTATIONS] = () => ({ status: 403, body: { code: "permission_denied" } });

  await renamePlan(device);

  expect(await getTitle(device)).toBe("Original");
  expect((await device.getOutbox()).rejections).toMatchObject([
    { recordLabel: "Original", errorCode: "permission_denied" },
  ]);
});

it("reports a rejected create once, with its later edits", async () => {
  const device = await startDevice();
  device.api.isOnline = false;
  const { id } = await device.editor.createRecord("plans", NEW_PLAN);
  await device.editor.updateRecord("plans", id, { title: "Fado night" });
  device.api.handlers[MUTATIONS] = () => ({ status: 404, body: { code: "not_found" } });
  device.api.isOnline = true;

  await device.requestSync();

  expect(await device.listRecords("plans")).toEqual([]);
  expect((await device.getOutbox()).rejections).toHaveLength(1);
});

it("keeps an acknowledged edit through a pull that began before the acknowledgement", async () => {
  const device = await startDevice({ plans: [PLAN] });
  const pulls = delayResponses(device, PULL);
  void device.requestPull();
  await flushTasks();
  await renamePlan(device);

  pulls[0]({ body: buildPullResponse({ plans: [PLAN] }) });
  await flushTasks();

  expect(await getTitle(device)).toBe("Renamed");
});

it("shows the server's result once an acknowledged edit is pulled", async () => {
  const device = await startDevice({ plans: [PLAN] });
  device.api.enqueuePull({ plans: [{ ...PLAN, title: "A companion's later title" }] });

  await renamePlan(device);

  expect(await getTitle(device)).toBe("A companion's later title");
});

it("coalesces pull requests made during a pull into one", async () => {
  const device = await startDevice();
  device.api.requests.length = 0;

  await Promise.all(Array.from({ length: 10 }, () => device.requestPull()));

  expect(device.api.listRequests(PULL)).toHaveLength(2);
});

it("uploads a file after the offline plan that it belongs to", async () => {
  const device = await startDevice();
  device.api.isOnline = false;
  const plan = await device.editor.createRecord("plans", NEW_PLAN);
  await device.services.fileStore.importFile(UPLOAD.id, "file:///ticket.pdf");
  await device.editor.enqueueUpload({ ...UPLOAD, planId: plan.id });
  device.api.isOnline = true;

  await device.requestSync();

  const routes = device.api.requests.map(({ route }) => route).filter((route) => route !== PULL);
  expect(routes).toEqual([MUTATIONS, "PUT /attachments/file-1"]);
});

it("pulls while an upload is in progress", async () => {
  const device = await startDevice({ plans: [PLAN] });
  const uploads = delayResponses(device, "PUT /attachments/*");
  await device.services.fileStore.importFile(UPLOAD.id, "file:///ticket.pdf");
  await device.editor.enqueueUpload(UPLOAD);
  await flushTasks();

  await device.receiveChanges({ plans: [{ ...PLAN, title: "Pulled" }] });

  expect(uploads).toHaveLength(1);
  expect(await getTitle(device)).toBe("Pulled");
});

it("reports an upload whose file is gone, and sends the next edit", async () => {
  const device = await startDevice({ plans: [PLAN] });

  await device.editor.enqueueUpload(UPLOAD);
  await renamePlan(device);

  expect(await device.getOutbox()).toMatchObject({
    pendingCount: 0,
    rejections: [{ errorCode: "file_missing" }],
  });
});
