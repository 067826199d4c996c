import { z } from "zod";

import { FormError, NameField } from "@/components/auth/form-fields";
import { bindField } from "@/components/ui/form-binding";
import { FormSheet } from "@/components/ui/form-sheet";
import { useAccount } from "@/hooks/use-account";
import { useApiForm } from "@/hooks/use-api-form";
import { updateAccount } from "@/libs/api/generated";
import { displayNameSchema } from "@/libs/auth/schemas";

const schema = z.object({ displayName: displayNameSchema });

export function NameSheet() {
  const account = useAccount();
  const { form, submitForm, isDirty, formError } = useApiForm({
    defaultValues: { displayName: account?.displayName ?? "" },
    schema,
    sendRequest: (body) => updateAccount({ body, throwOnError: true }),
  });

  return (
    <FormSheet title="Change name" isDirty={isDirty} onSave={submitForm}>
      <form.Field name="displayName">
        {(field) => <NameField {...bindField(field)} autoFocus />}
      </form.Field>
      <FormError message={formError} />
    </FormSheet>
  );
}
