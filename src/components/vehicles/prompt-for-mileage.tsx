import { promptForValue } from "@/components/forms/prompt-dialog";
import { confirm } from "@/components/ui/dialog";
import { formatDistance, type DistanceUnit } from "@/domain/distance";
import { mileageSchema } from "@/domain/forms";
import { formatDistanceInput, type TypedDistance } from "@/domain/number-inputs";
import type { Vehicle } from "@/format/current";
import type { RecordActions } from "@/store/record-actions";

import { MileageField } from "./mileage-field";

/** Questions a reading that contradicts a known one, since a wrong digit puts thresholds out of sight. */
export function confirmOddReading(
  km: number,
  knownKm: number,
  unit: DistanceUnit,
): Promise<boolean> {
  const [entered, known] = [km, knownKm].map((one) => formatDistance(one, unit));
  const isLower = km < knownKm;
  return confirm({
    title: isLower ? "Lower than the last reading" : "Higher than a later reading",
    body: isLower
      ? `You entered ${entered}, and the odometer already showed ${known}. Is a digit missing?`
      : `You entered ${entered}, and later the odometer showed only ${known}. Is there a digit too many?`,
    confirmLabel: `Use ${entered}`,
    variant: "secondary",
    cancelLabel: "Correct it",
  });
}

/** For today's reading, which is odd only if it is lower than the vehicle's mileage. */
export async function confirmReading(
  km: number,
  storedKm: number,
  unit: DistanceUnit,
): Promise<boolean> {
  return km >= storedKm || confirmOddReading(km, storedKm, unit);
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
