import { useLocalSearchParams } from "expo-router";

import { ClaimScreen } from "@/components/price-watch/claim-screen";

export default function ClaimRoute() {
  const { alertId } = useLocalSearchParams<{ alertId: string }>();
  return <ClaimScreen alertId={alertId} />;
}
