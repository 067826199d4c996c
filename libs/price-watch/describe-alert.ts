import type { PriceAlertRecord } from "@/libs/api/generated";
import { formatMoney } from "@/libs/format/money";

import { getAlertStatus } from "./alert-status";

export const ROUTE_LABELS = {
  refund: "as a refund",
  credit: "as travel credit",
  rebook: "by rebooking",
} satisfies Record<PriceAlertRecord["route"], string>;

/** Returns "$50", or "up to $50" when a fee or rule is unknown. */
export function formatRecoverable(alert: PriceAlertRecord): string {
  const amount = formatMoney(alert.recoverable, alert.currency);
  return alert.isEstimate ? `up to ${amount}` : amount;
}

function describeOffer(alert: PriceAlertRecord): string {
  const amount = formatRecoverable(alert);
  const titles = {
    refund: `Get ${amount} back`,
    credit: `Get ${amount} as travel credit`,
    rebook: `Save ${amount} by rebooking`,
  };
  return titles[alert.route];
}

/** The text of the alert's row in the feed. */
export function describeAlert(alert: PriceAlertRecord, now: Date): { title: string; body: string } {
  const price = formatMoney(alert.newPrice, alert.currency);
  const saving = formatMoney(alert.recoverable, alert.currency);
  const body = `${alert.title} dropped to ${price}.`;

  switch (getAlertStatus(alert, now)) {
    case "new":
    case "viewed":
      return { title: describeOffer(alert), body: `${alert.title} is now ${price}.` };
    case "claimed":
      return { title: `You got ${formatClaimedAmount(alert)} back`, body };
    case "dismissed":
      return { title: `${saving} saving dismissed`, body };
    case "declined":
      return { title: `${saving} saving not worth it`, body };
    case "expired":
      return { title: `${saving} saving expired`, body };
  }
}

export function formatClaimedAmount(alert: PriceAlertRecord): string {
  return formatMoney(alert.claimedAmount ?? alert.recoverable, alert.currency);
}
