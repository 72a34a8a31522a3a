import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { mergeClasses } from "@/theme/merge-classes";

import { AppText } from "./app-text";
import { Field, type FieldProps } from "./field";
import { Icon } from "./icon";
import { Touchable } from "./touchable";

interface ChipProps {
  label: string;
  /** The name for a screen reader, where the label is short for something. */
  accessibilityLabel?: string;
  icon?: LucideIcon;
  role: "radio" | "checkbox" | "button";
  isSelected?: boolean;
  onPress(): unknown;
}

export function Chip({
  label,
  accessibilityLabel,
  icon,
  role,
  isSelected,
  onPress,
}: ChipProps): ReactElement {
  const color = isSelected ? "accent" : "ink-soft";
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={onPress}
      className={mergeClasses(
        "max-w-full flex-row items-center justify-center gap-1.5 rounded-control border px-2",
        isSelected ? "border-accent bg-accent/tint" : "border-edge bg-raised",
      )}
    >
      {icon && <Icon icon={icon} color={color} size={16} />}
      <AppText variant="tag" color={color} className="shrink">
        {label}
      </AppText>
    </Touchable>
  );
}

interface ChipGroupProps<Value extends string> extends FieldProps {
  options: readonly Value[];
  labels: Record<Value, string>;
  icons?: Record<Value, LucideIcon>;
  value: Value;
  onChange(value: Value): void;
}

export function ChipGroup<Value extends string>({
  options,
  labels,
  icons,
  value,
  onChange,
  ...field
}: ChipGroupProps<Value>): ReactElement {
  return (
    <Field {...field}>
      <View
        role="radiogroup"
        aria-label={field.label}
        className="max-w-full flex-row flex-wrap gap-1.5"
      >
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={labels[option]}
            icon={icons?.[option]}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </Field>
  );
}
