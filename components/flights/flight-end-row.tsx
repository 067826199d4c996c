import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/text";
import { describeFlightEnd } from "@/libs/flights/describe-flight-end";
import type { FlightEnd } from "@/libs/flights/flight-ends";
import { formatTime } from "@/libs/format/dates";
import { getAirport } from "@/libs/reference/airports";
import { SPACING } from "@/libs/theme";

const UNKNOWN_VALUE = "--";
const MAX_AIRPORT_NAME_LENGTH = 22;

interface FlightEndRowProps {
  label: "Departure" | "Arrival";
  end: FlightEnd;
  isCancelled: boolean;
  isStale: boolean;
  /** Local days after the departure. */
  dayOffset?: number;
  /** The last line under the time. */
  children: ReactNode;
}

export function FlightEndRow(props: FlightEndRowProps) {
  const { label, end, isCancelled, isStale, dayOffset, children } = props;
  const { note, tone: lastTone } = describeFlightEnd(end, isCancelled);
  // Old data must not reassure.
  const tone = isStale && lastTone === "success" ? "secondary" : lastTone;
  const timeColor = tone === "secondary" ? "text" : tone;

  return (
    <View role="group" aria-label={label} style={styles.end}>
      <View style={styles.line}>
        <Text variant="largeTitle" style={styles.leading}>
          {end.airportCode ?? UNKNOWN_VALUE}
        </Text>
        <View style={styles.time}>
          <Text
            variant="title"
            weight="semibold"
            color={timeColor}
            isTabular
            isStruckThrough={isCancelled}
          >
            {end.expected ? formatTime(end.expected.time) : UNKNOWN_VALUE}
          </Text>
          {dayOffset ? (
            <Text variant="detail" weight="bold" color={timeColor}>
              {dayOffset > 0 ? `+${dayOffset}` : `−${-dayOffset}`}
            </Text>
          ) : null}
        </View>
      </View>
      <View style={styles.line}>
        <Text variant="detail" color="secondary" numberOfLines={1} style={styles.airportName}>
          {getShortAirportName(end.airportCode)}
        </Text>
        <Text variant="detail" color="secondary" align="right" style={styles.note}>
          {end.bookedTime && (
            <>
              <Text variant="detail" color="secondary" isTabular isStruckThrough>
                {formatTime(end.bookedTime)}
              </Text>
              {" · "}
            </>
          )}
          <Text variant="detail" color={tone} weight="semibold">
            {note}
          </Text>
        </Text>
      </View>
      <View style={styles.line}>
        <Text variant="detail" weight="semibold" style={styles.leading}>
          Terminal {end.terminal ?? UNKNOWN_VALUE} · Gate {end.gate ?? UNKNOWN_VALUE}
        </Text>
        {children}
      </View>
    </View>
  );
}

/** An official name that would be cut off gives way to the city. */
function getShortAirportName(code: string | undefined): string | undefined {
  const airport = getAirport(code);
  const name = airport?.name.replace(/( International)? Airport$/, "");
  return name && name.length <= MAX_AIRPORT_NAME_LENGTH ? name : airport?.city;
}

const styles = StyleSheet.create({
  end: { gap: 1 },
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: SPACING.md },
  leading: { flexGrow: 1 },
  airportName: { flex: 1, minWidth: 80 },
  note: { flexShrink: 1 },
  time: { flexDirection: "row", alignItems: "flex-start" },
});
