import NetInfo from "@react-native-community/netinfo";
import { useEffect } from "react";

import { isOnlineAtom } from "@/db/data-store";
import { openChangeSocket } from "@/libs/api/change-socket";
import { addForegroundListener } from "@/libs/app-state";

import { useDataStore } from "./use-data-store";
import { useServices } from "./use-services";
import { useSession } from "./use-session";

/** Syncs at start, on sign-in, on a socket event, on reconnect and on foreground. Mount it once. */
export function useSyncTriggers(): void {
  const { apiUrl } = useServices();
  const dataStore = useDataStore();
  const { token } = useSession();

  useEffect(() => {
    // "Online" means that the API answers. The default check asks a third party.
    NetInfo.configure({
      reachabilityUrl: `${apiUrl}/health`,
      reachabilityMethod: "GET",
      reachabilityTest: async (response) => response.ok,
      useNativeReachability: false,
    });
    return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      dataStore.atoms.set(isOnlineAtom, isConnected !== false && isInternetReachable !== false);
    });
  }, [apiUrl, dataStore]);

  useEffect(() => {
    const { atoms, session, refreshCapabilities, requestPull, requestSync } = dataStore;
    const socket = token
      ? openChangeSocket({ apiUrl, token, onConnect: requestSync, onChange: requestPull })
      : undefined;

    function contactServer(): void {
      void requestSync();
      void refreshCapabilities();
      void session.revokeSignedOutTokens();
    }

    function resumeSync(): void {
      socket?.reconnect();
      contactServer();
    }

    contactServer();
    const unsubscribeFromNetwork = atoms.sub(isOnlineAtom, () => {
      if (atoms.get(isOnlineAtom)) resumeSync();
    });
    const removeForegroundListener = addForegroundListener(resumeSync);
    return () => {
      unsubscribeFromNetwork();
      removeForegroundListener();
      socket?.close();
    };
  }, [apiUrl, dataStore, token]);
}
