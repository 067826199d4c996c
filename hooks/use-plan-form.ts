import { revalidateLogic, useForm } from "@tanstack/react-form";

import type { PlanType } from "@/libs/api/generated";
import { getDependentValues, getNamesForType } from "@/libs/plans/form-defaults";
import { createPlanFormSchema } from "@/libs/plans/form-schema";
import type { PlanFormContext, PlanFormValues, StringFieldName } from "@/libs/plans/form-values";

interface PlanFormOptions {
  context: PlanFormContext;
  defaultValues: PlanFormValues;
  onSubmit: (values: PlanFormValues) => Promise<void>;
}

export type PlanForm = ReturnType<typeof usePlanForm>;

/** Errors appear at the first Save and then update as the traveler types. */
export function usePlanForm({ context, defaultValues, onSubmit }: PlanFormOptions) {
  const api = useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: createPlanFormSchema(context) },
    canSubmitWhenInvalid: true,
    onSubmit: ({ value }) => onSubmit(value),
  });

  function setDependentValues(values: Partial<Record<StringFieldName, string>>) {
    for (const [name, value] of Object.entries(values)) {
      api.setFieldValue(name as StringFieldName, value, { dontValidate: true });
    }
  }

  /** Also sets the fields that follow `name`, such as the zone of an airport. */
  function changeValue(name: StringFieldName, value: string) {
    setDependentValues(getDependentValues(context, api.state.values, name, value));
    api.setFieldValue(name, value);
  }

  function changeType(type: PlanType) {
    if (type === api.state.values.type) return;
    setDependentValues(getNamesForType(context, api.state.values, type));
    api.setFieldValue("type", type);
  }

  return { api, context, defaultValues, changeValue, changeType };
}
