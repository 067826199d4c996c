import type { ReactNode } from "react";
import { ActivityIndicator, Platform, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStylesHook, useTheme } from "@/hooks/use-theme";
import { goBack } from "@/libs/navigation";
import { MIN_TOUCH_SIZE, SHEET_THEMES, SPACING } from "@/libs/theme";
import { ThemeContext } from "@/libs/theme/context";
import { MAX_TITLE_FONT_SCALE } from "@/libs/theme/typography";

import { ScreenBody, type ScreenBodyProps } from "./screen-body";
import { Text } from "./text";
import { Touchable } from "./touchable";

const MIN_SIDE_WIDTH = 64;

interface SheetAction {
  label: string;
  onPress: () => void;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export interface SheetProps extends Omit<ScreenBodyProps, "floatingButton"> {
  title: string;
  /** "Cancel" is at the leading edge of the header; the others are at the trailing edge. */
  closeLabel?: "Cancel" | "Close" | "Done";
  onClose?: () => void;
  /** Takes the trailing edge, so the sheet closes with "Cancel". */
  action?: SheetAction;
}

/** The header and body of a modal route. For a form, use `FormSheet`. */
export function Sheet({
  title,
  action,
  closeLabel = action ? "Cancel" : "Close",
  onClose = goBack,
  ...bodyProps
}: SheetProps) {
  const { scheme } = useTheme();
  const close = { label: closeLabel, onPress: onClose };
  return (
    <ThemeContext value={SHEET_THEMES[scheme]}>
      <SheetSurface>
        {closeLabel === "Cancel" ? (
          <SheetHeader title={title} leading={close} trailing={action} />
        ) : (
          <SheetHeader title={title} trailing={close} />
        )}
        <ScreenBody {...bodyProps} />
      </SheetSurface>
    </ThemeContext>
  );
}

function SheetSurface({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  // An iOS sheet starts below the status bar; elsewhere it covers the screen.
  const topPadding = { paddingTop: SPACING.md + (Platform.OS === "ios" ? 0 : top) };
  return (
    <View collapsable={false} style={[styles.sheet, topPadding]}>
      {children}
    </View>
  );
}

interface SheetHeaderProps {
  title: string;
  leading?: SheetAction;
  trailing?: SheetAction;
}

function SheetHeader({ title, leading, trailing }: SheetHeaderProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  // Both sides have the same width, which centers the title.
  const sideStyle = { minWidth: MIN_SIDE_WIDTH * Math.min(fontScale, MAX_TITLE_FONT_SCALE) };
  return (
    <View style={styles.header}>
      <View style={[styles.leading, sideStyle]}>
        {leading && <HeaderButton {...leading} weight="regular" />}
      </View>
      <Text
        role="heading"
        variant="headline"
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={[styles.trailing, sideStyle]}>
        {trailing && <HeaderButton {...trailing} weight="semibold" />}
      </View>
    </View>
  );
}

function HeaderButton({
  label,
  onPress,
  isLoading = false,
  isDisabled = false,
  weight,
}: SheetAction & { weight: "regular" | "semibold" }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={styles.button}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.action} />
      ) : (
        <Text
          variant="headline"
          weight={weight}
          color="action"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  sheet: { flex: 1, backgroundColor: colors.page },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  leading: { flex: 1, alignItems: "flex-start" },
  trailing: { flex: 1, alignItems: "flex-end" },
  title: { flexShrink: 1 },
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.xs,
  },
}));
