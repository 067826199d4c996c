import { StyleSheet, View } from "react-native";

import { TripPlaceholder } from "@/components/trips/trip-placeholder";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { MenuButton } from "@/components/ui/icon-button";
import { IconCircle } from "@/components/ui/icon-circle";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useAccount } from "@/hooks/use-account";
import { useSyncStatus } from "@/hooks/use-sync-status";
import { useTripSharing } from "@/hooks/use-trip-sharing";
import { findTrip, useTrips } from "@/hooks/use-trips";
import type { TripRecord } from "@/libs/api/generated";
import { formatDayRange } from "@/libs/format/dates";
import { SPACING } from "@/libs/theme";

import { InviteForm } from "./invite-form";
import { MemberRow } from "./member-row";

function TripSharing({ trip, userId }: { trip: TripRecord; userId: string }) {
  const { isOnline } = useSyncStatus();
  const sharing = useTripSharing(trip);
  const isOwner = trip.ownerId === userId;

  return (
    <>
      <View style={styles.heading}>
        <Text variant="subtitle">{trip.name}</Text>
        <Text variant="callout" color="secondary">
          {formatDayRange(trip.startDate, trip.endDate)}
        </Text>
      </View>
      {!isOnline && (
        <Banner
          tone="warning"
          icon="offline"
          title="You’re offline"
          message="Connect to change who’s on this trip."
        />
      )}
      {isOwner && <InviteForm tripId={trip.id} />}
      <ListSection
        title="On this trip"
        footer="Everyone here sees and edits plans, codes and prices. Price alerts and private documents stay personal."
      >
        {trip.members.map((member) => (
          <MemberRow
            key={member.userId}
            member={member}
            isOwner={member.userId === trip.ownerId}
            isCurrentUser={member.userId === userId}
            onRemove={
              isOwner && member.userId !== userId
                ? () => sharing.removeCompanion(member)
                : undefined
            }
          />
        ))}
      </ListSection>
      <ListSection title="Invited">
        {trip.pendingInvites.map((invite) => (
          <ListRow
            key={invite.id}
            leading={<IconCircle icon="mail" tone="secondary" />}
            title={invite.email}
            isTitleSingleLine
            subtitle="Hasn’t joined yet"
            trailing={
              isOwner && (
                <MenuButton
                  label={`Options for ${invite.email}`}
                  color="secondary"
                  actions={[
                    {
                      title: "Send again",
                      icon: "send",
                      onPress: () => sharing.resendInvite(invite),
                    },
                    {
                      title: "Revoke invite",
                      icon: "close",
                      isDestructive: true,
                      onPress: () => sharing.cancelInvite(invite),
                    },
                  ]}
                />
              )
            }
          />
        ))}
      </ListSection>
      {!isOwner && (
        <Button
          label="Leave trip"
          variant="destructive"
          isLoading={sharing.isPending}
          isDisabled={!isOnline}
          onPress={() => sharing.leaveTrip(userId)}
        />
      )}
    </>
  );
}

export function ShareTripSheet({ tripId }: { tripId: string }) {
  const account = useAccount();
  const { trips, status, retry } = useTrips();
  const trip = findTrip(trips, tripId)?.trip;
  return (
    <Sheet title="Share trip" closeLabel="Done">
      {trip && account ? (
        <TripSharing trip={trip} userId={account.id} />
      ) : (
        <TripPlaceholder status={status} onRetry={retry} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, paddingVertical: SPACING.xs },
});
