import { TextInput, View } from "react-native";

import { createStylesHook, useTheme } from "@/hooks/use-theme";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/libs/theme";
import { MAX_FONT_SCALE, TYPOGRAPHY } from "@/libs/theme/typography";

import { Icon } from "./icon";
import { IconButton } from "./icon-button";

interface SearchFieldProps {
  /** The placeholder and accessibility label. */
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={styles.box}>
      <Icon name="search" color="secondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondary}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.input}
      />
      {value !== "" && (
        <IconButton
          icon="closeCircle"
          label="Clear search"
          color="secondary"
          size={18}
          onPress={() => onChange("")}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.md,
    borderRadius: RADII.input,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));
