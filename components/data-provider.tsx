import { type QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { type ReactNode, useEffect, useState } from "react";

import { type DataStore, openDataStore } from "@/db/data-store";
import { ACCOUNT_VALUE, CAPABILITIES_VALUE, HAS_PULLED_VALUE } from "@/db/key-values";
import bundle from "@/db/migrations/migrations";
import {
  createQueryClient,
  getValueQueryOptions,
  refreshQueries,
  resetAccountQueries,
} from "@/hooks/query-cache";
import { DataStoreContext } from "@/hooks/use-data-store";
import { useServices } from "@/hooks/use-services";
import { useSyncTriggers } from "@/hooks/use-sync-triggers";
import { client } from "@/libs/api/generated/client.gen";
import { redactError } from "@/libs/redact-error";
import type { Services } from "@/libs/services";

async function loadDataStore(services: Services, queryClient: QueryClient): Promise<DataStore> {
  const dataStore = await openDataStore({
    services,
    client,
    migrations: Object.values(bundle.migrations),
    createId: randomUUID,
    getNow: () => new Date(),
    onChange: (changes) => refreshQueries(queryClient, changes),
    onWipe: () => resetAccountQueries(queryClient),
    onUnexpectedError: (error) => services.crashReporter.reportError(redactError(error)),
  });
  // The first render depends on these values.
  for (const address of [ACCOUNT_VALUE, CAPABILITIES_VALUE, HAS_PULLED_VALUE]) {
    await queryClient.prefetchQuery(getValueQueryOptions(dataStore.database, address));
  }
  return dataStore;
}

function SyncTriggers() {
  useSyncTriggers();
  return null;
}

/** Renders `children` once the database is open. A failure to open it goes to the error boundary. */
export function DataProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const [queryClient] = useState(createQueryClient);
  const [dataStore, setDataStore] = useState<DataStore>();
  const [openError, setOpenError] = useState<unknown>();

  useEffect(() => {
    const loading = loadDataStore(services, queryClient);
    loading.then(setDataStore, setOpenError);
    return () => {
      loading.then(({ stopSync }) => stopSync(), setOpenError);
    };
  }, [services, queryClient]);

  if (openError) throw openError;
  if (!dataStore) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <DataStoreContext value={dataStore}>
        <SyncTriggers />
        {children}
      </DataStoreContext>
    </QueryClientProvider>
  );
}
