import { Image } from "expo-image";
import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { clampOffset, clampZoom } from "@/lib/zoom";

import { DOUBLE_SIZE, PAPER } from "./image-styles";
import type { ViewerProps } from "./viewer.types";

interface Size {
  width: number;
  height: number;
}

const NO_SIZE: Size = { width: 0, height: 0 };
const CENTRED = { alignItems: "center", justifyContent: "center" } as const;

function fitInside(image: Size, frame: Size): Size {
  if (image.width === 0 || image.height === 0) return NO_SIZE;
  const ratio = Math.min(frame.width / image.width, frame.height / image.height);
  return { width: image.width * ratio, height: image.height * ratio };
}

export function ImageViewer({ uri, label, zoom, onReport }: ViewerProps): ReactElement {
  const [frame, setFrame] = useState(NO_SIZE);
  const [natural, setNatural] = useState(NO_SIZE);
  const fitted = fitInside(natural, frame);
  const scale = useSharedValue(zoom);
  const offset = useSharedValue({ x: 0, y: 0 });
  useEffect(() => {
    scale.set(zoom);
  }, [scale, zoom]);

  function withinEdges({ x, y }: { x: number; y: number }): { x: number; y: number } {
    "worklet";
    return {
      x: clampOffset(x, fitted.width * scale.get(), frame.width),
      y: clampOffset(y, fitted.height * scale.get(), frame.height),
    };
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch()
      .onChange(({ scaleChange }) => scale.set(clampZoom(scale.get() * scaleChange)))
      .onEnd(() => scheduleOnRN(onReport, { zoom: scale.get() })),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      const { x, y } = withinEdges(offset.get());
      offset.set(withinEdges({ x: x + changeX, y: y + changeY }));
    }),
  );
  const placement = useAnimatedStyle(() => {
    const { x, y } = withinEdges(offset.get());
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() / 2 }] };
  });

  // The image is decoded for twice the frame's size. That keeps it sharp when zoomed, while
  // decoding a large photo in full would crash Android.
  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        className="flex-1 overflow-hidden"
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      >
        <Animated.View style={[DOUBLE_SIZE, CENTRED, placement]}>
          {/* A point smaller, so that no white line shows around a photo. */}
          <View
            style={[
              PAPER,
              {
                width: Math.max(0, 2 * fitted.width - 2),
                height: Math.max(0, 2 * fitted.height - 2),
              },
            ]}
          />
          <Image
            source={{ uri }}
            accessible
            accessibilityLabel={label}
            contentFit="contain"
            cachePolicy="none"
            enforceEarlyResizing
            // A browser would drag the image out of the page instead of panning it.
            draggable={false}
            style={StyleSheet.absoluteFill}
            onLoad={({ source }) => setNatural(source)}
            onError={() => onReport({ error: "undisplayable" })}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
