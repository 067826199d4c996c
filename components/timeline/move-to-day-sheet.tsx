import { FlashList } from "@shopify/flash-list";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { TripPlaceholder } from "@/components/trips/trip-placeholder";
import { Card } from "@/components/ui/card";
import { DateField } from "@/components/ui/date-time-field";
import { RadioRow } from "@/components/ui/list-row";
import { useContentPadding } from "@/components/ui/screen-body";
import { Sheet } from "@/components/ui/sheet";
import { useIsTextLarge } from "@/hooks/use-is-text-large";
import { useMovePlan } from "@/hooks/use-move-plan";
import { findPlan, useTrips } from "@/hooks/use-trips";
import type { PlanRecord } from "@/libs/api/generated";
import { formatDay } from "@/libs/format/dates";
import { formatCount } from "@/libs/format/text";
import { groupBy } from "@/libs/group-by";
import { goBack } from "@/libs/navigation";
import { SPACING } from "@/libs/theme";
import { isValidDay, listDays } from "@/libs/time/days";
import { getDaySpan } from "@/libs/trips/trip-dates";
import type { TripWithPlans } from "@/libs/trips/trip-summary";

import { PlanSummary } from "./plan-summary";
import { RowSurface } from "./row-surface";

const TITLE = "Move to day";
// With more earlier days than this, the list opens at the plan's day.
const MAX_LEADING_DAY_COUNT = 5;

function DayChoice({ plan, source }: { plan: PlanRecord; source: TripWithPlans }) {
  const [selectedDay, setSelectedDay] = useState(plan.date);
  const [isMoving, setIsMoving] = useState(false);
  const dayStyle = useIsTextLarge() ? "weekday" : "long";
  const { moveToDay } = useMovePlan(source);
  const { paddingBottom } = useContentPadding();
  const contentStyle = useMemo(() => ({ paddingBottom }), [paddingBottom]);
  const { firstDay, lastDay } = getDaySpan(source.trip, source.plans);
  const days = useMemo(() => listDays(firstDay, lastDay), [firstDay, lastDay]);
  const plansByDay = useMemo(() => groupBy(source.plans, ({ date }) => date), [source.plans]);
  const currentIndex = days.indexOf(plan.date);

  async function movePlan() {
    setIsMoving(true);
    if (await moveToDay(plan.id, { day: selectedDay })) goBack();
    else setIsMoving(false);
  }

  function renderDay({ item: day, index }: { item: string; index: number }) {
    const planCount = plansByDay.get(day)?.length;
    const summary = planCount ? formatCount(planCount, "plan") : "Nothing planned";
    return (
      <RowSurface isFirst={index === 0} isLast={index === days.length - 1}>
        <RadioRow
          title={formatDay(day, dayStyle)}
          subtitle={day === plan.date ? "Current day" : summary}
          isSelected={day === selectedDay}
          onPress={() => setSelectedDay(day)}
        />
      </RowSurface>
    );
  }

  const isDisabled = selectedDay === plan.date || !isValidDay(selectedDay);
  return (
    <Sheet
      title={TITLE}
      isScrollable={false}
      action={{ label: "Move", onPress: movePlan, isLoading: isMoving, isDisabled }}
    >
      <View style={styles.header}>
        <Card isPadded={false}>
          <PlanSummary plan={plan} />
        </Card>
        <DateField label="New date" value={selectedDay} onChange={setSelectedDay} />
      </View>
      <FlashList
        data={days}
        keyExtractor={(day) => day}
        renderItem={renderDay}
        initialScrollIndex={currentIndex > MAX_LEADING_DAY_COUNT ? currentIndex - 2 : undefined}
        contentContainerStyle={contentStyle}
      />
    </Sheet>
  );
}

export function MoveToDaySheet({ planId }: { planId: string }) {
  const { trips, status, retry } = useTrips();
  const found = findPlan(trips, planId);
  if (found) return <DayChoice {...found} />;
  return (
    <Sheet title={TITLE}>
      <TripPlaceholder status={status} onRetry={retry} subject="plan" />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
});
