import { Image } from "expo-image";
import { useEffect, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue } from "react-native-reanimated";

import type { ViewerProps } from "./viewer.types";

const CLOSEST = 8;

export function ImageViewer({ uri, label, zoom, onFault }: ViewerProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(zoom);
  const shift = useSharedValue({ x: 0, y: 0 });
  useEffect(() => scale.set(zoom), [scale, zoom]);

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
      scale.set(clamp(scale.get() * scaleChange, 1, CLOSEST)),
    ),
    Gesture.Pan().onChange(({ changeX, changeY }) =>
      shift.set(withinEdges(shift.get().x + changeX, shift.get().y + changeY)),
    ),
  );
  const placement = useAnimatedStyle(() => {
    const { x, y } = withinEdges(shift.get().x, shift.get().y);
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="flex-1 overflow-hidden">
        <Animated.View style={[StyleSheet.absoluteFill, placement]}>
          <Image
            source={{ uri }}
            alt={label}
            contentFit="contain"
            allowDownscaling={false}
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
            onError={() => onFault("undisplayable")}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
