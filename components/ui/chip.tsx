import { ScrollView, View } from "react-native";

import { createStylesHook } from "@/hooks/use-theme";
import { playHaptic } from "@/libs/haptics";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/libs/theme";

import { Text } from "./text";
import { Touchable } from "./touchable";

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

function Chip({ label, isSelected, onPress }: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <Text variant="callout" weight="semibold" color={isSelected ? "onAccent" : "secondary"}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipRowProps<Value extends string> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice. It scrolls to the screen edges, so its parent must have the screen margins. */
export function ChipRow<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChipRowProps<Value>) {
  const styles = useStyles();

  function selectOption(nextValue: Value) {
    playHaptic("selection");
    onChange(nextValue);
  }

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
    >
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => selectOption(option.value)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  row: { flexDirection: "row", gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center", paddingVertical: SPACING.xs },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADII.pill,
    backgroundColor: colors.card,
  },
  selectedChip: { backgroundColor: colors.actionFill },
}));
