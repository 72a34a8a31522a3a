import { getOdometer } from "@/domain/readings";
import type { Household, Vehicle } from "@/schema/current";

import { check, vehicleAdditions } from "./manifest-records";

// A manifest's `mileageKm` is what the odometer shows, which can be a job's reading. The store keeps
// the owner's own there, so that one travels beside it.

export function toManifestVehicles(household: Household): object[] {
  return household.vehicles.map((vehicle) => {
    const { mileageKm } = getOdometer(household, vehicle);
    const ownMileageKm = vehicle.mileageKm;
    return mileageKm === ownMileageKm ? vehicle : { ...vehicle, mileageKm, ownMileageKm };
  });
}

/** `rows` are the manifest's, from which these vehicles were read. */
export function withOwnMileage(vehicles: readonly Vehicle[], rows: readonly unknown[]): Vehicle[] {
  return vehicles.map((vehicle, index) => {
    const { ownMileageKm } = check(vehicleAdditions.limits, rows[index], `vehicle ${index + 1}`);
    return { ...vehicle, mileageKm: ownMileageKm ?? vehicle.mileageKm };
  });
}
