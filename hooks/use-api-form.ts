import { revalidateLogic, useForm, useStore } from "@tanstack/react-form";
import { useState } from "react";
import type { z } from "zod";

import { describeFailure, type FormFailure } from "@/libs/auth/errors";

import { useApiMutation } from "./use-api-mutation";

interface ApiFormOptions<Values> {
  defaultValues: Values;
  schema: z.ZodType<Values, Values>;
  sendRequest: (values: Values) => Promise<unknown>;
}

/** A form of text fields that is submitted online, with the API's refusal shown beside its field. */
export function useApiForm<Values extends Record<string, string>>({
  defaultValues,
  schema,
  sendRequest,
}: ApiFormOptions<Values>) {
  const [failure, setFailure] = useState<FormFailure>();
  const { mutateAsync } = useApiMutation(sendRequest);
  const form = useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    listeners: { onChange: () => setFailure(undefined) },
    onSubmit: ({ value }) => mutateAsync(schema.parse(value)),
  });
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);
  const isDirty = useStore(form.store, (state) => !state.isDefaultValue);

  /** Resolves to whether the values were valid and the API accepted them. */
  async function submitForm(): Promise<boolean> {
    if (form.state.isSubmitting) return false;
    setFailure(undefined);
    try {
      await form.handleSubmit();
      return form.state.isValid;
    } catch (error) {
      setFailure(describeFailure(error));
      return false;
    }
  }

  return {
    form,
    isDirty,
    isSubmitting,
    submitForm,
    formError: failure?.fieldName ? undefined : failure?.message,
    getApiError: (fieldName: string) =>
      failure?.fieldName === fieldName ? failure.message : undefined,
  };
}
