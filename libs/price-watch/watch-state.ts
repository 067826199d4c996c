import type { PlanRecord, PriceWatchRecord } from "@/libs/api/generated";
import { compareAmounts } from "@/libs/format/money";

export const WATCHED_TYPES: PlanRecord["type"][] = ["flight", "hotel", "car"];

export type InactiveWatchState =
  "upgrade" | "paused" | "unavailable" | "noPrice" | "suggestion" | "waiting" | "noMatch" | "ended";

export type WatchState = InactiveWatchState | "priced" | "hidden";

interface WatchStateInput {
  plan: PlanRecord;
  /** The confirmed plans of the booking that `plan` belongs to. */
  legs: PlanRecord[];
  watch: PriceWatchRecord | undefined;
  accountId: string;
  isPro: boolean;
  isFeedAvailable: boolean;
  now: Date;
}

/** An assistant's plan without a confirmation code is an idea, not a booking. */
export function isSuggestion(legs: PlanRecord[]): boolean {
  return legs.every((leg) => leg.source === "assistant" && !leg.confirmationCode);
}

export function getWatchState(input: WatchStateInput): WatchState {
  const { plan, legs, watch, isPro, now } = input;
  if (!WATCHED_TYPES.includes(plan.type) || plan.createdBy !== input.accountId) return "hidden";

  const hasStarted = legs.some((leg) => Date.parse(leg.startsAt) <= now.getTime());
  if (hasStarted || plan.status === "cancelled") return watch && isPro ? "ended" : "hidden";
  // An upgrade is not offered for a feature that the server lacks.
  if (!input.isFeedAvailable) return isPro ? "unavailable" : "hidden";
  if (!isPro) return watch?.status === "paused" ? "paused" : "upgrade";
  if (isSuggestion(legs)) return "suggestion";

  const hasPrice = legs.some(({ pricePaid }) => pricePaid && compareAmounts(pricePaid, "0") > 0);
  if (!hasPrice && watch?.status !== "watching") return "noPrice";
  if (watch?.status !== "watching" || !watch.checkedAt) return "waiting";
  return watch.currentPrice ? "priced" : "noMatch";
}
