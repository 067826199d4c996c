import { useLocalSearchParams } from "expo-router";

import { PlanDetailScreen } from "@/components/plans/detail/plan-detail-screen";

export default function PlanDetailRoute() {
  const { planId } = useLocalSearchParams<{ planId: string }>();
  return <PlanDetailScreen planId={planId} />;
}
