import { router } from "expo-router";
import { z } from "zod";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { useAccount } from "@/hooks/use-account";
import { useApiForm } from "@/hooks/use-api-form";
import { useCapabilities } from "@/hooks/use-capabilities";
import { useSession } from "@/hooks/use-session";
import { useSyncStatus } from "@/hooks/use-sync-status";
import { signIn } from "@/libs/api/generated";
import { emailSchema, passwordSchema } from "@/libs/auth/schemas";
import { formatCount } from "@/libs/format/text";

import { AuthScreen, PromptLink } from "./auth-screen";
import { CredentialFields } from "./credential-fields";
import { FormError } from "./form-fields";
import { ProviderButtons } from "./provider-buttons";

const schema = z.object({ email: emailSchema, password: passwordSchema });

function ExpiredSessionBanner() {
  const { pendingCount } = useSyncStatus();
  const message =
    pendingCount > 0
      ? `Sign in with the same account to keep ${formatCount(pendingCount, "unsent edit")}.`
      : undefined;
  return <Banner tone="warning" icon="lock" title="You were signed out" message={message} />;
}

export function SignInScreen({ initialEmail }: { initialEmail?: string }) {
  const { startSession, isExpired } = useSession();
  const expiredEmail = useAccount()?.email;
  const canResetPassword = useCapabilities()?.outboundMail ?? true;
  const { form, submitForm, isSubmitting, formError, getApiError } = useApiForm({
    defaultValues: { email: initialEmail || (expiredEmail ?? ""), password: "" },
    schema,
    sendRequest: async (body) => startSession((await signIn({ body, throwOnError: true })).data),
  });

  function openPasswordReset() {
    router.push({ pathname: "/forgot-password", params: { email: form.state.values.email } });
  }

  return (
    <AuthScreen title="Welcome back" message="Sign in to pick up your trips.">
      {isExpired && <ExpiredSessionBanner />}
      <CredentialFields form={form} getApiError={getApiError} onSubmit={submitForm} />
      <FormError message={formError} />
      <Button label="Sign in" isLoading={isSubmitting} onPress={submitForm} />
      {canResetPassword && (
        <Button label="Forgot password?" variant="plain" onPress={openPasswordReset} />
      )}
      <ProviderButtons />
      <PromptLink
        prompt="New to Waylark?"
        label="Create an account"
        onPress={() => router.replace("/sign-up")}
      />
    </AuthScreen>
  );
}
