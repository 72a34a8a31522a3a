import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactElement } from "react";
import { View } from "react-native";

import { mergeClasses } from "@/theme/merge-classes";

import { Copy } from "./copy";
import { Glyph } from "./glyph";
import { Touchable } from "./touchable";

interface FilterPillProps {
  /** "Filter by vehicle" */
  purpose: string;
  value: string;
  isNarrowed: boolean;
  onPress(): void;
}

export function FilterPill({ purpose, value, isNarrowed, onPress }: FilterPillProps): ReactElement {
  return (
    <Touchable
      aria-label={`${purpose}: ${value}`}
      onPress={() => onPress()}
      className={mergeClasses(
        "flex-1 flex-row items-center gap-2 rounded-full border bg-raised px-4",
        isNarrowed ? "border-done" : "border-edge-firm",
      )}
    >
      <View className={mergeClasses("h-2 w-2 rounded-full", isNarrowed ? "bg-done" : "bg-ink")} />
      <Copy kind="control" numberOfLines={1} className="flex-1">
        {value}
      </Copy>
      <Glyph icon={ChevronDown} size={18} />
    </Touchable>
  );
}
