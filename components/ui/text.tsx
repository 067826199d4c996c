import { Platform, Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { createStylesHook, useTheme } from "@/hooks/use-theme";
import type { ColorName } from "@/libs/theme";
import {
  FONT_WEIGHTS,
  MAX_FONT_SCALE,
  MAX_TITLE_FONT_SCALE,
  TYPOGRAPHY,
  type TextVariant,
} from "@/libs/theme/typography";

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: keyof typeof FONT_WEIGHTS;
  align?: "center" | "right";
  /** Fixed-width digits, for times and money. */
  isTabular?: boolean;
  /** For confirmation codes and tokens. */
  isMonospace?: boolean;
  isStruckThrough?: boolean;
  /** Truncates in the middle. For an email address, link or file name, which would wrap mid-word. */
  isSingleLine?: boolean;
}

const LARGE_FONT_SIZE = 28;
const SINGLE_LINE_PROPS = { numberOfLines: 1, ellipsizeMode: "middle" } as const;

/** A nested `Text` does not inherit: repeat the parent's `variant` and `color`. */
export function Text({
  variant = "body",
  color = "text",
  weight,
  align,
  isTabular,
  isMonospace,
  isStruckThrough,
  isSingleLine,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const colorStyle = { color: colors[color] };
  const weightStyle = weight && { fontWeight: FONT_WEIGHTS[weight] };

  return (
    <NativeText
      maxFontSizeMultiplier={
        TYPOGRAPHY[variant].fontSize >= LARGE_FONT_SIZE ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE
      }
      style={[
        styles[variant],
        colorStyle,
        weightStyle,
        align && styles[align],
        isTabular && styles.tabular,
        isMonospace && styles.monospace,
        isStruckThrough && styles.struckThrough,
        style,
      ]}
      {...(isSingleLine && SINGLE_LINE_PROPS)}
      {...props}
    />
  );
}

const useStyles = createStylesHook(() => ({
  ...TYPOGRAPHY,
  center: { textAlign: "center" },
  right: { textAlign: "right" },
  tabular: { fontVariant: ["tabular-nums"] },
  monospace: { fontFamily: Platform.select({ ios: "Menlo", default: "monospace" }) },
  struckThrough: { textDecorationLine: "line-through" },
}));
