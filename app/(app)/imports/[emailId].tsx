import { useLocalSearchParams } from "expo-router";

import { ImportDetailScreen } from "@/components/imports/import-detail-screen";

export default function ImportDetailRoute() {
  const { emailId } = useLocalSearchParams<{ emailId: string }>();
  return <ImportDetailScreen emailId={emailId} />;
}
