import { useLocalSearchParams } from "expo-router";

import { PlanSheet, type PlanSheetParams } from "@/components/plans/form/plan-sheet";

export default function PlanSheetRoute() {
  return <PlanSheet {...useLocalSearchParams<PlanSheetParams>()} />;
}
