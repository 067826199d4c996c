import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useAccount } from "@/hooks/use-account";
import { useCapabilities } from "@/hooks/use-capabilities";
import type { FlightProps } from "@/hooks/use-flight-description";
import { useNow } from "@/hooks/use-now";
import { createStylesHook } from "@/hooks/use-theme";
import { formatAge } from "@/libs/format/durations";
import { SPACING } from "@/libs/theme";
import { toTimestamp } from "@/libs/time/zones";

/** The age of the live data, or the reason that there is none. */
export function TrackingNote(props: FlightProps) {
  const styles = useStyles();
  const note = useTrackingNote(props);
  if (!note) return null;

  return (
    <View style={styles.note}>
      <Icon name={props.status?.checkedAt ? "radar" : "info"} size={14} color="secondary" />
      <Text variant="detail" color="secondary" style={styles.text}>
        {note}
      </Text>
    </View>
  );
}

function useTrackingNote({ plan, status }: FlightProps): string | undefined {
  const nowMs = useNow().getTime();
  const isPro = useAccount()?.tier === "pro";
  const isAvailable = useCapabilities()?.flightTracking ?? true;

  if (status?.checkedAt) {
    return `Updated ${formatAge(status.checkedAt, nowMs)}`;
  }
  if (plan.status === "cancelled" || toTimestamp(plan.endsAt) < nowMs) return undefined;
  if (!isAvailable) return "Live status isn’t available. Check with the airline.";
  if (!plan.carrierCode || !plan.flightNumber || !plan.depAirport) {
    return "Add the flight number and airports to get live status.";
  }
  if (status || isPro) return "We’ll alert you if this flight changes.";
  return "Live status starts 24 hours before departure.";
}

const useStyles = createStylesHook(({ colors }) => ({
  note: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    marginHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  text: { flex: 1 },
}));
