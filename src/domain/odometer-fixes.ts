import type { Deadline, Household, Vehicle } from "@/schema/current";

import type { Day } from "./calendar";
import { countThreshold, getNextCorrection } from "./completion";
import { fromKm, toKm, type DistanceUnit } from "./distance";
import { patchDeadline, patchVehicle, requireById } from "./edits";
import { canFollow, getJobReadings, getOdometer, orderReadings, type Reading } from "./readings";
import { getLinks } from "./series";

/** What the owner puts right while entering a reading. It is saved in the same commit. */
export interface OdometerFixes {
  /** The unit that the vehicle's numbers were really typed in. */
  typedIn?: DistanceUnit;
  /** The right readings of completed jobs. */
  corrections?: readonly { id: string; km: number }[];
}

/** The open deadline after a job, if its threshold is the one counted from that job's reading. */
export function findCountedNext(household: Household, job: Deadline): Deadline | undefined {
  const next = getLinks(household.deadlines).next.get(job.id);
  if (next?.status !== "open" || next.mileageThresholdKm === null) return undefined;
  return countThreshold(household, job, next) === next.mileageThresholdKm ? next : undefined;
}

/** A known reading that cannot be true together with a new one. A job's comes first. */
export function findConflict(
  household: Household,
  vehicle: Vehicle,
  { day, km, job }: Reading & { day: Day },
  today: Day,
): Reading | undefined {
  const ofJobs = getJobReadings(household, vehicle).filter((other) => other.job.id !== job?.id);
  const entered = { day, km };
  const all = job
    ? orderReadings(vehicle, [...ofJobs, { ...entered, job }])
    : [...orderReadings(vehicle, ofJobs), entered];
  const place = all.findLastIndex((reading: Reading) => reading.job === job);
  const earlier: Reading[] = all.slice(0, place);

  // The owner has already overruled the readings that the odometer leaves out.
  const getKey = (reading: Reading): string => `${reading.day} ${reading.km}`;
  const believed = new Set(getOdometer(household, vehicle).readings.map(getKey));
  const isBelieved = (reading: Reading): boolean => believed.has(getKey(reading));
  // Overruled or not, a job's reading that is too high still makes its next threshold late.
  const makesLate = (reading: Reading): boolean =>
    reading.km > km && Boolean(reading.job && findCountedNext(household, reading.job));

  const before = earlier.findLast(makesLate) ?? earlier.findLast(isBelieved);
  if (before && !canFollow(before, entered)) return before;
  const after = all.slice(place + 1).find(isBelieved);
  return after && !canFollow(entered, { ...after, day: after.day ?? today }) ? after : undefined;
}

/** Keeps every number of a vehicle as it is shown, and changes the unit that it stands for. */
function relabelDistances(
  household: Household,
  vehicle: Vehicle,
  unit: DistanceUnit,
  now: string,
): Household {
  const relabel = (km: number): number => relabelKm(km, vehicle.distanceUnit, unit);
  const deadlines = household.deadlines.map((deadline) => {
    if (deadline.vehicleId !== vehicle.id) return deadline;
    const { completedKm, mileageThresholdKm, repeat } = deadline;
    return {
      ...deadline,
      completedKm: completedKm && relabel(completedKm),
      mileageThresholdKm: mileageThresholdKm && relabel(mileageThresholdKm),
      repeat: repeat !== "never" && repeat?.km ? { ...repeat, km: relabel(repeat.km) } : repeat,
      updatedAt: now,
    };
  });
  const changes = {
    distanceUnit: unit,
    mileageKm: relabel(vehicle.mileageKm),
    readings: vehicle.readings.map(({ day, km }) => ({ day, km: relabel(km) })),
  };
  return patchVehicle({ ...household, deadlines }, vehicle.id, changes, now);
}

export function relabelKm(km: number, shownIn: DistanceUnit, typedIn: DistanceUnit): number {
  return toKm(fromKm(km, shownIn), typedIn);
}

function correctReading(household: Household, id: string, km: number, now: string): Household {
  const job = requireById(household.deadlines, id);
  const next = findCountedNext(household, job);
  const corrected = patchDeadline(household, id, { completedKm: km }, now);
  if (!next) return corrected;
  const move = getNextCorrection(household, job, { ...job, completedKm: km }, next);
  return patchDeadline(corrected, next.id, move, now);
}

export function applyFixes(
  household: Household,
  vehicleId: string,
  { typedIn, corrections = [] }: OdometerFixes,
  now: string,
): Household {
  const vehicle = requireById(household.vehicles, vehicleId);
  return corrections.reduce(
    (fixed, { id, km }) => correctReading(fixed, id, km, now),
    typedIn ? relabelDistances(household, vehicle, typedIn, now) : household,
  );
}
