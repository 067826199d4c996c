import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/card";
import { Divider } from "@/components/ui/divider";
import { Icon } from "@/components/ui/icon";
import { Tag } from "@/components/ui/tag";
import { Text } from "@/components/ui/text";
import { useNow } from "@/hooks/use-now";
import type { PlanRecord } from "@/libs/api/generated";
import { formatDay, formatTime } from "@/libs/format/dates";
import { formatDuration } from "@/libs/format/durations";
import { joinFacts } from "@/libs/format/text";
import { describeDeadline } from "@/libs/plans/describe-plan";
import { isNamedByTitle, PLAN_TYPES } from "@/libs/plans/plan-types";
import { getTimezoneCity } from "@/libs/reference/timezones";
import { SPACING } from "@/libs/theme";
import { getDeviceTimezone, getUtcOffsetMinutes, toTimestamp } from "@/libs/time/zones";

interface ScheduleEnd {
  label: string;
  day: string;
  time?: string | null;
  /** "From" or "By", for a time that bounds a stay. */
  timePrefix?: string;
  location?: string | null;
  /** Set when the two ends are in different zones. */
  zoneText?: string;
}

function ScheduleColumn({ end, align }: { end: ScheduleEnd; align?: "right" }) {
  const dayText = formatDay(end.day, "weekday");
  const timeText = end.time && formatTime(end.time);
  // A stay is read by its days, and any other plan by its times.
  const [primaryText, secondaryText] =
    timeText && !end.timePrefix
      ? [timeText, dayText]
      : [dayText, timeText && `${end.timePrefix} ${timeText}`];

  return (
    <View accessible style={styles.column}>
      <Text variant="label" color="secondary" align={align}>
        {end.label}
      </Text>
      <Text variant="section" weight="semibold" align={align}>
        {primaryText}
      </Text>
      {[secondaryText, end.zoneText].filter(Boolean).map((text) => (
        <Text key={text} variant="detail" color="secondary" align={align}>
          {text}
        </Text>
      ))}
      {end.location ? (
        <Text variant="detail" weight="semibold" align={align}>
          {end.location}
        </Text>
      ) : null}
    </View>
  );
}

export function DeadlineTag({ plan }: { plan: PlanRecord }) {
  const deadline = describeDeadline(plan, useNow());
  return deadline && <Tag icon="clock" tone={deadline.tone} label={deadline.text} />;
}

/** The start and end of any plan but a flight, each in the zone where it happens. */
export function ScheduleCard({ plan }: { plan: PlanRecord }) {
  const { type, timezone, startTime, endTime } = plan;
  const endTimezone = plan.endTimezone ?? timezone;
  const hasTwoZones = endTimezone !== timezone;
  const formatZone = (zone: string) => `${getTimezoneCity(zone)} time`;
  const isPhoneOffset =
    getUtcOffsetMinutes(plan.startsAt, timezone) ===
    getUtcOffsetMinutes(plan.startsAt, getDeviceTimezone());
  const hasDuration = startTime && endTime && type !== "hotel" && type !== "car";
  const hasEnd = Boolean(plan.endDate ?? endTime);
  const note = joinFacts([
    hasDuration && formatDuration(toTimestamp(plan.endsAt) - toTimestamp(plan.startsAt)),
    !startTime && !hasEnd && "Any time of day",
    (startTime ?? endTime) && !hasTwoZones && !isPhoneOffset && formatZone(timezone),
    type === "train" && "Trains aren’t tracked live",
  ]);

  const start: ScheduleEnd = {
    label: hasEnd || !isNamedByTitle(type) ? PLAN_TYPES[type].startLabel : "When",
    day: plan.date,
    time: startTime,
    timePrefix: type === "hotel" ? "From" : undefined,
    location: plan.depStation,
    zoneText: hasTwoZones ? formatZone(timezone) : undefined,
  };
  const end: ScheduleEnd = {
    label: PLAN_TYPES[type].endLabel,
    day: plan.endDate ?? plan.date,
    time: endTime,
    timePrefix: type === "hotel" ? "By" : undefined,
    location: plan.arrStation,
    zoneText: hasTwoZones ? formatZone(endTimezone) : undefined,
  };

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <ScheduleColumn end={start} />
        {(hasEnd || Boolean(plan.arrStation)) && (
          <>
            <View style={styles.arrow}>
              <Icon name="arrowRight" color="secondary" />
            </View>
            <ScheduleColumn end={end} align="right" />
          </>
        )}
      </View>
      {note && type !== "hotel" ? (
        <>
          <Divider />
          <Text variant="detail" color="secondary">
            {note}
          </Text>
        </>
      ) : null}
      <DeadlineTag plan={plan} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  row: { flexDirection: "row", gap: SPACING.xs },
  column: { flex: 1, gap: 2 },
  arrow: { paddingTop: 21 },
});
