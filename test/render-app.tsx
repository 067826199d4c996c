import NetInfo from "@react-native-community/netinfo";
import { act, renderRouter } from "expo-router/testing-library";
import type { ReactNode } from "react";
import { io } from "socket.io-client";
import { toast } from "sonner-native";

import { applyPull } from "@/db/apply-pull";
import type { RecordEditor } from "@/db/editor";
import { listOutboxEntries } from "@/db/outbox";
import { ServicesContext } from "@/hooks/use-services";
import type { Account, Capabilities, PullResponse } from "@/libs/api/generated";
import { client } from "@/libs/api/generated/client.gen";
import type { Services } from "@/libs/services";

import { createDevice } from "./create-device";
import { buildAccount, buildCapabilities, buildPullResponse } from "./factories";
import { createFakeServices } from "./fake-services";
import { createMockApi, type MockHandlers } from "./mock-api";

interface RenderAppOptions {
  url?: string;
  /** Null starts signed out. */
  account?: Account | null;
  /** What the phone has already pulled. Null starts before the first sync. */
  records?: Partial<PullResponse> | null;
  /** Makes edits that are still unsent when the app starts. */
  queueEdits?: (editor: RecordEditor) => Promise<unknown>;
  capabilities?: Partial<Capabilities>;
  services?: Partial<Services>;
  api?: MockHandlers;
  isOnline?: boolean;
}

/** Lets the database, the mock API and the queries that depend on them finish. */
export async function flushUpdates(): Promise<void> {
  for (let round = 0; round < 4; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

/** Renders the real routes over SQLite, with fake services and a mock API. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { url = "/", account = buildAccount(), records = {}, isOnline = true } = options;
  // The toast store is module state, which outlives a test.
  act(() => void toast.dismiss());
  const services = createFakeServices(options.services);
  const api = createMockApi({
    "GET /capabilities": () => ({ body: buildCapabilities(options.capabilities) }),
    ...options.api,
  });
  client.setConfig({ adapter: api.adapter });

  // An earlier launch of the app, which leaves the session and the records in storage.
  const device = await createDevice({ services, adapter: api.adapter });
  await device.refreshCapabilities();
  if (account) await device.session.startSession({ token: "test-token", account });
  if (account && records) {
    const response = buildPullResponse(records);
    await device.database.runTransaction((transaction) => applyPull(transaction, response));
  }
  device.stopSync();
  await options.queueEdits?.(device.editor);
  api.requests.length = 0;
  api.isOnline = isOnline;

  const networkListeners = new Set<(state: object) => void>();
  const getNetworkState = () => ({ isConnected: api.isOnline, isInternetReachable: api.isOnline });
  jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => {
    networkListeners.add(listener);
    listener(getNetworkState());
    return () => networkListeners.delete(listener);
  });

  function ServicesWrapper({ children }: { children: ReactNode }) {
    return <ServicesContext value={services}>{children}</ServicesContext>;
  }
  renderRouter("./app", { initialUrl: url, wrapper: ServicesWrapper });
  await flushUpdates();

  return {
    services,
    api,
    requests: api.requests,

    /** The edits that the server has not acknowledged, oldest first. */
    async listQueuedChanges() {
      await flushUpdates();
      const entries = await device.database.runQuery((sql) => listOutboxEntries(sql, ["pending"]));
      return entries.map(({ collection, operation, recordId, fields }) => ({
        collection,
        operation,
        recordId,
        fields,
      }));
    },

    /** Delivers `changes` as the server does: a socket event, then a pull. */
    async receiveChanges(changes: Partial<PullResponse>) {
      api.enqueuePull(changes);
      jest.mocked(io).mock.results.at(-1).value.emit("changed");
      await flushUpdates();
    },

    async setOnline(isNowOnline: boolean) {
      api.isOnline = isNowOnline;
      act(() => networkListeners.forEach((listener) => listener(getNetworkState())));
      await flushUpdates();
    },
  };
}
