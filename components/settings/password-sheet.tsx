import { useState } from "react";
import { z } from "zod";

import { FormError, PasswordField } from "@/components/auth/form-fields";
import { Banner } from "@/components/ui/banner";
import { bindField } from "@/components/ui/form-binding";
import { FormSheet } from "@/components/ui/form-sheet";
import { useAccount } from "@/hooks/use-account";
import { useApiForm } from "@/hooks/use-api-form";
import { changePassword } from "@/libs/api/generated";
import { newPasswordSchema, passwordSchema } from "@/libs/auth/schemas";
import { goBack } from "@/libs/navigation";
import { showToast } from "@/libs/toast";

function closeSheet() {
  showToast("Password saved");
  goBack();
}

export function PasswordSheet() {
  const account = useAccount();
  // Fixed at opening, so that the form does not change once the first password is saved.
  const [hasPassword] = useState(account?.hasPassword ?? true);
  const { form, submitForm, isDirty, formError, getApiError } = useApiForm({
    defaultValues: { password: "", newPassword: "" },
    schema: z.object({
      password: hasPassword ? passwordSchema : z.string(),
      newPassword: newPasswordSchema,
    }),
    sendRequest: ({ password, newPassword }) =>
      changePassword({ body: { currentPassword: password, newPassword }, throwOnError: true }),
  });

  return (
    <FormSheet
      title={hasPassword ? "Change password" : "Set a password"}
      isDirty={isDirty}
      onSave={submitForm}
      onSaved={closeSheet}
    >
      {hasPassword && (
        <form.Field name="password">
          {(field) => (
            <PasswordField
              {...bindField(field)}
              label="Current password"
              hint="Forgot it? Sign out, then choose Forgot password."
              apiError={getApiError("password")}
            />
          )}
        </form.Field>
      )}
      <form.Field name="newPassword">
        {(field) => <PasswordField {...bindField(field)} label="New password" isNew />}
      </form.Field>
      <FormError message={formError} />
      <Banner
        icon="lock"
        title="Your other devices will be signed out"
        message="You’ll stay signed in here."
      />
    </FormSheet>
  );
}
