import type { LiveActivityContent, LiveActivityEnd, LiveActivityStage } from "@/libs/api/generated";
import { formatTime } from "@/libs/format/dates";
import { joinFacts } from "@/libs/format/text";
import { MINUTE_MS } from "@/libs/time/units";

/** The server applies the same order when it sends an activity by push. */
export function selectCurrentLeg(
  legs: LiveActivityContent[],
  nowMs: number,
): LiveActivityContent | undefined {
  return legs
    .filter((leg) => leg.startsAtMs <= nowMs && nowMs < leg.endsAtMs)
    .sort(
      (a, b) =>
        Number(a.isFinished) - Number(b.isFinished) ||
        a.startsAtMs - b.startsAtMs ||
        a.planId.localeCompare(b.planId),
    )[0];
}

export function selectCurrentStage(
  { stages }: LiveActivityContent,
  nowMs: number,
): LiveActivityStage | undefined {
  return stages.find((stage) => (stage.untilMs ?? Infinity) > nowMs);
}

export function formatActivityTime({ timeMs, utcOffsetMinutes }: LiveActivityEnd): string {
  if (!timeMs) return "--";
  return formatTime(new Date(timeMs + utcOffsetMinutes * MINUTE_MS).toISOString().slice(11, 16));
}

/** A notification cannot count down, so it shows both local times. */
export function formatOngoingNotification(content: LiveActivityContent, nowMs: number) {
  const stage = selectCurrentStage(content, nowMs);
  const formatEnd = (end: LiveActivityEnd) =>
    joinFacts([`${end.airport} ${formatActivityTime(end)}`, end.note]);
  const summary = stage === content.stages[0] ? stage?.summary : "No recent update";
  return {
    title: joinFacts([content.flight, summary, stage?.gate && `Gate ${stage.gate}`]),
    body: joinFacts(
      [formatEnd(content.departure), formatEnd(content.arrival), content.caption],
      "\n",
    ),
  };
}
