import { useMutation } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useRef } from "react";

import { setLocalReminders } from "@/libs/api/generated";
import {
  listLocalReminders,
  type LocalReminder,
  replaceScheduledReminders,
} from "@/libs/price-watch/local-reminders";

import { useAccount } from "./use-account";
import { useNotificationPermission } from "./use-notification-permission";
import { useNow } from "./use-now";
import { useRecords } from "./use-records";
import { useServices } from "./use-services";
import { useStoredValue } from "./use-stored-value";
import { useSyncStatus } from "./use-sync-status";

/** The reminders that this phone should show. Undefined until all inputs are read. */
function useExpectedReminders(now: Date): LocalReminder[] | undefined {
  const account = useAccount();
  const { permission } = useNotificationPermission();
  const { data: plans } = useRecords("plans");

  if (!account || !permission || !plans) return undefined;
  const isMuted = account.mutedPushCategories.includes("reminders");
  const isEnabled = account.tier === "pro" && permission === "granted" && !isMuted;
  return isEnabled ? listLocalReminders(plans, account.id, now) : [];
}

/**
 * Schedules cancellation reminders on the phone, so that they arrive offline too, and reports them
 * to the server, which then sends this phone no push for them.
 */
export function useLocalReminders(): void {
  const { notifications } = useServices();
  const { isOnline } = useSyncStatus();
  const now = useNow();
  const reminders = useExpectedReminders(now);
  const [hasReported, setHasReported, isLoaded] = useStoredValue("hasReportedReminders", false);
  const appliedKey = useRef<string>(undefined);

  const { mutate: applyReminders } = useMutation({
    // One run at a time, so that an older list never overwrites a newer one.
    scope: { id: "localReminders" },
    networkMode: "always",
    async mutationFn(expectedReminders: LocalReminder[]) {
      const items = await replaceScheduledReminders(notifications, expectedReminders, new Date());
      if (!isOnline || (items.length === 0 && !hasReported)) return;
      await setHasReported(true);
      await setLocalReminders({ body: { reminders: items }, throwOnError: true });
      if (items.length === 0) await setHasReported(false);
    },
    onError() {
      appliedKey.current = undefined;
    },
  });

  const key = reminders && isLoaded ? JSON.stringify({ reminders, isOnline }) : undefined;
  const applyExpectedReminders = useEffectEvent(() => reminders && applyReminders(reminders));
  // `now` is a dependency so that a failed run is retried each minute.
  useEffect(() => {
    if (key === undefined || key === appliedKey.current) return;
    appliedKey.current = key;
    applyExpectedReminders();
  }, [key, now]);
}
