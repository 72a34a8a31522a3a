import { useState, type ReactElement } from "react";

import { Field, INLINE_BOX_CLASSES, inputClasses } from "@/components/ui/field";
import { LIMITS } from "@/registry/limits";

import type { DateTimeFieldProps } from "./date-time-field.types";

export function DateTimeField({
  mode,
  value,
  onChange,
  latest = LIMITS.lastDay,
  ...field
}: DateTimeFieldProps): ReactElement {
  // While it has the focus the input keeps its own text, or a slow save would undo the typing.
  const [typed, setTyped] = useState<string | null>(null);
  return (
    <Field {...field}>
      <input
        type={mode}
        aria-label={field.label}
        aria-invalid={Boolean(field.error)}
        className={inputClasses(field.error, field.isInline ? INLINE_BOX_CLASSES : undefined)}
        style={{ colorScheme: "light dark" }}
        max={mode === "date" ? latest : undefined}
        value={typed ?? value}
        onBlur={() => setTyped(null)}
        onChange={({ target }) => {
          setTyped(target.value);
          if (target.value || mode === "date") onChange(target.value);
        }}
      />
    </Field>
  );
}
