import { getLocales } from "expo-localization";

import { formatNumber } from "./text";

const EARTH_RADIUS_KM = 6371;
const KM_PER_MILE = 1.609344;
const MILE_REGION_CODES = ["US", "GB", "LR", "MM"];

interface Coordinates {
  latitude: number;
  longitude: number;
}

const toRadians = (degrees: number) => (degrees * Math.PI) / 180;

/** Returns the great-circle distance, by the haversine formula. */
export function getDistanceKm(origin: Coordinates, destination: Coordinates): number {
  const haversine =
    Math.sin(toRadians(destination.latitude - origin.latitude) / 2) ** 2 +
    Math.cos(toRadians(origin.latitude)) *
      Math.cos(toRadians(destination.latitude)) *
      Math.sin(toRadians(destination.longitude - origin.longitude) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

/** The region decides when the phone reports no `measurementSystem`. */
function usesMiles(): boolean {
  const { measurementSystem, regionCode } = getLocales()[0];
  if (measurementSystem) return measurementSystem !== "metric";
  return MILE_REGION_CODES.includes(regionCode ?? "");
}

export function formatDistance(distanceKm: number): string {
  return usesMiles()
    ? `${formatNumber(Math.round(distanceKm / KM_PER_MILE))} mi`
    : `${formatNumber(Math.round(distanceKm))} km`;
}
