import { Fragment } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/card";
import { Divider } from "@/components/ui/divider";
import { ListRow } from "@/components/ui/list-row";
import { SectionHeader } from "@/components/ui/section-header";
import { useServices } from "@/hooks/use-services";
import { useTheme } from "@/hooks/use-theme";
import type { PlanRecord } from "@/libs/api/generated";
import { openInMaps } from "@/libs/plans/links";
import { getAirport } from "@/libs/reference/airports";

function listLocations(plan: PlanRecord) {
  const airports = [plan.depAirport, plan.arrAirport].flatMap((code) => getAirport(code) ?? []);
  if (airports.length > 0) {
    return airports.map(({ name, latitude, longitude }) => ({ title: name, latitude, longitude }));
  }
  const { title, latitude, longitude } = plan;
  const hasCoordinates = typeof latitude === "number" && typeof longitude === "number";
  return hasCoordinates ? [{ title, latitude, longitude }] : [];
}

/** Renders nothing when the plan has neither coordinates nor a known airport. */
export function PlanMap({ plan }: { plan: PlanRecord }) {
  const { Map } = useServices().controls;
  const color = useTheme().colors[plan.type];
  const markers = listLocations(plan).map((location, index) => ({
    ...location,
    id: String(index),
    color,
  }));
  if (markers.length === 0) return null;

  return (
    <>
      <SectionHeader title={plan.type === "flight" ? "Airports" : "Location"} />
      <Card isPadded={false}>
        <View style={styles.map}>
          <Map markers={markers} accessibilityLabel={`Map of ${plan.title}`} />
        </View>
        {markers.map(({ id, title, latitude, longitude }, index) => (
          <Fragment key={id}>
            {index > 0 && <Divider isInset />}
            <ListRow
              title={title === plan.title ? "Open in Maps" : title}
              accessibilityLabel={`Open ${title} in Maps`}
              icon="directions"
              onPress={() => openInMaps(`${latitude},${longitude}`)}
            />
          </Fragment>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 160 },
});
