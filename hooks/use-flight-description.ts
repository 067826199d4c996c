import type { FlightStatusRecord, PlanRecord } from "@/libs/api/generated";
import { describeFlight, type FlightDescription } from "@/libs/flights/describe-flight";

import { useNow } from "./use-now";

export interface FlightProps {
  plan: PlanRecord;
  status: FlightStatusRecord | undefined;
}

/** Renders the calling component again each minute, from the phone's clock. */
export function useFlightDescription({ plan, status }: FlightProps): FlightDescription {
  return describeFlight(plan, status, useNow());
}
