import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { InviteCards } from "@/components/sharing/invite-cards";
import { ChipRow } from "@/components/ui/chip";
import { EmptyState } from "@/components/ui/empty-state";
import { NO_SCROLL_ANCHOR } from "@/components/ui/list-options";
import { useContentPadding } from "@/components/ui/screen-body";
import { SectionHeader } from "@/components/ui/section-header";
import { useNow } from "@/hooks/use-now";
import { useOpenSavings } from "@/hooks/use-open-savings";
import { SPACING } from "@/libs/theme";
import { getToday } from "@/libs/time/days";
import {
  getTripTag,
  isTripCancelled,
  partitionTrips,
  type TripWithPlans,
} from "@/libs/trips/trip-summary";

import { FeaturedTripCard } from "./featured-trip-card";
import { MergeBanner } from "./merge-banner";
import { NoTrips } from "./no-trips";
import { TripRow } from "./trip-row";

const FILTERS = [
  { value: "upcoming", label: "Upcoming" },
  { value: "past", label: "Past" },
] as const;

type Filter = (typeof FILTERS)[number]["value"];

function getSectionTitle(filter: Filter, trips: TripWithPlans[], index: number) {
  if (filter === "upcoming") return index === 1 ? "Later" : undefined;
  const [year, previousYear] = [index, index - 1].map((tripIndex) =>
    trips[tripIndex]?.trip.startDate.slice(0, 4),
  );
  return year === previousYear ? undefined : year;
}

export function TripList({ trips }: { trips: TripWithPlans[] }) {
  const [filter, setFilter] = useState<Filter>("upcoming");
  const now = useNow();
  const savings = useOpenSavings();
  const contentPadding = useContentPadding({ hasFloatingButton: true });
  const groups = partitionTrips(trips, now);
  const visibleTrips = groups[filter];

  function renderTrip({ item, index }: { item: TripWithPlans; index: number }) {
    const isUpcoming = filter === "upcoming";
    const tag = getTripTag(item, savings, now);
    const sectionTitle = getSectionTitle(filter, visibleTrips, index);
    return (
      <View style={styles.item}>
        {sectionTitle && <SectionHeader title={sectionTitle} />}
        {isUpcoming && index === 0 && !isTripCancelled(item.plans) ? (
          // The card has its own member count.
          <FeaturedTripCard {...item} now={now} tag={tag?.icon === "people" ? undefined : tag} />
        ) : (
          <TripRow
            {...item}
            today={getToday(now)}
            tag={tag}
            onPress={() => router.push(`/trips/${item.trip.id}`)}
          />
        )}
      </View>
    );
  }

  return (
    <FlashList
      data={visibleTrips}
      keyExtractor={({ trip }) => trip.id}
      renderItem={renderTrip}
      contentContainerStyle={contentPadding}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      ListHeaderComponent={
        <View style={styles.header}>
          <InviteCards />
          <MergeBanner trips={groups.upcoming} />
          <ChipRow label="Show trips" options={FILTERS} value={filter} onChange={setFilter} />
        </View>
      }
      ListEmptyComponent={
        filter === "upcoming" ? (
          <NoTrips title="Where to next?" />
        ) : (
          <EmptyState
            icon="luggage"
            title="No past trips yet"
            message="A trip moves here once it’s over."
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, paddingBottom: SPACING.sm },
  item: { gap: 10, paddingBottom: 10 },
});
