import type { Deadline, Household, Vehicle } from "@/format/current";
import { indexById, memoizeByRef } from "@/lib/collections";

// The dashboard, notices, reminders and pickers all ask here what is still in use.

export const selectActiveVehicles = memoizeByRef((vehicles: readonly Vehicle[]) =>
  vehicles.filter(({ soldOn }) => soldOn === null),
);

export function selectSoldVehicles(vehicles: readonly Vehicle[]): Vehicle[] {
  return vehicles.filter(({ soldOn }) => soldOn !== null);
}

/** The deadlines, open and completed, of the vehicles that are not sold. */
export const selectActiveDeadlines = memoizeByRef(
  ({ vehicles, deadlines }: Household): readonly Deadline[] => {
    const active = indexById(selectActiveVehicles(vehicles));
    // Giving back the same list keeps everything that is memoised on it.
    return active.size === vehicles.length
      ? deadlines
      : deadlines.filter(({ vehicleId }) => active.has(vehicleId));
  },
);

/** Another vehicle in use that has this plate. A sold one's plate is free. */
export function findPlateHolder(
  vehicles: readonly Vehicle[],
  plate: string,
  exceptId?: string,
): Vehicle | undefined {
  return selectActiveVehicles(vehicles).find(
    (other) => other.id !== exceptId && other.plate.normalize() === plate.normalize(),
  );
}
