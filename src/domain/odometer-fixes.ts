import { LIMITS } from "@/registry/limits";
import type { Deadline, Household, Vehicle } from "@/schema/current";

import type { Day } from "./calendar";
import { addDistances, fromKm, toKm, type DistanceUnit } from "./distance";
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
  /** The right reading of a completed job, or for the threshold of an open one to count from. */
  corrections?: readonly { id: string; km: number }[];
}

/** A known reading, with the open deadline whose threshold was counted from it. */
export interface Conflict extends Reading {
  counted?: Deadline;
}

function isCountedFrom({ status, thresholdFrom: from }: Deadline, job: Deadline): boolean {
  if (!from || status !== "open" || job.status !== "completed") return false;
  return from.km === job.completedKm || from.day === job.completedAt;
}

function findCountedNext(household: Household, job: Deadline): Deadline | undefined {
  const next = getLinks(household.deadlines).next.get(job.id);
  return next && isCountedFrom(next, job) ? next : undefined;
}

/** A threshold that was counted from well above a later reading is late, even if its job is gone. */
function findLateThreshold(
  { deadlines }: Household,
  vehicle: Vehicle,
  entered: DatedReading,
): Conflict | undefined {
  for (const counted of deadlines) {
    const { thresholdFrom: from, vehicleId, status } = counted;
    if (!from || vehicleId !== vehicle.id || status !== "open" || from.day > entered.day) continue;
    if (from.km <= entered.km || canFollow(entered, { ...entered, km: from.km })) continue;
    const job = getLinks(deadlines).previous.get(counted.id);
    // Completing that job again offers the move itself.
    if (job && job.id === entered.job?.id) continue;
    return { ...from, counted, job: job && isCountedFrom(counted, job) ? job : undefined };
  }
  return undefined;
}

/** A known reading that cannot be true together with a new one. One behind a late threshold comes first. */
export function findConflict(
  household: Household,
  vehicle: Vehicle,
  { day, km, job }: DatedReading,
  today: Day,
): Conflict | undefined {
  const entered = { day, km };
  const late = findLateThreshold(household, vehicle, { day, km, job });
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
  const after = all.slice(place + 1).find(isBelieved);
  const known =
    (before && !canFollow(before, entered) && before) ||
    (after && !canFollow(entered, { ...after, day: after.day ?? today }) && after);
  if (!known) return undefined;
  return { ...known, counted: known.job && findCountedNext(household, known.job) };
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
    const { completedKm, mileageThresholdKm, thresholdFrom, repeat } = deadline;
    return {
      ...deadline,
      completedKm: completedKm && relabel(completedKm),
      mileageThresholdKm: mileageThresholdKm && relabel(mileageThresholdKm),
      thresholdFrom: thresholdFrom && { ...thresholdFrom, km: relabel(thresholdFrom.km) },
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
  const target = requireById(household.deadlines, id);
  const isJob = target.status === "completed";
  const corrected = isJob ? patchDeadline(household, id, { completedKm: km }, now) : household;
  const counted = isJob ? findCountedNext(household, target) : target;
  if (!counted?.thresholdFrom || counted.mileageThresholdKm === null) return corrected;
  const unit = requireById(household.vehicles, target.vehicleId).distanceUnit;
  const intervalKm = addDistances(counted.mileageThresholdKm, -counted.thresholdFrom.km, unit);
  const moved = {
    mileageThresholdKm: Math.min(addDistances(km, intervalKm, unit), LIMITS.mileageKm),
    thresholdFrom: { ...counted.thresholdFrom, km },
  };
  return patchDeadline(corrected, counted.id, moved, now);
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
