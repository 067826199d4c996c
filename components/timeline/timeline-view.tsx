import { FlashList, type FlashListRef, type ListRenderItemInfo } from "@shopify/flash-list";
import { router } from "expo-router";
import { useCallback, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { FloatingAddButton } from "@/components/ui/floating-add-button";
import { useContentPadding } from "@/components/ui/screen";
import { useDaySelection } from "@/hooks/use-day-selection";
import { useMovePlan } from "@/hooks/use-move-plan";
import { usePlanDrag } from "@/hooks/use-plan-drag";
import { useRowContext } from "@/hooks/use-row-context";
import { getToday } from "@/libs/time/days";
import { buildTimeline } from "@/libs/timeline/build-timeline";
import type { TimelineItem } from "@/libs/timeline/types";
import type { TripWithPlans } from "@/libs/trips/trip-summary";

import { DayStrip } from "./day-strip";
import { LiftedRow } from "./lifted-row";
import { DragContext, ShiftingCell } from "./shifting-cell";
import { TimelineItemView } from "./timeline-item-view";

const getItemKey = ({ key }: TimelineItem) => key;
const getItemType = ({ kind }: TimelineItem) => kind;

export function TimelineView({ trip, plans }: TripWithPlans) {
  const listRef = useRef<FlashListRef<TimelineItem>>(null);
  const context = useRowContext();
  const today = getToday(context.now);
  const currentTimeline = useMemo(() => buildTimeline(trip, plans), [trip, plans]);
  const { moveToDay } = useMovePlan({ trip, plans });
  const { gesture, drag, pointerY } = usePlanDrag(listRef, currentTimeline, moveToDay);
  const timeline = drag?.timeline ?? currentTimeline;
  const { initialIndex, selectedDay, selectDay, handleScroll } = useDaySelection(
    listRef,
    timeline,
    today,
  );
  // Rows measure zero while another screen hides this one, and FlashList then pins the last header.
  const [isHidden, setIsHidden] = useState(false);
  // Rows have their own side margins, so that the pinned header spans the screen.
  const { paddingBottom } = useContentPadding({ hasFloatingButton: true });
  const contentStyle = useMemo(() => ({ paddingBottom }), [paddingBottom]);

  const renderItem = useCallback(
    ({ item, index, target }: ListRenderItemInfo<TimelineItem>) => (
      <TimelineItemView
        item={item}
        index={index}
        tripId={trip.id}
        today={today}
        context={context}
        isPinned={target === "StickyHeader"}
      />
    ),
    [trip.id, today, context],
  );

  return (
    <>
      <DayStrip days={timeline.days} selectedDay={selectedDay} today={today} onSelect={selectDay} />
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          onLayout={({ nativeEvent }) => setIsHidden(nativeEvent.layout.height === 0)}
          style={styles.list}
        >
          <DragContext value={drag}>
            <FlashList
              CellRendererComponent={ShiftingCell}
              ref={listRef}
              data={timeline.items}
              keyExtractor={getItemKey}
              getItemType={getItemType}
              renderItem={renderItem}
              stickyHeaderIndices={isHidden ? undefined : timeline.headerIndices}
              initialScrollIndex={initialIndex}
              onScroll={handleScroll}
              contentContainerStyle={contentStyle}
            />
          </DragContext>
          {drag && <LiftedRow drag={drag} pointerY={pointerY} context={context} />}
        </View>
      </GestureDetector>
      {!drag && (
        <FloatingAddButton
          label="Add plan"
          onPress={() =>
            router.push({
              pathname: "/sheets/plan",
              params: { tripId: trip.id, date: selectedDay },
            })
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
