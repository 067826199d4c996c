import { View } from "react-native";

import { FlightEventRow } from "@/components/flights/flight-event-row";
import { NoticeRow } from "@/components/notices/notice-row";
import { Divider } from "@/components/ui/divider";
import { SectionHeader } from "@/components/ui/section-header";
import { createStylesHook } from "@/hooks/use-theme";
import type { FeedEntry } from "@/libs/alerts/feed";
import { RADII, SPACING } from "@/libs/theme";

import { PriceAlertRow } from "./price-alert-row";

/** A day's rows are separate list cells that together draw one card. */
export function FeedEntryRow({ entry }: { entry: FeedEntry }) {
  const styles = useStyles();
  if (entry.kind === "heading") {
    return (
      <View style={styles.heading}>
        <SectionHeader title={entry.title} isCompact />
      </View>
    );
  }

  return (
    <View style={[styles.row, entry.isFirst && styles.firstRow, entry.isLast && styles.lastRow]}>
      {!entry.isFirst && <Divider isInset />}
      {entry.kind === "savings" && <PriceAlertRow alert={entry.record} />}
      {entry.kind === "flights" && <FlightEventRow event={entry.record} />}
      {/* The key keeps a recycled cell from inheriting another notice's pending action. */}
      {entry.kind === "notices" && <NoticeRow key={entry.id} notice={entry.record} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  heading: { paddingBottom: SPACING.sm },
  row: { backgroundColor: colors.card },
  firstRow: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastRow: {
    marginBottom: SPACING.md,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
