import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  type SharedValue,
} from "react-native-reanimated";

import { Text } from "@/components/ui/text";
import type { PlanDrag } from "@/hooks/use-plan-drag";
import { createStylesHook } from "@/hooks/use-theme";
import { formatDay } from "@/libs/format/dates";
import { RADII, SPACING } from "@/libs/theme";
import { describePlanRow, type RowContext } from "@/libs/timeline/describe-plan-row";

import { PlanRowContent } from "./plan-row";

const LIFT_ANIMATION = {
  animationName: { from: { transform: [{ scale: 1 }] }, to: { transform: [{ scale: 1.03 }] } },
  animationDuration: 140,
  animationFillMode: "forwards",
} as const;

interface LiftedRowProps {
  drag: PlanDrag;
  pointerY: SharedValue<number>;
  context: RowContext;
}

/** The copy of a row that follows the finger, labeled with the day that it would move to. */
export function LiftedRow({ drag, pointerY, context }: LiftedRowProps) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const { event, grabOffset, target } = drag;
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: pointerY.get() - grabOffset }],
  }));

  return (
    <Animated.View aria-hidden style={[styles.container, positionStyle]}>
      <Animated.View style={[styles.card, !isMotionReduced && LIFT_ANIMATION]}>
        <PlanRowContent row={describePlanRow(event, context)} />
      </Animated.View>
      {target.day !== event.day && (
        <View style={styles.label}>
          <Text variant="caption" color="onAccent">
            Move to {formatDay(target.day, "weekday")}
          </Text>
        </View>
      )}
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  container: {
    position: "absolute",
    top: 0,
    left: SPACING.lg,
    right: SPACING.lg,
    zIndex: 2,
    pointerEvents: "none",
  },
  card: {
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.action,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  label: {
    position: "absolute",
    top: -SPACING.lg,
    right: SPACING.md,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.actionFill,
  },
}));
