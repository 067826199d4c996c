import { StyleSheet, View } from "react-native";

import { ChipRow } from "@/components/ui/chip";
import { FieldRow } from "@/components/ui/field";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import { useAccount } from "@/hooks/use-account";
import { useCapabilities } from "@/hooks/use-capabilities";
import type { PlanRecord } from "@/libs/api/generated";
import { findCurrencyOptions } from "@/libs/plans/picker-options";
import { WATCHED_TYPES } from "@/libs/price-watch/watch-state";
import { getTimezoneCity } from "@/libs/reference/timezones";
import { LABEL_INSET } from "@/libs/theme";

import {
  PlanDateField,
  PlanSelectField,
  PlanTextField,
  PlanTimeField,
  useEnclosingForm,
  useFormValues,
} from "./form-fields";

const REFUNDABLE_OPTIONS = [
  { value: "yes", label: "Yes" },
  { value: "no", label: "No" },
  { value: "unknown", label: "Not sure" },
] as const;

function PriceFields() {
  const { type, pricePaid } = useFormValues();
  const account = useAccount();
  const createdBy = useEnclosingForm().context.initialPlan?.createdBy ?? account?.id;
  const isWatchable =
    useCapabilities()?.priceWatch &&
    account?.tier === "pro" &&
    createdBy === account.id &&
    WATCHED_TYPES.includes(type);

  return (
    <View style={styles.group}>
      <FieldRow>
        <PlanTextField name="pricePaid" label="Total paid" inputMode="decimal" />
        <PlanSelectField
          name="currency"
          label="Currency"
          searchLabel="Currency name or code"
          options={findCurrencyOptions}
        />
      </FieldRow>
      {isWatchable && pricePaid === "" && (
        <Text variant="detail" color="secondary" style={styles.inset}>
          Add the price and we’ll watch it for drops.
        </Text>
      )}
    </View>
  );
}

function RefundFields() {
  const { api } = useEnclosingForm();
  const { refundable, freeCancelDate, date, timezone } = useFormValues();

  return (
    <>
      <View style={styles.choice}>
        <Text aria-hidden variant="label" color="secondary" style={styles.inset}>
          Refundable
        </Text>
        <ChipRow
          label="Refundable"
          options={REFUNDABLE_OPTIONS}
          value={refundable}
          onChange={(value) => api.setFieldValue("refundable", value)}
        />
      </View>
      {(refundable !== "no" || freeCancelDate !== "") && (
        <>
          <PlanDateField
            name="freeCancelDate"
            label="Free cancellation ends"
            initialValue={date}
            isClearable
          />
          {freeCancelDate !== "" && (
            <PlanTimeField
              name="freeCancelTime"
              label={`${getTimezoneCity(timezone)} time`}
              accessibilityLabel="Cancellation deadline time"
            />
          )}
        </>
      )}
    </>
  );
}

/** `pricedLeg` is another leg that already holds the booking's total. */
export function BookingFields({ pricedLeg }: { pricedLeg?: PlanRecord }) {
  return (
    <>
      <SectionHeader title="Booking" isCompact />
      <PlanTextField
        name="confirmationCode"
        label="Confirmation code"
        autoCapitalize="characters"
        hint={pricedLeg && `The total for this booking is on “${pricedLeg.title}”.`}
      />
      {!pricedLeg && <PriceFields />}
      <RefundFields />
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  choice: { paddingTop: 2 },
  inset: { paddingHorizontal: LABEL_INSET },
});
