import type { AffectedPlan, PlanRecord, RefundNotice, RefundRule } from "@/libs/api/generated";
import { formatInstantTime } from "@/libs/format/dates";
import { formatDuration } from "@/libs/format/durations";
import { formatMoney } from "@/libs/format/money";

import { MINUTE_MS } from "./flight-ends";

interface Consequence {
  title: string;
  detail: string;
}

const PLAN_NOUNS: Record<PlanRecord["type"], string> = {
  flight: "connection",
  train: "train",
  car: "car pickup",
  hotel: "check-in",
  restaurant: "reservation",
  activity: "activity",
};

const RULE_NAMES: Record<RefundRule, string> = {
  us_dot: "US Department of Transportation rules",
  eu261: "EU261",
  uk261: "UK261",
};

export function describeAffectedPlan(plan: PlanRecord, affected: AffectedPlan): Consequence {
  const title = `This puts your ${PLAN_NOUNS[plan.type]} at risk`;
  const booking = `Booked for ${formatInstantTime(plan.startsAt, plan.timezone)}`;
  const { marginMinutes } = affected;
  if (typeof marginMinutes !== "number") return { title, detail: booking };
  if (marginMinutes === 0) return { title, detail: `${booking}, just as you land` };
  const margin = formatDuration(Math.abs(marginMinutes) * MINUTE_MS);
  const order = marginMinutes > 0 ? "after" : "before";
  return { title, detail: `${booking}, ${margin} ${order} you land` };
}

export function describeRefundNotice(notice: RefundNotice): Consequence {
  const condition = `Under ${RULE_NAMES[notice.rule]}, when a flight ${describeReason(notice)}`;
  if (notice.amount && notice.currency) {
    const refundText = notice.reason === "cancellation" ? " and a refund" : "";
    return {
      title: `You may be entitled to ${formatMoney(notice.amount, notice.currency)}${refundText}`,
      detail: `${condition}, unless the cause was outside the airline’s control. It’s per traveler: claim it from the airline.`,
    };
  }
  return {
    title: "You may be entitled to a refund",
    detail: `${condition} and you choose not to travel. Ask for it before you accept another flight or a voucher.`,
  };
}

function describeReason({ reason, thresholdHours, amount }: RefundNotice): string {
  if (reason === "cancellation") return amount ? "is cancelled at short notice" : "is cancelled";
  return reason === "late_arrival"
    ? `arrives ${thresholdHours} hours or more late`
    : `leaves ${thresholdHours} hours or more early`;
}
