import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";

import { getErrorCode, getErrorMessage } from "@/libs/api/errors";
import { sendVerificationCode } from "@/libs/api/generated";
import { showErrorToast } from "@/libs/toast";

import { useAccount } from "./use-account";
import { useCapabilities } from "./use-capabilities";

/** `startVerification` mails a code and opens the sheet that takes it. */
export function useEmailVerification() {
  const account = useAccount();
  const capabilities = useCapabilities();
  const { mutate, isPending } = useMutation({
    mutationFn: () => sendVerificationCode({ throwOnError: true }),
    onSettled(_response, error) {
      // Past the rate limit, the last code that was sent can still be entered.
      if (error && getErrorCode(error) !== "rate_limited") showErrorToast(getErrorMessage(error));
      else router.push("/sheets/verify-email");
    },
  });
  return {
    canVerify: account?.isEmailVerified === false && capabilities?.outboundMail === true,
    isSendingCode: isPending,
    startVerification: () => mutate(),
  };
}
