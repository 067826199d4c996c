import type { ComponentProps, ReactNode } from "react";
import { Image, useWindowDimensions, View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GateChip } from "@/components/ui/gate-chip";
import { GradientCard } from "@/components/ui/gradient-card";
import { PlanTypeIcon } from "@/components/ui/icon-circle";
import { Tag } from "@/components/ui/tag";
import { Text } from "@/components/ui/text";
import { useIsTextLarge } from "@/hooks/use-is-text-large";
import { createStylesHook } from "@/hooks/use-theme";
import { formatTime } from "@/libs/format/dates";
import { RADII, SPACING } from "@/libs/theme";

// On a shorter screen the third row would push the sign-in link out of view.
const FULL_LAYOUT_HEIGHT = 780;

interface ExampleRowProps {
  type: ComponentProps<typeof PlanTypeIcon>["type"];
  title: string;
  detail: string;
  trailing?: ReactNode;
  style: ViewStyle;
}

function ExampleRow({ type, title, detail, trailing, style }: ExampleRowProps) {
  const styles = useStyles();
  return (
    <View style={[styles.row, style]}>
      <PlanTypeIcon type={type} />
      <View style={styles.rowText}>
        <Text variant="callout" weight="semibold" numberOfLines={1} allowFontScaling={false}>
          {title}
        </Text>
        <Text variant="detail" color="secondary" numberOfLines={1} allowFontScaling={false}>
          {detail}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

export function WelcomeIllustration() {
  const styles = useStyles();
  const isCompact = useWindowDimensions().height < FULL_LAYOUT_HEIGHT;
  // Large text needs the examples' space for the buttons.
  const hasExamples = !useIsTextLarge();
  const topPadding = { paddingTop: useSafeAreaInsets().top + SPACING.md };
  return (
    <GradientCard style={[styles.hero, topPadding, isCompact && styles.compactHero]}>
      <View style={styles.brand}>
        <Image aria-hidden source={require("@/assets/images/mark.png")} style={styles.mark} />
        <Text variant="title" color="onAccent">
          Waylark
        </Text>
      </View>
      {hasExamples && (
        <View
          accessible
          role="img"
          aria-label="An example trip with a flight and a hotel that got cheaper"
          style={styles.rows}
        >
          <ExampleRow
            type="flight"
            title="Boston to Lisbon"
            detail={`On time · ${formatTime("18:30")}`}
            trailing={<GateChip gate="E8" allowFontScaling={false} />}
            style={styles.leftRow}
          />
          <ExampleRow
            type="hotel"
            title="Hotel Mirante"
            detail="Price dropped"
            trailing={<Tag label="€48 back" tone="success" allowFontScaling={false} />}
            style={styles.rightRow}
          />
          {!isCompact && (
            <ExampleRow
              type="restaurant"
              title="Dinner in Alfama"
              detail={`Friday · ${formatTime("20:00")}`}
              style={styles.centerRow}
            />
          )}
        </View>
      )}
    </GradientCard>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  hero: {
    flexGrow: 1,
    justifyContent: "center",
    gap: SPACING.xl,
    paddingBottom: SPACING.xxl,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
    borderBottomLeftRadius: 36,
    borderBottomRightRadius: 36,
  },
  compactHero: { gap: SPACING.md, paddingBottom: SPACING.xl },
  brand: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: SPACING.sm },
  mark: { width: 40, height: 40 },
  rows: { gap: 10 },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    padding: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  rowText: { flex: 1 },
  leftRow: { marginRight: "6%" },
  rightRow: { marginLeft: "6%" },
  centerRow: { marginLeft: "2%", marginRight: "4%" },
}));
