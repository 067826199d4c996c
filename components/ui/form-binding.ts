import type { AnyFormApi } from "@tanstack/react-form";

type FieldError = string | { message: string } | undefined;

interface BindableField<Value> {
  state: { value: Value; meta: { errors: readonly unknown[] } };
  handleChange: (value: NoInfer<Value>) => void;
}

/** Returns the `value`, `onChange` and `error` props for a TanStack Form field. */
export function bindField<Value>(field: BindableField<Value>) {
  const firstError = field.state.meta.errors.find(Boolean) as FieldError;
  return {
    value: field.state.value,
    onChange: (value: Value) => field.handleChange(value),
    error: typeof firstError === "string" ? firstError : firstError?.message,
  };
}

/** Submits `form` and resolves to whether it was valid and saved, as `FormSheet.onSave` requires. */
export async function submitForm(
  form: Pick<AnyFormApi, "handleSubmit" | "state">,
): Promise<boolean> {
  await form.handleSubmit();
  return form.state.isSubmitSuccessful && form.state.isValid;
}
