import { Platform, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { type FlightProps, useFlightDescription } from "@/hooks/use-flight-description";
import { createStylesHook } from "@/hooks/use-theme";
import type { FlightEnd } from "@/libs/flights/flight-ends";
import { formatDistance, getDistanceKm } from "@/libs/format/distances";
import { formatDuration } from "@/libs/format/durations";
import { joinFacts } from "@/libs/format/text";
import { getAirport } from "@/libs/reference/airports";
import { RADII, SPACING } from "@/libs/theme";

/** The duration and distance, or in flight the progress. After landing, the plane is at the end. */
export function RouteLine(props: FlightProps) {
  const styles = useStyles();
  const { progress, departure, arrival } = useFlightDescription(props);

  if (progress === undefined) {
    const summary = summarizeRoute(departure, arrival);
    const hasLanded = props.status?.status === "landed";
    const trackStyle = [styles.track, styles.stretch, hasLanded && styles.completed];
    return (
      <View testID="route-line" style={[styles.line, hasLanded && styles.reversed]}>
        <Plane />
        <View style={trackStyle} />
        {summary ? (
          <>
            <Text variant="detail" color="secondary" isTabular style={styles.summary}>
              {summary}
            </Text>
            <View style={trackStyle} />
          </>
        ) : null}
      </View>
    );
  }

  const flownStyle = { flex: progress };
  const remainingStyle = { flex: 1 - progress };
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Flight progress"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={[styles.line, styles.progress]}
    >
      <View style={[styles.track, styles.flown, flownStyle]} />
      <Plane />
      <View style={[styles.track, styles.remaining, remainingStyle]} />
    </View>
  );
}

function Plane() {
  const styles = useStyles();
  return (
    <View style={styles.plane}>
      <Icon name="airplane" size={22} color="flight" />
    </View>
  );
}

function summarizeRoute(departure: FlightEnd, arrival: FlightEnd): string {
  const origin = getAirport(departure.airportCode);
  const destination = getAirport(arrival.airportCode);
  const durationMs =
    departure.expected && arrival.expected
      ? arrival.expected.timestamp - departure.expected.timestamp
      : 0;
  return joinFacts([
    durationMs > 0 ? formatDuration(durationMs) : undefined,
    origin && destination && formatDistance(getDistanceKm(origin, destination)),
  ]);
}

const useStyles = createStylesHook(({ colors }) => ({
  line: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  reversed: { flexDirection: "row-reverse" },
  completed: { backgroundColor: colors.flight },
  progress: { gap: 2 },
  track: { height: 3, borderRadius: RADII.pill, backgroundColor: colors.divider },
  stretch: { flex: 1 },
  summary: { flexShrink: 1 },
  flown: { height: 5, backgroundColor: colors.flight },
  remaining: { height: 5 },
  // The SF Symbol points right, and the Material glyph points up and to the right.
  plane: { transform: [{ rotate: Platform.OS === "ios" ? "0deg" : "45deg" }] },
}));
