export interface BillingProduct {
  id: string;
  period: "month" | "year";
  /** Decimal string in `currency`. */
  price: string;
  currency: string;
}

type PurchaseResult =
  { status: "purchased"; receipt: string } | { status: "refused" } | { status: "cancelled" };

/** Store billing. The server validates each receipt before it changes the tier. */
export interface Billing {
  products(): Promise<BillingProduct[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  /** Returns the receipt of an earlier purchase, or null when there is none. */
  restore(): Promise<string | null>;
}

/** Billing for a build with no store integration: the paywall shows its unavailable state. */
export const unavailableBilling: Billing = {
  products: async () => [],
  purchase: async () => ({ status: "refused" }),
  restore: async () => null,
};
