import { StyleSheet, View } from "react-native";

import { MoneySummary, SummaryFigure } from "@/components/alerts/money-summary";
import { Text } from "@/components/ui/text";
import type { PriceAlertRecord } from "@/libs/api/generated";
import { compareAmounts, formatMoney } from "@/libs/format/money";
import { formatClaimedAmount, ROUTE_LABELS } from "@/libs/price-watch/describe-alert";
import { SPACING } from "@/libs/theme";
import { GRADIENTS } from "@/libs/theme/gradients";

/** The amount of an open or claimed alert, and the prices that it comes from. */
export function ClaimSummary({ alert }: { alert: PriceAlertRecord }) {
  const { currency, originalPrice, fee } = alert;
  const isClaimed = alert.status === "claimed";
  const offerLabel = alert.isEstimate ? "You may get back up to" : "You can get back";
  const hasEarlierClaim = compareAmounts(originalPrice, alert.pricePaid) < 0;

  return (
    <MoneySummary
      gradient={GRADIENTS.green}
      label={isClaimed ? "You got back" : offerLabel}
      headline={
        <View style={styles.headline}>
          <Text variant="hero" color="onAccent" isTabular>
            {isClaimed ? formatClaimedAmount(alert) : formatMoney(alert.recoverable, currency)}
          </Text>
          {!isClaimed && (
            <Text variant="callout" weight="semibold" color="onAccent">
              {ROUTE_LABELS[alert.route]}
            </Text>
          )}
        </View>
      }
    >
      <SummaryFigure
        label={hasEarlierClaim ? "After claims" : "You paid"}
        value={formatMoney(originalPrice, currency)}
      />
      <SummaryFigure
        label={isClaimed ? "Dropped to" : "Now"}
        value={formatMoney(alert.newPrice, currency)}
      />
      {!isClaimed && (
        <SummaryFigure
          label={alert.isEstimate && fee ? "Expected fee" : "Fee"}
          value={fee ? formatMoney(fee, currency) : "Unknown"}
        />
      )}
    </MoneySummary>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: SPACING.sm,
  },
});
