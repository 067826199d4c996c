import { client } from "@/libs/api/generated/client.gen";
import type { Billing } from "@/libs/services/billing";

const REFUSED_STATUS = 402;
const CANCELLED_STATUS = 409;

/** A store whose answers come from the dev server's control routes. */
export const fakeBilling: Billing = {
  products: async () => [
    { id: "pro_yearly", period: "year", price: "39.99", currency: "USD" },
    { id: "pro_monthly", period: "month", price: "4.99", currency: "USD" },
  ],

  async purchase(productId) {
    const response = await client.instance.post<{ receipt: string }>(
      "/dev/billing/purchase",
      { productId },
      {
        validateStatus: (status) =>
          status < 300 || [REFUSED_STATUS, CANCELLED_STATUS].includes(status),
      },
    );
    if (response.status === REFUSED_STATUS) return { status: "refused" };
    if (response.status === CANCELLED_STATUS) return { status: "cancelled" };
    return { status: "purchased", receipt: response.data.receipt };
  },

  async restore() {
    const response = await client.instance.post<{ receipt?: string | null }>(
      "/dev/billing/restore",
    );
    return response.data.receipt ?? null;
  },
};
