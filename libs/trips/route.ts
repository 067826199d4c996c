import type { PlanRecord } from "@/libs/api/generated";
import { sortByStart } from "@/libs/plans/bookings";
import { getAirport } from "@/libs/reference/airports";
import { findLayovers, isConfirmedLeg } from "@/libs/timeline/legs";

// More stops than this do not fit on the card with their labels.
const MAX_STOP_COUNT = 3;

interface RouteStop {
  code: string;
  latitude: number;
  longitude: number;
}

/** `x` runs from west (0) to east (1) and `y` from north (0) to south (1). */
export interface RoutePoint {
  code: string;
  x: number;
  y: number;
}

/** Returns the airports of the next journey with its connections, or else of the first journey. */
export function listRouteStops(plans: PlanRecord[], now: Date): RouteStop[] {
  const flights = plans.filter((plan) => plan.type === "flight" && isConfirmedLeg(plan));
  const layovers = findLayovers(flights);
  const journeys: PlanRecord[][] = [];
  for (const flight of sortByStart(flights)) {
    if (layovers.has(flight.id)) journeys.at(-1)?.push(flight);
    else journeys.push([flight]);
  }
  const legs =
    journeys.find((journey) => journey.some(({ endsAt }) => Date.parse(endsAt) > now.getTime())) ??
    journeys[0] ??
    [];
  const stops = [legs[0]?.depAirport, ...legs.map(({ arrAirport }) => arrAirport)].flatMap(
    (code) => getAirport(code) ?? [],
  );
  if (stops.length < 2) return [];
  return stops.length > MAX_STOP_COUNT ? [...stops.slice(0, 1), ...stops.slice(-1)] : stops;
}

/**
 * Fits `stops` into the unit square. They keep their west-to-east order at even spacing, so that
 * labels never overlap, and their latitudes give the slope.
 */
export function projectRoute(stops: RouteStop[]): RoutePoint[] {
  // Each leg takes the shorter way around, so a Pacific crossing does not span the whole map.
  const longitudes: number[] = [];
  for (const { longitude } of stops) {
    const previous = longitudes.at(-1) ?? longitude;
    longitudes.push(longitude + 360 * Math.round((previous - longitude) / 360));
  }
  const latitudes = stops.map(({ latitude }) => latitude);
  const middleLatitude = (Math.min(...latitudes) + Math.max(...latitudes)) / 2;
  const getRange = (values: number[]) => Math.max(...values) - Math.min(...values);
  const latitudeScale = Math.max(getRange(latitudes), getRange(longitudes) / 4) || 1;
  const westToEast = stops
    .map((_, index) => index)
    .sort((left, right) => (longitudes[left] ?? 0) - (longitudes[right] ?? 0));

  return stops.map(({ code, latitude }, index) => ({
    code,
    x: westToEast.indexOf(index) / (stops.length - 1),
    y: 0.5 + (middleLatitude - latitude) / latitudeScale,
  }));
}
