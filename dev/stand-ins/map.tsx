import { StyleSheet, View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";

import { Touchable } from "@/components/ui/touchable";
import { useTheme } from "@/hooks/use-theme";
import type { MapMarker, MapProps } from "@/libs/services/controls";

const PALETTES = {
  light: { land: "#EEEBE3", park: "#CDE8C3", water: "#A9D6F0", road: "#FFFFFF" },
  dark: { land: "#2A2F38", park: "#26433A", water: "#1D3557", road: "#454C59" },
};
const STREETS = Array.from({ length: 12 }, (_, index) => {
  const offset = index * 44 - 40;
  return `M${offset} 0 l60 400 M0 ${offset + 30} l400 -50`;
}).join(" ");

/** Maps `value` to the middle 70% of the view, by its position among `values`. */
function toPercentage(value: number, values: number[]): `${number}%` {
  const minimum = Math.min(...values);
  const range = Math.max(...values) - minimum;
  return `${range === 0 ? 50 : 15 + (70 * (value - minimum)) / range}%`;
}

/** Draws generic streets, with `markers` at their relative positions. */
export function MapView({ markers, accessibilityLabel, onMarkerPress }: MapProps) {
  const palette = PALETTES[useTheme().scheme];
  const longitudes = markers.map((marker) => marker.longitude);
  const invertedLatitudes = markers.map((marker) => -marker.latitude);

  function renderMarker({ id, title, color, latitude, longitude }: MapMarker) {
    const positionStyle = {
      left: toPercentage(longitude, longitudes),
      top: toPercentage(-latitude, invertedLatitudes),
    };
    const colorStyle = { backgroundColor: color };
    const pin = <View style={[styles.pin, colorStyle]} />;
    return (
      <View key={id} style={[styles.marker, positionStyle]}>
        {onMarkerPress ? (
          <Touchable aria-label={title} onPress={() => onMarkerPress(id)}>
            {pin}
          </Touchable>
        ) : (
          pin
        )}
      </View>
    );
  }

  return (
    <View role="group" aria-label={accessibilityLabel} style={styles.map}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 400 400" preserveAspectRatio="xMidYMid slice">
          <Rect width={400} height={400} fill={palette.land} />
          <Path d="M66 110 l88 -11 l13 86 l-88 11z" fill={palette.park} />
          <Path d={STREETS} stroke={palette.road} strokeWidth={4} />
          <Path d="M0 370 C140 340 280 300 400 200 V400 H0z" fill={palette.water} />
        </Svg>
      </View>
      {markers.map(renderMarker)}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: "hidden" },
  marker: { position: "absolute", margin: -22 },
  pin: {
    width: 24,
    height: 24,
    margin: 10,
    borderRadius: 12,
    borderWidth: 3,
    borderColor: "#FFFFFF",
    boxShadow: "0 2px 6px rgba(0, 0, 0, 0.35)",
  },
});
