import { z } from "zod";

import { EmailField, FormError } from "@/components/auth/form-fields";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { bindField } from "@/components/ui/form-binding";
import { useApiForm } from "@/hooks/use-api-form";
import { useCapabilities } from "@/hooks/use-capabilities";
import { useDiscardConfirmation } from "@/hooks/use-discard-confirmation";
import { useSyncStatus } from "@/hooks/use-sync-status";
import { createInvite } from "@/libs/api/generated";
import { emailSchema } from "@/libs/auth/schemas";
import { showToast } from "@/libs/toast";

const schema = z.object({ email: emailSchema });

export function InviteForm({ tripId }: { tripId: string }) {
  const { isOnline, syncNow } = useSyncStatus();
  const canSendMail = useCapabilities()?.outboundMail ?? true;
  const { form, submitForm, isDirty, isSubmitting, formError, getApiError } = useApiForm({
    defaultValues: { email: "" },
    schema,
    async sendRequest(body) {
      // A trip that was just created may not have reached the server yet.
      await syncNow();
      await createInvite({ path: { trip_id: tripId }, body, throwOnError: true });
    },
  });
  useDiscardConfirmation(isDirty && !isSubmitting);

  async function sendInvite() {
    if (!(await submitForm())) return;
    form.reset();
    showToast("Invite sent");
  }

  return (
    <>
      {!canSendMail && (
        <Banner
          tone="warning"
          icon="mail"
          title="Invite emails are unavailable"
          message="Only people with a verified Waylark account will see your invite."
        />
      )}
      <form.Field name="email">
        {(field) => (
          <EmailField
            {...bindField(field)}
            label="Invite by email"
            hint={canSendMail ? "They don’t need an account yet." : undefined}
            autoComplete="off"
            apiError={getApiError("email")}
            returnKeyType="send"
            onSubmitEditing={sendInvite}
          />
        )}
      </form.Field>
      <FormError message={formError} />
      <Button
        label="Send invite"
        icon="send"
        isLoading={isSubmitting}
        isDisabled={!isOnline}
        onPress={sendInvite}
      />
    </>
  );
}
