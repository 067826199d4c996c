import { useCallback } from "react";

import { playHaptic } from "@/libs/haptics";
import { showErrorToast, showUndoToast } from "@/libs/toast";

import { useRecordEditor } from "./use-record-editor";

/** Returns a function that deletes a record, then shows `message` in a toast with Undo. */
export function useUndoableDelete() {
  const { deleteRecord, restoreRecord } = useRecordEditor();

  return useCallback(
    async (collection: "plans" | "attachments", id: string, message: string) => {
      try {
        await deleteRecord(collection, id);
      } catch {
        return showErrorToast("Couldn’t delete. Try again.");
      }
      playHaptic("success");
      showUndoToast(message, () => {
        restoreRecord(collection, id).catch(() => showErrorToast("Couldn’t undo that."));
      });
    },
    [deleteRecord, restoreRecord],
  );
}
