import { z } from "zod";

import type { PriceAlertRecord } from "@/libs/api/generated";
import { buildAmountSchema, CREDIT_DETAILS_SCHEMA } from "@/libs/credits/credit-form";
import { formatMoney } from "@/libs/format/money";

export function buildClaimSchema({ pricePaid, currency }: PriceAlertRecord) {
  const message = `That’s more than the ${formatMoney(pricePaid, currency)} you paid.`;
  return z.object({
    amount: buildAmountSchema(currency, { max: { amount: pricePaid, message } }),
    isCredit: z.boolean(),
    ...CREDIT_DETAILS_SCHEMA,
  });
}
