import { useForm, useStore } from "@tanstack/react-form";
import { useState } from "react";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { FieldRow } from "@/components/ui/field";
import { bindField, submitForm } from "@/components/ui/form-binding";
import { FormSheet } from "@/components/ui/form-sheet";
import { SwitchRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { SelectField } from "@/components/ui/select-field";
import { Sheet } from "@/components/ui/sheet";
import { TextField } from "@/components/ui/text-field";
import { useRecordEditor } from "@/hooks/use-record-editor";
import { useRecord } from "@/hooks/use-records";
import type { TravelCreditRecord } from "@/libs/api/generated";
import { buildCreditSchema } from "@/libs/credits/credit-form";
import { formatAmountInput } from "@/libs/format/money";
import { goBack } from "@/libs/navigation";
import { findCurrencyOptions } from "@/libs/plans/picker-options";
import { getDeviceCurrency } from "@/libs/reference/currencies";
import { getDeviceTimezone } from "@/libs/time/zones";
import { showUndoToast } from "@/libs/toast";

import { CreditCodeField, CreditExpiryField } from "./credit-fields";

type CreditDefaults = Partial<Pick<TravelCreditRecord, "airlineName" | "currency">>;

interface CreditFormProps {
  credit: TravelCreditRecord | null;
  defaults: CreditDefaults;
}

function getDefaultValues(credit: TravelCreditRecord | null, defaults: CreditDefaults) {
  const usedAmount = formatAmountInput(credit?.usedAmount ?? "0");
  return {
    airlineName: credit?.airlineName ?? defaults.airlineName ?? "",
    amount: formatAmountInput(credit?.amount ?? ""),
    usedAmount: usedAmount === "0" ? "" : usedAmount,
    currency: credit?.currency ?? defaults.currency ?? getDeviceCurrency(),
    code: credit?.code ?? "",
    expiresOn: credit?.expiresOn ?? "",
  };
}

function CreditForm({ credit, defaults }: CreditFormProps) {
  const { createRecord, updateRecord, deleteRecord, restoreRecord } = useRecordEditor();
  const [initialCredit] = useState(credit);
  const form = useForm({
    defaultValues: getDefaultValues(initialCredit, defaults),
    validators: {
      onSubmit: ({ value, formApi }) => formApi.parseValuesWithSchema(buildCreditSchema(value)),
    },
    async onSubmit({ value }) {
      const fields = buildCreditSchema(value).parse(value);
      if (initialCredit)
        await updateRecord("travelCredits", initialCredit.id, fields, initialCredit);
      else await createRecord("travelCredits", { ...fields, timezone: getDeviceTimezone() });
    },
  });
  const isDirty = useStore(form.store, (state) => !state.isDefaultValue);
  const amount = useStore(form.store, (state) => state.values.amount);

  async function deleteCredit(creditId: string) {
    await deleteRecord("travelCredits", creditId);
    showUndoToast("Credit deleted", () => void restoreRecord("travelCredits", creditId));
    goBack();
  }

  return (
    <FormSheet
      title={credit ? "Travel credit" : "New credit"}
      isDirty={isDirty}
      onSave={() => submitForm(form)}
    >
      <form.Field name="airlineName">
        {(field) => <TextField label="Airline" autoCapitalize="words" {...bindField(field)} />}
      </form.Field>
      <FieldRow>
        <form.Field name="amount">
          {(field) => <TextField label="Amount" inputMode="decimal" {...bindField(field)} />}
        </form.Field>
        <form.Field name="currency">
          {(field) => (
            <SelectField label="Currency" options={findCurrencyOptions} {...bindField(field)} />
          )}
        </form.Field>
      </FieldRow>
      <form.Field name="code">{(field) => <CreditCodeField {...bindField(field)} />}</form.Field>
      <form.Field name="expiresOn">
        {(field) => <CreditExpiryField {...bindField(field)} />}
      </form.Field>
      {credit && (
        <>
          <form.Field name="usedAmount">
            {(field) => (
              <>
                <TextField
                  label="Used so far"
                  placeholder="0"
                  inputMode="decimal"
                  {...bindField(field)}
                />
                <ListSection>
                  <SwitchRow
                    title="I’ve used all of it"
                    value={amount !== "" && field.state.value === amount}
                    onChange={(isUsed) => field.handleChange(isUsed ? amount : "")}
                  />
                </ListSection>
              </>
            )}
          </form.Field>
          <Button
            variant="destructive"
            label="Delete credit"
            onPress={() => void deleteCredit(credit.id)}
          />
        </>
      )}
    </FormSheet>
  );
}

/** Without `creditId`, it adds a credit, starting from `defaults`. */
export function CreditSheet({
  creditId,
  defaults,
}: {
  creditId?: string;
  defaults: CreditDefaults;
}) {
  const { data: credit, isPending } = useRecord("travelCredits", creditId);
  if (credit || !creditId) return <CreditForm credit={credit ?? null} defaults={defaults} />;
  return (
    <Sheet title="Travel credit">
      {!isPending && <EmptyState icon="ticket" tone="secondary" title="This credit was deleted" />}
    </Sheet>
  );
}
