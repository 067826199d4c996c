import { router } from "expo-router";

import { useNow } from "@/hooks/use-now";
import type { PriceAlertRecord } from "@/libs/api/generated";
import { getAlertStatus, isAlertOpen } from "@/libs/price-watch/alert-status";
import { describeAlert } from "@/libs/price-watch/describe-alert";

import { FeedRow } from "./feed-row";

export function PriceAlertRow({ alert }: { alert: PriceAlertRecord }) {
  const now = useNow();
  const status = getAlertStatus(alert, now);

  return (
    <FeedRow
      {...describeAlert(alert, now)}
      icon={status === "claimed" ? "check" : "trendDown"}
      tone={status === "claimed" || isAlertOpen(alert, now) ? "success" : "secondary"}
      time={alert.createdAt}
      isUnread={status === "new"}
      onPress={() => router.push(`/claims/${alert.id}`)}
    />
  );
}
