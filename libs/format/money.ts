// An amount is a decimal string. Arithmetic uses big.js; a float appears only for display.
import Big from "big.js";

import { memoize } from "@/libs/memoize";
import { getCurrency } from "@/libs/reference/currencies";

export interface Money {
  amount: string;
  currency: string;
}

const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,])(?:\d{2,3}\1)*\d{3}$/;

function getDecimalCount(currency?: string | null): number {
  return (currency ? getCurrency(currency)?.decimalCount : undefined) ?? 2;
}

const getMoneyFormatter = memoize(
  (currency: string, decimalCount: number) =>
    new Intl.NumberFormat(undefined, {
      style: "currency",
      currency,
      minimumFractionDigits: decimalCount,
      maximumFractionDigits: decimalCount,
    }),
);

/** Returns "$300" for a whole amount and "$49.50" otherwise. */
export function formatMoney(amount: string, currency: string): string {
  const decimalCount = new Big(amount).mod(1).eq(0) ? 0 : getDecimalCount(currency);
  return getMoneyFormatter(currency, decimalCount).format(Number(amount));
}

/**
 * Parses "1,234.50", "1.234,50", "1 234,5" or "12,5" to a decimal string, or returns null.
 * One separator before three digits groups thousands, unless `currency` has three decimals.
 */
export function parseAmount(text: string, currency?: string | null): string | null {
  const compactText = text.replace(/[\s'’]/g, "");
  const maxDecimalCount = Math.max(2, getDecimalCount(currency));
  const match = new RegExp(`^(.*?)(?:([.,])(\\d{0,${maxDecimalCount}}))?$`).exec(compactText);
  const [, integerText = "", decimalSeparator = "", fractionText = ""] = match ?? [];
  const groupSeparator = GROUPED_INTEGER_PATTERN.exec(integerText)?.[1];

  if (groupSeparator === decimalSeparator) {
    // "1,234,567" in a three-decimal currency: every separator groups thousands.
    return fractionText.length === 3 ? compactText.replace(/[.,]/g, "") : null;
  }
  const digits = groupSeparator ? integerText.replace(/[.,]/g, "") : integerText;
  if (!/^\d*$/.test(digits) || digits + fractionText === "") return null;
  return new Big(`${digits || "0"}.${fractionText || "0"}`).toFixed(fractionText.length);
}

/** Returns one total for each currency, in order of first appearance. */
export function sumByCurrency(items: Money[]): Money[] {
  const totals = new Map<string, Big>();
  for (const { amount, currency } of items) {
    totals.set(currency, new Big(amount).plus(totals.get(currency) ?? 0));
  }
  return [...totals].map(([currency, total]) => ({ amount: total.toFixed(), currency }));
}

export function subtractAmounts(minuend: string, subtrahend: string): string {
  return new Big(minuend).minus(subtrahend).toFixed();
}

/** Returns -1, 0 or 1 as `left` is below, equal to or above `right`. */
export function compareAmounts(left: string, right: string): number {
  return new Big(left).cmp(right);
}

/** Returns "50" for "50.00" and leaves "49.50" as it is. */
export function formatAmountInput(amount: string): string {
  return amount.replace(/\.0+$/, "");
}
