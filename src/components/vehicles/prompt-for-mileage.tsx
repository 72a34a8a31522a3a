import { promptForValue } from "@/components/forms/prompt-dialog";
import { confirm } from "@/components/ui/dialog";
import { formatDay } from "@/domain/calendar";
import { formatDistance, type DistanceUnit } from "@/domain/distance";
import { mileageSchema } from "@/domain/forms";
import { getVehicleLabel } from "@/domain/household";
import { formatDistanceInput, type TypedDistance } from "@/domain/number-inputs";
import { findConflict, type Conflict } from "@/domain/readings";
import type { Vehicle } from "@/schema/current";
import type { RecordActions } from "@/store/record-actions";

import { MileageField } from "./mileage-field";

/** Questions a doubtful reading, since one wrong digit puts thresholds out of sight. */
export async function confirmReading(
  km: number,
  conflict: Conflict | null,
  unit: DistanceUnit,
): Promise<boolean> {
  if (!conflict) return true;
  const entered = formatDistance(km, unit);
  const when = conflict.day ? ` on ${formatDay(conflict.day)}` : "";
  return confirm({
    title: km < conflict.km ? "Lower than expected" : "Higher than expected",
    body: `You entered ${entered}, and the odometer showed ${formatDistance(conflict.km, unit)}${when}. Check the digits.`,
    confirmLabel: `Use ${entered}`,
    variant: "secondary",
    cancelLabel: "Correct it",
  });
}

export function promptForMileage(records: RecordActions, vehicle: Vehicle): void {
  const { mileageKm: storedKm, distanceUnit: unit } = vehicle;
  const initial: TypedDistance = { text: formatDistanceInput(storedKm, unit), unit, storedKm };
  void promptForValue({
    title: `Update mileage of ${getVehicleLabel(vehicle)}`,
    confirmLabel: "Save",
    usesKeyboard: true,
    initial,
    schema: mileageSchema,
    confirmValue: ({ mileageKm, distanceUnit }) =>
      confirmReading(mileageKm, findConflict(vehicle, mileageKm), distanceUnit),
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
