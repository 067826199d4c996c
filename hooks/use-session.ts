import { useAtomValue } from "jotai";

import { sessionAtom } from "@/db/data-store";

import { useDataStore } from "./use-data-store";

export function useSession() {
  const { atoms, session } = useDataStore();
  const { token, isExpired } = useAtomValue(sessionAtom, { store: atoms });
  return {
    status: token === null ? ("signedOut" as const) : ("signedIn" as const),
    token,
    isExpired,
    startSession: session.startSession,
    signOut: session.signOut,
  };
}
