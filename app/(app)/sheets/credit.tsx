import { useLocalSearchParams } from "expo-router";

import { CreditSheet } from "@/components/credits/credit-sheet";

export default function CreditSheetRoute() {
  const { creditId, airlineName, currency } = useLocalSearchParams<{
    creditId?: string;
    airlineName?: string;
    currency?: string;
  }>();
  return <CreditSheet creditId={creditId} defaults={{ airlineName, currency }} />;
}
