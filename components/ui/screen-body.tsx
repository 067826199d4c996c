import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStylesHook } from "@/hooks/use-theme";
import { SPACING } from "@/libs/theme";

import { FLOATING_BUTTON_SIZE } from "./floating-add-button";

/** Returns the content container padding that keeps a list clear of the tab bar and floating button. */
export function useContentPadding({ hasFloatingButton = false } = {}): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  const buttonClearance = hasFloatingButton ? FLOATING_BUTTON_SIZE + SPACING.sm : 0;
  return { paddingHorizontal: SPACING.lg, paddingBottom: bottom + SPACING.xl + buttonClearance };
}

export interface ScreenBodyProps {
  children: ReactNode;
  /** False when `children` is its own list; pad that list with `useContentPadding`. */
  isScrollable?: boolean;
  /** Pinned under the content, for the main actions. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
}

export function ScreenBody({
  children,
  isScrollable = true,
  footer,
  floatingButton,
}: ScreenBodyProps) {
  const styles = useStyles();
  const contentPadding = useContentPadding({ hasFloatingButton: Boolean(floatingButton) });
  const footerPadding = { paddingBottom: Math.max(useSafeAreaInsets().bottom, SPACING.lg) };

  return (
    <>
      {isScrollable ? (
        <KeyboardAwareScrollView
          // Leaves room for the hint or error under the focused field.
          bottomOffset={56}
          keyboardShouldPersistTaps="handled"
          // The number pads of iOS have no key that closes them.
          keyboardDismissMode="interactive"
          style={styles.fill}
          contentContainerStyle={[styles.content, contentPadding]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? <View style={[styles.footer, footerPadding]}>{footer}</View> : null}
      {floatingButton}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.xs },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
  },
}));
