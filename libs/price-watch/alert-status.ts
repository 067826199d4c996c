import type { PriceAlertRecord } from "@/libs/api/generated";

/** The status by the phone's clock: an alert expires on time even while the phone is offline. */
export function getAlertStatus(alert: PriceAlertRecord, now: Date): PriceAlertRecord["status"] {
  const isUnresolved = alert.status === "new" || alert.status === "viewed";
  return isUnresolved && Date.parse(alert.expiresAt) <= now.getTime() ? "expired" : alert.status;
}

export function isAlertOpen(alert: PriceAlertRecord, now: Date): boolean {
  const status = getAlertStatus(alert, now);
  return status === "new" || status === "viewed";
}
