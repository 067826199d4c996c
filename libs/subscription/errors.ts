import { getCodeMessage, getErrorMessage } from "@/libs/api/errors";

const MESSAGES = {
  purchase_refused: "The store declined the payment. Check your payment method and try again.",
  nothing_to_restore: "We found no subscription for this phone’s store account.",
  receipt_refused: "The store couldn’t confirm that purchase. Try Restore purchase.",
  receipt_in_use: "This subscription belongs to another Waylark account. Sign in to that one.",
  subscription_expired: "That subscription has ended. Subscribe again to get Pro.",
  unknown_error: "The store didn’t answer. Try again in a moment.",
};

/** An answer from the store that ends a purchase or restore without a receipt. */
export class PurchaseError extends Error {
  constructor(readonly code: "purchase_refused" | "nothing_to_restore") {
    super(code);
  }
}

export function describePurchaseError(error: unknown): string {
  return error instanceof PurchaseError
    ? getCodeMessage(error.code, MESSAGES)
    : getErrorMessage(error, MESSAGES);
}
