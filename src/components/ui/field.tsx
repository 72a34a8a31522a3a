import type { LucideIcon } from "lucide-react-native";
import { useRef, type ReactElement, type ReactNode } from "react";
import { TextInput, View, type TextInputProps } from "react-native";

import { mergeClasses } from "@/theme/merge-classes";
import { useThemeColors } from "@/theme/use-theme-colors";

import { AppText } from "./app-text";
import { Icon } from "./icon";
import { useInvalidField, type InvalidField } from "./invalid-fields";
import { Touchable } from "./touchable";
import { useAnnouncement } from "./use-announcement";

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** The label stands beside the control where both fit. */
  isInline?: boolean;
}

/** The box of an inline field takes the rest of its line. */
export const INLINE_BOX_CLASSES = "w-36 grow";

const boxClasses = (error: string | undefined, more: string): string =>
  mergeClasses(
    "min-h-12 w-full rounded-control border bg-raised px-3 py-2.5",
    error ? "border-danger" : "border-edge-firm",
    more,
  );

// With a line height, iOS sets an input's text too low. In a browser, Tailwind's base style would
// make an empty input's text and caret pale grey.
export function inputClasses(error: string | undefined, more?: string): string {
  return boxClasses(
    error,
    mergeClasses("font-regular text-[1rem] text-ink web:placeholder-shown:text-ink", more),
  );
}

export function Field({
  label,
  hint,
  error,
  isInline,
  inputRef,
  children,
}: FieldProps & { inputRef?: InvalidField["input"]; children: ReactNode }): ReactElement {
  const ref = useInvalidField(Boolean(error), inputRef);
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View
      ref={ref}
      className={
        isInline ? "flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1.5" : "gap-1.5"
      }
    >
      <AppText variant="tag">{label}</AppText>
      {children}
      {error ? (
        <AppText color="danger" role="alert">
          {error}
        </AppText>
      ) : (
        hint && <AppText variant="caption">{hint}</AppText>
      )}
    </View>
  );
}

export interface TextFieldProps extends FieldProps, TextInputProps {
  /** Drawn beside the input, as a unit is. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  className,
  trailing,
  ...input
}: TextFieldProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  return (
    <Field label={label} hint={hint} error={error} inputRef={inputRef}>
      <View className="flex-row items-center gap-2">
        <View className="min-w-0 flex-1">
          <TextInput
            ref={inputRef}
            aria-label={label}
            aria-invalid={Boolean(error)}
            placeholderTextColor={useThemeColors()["ink-faint"]}
            textAlignVertical={input.multiline ? "top" : "center"}
            className={inputClasses(error, className)}
            {...input}
          />
        </View>
        {trailing}
      </View>
    </Field>
  );
}

interface PickerFieldProps extends FieldProps {
  value: string;
  placeholder: string;
  icon: LucideIcon;
  onPress(): unknown;
  /** A picker that unfolds in place. */
  children?: ReactNode;
}

/** Looks like an input, and opens a picker. */
export function PickerField({
  value,
  placeholder,
  icon,
  onPress,
  children,
  ...field
}: PickerFieldProps): ReactElement {
  return (
    <Field {...field}>
      <Touchable
        aria-label={value ? `${field.label}: ${value}` : field.label}
        className={boxClasses(
          field.error,
          mergeClasses("flex-row items-center gap-2", field.isInline && INLINE_BOX_CLASSES),
        )}
        onPress={onPress}
      >
        <AppText color={value ? "ink" : "ink-faint"} className="flex-1 text-input">
          {value || placeholder}
        </AppText>
        <Icon icon={icon} />
      </Touchable>
      {children}
    </Field>
  );
}
