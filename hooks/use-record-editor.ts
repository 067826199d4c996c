import type { RecordEditor } from "@/db/editor";

import { useDataStore } from "./use-data-store";

/** The functions are stable, work offline and after unmount, and resolve once queries show the edit. */
export function useRecordEditor(): RecordEditor {
  return useDataStore().editor;
}
