import { promptForValue } from "@/components/forms/prompt-dialog";
import { mileageSchema } from "@/domain/forms";
import { getVehicleLabel } from "@/domain/household";
import { formatDistanceInput, type TypedDistance } from "@/domain/number-inputs";
import type { OdometerFixes } from "@/domain/odometer-fixes";
import { getOdometer } from "@/domain/readings";
import type { Vehicle } from "@/schema/current";
import type { AppStore } from "@/store/create-store";
import { selectHousehold } from "@/store/state";

import { confirmReading } from "./confirm-reading";
import { startMileageEntry } from "./mileage-entry";
import { MileageField } from "./mileage-field";

export function promptForMileage(store: AppStore, vehicle: Vehicle): void {
  const { id, distanceUnit: unit } = vehicle;
  const storedKm = getOdometer(selectHousehold(store.state.getState()), vehicle).mileageKm;
  const initial: TypedDistance = { text: formatDistanceInput(storedKm, unit), unit, storedKm };
  const entry = startMileageEntry(store, vehicle);
  let fixes: OdometerFixes | null = null;
  void promptForValue({
    title: `Update mileage of ${getVehicleLabel(vehicle)}`,
    confirmLabel: "Save",
    usesKeyboard: true,
    initial,
    schema: mileageSchema,
    async confirmValue({ mileageKm: km, distanceUnit }) {
      const meant = await entry.resolveUnit(distanceUnit);
      if (!meant) return false;
      const day = store.state.getState().today;
      fixes = await confirmReading(store, { id, distanceUnit }, { day, km }, meant.fixes);
      return fixes !== null;
    },
    save: (reading) => store.records.recordMileage(id, reading, fixes ?? {}),
    Input: ({ value, onChange, error, submit }) => (
      <MileageField
        autoFocus
        selectTextOnFocus
        hint="As the odometer shows it today."
        entry={entry}
        error={error}
        value={value}
        onChange={onChange}
        onSubmitEditing={submit}
      />
    ),
  });
}
