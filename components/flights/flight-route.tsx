import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/text";
import { type FlightProps, useFlightDescription } from "@/hooks/use-flight-description";
import { getArrival, getDeparture } from "@/libs/flights/flight-ends";
import { formatDay } from "@/libs/format/dates";
import { SPACING } from "@/libs/theme";
import { countDaysBetween } from "@/libs/time/days";

import { FlightEndRow } from "./flight-end-row";
import { RouteLine } from "./route-line";

export function FlightRoute({ plan, status }: FlightProps) {
  const departure = getDeparture(plan, status);
  const arrival = getArrival(plan, status);
  const departureDay = departure.expected?.date ?? plan.date;
  const arrivalDay = arrival.expected?.date ?? plan.endDate ?? departureDay;
  const isCancelled = plan.status === "cancelled" || status?.status === "cancelled";
  const { state } = useFlightDescription({ plan, status });
  const isStale = state === "stale";

  return (
    <View style={styles.route}>
      <FlightEndRow label="Departure" end={departure} isCancelled={isCancelled} isStale={isStale}>
        <Text variant="detail" color="secondary" align="right">
          {formatDay(departureDay, "weekday")}
        </Text>
      </FlightEndRow>
      <RouteLine plan={plan} status={status} />
      <FlightEndRow
        label="Arrival"
        end={arrival}
        isCancelled={isCancelled}
        isStale={isStale}
        dayOffset={countDaysBetween(departureDay, arrivalDay)}
      >
        <LandingCountdown plan={plan} status={status} day={arrivalDay} />
      </FlightEndRow>
    </View>
  );
}

function LandingCountdown({ day, ...props }: FlightProps & { day: string }) {
  const { landingCountdown } = useFlightDescription(props);
  return (
    <Text variant="detail" color="secondary" align="right" isTabular>
      {landingCountdown ?? formatDay(day, "weekday")}
    </Text>
  );
}

const styles = StyleSheet.create({ route: { gap: SPACING.md, padding: SPACING.lg } });
