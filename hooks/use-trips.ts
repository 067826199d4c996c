import { useMemo } from "react";

import { attachPlans, type TripWithPlans } from "@/libs/trips/trip-summary";

import { useRecords } from "./use-records";
import { useSyncStatus } from "./use-sync-status";

export type TripsStatus = "reading" | "syncing" | "failed" | "ready";

/**
 * Every trip with its plans, earliest first. The Trips tab keeps both queries cached, so any other
 * screen has its data on its first render.
 */
export function useTrips() {
  const tripsQuery = useRecords("trips");
  const plansQuery = useRecords("plans");
  const { firstSync, syncNow } = useSyncStatus();
  const trips = useMemo(
    () => (tripsQuery.data && plansQuery.data ? attachPlans(tripsQuery.data, plansQuery.data) : []),
    [tripsQuery.data, plansQuery.data],
  );

  function getStatus(): TripsStatus {
    if (tripsQuery.isError || plansQuery.isError) return "failed";
    if (tripsQuery.isPending || plansQuery.isPending) return "reading";
    if (firstSync === "done" || trips.length > 0) return "ready";
    return firstSync === "failed" ? "failed" : "syncing";
  }

  function retry() {
    void Promise.all([tripsQuery.refetch(), plansQuery.refetch(), syncNow()]);
  }

  return { trips, status: getStatus(), retry };
}

export function findTrip(trips: TripWithPlans[], tripId?: string): TripWithPlans | undefined {
  return trips.find(({ trip }) => trip.id === tripId);
}

export function findPlan(trips: TripWithPlans[], planId: string) {
  for (const source of trips) {
    const plan = source.plans.find(({ id }) => id === planId);
    if (plan) return { plan, source };
  }
  return undefined;
}
