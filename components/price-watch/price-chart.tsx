import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { LineChart } from "react-native-gifted-charts";

import { useTheme } from "@/hooks/use-theme";
import type { PricePoint } from "@/libs/api/generated";
import { formatDay } from "@/libs/format/dates";
import { formatMoney } from "@/libs/format/money";
import type { Tone } from "@/libs/theme";

const CHART_HEIGHT = 84;
const DOT_RADIUS = 5;
// The chart library reserves a label row under the plot, which the frame cuts off.
const FRAME_HEIGHT = CHART_HEIGHT + 6;
// The line stays within these percentages of the height, which leaves room for the fill and the dot.
const MIN_LEVEL = 22;
const MAX_LEVEL = 90;
// Keeps a change of a few cents from filling the whole height.
const MIN_RANGE_RATIO = 0.05;

interface PriceChartProps {
  history: PricePoint[];
  baselinePrice: string;
  currency: string;
  tone: Tone;
}

function describeHistory(history: PricePoint[], currency: string): string {
  const ends = history.filter((_, index) => index === 0 || index === history.length - 1);
  const prices = ends.map(
    ({ price, date }) => `${formatMoney(price, currency)} on ${formatDay(date)}`,
  );
  return `Price history, from ${prices.join(" to ")}`;
}

/** The price over time, against a dashed line at the price paid. */
export function PriceChart({ history, baselinePrice, currency, tone }: PriceChartProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);

  const baseline = Number(baselinePrice);
  const prices = history.map((point) => Number(point.price));
  const [lowest, highest] = [Math.min(baseline, ...prices), Math.max(baseline, ...prices)];
  const range = Math.max(highest - lowest, highest * MIN_RANGE_RATIO);
  const getLevel = (price: number) =>
    (MIN_LEVEL + MAX_LEVEL) / 2 +
    ((price - (lowest + highest) / 2) / range) * (MAX_LEVEL - MIN_LEVEL);
  const data = prices.map((price, index) => ({
    value: getLevel(price),
    hideDataPoint: index < prices.length - 1,
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={describeHistory(history, currency)}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.frame}
    >
      {width > 0 && (
        <View aria-hidden style={styles.plot}>
          <LineChart
            areaChart
            data={data}
            height={CHART_HEIGHT}
            width={width}
            maxValue={100}
            spacing={(width - DOT_RADIUS - 2) / (data.length - 1)}
            initialSpacing={1}
            endSpacing={0}
            disableScroll
            hideRules
            hideYAxisText
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisThickness={0}
            thickness={2.5}
            color={colors[tone]}
            dataPointsColor={colors[tone]}
            dataPointsRadius={DOT_RADIUS}
            startFillColor={colors[tone]}
            endFillColor={colors[tone]}
            startOpacity={0.22}
            endOpacity={0}
            showReferenceLine1
            referenceLine1Position={getLevel(baseline)}
            referenceLine1Config={{
              color: colors.secondary,
              width,
              dashWidth: 3,
              dashGap: 4,
              thickness: 1,
            }}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: FRAME_HEIGHT, overflow: "hidden" },
  plot: { pointerEvents: "none" },
});
