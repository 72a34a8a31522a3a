import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { mergeClasses } from "@/theme/merge-classes";

import { Copy } from "./copy";
import { Field, type FieldProps } from "./field";
import { Glyph } from "./glyph";
import { Touchable } from "./touchable";

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  role: "radio" | "checkbox" | "button";
  isChosen?: boolean;
  onPress(): void;
}

export function Chip({ label, icon, role, isChosen, onPress }: ChipProps): ReactElement {
  const colour = isChosen ? "done" : "ink-soft";
  return (
    <Touchable
      role={role}
      aria-checked={isChosen}
      onPress={() => onPress()}
      className={mergeClasses(
        "max-w-full flex-row items-center justify-center gap-1.5 rounded-control border px-3",
        isChosen ? "border-done bg-done/tint" : "border-edge bg-raised",
      )}
    >
      {icon && <Glyph icon={icon} colour={colour} size={16} />}
      <Copy kind="tag" colour={colour} className="shrink">
        {label}
      </Copy>
    </Touchable>
  );
}

interface ChipChoiceProps<Value extends string> extends FieldProps {
  options: readonly Value[];
  labels: Record<Value, string>;
  icons?: Record<Value, LucideIcon>;
  value: Value;
  onChange(value: Value): void;
}

export function ChipChoice<Value extends string>({
  options,
  labels,
  icons,
  value,
  onChange,
  ...field
}: ChipChoiceProps<Value>): ReactElement {
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={labels[option]}
            icon={icons?.[option]}
            isChosen={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </Field>
  );
}
