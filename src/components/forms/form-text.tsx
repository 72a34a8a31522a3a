import type { ReactElement } from "react";
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";

import { TextField, type TextFieldProps } from "@/components/ui/field";

interface FormTextProps<Typed extends FieldValues, Saved> extends TextFieldProps {
  control: Control<Typed, unknown, Saved>;
  name: FieldPathByValue<Typed, string>;
}

export function FormText<Typed extends FieldValues, Saved>({
  control,
  name,
  ...props
}: FormTextProps<Typed, Saved>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      {...props}
    />
  );
}
