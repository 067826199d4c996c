import { FlashList, type FlashListRef, type ListRenderItemInfo } from "@shopify/flash-list";
import { router } from "expo-router";
import { useCallback, useMemo, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { FloatingAddButton } from "@/components/ui/floating-add-button";
import { useContentPadding } from "@/components/ui/screen-body";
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
import { PinnedDayHeader, type PinnedDayHeaderRef } from "./pinned-day-header";
import { DragContext, ShiftingCell } from "./shifting-cell";
import { TimelineItemView } from "./timeline-item-view";

const getItemKey = ({ key }: TimelineItem) => key;
const getItemType = ({ kind }: TimelineItem) => kind;

export function TimelineView({ trip, plans }: TripWithPlans) {
  const listRef = useRef<FlashListRef<TimelineItem>>(null);
  const pinnedHeaderRef = useRef<PinnedDayHeaderRef>(null);
  const context = useRowContext();
  const today = getToday(context.now);
  const currentTimeline = useMemo(() => buildTimeline(trip, plans), [trip, plans]);
  const { moveToDay } = useMovePlan({ trip, plans });
  const { gesture, drag, pointerY } = usePlanDrag(listRef, currentTimeline, moveToDay);
  const timeline = drag?.timeline ?? currentTimeline;
  const { initialIndex, selectedDay, selectDay, selectTopDay } = useDaySelection(
    listRef,
    timeline,
    today,
  );
  // Rows have their own side margins, so that the pinned header spans the screen.
  const { paddingBottom } = useContentPadding({ hasFloatingButton: true });
  const contentStyle = useMemo(() => ({ paddingBottom }), [paddingBottom]);

  const renderItem = useCallback(
    ({ item, index }: ListRenderItemInfo<TimelineItem>) => (
      <TimelineItemView
        item={item}
        index={index}
        tripId={trip.id}
        today={today}
        context={context}
      />
    ),
    [trip.id, today, context],
  );

  function updatePinnedHeader() {
    pinnedHeaderRef.current?.updatePosition();
  }

  function handleScroll() {
    updatePinnedHeader();
    selectTopDay();
  }

  return (
    <>
      <DayStrip days={timeline.days} selectedDay={selectedDay} today={today} onSelect={selectDay} />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.list}>
          <DragContext value={drag}>
            <FlashList
              CellRendererComponent={ShiftingCell}
              ref={listRef}
              data={timeline.items}
              keyExtractor={getItemKey}
              getItemType={getItemType}
              renderItem={renderItem}
              initialScrollIndex={initialIndex}
              scrollEnabled={!drag}
              onScroll={handleScroll}
              onCommitLayoutEffect={updatePinnedHeader}
              contentContainerStyle={contentStyle}
            />
          </DragContext>
          <PinnedDayHeader
            ref={pinnedHeaderRef}
            listRef={listRef}
            timeline={timeline}
            today={today}
          />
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
