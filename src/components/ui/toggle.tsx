import type { ReactElement } from "react";
import { View } from "react-native";

import { mergeClasses } from "@/theme/merge-classes";

import { AppText } from "./app-text";
import { Touchable } from "./touchable";

interface ToggleProps {
  label: string;
  detail: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole line is the switch, since the system's own is smaller than a thumb. */
export function Toggle({ label, detail, isOn, onChange }: ToggleProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      className="flex-row items-center gap-3"
      onPress={() => onChange(!isOn)}
    >
      <View className="flex-1">
        <AppText variant="control">{label}</AppText>
        <AppText variant="caption">{detail}</AppText>
      </View>
      <View
        className={mergeClasses(
          "w-12 rounded-full p-0.5",
          isOn ? "items-end bg-brand" : "items-start bg-edge-firm",
        )}
      >
        <View className="h-6 w-6 rounded-full bg-white" />
      </View>
    </Touchable>
  );
}
