import { router } from "expo-router";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { ROW_PADDING } from "@/components/ui/divider";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { formatDay } from "@/libs/format/dates";
import { MIN_TOUCH_SIZE, SPACING, type Tone } from "@/libs/theme";
import type { IconName } from "@/libs/theme/icons";

interface NoteRowProps {
  icon: IconName;
  tone?: Tone;
  text: string;
  detail?: string;
}

/** A night of a stay, a layover or a change of zone. */
export const NoteRow = memo(function NoteRow({
  icon,
  tone = "secondary",
  text,
  detail,
}: NoteRowProps) {
  return (
    <View accessible style={styles.row}>
      <Icon name={icon} size={16} color={tone} />
      <Text variant="detail" color="secondary" numberOfLines={2} style={styles.text}>
        {text}
      </Text>
      {detail && (
        <Text variant="detail" color="secondary" align="right" isTabular style={styles.detail}>
          {detail}
        </Text>
      )}
    </View>
  );
});

interface EmptyDayRowProps {
  tripId: string;
  day: string;
}

export const EmptyDayRow = memo(function EmptyDayRow({ tripId, day }: EmptyDayRowProps) {
  return (
    <Touchable
      aria-label={`Nothing planned on ${formatDay(day, "long")}. Add a plan`}
      onPress={() => router.push({ pathname: "/sheets/plan", params: { tripId, date: day } })}
      style={[styles.row, styles.emptyRow]}
    >
      <Text variant="callout" color="secondary" style={styles.text}>
        Nothing planned
      </Text>
      <Icon name="add" color="action" />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: 9,
  },
  emptyRow: { minHeight: MIN_TOUCH_SIZE + SPACING.xs },
  text: { flex: 1 },
  detail: { maxWidth: "40%" },
});
