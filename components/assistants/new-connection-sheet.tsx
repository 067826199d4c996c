import { useState } from "react";
import { z } from "zod";

import { FormError } from "@/components/auth/form-fields";
import { bindField } from "@/components/ui/form-binding";
import { FormSheet } from "@/components/ui/form-sheet";
import { SwitchRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { TextField } from "@/components/ui/text-field";
import { useApiForm } from "@/hooks/use-api-form";
import { useCreateAssistantToken } from "@/hooks/use-assistant-tokens";
import type { NewAssistantToken } from "@/libs/api/generated";

import { ConnectionSetupSheet } from "./connection-setup-sheet";

const schema = z.object({
  label: z.string().trim().min(1, "Name this connection.").max(80, "Use up to 80 characters."),
});

export function NewConnectionSheet() {
  const createToken = useCreateAssistantToken();
  const [canReadTrips, setCanReadTrips] = useState(false);
  const [token, setToken] = useState<NewAssistantToken>();
  const { form, submitForm, isDirty, formError } = useApiForm({
    defaultValues: { label: "" },
    schema,
    sendRequest: async ({ label }) => setToken(await createToken({ label, canReadTrips })),
  });

  if (token) return <ConnectionSetupSheet token={token} />;
  return (
    <FormSheet title="New connection" saveLabel="Create" isDirty={isDirty} onSave={submitForm}>
      <form.Field name="label">
        {(field) => (
          <TextField
            label="Name"
            placeholder="Claude on my laptop"
            autoFocus
            {...bindField(field)}
          />
        )}
      </form.Field>
      <ListSection
        title="Access"
        footer={
          canReadTrips
            ? "It can read every trip, shared ones too, with confirmation codes, prices and notes, and add plans to them. It can change only what it added, and never deletes."
            : "It can add trips and plans, and sees and changes only what it added. It never deletes."
        }
      >
        <SwitchRow
          icon="eye"
          iconColor="purple"
          title="Read all my trips"
          value={canReadTrips}
          onChange={setCanReadTrips}
        />
      </ListSection>
      <FormError message={formError} />
    </FormSheet>
  );
}
