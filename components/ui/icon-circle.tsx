import { StyleSheet, View } from "react-native";

import { useTheme } from "@/hooks/use-theme";
import { RADII, type Tone } from "@/libs/theme";
import type { IconName } from "@/libs/theme/icons";

import { Icon } from "./icon";

export const PLAN_TYPE_ICONS = {
  flight: "airplane",
  hotel: "bed",
  car: "car",
  train: "train",
  restaurant: "restaurant",
  activity: "ticket",
} as const satisfies Partial<Record<Tone, IconName>>;

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = "action", size = 36 }: IconCircleProps) {
  const { tints } = useTheme();
  const circleStyle = { width: size, height: size, backgroundColor: tints[tone] };

  return (
    <View style={[styles.circle, circleStyle]}>
      <Icon name={icon} size={Math.round(size * 0.54)} color={tone} />
    </View>
  );
}

interface PlanTypeIconProps {
  type: keyof typeof PLAN_TYPE_ICONS;
  size?: number;
}

export function PlanTypeIcon({ type, size }: PlanTypeIconProps) {
  return <IconCircle icon={PLAN_TYPE_ICONS[type]} tone={type} size={size} />;
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: RADII.pill },
});
