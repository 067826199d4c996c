import { useAlertFeed } from "./use-alert-feed";

/** The number on the Alerts tab. */
export function useUnreadAlertCount(): number {
  return useAlertFeed().items?.filter((item) => item.isUnread).length ?? 0;
}
