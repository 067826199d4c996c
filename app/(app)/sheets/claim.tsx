import { useLocalSearchParams } from "expo-router";

import { ClaimSheet } from "@/components/price-watch/claim-sheet";

export default function ClaimSheetRoute() {
  const { alertId } = useLocalSearchParams<{ alertId: string }>();
  return <ClaimSheet alertId={alertId} />;
}
