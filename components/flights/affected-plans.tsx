import { router } from "expo-router";

import { Card } from "@/components/ui/card";
import { DetailRow } from "@/components/ui/detail-row";
import { Divider } from "@/components/ui/divider";
import { IconCircle, PLAN_TYPE_ICONS } from "@/components/ui/icon-circle";
import { ListRow } from "@/components/ui/list-row";
import { useRecords } from "@/hooks/use-records";
import type { AffectedPlan, PlanRecord } from "@/libs/api/generated";
import { describeAffectedPlan } from "@/libs/flights/describe-consequences";
import { callNumber, getDialableNumber } from "@/libs/plans/links";
import { PLAN_TYPES } from "@/libs/plans/plan-types";
import { toTimestamp } from "@/libs/time/zones";

interface AffectedPlansProps {
  tripId: string;
  affectedPlans: AffectedPlan[];
}

export function AffectedPlans({ tripId, affectedPlans }: AffectedPlansProps) {
  const { data: plans } = useRecords("plans", { tripId });

  return affectedPlans.map((affected) => {
    const plan = plans?.find(({ id }) => id === affected.planId);
    // A plan that the traveler has since moved or cancelled leaves the list at once.
    const isUnchanged =
      plan?.status === "confirmed" && toTimestamp(plan.startsAt) === toTimestamp(affected.startsAt);
    return isUnchanged && <AffectedPlanCard key={plan.id} plan={plan} affected={affected} />;
  });
}

function AffectedPlanCard({ plan, affected }: { plan: PlanRecord; affected: AffectedPlan }) {
  const { title, detail } = describeAffectedPlan(plan, affected);
  const { confirmationCode, phoneNumber } = plan;
  const dialableNumber = phoneNumber && getDialableNumber(phoneNumber);

  return (
    <Card isPadded={false}>
      <ListRow
        leading={<IconCircle icon={PLAN_TYPE_ICONS[plan.type]} tone="warning" />}
        title={title}
        subtitle={`${plan.title}\n${detail}`}
        onPress={() => router.push(`/plans/${plan.id}`)}
      />
      {(confirmationCode || phoneNumber) && <Divider isInset />}
      {confirmationCode && (
        <DetailRow
          label={`${PLAN_TYPES[plan.type].label} confirmation`}
          value={confirmationCode}
          isCopyable
        />
      )}
      {confirmationCode && phoneNumber && <Divider isInset />}
      {phoneNumber && (
        <DetailRow
          label="Phone"
          value={phoneNumber}
          onPress={dialableNumber ? () => callNumber(dialableNumber) : undefined}
        />
      )}
    </Card>
  );
}
