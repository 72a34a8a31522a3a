import { getJobIdsFrom, getJobReadings } from "@/domain/readings";
import { compareStrings } from "@/lib/collections";
import type * as v3 from "@/schema/v3";

type Vehicle = v3.Household["vehicles"][number];

/**
 * Release 1.1.0 copied a job's reading onto its vehicle, where it outlived a correction. This
 * leaves the owner's own readings. Where 1.1.0 kept none, the oldest copy stands in for them.
 */
export function dropCopiedReadings({ vehicles, deadlines }: v3.Household): Vehicle[] {
  const ofJobs = new Set(
    deadlines.map(
      (job) => `${job.vehicleId} ${job.completedAt ?? job.lastCompletedAt} ${job.completedKm}`,
    ),
  );
  return vehicles.map((vehicle) => {
    // A newer backup that 1.1.0 restored has a job's reading as its mileage, but not in its list.
    const isUnlisted =
      vehicle.readings.length > 0 && vehicle.readings.every(({ km }) => km !== vehicle.mileageKm);
    const unlisted = getJobReadings({ deadlines }, vehicle)
      .filter(({ km }) => isUnlisted && km === vehicle.mileageKm)
      .map(({ day, km }) => ({ day, km }));
    const all = [...vehicle.readings, ...unlisted].sort((left, right) =>
      compareStrings(left.day, right.day),
    );
    const own = all.filter(({ day, km }) => !ofJobs.has(`${vehicle.id} ${day} ${km}`));
    const newest = all.at(-1);
    // Any other undated mileage was never a copy.
    if (newest?.km !== vehicle.mileageKm) return { ...vehicle, readings: own };
    const readings = own.length > 0 ? own : all.slice(0, 1);
    return {
      ...vehicle,
      readings,
      mileageKm: (readings.at(-1) ?? newest).km,
      // A job's reading replaced any of its day, so one that is still there was entered after it.
      readAfterJobIds: own.includes(newest)
        ? getJobIdsFrom({ deadlines }, vehicle, newest.day)
        : [],
    };
  });
}
