import { router } from "expo-router";
import { z } from "zod";

import { Button } from "@/components/ui/button";
import { bindField } from "@/components/ui/form-binding";
import { useApiForm } from "@/hooks/use-api-form";
import { sendResetCode } from "@/libs/api/generated";
import { emailSchema } from "@/libs/auth/schemas";

import { AuthScreen } from "./auth-screen";
import { EmailField, FormError } from "./form-fields";

const schema = z.object({ email: emailSchema });

export function ForgotPasswordScreen({ initialEmail = "" }: { initialEmail?: string }) {
  const { form, submitForm, isSubmitting, formError, getApiError } = useApiForm({
    defaultValues: { email: initialEmail },
    schema,
    async sendRequest(body) {
      await sendResetCode({ body, throwOnError: true });
      router.push({ pathname: "/reset-password", params: body });
    },
  });

  return (
    <AuthScreen title="Reset your password" message="We’ll email you a code to set a new one.">
      <form.Field name="email">
        {(field) => (
          <EmailField
            {...bindField(field)}
            apiError={getApiError("email")}
            returnKeyType="send"
            onSubmitEditing={submitForm}
          />
        )}
      </form.Field>
      <FormError message={formError} />
      <Button label="Send code" isLoading={isSubmitting} onPress={submitForm} />
    </AuthScreen>
  );
}
