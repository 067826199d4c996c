import type { AffectedPlan, PlanRecord, RefundNotice, RefundRule } from "@/libs/api/generated";
import { formatInstantTime } from "@/libs/format/dates";
import { formatDuration } from "@/libs/format/durations";
import { formatMoney } from "@/libs/format/money";
import { MINUTE_MS } from "@/libs/time/units";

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
  us_dot: "US refund rules",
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
  const rule = `Under ${RULE_NAMES[notice.rule]}, for ${describeReason(notice)}.`;
  if (notice.amount && notice.currency) {
    const refundText = notice.reason === "cancellation" ? ", on top of a refund or new flight" : "";
    return {
      title: `You may be entitled to ${formatMoney(notice.amount, notice.currency)}`,
      detail: `${rule} It’s per traveler${refundText}, if the airline was at fault.`,
    };
  }
  return {
    title: "You may be entitled to a refund",
    detail: `${rule} It applies only if you decline to fly and take no voucher.`,
  };
}

function describeReason({ reason, thresholdHours, amount }: RefundNotice): string {
  if (reason === "cancellation") return amount ? "a late cancellation" : "a cancellation";
  return reason === "late_arrival"
    ? `arriving ${thresholdHours} hours or more late`
    : `leaving ${thresholdHours} hours or more early`;
}
