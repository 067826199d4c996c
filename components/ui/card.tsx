import { View, type ViewProps } from "react-native";

import { createStylesHook } from "@/hooks/use-theme";
import { RADII, SPACING } from "@/libs/theme";

import { Touchable } from "./touchable";

interface CardProps extends ViewProps {
  isPadded?: boolean;
  onPress?: () => void;
}

export function Card({ isPadded = true, onPress, style, ...props }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, isPadded && styles.padded, style];

  if (onPress) return <Touchable {...props} onPress={onPress} style={cardStyle} />;
  return <View {...props} style={cardStyle} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { borderRadius: RADII.card, backgroundColor: colors.card, overflow: "hidden" },
  padded: { padding: SPACING.lg },
}));
