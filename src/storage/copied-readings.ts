import { getJobIdsFrom, getJobReadings, getOdometer } from "@/domain/readings";
import { compareStrings } from "@/lib/collections";
import type * as v3 from "@/schema/v3";

type Vehicle = v3.Household["vehicles"][number];

/**
 * Release 1.1.0 copied a job's reading onto its vehicle, where it outlived a correction. This
 * leaves the owner's own readings, and never changes the mileage that shows.
 */
export function dropCopiedReadings(household: v3.Household): Vehicle[] {
  return household.vehicles.map((vehicle) => {
    const ofJobs = getJobReadings(household, vehicle);
    const all = [...vehicle.readings].sort((left, right) => compareStrings(left.day, right.day));
    const own = all.filter(
      ({ day, km }) => !ofJobs.some((job) => job.day === day && job.km === km),
    );
    // Where 1.1.0 kept none of the owner's, the oldest copy stands in for them.
    const readings = own.length > 0 ? own : all.slice(0, 1);
    const repaired = { ...vehicle, readings, mileageKm: readings.at(-1)?.km ?? vehicle.mileageKm };
    if (getOdometer(household, repaired).mileageKm === vehicle.mileageKm) return repaired;

    // The jobs do not give this mileage, so it stays as the owner's own.
    const newest = all.at(-1);
    if (newest?.km !== vehicle.mileageKm) return { ...vehicle, readings: own };
    return {
      ...vehicle,
      readings: own.includes(newest) ? own : [...own, newest],
      readAfterJobIds: getJobIdsFrom(household, vehicle, newest.day),
    };
  });
}
