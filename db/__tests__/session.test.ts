import { createDevice } from "@/test/create-device";
import { buildAccount, buildPlan, buildPullResponse } from "@/test/factories";
import { createFakeServices } from "@/test/fake-services";
import { flushTasks, startDevice } from "@/test/start-device";

import { sessionAtom } from "../data-store";

const MUTATIONS = "POST /sync/mutations";
const SIGN_OUT = "POST /auth/sign-out";
const PLAN = buildPlan();

async function startExpiredDevice() {
  const device = await startDevice({ plans: [PLAN] });
  device.api.handlers[MUTATIONS] = ({ authorization }) => ({
    status: authorization === "Bearer token-1" ? 401 : 204,
  });
  await device.editor.updateRecord("plans", PLAN.id, { title: "Renamed" });
  await flushTasks();
  device.api.requests.length = 0;
  return device;
}

it("opens signed in, with its unsent edits, on a cold start offline", async () => {
  const device = await startDevice({ plans: [PLAN] });
  device.api.isOnline = false;
  await device.editor.updateRecord("plans", PLAN.id, { title: "Renamed" });

  const restartedDevice = await device.restartApp();
  await restartedDevice.requestSync();

  expect(restartedDevice.atoms.get(sessionAtom).token).toBe("token-1");
  expect(await restartedDevice.listRecords("plans")).toMatchObject([{ title: "Renamed" }]);
});

it("returns to sign-in and keeps the outbox when the session is refused", async () => {
  const device = await startExpiredDevice();

  expect(device.atoms.get(sessionAtom)).toEqual({ token: null, isExpired: true });
  expect((await device.getOutbox()).pendingCount).toBe(1);
});

it("replays queued edits when the same account returns", async () => {
  const device = await startExpiredDevice();

  await device.session.startSession({ token: "token-2", account: buildAccount() });
  await device.requestSync();

  expect(device.api.listRequests(MUTATIONS)).toMatchObject([{ authorization: "Bearer token-2" }]);
});

it("wipes records and queued edits when another account signs in", async () => {
  const device = await startExpiredDevice();

  await device.session.startSession({ token: "token-2", account: buildAccount({ id: "other" }) });
  await device.requestSync();

  expect(device.listSentMutations()).toEqual([]);
  expect(await device.listRecords("plans")).toEqual([]);
});

it("revokes the session and wipes records and files on sign-out", async () => {
  const device = await startDevice({ plans: [PLAN] });
  await device.services.fileStore.importFile("file-1", "file:///ticket.pdf");

  await device.session.signOut();
  await flushTasks();

  expect(device.api.listRequests(SIGN_OUT)).toMatchObject([{ authorization: "Bearer token-1" }]);
  expect(await device.listRecords("plans")).toEqual([]);
  expect(await device.services.fileStore.hasFile("file-1")).toBe(false);
});

it("revokes a session that was signed out offline at the next connection, once", async () => {
  const device = await startDevice();
  device.api.isOnline = false;
  await device.session.signOut();
  const restartedDevice = await device.restartApp();
  await flushTasks();
  device.api.isOnline = true;

  await restartedDevice.session.revokeSignedOutTokens();
  await restartedDevice.session.revokeSignedOutTokens();

  expect(device.api.listRequests(SIGN_OUT)).toMatchObject([{ authorization: "Bearer token-1" }]);
});

it("discards a pull that arrives after sign-out", async () => {
  const device = await startDevice();
  device.api.handlers["POST /sync/pull"] = async () => {
    await device.session.signOut();
    return { body: buildPullResponse({ plans: [PLAN] }) };
  };

  await device.requestPull();

  expect(await device.listRecords("plans")).toEqual([]);
});

it("starts signed out when only the keychain survived a reinstall", async () => {
  const { api, services } = await startDevice();

  const reinstalledDevice = await createDevice({
    services: createFakeServices({ secureStore: services.secureStore }),
    adapter: api.adapter,
  });

  expect(reinstalledDevice.atoms.get(sessionAtom)).toEqual({ token: null, isExpired: false });
});
