import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import type { Color } from "@/theme/tokens";
import { useThemeColors } from "@/theme/use-theme-colors";

const SIZE = 92;
const STROKE = 8;
const CENTRE = SIZE / 2;
const RADIUS = CENTRE - STROKE / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: CENTRE, cy: CENTRE, r: RADIUS, strokeWidth: STROKE, fill: "none" };

interface ProgressRingProps {
  /** From 0 to 1, clockwise from the top. */
  progress: number;
  color: Color;
  /** Says in words what the ring shows. */
  children: ReactNode;
}

export function ProgressRing({ progress, color, children }: ProgressRingProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View className="items-center justify-center" style={{ width: SIZE, height: SIZE }}>
      <View aria-hidden className="absolute inset-0" style={{ transform: [{ rotate: "-90deg" }] }}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE} stroke={colors.pressed} />
          <Circle
            {...CIRCLE}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={`${progress * CIRCUMFERENCE} ${CIRCUMFERENCE}`}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}
