import Check from "lucide-react-native/icons/check";
import Minus from "lucide-react-native/icons/minus";
import type { ReactElement } from "react";
import { View } from "react-native";

import { mergeClasses } from "@/theme/merge-classes";

import { AppText } from "./app-text";
import { Icon } from "./icon";
import { Touchable } from "./touchable";

interface CheckboxProps {
  label: string;
  detail?: string;
  /** "mixed" is for one that stands for several, of which some are ticked. */
  isChecked: boolean | "mixed";
  onChange(isChecked: boolean): void;
}

export function Checkbox({ label, detail, isChecked, onChange }: CheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      className="flex-row items-center gap-3 py-1"
      onPress={() => onChange(isChecked !== true)}
    >
      <View
        className={mergeClasses(
          "h-6 w-6 items-center justify-center rounded-[7px]",
          isChecked ? "bg-brand" : "border-2 border-edge-firm",
        )}
      >
        {isChecked && <Icon icon={isChecked === true ? Check : Minus} color="on-brand" size={16} />}
      </View>
      <View className="flex-1">
        <AppText variant="control">{label}</AppText>
        {detail && <AppText variant="caption">{detail}</AppText>}
      </View>
    </Touchable>
  );
}
