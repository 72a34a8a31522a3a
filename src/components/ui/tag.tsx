import type { ReactElement } from "react";
import { View } from "react-native";

import { mergeClasses } from "@/theme/merge-classes";

import { AppText } from "./app-text";
import { TONES, type Tone } from "./tone";

export function Tag({
  tone = "neutral",
  children,
}: {
  tone?: Tone;
  children: string;
}): ReactElement {
  return (
    <View className={mergeClasses("max-w-full rounded-chip px-2 py-0.5", TONES[tone].tint)}>
      <AppText variant="tag" color={TONES[tone].color}>
        {children}
      </AppText>
    </View>
  );
}
