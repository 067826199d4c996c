import { router } from "expo-router";
import { useState } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { FormSheet } from "@/components/ui/form-sheet";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { useAccount } from "@/hooks/use-account";
import { useRecordEditor } from "@/hooks/use-record-editor";
import { useServices } from "@/hooks/use-services";
import { findTrip, useTrips } from "@/hooks/use-trips";
import { joinFacts } from "@/libs/format/text";
import { showErrorToast, showToast } from "@/libs/toast";
import { describeNewAccess } from "@/libs/trips/access";
import { getMergeLimitError } from "@/libs/trips/limits";
import { tripNameSchema } from "@/libs/trips/trip-schema";
import type { TripWithPlans } from "@/libs/trips/trip-summary";

import { TripChoice } from "./trip-choice";
import { TripPlaceholder } from "./trip-placeholder";

const TITLE = "Merge trips";

interface MergeTripSheetProps {
  tripId: string;
  initialTargetId?: string;
}

export function MergeTripSheet({ tripId, initialTargetId }: MergeTripSheetProps) {
  const { trips, status, retry } = useTrips();
  const userId = useAccount()?.id;
  const editor = useRecordEditor();
  const { dialogs } = useServices();
  const [targetId, setTargetId] = useState(initialTargetId);
  const [typedName, setTypedName] = useState<string>();
  // The merge deletes the source, and the form must stay mounted until it navigates.
  const [mergedSource, setMergedSource] = useState<TripWithPlans>();
  const source = findTrip(trips, tripId) ?? mergedSource;
  const targets = trips.filter(({ trip }) => trip.ownerId === userId && trip.id !== tripId);
  const target = findTrip(targets, targetId);
  const name = typedName ?? target?.trip.name ?? "";
  const { data: validName, error: nameError } = tripNameSchema.safeParse(name);

  async function mergeTrips(): Promise<boolean> {
    if (!source || !target || !validName) return false;
    const limitError = getMergeLimitError(source, target);
    if (limitError) {
      showErrorToast(limitError);
      return false;
    }
    const consequences = [
      describeNewAccess(source.trip, target.trip, `the plans from ${source.trip.name}`),
      describeNewAccess(target.trip, source.trip, `the plans in ${target.trip.name}`),
      "This can’t be undone.",
    ];
    const isConfirmed = await dialogs.confirm({
      title: `Merge into ${validName}?`,
      message: joinFacts(consequences, " "),
      confirmLabel: "Merge",
    });
    if (!isConfirmed) return false;
    setMergedSource(source);
    await editor.updateRecord("trips", tripId, { mergedIntoTripId: target.trip.id });
    if (validName !== target.trip.name) {
      await editor.updateRecord("trips", target.trip.id, { name: validName });
    }
    showToast(`Merged into ${validName}`);
    return true;
  }

  function openTarget() {
    router.dismissTo("/");
    router.push(`/trips/${targetId}`);
  }

  if (!source) {
    return (
      <Sheet title={TITLE}>
        <TripPlaceholder status={status} onRetry={retry} />
      </Sheet>
    );
  }
  if (source.trip.ownerId !== userId || targets.length === 0) {
    return (
      <Sheet title={TITLE}>
        <EmptyState
          icon="merge"
          title="Nothing to merge with"
          message="You can merge two trips when you own both."
        />
      </Sheet>
    );
  }
  return (
    <FormSheet
      title={TITLE}
      saveLabel="Merge"
      isDirty={typedName !== undefined}
      isSaveDisabled={!target || !validName}
      onSave={mergeTrips}
      onSaved={openTarget}
    >
      <Text variant="callout" color="secondary">
        The plans, documents and travelers of {source.trip.name} move into the trip you choose.
      </Text>
      <TripChoice title="Merge into" trips={targets} selectedId={targetId} onSelect={setTargetId} />
      {target && (
        <TextField
          label="Name of the merged trip"
          autoCapitalize="words"
          value={name}
          onChange={setTypedName}
          error={nameError?.issues[0]?.message}
        />
      )}
    </FormSheet>
  );
}
