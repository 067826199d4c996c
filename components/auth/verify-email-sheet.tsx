import { z } from "zod";

import { Button } from "@/components/ui/button";
import { bindField } from "@/components/ui/form-binding";
import { Sheet } from "@/components/ui/sheet";
import { useAccount } from "@/hooks/use-account";
import { useApiForm } from "@/hooks/use-api-form";
import { sendVerificationCode, verifyEmail } from "@/libs/api/generated";
import { codeSchema } from "@/libs/auth/schemas";
import { goBack } from "@/libs/navigation";
import { showToast } from "@/libs/toast";

import { AuthHeading } from "./auth-screen";
import { CodeField, FormError } from "./form-fields";
import { ResendCodeLink } from "./resend-code-link";

const schema = z.object({ code: codeSchema });

/** Open it with `useEmailVerification`, which sends the code first. */
export function VerifyEmailSheet() {
  const account = useAccount();
  const { form, submitForm, isSubmitting, formError, getApiError } = useApiForm({
    defaultValues: { code: "" },
    schema,
    async sendRequest(body) {
      await verifyEmail({ body, throwOnError: true });
      showToast("Email verified");
      goBack();
    },
  });

  function submitCompleteCode({ value }: { value: string }) {
    if (codeSchema.safeParse(value).success) void submitForm();
  }

  return (
    <Sheet title="Verify email">
      <AuthHeading
        title="Check your email"
        message="Enter the code we sent to"
        email={account?.email}
      />
      <form.Field name="code" listeners={{ onChange: submitCompleteCode }}>
        {(field) => (
          <CodeField
            {...bindField(field)}
            autoFocus
            apiError={getApiError("code")}
            onSubmitEditing={submitForm}
          />
        )}
      </form.Field>
      <FormError message={formError} />
      <Button label="Verify" isLoading={isSubmitting} onPress={submitForm} />
      <ResendCodeLink sendCode={() => sendVerificationCode({ throwOnError: true })} />
    </Sheet>
  );
}
