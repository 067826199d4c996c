import { createContext, use, type ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStylesHook } from "@/hooks/use-theme";
import { goBack } from "@/libs/navigation";
import { MIN_TOUCH_SIZE, SPACING } from "@/libs/theme";
import { MAX_TITLE_FONT_SCALE } from "@/libs/theme/typography";

import { FLOATING_BUTTON_SIZE } from "./floating-add-button";
import { ButtonPill, IconButton } from "./icon-button";
import { Text } from "./text";

/** Content that every screen shows under its header, such as the offline banner. */
export const SharedBannerContext = createContext<ReactNode>(null);

/** Returns the content container padding that keeps a list clear of the tab bar and floating button. */
export function useContentPadding({ hasFloatingButton = false } = {}): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  const buttonClearance = hasFloatingButton ? FLOATING_BUTTON_SIZE + SPACING.sm : 0;
  return { paddingHorizontal: SPACING.lg, paddingBottom: bottom + SPACING.xl + buttonClearance };
}

interface ScreenBodyProps {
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

interface ScreenProps extends ScreenBodyProps {
  /** `IconButton` and `MenuButton` elements; the header draws the pill around them. */
  actions?: ReactNode;
  banner?: ReactNode;
}

function ScreenFrame({
  heading,
  actions,
  banner,
  ...bodyProps
}: ScreenProps & { heading: ReactNode }) {
  const styles = useStyles();
  const sharedBanner = use(SharedBannerContext);
  const topPadding = { paddingTop: Math.max(useSafeAreaInsets().top, SPACING.md) };

  return (
    <View style={[styles.screen, topPadding]}>
      <View style={styles.header}>
        {heading}
        {actions ? <ButtonPill>{actions}</ButtonPill> : null}
      </View>
      <View style={styles.banners}>
        {sharedBanner}
        {banner}
      </View>
      <ScreenBody {...bodyProps} />
    </View>
  );
}

/** The root screen of a tab, with a large title. */
export function TabScreen({ title, ...props }: ScreenProps & { title: string }) {
  const styles = useStyles();
  const heading = (
    <Text role="heading" variant="largeTitle" numberOfLines={1} style={styles.fill}>
      {title}
    </Text>
  );
  return <ScreenFrame heading={heading} {...props} />;
}

interface DetailScreenProps extends ScreenProps {
  title?: string;
  subtitle?: string;
}

/** A pushed screen, with a back button. */
export function DetailScreen({ title, subtitle, ...props }: DetailScreenProps) {
  const styles = useStyles();
  const heading = (
    <>
      <ButtonPill>
        <IconButton icon="chevronLeft" label="Back" size={26} onPress={goBack} />
      </ButtonPill>
      <View style={styles.fill}>
        {title ? (
          <Text
            role="heading"
            variant="headline"
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            numberOfLines={1}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text
            variant="detail"
            color="secondary"
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            numberOfLines={1}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
    </>
  );
  return <ScreenFrame heading={heading} {...props} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  header: {
    minHeight: MIN_TOUCH_SIZE + SPACING.lg,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  banners: { paddingHorizontal: SPACING.lg },
  content: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.xs },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
  },
}));
