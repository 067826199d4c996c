import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/card";
import { FactsText } from "@/components/ui/facts-text";
import { Icon } from "@/components/ui/icon";
import { Tag } from "@/components/ui/tag";
import { Text } from "@/components/ui/text";
import { joinFacts } from "@/libs/format/text";
import { SPACING } from "@/libs/theme";
import type { TagContent } from "@/libs/timeline/plan-tags";
import {
  formatCountdown,
  formatTripSummary,
  isTripCancelled,
  type TripWithPlans,
} from "@/libs/trips/trip-summary";

import { TripTile } from "./trip-tile";

interface TripRowProps extends TripWithPlans {
  today: string;
  tag?: TagContent;
  onPress: () => void;
}

export function TripRow({ trip, plans, today, tag, onPress }: TripRowProps) {
  const summary = formatTripSummary({ trip, plans }, today);
  const countdown =
    trip.startDate >= today && !isTripCancelled(plans) && formatCountdown({ trip, plans }, today);

  return (
    <Card
      aria-label={joinFacts([trip.name, countdown, summary, tag?.label], ", ")}
      onPress={onPress}
      style={styles.card}
    >
      <TripTile trip={trip} plans={plans} today={today} />
      <View style={styles.text}>
        <Text variant="headline" numberOfLines={2}>
          {trip.name}
        </Text>
        <FactsText facts={summary} variant="detail" color="secondary" />
        {tag && <Tag {...tag} style={styles.tag} />}
      </View>
      <Icon name="chevronRight" color="secondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.md },
  text: { flex: 1 },
  tag: { marginTop: SPACING.xs },
});
