import { z } from "zod";

import { compareAmounts, parseAmount } from "@/libs/format/money";

const MAX_TEXT_LENGTH = 200;
const MAX_AMOUNT = { amount: "999999999999", message: "That amount is too large." };

interface AmountLimits {
  max?: { amount: string; message: string };
  /** Accepts zero, and reads an empty field as zero. */
  isOptional?: boolean;
}

/** Parses an amount as typed into a decimal string. */
export function buildAmountSchema(
  currency: string,
  { max = MAX_AMOUNT, isOptional = false }: AmountLimits = {},
) {
  return z.string().transform((text, context) => {
    const amount = isOptional && text.trim() === "" ? "0" : parseAmount(text, currency);
    if (amount === null || (!isOptional && compareAmounts(amount, "0") === 0)) {
      context.addIssue("Enter an amount, like 50.");
    } else if (compareAmounts(amount, max.amount) > 0) {
      context.addIssue(max.message);
    }
    return amount ?? z.NEVER;
  });
}

const TEXT_SCHEMA = z
  .string()
  .trim()
  .max(MAX_TEXT_LENGTH, `Use at most ${MAX_TEXT_LENGTH} characters.`);

export const CREDIT_DETAILS_SCHEMA = {
  code: TEXT_SCHEMA.transform((code) => code || null),
  expiresOn: z.string().transform((day) => day || null),
};

export function buildCreditSchema({ amount, currency }: { amount: string; currency: string }) {
  const total = parseAmount(amount, currency);
  const max = total ? { amount: total, message: "That’s more than the credit." } : undefined;
  return z.object({
    airlineName: TEXT_SCHEMA.min(1, "Enter the airline."),
    amount: buildAmountSchema(currency),
    usedAmount: buildAmountSchema(currency, { max, isOptional: true }),
    currency: z.string(),
    ...CREDIT_DETAILS_SCHEMA,
  });
}
