import { getErrorStatus } from "@/libs/api/errors";
import { client } from "@/libs/api/generated/client.gen";
import type { Billing, BillingProduct } from "@/libs/services/billing";

const REFUSED_STATUS = 402;
const CANCELLED_STATUS = 409;

async function callStore<Body extends object>(action: string, body?: object): Promise<Body> {
  const response = await client.post({
    url: `/dev/billing/${action}`,
    security: [{ scheme: "bearer", type: "http" }],
    body,
    throwOnError: true,
  });
  return response.data as Body;
}

/** A store whose answers come from the dev server's control routes. */
export const fakeBilling: Billing = {
  products: () => callStore<BillingProduct[]>("products"),

  async purchase(productId) {
    try {
      const { receipt } = await callStore<{ receipt: string }>("purchase", { productId });
      return { status: "purchased", receipt };
    } catch (error) {
      if (getErrorStatus(error) === REFUSED_STATUS) return { status: "refused" };
      if (getErrorStatus(error) === CANCELLED_STATUS) return { status: "cancelled" };
      throw error;
    }
  },

  restore: async () => (await callStore<{ receipt: string | null }>("restore")).receipt,
};
