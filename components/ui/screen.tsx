import { createContext, use, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStylesHook } from "@/hooks/use-theme";
import { goBack } from "@/libs/navigation";
import { MIN_TOUCH_SIZE, SPACING } from "@/libs/theme";
import { MAX_TITLE_FONT_SCALE } from "@/libs/theme/typography";

import { ButtonPill, IconButton } from "./icon-button";
import { ScreenBody, type ScreenBodyProps } from "./screen-body";
import { Text } from "./text";

/** Content that every screen shows under its header, such as the offline banner. */
export const SharedBannerContext = createContext<ReactNode>(null);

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
}));
