import { useState } from "react";

import { TripChoice } from "@/components/trips/trip-choice";
import { TripPlaceholder } from "@/components/trips/trip-placeholder";
import { EmptyState } from "@/components/ui/empty-state";
import { SwitchRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { Sheet } from "@/components/ui/sheet";
import { useAccount } from "@/hooks/use-account";
import { useMovePlan } from "@/hooks/use-move-plan";
import { findPlan, findTrip, useTrips } from "@/hooks/use-trips";
import type { PlanRecord } from "@/libs/api/generated";
import { formatCount } from "@/libs/format/text";
import { goBack } from "@/libs/navigation";
import { listLegs } from "@/libs/plans/bookings";
import { canMoveToAnotherTrip } from "@/libs/trips/access";
import type { TripWithPlans } from "@/libs/trips/trip-summary";

import { PlanSummary } from "./plan-summary";

const TITLE = "Move to trip";

interface TargetChoiceProps {
  plan: PlanRecord;
  source: TripWithPlans;
  trips: TripWithPlans[];
}

function TargetChoice({ plan, source, trips }: TargetChoiceProps) {
  const userId = useAccount()?.id;
  const { moveToTrip } = useMovePlan(source);
  const [targetId, setTargetId] = useState<string>();
  const [includesOtherLegs, setIncludesOtherLegs] = useState(true);
  const [isMoving, setIsMoving] = useState(false);
  const targets = trips.filter(({ trip }) => trip.id !== source.trip.id);
  const target = findTrip(targets, targetId);
  const otherLegs = listLegs(plan, source.plans).filter(
    (leg) => leg.id !== plan.id && canMoveToAnotherTrip(leg, source.trip, userId),
  );

  async function movePlans() {
    if (!target) return;
    setIsMoving(true);
    if (await moveToTrip(includesOtherLegs ? [plan, ...otherLegs] : [plan], target)) goBack();
    else setIsMoving(false);
  }

  if (!isMoving && !canMoveToAnotherTrip(plan, source.trip, userId)) {
    return (
      <Sheet title={TITLE}>
        <EmptyState
          icon="lock"
          tone="secondary"
          title="You can’t move this plan"
          message="Only the person who added it, or the trip’s owner, can move it to another trip."
        />
      </Sheet>
    );
  }
  if (targets.length === 0) {
    return (
      <Sheet title={TITLE}>
        <EmptyState
          icon="luggage"
          title="No other trips"
          message="Add another trip first, then move this plan into it."
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={TITLE}
      action={{ label: "Move", onPress: movePlans, isLoading: isMoving, isDisabled: !target }}
    >
      <ListSection>
        <PlanSummary plan={plan} />
        {otherLegs.length > 0 && (
          <SwitchRow
            title={`Also move ${formatCount(otherLegs.length, "other leg")}`}
            subtitle={otherLegs.map(({ title }) => title).join(", ")}
            value={includesOtherLegs}
            onChange={setIncludesOtherLegs}
          />
        )}
      </ListSection>
      <TripChoice title="Move to" trips={targets} selectedId={targetId} onSelect={setTargetId} />
    </Sheet>
  );
}

export function MovePlanSheet({ planId }: { planId: string }) {
  const { trips, status, retry } = useTrips();
  const found = findPlan(trips, planId);
  if (found) return <TargetChoice {...found} trips={trips} />;
  return (
    <Sheet title={TITLE}>
      <TripPlaceholder status={status} onRetry={retry} subject="plan" />
    </Sheet>
  );
}
