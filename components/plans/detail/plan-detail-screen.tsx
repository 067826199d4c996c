import { StyleSheet, View } from "react-native";

import { AddCreditRow } from "@/components/credits/add-credit-row";
import { PlanDocuments } from "@/components/documents/plan-documents";
import { FlightCard } from "@/components/flights/flight-card";
import { ReviewCard } from "@/components/imports/review-card";
import { PriceWatchCard } from "@/components/price-watch/price-watch-card";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { PlanTypeIcon } from "@/components/ui/icon-circle";
import { DetailScreen } from "@/components/ui/screen";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import { useAccount } from "@/hooks/use-account";
import { useRecord, useRecords } from "@/hooks/use-records";
import type { PlanRecord } from "@/libs/api/generated";
import { listLegs } from "@/libs/plans/bookings";
import { describeOrigin, listPlanDetails, summarizePlan } from "@/libs/plans/describe-plan";
import { hasLegs } from "@/libs/plans/plan-types";
import { SPACING } from "@/libs/theme";
import { canMoveToAnotherTrip } from "@/libs/trips/access";

import { RecordPlaceholder } from "../record-placeholder";
import { DetailList } from "./detail-list";
import { LegList } from "./leg-list";
import { PlanMap } from "./plan-map";
import { PlanMenu } from "./plan-menu";
import { DeadlineTag, ScheduleCard } from "./schedule-card";
import { TicketTiles } from "./ticket-tiles";

export function PlanDetailScreen({ planId }: { planId: string }) {
  const planQuery = useRecord("plans", planId);
  if (planQuery.data) return <PlanDetail plan={planQuery.data} />;
  return (
    <DetailScreen>
      <RecordPlaceholder noun="plan" queries={[planQuery]} />
    </DetailScreen>
  );
}

function PlanHeading({ plan }: { plan: PlanRecord }) {
  return (
    <View style={styles.heading}>
      <PlanTypeIcon type={plan.type} size={52} />
      <View style={styles.headingText}>
        <Text role="heading" variant="subtitle">
          {plan.title}
        </Text>
        <Text variant="callout" color="secondary">
          {summarizePlan(plan)}
        </Text>
      </View>
    </View>
  );
}

function PlanDetail({ plan }: { plan: PlanRecord }) {
  const accountId = useAccount()?.id;
  const { data: trip } = useRecord("trips", plan.tripId);
  const { data: tripPlans = [] } = useRecords("plans", { tripId: plan.tripId });
  const legs = listLegs(plan, tripPlans);
  const isFlight = plan.type === "flight";
  const canMove = trip ? canMoveToAnotherTrip(plan, trip, accountId) : false;
  const details = listPlanDetails(plan, legs);
  const bookingCards = (
    <>
      <PriceWatchCard plan={plan} />
      {isFlight && <DeadlineTag plan={plan} />}
      <DetailList details={details} />
    </>
  );

  return (
    <DetailScreen
      title={isFlight ? plan.title : undefined}
      subtitle={isFlight ? summarizePlan(plan) : undefined}
      actions={<PlanMenu plan={plan} canMove={canMove} />}
    >
      {!isFlight && <PlanHeading plan={plan} />}
      <ReviewCard plan={plan} />
      <View>
        {!isFlight && plan.status === "cancelled" && (
          <Banner
            tone="danger"
            icon="closeCircle"
            title="Cancelled"
            message="It stays here for your records until you delete it."
          />
        )}
        {isFlight ? <FlightCard plan={plan} /> : <ScheduleCard plan={plan} />}
      </View>
      {isFlight && plan.status === "cancelled" && <AddCreditRow flight={plan} />}
      {/* At a gate or on a platform, the ticket comes before the booking's terms. */}
      {hasLegs(plan.type) ? (
        <>
          <TicketTiles plan={plan} />
          <PlanDocuments plan={plan} />
          {details.length > 0 && <SectionHeader title="Booking" />}
          {bookingCards}
        </>
      ) : (
        <>
          {bookingCards}
          <PlanDocuments plan={plan} />
        </>
      )}
      {plan.notes ? (
        <>
          <SectionHeader title="Notes" />
          <Card>
            <Text selectable>{plan.notes}</Text>
          </Card>
        </>
      ) : null}
      <LegList otherLegs={legs.filter(({ id }) => id !== plan.id)} />
      <PlanMap plan={plan} />
      <Text variant="detail" color="secondary" align="center">
        {describeOrigin(plan, trip?.members ?? [], accountId)}
      </Text>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  headingText: { flex: 1 },
});
