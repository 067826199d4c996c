import { use } from "react";

import { describeDay, describeNight, describeZoneChange } from "@/libs/timeline/describe-day";
import { describeLayover } from "@/libs/timeline/describe-event";
import { describePlanRow, type RowContext } from "@/libs/timeline/describe-plan-row";
import type { RowItem, TimelineItem } from "@/libs/timeline/types";

import { DayHeader } from "./day-header";
import { PlanRow } from "./plan-row";
import { RowSurface } from "./row-surface";
import { DragContext, getDragCorners } from "./shifting-cell";
import { EmptyDayRow, NoteRow } from "./thin-rows";

interface TimelineItemViewProps {
  item: TimelineItem;
  index: number;
  tripId: string;
  today: string;
  context: RowContext;
}

function renderRow(item: RowItem, tripId: string, context: RowContext) {
  switch (item.kind) {
    case "plan":
      return <PlanRow row={describePlanRow(item, context)} />;
    case "night":
      return <NoteRow icon="moon" tone="hotel" {...describeNight(item.plan, item.day)} />;
    case "layover":
      return <NoteRow icon="clock" text={describeLayover(item, context.flightStatuses)} />;
    case "zone":
      return (
        <NoteRow icon="globe" text={describeZoneChange(item.city, item.offsetChangeMinutes)} />
      );
    case "empty":
      return <EmptyDayRow tripId={tripId} day={item.day} />;
  }
}

/** Reduces `item` to plain values, so that the memoized row renders only when they change. */
export function TimelineItemView({ item, index, tripId, today, context }: TimelineItemViewProps) {
  const drag = use(DragContext);
  if (item.kind === "day") return <DayHeader {...describeDay(item, today)} />;
  return (
    <RowSurface
      isFirst={item.isFirst}
      isLast={item.isLast}
      {...(drag && getDragCorners(index, drag))}
    >
      {renderRow(item, tripId, context)}
    </RowSurface>
  );
}
