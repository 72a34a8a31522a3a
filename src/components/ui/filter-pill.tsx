import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactElement } from "react";
import { View } from "react-native";

import { mergeClasses } from "@/theme/merge-classes";

import { HeaderText } from "./app-text";
import { Icon } from "./icon";
import { Touchable } from "./touchable";

interface FilterPillProps {
  /** "Filter by vehicle" */
  purpose: string;
  value: string;
  isActive: boolean;
  onPress(): unknown;
}

export function FilterPill({ purpose, value, isActive, onPress }: FilterPillProps): ReactElement {
  return (
    <Touchable
      aria-label={`${purpose}: ${value}`}
      onPress={onPress}
      className={mergeClasses(
        "grow flex-row items-center gap-2 rounded-sheet border bg-raised px-3.5 py-1",
        isActive ? "border-accent" : "border-edge-firm",
      )}
    >
      <View className={mergeClasses("h-2 w-2 rounded-full", isActive ? "bg-accent" : "bg-ink")} />
      <HeaderText variant="control" className="flex-1">
        {value}
      </HeaderText>
      <Icon icon={ChevronDown} size={18} />
    </Touchable>
  );
}
