import { Text } from "@/components/ui/text";
import type { PlanRecord } from "@/libs/api/generated";

export function FlightCard({ plan }: { plan: PlanRecord }) {
  return <Text>{plan.title}</Text>;
}
