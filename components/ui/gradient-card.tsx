import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, type ViewProps } from "react-native";

import { RADII } from "@/libs/theme";
import { GRADIENTS, type Gradient } from "@/libs/theme/gradients";

interface GradientCardProps extends ViewProps {
  gradient?: Gradient;
}

const TOP_LEFT = { x: 0.1, y: 0 };
const BOTTOM_RIGHT = { x: 0.9, y: 1 };

/** Text on it uses `color="onAccent"`. */
export function GradientCard({ gradient = GRADIENTS.blue, style, ...props }: GradientCardProps) {
  return (
    <LinearGradient
      colors={gradient}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      style={[styles.card, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.hero, padding: 20, overflow: "hidden" },
});
