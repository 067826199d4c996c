import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { EmptyState, ErrorState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { DetailScreen } from "@/components/ui/screen";
import { useContentPadding } from "@/components/ui/screen-body";
import { SkeletonList } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useMarkImportsSeen } from "@/hooks/use-import-activity";
import { useNow } from "@/hooks/use-now";
import { useRecords } from "@/hooks/use-records";
import { useSyncStatus } from "@/hooks/use-sync-status";
import type { InboundEmailRecord } from "@/libs/api/generated";
import { listImportedPlans } from "@/libs/imports/describe-import";
import { SPACING } from "@/libs/theme";

import { ForwardingAddressCard } from "./forwarding-address-card";
import { ImportCard } from "./import-card";
import { PasteButton } from "./paste-button";

export function ImportInboxScreen() {
  const { data: emails = [] } = useRecords("inboundEmails");
  const hasEmails = emails.length > 0;
  useMarkImportsSeen();

  return (
    <DetailScreen
      title="Imports"
      isScrollable={!hasEmails}
      footer={hasEmails && <PasteButton />}
      actions={
        <IconButton
          icon="mailForward"
          label="Forwarding address"
          onPress={() => router.push("/settings/forwarding")}
        />
      }
    >
      {hasEmails ? <ImportList emails={emails} /> : <EmptyInbox />}
    </DetailScreen>
  );
}

function EmptyInbox() {
  const { isPending, isError, refetch } = useRecords("inboundEmails");
  const { firstSync, syncNow } = useSyncStatus();
  if (isError || firstSync === "failed") {
    return <ErrorState title="Couldn’t load your imports" onRetry={isError ? refetch : syncNow} />;
  }
  if (isPending || firstSync === "loading") return <SkeletonList />;

  return (
    <EmptyState
      icon="inbox"
      title="No imports yet"
      message="Each email you forward shows up here, with the plans we found in it."
    >
      <ForwardingAddressCard />
      <PasteButton />
    </EmptyState>
  );
}

function ImportList({ emails }: { emails: InboundEmailRecord[] }) {
  const { data: plans } = useRecords("plans");
  const now = useNow();
  const contentPadding = useContentPadding();
  if (!plans) return null;

  const items = [...emails]
    .sort((first, second) => Date.parse(second.receivedAt) - Date.parse(first.receivedAt))
    .map((email) => ({ email, plans: listImportedPlans(email, plans) }));

  return (
    <FlashList
      data={items}
      keyExtractor={({ email }) => email.id}
      // A new import is inserted at the top, where the traveler is waiting for it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentPadding}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <ImportCard {...item} now={now} />
        </View>
      )}
      ListFooterComponent={
        <Text variant="detail" color="secondary" align="center" style={styles.footnote}>
          Emails are deleted after 30 days. Your plans stay.
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  footnote: { paddingTop: SPACING.sm },
});
