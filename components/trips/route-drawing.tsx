import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";

import { Text } from "@/components/ui/text";
import { useTheme } from "@/hooks/use-theme";
import type { RoutePoint } from "@/libs/trips/route";

const WIDTH = 176;
const HEIGHT = 84;
const LABEL_WIDTH = 40;
const TOP = 22;
const PLOT_HEIGHT = 32;

function buildArcs(points: RoutePoint[]): string {
  return points
    .map(({ x, y }, index) => {
      const previous = points[index - 1];
      if (!previous) return `M ${x} ${y}`;
      const controlY = (previous.y + y) / 2 - Math.abs(x - previous.x) * 0.4;
      return `Q ${(previous.x + x) / 2} ${controlY} ${x} ${y}`;
    })
    .join(" ");
}

export function RouteDrawing({ route }: { route: RoutePoint[] }) {
  const { colors } = useTheme();
  const points = route.map(({ code, x, y }) => ({
    code,
    x: LABEL_WIDTH / 2 + x * (WIDTH - LABEL_WIDTH),
    y: TOP + y * PLOT_HEIGHT,
  }));

  return (
    <View aria-hidden style={styles.drawing}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path
          d={buildArcs(points)}
          fill="none"
          stroke={colors.onAccent}
          strokeOpacity={0.8}
          strokeWidth={1.75}
          strokeDasharray="1.5 5"
          strokeLinecap="round"
        />
        {points.map(({ x, y }) => (
          <G key={x}>
            <Circle cx={x} cy={y} r={9} fill={colors.accentOverlay} />
            <Circle cx={x} cy={y} r={4} fill={colors.onAccent} />
          </G>
        ))}
      </Svg>
      {points.map(({ code, x, y }) => {
        const positionStyle = { left: x - LABEL_WIDTH / 2, top: y + 12 };
        return (
          <Text
            key={x}
            variant="caption"
            color="onAccent"
            align="center"
            allowFontScaling={false}
            style={[styles.label, positionStyle]}
          >
            {code}
          </Text>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { width: WIDTH, height: HEIGHT },
  label: { position: "absolute", width: LABEL_WIDTH },
});
