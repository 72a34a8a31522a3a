import { Image } from "expo-image";
import { useEffect, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue } from "react-native-reanimated";

import type { ViewerProps } from "./viewer.types";

const MAX_SCALE = 8;

// The image is decoded for a box twice the screen's size and shown at half. That keeps it sharp
// when zoomed, while decoding a large photo in full would crash Android.
const DOUBLE_BOX = {
  position: "absolute",
  left: "-50%",
  top: "-50%",
  width: "200%",
  height: "200%",
} as const;

export function ImageViewer({ uri, label, zoom, onError }: ViewerProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(zoom);
  const shift = useSharedValue({ x: 0, y: 0 });
  useEffect(() => {
    scale.set(zoom);
  }, [scale, zoom]);

  function withinEdges(x: number, y: number): { x: number; y: number } {
    "worklet";
    const slack = (scale.get() - 1) / 2;
    return {
      x: clamp(x, -width * slack, width * slack),
      y: clamp(y, -height * slack, height * slack),
    };
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) =>
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)),
    ),
    Gesture.Pan().onChange(({ changeX, changeY }) =>
      shift.set(withinEdges(shift.get().x + changeX, shift.get().y + changeY)),
    ),
  );
  const placement = useAnimatedStyle(() => {
    const { x, y } = withinEdges(shift.get().x, shift.get().y);
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() / 2 }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="flex-1 overflow-hidden">
        <Animated.View style={[DOUBLE_BOX, placement]}>
          <Image
            source={{ uri }}
            accessible
            accessibilityLabel={label}
            contentFit="contain"
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
            onError={() => onError("undisplayable")}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
