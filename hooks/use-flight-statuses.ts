import { useMemo } from "react";

import type { FlightStatusRecord } from "@/libs/api/generated";

import { useRecords } from "./use-records";

/** By plan id. A flight that is not tracked for this user yet has no entry. */
export function useFlightStatuses(): ReadonlyMap<string, FlightStatusRecord> {
  const { data: statuses } = useRecords("flightStatuses");
  return useMemo(() => new Map(statuses?.map((status) => [status.planId, status])), [statuses]);
}
