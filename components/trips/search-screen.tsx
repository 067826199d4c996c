import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import { useDeferredValue, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { PlanSummary } from "@/components/timeline/plan-summary";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { NO_SCROLL_ANCHOR } from "@/components/ui/list-options";
import { DetailScreen } from "@/components/ui/screen";
import { useContentPadding } from "@/components/ui/screen-body";
import { SearchField } from "@/components/ui/search-field";
import { SectionHeader } from "@/components/ui/section-header";
import { useTrips } from "@/hooks/use-trips";
import { SPACING } from "@/libs/theme";
import { getToday } from "@/libs/time/days";
import { buildSearchEntries, searchEntries, type SearchEntry } from "@/libs/trips/search";
import { partitionTrips } from "@/libs/trips/trip-summary";

import { TripRow } from "./trip-row";

function SearchResult({ trip, plans, plan }: SearchEntry) {
  if (!plan) {
    const openTrip = () => router.push(`/trips/${trip.id}`);
    return <TripRow trip={trip} plans={plans} today={getToday()} onPress={openTrip} />;
  }
  return (
    <Card isPadded={false}>
      <PlanSummary
        plan={plan}
        extraFacts={[trip.name, plan.confirmationCode]}
        onPress={() => router.push(`/plans/${plan.id}`)}
      />
    </Card>
  );
}

function getSectionTitle(entry?: SearchEntry): string | undefined {
  return entry && (entry.plan ? "Plans" : "Trips");
}

export function SearchScreen() {
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query).trim();
  const { trips } = useTrips();
  const contentPadding = useContentPadding();
  const entries = useMemo(() => {
    const { upcoming, past } = partitionTrips(trips, new Date());
    return buildSearchEntries([...upcoming, ...past]);
  }, [trips]);
  const results = useMemo(() => searchEntries(entries, deferredQuery), [entries, deferredQuery]);

  function renderResult({ item, index }: { item: SearchEntry; index: number }) {
    const title = getSectionTitle(item);
    const startsSection = title !== getSectionTitle(results[index - 1]);
    return (
      <View style={styles.result}>
        {title && startsSection && <SectionHeader title={title} isCompact />}
        <SearchResult {...item} />
      </View>
    );
  }

  return (
    <DetailScreen title="Search" isScrollable={false}>
      <View style={styles.field}>
        <SearchField label="Trips, plans and codes" value={query} onChange={setQuery} autoFocus />
      </View>
      <FlashList
        data={results}
        keyExtractor={({ trip, plan }) => (plan ?? trip).id}
        renderItem={renderResult}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
        contentContainerStyle={contentPadding}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            tone={deferredQuery ? "secondary" : "action"}
            title={deferredQuery ? "No matches" : "Find anything you’ve booked"}
            message="Try a city, a hotel, a flight number or a confirmation code."
          />
        }
      />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  result: { gap: SPACING.sm, paddingBottom: SPACING.sm },
});
