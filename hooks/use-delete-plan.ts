import { useCallback } from "react";

import type { PlanRecord } from "@/libs/api/generated";

import { useUndoableDelete } from "./use-undoable-delete";

/** Returns a function that deletes a plan and offers Undo. It does not navigate. */
export function useDeletePlan() {
  const deleteWithUndo = useUndoableDelete();
  return useCallback(
    (plan: Pick<PlanRecord, "id">) => deleteWithUndo("plans", plan.id, "Plan deleted"),
    [deleteWithUndo],
  );
}
