import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { IconCircle } from "@/components/ui/icon-circle";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useNow } from "@/hooks/use-now";
import type { TravelCreditRecord } from "@/libs/api/generated";
import { getBalance, getCreditStatus } from "@/libs/credits/credit-status";
import { formatDay } from "@/libs/format/dates";
import { compareAmounts, formatMoney } from "@/libs/format/money";
import { formatCount } from "@/libs/format/text";
import { countDaysBetween, getToday } from "@/libs/time/days";

const EXPIRY_WARNING_DAYS = 30;

function describeExpiry(credit: TravelCreditRecord, today: string) {
  if (getCreditStatus(credit, today) === "used") return { text: "Used" };
  if (!credit.expiresOn) return { text: "Add the expiry date" };
  const dayCount = countDaysBetween(today, credit.expiresOn);
  if (dayCount < 0) return { text: `Expired ${formatDay(credit.expiresOn, "year")}` };
  if (dayCount > EXPIRY_WARNING_DAYS)
    return { text: `Expires ${formatDay(credit.expiresOn, "year")}` };
  const text = dayCount === 0 ? "Expires today" : `Expires in ${formatCount(dayCount, "day")}`;
  return { text, isUrgent: true };
}

export function CreditRow({ credit }: { credit: TravelCreditRecord }) {
  const today = getToday(useNow());
  const status = getCreditStatus(credit, today);
  const expiry = describeExpiry(credit, today);
  const isPartlyUsed = status !== "used" && compareAmounts(credit.usedAmount, "0") > 0;

  return (
    <ListRow
      title={credit.airlineName}
      leading={<IconCircle icon="ticket" tone={status === "unused" ? "flight" : "secondary"} />}
      subtitle={
        <Text variant="detail" color={expiry.isUrgent ? "warning" : "secondary"}>
          {expiry.text}
        </Text>
      }
      trailing={
        <View style={styles.amounts}>
          <Text variant="headline" color={status === "unused" ? "text" : "secondary"} isTabular>
            {formatMoney(status === "used" ? credit.amount : getBalance(credit), credit.currency)}
          </Text>
          {isPartlyUsed && (
            <Text variant="detail" color="secondary" isTabular>
              of {formatMoney(credit.amount, credit.currency)}
            </Text>
          )}
        </View>
      }
      hasChevron
      onPress={() => router.push(`/sheets/credit?creditId=${credit.id}`)}
    />
  );
}

const styles = StyleSheet.create({
  amounts: { alignItems: "flex-end" },
});
