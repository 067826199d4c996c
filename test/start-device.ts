import type { DataStoreOptions } from "@/db/data-store";
import type { PullResponse } from "@/libs/api/generated";

import { createDevice } from "./create-device";
import { buildAccount, buildTrip } from "./factories";
import { createFakeServices } from "./fake-services";
import { createMockApi } from "./mock-api";

/** A signed-in device that has pulled one trip and `records` from a mock API that accepts edits. */
export async function startDevice(
  records: Partial<PullResponse> = {},
  options: Partial<DataStoreOptions> = {},
) {
  // Retries then run only when a test advances the clock.
  jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] });
  const services = createFakeServices();
  const api = createMockApi({
    "POST /sync/mutations": () => ({ status: 204 }),
    "PUT /attachments/*": () => ({ status: 200 }),
  });
  const device = await createDevice({ services, adapter: api.adapter, ...options });
  await device.session.startSession({ token: "token-1", account: buildAccount() });

  async function receiveChanges(changes: Partial<PullResponse>) {
    api.enqueuePull(changes);
    await device.requestPull();
  }
  await receiveChanges({ trips: [buildTrip()], ...records });

  return {
    ...device,
    api,
    services,
    receiveChanges,
    listSentMutations: () => api.listRequests("POST /sync/mutations").map(({ body }) => body),
    restartApp() {
      device.stopSync();
      return createDevice({ services, adapter: api.adapter });
    },
  };
}

/** Runs all pending work that needs no time to pass. */
export async function flushTasks(): Promise<void> {
  await jest.advanceTimersByTimeAsync(0);
}
