import { useMemo } from "react";

import { isAlertOpen } from "@/libs/price-watch/alert-status";

import { useNow } from "./use-now";
import { useRecords } from "./use-records";

export interface OpenSaving {
  alertId: string;
  tripId: string;
  amount: string;
  currency: string;
  /** True when `amount` is an upper bound. */
  isEstimate: boolean;
}

/** The savings that can be claimed now, by the id of each booking's first plan. */
export function useOpenSavings(): Map<string, OpenSaving> {
  const { data: alerts = [] } = useRecords("priceAlerts");
  const now = useNow();

  return useMemo(
    () =>
      new Map(
        alerts
          .filter((alert) => isAlertOpen(alert, now))
          .map(({ id, planId, tripId, recoverable, currency, isEstimate }) => [
            planId,
            { alertId: id, tripId, amount: recoverable, currency, isEstimate },
          ]),
      ),
    [alerts, now],
  );
}
