import { promptForNumber } from "@/components/forms/prompt-dialog";
import { mileageInput } from "@/domain/forms";
import type { Vehicle } from "@/format/current";
import type { RecordActions } from "@/store/record-actions";

export function promptForMileage(records: RecordActions, { id, plate, mileageKm }: Vehicle): void {
  promptForNumber({
    title: `Update mileage of ${plate}`,
    label: "Mileage",
    hint: "In kilometres, as the odometer shows it.",
    confirmLabel: "Save",
    initial: String(mileageKm),
    schema: mileageInput,
    save: (km) => records.editVehicle(id, { mileageKm: km }),
  });
}
