import { CAPABILITIES_VALUE } from "@/db/key-values";
import type { Capabilities } from "@/libs/api/generated";

import { useValueQuery } from "./use-stored-value";

/** The last capabilities that the server reported. Undefined until it has answered once. */
export function useCapabilities(): Capabilities | undefined {
  return useValueQuery<Capabilities>(CAPABILITIES_VALUE).data ?? undefined;
}
