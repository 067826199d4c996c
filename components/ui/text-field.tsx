import { useState, type ReactNode, type Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";

import { createStylesHook, useTheme } from "@/hooks/use-theme";
import { SPACING } from "@/libs/theme";
import { MAX_FONT_SCALE, TYPOGRAPHY } from "@/libs/theme/typography";

import { FIELD_HEIGHT, FIELD_PADDING, FieldFrame, type FieldProps } from "./field";

interface TextFieldProps extends FieldProps, Omit<TextInputProps, "onChange" | "onChangeText"> {
  value: string;
  onChange: (value: string) => void;
  /** An `IconButton` inside the box, such as "Show password". */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  accessibilityLabel = label,
  onChange,
  onFocus,
  onBlur,
  trailing,
  style,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame label={label} hint={hint} error={error} isFocused={isFocused}>
      <TextInput
        aria-label={accessibilityLabel}
        placeholderTextColor={colors.secondary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onChangeText={onChange}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
        {...inputProps}
      />
      {trailing}
    </FieldFrame>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: FIELD_HEIGHT,
    paddingHorizontal: FIELD_PADDING,
    paddingVertical: SPACING.sm,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
    // The frame draws the focus indicator.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingVertical: SPACING.md, textAlignVertical: "top" },
}));
