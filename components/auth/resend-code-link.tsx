import { useMutation } from "@tanstack/react-query";

import { describeFailure } from "@/libs/auth/errors";
import { showErrorToast, showToast } from "@/libs/toast";

import { PromptLink } from "./auth-screen";

export function ResendCodeLink({ sendCode }: { sendCode: () => Promise<unknown> }) {
  const { mutate, isPending } = useMutation({
    mutationFn: () => sendCode(),
    onSuccess: () => showToast("New code sent"),
    onError: (error) => showErrorToast(describeFailure(error).message),
  });
  return (
    <PromptLink
      prompt="No email?"
      label="Send a new code"
      isLoading={isPending}
      onPress={() => mutate()}
    />
  );
}
