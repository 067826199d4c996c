import Big from "big.js";

import type { Account } from "@/libs/api/generated";
import { formatDay } from "@/libs/format/dates";
import type { BillingProduct } from "@/libs/services/billing";
import { toDay } from "@/libs/time/days";

export const PERIOD_LABELS = { year: "Yearly", month: "Monthly" } as const;

/** What `product` saves over twelve monthly payments, rounded down. Zero when it saves nothing. */
export function getSavingPercent(product: BillingProduct, products: BillingProduct[]): number {
  const monthly = products.find(
    ({ period, currency }) => period === "month" && currency === product.currency,
  );
  if (product.period !== "year" || !monthly || Big(monthly.price).eq(0)) return 0;
  const ratio = Big(product.price).div(Big(monthly.price).times(12));
  return Math.max(0, Big(1).minus(ratio).times(100).round(0, Big.roundDown).toNumber());
}

export function describeRenewal({ proExpiresAt, subscriptionWillRenew }: Account): string {
  if (!proExpiresAt) return "Active";
  const day = formatDay(toDay(new Date(proExpiresAt)), "year");
  return subscriptionWillRenew === false ? `Ends on ${day}` : `Renews on ${day}`;
}
