import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { NotificationPermissionBanner } from "@/components/notifications/permission-banner";
import { ChipRow } from "@/components/ui/chip";
import { EmptyState, ErrorState } from "@/components/ui/empty-state";
import { MenuButton } from "@/components/ui/icon-button";
import { TabScreen } from "@/components/ui/screen";
import { useContentPadding } from "@/components/ui/screen-body";
import { SkeletonList } from "@/components/ui/skeleton";
import type { RecordEdit } from "@/db/editor";
import { useAccount } from "@/hooks/use-account";
import { useAlertFeed } from "@/hooks/use-alert-feed";
import { useCapabilities } from "@/hooks/use-capabilities";
import { useNow } from "@/hooks/use-now";
import { useRecordEditor } from "@/hooks/use-record-editor";
import { useSyncStatus } from "@/hooks/use-sync-status";
import { type FeedItem, groupFeedByDay } from "@/libs/alerts/feed";
import { SPACING } from "@/libs/theme";

import { FeedEntryRow } from "./feed-entry-row";
import { SavingsSummary } from "./savings-summary";

type FeedFilter = FeedItem["kind"] | "all";

const FILTERS = [
  { value: "all", label: "All" },
  { value: "savings", label: "Savings" },
  { value: "flights", label: "Flights" },
  { value: "notices", label: "Notices" },
] as const;

const EMPTY_STATES = {
  all: {
    icon: "bell",
    title: "No alerts yet",
    message: "Gate changes, delays and price drops on your bookings show up here.",
  },
  savings: {
    icon: "trendDown",
    title: "No price drops yet",
    message: "When a flight, hotel or car you booked gets cheaper, we show you how to claim.",
  },
  flights: {
    icon: "airplane",
    title: "No flight changes",
    message: "Delays, gate changes and cancellations show up here.",
  },
  notices: {
    icon: "mail",
    title: "No notices",
    message: "Reminders, invitations and news about forwarded emails show up here.",
  },
} as const;

function buildReadEdit({ kind, id }: FeedItem): RecordEdit {
  if (kind === "savings") {
    return { operation: "update", collection: "priceAlerts", id, changes: { status: "viewed" } };
  }
  const collection = kind === "flights" ? "flightEvents" : "notices";
  return { operation: "update", collection, id, changes: { readAt: new Date().toISOString() } };
}

function EmptyFeed({ filter }: { filter: FeedFilter }) {
  const isPro = useAccount()?.tier === "pro";
  const canWatchPrices = useCapabilities()?.priceWatch;
  if (filter !== "savings" || isPro || !canWatchPrices)
    return <EmptyState {...EMPTY_STATES[filter]} />;
  return (
    <EmptyState
      icon="trendDown"
      title="Get money back if a price drops"
      message="Waylark Pro keeps checking your flights, hotels and cars after you book."
      action={{ label: "See Waylark Pro", onPress: () => router.push("/paywall") }}
    />
  );
}

function FeedList({ items }: { items: FeedItem[] }) {
  const [selectedFilter, setFilter] = useState<FeedFilter>("all");
  const filter = items.length > 0 ? selectedFilter : "all";
  const now = useNow();
  const contentPadding = useContentPadding();
  const visibleItems = items.filter((item) => filter === "all" || item.kind === filter);

  return (
    <FlashList
      data={groupFeedByDay(visibleItems, now)}
      keyExtractor={(entry) => entry.id}
      getItemType={(entry) => entry.kind}
      renderItem={({ item }) => <FeedEntryRow entry={item} />}
      // A new alert must come into view instead of being inserted above the visible rows.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentPadding}
      ListHeaderComponent={
        <View style={styles.header}>
          <SavingsSummary />
          {items.length > 0 && (
            <ChipRow label="Filter alerts" options={FILTERS} value={filter} onChange={setFilter} />
          )}
        </View>
      }
      ListEmptyComponent={<EmptyFeed filter={filter} />}
    />
  );
}

export function AlertsScreen() {
  const { items, isError, refetch } = useAlertFeed();
  const { firstSync, syncNow } = useSyncStatus();
  const { applyEdits } = useRecordEditor();
  const unreadItems = items?.filter((item) => item.isUnread) ?? [];

  const markReadAction = {
    title: "Mark all as read",
    icon: "checkCircle",
    onPress: () => void applyEdits(unreadItems.map(buildReadEdit)),
  } as const;
  const creditsAction = {
    title: "Travel credits",
    icon: "ticket",
    onPress: () => router.push("/credits"),
  } as const;
  const menuActions = unreadItems.length > 0 ? [markReadAction, creditsAction] : [creditsAction];
  const isReady = items !== undefined && firstSync === "done";

  return (
    <TabScreen
      title="Alerts"
      isScrollable={!isReady}
      banner={<NotificationPermissionBanner />}
      actions={<MenuButton label="Alert options" actions={menuActions} />}
    >
      {isReady ? (
        <FeedList items={items} />
      ) : isError || firstSync === "failed" ? (
        <ErrorState title="Couldn’t load your alerts" onRetry={isError ? refetch : syncNow} />
      ) : (
        firstSync === "loading" && <SkeletonList rowCount={4} />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingTop: SPACING.xs },
});
