import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/card";
import { Divider } from "@/components/ui/divider";
import { Icon } from "@/components/ui/icon";
import { Tag } from "@/components/ui/tag";
import { Text } from "@/components/ui/text";
import { useIsTextLarge } from "@/hooks/use-is-text-large";
import { useNow } from "@/hooks/use-now";
import type { PlanRecord } from "@/libs/api/generated";
import { joinFacts } from "@/libs/format/text";
import { describeDeadline } from "@/libs/plans/describe-plan";
import { describeSchedule, type ScheduleColumn } from "@/libs/plans/describe-schedule";
import { SPACING } from "@/libs/theme";

function Column({ column, align }: { column: ScheduleColumn; align?: "right" }) {
  const detailText = joinFacts(column.details, "\n");
  const isStacked = useIsTextLarge();
  return (
    <View accessible style={[styles.column, !isStacked && styles.equalWidth]}>
      <Text variant="label" color="secondary" align={align}>
        {column.label}
      </Text>
      <Text variant="section" weight="semibold" align={align}>
        {column.headline}
      </Text>
      {detailText ? (
        <Text variant="detail" color="secondary" align={align}>
          {detailText}
        </Text>
      ) : null}
      {column.station ? (
        <Text variant="detail" weight="semibold" align={align}>
          {column.station}
        </Text>
      ) : null}
    </View>
  );
}

export function DeadlineTag({ plan }: { plan: PlanRecord }) {
  const deadline = describeDeadline(plan, useNow());
  return deadline && <Tag icon="clock" tone={deadline.tone} label={deadline.text} />;
}

export function ScheduleCard({ plan }: { plan: PlanRecord }) {
  const { columns, hasEnd, note } = describeSchedule(plan);
  const isStacked = useIsTextLarge();

  return (
    <Card style={styles.card}>
      <View style={isStacked ? styles.stack : styles.row}>
        <Column column={columns[0]} />
        {hasEnd && !isStacked && (
          <View style={styles.arrow}>
            <Icon name="arrowRight" color="secondary" />
          </View>
        )}
        <Column column={columns[1]} align={isStacked ? undefined : "right"} />
      </View>
      {note ? (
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
  stack: { gap: SPACING.md },
  column: { gap: 2 },
  equalWidth: { flex: 1 },
  arrow: { paddingTop: 21 },
});
