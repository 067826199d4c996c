import { router } from "expo-router";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { IconCircle } from "@/components/ui/icon-circle";
import { ListRow } from "@/components/ui/list-row";
import { Tag } from "@/components/ui/tag";
import { Text } from "@/components/ui/text";
import { useAccount } from "@/hooks/use-account";
import { useCapabilities } from "@/hooks/use-capabilities";
import { type FlightProps, useFlightDescription } from "@/hooks/use-flight-description";
import { createStylesHook, useTheme } from "@/hooks/use-theme";
import type { FlightState } from "@/libs/flights/describe-flight";
import { RADII, SPACING } from "@/libs/theme";

/** Once a delay is reported or boarding starts, the live status says more than history does. */
const PREDICTABLE_STATES: FlightState[] = ["scheduled", "onTime", "gateChanged"];
const RISK_LEVELS = [
  { minPercent: 30, tone: "danger", label: "High" },
  { minPercent: 15, tone: "warning", label: "Moderate" },
] as const;
const LOW_RISK = { tone: "success", label: "Low" } as const;

export function DelayRiskCard({ plan, status }: FlightProps) {
  const { state, gateDirection } = useFlightDescription({ plan, status });
  const isPro = useAccount()?.tier === "pro";
  const canTrackFlights = useCapabilities()?.flightTracking ?? true;
  if (!PREDICTABLE_STATES.includes(state) || gateDirection === "arrival") return null;

  if (!isPro) {
    return (
      <Card isPadded={false}>
        <ListRow
          leading={<IconCircle icon="chart" />}
          title="Delay prediction"
          subtitle={
            canTrackFlights
              ? "With Pro, see how often US flights run late and get alerts from booking day."
              : "With Pro, see how often US flights run late."
          }
          onPress={() => router.push("/paywall")}
        />
      </Card>
    );
  }
  if (!status) return null;
  if (typeof status.delayRiskPct !== "number") {
    return (
      <Card isPadded={false}>
        <ListRow
          leading={<IconCircle icon="chart" tone="secondary" />}
          title="Delay prediction"
          subtitle="Not enough data. It covers US airlines on flights within the US."
        />
      </Card>
    );
  }
  return <DelayRate percent={status.delayRiskPct} reason={status.delayRiskReason} />;
}

function DelayRate({ percent, reason }: { percent: number; reason?: string | null }) {
  const styles = useStyles();
  const { tone, label } = RISK_LEVELS.find(({ minPercent }) => percent >= minPercent) ?? LOW_RISK;
  const fillStyle = { width: `${percent}%`, backgroundColor: useTheme().colors[tone] } as const;

  return (
    <Card accessible style={styles.card}>
      <View style={styles.heading}>
        <Text variant="label" color="secondary">
          Delay prediction
        </Text>
        <Tag label={`${label} risk`} tone={tone} />
      </View>
      <View style={styles.rate}>
        <Text variant="title" isTabular>
          {percent}%
        </Text>
        <Text variant="callout" style={styles.rateText}>
          of similar flights ran late
        </Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, fillStyle]} />
      </View>
      <Text variant="detail" color="secondary">
        {reason} From US government records, where late is 15 minutes or more.
      </Text>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { gap: SPACING.sm },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
  rate: { flexDirection: "row", alignItems: "baseline", gap: SPACING.sm },
  rateText: { flex: 1 },
  track: { height: 6, borderRadius: RADII.pill, backgroundColor: colors.fill },
  fill: { height: "100%", borderRadius: RADII.pill },
}));
