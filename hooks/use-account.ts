import { ACCOUNT_VALUE } from "@/db/key-values";
import type { Account } from "@/libs/api/generated";

import { useValueQuery } from "./use-stored-value";

/** Undefined after sign-out. An expired session keeps its account. */
export function useAccount(): Account | undefined {
  return useValueQuery<Account>(ACCOUNT_VALUE).data ?? undefined;
}
