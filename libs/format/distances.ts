import { getLocales } from "expo-localization";

import { formatNumber } from "./text";

const EARTH_RADIUS_KM = 6371;
const KM_PER_MILE = 1.609344;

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

export function formatDistance(distanceKm: number): string {
  const { measurementSystem } = getLocales()[0];
  return measurementSystem === "us" || measurementSystem === "uk"
    ? `${formatNumber(Math.round(distanceKm / KM_PER_MILE))} mi`
    : `${formatNumber(Math.round(distanceKm))} km`;
}
