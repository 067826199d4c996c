import { useLocalSearchParams } from "expo-router";

import { TimelineScreen } from "@/components/timeline/timeline-screen";

export default function TimelineRoute() {
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  return <TimelineScreen tripId={tripId} />;
}
