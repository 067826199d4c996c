import { router } from "expo-router";
import { useRef } from "react";
import type { TextInput } from "react-native";
import { z } from "zod";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { bindField } from "@/components/ui/form-binding";
import { useAccount } from "@/hooks/use-account";
import { useApiForm } from "@/hooks/use-api-form";
import { useCapabilities } from "@/hooks/use-capabilities";
import { useSession } from "@/hooks/use-session";
import { useSyncStatus } from "@/hooks/use-sync-status";
import { signIn } from "@/libs/api/generated";
import { emailSchema, passwordSchema } from "@/libs/auth/schemas";
import { formatCount } from "@/libs/format/text";

import { AuthScreen, PromptLink } from "./auth-screen";
import { EmailField, FormError, PasswordField } from "./form-fields";
import { ProviderButtons } from "./provider-buttons";

const schema = z.object({ email: emailSchema, password: passwordSchema });

function ExpiredSessionBanner() {
  const { pendingCount } = useSyncStatus();
  const message =
    pendingCount > 0
      ? `Sign in with the same account to keep ${formatCount(pendingCount, "unsent edit")}.`
      : "Sign in again to see your trips.";
  return <Banner tone="warning" icon="lock" title="You were signed out" message={message} />;
}

export function SignInScreen({ initialEmail }: { initialEmail?: string }) {
  const { startSession, isExpired } = useSession();
  const expiredEmail = useAccount()?.email;
  const canResetPassword = useCapabilities()?.outboundMail ?? true;
  const passwordRef = useRef<TextInput>(null);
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
      <form.Field name="email">
        {(field) => (
          <EmailField
            {...bindField(field)}
            apiError={getApiError("email")}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => passwordRef.current?.focus()}
          />
        )}
      </form.Field>
      <form.Field name="password">
        {(field) => (
          <PasswordField
            {...bindField(field)}
            ref={passwordRef}
            apiError={getApiError("password")}
            returnKeyType="go"
            onSubmitEditing={submitForm}
          />
        )}
      </form.Field>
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
