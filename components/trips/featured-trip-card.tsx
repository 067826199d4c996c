import { router } from "expo-router";
import { View } from "react-native";

import { FactsText } from "@/components/ui/facts-text";
import { GradientCard } from "@/components/ui/gradient-card";
import { Icon } from "@/components/ui/icon";
import { Tag } from "@/components/ui/tag";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { createStylesHook } from "@/hooks/use-theme";
import { formatCount, joinFacts } from "@/libs/format/text";
import { RADII, SPACING } from "@/libs/theme";
import { getTripGradient } from "@/libs/theme/gradients";
import { getToday } from "@/libs/time/days";
import type { TagContent } from "@/libs/timeline/plan-tags";
import { listRouteStops, projectRoute } from "@/libs/trips/route";
import { formatCountdown, formatTripSummary, type TripWithPlans } from "@/libs/trips/trip-summary";

import { NextPlanCard } from "./next-plan-card";
import { RouteDrawing } from "./route-drawing";

const MAX_LARGE_NAME_LENGTH = 24;

interface FeaturedTripCardProps extends TripWithPlans {
  now: Date;
  tag?: TagContent;
}

/** The current or next trip. */
export function FeaturedTripCard({ trip, plans, now, tag }: FeaturedTripCardProps) {
  const styles = useStyles();
  const today = getToday(now);
  const countdown = formatCountdown({ trip, plans }, today);
  const summary = formatTripSummary({ trip, plans }, today);
  const stops = listRouteStops(plans, now);
  const memberCount = trip.members.length;
  const travelers = memberCount > 1 && formatCount(memberCount, "traveler");

  return (
    <GradientCard gradient={getTripGradient(trip.id)} style={styles.card}>
      <Touchable
        aria-label={joinFacts([trip.name, countdown, summary, travelers, tag?.label], ", ")}
        onPress={() => router.push(`/trips/${trip.id}`)}
        style={styles.summary}
      >
        <View style={styles.top}>
          <View style={styles.countdown}>
            <Text variant="detail" weight="semibold" color="onAccent">
              {countdown}
            </Text>
          </View>
          {stops.length > 0 ? (
            <RouteDrawing route={projectRoute(stops)} />
          ) : (
            <Icon name="luggage" size={64} color="accentOverlay" />
          )}
        </View>
        <Text
          variant={trip.name.length > MAX_LARGE_NAME_LENGTH ? "subtitle" : "largeTitle"}
          color="onAccent"
        >
          {trip.name}
        </Text>
        <View style={styles.details}>
          <FactsText facts={summary} variant="callout" color="onAccent" style={styles.dates} />
          {travelers && (
            <>
              <Icon name="people" size={18} color="onAccent" />
              <Text variant="callout" weight="semibold" color="onAccent">
                {memberCount}
              </Text>
            </>
          )}
        </View>
        {tag && <Tag {...tag} style={styles.tag} />}
      </Touchable>
      <NextPlanCard plans={plans} now={now} />
    </GradientCard>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { padding: 0 },
  summary: { padding: 20, paddingBottom: SPACING.lg },
  top: { flexDirection: "row", alignItems: "flex-start", justifyContent: "space-between" },
  countdown: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
    backgroundColor: colors.accentOverlay,
  },
  details: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  dates: { flex: 1 },
  tag: { marginTop: SPACING.sm },
}));
