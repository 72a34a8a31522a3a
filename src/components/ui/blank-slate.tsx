import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Copy } from "./copy";
import { GlyphTile } from "./glyph";
import type { Tone } from "./tone";

interface BlankSlateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

export function BlankSlate({
  icon,
  tone = "done",
  title,
  message,
  children,
}: BlankSlateProps): ReactElement {
  return (
    <View className="w-full max-w-96 items-center gap-2 self-center px-2 py-12">
      <GlyphTile icon={icon} tone={tone} isLarge />
      <Copy kind="headline" role="heading" aria-level={2} className="max-w-full pt-3 text-center">
        {title}
      </Copy>
      <Copy className="max-w-full text-center">{message}</Copy>
      <View className="w-full gap-2.5 pt-4">{children}</View>
    </View>
  );
}
