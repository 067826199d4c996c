import { useRecords } from "./use-records";

/** The number on the Alerts tab. */
export function useUnreadAlertCount(): number {
  const { data: notices = [] } = useRecords("notices");
  const { data: flightEvents = [] } = useRecords("flightEvents");
  const { data: priceAlerts = [] } = useRecords("priceAlerts");

  const unreadItems = [...notices, ...flightEvents].filter((item) => !item.readAt);
  const newPriceAlerts = priceAlerts.filter((alert) => alert.status === "new");
  return unreadItems.length + newPriceAlerts.length;
}
