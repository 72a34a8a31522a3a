import type { FieldProps } from "@/components/ui/field";

export interface DateTimeFieldProps extends FieldProps {
  mode: "date" | "time";
  /** YYYY-MM-DD or HH:mm, and empty while there is none. */
  value: string;
  onChange(value: string): void;
  /** The last day that can be chosen. */
  latest?: string;
}
