import { z } from "zod";

import { Button } from "@/components/ui/button";
import { bindField } from "@/components/ui/form-binding";
import { useApiForm } from "@/hooks/use-api-form";
import { useSession } from "@/hooks/use-session";
import { resetPassword, sendResetCode } from "@/libs/api/generated";
import { codeSchema, newPasswordSchema } from "@/libs/auth/schemas";

import { AuthScreen } from "./auth-screen";
import { CodeField, FormError, PasswordField } from "./form-fields";
import { ResendCodeLink } from "./resend-code-link";

const schema = z.object({ code: codeSchema, newPassword: newPasswordSchema });

export function ResetPasswordScreen({ email }: { email: string }) {
  const { startSession } = useSession();
  const { form, submitForm, isSubmitting, formError, getApiError } = useApiForm({
    defaultValues: { code: "", newPassword: "" },
    schema,
    async sendRequest(values) {
      const { data } = await resetPassword({ body: { email, ...values }, throwOnError: true });
      await startSession(data);
    },
  });

  return (
    <AuthScreen
      title="Check your email"
      message="If you have an account, we sent a code to"
      email={email}
    >
      <form.Field name="code">
        {(field) => <CodeField {...bindField(field)} apiError={getApiError("code")} />}
      </form.Field>
      <form.Field name="newPassword">
        {(field) => (
          <PasswordField
            {...bindField(field)}
            label="New password"
            hint="At least 8 characters. Signs out your other devices."
            isNew
            returnKeyType="go"
            onSubmitEditing={submitForm}
          />
        )}
      </form.Field>
      <FormError message={formError} />
      <Button label="Save and sign in" isLoading={isSubmitting} onPress={submitForm} />
      <ResendCodeLink sendCode={() => sendResetCode({ body: { email }, throwOnError: true })} />
    </AuthScreen>
  );
}
