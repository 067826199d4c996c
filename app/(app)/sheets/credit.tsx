import { useLocalSearchParams } from "expo-router";

import { CreditSheet } from "@/components/credits/credit-sheet";

export default function CreditSheetRoute() {
  const { creditId } = useLocalSearchParams<{ creditId?: string }>();
  return <CreditSheet creditId={creditId} />;
}
