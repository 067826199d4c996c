import { getStringAsync } from "expo-clipboard";
import { router } from "expo-router";
import { useRef } from "react";
import { StyleSheet } from "react-native";
import { z } from "zod";

import { FormError } from "@/components/auth/form-fields";
import { Button } from "@/components/ui/button";
import { bindField } from "@/components/ui/form-binding";
import { FormSheet } from "@/components/ui/form-sheet";
import { TextField } from "@/components/ui/text-field";
import { useApiForm } from "@/hooks/use-api-form";
import { pasteConfirmation } from "@/libs/api/generated";
import { showErrorToast } from "@/libs/toast";

const schema = z.object({
  text: z
    .string()
    .trim()
    .min(1, "Paste the text of your confirmation.")
    .max(100_000, "That’s over 100,000 characters. Paste just the booking details."),
});

export function PasteConfirmationSheet() {
  const emailId = useRef<string>(undefined);
  const { form, submitForm, isDirty, formError } = useApiForm({
    defaultValues: { text: "" },
    schema,
    async sendRequest(body) {
      const { data } = await pasteConfirmation({ body, throwOnError: true });
      emailId.current = data.id;
    },
  });

  async function pasteClipboard() {
    const text = await getStringAsync().catch(() => "");
    if (text) form.setFieldValue("text", text);
    else showErrorToast("Nothing to paste. Copy the confirmation first.");
  }

  return (
    <FormSheet
      title="Paste booking"
      saveLabel="Import"
      isDirty={isDirty}
      onSave={submitForm}
      onSaved={() => router.dismissTo(`/imports/${emailId.current}`)}
    >
      <FormError message={formError} />
      <form.Field name="text">
        {(field) => (
          <TextField
            {...bindField(field)}
            label="Confirmation text"
            placeholder="From an email, a text or a website"
            hint="Include the dates, times and confirmation code."
            multiline
            autoCapitalize="none"
            autoCorrect={false}
            style={styles.input}
          />
        )}
      </form.Field>
      {!isDirty && (
        <Button label="Paste from clipboard" variant="secondary" onPress={pasteClipboard} />
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({ input: { height: 240 } });
