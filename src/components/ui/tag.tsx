import type { ReactElement } from "react";
import { View } from "react-native";

import { mergeClasses } from "@/theme/merge-classes";

import { Copy } from "./copy";
import { TONES, type Tone } from "./tone";

export function Tag({ tone = "calm", children }: { tone?: Tone; children: string }): ReactElement {
  return (
    <View className={mergeClasses("max-w-full rounded-chip px-2 py-0.5", TONES[tone].tint)}>
      <Copy kind="tag" colour={TONES[tone].colour}>
        {children}
      </Copy>
    </View>
  );
}
