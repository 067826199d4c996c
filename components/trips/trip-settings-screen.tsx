import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/card";
import { FactsText } from "@/components/ui/facts-text";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { DetailScreen } from "@/components/ui/screen";
import { Tag } from "@/components/ui/tag";
import { Text } from "@/components/ui/text";
import { useAccount } from "@/hooks/use-account";
import { useRecordEditor } from "@/hooks/use-record-editor";
import { useServices } from "@/hooks/use-services";
import { useTripSharing } from "@/hooks/use-trip-sharing";
import { findTrip, useTrips } from "@/hooks/use-trips";
import { formatMoney } from "@/libs/format/money";
import { formatCount, formatNumber, joinFacts } from "@/libs/format/text";
import { redactError } from "@/libs/redact-error";
import { getCurrency } from "@/libs/reference/currencies";
import { SPACING } from "@/libs/theme";
import { getToday } from "@/libs/time/days";
import { showErrorToast, showUndoToast } from "@/libs/toast";
import {
  ASSISTANT_TAG,
  formatTripSummary,
  sumPricesPaid,
  type TripWithPlans,
} from "@/libs/trips/trip-summary";

import { TripPlaceholder } from "./trip-placeholder";
import { TripTile } from "./trip-tile";

function DeleteTripRow({ trip, plans }: TripWithPlans) {
  const editor = useRecordEditor();
  const { dialogs, crashReporter } = useServices();

  function reportFailure(error: unknown) {
    crashReporter.reportError(redactError(error));
    showErrorToast("Couldn’t save. Try again.");
  }

  async function deleteTrip() {
    const consequences = [
      plans.length > 0 &&
        `This also deletes its ${formatCount(plans.length, "plan")} and any documents.`,
      trip.members.length > 1 && "Everyone on the trip loses it.",
      "Your bookings aren’t cancelled.",
    ];
    const isConfirmed = await dialogs.confirm({
      title: `Delete ${trip.name}?`,
      message: joinFacts(consequences, " "),
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    router.dismissTo("/");
    await editor.deleteRecord("trips", trip.id);
    showUndoToast("Trip deleted", () =>
      editor.restoreRecord("trips", trip.id).catch(reportFailure),
    );
  }

  return (
    <ListRow
      icon="trash"
      iconColor="red"
      title="Delete trip"
      isDestructive
      hasChevron={false}
      onPress={() => deleteTrip().catch(reportFailure)}
    />
  );
}

function TripSettings({ trip, plans, userId }: TripWithPlans & { userId: string }) {
  const { leaveTrip, isPending } = useTripSharing(trip);
  const today = getToday();
  const isOwner = trip.ownerId === userId;
  const totals = sumPricesPaid(plans);
  const params = { tripId: trip.id };

  return (
    <>
      <Card style={styles.summary}>
        <TripTile trip={trip} plans={plans} today={today} />
        <View style={styles.text}>
          <Text variant="section">{trip.name}</Text>
          <FactsText
            facts={formatTripSummary({ trip, plans }, today)}
            variant="detail"
            color="secondary"
          />
          {trip.source === "assistant" && <Tag {...ASSISTANT_TAG} />}
        </View>
      </Card>
      <ListSection>
        <ListRow
          icon="edit"
          title="Edit name and dates"
          onPress={() => router.push({ pathname: "/sheets/trip", params })}
        />
        <ListRow
          icon="people"
          iconColor="green"
          title="Travelers"
          value={formatNumber(trip.members.length)}
          onPress={() => router.push({ pathname: "/sheets/share-trip", params })}
        />
        {isOwner && (
          <ListRow
            icon="merge"
            iconColor="indigo"
            title="Merge with another trip"
            onPress={() => router.push({ pathname: "/sheets/merge-trip", params })}
          />
        )}
      </ListSection>
      {totals.length > 0 && (
        <ListSection title="Trip cost">
          {totals.map(({ amount, currency }) => (
            <ListRow
              key={currency}
              title={getCurrency(currency)?.name ?? currency}
              value={formatMoney(amount, currency)}
            />
          ))}
        </ListSection>
      )}
      <ListSection footer={isOwner ? undefined : "Only the trip’s owner can merge or delete it."}>
        {isOwner ? (
          <DeleteTripRow trip={trip} plans={plans} />
        ) : (
          <ListRow
            icon="signOut"
            iconColor="red"
            title="Leave trip"
            isDestructive
            hasChevron={false}
            isDisabled={isPending}
            onPress={() => leaveTrip(userId)}
          />
        )}
      </ListSection>
    </>
  );
}

export function TripSettingsScreen({ tripId }: { tripId: string }) {
  const { trips, status, retry } = useTrips();
  const account = useAccount();
  const current = findTrip(trips, tripId);
  return (
    <DetailScreen title="Trip settings">
      {current && account && <TripSettings {...current} userId={account.id} />}
      {!current && <TripPlaceholder status={status} onRetry={retry} />}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});
