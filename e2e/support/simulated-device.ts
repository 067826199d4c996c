import axios, { AxiosError, type AxiosAdapter } from "axios";
import initSqlJs from "sql.js";

import { createDevice } from "@/test/create-device";

import type { TestAccount } from "./accounts";
import { getAddresses } from "./addresses";
import { callApi } from "./api";

export const NETWORK_FAULTS = ["none", "none", "lostRequest", "lostResponse", "replay"] as const;

interface Network {
  isOnline: boolean;
  /** Each request takes the next fault. */
  faults: (typeof NETWORK_FAULTS)[number][];
}

function createFaultyAdapter(network: Network): AxiosAdapter {
  const sendRequest = axios.getAdapter("http");
  return async (config) => {
    const fault = network.isOnline ? network.faults.shift() : "lostRequest";
    const networkError = new AxiosError(fault, AxiosError.ERR_NETWORK, config);
    if (fault === "lostRequest") throw networkError;
    if (fault === "replay") await sendRequest(config);
    const response = await sendRequest(config);
    if (fault === "lostResponse") throw networkError;
    return response;
  };
}

async function createServices() {
  const database = new (await initSqlJs()).Database();
  const secrets = new Map<string, string>();
  return {
    apiUrl: getAddresses().apiUrl,
    openDatabase: async () => ({
      executeSql: async (sql, params) => database.exec(sql, params)[0]?.values ?? [],
    }),
    secureStore: {
      getItem: async (key) => secrets.get(key) ?? null,
      setItem: async (key, value) => void secrets.set(key, value),
      removeItem: async (key) => void secrets.delete(key),
    },
    fileStore: {
      hasFile: async () => true,
      removeAllFiles: async () => {},
      appendToFormData: async (formData, fieldName, { fileName, mimeType }) =>
        formData.append(fieldName, new Blob(["%PDF-1.4"], { type: mimeType }), fileName),
    },
  };
}

export type SimulatedDevice = Awaited<ReturnType<typeof startSimulatedDevice>>;

/** The app's data layer with its own session, a clock that can be wrong and a network that can fail. */
export async function startSimulatedDevice({ email, password }: TestAccount) {
  const network: Network = { isOnline: true, faults: [] };
  const clock = { offsetMs: 0 };
  const device = await createDevice({
    services: await createServices(),
    adapter: createFaultyAdapter(network),
    getNow: () => new Date(Date.now() + clock.offsetMs),
  });
  await device.session.startSession(
    await callApi("POST /auth/sign-in", { body: { email, password } }),
  );
  return { ...device, network, clock };
}
