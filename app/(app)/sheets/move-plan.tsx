import { useLocalSearchParams } from "expo-router";

import { MovePlanSheet } from "@/components/timeline/move-plan-sheet";

export default function MovePlanRoute() {
  const { planId } = useLocalSearchParams<{ planId: string }>();
  return <MovePlanSheet planId={planId} />;
}
