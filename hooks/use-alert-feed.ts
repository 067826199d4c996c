import { useMemo } from "react";

import { listFeedItems } from "@/libs/alerts/feed";

import { useNow } from "./use-now";
import { useRecords } from "./use-records";

/** Price alerts, flight events and notices as one list. `items` is undefined until all are read. */
export function useAlertFeed() {
  const alertsQuery = useRecords("priceAlerts");
  const eventsQuery = useRecords("flightEvents");
  const noticesQuery = useRecords("notices");
  const queries = [alertsQuery, eventsQuery, noticesQuery];
  const [priceAlerts, flightEvents, notices] = [
    alertsQuery.data,
    eventsQuery.data,
    noticesQuery.data,
  ];
  const now = useNow();

  const items = useMemo(
    () =>
      priceAlerts &&
      flightEvents &&
      notices &&
      listFeedItems({ priceAlerts, flightEvents, notices }, now),
    [priceAlerts, flightEvents, notices, now],
  );
  return {
    items,
    isError: queries.some((query) => query.isError),
    refetch: () => queries.forEach((query) => void query.refetch()),
  };
}
