import { ActivityIndicator, type StyleProp, type ViewStyle } from "react-native";

import { createStylesHook, useTheme } from "@/hooks/use-theme";
import { playHaptic } from "@/libs/haptics";
import { MIN_TOUCH_SIZE, RADII, SPACING, type ColorName } from "@/libs/theme";
import type { IconName } from "@/libs/theme/icons";

import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

const LABEL_COLORS = {
  primary: "onAccent",
  secondary: "action",
  destructive: "danger",
  contrast: "page",
  card: "text",
  plain: "action",
  muted: "secondary",
} as const satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  trailingIcon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  trailingIcon,
  isCompact = variant === "plain" || variant === "muted",
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];

  function handlePress() {
    playHaptic("tap");
    onPress();
  }

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={handlePress}
      style={[styles.button, isCompact && styles.compact, styles[variant], style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} color={color} />}
      <Text
        variant={isCompact ? "callout" : "headline"}
        weight="semibold"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} color={color} />}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, tints }) => ({
  button: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.actionFill },
  secondary: { backgroundColor: colors.fill },
  destructive: { backgroundColor: colors.card, borderWidth: 1, borderColor: tints.danger },
  contrast: { backgroundColor: colors.text },
  card: { backgroundColor: colors.card },
  plain: { paddingHorizontal: SPACING.xs },
  muted: { paddingHorizontal: SPACING.xs },
}));
