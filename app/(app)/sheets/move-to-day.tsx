import { useLocalSearchParams } from "expo-router";

import { MoveToDaySheet } from "@/components/timeline/move-to-day-sheet";

export default function MoveToDayRoute() {
  const { planId } = useLocalSearchParams<{ planId: string }>();
  return <MoveToDaySheet planId={planId} />;
}
