import { useForm, useStore } from "@tanstack/react-form";

import { CreditCodeField, CreditExpiryField } from "@/components/credits/credit-fields";
import { EmptyState } from "@/components/ui/empty-state";
import { bindField, submitForm } from "@/components/ui/form-binding";
import { FormSheet } from "@/components/ui/form-sheet";
import { SwitchRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { Sheet } from "@/components/ui/sheet";
import { TextField } from "@/components/ui/text-field";
import type { RecordEdit } from "@/db/editor";
import { useRecordEditor } from "@/hooks/use-record-editor";
import { useRecord } from "@/hooks/use-records";
import type { PriceAlertRecord } from "@/libs/api/generated";
import { formatAmountInput } from "@/libs/format/money";
import { buildClaimSchema } from "@/libs/price-watch/claim-form";
import { getDeviceTimezone } from "@/libs/time/zones";

function ClaimForm({ alert }: { alert: PriceAlertRecord }) {
  const { applyEdits } = useRecordEditor();
  const schema = buildClaimSchema(alert);
  const form = useForm({
    defaultValues: {
      amount: formatAmountInput(alert.recoverable),
      isCredit: alert.route === "credit",
      code: "",
      expiresOn: "",
    },
    validators: { onSubmit: schema },
    async onSubmit({ value }) {
      const { amount, isCredit, code, expiresOn } = schema.parse(value);
      const resolvedAt = new Date().toISOString();
      const edits: RecordEdit[] = [
        {
          operation: "update",
          collection: "priceAlerts",
          id: alert.id,
          changes: { status: "claimed", claimedAmount: amount, resolvedAt },
        },
      ];
      if (isCredit) {
        edits.push({
          operation: "create",
          collection: "travelCredits",
          fields: {
            airlineName: alert.providerName ?? alert.title,
            amount,
            usedAmount: "0",
            currency: alert.currency,
            code,
            expiresOn,
            timezone: getDeviceTimezone(),
            alertId: alert.id,
          },
        });
      }
      await applyEdits(edits);
    },
  });
  const isDirty = useStore(form.store, (state) => !state.isDefaultValue);
  const isCredit = useStore(form.store, (state) => state.values.isCredit);

  return (
    <FormSheet title="Mark as claimed" isDirty={isDirty} onSave={() => submitForm(form)}>
      <form.Field name="amount">
        {(field) => (
          <TextField
            label={`Amount you got back (${alert.currency})`}
            hint="If the price drops again, we count from what you’ve now paid."
            inputMode="decimal"
            {...bindField(field)}
          />
        )}
      </form.Field>
      <ListSection>
        <SwitchRow
          title="It came as travel credit"
          subtitle="Waylark keeps track of it until you use it."
          value={isCredit}
          onChange={(value) => form.setFieldValue("isCredit", value)}
        />
      </ListSection>
      {isCredit && (
        <>
          <form.Field name="code">
            {(field) => <CreditCodeField {...bindField(field)} />}
          </form.Field>
          <form.Field name="expiresOn">
            {(field) => <CreditExpiryField {...bindField(field)} />}
          </form.Field>
        </>
      )}
    </FormSheet>
  );
}

export function ClaimSheet({ alertId }: { alertId: string }) {
  const { data: alert, isPending } = useRecord("priceAlerts", alertId);
  if (alert) return <ClaimForm alert={alert} />;
  return (
    <Sheet title="Mark as claimed">
      {!isPending && <EmptyState icon="trendDown" title="This alert is no longer here" />}
    </Sheet>
  );
}
