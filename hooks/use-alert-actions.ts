import type { PriceAlertRecord } from "@/libs/api/generated";
import { showUndoToast } from "@/libs/toast";

import { useRecordEditor } from "./use-record-editor";
import { useRecords } from "./use-records";

const CLOSE_MESSAGES = { dismissed: "Alert dismissed", declined: "Marked as not worth it" };

export function useAlertActions(alert: PriceAlertRecord) {
  const { updateRecord, deleteRecord } = useRecordEditor();
  const { data: credits = [] } = useRecords("travelCredits");
  const credit = credits.find(({ alertId }) => alertId === alert.id);

  /** Undoes a dismissal or a claim, and removes the credit that the claim recorded. */
  async function reopenAlert() {
    const changes = { status: "viewed", claimedAmount: null, resolvedAt: null } as const;
    await updateRecord("priceAlerts", alert.id, changes);
    if (credit) await deleteRecord("travelCredits", credit.id);
  }

  async function closeAlert(status: keyof typeof CLOSE_MESSAGES) {
    await updateRecord("priceAlerts", alert.id, { status, resolvedAt: new Date().toISOString() });
    showUndoToast(CLOSE_MESSAGES[status], () => void reopenAlert());
  }

  return { credit, closeAlert, reopenAlert };
}
