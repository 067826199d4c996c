import { router } from "expo-router";
import { useRef } from "react";
import type { TextInput } from "react-native";
import { z } from "zod";

import { Button } from "@/components/ui/button";
import { bindField } from "@/components/ui/form-binding";
import { useApiForm } from "@/hooks/use-api-form";
import { useSession } from "@/hooks/use-session";
import { signUp } from "@/libs/api/generated";
import { displayNameSchema, emailSchema, newPasswordSchema } from "@/libs/auth/schemas";

import { AuthScreen, PromptLink } from "./auth-screen";
import { CredentialFields } from "./credential-fields";
import { FormError, getNextKeyProps, NameField } from "./form-fields";
import { LegalLinks } from "./legal-links";

const schema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export function SignUpScreen() {
  const { startSession } = useSession();
  const emailRef = useRef<TextInput>(null);
  const { form, submitForm, isSubmitting, formError, getApiError } = useApiForm({
    defaultValues: { displayName: "", email: "", password: "" },
    schema,
    sendRequest: async (body) => startSession((await signUp({ body, throwOnError: true })).data),
  });

  function openSignIn() {
    router.replace({ pathname: "/sign-in", params: { email: form.state.values.email } });
  }

  return (
    <AuthScreen
      title="Create your account"
      message="You’ll get a personal address to forward your bookings to."
    >
      <form.Field name="displayName">
        {(field) => <NameField {...bindField(field)} {...getNextKeyProps(emailRef)} />}
      </form.Field>
      <CredentialFields
        form={form}
        getApiError={getApiError}
        onSubmit={submitForm}
        isNewAccount
        emailRef={emailRef}
      />
      <FormError message={formError} />
      <Button label="Create account" isLoading={isSubmitting} onPress={submitForm} />
      <PromptLink prompt="Have an account?" label="Sign in" onPress={openSignIn} />
      <LegalLinks />
    </AuthScreen>
  );
}
