import type { PlanRecord } from "@/libs/api/generated";
import { formatDay } from "@/libs/format/dates";
import { formatMoney } from "@/libs/format/money";
import type { Tone } from "@/libs/theme";
import type { IconName } from "@/libs/theme/icons";
import { DAY_MS } from "@/libs/time/units";
import { toLocalTime } from "@/libs/time/zones";

const URGENT_DEADLINE_MS = 7 * DAY_MS;

export interface TagContent {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export interface Saving {
  amount: string;
  currency: string;
  isEstimate: boolean;
}

export const REVIEW_TAG: TagContent = { label: "Check details", tone: "warning" };

export function getSavingTag({ amount, currency, isEstimate }: Saving): TagContent {
  const label = `${isEstimate ? "Up to " : ""}${formatMoney(amount, currency)} to claim`;
  return { label, tone: "success", icon: "trendDown" };
}

/** Returns the free-cancellation deadline in the plan's zone, until that deadline passes. */
export function getOpenDeadline(plan: PlanRecord, now: Date) {
  if (!plan.freeCancelUntil || plan.status === "cancelled") return undefined;
  const remainingMs = Date.parse(plan.freeCancelUntil) - now.getTime();
  if (remainingMs <= 0) return undefined;
  const isUrgent = remainingMs < URGENT_DEADLINE_MS;
  return { ...toLocalTime(plan.freeCancelUntil, plan.timezone), remainingMs, isUrgent };
}

export function getDeadlineTag(plan: PlanRecord, now: Date): TagContent | undefined {
  const deadline = getOpenDeadline(plan, now);
  if (!deadline) return undefined;
  return {
    label: `Free cancellation ends ${formatDay(deadline.date)}`,
    tone: deadline.isUrgent ? "warning" : "secondary",
  };
}
