import type { Deadline, Household, Vehicle } from "@/schema/current";

import type { Day } from "./calendar";
import { countThreshold } from "./completion";
import { fromKm, getRepeatKm, toKm, type DistanceUnit } from "./distance";
import { patchDeadline, patchVehicle, requireById } from "./edits";
import {
  canFollow,
  getJobReadings,
  getOdometer,
  orderReadings,
  type DatedReading,
  type Reading,
} from "./readings";
import { getLinks } from "./series";

/** What the owner puts right while entering a reading. It is saved in the same commit. */
export interface OdometerFixes {
  /** The unit that the vehicle's numbers were really typed in. */
  typedIn?: DistanceUnit;
  /** The right readings of completed jobs. */
  corrections?: readonly { id: string; km: number }[];
}

/**
 * The open deadline after a job, if its threshold is the one counted from that job's reading.
 * Without a reading it was counted from some other, which may be gone by now.
 */
export function findCountedNext(household: Household, job: Deadline): Deadline | undefined {
  const next = getLinks(household.deadlines).next.get(job.id);
  if (next?.status !== "open" || next.mileageThresholdKm === null) return undefined;
  const isCounted =
    job.completedKm === null || countThreshold(household, job, next) === next.mileageThresholdKm;
  return isCounted ? next : undefined;
}

const isWellBelow = (reading: DatedReading, km: number): boolean =>
  reading.km < km && !canFollow(reading, { ...reading, km });

/** A job whose next threshold was counted from well above this later reading, and so is late. */
function findLateThreshold(
  household: Household,
  vehicle: Vehicle,
  entered: DatedReading,
): Reading | undefined {
  for (const job of household.deadlines) {
    const day = job.completedAt;
    if (job.vehicleId !== vehicle.id || !day || day > entered.day) continue;
    const next = findCountedNext(household, job);
    const intervalKm = next && (getRepeatKm(next) ?? getRepeatKm(job));
    if (!next?.mileageThresholdKm || !intervalKm) continue;
    const km = job.completedKm ?? next.mileageThresholdKm - intervalKm;
    // After a job without a reading, the owner may have set it. An earlier update has asked them.
    const wasKept =
      job.completedKm === null &&
      vehicle.readings.some(
        (own) => own.day > day && own.day > job.updatedAt && isWellBelow(own, km),
      );
    if (isWellBelow(entered, km) && !wasKept) return { day, km, job };
  }
  return undefined;
}

/** A known reading that cannot be true together with a new one. One behind a late threshold comes first. */
export function findConflict(
  household: Household,
  vehicle: Vehicle,
  { day, km, job }: DatedReading,
  today: Day,
): Reading | undefined {
  const entered = { day, km };
  const late = findLateThreshold(household, vehicle, entered);
  if (late) return late;

  const ofJobs = getJobReadings(household, vehicle).filter((other) => other.job.id !== job?.id);
  const all: Reading[] = job
    ? orderReadings(vehicle, [...ofJobs, { ...entered, job }])
    : [...orderReadings(vehicle, ofJobs), entered];
  const place = all.findLastIndex((reading) => reading.job === job);

  // The owner has already overruled the readings that the odometer leaves out.
  const getKey = (reading: Reading): string => `${reading.day} ${reading.km}`;
  const believed = new Set(getOdometer(household, vehicle).readings.map(getKey));
  const isBelieved = (reading: Reading): boolean => believed.has(getKey(reading));

  const before = all.slice(0, place).findLast(isBelieved);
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
  const mileageThresholdKm = next && countThreshold(household, { ...job, completedKm: km }, next);
  if (!next || !mileageThresholdKm) return corrected;
  return patchDeadline(corrected, next.id, { mileageThresholdKm }, now);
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
