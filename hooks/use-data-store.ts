import { createContext, use } from "react";

import type { DataStore } from "@/db/data-store";

export const DataStoreContext = createContext<DataStore | null>(null);

export function useDataStore(): DataStore {
  const dataStore = use(DataStoreContext);
  if (!dataStore) throw new Error("useDataStore requires a DataProvider above it");
  return dataStore;
}
