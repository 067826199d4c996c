import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/card";
import { GateChip } from "@/components/ui/gate-chip";
import { PlanTypeIcon } from "@/components/ui/icon-circle";
import { Text } from "@/components/ui/text";
import { useFlightStatuses } from "@/hooks/use-flight-statuses";
import { useIsTextLarge } from "@/hooks/use-is-text-large";
import type { PlanRecord } from "@/libs/api/generated";
import { joinFacts } from "@/libs/format/text";
import { SPACING } from "@/libs/theme";
import { describeNextEvent, findNextEvent } from "@/libs/trips/next-plan";

export function NextPlanCard({ plans, now }: { plans: PlanRecord[]; now: Date }) {
  const statuses = useFlightStatuses();
  const isGateBelow = useIsTextLarge();
  const event = findNextEvent(plans, statuses, now);
  if (!event) return null;

  const { plan } = event;
  const { text, tone, gate } = describeNextEvent(event, statuses, now);
  const gateChip = gate ? <GateChip gate={gate} /> : null;
  return (
    <Card
      aria-label={joinFacts([`Next: ${plan.title}`, text, gate && `gate ${gate}`], ", ")}
      onPress={() => router.push(`/plans/${plan.id}`)}
      style={styles.card}
    >
      <PlanTypeIcon type={plan.type} />
      <View style={styles.text}>
        <Text variant="rowTitle" numberOfLines={2}>
          {plan.title}
        </Text>
        <Text variant="detail" color={tone} weight={tone === "secondary" ? "regular" : "semibold"}>
          {/* Beside a gate, the line would wrap in the middle of a duration. */}
          {gate ? text.replace(" · ", "\n") : text}
        </Text>
        {isGateBelow && gateChip && <View style={styles.gateBelow}>{gateChip}</View>}
      </View>
      {!isGateBelow && gateChip}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    marginHorizontal: 14,
    marginBottom: 14,
    padding: SPACING.md,
  },
  text: { flex: 1 },
  gateBelow: { flexDirection: "row", marginTop: SPACING.xs },
});
