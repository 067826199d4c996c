import { View, type DimensionValue } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";

import { createStylesHook } from "@/hooks/use-theme";
import { RADII, SPACING } from "@/libs/theme";

import { ROW_PADDING } from "./divider";
import { ListSection } from "./list-section";

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: 900,
  animationDirection: "alternate",
  animationIterationCount: "infinite",
} as const;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export function Skeleton({ height, width = "100%", radius = RADII.tag }: SkeletonProps) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const shapeStyle = { height, width, borderRadius: radius };
  return <Animated.View style={[styles.block, shapeStyle, !isMotionReduced && PULSE_ANIMATION]} />;
}

export function SkeletonList({ rowCount = 3 }: { rowCount?: number }) {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <ListSection>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton height={36} width={36} radius={RADII.pill} />
            <View style={styles.lines}>
              <Skeleton height={14} width="65%" />
              <Skeleton height={10} width="40%" />
            </View>
          </View>
        ))}
      </ListSection>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  block: { backgroundColor: colors.fill },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: ROW_PADDING },
  lines: { flex: 1, gap: SPACING.sm },
}));
