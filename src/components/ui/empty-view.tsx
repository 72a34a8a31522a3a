import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "./app-text";
import { IconTile } from "./icon";
import type { Tone } from "./tone";

interface EmptyViewProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyView({
  icon,
  tone = "accent",
  title,
  message,
  children,
}: EmptyViewProps): ReactElement {
  return (
    <View className="w-full max-w-96 items-center gap-2 self-center px-2 py-12">
      <IconTile icon={icon} tone={tone} isLarge />
      <AppText
        variant="headline"
        role="heading"
        aria-level={2}
        className="max-w-full pt-3 text-center"
      >
        {title}
      </AppText>
      <AppText className="max-w-full text-center">{message}</AppText>
      <View className="w-full gap-2.5 pt-4">{children}</View>
    </View>
  );
}
