import { useMutation, useQuery } from "@tanstack/react-query";

import { playHaptic } from "@/libs/haptics";
import { describePurchaseError, PurchaseError } from "@/libs/subscription/errors";

import { useReceiptRedemption } from "./use-receipt-redemption";
import { useServices } from "./use-services";
import { useSyncStatus } from "./use-sync-status";

type PurchaseAction = { kind: "subscribe"; productId: string } | { kind: "restore" };

export function useBillingProducts() {
  const { billing } = useServices();
  const { isOnline } = useSyncStatus();
  return useQuery({
    queryKey: ["billingProducts"],
    queryFn: () => billing.products(),
    enabled: isOnline,
  });
}

/** Buys or restores in the store, then has the server validate the receipt. */
export function usePurchase() {
  const { billing } = useServices();
  const { pendingReceipt, submitReceipt } = useReceiptRedemption();

  /** Returns null when the traveler closes the store's sheet. */
  async function obtainReceipt(action: PurchaseAction): Promise<string | null> {
    if (action.kind === "restore") {
      const receipt = pendingReceipt ?? (await billing.restore());
      if (receipt === null) throw new PurchaseError("nothing_to_restore");
      return receipt;
    }
    const result = await billing.purchase(action.productId);
    if (result.status === "refused") throw new PurchaseError("purchase_refused");
    return result.status === "purchased" ? result.receipt : null;
  }

  const { mutate, error, isPending, isSuccess, data, variables } = useMutation({
    async mutationFn(action: PurchaseAction) {
      const receipt = await obtainReceipt(action);
      return receipt !== null && submitReceipt(receipt);
    },
    onSuccess: (isRedeemed) => isRedeemed && playHaptic("success"),
    onError: () => playHaptic("error"),
  });

  return {
    subscribe: (productId: string) => mutate({ kind: "subscribe", productId }),
    restorePurchase: () => mutate({ kind: "restore" }),
    runningAction: isPending ? variables.kind : undefined,
    isRedeemed: isSuccess && data,
    /** The store has charged, and the server has not yet confirmed it. */
    isAwaitingServer: pendingReceipt !== null && !(isPending && variables.kind === "subscribe"),
    errorMessage: error ? describePurchaseError(error) : undefined,
  };
}

export type Purchase = ReturnType<typeof usePurchase>;
