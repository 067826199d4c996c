import { StyleSheet, View } from "react-native";

import { IconCircle } from "@/components/ui/icon-circle";
import { Text } from "@/components/ui/text";
import { useCapabilities } from "@/hooks/use-capabilities";
import { SPACING, type Tone } from "@/libs/theme";
import type { IconName } from "@/libs/theme/icons";

interface ProFeature {
  title: string;
  detail: string;
  icon: IconName;
  tone: Tone;
  capability?: "priceWatch" | "flightTracking";
}

const PRO_FEATURES: ProFeature[] = [
  {
    title: "Price watch",
    detail: "Flights, hotels and cars, with steps to claim",
    icon: "trendDown",
    tone: "success",
    capability: "priceWatch",
  },
  {
    title: "Tracking from booking day",
    detail: "Schedule changes, weeks ahead",
    icon: "radar",
    tone: "action",
    capability: "flightTracking",
  },
  {
    title: "Delay prediction",
    detail: "How often flights like yours run late",
    icon: "chart",
    tone: "hotel",
  },
  {
    title: "Cancellation reminders",
    detail: "48 hours before each deadline",
    icon: "clock",
    tone: "warning",
  },
  {
    title: "Calendar sync",
    detail: "Every booking in your calendar app",
    icon: "calendar",
    tone: "activity",
  },
];

/** Lists only the paid features that this deployment can deliver. */
export function ProFeatures() {
  const capabilities = useCapabilities();
  const features = PRO_FEATURES.filter(
    ({ capability }) => !capability || capabilities?.[capability] !== false,
  );

  return (
    <View style={styles.list}>
      {features.map(({ title, detail, icon, tone }) => (
        <View key={title} accessible style={styles.row}>
          <IconCircle icon={icon} tone={tone} />
          <View style={styles.text}>
            <Text variant="rowTitle">{title}</Text>
            <Text variant="detail" color="secondary">
              {detail}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1 },
});
