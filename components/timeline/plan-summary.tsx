import { PlanTypeIcon } from "@/components/ui/icon-circle";
import { ListRow } from "@/components/ui/list-row";
import type { PlanRecord } from "@/libs/api/generated";
import { formatDay, formatTime } from "@/libs/format/dates";
import { type Fact, joinFacts } from "@/libs/format/text";

interface PlanSummaryProps {
  plan: PlanRecord;
  /** Shown on a second line, under the day and time. */
  extraFacts?: Fact[];
  onPress?: () => void;
}

/** A plan outside its timeline, where the day is not given by a header. */
export function PlanSummary({ plan, extraFacts = [], onPress }: PlanSummaryProps) {
  const schedule = joinFacts([
    plan.status === "cancelled" && "Cancelled",
    formatDay(plan.date, "weekday"),
    plan.startTime && formatTime(plan.startTime),
  ]);
  return (
    <ListRow
      leading={<PlanTypeIcon type={plan.type} />}
      title={plan.title}
      subtitle={joinFacts([schedule, joinFacts(extraFacts)], "\n")}
      onPress={onPress}
    />
  );
}
