import type { PlanRecord } from "@/libs/api/generated";

export function PriceWatchCard(_props: { plan: PlanRecord }) {
  return null;
}
