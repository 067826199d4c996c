import { StyleSheet } from "react-native";

import { GradientCard } from "@/components/ui/gradient-card";
import { Text } from "@/components/ui/text";
import { formatDay } from "@/libs/format/dates";
import { RADII } from "@/libs/theme";
import { getTripGradient } from "@/libs/theme/gradients";
import { countDaysBetween } from "@/libs/time/days";
import { isTripCancelled, type TripWithPlans } from "@/libs/trips/trip-summary";

function getTileText(
  { trip: { startDate }, plans }: TripWithPlans,
  today: string,
): [string, string] {
  const dayCount = countDaysBetween(today, startDate);
  if (dayCount > 0 && !isTripCancelled(plans))
    return [String(dayCount), dayCount === 1 ? "day" : "days"];
  return [formatDay(startDate, "dayOnly"), formatDay(startDate, "monthOnly")];
}

/** Counts down to a trip, and shows its start date once it has begun or is cancelled. */
export function TripTile({ trip, plans, today }: TripWithPlans & { today: string }) {
  const [value, unit] = getTileText({ trip, plans }, today);
  return (
    <GradientCard aria-hidden gradient={getTripGradient(trip.id)} style={styles.tile}>
      <Text variant="section" color="onAccent" allowFontScaling={false} isTabular>
        {value}
      </Text>
      <Text variant="label" color="onAccent" allowFontScaling={false} style={styles.unit}>
        {unit}
      </Text>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 56,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    padding: 0,
    borderRadius: RADII.button,
  },
  unit: { fontSize: 11, lineHeight: 13 },
});
