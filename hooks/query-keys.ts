import type { Collection } from "@/db/collections";
import type { ValueAddress } from "@/db/key-values";
import type { RecordFilter } from "@/db/records";

export const localQueryKeys = {
  allRecords: ["records"] as const,
  records: (collection: Collection, filter: RecordFilter) =>
    ["records", collection, filter] as const,
  value: ({ scope, key }: ValueAddress) => ["values", scope, key] as const,
  outbox: ["outbox"] as const,
  storedFileIds: ["storedFileIds"] as const,
  fileUri: (id: string) => ["fileUri", id] as const,
};
