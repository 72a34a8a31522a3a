import { indexById, memoizeByRef } from "@/lib/collections";
import type { Deadline, Household, Vehicle } from "@/schema/current";

// The dashboard, notices, reminders and pickers all ask here what is still in use.

export const isSold = ({ soldOn }: Partial<Vehicle>): boolean => Boolean(soldOn);

export const selectActiveVehicles = memoizeByRef((vehicles: readonly Vehicle[]) =>
  vehicles.filter((vehicle) => !isSold(vehicle)),
);

export function selectSoldVehicles(vehicles: readonly Vehicle[]): Vehicle[] {
  return vehicles.filter(isSold);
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

const indexByPlate = memoizeByRef(
  (vehicles: readonly Vehicle[]) =>
    new Map(selectActiveVehicles(vehicles).map((vehicle) => [vehicle.plate, vehicle])),
);

/** Another vehicle that keeps this one from having its plate. Sold vehicles claim none. */
export function findPlateHolder(
  vehicles: readonly Vehicle[],
  vehicle: Pick<Vehicle, "plate"> & Partial<Vehicle>,
): Vehicle | undefined {
  const holder = indexByPlate(vehicles).get(vehicle.plate);
  return isSold(vehicle) || holder?.id === vehicle.id ? undefined : holder;
}
