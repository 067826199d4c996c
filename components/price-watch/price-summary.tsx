import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Tag } from "@/components/ui/tag";
import { Text } from "@/components/ui/text";
import { useNow } from "@/hooks/use-now";
import { useRecords } from "@/hooks/use-records";
import type { PlanRecord, PriceAlertRecord, PriceWatchRecord } from "@/libs/api/generated";
import { formatDay } from "@/libs/format/dates";
import { formatAge } from "@/libs/format/durations";
import { compareAmounts, formatMoney, subtractAmounts } from "@/libs/format/money";
import { findPricedLeg } from "@/libs/plans/bookings";
import { isAlertOpen } from "@/libs/price-watch/alert-status";
import { formatRecoverable } from "@/libs/price-watch/describe-alert";
import { SPACING } from "@/libs/theme";

import { PriceChart } from "./price-chart";

const MATCH_LABELS: Partial<Record<PlanRecord["type"], string>> = {
  flight: "Same flights and fare",
  hotel: "Same room and rate",
  car: "Same car class",
};

function describeDifference(price: string, baselinePrice: string, currency: string): string {
  const comparison = compareAmounts(price, baselinePrice);
  if (comparison === 0) return "No change";
  return comparison < 0
    ? `${formatMoney(subtractAmounts(baselinePrice, price), currency)} less`
    : `${formatMoney(subtractAmounts(price, baselinePrice), currency)} more`;
}

function getClaimLabel(alert: PriceAlertRecord): string {
  const amount = formatRecoverable(alert);
  return alert.route === "rebook" ? `See how to save ${amount}` : `See how to get ${amount} back`;
}

interface PriceSummaryProps {
  /** The confirmed plans of the booking. */
  legs: PlanRecord[];
  type: PlanRecord["type"];
  watch: PriceWatchRecord;
}

/** The price-watch card of a booking that has a current price. */
export function PriceSummary({ legs, type, watch }: PriceSummaryProps) {
  const now = useNow();
  const { data: alerts = [] } = useRecords("priceAlerts");
  const { currentPrice, baselinePrice, currency, checkedAt, history, noClaimReason } = watch;
  if (!currentPrice || !baselinePrice || !currency || !checkedAt) return null;

  const latestAlert = alerts.find((alert) => alert.id === watch.latestAlertId);
  const openAlert = latestAlert && isAlertOpen(latestAlert, now) ? latestAlert : undefined;
  const tone = openAlert ? "success" : "action";
  const pricePaid = findPricedLeg(legs)?.pricePaid ?? baselinePrice;
  const baselineLabel = compareAmounts(baselinePrice, pricePaid) < 0 ? "After claims" : "You paid";
  const baselineText = `${baselineLabel} ${formatMoney(baselinePrice, currency)}`;
  const chartStart = history.length > 1 ? history[0] : undefined;

  return (
    <Card style={styles.card}>
      <View style={styles.spreadRow}>
        <Text role="heading" variant="label" color="secondary">
          Price watch
        </Text>
        <Tag label={MATCH_LABELS[type] ?? ""} icon="check" tone={tone} />
      </View>
      <View accessible style={styles.priceRow}>
        <Text variant="title" isTabular>
          {formatMoney(currentPrice, currency)}
        </Text>
        <Text variant="callout" weight="semibold" color={openAlert ? "success" : "secondary"}>
          {describeDifference(currentPrice, baselinePrice, currency)}
        </Text>
        {chartStart && (
          <Text variant="detail" color="secondary" align="right" style={styles.baseline}>
            {baselineText}
          </Text>
        )}
      </View>
      {chartStart && <PriceChart {...{ history, baselinePrice, currency, tone }} />}
      <View style={styles.spreadRow}>
        <Text variant="detail" color="secondary">
          {chartStart ? formatDay(chartStart.date) : baselineText}
        </Text>
        <Text variant="detail" color="secondary">
          Checked {formatAge(checkedAt, now)}
        </Text>
      </View>
      {noClaimReason ? (
        <View style={styles.reason}>
          <Icon name="info" size={18} color="secondary" />
          <Text variant="callout" color="secondary" style={styles.reasonText}>
            {noClaimReason}
          </Text>
        </View>
      ) : null}
      {openAlert && (
        <Button
          label={getClaimLabel(openAlert)}
          onPress={() => router.push(`/claims/${openAlert.id}`)}
          style={styles.button}
        />
      )}
      {latestAlert?.resolvedAt && (
        <Button
          variant="secondary"
          label={latestAlert.status === "claimed" ? "See your claim" : "See the last price drop"}
          onPress={() => router.push(`/claims/${latestAlert.id}`)}
          style={styles.button}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  spreadRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.xs,
  },
  priceRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: SPACING.sm,
  },
  baseline: { flexGrow: 1 },
  reason: { flexDirection: "row", gap: SPACING.sm, marginTop: 6 },
  reasonText: { flex: 1 },
  button: { marginTop: 6 },
});
