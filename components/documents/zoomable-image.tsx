import { Image } from "expo-image";
import { useEffect, useState } from "react";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const IDENTITY_TRANSFORM = { scale: 1, x: 0, y: 0 };

/** Limits the offset along one axis so that the scaled view still covers its frame. */
function clampOffset(offset: number, frameLength: number, scale: number): number {
  "worklet";
  const maxOffset = (frameLength * (scale - 1)) / 2;
  return Math.min(maxOffset, Math.max(-maxOffset, offset));
}

interface ZoomableImageProps {
  uri: string;
  accessibilityLabel: string;
  /** While the image is zoomed, a drag pans it and must not turn the page. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  onError: () => void;
}

/** Pinch or double-tap to zoom, and drag to pan. */
export function ZoomableImage(props: ZoomableImageProps) {
  const { uri, accessibilityLabel, isZoomed, onZoomChange, onError } = props;
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  const transform = useSharedValue({ ...IDENTITY_TRANSFORM });

  // The pager ends a zoom when its buttons turn the page.
  useEffect(() => {
    if (!isZoomed) transform.set(withTiming({ ...IDENTITY_TRANSFORM }));
  }, [isZoomed, transform]);

  /** Returns the transform at `scale` that keeps the point (`focalX`, `focalY`) still. */
  function getZoomedTransform(scale: number, focalX: number, focalY: number) {
    "worklet";
    const { scale: previousScale, x, y } = transform.get();
    const ratio = scale / previousScale;
    return {
      scale,
      x: clampOffset(x * ratio + (focalX - width / 2) * (1 - ratio), width, scale),
      y: clampOffset(y * ratio + (focalY - height / 2) * (1 - ratio), height, scale),
    };
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const scale = Math.min(MAX_SCALE, Math.max(1, transform.get().scale * scaleChange));
      transform.set(getZoomedTransform(scale, focalX, focalY));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, transform.get().scale > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set({
        scale,
        x: clampOffset(x + changeX, width, scale),
        y: clampOffset(y + changeY, height, scale),
      });
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onEnd(({ x, y }) => {
      const scale = transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      transform.set(withTiming(getZoomedTransform(scale, x, y)));
      scheduleOnRN(onZoomChange, scale > 1);
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector
      gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}
      touchAction={isZoomed ? "none" : "pan-x"}
    >
      <View
        collapsable={false}
        onLayout={({ nativeEvent }: LayoutChangeEvent) => setFrame(nativeEvent.layout)}
        style={styles.frame}
      >
        <Animated.View style={[styles.fill, animatedStyle]}>
          <Image
            accessible
            accessibilityLabel={accessibilityLabel}
            source={uri}
            contentFit="contain"
            // A cached copy would outlive the file, and a downscaled one would blur a zoomed barcode.
            cachePolicy="none"
            allowDownscaling={false}
            onError={onError}
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden" },
  fill: { flex: 1, pointerEvents: "none" },
});
