import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Text } from "@/components/ui/text";
import type { PlanRowDescription } from "@/libs/timeline/describe-plan-row";

const COLUMN_WIDTH = 72;
const MAX_FONT_SCALE = 1.4;

/** Has the same width in every row, so that times align. */
export function TimeColumn({ row }: { row: PlanRowDescription }) {
  const { time, bookedTime, secondLine, dayOffset, isCancelled } = row;
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const widthStyle = { width: COLUMN_WIDTH * Math.max(1, fontScale) };
  const textProps = {
    variant: "detail",
    color: "secondary",
    isTabular: true,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;

  return (
    <View style={widthStyle}>
      {bookedTime && (
        <Text {...textProps} isStruckThrough>
          {bookedTime}
        </Text>
      )}
      {time ? (
        <Text {...textProps} weight="semibold" color={isCancelled ? "secondary" : "text"}>
          {time}
        </Text>
      ) : (
        <Text {...textProps}>Any time</Text>
      )}
      {secondLine && (
        <View style={styles.secondLine}>
          <Text {...textProps} style={styles.fixed}>
            {secondLine}
          </Text>
          {dayOffset && (
            <Text {...textProps} weight="semibold" style={[styles.fixed, styles.dayOffset]}>
              {dayOffset}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  secondLine: { flexDirection: "row" },
  fixed: { flexShrink: 0 },
  dayOffset: { fontSize: 9, lineHeight: 12 },
});
