import { router } from "expo-router";
import { View } from "react-native";

import { LegalLinks } from "@/components/auth/legal-links";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { TabScreen } from "@/components/ui/screen";
import { useAccount } from "@/hooks/use-account";
import { useAppearance } from "@/hooks/use-appearance";
import { useAssistantTokens } from "@/hooks/use-assistant-tokens";
import { useServices } from "@/hooks/use-services";
import { useSession } from "@/hooks/use-session";
import { useSyncStatus } from "@/hooks/use-sync-status";
import type { Account } from "@/libs/api/generated";
import { copyToClipboard } from "@/libs/clipboard";
import { formatCount } from "@/libs/format/text";

import { APPEARANCE_OPTIONS } from "./appearance-screen";
import { ProfileCard } from "./profile-card";

function describeSubscription({ tier, subscriptionProductId }: Account): string {
  if (tier === "free") return "Free";
  if (subscriptionProductId?.endsWith("yearly")) return "Yearly";
  return subscriptionProductId?.endsWith("monthly") ? "Monthly" : "Pro";
}

function ConnectionsSection({ account }: { account: Account }) {
  const { data: assistantTokens } = useAssistantTokens();
  return (
    <ListSection>
      <ListRow
        icon="mailForward"
        title="Forwarding address"
        subtitle={account.forwardingAddress}
        isSubtitleSingleLine
        accessibilityLabel={`Copy forwarding address, ${account.forwardingAddress}`}
        trailing={<Icon name="copy" color="action" />}
        onPress={() => copyToClipboard(account.forwardingAddress, "Address copied")}
      />
      <ListRow
        icon="inbox"
        iconColor="teal"
        title="Automatic forwarding"
        onPress={() => router.push("/settings/forwarding")}
      />
      <ListRow
        icon="shield"
        iconColor="green"
        title="Allowed senders"
        // The account's own email is always allowed.
        value={String(account.senderEmails.length + 1)}
        onPress={() => router.push("/settings/senders")}
      />
      <ListRow
        icon="calendar"
        iconColor="red"
        title="Calendar feed"
        value={account.tier === "pro" ? "On" : "Off"}
        onPress={() => router.push("/settings/calendar")}
      />
      <ListRow
        icon="sparkles"
        iconColor="purple"
        title="AI connections"
        value={assistantTokens && String(assistantTokens.length || "None")}
        onPress={() => router.push("/settings/assistants")}
      />
    </ListSection>
  );
}

function PreferencesSection({ account }: { account: Account }) {
  const { appearance } = useAppearance();
  return (
    <ListSection>
      <ListRow
        icon="bell"
        iconColor="orange"
        title="Notifications"
        onPress={() => router.push("/settings/notifications")}
      />
      <ListRow
        icon="appearance"
        iconColor="indigo"
        title="Appearance"
        value={APPEARANCE_OPTIONS[appearance].title}
        onPress={() => router.push("/settings/appearance")}
      />
      <ListRow
        icon="badge"
        title="Subscription"
        value={describeSubscription(account)}
        onPress={() => router.push("/settings/subscription")}
      />
    </ListSection>
  );
}

function SessionSection() {
  const { dialogs } = useServices();
  const { signOut } = useSession();
  const { pendingCount } = useSyncStatus();

  async function confirmSignOut() {
    const hasUnsentEdits = pendingCount > 0;
    const isConfirmed = await dialogs.confirm({
      title: "Sign out?",
      message: hasUnsentEdits
        ? `You’ll lose ${formatCount(pendingCount, "unsent edit")}. Connect to the internet first to keep your changes.`
        : "Your trips and documents stay in your account and are removed from this phone.",
      confirmLabel: hasUnsentEdits ? "Sign out anyway" : "Sign out",
      isDestructive: hasUnsentEdits,
    });
    if (isConfirmed) await signOut();
  }

  return (
    <ListSection>
      <ListRow
        icon="signOut"
        iconColor="gray"
        title="Sign out"
        hasChevron={false}
        onPress={confirmSignOut}
      />
      <ListRow
        icon="trash"
        iconColor="red"
        title="Delete account"
        isDestructive
        hasChevron={false}
        onPress={() => router.push("/settings/delete-account")}
      />
    </ListSection>
  );
}

export function SettingsScreen() {
  const account = useAccount();
  return (
    <TabScreen title="Settings">
      {account && (
        <>
          <ProfileCard account={account} />
          <ConnectionsSection account={account} />
          <PreferencesSection account={account} />
          <View>
            <SessionSection />
            <LegalLinks />
          </View>
        </>
      )}
    </TabScreen>
  );
}
