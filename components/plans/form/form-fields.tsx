// The kit's fields, bound by name to the enclosing plan form.
import { useStore } from "@tanstack/react-form";
import { type ComponentProps, createContext, use } from "react";

import { DateField, TimeField } from "@/components/ui/date-time-field";
import { SelectField } from "@/components/ui/select-field";
import { TextField } from "@/components/ui/text-field";
import type { PlanForm } from "@/hooks/use-plan-form";
import type { PlanFormValues, StringFieldName } from "@/libs/plans/form-values";
import { findTimezoneOptions } from "@/libs/plans/picker-options";
import { getTimezoneCity } from "@/libs/reference/timezones";

export const PlanFormContext = createContext<PlanForm | null>(null);

export function useEnclosingForm(): PlanForm {
  const form = use(PlanFormContext);
  if (!form) throw new Error("a plan field must be rendered inside PlanFormContext");
  return form;
}

export function useFormValues(): PlanFormValues {
  return useStore(useEnclosingForm().api.store, (state) => state.values);
}

export function usePlanField(name: StringFieldName) {
  const { api, changeValue } = useEnclosingForm();
  return {
    value: useStore(api.store, (state) => state.values[name]),
    error: useStore(api.store, (state) => state.errorMap.onDynamic?.[name]?.[0]?.message),
    onChange: (value: string) => changeValue(name, value),
  };
}

type BoundProps<Props> = Omit<Props, "value" | "onChange"> & { name: StringFieldName };

export function PlanTextField({ name, ...props }: BoundProps<ComponentProps<typeof TextField>>) {
  return (
    <TextField autoCapitalize="words" autoCorrect={false} {...usePlanField(name)} {...props} />
  );
}

export function PlanDateField({ name, ...props }: BoundProps<ComponentProps<typeof DateField>>) {
  return <DateField {...usePlanField(name)} {...props} />;
}

export function PlanTimeField({ name, ...props }: BoundProps<ComponentProps<typeof TimeField>>) {
  return <TimeField {...usePlanField(name)} {...props} />;
}

export function PlanSelectField({
  name,
  ...props
}: BoundProps<ComponentProps<typeof SelectField<string>>>) {
  return <SelectField {...usePlanField(name)} {...props} />;
}

export function PlanTimezoneField({
  name,
  label,
}: {
  name: "timezone" | "endTimezone";
  label: string;
}) {
  const values = useFormValues();
  return (
    <PlanSelectField
      name={name}
      label={label}
      searchLabel="Search by city"
      options={findTimezoneOptions}
      displayValue={getTimezoneCity(values[name] || values.timezone)}
    />
  );
}
