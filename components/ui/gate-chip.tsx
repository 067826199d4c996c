import { View } from "react-native";

import { createStylesHook } from "@/hooks/use-theme";
import { RADII, SPACING } from "@/libs/theme";

import { Icon } from "./icon";
import { Text } from "./text";

interface GateChipProps {
  gate: string;
  /** Adds an arrow and uses the large size. */
  direction?: "departure" | "arrival";
  allowFontScaling?: boolean;
}

export function GateChip({ gate, direction, allowFontScaling }: GateChipProps) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={`Gate ${gate}`}
      style={[styles.chip, direction && styles.largeChip]}
    >
      {direction && (
        <Icon name={direction === "departure" ? "arrowUpRight" : "arrowDownRight"} color="onGate" />
      )}
      <Text
        variant={direction ? "section" : "callout"}
        weight="bold"
        color="onGate"
        allowFontScaling={allowFontScaling}
      >
        {gate}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.tag,
    backgroundColor: colors.gate,
  },
  largeChip: { paddingRight: 10, paddingVertical: 6 },
}));
