import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { getErrorStatus, isRetryableError } from "@/libs/api/errors";
import { redeemReceipt } from "@/libs/api/generated";
import { describePurchaseError } from "@/libs/subscription/errors";
import { showErrorToast, showToast } from "@/libs/toast";

import { useApiMutation } from "./use-api-mutation";
import { useNow } from "./use-now";
import { useStoredValue } from "./use-stored-value";
import { useSyncStatus } from "./use-sync-status";

const MUTATION_KEY = ["redeemReceipt"];

/**
 * The store has already charged for a receipt, so it stays on the phone as `pendingReceipt` until
 * the server accepts or refuses it. The mutation resolves to false while it is still pending.
 */
export function useReceiptRedemption() {
  const [pendingReceipt, setPendingReceipt] = useStoredValue<string | null>("pendingReceipt", null);
  const { mutateAsync: submitReceipt } = useApiMutation(
    async (receipt: string) => {
      await setPendingReceipt(receipt);
      try {
        await redeemReceipt({ body: { receipt }, throwOnError: true });
        return true;
      } catch (error) {
        if (isRetryableError(error) || getErrorStatus(error) === 401) return false;
        throw error;
      }
    },
    {
      mutationKey: MUTATION_KEY,
      onSettled: (isRedeemed) => (isRedeemed === false ? undefined : setPendingReceipt(null)),
    },
  );
  return { pendingReceipt, submitReceipt };
}

/** Submits a pending receipt at launch, on reconnection and then each minute. */
export function usePendingReceiptRetry(): void {
  const queryClient = useQueryClient();
  const { pendingReceipt, submitReceipt } = useReceiptRedemption();
  const { isOnline } = useSyncStatus();
  const now = useNow();

  useEffect(() => {
    if (!pendingReceipt || !isOnline || queryClient.isMutating({ mutationKey: MUTATION_KEY }))
      return;
    submitReceipt(pendingReceipt).then(
      (isRedeemed) => isRedeemed && showToast("Waylark Pro is on"),
      (error: unknown) => showErrorToast(describePurchaseError(error)),
    );
  }, [pendingReceipt, isOnline, now, queryClient, submitReceipt]);
}
