import type { TravelCreditRecord } from "@/libs/api/generated";
import { compareAmounts, type Money, subtractAmounts, sumByCurrency } from "@/libs/format/money";

export function getBalance(credit: TravelCreditRecord): string {
  return subtractAmounts(credit.amount, credit.usedAmount);
}

export function getCreditStatus(credit: TravelCreditRecord, today: string) {
  if (compareAmounts(getBalance(credit), "0") <= 0) return "used";
  return credit.expiresOn && credit.expiresOn < today ? "expired" : "unused";
}

export function sumUnusedCredits(credits: TravelCreditRecord[], today: string): Money[] {
  return sumByCurrency(
    credits
      .filter((credit) => getCreditStatus(credit, today) === "unused")
      .map((credit) => ({ amount: getBalance(credit), currency: credit.currency })),
  );
}
