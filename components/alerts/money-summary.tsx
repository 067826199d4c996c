import { Fragment, type ReactNode } from "react";
import { View } from "react-native";

import { GradientCard } from "@/components/ui/gradient-card";
import { Text } from "@/components/ui/text";
import { createStylesHook } from "@/hooks/use-theme";
import { formatMoney, type Money } from "@/libs/format/money";
import { SPACING } from "@/libs/theme";
import type { Gradient } from "@/libs/theme/gradients";

interface MoneySummaryProps {
  gradient?: Gradient;
  label: string;
  headline: ReactNode;
  /** `SummaryFigure` elements, under a divider. */
  children?: ReactNode;
}

export function MoneySummary({ gradient, label, headline, children }: MoneySummaryProps) {
  const styles = useStyles();
  return (
    <GradientCard gradient={gradient}>
      <View accessible>
        <Text variant="detail" weight="semibold" color="onAccent">
          {label}
        </Text>
        {headline}
      </View>
      {children ? <View style={styles.figures}>{children}</View> : null}
    </GradientCard>
  );
}

/** Amounts in different currencies are listed, never added. */
export function TotalsHeadline({ totals, emptyText }: { totals: Money[]; emptyText: string }) {
  const variant = totals.length === 0 ? "title" : "largeTitle";
  return (
    <Text variant={variant} color="onAccent" isTabular>
      {totals.length === 0 && emptyText}
      {totals.map(({ amount, currency }, index) => (
        <Fragment key={currency}>
          {index > 0 && (
            <Text variant={variant} weight="regular" color="onAccent">
              {index === totals.length - 1 ? " and " : ", "}
            </Text>
          )}
          {formatMoney(amount, currency)}
        </Fragment>
      ))}
    </Text>
  );
}

export function SummaryFigure({ label, value }: { label: string; value: string }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.figure}>
      <Text variant="caption" weight="medium" color="onAccent">
        {label}
      </Text>
      <Text variant="headline" weight="bold" color="onAccent" isTabular>
        {value}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACING.sm,
    marginTop: SPACING.md,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.accentOverlay,
  },
  figure: { flexGrow: 1, flexShrink: 1, gap: 1 },
}));
