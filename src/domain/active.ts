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

const getStoppedIds = memoizeByRef((vehicle: Vehicle) => new Set(vehicle.stoppedDeadlineIds));

/** A custom deadline can be the owner's own, such as a driving licence, so it outlasts a sale. */
export const outlastsSale = ({ type }: Pick<Deadline, "type">): boolean => type === "custom";

export function isActive(deadline: Pick<Deadline, "id" | "type">, vehicle: Vehicle): boolean {
  return !isSold(vehicle) || (outlastsSale(deadline) && !getStoppedIds(vehicle).has(deadline.id));
}

/** The deadlines, open and completed, that no sale has stopped. */
export const selectActiveDeadlines = memoizeByRef(
  ({ vehicles, deadlines }: Household): readonly Deadline[] => {
    // Giving back the same list keeps everything that is memoised on it.
    if (!vehicles.some(isSold)) return deadlines;
    const byId = indexById(vehicles);
    return deadlines.filter((deadline) => {
      const vehicle = byId.get(deadline.vehicleId);
      return vehicle && isActive(deadline, vehicle);
    });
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
