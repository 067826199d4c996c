import { router } from "expo-router";

import { PlanTypeIcon } from "@/components/ui/icon-circle";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { SectionHeader } from "@/components/ui/section-header";
import type { PlanRecord } from "@/libs/api/generated";
import { formatDay, formatTime } from "@/libs/format/dates";
import { joinFacts } from "@/libs/format/text";
import { formatFlightCode } from "@/libs/plans/flight-code";

export function LegList({ otherLegs }: { otherLegs: PlanRecord[] }) {
  if (otherLegs.length === 0) return null;
  return (
    <>
      <SectionHeader title="Also in this booking" />
      <ListSection>
        {otherLegs.map((leg) => (
          <ListRow
            key={leg.id}
            title={leg.title}
            subtitle={joinFacts([
              leg.status === "cancelled" && "Cancelled",
              formatFlightCode(leg),
              formatDay(leg.date, "weekday"),
              leg.startTime && formatTime(leg.startTime),
            ])}
            leading={<PlanTypeIcon type={leg.type} />}
            onPress={() => router.replace(`/plans/${leg.id}`)}
          />
        ))}
      </ListSection>
    </>
  );
}
