import { StyleSheet, View } from "react-native";

import { GateChip } from "@/components/ui/gate-chip";
import { Text } from "@/components/ui/text";
import { type FlightProps, useFlightDescription } from "@/hooks/use-flight-description";
import { useTheme } from "@/hooks/use-theme";
import { SPACING } from "@/libs/theme";

export function FlightBanner(props: FlightProps) {
  const { state, tone, sentence, detail, gate, gateDirection } = useFlightDescription(props);
  const { colors, tints, onTints } = useTheme();
  const backgroundStyle = { backgroundColor: tints[tone] };
  const sentenceStyle = { color: state === "scheduled" ? colors.text : onTints[tone] };
  const detailStyle = { color: onTints.secondary };

  return (
    <View style={[styles.banner, backgroundStyle]}>
      <View accessible style={styles.text}>
        <Text variant="headline" weight="bold" isTabular style={sentenceStyle}>
          {sentence}
        </Text>
        <Text variant="detail" style={detailStyle}>
          {detail}
        </Text>
      </View>
      {gate && <GateChip gate={gate} direction={gateDirection} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
