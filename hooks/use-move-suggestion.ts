import type { DataStore } from "@/db/data-store";
import type { RecordEdit } from "@/db/editor";
import type { NoticeRecord } from "@/libs/api/generated";
import { showErrorToast, showToast } from "@/libs/toast";
import { describeNewAccess } from "@/libs/trips/access";

import { useDataStore } from "./use-data-store";
import { useRecord, useRecords } from "./use-records";
import { useServices } from "./use-services";

/** Waits until the server has accepted the move: a refused one returns the plans to this trip. */
async function deleteEmptiedTrip(dataStore: DataStore, tripId: string): Promise<void> {
  const { database, reader, editor } = dataStore;
  if (!(await dataStore.requestSync())) return;
  const plans = await database.runQuery((sql) => reader.listRecords(sql, "plans", { tripId }));
  if (plans.length === 0) await editor.deleteRecord("trips", tripId);
}

/** Returns null once the suggested trip, or the plans to move, are gone. */
export function useMoveSuggestion(notice: NoticeRecord) {
  const { dialogs } = useServices();
  const dataStore = useDataStore();
  const { data: sourceTrip } = useRecord("trips", notice.tripId);
  const { data: targetTrip } = useRecord("trips", notice.subjectId);
  const { data: tripPlans = [] } = useRecords("plans", { tripId: notice.tripId ?? "" });
  const { data: emails = [] } = useRecords("inboundEmails");

  const email = emails.find(({ planIds }) => planIds.some((id) => id === notice.planId));
  const bookingId = tripPlans.find(({ id }) => id === notice.planId)?.bookingId;
  const plans = tripPlans.filter(
    (plan) => plan.bookingId === bookingId || email?.planIds.includes(plan.id),
  );
  if (!sourceTrip || !targetTrip || plans.length === 0) return null;

  const movePlans = async () => {
    const isConfirmed = await dialogs.confirm({
      title: `Move to ${targetTrip.name}?`,
      message: describeNewAccess(
        sourceTrip,
        targetTrip,
        "this booking, with its price and shared documents",
      ),
      confirmLabel: "Move",
    });
    if (!isConfirmed) return;

    const deletion = { deletedAt: new Date().toISOString() };
    const edits: RecordEdit[] = plans.map(({ id }) => ({
      operation: "update",
      collection: "plans",
      id,
      changes: { tripId: targetTrip.id },
    }));
    edits.push({ operation: "update", collection: "notices", id: notice.id, changes: deletion });
    try {
      await dataStore.editor.applyEdits(edits);
    } catch {
      showErrorToast("Couldn’t move it. Try again.");
      return;
    }
    showToast(`Moved to ${targetTrip.name}`);
    if (sourceTrip.source === "email" && sourceTrip.members.length === 1) {
      await deleteEmptiedTrip(dataStore, sourceTrip.id);
    }
  };

  return { tripName: targetTrip.name, movePlans };
}
