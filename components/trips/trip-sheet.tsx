import { revalidateLogic, useForm, useStore } from "@tanstack/react-form";
import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { DateField } from "@/components/ui/date-time-field";
import { FieldRow } from "@/components/ui/field";
import { bindField, submitForm } from "@/components/ui/form-binding";
import { FormSheet } from "@/components/ui/form-sheet";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { useRecordEditor } from "@/hooks/use-record-editor";
import { findTrip, useTrips } from "@/hooks/use-trips";
import { LABEL_INSET } from "@/libs/theme";
import { getToday } from "@/libs/time/days";
import { createTripSchema } from "@/libs/trips/trip-schema";
import type { TripWithPlans } from "@/libs/trips/trip-summary";

import { TripPlaceholder } from "./trip-placeholder";

function TripForm({ trip, plans = [] }: Partial<TripWithPlans>) {
  const editor = useRecordEditor();
  const [initialTrip] = useState(trip);
  const [newTripId] = useState(() => editor.createId());
  const [defaultValues] = useState({
    name: trip?.name ?? "",
    startDate: trip?.startDate ?? getToday(),
    endDate: trip?.endDate ?? "",
  });
  const schema = createTripSchema(plans);
  const form = useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    async onSubmit({ value }) {
      const fields = schema.parse(value);
      if (initialTrip) await editor.updateRecord("trips", initialTrip.id, fields, initialTrip);
      else await editor.createRecord("trips", { ...fields, id: newTripId });
    },
  });
  const isDirty = useStore(form.store, (state) => !state.isDefaultValue);
  const startDate = useStore(form.store, (state) => state.values.startDate);

  return (
    <FormSheet
      title={trip ? "Edit trip" : "New trip"}
      isDirty={isDirty}
      onSave={() => submitForm(form)}
      onSaved={trip ? undefined : () => router.replace(`/trips/${newTripId}`)}
    >
      <form.Field name="name">
        {(field) => (
          <TextField
            label="Name"
            placeholder="Lisbon, or Summer in Italy"
            autoCapitalize="words"
            autoFocus={!trip}
            {...bindField(field)}
          />
        )}
      </form.Field>
      <FieldRow>
        <form.Field name="startDate">
          {(field) => <DateField label="Start date" {...bindField(field)} />}
        </form.Field>
        <form.Field name="endDate">
          {(field) => (
            <DateField
              label="End date"
              placeholder="Optional"
              initialValue={startDate}
              isClearable
              {...bindField(field)}
            />
          )}
        </form.Field>
      </FieldRow>
      <Text variant="detail" color="secondary" style={styles.hint}>
        {plans.length > 0
          ? "Your plans stay on their own days when you change these dates."
          : "With no end date, the trip ends with its last plan."}
      </Text>
    </FormSheet>
  );
}

/** Creates a trip when `tripId` is undefined. */
export function TripSheet({ tripId }: { tripId?: string }) {
  const { trips, status, retry } = useTrips();
  const current = findTrip(trips, tripId);
  if (!tripId || current) return <TripForm {...current} />;
  return (
    <Sheet title="Edit trip">
      <TripPlaceholder status={status} onRetry={retry} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: LABEL_INSET },
});
