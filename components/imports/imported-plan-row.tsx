import { router } from "expo-router";

import { PlanTypeIcon } from "@/components/ui/icon-circle";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useRecord } from "@/hooks/use-records";
import type { PlanRecord } from "@/libs/api/generated";
import { formatDay, formatTime } from "@/libs/format/dates";
import { listReviewLabels } from "@/libs/imports/review-fields";

export function ImportedPlanRow({ plan }: { plan: PlanRecord }) {
  const { data: trip } = useRecord("trips", plan.tripId);
  const reviewLabels = listReviewLabels(plan);
  const details = [
    plan.status === "cancelled" && "Cancelled",
    formatDay(plan.date, "weekday"),
    plan.startTime && formatTime(plan.startTime),
    trip?.name,
  ];

  return (
    <ListRow
      leading={<PlanTypeIcon type={plan.type} />}
      title={plan.title}
      subtitle={
        <>
          <Text variant="detail" color="secondary">
            {details.filter(Boolean).join(" · ")}
          </Text>
          {reviewLabels.length > 0 && (
            <Text variant="detail" color="warning" weight="semibold">
              Check {reviewLabels.join(", ").toLowerCase()}
            </Text>
          )}
        </>
      }
      onPress={() => router.push(`/plans/${plan.id}`)}
    />
  );
}
