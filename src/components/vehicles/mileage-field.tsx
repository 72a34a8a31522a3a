import type { ReactElement } from "react";
import { View } from "react-native";

import { Chip } from "@/components/ui/chips";
import { TextField, type TextFieldProps } from "@/components/ui/field";
import { changeUnit, getTypedUnit, type TypedDistance } from "@/domain/number-inputs";
import { DISTANCE_UNIT_NAMES, DISTANCE_UNITS } from "@/registry/vehicle-options";

interface MileageFieldProps extends Omit<TextFieldProps, "label" | "value" | "onChange"> {
  value: TypedDistance;
  onChange(value: TypedDistance): void;
}

/** A vehicle's mileage, with the choice of its unit beside it. */
export function MileageField({ value, onChange, ...field }: MileageFieldProps): ReactElement {
  return (
    <TextField
      {...field}
      label="Mileage"
      inputMode="numeric"
      value={value.text}
      onChangeText={(text) => onChange({ ...value, text, unit: getTypedUnit({ ...value, text }) })}
      trailing={
        <View role="radiogroup" aria-label="Unit" className="flex-row gap-2">
          {DISTANCE_UNITS.map((unit) => (
            <Chip
              key={unit}
              role="radio"
              label={unit}
              accessibilityLabel={DISTANCE_UNIT_NAMES[unit]}
              isSelected={unit === value.unit}
              onPress={() => onChange(changeUnit(value, unit))}
            />
          ))}
        </View>
      }
    />
  );
}
