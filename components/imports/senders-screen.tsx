import { z } from "zod";

import { EmailField, FormError } from "@/components/auth/form-fields";
import { Button } from "@/components/ui/button";
import { bindField } from "@/components/ui/form-binding";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { DetailScreen } from "@/components/ui/screen";
import { useAccount } from "@/hooks/use-account";
import { useRemoveSender } from "@/hooks/use-allowed-senders";
import { useApiForm } from "@/hooks/use-api-form";
import { useDiscardConfirmation } from "@/hooks/use-discard-confirmation";
import { useServices } from "@/hooks/use-services";
import { addAllowedSender } from "@/libs/api/generated";
import { emailSchema } from "@/libs/auth/schemas";
import { showToast } from "@/libs/toast";

const schema = z.object({ email: emailSchema });

export function SendersScreen() {
  const account = useAccount();
  const { dialogs } = useServices();
  const { mutate: removeSender } = useRemoveSender();
  if (!account) return null;

  async function confirmRemoval(email: string) {
    const isConfirmed = await dialogs.confirm({
      title: `Remove ${email}?`,
      message: "Bookings forwarded from it will no longer be added.",
      confirmLabel: "Remove",
      isDestructive: true,
    });
    if (isConfirmed) removeSender(email);
  }

  return (
    <DetailScreen title="Allowed senders">
      <ListSection footer="Waylark adds bookings only when they come from these addresses.">
        <ListRow icon="person" title={account.email} isTitleSingleLine subtitle="Your account" />
        {account.senderEmails.map((email) => (
          <ListRow
            key={email}
            icon="mail"
            iconColor="green"
            title={email}
            isTitleSingleLine
            trailing={
              <IconButton
                icon="closeCircle"
                label={`Remove ${email}`}
                color="secondary"
                onPress={() => confirmRemoval(email)}
              />
            }
          />
        ))}
      </ListSection>
      <AddSenderForm />
    </DetailScreen>
  );
}

function AddSenderForm() {
  const { form, submitForm, isDirty, isSubmitting, formError, getApiError } = useApiForm({
    defaultValues: { email: "" },
    schema,
    sendRequest: (body) => addAllowedSender({ body, throwOnError: true }),
  });
  useDiscardConfirmation(isDirty && !isSubmitting);

  async function addSender() {
    if (!(await submitForm())) return;
    form.reset();
    showToast("Sender allowed");
  }

  return (
    <>
      <form.Field name="email">
        {(field) => (
          <EmailField
            {...bindField(field)}
            label="Add an address"
            hint="Your work email, or someone who books for you."
            apiError={getApiError("email")}
            returnKeyType="done"
            onSubmitEditing={addSender}
          />
        )}
      </form.Field>
      <FormError message={formError} />
      <Button label="Add sender" isLoading={isSubmitting} onPress={addSender} />
    </>
  );
}
