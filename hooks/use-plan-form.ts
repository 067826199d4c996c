import { revalidateLogic, useForm } from "@tanstack/react-form";

import { getDependentValues } from "@/libs/plans/form-defaults";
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

  /** Also sets the fields that follow `name`, such as the zone of an airport. */
  function changeValue(name: StringFieldName, value: string) {
    const dependentValues = getDependentValues(context, api.state.values, name, value);
    for (const [dependentName, dependentValue] of Object.entries(dependentValues)) {
      api.setFieldValue(dependentName as StringFieldName, dependentValue, { dontValidate: true });
    }
    api.setFieldValue(name, value);
  }

  return { api, context, defaultValues, changeValue };
}
