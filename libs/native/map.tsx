import Constants from "expo-constants";
import { use, useRef } from "react";
import { Platform, StyleSheet, Text, View } from "react-native";
import MapView, { Marker } from "react-native-maps";

import type { MapProps } from "@/libs/services/controls";
import { ThemeContext } from "@/libs/theme/context";

const INITIAL_SPAN_DEGREES = 0.012;
const EDGE_PADDING = { top: 60, right: 40, bottom: 40, left: 40 };

// Google Maps terminates the app when the build has no API key.
const IS_MAP_AVAILABLE = Platform.OS === "ios" || Constants.expoConfig?.extra?.hasGoogleMapsKey;

export function NativeMap({ markers, accessibilityLabel, isInteractive, onMarkerPress }: MapProps) {
  const { scheme, colors } = use(ThemeContext);
  const mapRef = useRef<MapView>(null);
  const [firstMarker] = markers;

  if (!IS_MAP_AVAILABLE || !firstMarker) {
    const messageStyle = { color: colors.secondary };
    return (
      <View style={styles.unavailable}>
        <Text style={messageStyle}>The map isn’t available.</Text>
      </View>
    );
  }

  function frameMarkers() {
    if (markers.length < 2) return;
    mapRef.current?.fitToCoordinates(markers, { edgePadding: EDGE_PADDING, animated: false });
  }

  return (
    <MapView
      // The initial region applies only on mount, so a change of coordinates remounts the map.
      key={markers.map(({ latitude, longitude }) => `${latitude},${longitude}`).join()}
      ref={mapRef}
      accessibilityLabel={accessibilityLabel}
      userInterfaceStyle={scheme}
      toolbarEnabled={false}
      initialRegion={{
        latitude: firstMarker.latitude,
        longitude: firstMarker.longitude,
        latitudeDelta: INITIAL_SPAN_DEGREES,
        longitudeDelta: INITIAL_SPAN_DEGREES,
      }}
      onMapReady={frameMarkers}
      style={[styles.map, !isInteractive && styles.inert]}
    >
      {markers.map(({ id, title, color, latitude, longitude }) => (
        <Marker
          key={id}
          title={title}
          pinColor={color}
          coordinate={{ latitude, longitude }}
          onPress={() => onMarkerPress?.(id)}
        />
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  inert: { pointerEvents: "none" },
  unavailable: { flex: 1, alignItems: "center", justifyContent: "center" },
});
