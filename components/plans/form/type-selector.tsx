import { useWindowDimensions, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { PLAN_TYPE_ICONS } from "@/components/ui/icon-circle";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { createStylesHook } from "@/hooks/use-theme";
import type { PlanType } from "@/libs/api/generated";
import { playHaptic } from "@/libs/haptics";
import { PLAN_TYPES } from "@/libs/plans/plan-types";
import { RADII, SPACING } from "@/libs/theme";

interface TypeSelectorProps {
  value: PlanType;
  onChange: (type: PlanType) => void;
}

export function TypeSelector({ value, onChange }: TypeSelectorProps) {
  const styles = useStyles();
  const isTextEnlarged = useWindowDimensions().fontScale > 1;

  function selectType(type: PlanType) {
    playHaptic("selection");
    onChange(type);
  }

  return (
    <View role="radiogroup" aria-label="Plan type" style={styles.row}>
      {(Object.keys(PLAN_TYPES) as PlanType[]).map((type) => {
        const isSelected = type === value;
        const color = isSelected ? "onAccent" : "secondary";
        return (
          <Touchable
            key={type}
            role="radio"
            aria-label={PLAN_TYPES[type].label}
            aria-checked={isSelected}
            onPress={() => selectType(type)}
            style={[
              styles.tile,
              isTextEnlarged && styles.wideTile,
              isSelected && styles.selectedTile,
            ]}
          >
            <Icon name={PLAN_TYPE_ICONS[type]} size={22} color={color} />
            <Text variant="caption" color={color} style={styles.label}>
              {PLAN_TYPES[type].label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: "1.5%", rowGap: SPACING.xs },
  tile: {
    flexGrow: 1,
    flexBasis: "15%",
    alignItems: "center",
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.input,
    backgroundColor: colors.card,
  },
  wideTile: { flexBasis: "30%" },
  selectedTile: { backgroundColor: colors.actionFill },
  label: { fontSize: 11, letterSpacing: -0.2 },
}));
