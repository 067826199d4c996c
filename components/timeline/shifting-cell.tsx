import { createContext, use, type Ref } from "react";
import { StyleSheet, type View, type ViewProps } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";

import type { PlanDrag } from "@/hooks/use-plan-drag";

export const DragContext = createContext<PlanDrag | undefined>(undefined);

const SHIFT_TRANSITION = { transitionProperty: "transform", transitionDuration: 160 } as const;

/** The rows between the lifted row and the gap move by one row, toward the lifted row's position. */
function getShift(index: number, { sourceIndex, rowHeight, target }: PlanDrag): number {
  if (index > sourceIndex && index < target.gapIndex) return -rowHeight;
  if (index < sourceIndex && index >= target.gapIndex) return rowHeight;
  return 0;
}

/** Returns the corners of a row once the lifted row is out and the gap is open. */
export function getDragCorners(index: number, { sourceIndex, target, timeline }: PlanDrag) {
  const previousIndex = index - 1 === sourceIndex ? index - 2 : index - 1;
  const nextIndex = index + 1 === sourceIndex ? index + 2 : index + 1;
  const isRow = (itemIndex: number) => (timeline.items[itemIndex]?.kind ?? "day") !== "day";
  const hasGapBetween = (upperIndex: number, lowerIndex: number) =>
    upperIndex < target.gapIndex && target.gapIndex <= lowerIndex;
  return {
    isTopRounded: !isRow(previousIndex) || hasGapBetween(previousIndex, index),
    isBottomRounded: !isRow(nextIndex) || hasGapBetween(index, nextIndex),
  };
}

interface ShiftingCellProps extends ViewProps {
  index: number;
  ref: Ref<View>;
}

/** FlashList's cell container. It opens the gap without a layout pass or a render of its row. */
export function ShiftingCell({ index, style, ...props }: ShiftingCellProps) {
  const drag = use(DragContext);
  const isMotionReduced = useReducedMotion();
  const shiftStyle = { transform: [{ translateY: drag ? getShift(index, drag) : 0 }] };

  return (
    <Animated.View
      {...props}
      style={[
        style,
        shiftStyle,
        // After a drop the items themselves have moved, so the shift resets without a transition.
        drag && !isMotionReduced && SHIFT_TRANSITION,
        drag?.sourceIndex === index && styles.hidden,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
});
