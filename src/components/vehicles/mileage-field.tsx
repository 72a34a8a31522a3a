import type { ReactElement } from "react";
import { View } from "react-native";

import { Chip } from "@/components/ui/chips";
import { TextField, type TextFieldProps } from "@/components/ui/field";
import type { DistanceUnit } from "@/domain/distance";
import { changeUnit, getTypedUnit, type TypedDistance } from "@/domain/number-inputs";
import { DISTANCE_UNIT_NAMES, DISTANCE_UNITS } from "@/registry/vehicle-options";

import type { MileageEntry } from "./mileage-entry";

interface MileageFieldProps extends Omit<TextFieldProps, "label" | "value" | "onChange"> {
  value: TypedDistance;
  /** Absent for a new vehicle, which has no numbers to ask about. */
  entry?: MileageEntry;
  onChange(value: TypedDistance): void;
}

/** A vehicle's mileage, with the choice of its unit beside it. */
export function MileageField({
  value,
  entry,
  onChange,
  ...field
}: MileageFieldProps): ReactElement {
  async function chooseUnit(unit: DistanceUnit): Promise<void> {
    const changed = entry ? await entry.switchUnit(value, unit) : changeUnit(value, unit);
    if (changed) onChange(changed);
  }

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
              onPress={() => chooseUnit(unit)}
            />
          ))}
        </View>
      }
    />
  );
}
