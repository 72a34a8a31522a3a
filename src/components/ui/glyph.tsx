import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { mergeClasses } from "@/theme/merge-classes";
import type { Colour } from "@/theme/tokens";
import { useSchemeColours } from "@/theme/use-scheme-colours";

import { TONES, type Tone } from "./tone";

interface GlyphProps {
  icon: LucideIcon;
  colour?: Colour;
  size?: number;
}

export function Glyph({ icon: Icon, colour = "ink-soft", size = 20 }: GlyphProps): ReactElement {
  return (
    <View aria-hidden>
      <Icon color={useSchemeColours()[colour]} size={size} />
    </View>
  );
}

interface GlyphTileProps {
  icon: LucideIcon;
  tone?: Tone;
  isLarge?: boolean;
}

export function GlyphTile({ icon, tone = "calm", isLarge }: GlyphTileProps): ReactElement {
  const shape = isLarge ? "h-16 w-16 rounded-hero" : "h-11 w-11 rounded-control";
  return (
    <View className={mergeClasses("items-center justify-center", shape, TONES[tone].tint)}>
      <Glyph icon={icon} colour={TONES[tone].colour} size={isLarge ? 28 : 20} />
    </View>
  );
}
