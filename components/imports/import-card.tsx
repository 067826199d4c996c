import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/card";
import { Divider, ROW_PADDING } from "@/components/ui/divider";
import { Icon } from "@/components/ui/icon";
import { PlanTypeIcon } from "@/components/ui/icon-circle";
import { Tag } from "@/components/ui/tag";
import { Text } from "@/components/ui/text";
import { useAccount } from "@/hooks/use-account";
import type { InboundEmailRecord, PlanRecord } from "@/libs/api/generated";
import { formatDay } from "@/libs/format/dates";
import { formatAge } from "@/libs/format/durations";
import { describeImport, getImportSource, getImportTitle } from "@/libs/imports/describe-import";
import { SPACING } from "@/libs/theme";

const MAX_PLAN_LINE_COUNT = 4;

interface ImportCardProps {
  email: InboundEmailRecord;
  plans: PlanRecord[];
  now: Date;
}

export function ImportCard({ email, plans, now }: ImportCardProps) {
  const account = useAccount();
  const { label, tone, icon } = describeImport(email, plans);
  const hiddenPlanCount = plans.length - MAX_PLAN_LINE_COUNT;

  return (
    <Card style={styles.card} onPress={() => router.push(`/imports/${email.id}`)}>
      <View style={styles.status}>
        <Tag label={label} tone={tone} icon={icon} />
        <Text variant="detail" color="secondary">
          {formatAge(email.receivedAt, now)}
        </Text>
      </View>
      <View style={styles.row}>
        <View style={styles.text}>
          <Text variant="rowTitle" numberOfLines={3}>
            {getImportTitle(email)}
          </Text>
          {email.fromAddress !== account?.email && (
            <Text variant="detail" color="secondary" isSingleLine>
              {getImportSource(email)}
            </Text>
          )}
        </View>
        <Icon name="chevronRight" color="secondary" />
      </View>
      {plans.length > 0 && <Divider />}
      {plans.slice(0, MAX_PLAN_LINE_COUNT).map((plan) => (
        <View key={plan.id} style={styles.row}>
          <PlanTypeIcon type={plan.type} size={26} />
          <Text
            variant="callout"
            numberOfLines={2}
            isStruckThrough={plan.status === "cancelled"}
            style={styles.text}
          >
            {plan.title}
          </Text>
          <Text variant="detail" color="secondary">
            {formatDay(plan.date)}
          </Text>
        </View>
      ))}
      {hiddenPlanCount > 0 && (
        <Text variant="detail" color="secondary">
          and {hiddenPlanCount} more
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: ROW_PADDING },
  status: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.sm,
  },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  text: { flex: 1 },
});
