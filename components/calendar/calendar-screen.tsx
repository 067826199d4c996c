import { router } from "expo-router";
import { Platform, StyleSheet } from "react-native";

import { EmptyState } from "@/components/ui/empty-state";
import { GradientCard } from "@/components/ui/gradient-card";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { DetailScreen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useAccount } from "@/hooks/use-account";
import { useApiMutation } from "@/hooks/use-api-mutation";
import { useServices } from "@/hooks/use-services";
import { getErrorMessage } from "@/libs/api/errors";
import { regenerateCalendarUrl } from "@/libs/api/generated";
import { copyToClipboard } from "@/libs/clipboard";
import { openLink } from "@/libs/open-link";
import { SPACING } from "@/libs/theme";
import { showErrorToast, showToast } from "@/libs/toast";

function CalendarApps({ feedUrl }: { feedUrl: string }) {
  const webcalUrl = feedUrl.replace(/^https?:/, "webcal:");
  const externalIcon = <Icon name="arrowUpRight" color="secondary" />;

  return (
    <ListSection
      title="Add to"
      footer="Calendar apps refresh on their own schedule, which can take hours. Check Waylark for delays and gates."
    >
      {/* Android has no app that opens webcal links. */}
      {Platform.OS !== "android" && (
        <ListRow
          icon="calendar"
          iconColor="red"
          title="Apple Calendar"
          trailing={externalIcon}
          onPress={() => openLink(webcalUrl)}
        />
      )}
      <ListRow
        icon="google"
        title="Google Calendar"
        trailing={externalIcon}
        onPress={() =>
          openLink(`https://calendar.google.com/calendar/r?cid=${encodeURIComponent(webcalUrl)}`)
        }
      />
    </ListSection>
  );
}

function FeedLink({ feedUrl }: { feedUrl: string }) {
  const { dialogs } = useServices();
  const { mutate: regenerateLink, isPending } = useApiMutation(
    () => regenerateCalendarUrl({ throwOnError: true }),
    {
      onSuccess: () => showToast("New link ready. Add it to your calendar again."),
      onError: (error) => showErrorToast(getErrorMessage(error)),
    },
  );

  async function confirmRegeneration() {
    const isConfirmed = await dialogs.confirm({
      title: "Get a new link?",
      message: "The current link stops working in every calendar that uses it.",
      confirmLabel: "Get new link",
      isDestructive: true,
    });
    if (isConfirmed) regenerateLink();
  }

  return (
    <ListSection
      title="Your private link"
      footer="For Outlook and other apps, subscribe from this link. Anyone who has it can see your plans, but not prices, codes or notes."
    >
      <ListRow
        icon="link"
        iconColor="teal"
        title="Copy link"
        subtitle={feedUrl}
        isSubtitleSingleLine
        accessibilityLabel="Copy link"
        trailing={<Icon name="copy" color="action" />}
        onPress={() => copyToClipboard(feedUrl, "Link copied")}
      />
      <ListRow
        icon="refresh"
        iconColor="gray"
        title="Get a new link"
        isDestructive
        hasChevron={false}
        isDisabled={isPending}
        onPress={confirmRegeneration}
      />
    </ListSection>
  );
}

export function CalendarScreen() {
  const account = useAccount();

  if (account?.tier !== "pro") {
    const pausedMessage =
      "Your feed is empty while you’re on Free. With Pro, the same link fills again.";
    const offerMessage =
      "With Waylark Pro, one link keeps every flight, stay and dinner in Apple Calendar, Google Calendar or Outlook.";
    return (
      <DetailScreen title="Calendar feed">
        <EmptyState
          icon="calendar"
          tone="activity"
          title="Your trips in your calendar"
          message={account?.proExpiresAt ? pausedMessage : offerMessage}
          action={{ label: "Upgrade to Pro", onPress: () => router.push("/paywall") }}
        />
      </DetailScreen>
    );
  }

  return (
    <DetailScreen title="Calendar feed">
      <GradientCard style={styles.summary}>
        <Icon name="calendar" size={28} color="onAccent" />
        <Text variant="subtitle" color="onAccent">
          Your trips in your calendar
        </Text>
        <Text variant="callout" color="onAccent">
          Subscribe once. New bookings, changes and shared trips follow on their own.
        </Text>
      </GradientCard>
      <CalendarApps feedUrl={account.calendarUrl} />
      <FeedLink feedUrl={account.calendarUrl} />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm },
});
