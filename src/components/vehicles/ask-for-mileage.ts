import { askForNumber } from "@/components/forms/value-dialog";
import { typedMileage } from "@/domain/forms";
import type { Vehicle } from "@/domain/records";
import type { RecordActions } from "@/store/record-actions";

export function askForMileage(records: RecordActions, { id, plate, mileageKm }: Vehicle): void {
  askForNumber({
    title: `Update mileage of ${plate}`,
    label: "Mileage",
    hint: "In kilometres, as the odometer shows it.",
    action: "Save",
    initial: String(mileageKm),
    schema: typedMileage,
    save: (km) => records.editVehicle(id, { mileageKm: km }),
  });
}
