import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { mergeClasses } from "@/theme/merge-classes";
import type { Color } from "@/theme/tokens";
import { useThemeColors } from "@/theme/use-theme-colors";

import { TONES, type Tone } from "./tone";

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
  isLarge?: boolean;
}

export function IconTile({ icon, tone = "neutral", isLarge }: IconTileProps): ReactElement {
  const shape = isLarge ? "h-16 w-16 rounded-hero" : "h-11 w-11 rounded-control";
  return (
    <View className={mergeClasses("items-center justify-center", shape, TONES[tone].tint)}>
      <Icon icon={icon} color={TONES[tone].color} size={isLarge ? 28 : 20} />
    </View>
  );
}
