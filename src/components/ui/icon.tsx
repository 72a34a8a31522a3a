import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { mergeClasses } from "@/theme/merge-classes";
import type { Color } from "@/theme/tokens";
import { useThemeColors } from "@/theme/use-theme-colors";

import { HUE_TINTS, TONES, type Hue, type Tone } from "./tone";

interface IconProps {
  icon: LucideIcon;
  color?: Color;
  size?: number;
}

export function Icon({ icon: Svg, color = "ink-soft", size = 20 }: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg color={useThemeColors()[color]} size={size} />
    </View>
  );
}

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  /** Takes the place of the tone. */
  hue?: Hue;
  isLarge?: boolean;
}

export function IconTile({ icon, tone = "neutral", hue, isLarge }: IconTileProps): ReactElement {
  const shape = isLarge ? "h-16 w-16 rounded-hero" : "h-11 w-11 rounded-control";
  const { color, tint } = hue ? { color: hue, tint: HUE_TINTS[hue] } : TONES[tone];
  return (
    <View className={mergeClasses("items-center justify-center", shape, tint)}>
      <Icon icon={icon} color={color} size={isLarge ? 28 : 20} />
    </View>
  );
}
