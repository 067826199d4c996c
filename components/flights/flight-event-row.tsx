import { router } from "expo-router";

import { FeedRow } from "@/components/alerts/feed-row";
import { useRecordEditor } from "@/hooks/use-record-editor";
import type { FlightEventKind, FlightEventRecord } from "@/libs/api/generated";
import { formatTime } from "@/libs/format/dates";
import type { Tone } from "@/libs/theme";
import type { IconName } from "@/libs/theme/icons";

const EVENT_STYLES: Record<FlightEventKind, { icon: IconName; tone: Tone }> = {
  delay: { icon: "clock", tone: "danger" },
  gate_change: { icon: "gate", tone: "warning" },
  cancellation: { icon: "closeCircle", tone: "danger" },
  schedule_change: { icon: "calendar", tone: "warning" },
  diversion: { icon: "directions", tone: "danger" },
};

export function FlightEventRow({ event }: { event: FlightEventRecord }) {
  const { updateRecord } = useRecordEditor();
  const { icon, tone } = EVENT_STYLES[event.kind];

  async function openFlight() {
    router.push(`/plans/${event.planId}`);
    if (!event.readAt) {
      await updateRecord("flightEvents", event.id, { readAt: new Date().toISOString() });
    }
  }

  return (
    <FeedRow
      icon={icon}
      tone={event.isRecovery ? "success" : tone}
      title={event.title}
      body={
        event.localTime ? event.body.replace("{time}", formatTime(event.localTime)) : event.body
      }
      time={event.at}
      isUnread={!event.readAt}
      onPress={openFlight}
    />
  );
}
