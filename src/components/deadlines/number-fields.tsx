import type { ComponentProps, ReactElement } from "react";
import type { FieldValues } from "react-hook-form";

import { FormTextField } from "@/components/forms/form-text-field";
import { AppText } from "@/components/ui/app-text";
import type { DistanceUnit } from "@/domain/distance";
import { useCurrency } from "@/hooks/use-currency";
import { getCurrencySymbol } from "@/lib/format";

type NumberFieldProps<Values extends FieldValues, Parsed> = ComponentProps<
  typeof FormTextField<Values, Parsed>
>;

const Unit = ({ children }: { children: string }): ReactElement => (
  <AppText variant="control" color="ink-soft">
    {children}
  </AppText>
);

export function AmountField<Values extends FieldValues, Parsed>(
  props: NumberFieldProps<Values, Parsed>,
): ReactElement {
  const currency = useCurrency();
  return (
    <FormTextField
      placeholder="Optional"
      inputMode="decimal"
      trailing={currency && <Unit>{getCurrencySymbol(currency)}</Unit>}
      {...props}
    />
  );
}

export function DistanceField<Values extends FieldValues, Parsed>({
  unit,
  ...props
}: NumberFieldProps<Values, Parsed> & { unit: DistanceUnit }): ReactElement {
  return (
    <FormTextField
      placeholder="Optional"
      inputMode="numeric"
      trailing={<Unit>{unit}</Unit>}
      {...props}
    />
  );
}
