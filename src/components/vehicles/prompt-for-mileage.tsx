import { promptForValue } from "@/components/forms/prompt-dialog";
import { confirm } from "@/components/ui/dialog";
import { formatDistance, type DistanceUnit } from "@/domain/distance";
import { mileageSchema } from "@/domain/forms";
import { formatDistanceInput, type TypedDistance } from "@/domain/number-inputs";
import type { Vehicle } from "@/format/current";
import type { RecordActions } from "@/store/record-actions";

import { MileageField } from "./mileage-field";

/** Questions a reading below a known one, since a dropped digit would put every threshold out of sight. */
export async function confirmReading(
  km: number,
  knownKm: number | null,
  unit: DistanceUnit,
): Promise<boolean> {
  if (knownKm === null || km >= knownKm) return true;
  return confirm({
    title: "Lower than the last reading",
    body: `You entered ${formatDistance(km, unit)}, and the odometer already showed ${formatDistance(knownKm, unit)}. Is a digit missing?`,
    confirmLabel: `Use ${formatDistance(km, unit)}`,
    variant: "secondary",
    cancelLabel: "Correct it",
  });
}

export function promptForMileage(records: RecordActions, vehicle: Vehicle): void {
  const { mileageKm: storedKm, distanceUnit: unit } = vehicle;
  const initial: TypedDistance = { text: formatDistanceInput(storedKm, unit), unit, storedKm };
  void promptForValue({
    title: `Update mileage of ${vehicle.plate}`,
    confirmLabel: "Save",
    usesKeyboard: true,
    initial,
    schema: mileageSchema,
    confirmValue: ({ mileageKm, distanceUnit }) =>
      confirmReading(mileageKm, storedKm, distanceUnit),
    save: (reading) => records.recordMileage(vehicle.id, reading),
    Input: ({ value, onChange, error, submit }) => (
      <MileageField
        autoFocus
        selectTextOnFocus
        hint="As the odometer shows it today."
        error={error}
        value={value}
        onChange={onChange}
        onSubmitEditing={submit}
      />
    ),
  });
}
