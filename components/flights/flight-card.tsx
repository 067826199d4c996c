import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/card";
import { useFlightStatuses } from "@/hooks/use-flight-statuses";
import type { PlanRecord } from "@/libs/api/generated";
import { SPACING } from "@/libs/theme";

import { AffectedPlans } from "./affected-plans";
import { ConnectionCard } from "./connection-card";
import { DelayRiskCard } from "./delay-risk-card";
import { FlightBanner } from "./flight-banner";
import { FlightRoute } from "./flight-route";
import { RefundNoticeCard } from "./refund-notice-card";
import { TrackingNote } from "./tracking-note";

/** The top of a flight's Plan Detail. Each part that shows the time runs its own clock. */
export function FlightCard({ plan }: { plan: PlanRecord }) {
  const trackedStatus = useFlightStatuses().get(plan.id);
  // A booking that was cancelled offline keeps its status until the next sync.
  const status = plan.status === "cancelled" ? undefined : trackedStatus;

  return (
    <View style={styles.column}>
      <Card isPadded={false}>
        <FlightBanner plan={plan} status={status} />
        <FlightRoute plan={plan} status={status} />
        <TrackingNote plan={plan} status={status} />
      </Card>
      {status && <AffectedPlans tripId={plan.tripId} affectedPlans={status.affectedPlans} />}
      {status && <ConnectionCard status={status} />}
      {status?.refundNotices.map((notice) => (
        <RefundNoticeCard key={notice.rule} notice={notice} />
      ))}
      <DelayRiskCard plan={plan} status={status} />
    </View>
  );
}

const styles = StyleSheet.create({ column: { gap: SPACING.md } });
