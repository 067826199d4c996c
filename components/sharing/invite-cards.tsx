import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useApiMutation } from "@/hooks/use-api-mutation";
import { useEmailVerification } from "@/hooks/use-email-verification";
import { useRecords } from "@/hooks/use-records";
import { useStoredValue } from "@/hooks/use-stored-value";
import { getErrorMessage } from "@/libs/api/errors";
import { acceptInvite, declineInvite, type InviteRecord } from "@/libs/api/generated";
import { formatDayRange } from "@/libs/format/dates";
import { SPACING } from "@/libs/theme";
import { showErrorToast, showToast } from "@/libs/toast";

const WITHDRAWN_MESSAGE = "This invite is no longer open.";

function showInviteError(error: unknown): void {
  const overrides = { invite_not_found: WITHDRAWN_MESSAGE, trip_not_found: WITHDRAWN_MESSAGE };
  showErrorToast(getErrorMessage(error, overrides));
}

function InviteCard({ invite }: { invite: InviteRecord }) {
  const request = { path: { invite_id: invite.inviteId }, throwOnError: true } as const;
  const accept = useApiMutation(() => acceptInvite(request), {
    onSuccess: ({ data }) => router.push(`/trips/${data.tripId}`),
    onError: showInviteError,
  });
  const decline = useApiMutation(() => declineInvite(request), {
    onSuccess: () => showToast("Invite declined"),
    onError: showInviteError,
  });

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <Avatar name={invite.inviterName} size={44} />
        <View style={styles.fill}>
          <Text variant="detail" color="secondary">
            {invite.inviterName} invited you
          </Text>
          <Text variant="headline">{invite.tripName}</Text>
          <Text variant="detail" color="secondary">
            {formatDayRange(invite.startDate, invite.endDate)}
          </Text>
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          label="Decline"
          accessibilityLabel={`Decline ${invite.tripName}`}
          variant="secondary"
          isCompact
          isLoading={decline.isPending}
          isDisabled={accept.isPending}
          onPress={() => decline.mutate()}
          style={styles.fill}
        />
        <Button
          label="Join"
          accessibilityLabel={`Join ${invite.tripName}`}
          isCompact
          isLoading={accept.isPending}
          isDisabled={decline.isPending}
          onPress={() => accept.mutate()}
          style={styles.fill}
        />
      </View>
    </Card>
  );
}

function VerificationPrompt() {
  const { canVerify, isSendingCode, startVerification } = useEmailVerification();
  const [isDismissed, setIsDismissed, isLoaded] = useStoredValue("verification-dismissed", false);
  if (!canVerify || isDismissed || !isLoaded) return null;
  return (
    <Banner
      icon="mail"
      title="Verify your email"
      message="It lets you join shared trips."
      action={{ label: "Verify", onPress: startVerification, isLoading: isSendingCode }}
      onDismiss={() => setIsDismissed(true)}
    />
  );
}

/** Open invites, newest first, or the prompt to verify the email that they are waiting for. */
export function InviteCards() {
  const { data: invites = [] } = useRecords("invites");
  if (invites.length === 0) return <VerificationPrompt />;

  const sortedInvites = [...invites].sort((a, b) => b.createdAt.localeCompare(a.createdAt));
  return (
    <View style={styles.list}>
      {sortedInvites.map((invite) => (
        <InviteCard key={invite.id} invite={invite} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  card: { gap: SPACING.md },
  summary: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  actions: { flexDirection: "row", gap: SPACING.sm },
  fill: { flex: 1 },
});
