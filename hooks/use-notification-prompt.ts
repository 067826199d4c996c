import { useEffect, useEffectEvent } from "react";

import type { Account, PlanRecord } from "@/libs/api/generated";

import { useAccount } from "./use-account";
import { useNotificationPermission } from "./use-notification-permission";
import { useNow } from "./use-now";
import { useRecords } from "./use-records";
import { useServices } from "./use-services";
import { useStoredValue } from "./use-stored-value";

/** Names the alerts that the traveler's upcoming plans can cause, or undefined when none can. */
function describeAlerts(plans: PlanRecord[], account: Account, now: Date): string | undefined {
  const upcomingPlans = plans.filter(
    (plan) => plan.status === "confirmed" && new Date(plan.endsAt) > now,
  );
  if (upcomingPlans.some((plan) => plan.type === "flight")) {
    return "We’ll tell you right away if your flight is delayed, cancelled or changes gate.";
  }
  if (
    account.tier === "pro" &&
    upcomingPlans.some((plan) => plan.pricePaid ?? plan.freeCancelUntil)
  ) {
    return "We’ll tell you when a price drops or free cancellation is about to end.";
  }
  return undefined;
}

/** Asks once per phone, when there is first something to alert about. The banner asks after that. */
export function useNotificationPrompt(): void {
  const { dialogs } = useServices();
  const account = useAccount();
  const now = useNow();
  const { data: plans } = useRecords("plans");
  const { permission, requestPermission } = useNotificationPermission();
  const [hasAsked, setHasAsked, isLoaded] = useStoredValue("hasAskedToNotify", false, "device");

  const canAsk = isLoaded && !hasAsked && permission === "undetermined";
  const message = canAsk && plans && account ? describeAlerts(plans, account, now) : undefined;
  const shouldAsk = message !== undefined;

  // iOS shows its own prompt only once, so it is kept for a traveler who has agreed.
  const askPermission = useEffectEvent(async () => {
    await setHasAsked(true);
    const isConfirmed = await dialogs.confirm({
      title: "Turn on alerts?",
      message,
      confirmLabel: "Continue",
      cancelLabel: "Not now",
    });
    if (isConfirmed) await requestPermission();
  });

  useEffect(() => {
    if (shouldAsk) void askPermission();
  }, [shouldAsk]);
}
