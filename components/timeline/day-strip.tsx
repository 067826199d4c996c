import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { memo, useEffect, useRef, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { NO_SCROLL_ANCHOR } from "@/components/ui/list-options";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { createStylesHook } from "@/hooks/use-theme";
import { formatDay } from "@/libs/format/dates";
import { RADII, SPACING } from "@/libs/theme";

const CELL_WIDTH = 46;
const CELL_HEIGHT = 50;
const CELL_STRIDE = CELL_WIDTH + 6;
const MAX_FONT_SCALE = 1.2;

interface DayCellProps {
  day: string;
  isSelected: boolean;
  isToday: boolean;
  onSelect: (day: string) => void;
}

const DayCell = memo(function DayCell({ day, isSelected, isToday, onSelect }: DayCellProps) {
  const styles = useStyles();
  const accentColor = isToday ? "action" : undefined;
  const color = isSelected ? "onAccent" : accentColor;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={isToday ? `${formatDay(day, "long")}, today` : formatDay(day, "long")}
      onPress={() => onSelect(day)}
      style={[styles.cell, isSelected && styles.selectedCell]}
    >
      <Text
        variant="label"
        color={color ?? "secondary"}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        numberOfLines={1}
        style={styles.weekday}
      >
        {formatDay(day, "weekdayOnly")}
      </Text>
      <Text variant="headline" weight="bold" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatDay(day, "dayOnly")}
      </Text>
    </Touchable>
  );
});

interface DayStripProps {
  days: string[];
  selectedDay: string;
  today: string;
  onSelect: (day: string) => void;
}

export function DayStrip({ days, selectedDay, today, onSelect }: DayStripProps) {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<string>>(null);
  const isMotionReduced = useReducedMotion();
  const { width } = useWindowDimensions();
  const visibleCount = Math.ceil(width / CELL_STRIDE);
  const centeredIndex = days.indexOf(selectedDay) - Math.floor((visibleCount - 1) / 2);
  const firstIndex = Math.max(0, Math.min(centeredIndex, days.length - visibleCount + 2));
  const [initialIndex] = useState(firstIndex || undefined);
  const shownIndexRef = useRef(firstIndex);

  useEffect(() => {
    const distance = Math.abs(firstIndex - shownIndexRef.current);
    if (distance === 0) return;
    shownIndexRef.current = firstIndex;
    const list = listRef.current;
    // Only cells near the screen are measured. A distant one needs the slower search by index.
    const offset = distance < visibleCount ? list?.getLayout(firstIndex)?.x : undefined;
    if (offset === undefined)
      void list?.scrollToIndex({ index: firstIndex, viewOffset: -SPACING.lg });
    else list?.scrollToOffset({ offset, animated: !isMotionReduced });
  }, [firstIndex, isMotionReduced, visibleCount]);

  return (
    <View role="radiogroup" aria-label="Days" style={styles.strip}>
      <FlashList
        ref={listRef}
        horizontal
        data={days}
        keyExtractor={(day) => day}
        initialScrollIndex={initialIndex}
        showsHorizontalScrollIndicator={false}
        maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
        contentContainerStyle={styles.content}
        renderItem={({ item: day }) => (
          <DayCell
            day={day}
            isSelected={day === selectedDay}
            isToday={day === today}
            onSelect={onSelect}
          />
        )}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  strip: { height: CELL_HEIGHT, marginVertical: SPACING.xs },
  content: { paddingLeft: SPACING.lg, paddingRight: 10 },
  cell: {
    width: CELL_WIDTH,
    height: CELL_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    marginRight: CELL_STRIDE - CELL_WIDTH,
    borderRadius: RADII.input,
    backgroundColor: colors.card,
  },
  selectedCell: { backgroundColor: colors.actionFill },
  weekday: { fontSize: 11, lineHeight: 14 },
}));
