import { getErrorMessage } from "@/libs/api/errors";
import { addAllowedSender, removeAllowedSender } from "@/libs/api/generated";
import { showErrorToast, showToast } from "@/libs/toast";

import { useApiMutation } from "./use-api-mutation";

const showError = (error: unknown) => showErrorToast(getErrorMessage(error));

export function useAllowSender(successMessage: string) {
  return useApiMutation(
    (email: string) => addAllowedSender({ body: { email }, throwOnError: true }),
    { onSuccess: () => showToast(successMessage), onError: showError },
  );
}

export function useRemoveSender() {
  return useApiMutation(
    (email: string) => removeAllowedSender({ query: { email }, throwOnError: true }),
    { onSuccess: () => showToast("Sender removed"), onError: showError },
  );
}
