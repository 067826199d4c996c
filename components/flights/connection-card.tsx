import { router } from "expo-router";

import { Card } from "@/components/ui/card";
import { GateChip } from "@/components/ui/gate-chip";
import { PlanTypeIcon } from "@/components/ui/icon-circle";
import { ListRow } from "@/components/ui/list-row";
import { type FlightProps, useFlightDescription } from "@/hooks/use-flight-description";
import { useFlightStatuses } from "@/hooks/use-flight-statuses";
import { useRecord } from "@/hooks/use-records";
import type { FlightStatusRecord } from "@/libs/api/generated";
import { joinFacts } from "@/libs/format/text";

/** The next leg, from the moment that this one takes off. */
export function ConnectionCard({ status }: { status: FlightStatusRecord }) {
  const { data: plan } = useRecord("plans", status.connectionPlanId);
  const statuses = useFlightStatuses();
  const isUnderway = status.status === "departed" || status.status === "landed";
  if (!plan || !isUnderway || status.isDiverted) return null;

  return (
    <Card isPadded={false}>
      <ConnectionRow plan={plan} status={statuses.get(plan.id)} />
    </Card>
  );
}

function ConnectionRow({ plan, status }: FlightProps) {
  const { sentence, label, gate } = useFlightDescription({ plan, status });
  return (
    <ListRow
      leading={<PlanTypeIcon type="flight" />}
      title={`Next: ${plan.title}`}
      subtitle={joinFacts([sentence, label])}
      trailing={gate && <GateChip gate={gate} />}
      onPress={() => router.push(`/plans/${plan.id}`)}
    />
  );
}
