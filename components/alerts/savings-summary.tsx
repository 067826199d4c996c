import { router } from "expo-router";
import { StyleSheet } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { useAccount } from "@/hooks/use-account";
import { useNow } from "@/hooks/use-now";
import { useOpenSavings } from "@/hooks/use-open-savings";
import { useRecords } from "@/hooks/use-records";
import { sumUnusedCredits } from "@/libs/credits/credit-status";
import { formatMoney, type Money, sumByCurrency } from "@/libs/format/money";
import { MIN_TOUCH_SIZE } from "@/libs/theme";
import { getToday } from "@/libs/time/days";

import { MoneySummary, SummaryFigure, TotalsHeadline } from "./money-summary";

function formatTotals(totals: Money[]): string {
  return totals.map(({ amount, currency }) => formatMoney(amount, currency)).join(" + ") || "None";
}

/** Shown once there is a watch, an alert or a credit to sum up. */
export function SavingsSummary() {
  const { data: alerts = [] } = useRecords("priceAlerts");
  const { data: credits = [] } = useRecords("travelCredits");
  const { data: watches = [] } = useRecords("priceWatches");
  const savings = [...useOpenSavings().values()];
  const isPro = useAccount()?.tier === "pro";
  const today = getToday(useNow());
  if (alerts.length + credits.length === 0 && !(isPro && watches.length > 0)) return null;

  const claimedTotals = sumByCurrency(
    alerts.flatMap(({ status, claimedAmount, currency }) =>
      status === "claimed" && claimedAmount ? [{ amount: claimedAmount, currency }] : [],
    ),
  );
  const creditText = formatTotals(sumUnusedCredits(credits, today));

  return (
    <MoneySummary
      label={
        savings.some((saving) => saving.isEstimate) ? "Ready to claim, up to" : "Ready to claim"
      }
      headline={<TotalsHeadline totals={sumByCurrency(savings)} emptyText="Nothing right now" />}
    >
      <SummaryFigure label="Claimed so far" value={formatTotals(claimedTotals)} />
      <Touchable
        aria-label={`Unused credit, ${creditText}`}
        onPress={() => router.push("/credits")}
        style={styles.creditLink}
      >
        <SummaryFigure label="Unused credit" value={creditText} />
        <Icon name="chevronRight" color="onAccent" />
      </Touchable>
    </MoneySummary>
  );
}

const styles = StyleSheet.create({
  creditLink: {
    minHeight: MIN_TOUCH_SIZE,
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
  },
});
