import { groupBy } from "es-toolkit/array/groupBy";
import { partition } from "es-toolkit/array/partition";

import { compareStrings, memoizeByRef } from "@/lib/collections";
import { pluralize } from "@/lib/format";
import type { Deadline, Household, Vehicle } from "@/schema/current";

import { daysBetween, formatDay, type Day } from "./calendar";

// A vehicle stores only the readings that its owner entered, and a job stores its own. The mileage
// is derived from both, so correcting, reopening or deleting a job leaves nothing to repair.

export interface Reading {
  /** Null for a mileage whose age is not known. */
  day: Day | null;
  km: number;
  /** Absent for the owner's own readings. */
  job?: Deadline;
}

export type DatedReading = Reading & { day: Day };
export type JobReading = DatedReading & { job: Deadline };
type Jobs = Pick<Household, "deadlines">;

export interface Odometer extends Pick<Vehicle, "mileageKm" | "distanceUnit"> {
  readOn: Day | null;
  /** Oldest first, up to the mileage. One that a later reading contradicts is left out. */
  readings: readonly Reading[];
}

const READINGS_KEPT = 12;
/** Closer readings are thinned out, so that frequent ones do not push out those that give the pace. */
const MIN_GAP_DAYS = 7;
const PACE_DAYS = { min: 14, max: 365 };
const DAYS_SHOWN_AS_AGE = 60;
const NEAR_DAYS = { before: 92, after: 14 };
const MAX_KM = { sameDay: 2_000, perDay: 1_000 };
/** Readings this far apart look like one digit too many or too few, however much time has passed. */
const WRONG_DIGIT = { minTimes: 5, maxTimes: 20, km: 30_000 };

/** The one rule for whether two readings can both be true. */
export function canFollow(earlier: Reading, later: Reading): boolean {
  const km = later.km - earlier.km;
  const times = later.km / earlier.km;
  const days = earlier.day && later.day ? daysBetween(earlier.day, later.day) : Infinity;
  const isDigitApart =
    km > WRONG_DIGIT.km && times > WRONG_DIGIT.minTimes && times < WRONG_DIGIT.maxTimes;
  return km >= 0 && km <= MAX_KM.sameDay + MAX_KM.perDay * days && !isDigitApart;
}

const byDay = (left: DatedReading, right: DatedReading): number =>
  compareStrings(left.day, right.day) || left.km - right.km;

const groupJobReadings = memoizeByRef((deadlines: readonly Deadline[]) => {
  const readings: JobReading[] = [];
  for (const job of deadlines) {
    const { completedAt: day, completedKm: km } = job;
    if (day && km !== null) readings.push({ day, km, job });
  }
  return groupBy(readings, ({ job }) => job.vehicleId);
});

export function getJobReadings({ deadlines }: Jobs, { id }: Vehicle): readonly JobReading[] {
  return groupJobReadings(deadlines)[id] ?? [];
}

/** The owner's readings and those of the jobs, in the order in which they were taken. */
export function orderReadings(vehicle: Vehicle, ofJobs: readonly JobReading[]): Reading[] {
  const { mileageKm: km } = vehicle;
  const own = [...vehicle.readings].sort(byDay);
  const latest: Reading = (own.at(-1)?.km === km && own.pop()) || { day: null, km };
  const jobs = [...ofJobs].sort(byDay);
  // One that is both later and higher has been reopened and done since.
  const wasEnteredBefore = (reading: JobReading): boolean =>
    vehicle.readAfterJobIds.includes(reading.job.id) &&
    (reading.day === latest.day || reading.km <= km);
  const lastLower = jobs.findLast((reading) => reading.km < km);
  const [later, earlier] = partition(jobs, (reading) =>
    latest.day
      ? reading.day >= latest.day && !wasEnteredBefore(reading)
      : !lastLower || byDay(lastLower, reading) < 0,
  );
  return [...[...own, ...earlier].sort(byDay), latest, ...later];
}

const getOdometers = memoizeByRef((deadlines: readonly Deadline[]) =>
  memoizeByRef((vehicle: Vehicle): Odometer => {
    const newestFirst: Reading[] = [];
    for (const reading of orderReadings(
      vehicle,
      getJobReadings({ deadlines }, vehicle),
    ).reverse()) {
      const later = newestFirst.at(-1);
      if (!later || canFollow(reading, later)) newestFirst.push(reading);
    }
    const { km, day } = newestFirst[0] as Reading;
    const { distanceUnit } = vehicle;
    return { mileageKm: km, readOn: day, distanceUnit, readings: newestFirst.reverse() };
  }),
);

/** What to show and count from, in place of the vehicle's stored `mileageKm`. */
export function getOdometer({ deadlines }: Jobs, vehicle: Vehicle): Odometer {
  return getOdometers(deadlines)(vehicle);
}

/** The vehicle's fields once the owner has entered today's reading. */
export function addReading(
  household: Jobs,
  vehicle: Vehicle,
  reading: Vehicle["readings"][number],
): Pick<Vehicle, "mileageKm" | "readings" | "readAfterJobIds"> {
  const kept = vehicle.readings.filter(({ day }) => day < reading.day).sort(byDay);
  const [beforeLast, last] = kept.slice(-2);
  if (beforeLast && last && daysBetween(beforeLast.day, last.day) < MIN_GAP_DAYS) {
    // Of two that disagree, the later one is the correction.
    kept.splice(canFollow(beforeLast, last) ? -1 : -2, 1);
  }
  return {
    mileageKm: reading.km,
    readings: [...kept, reading].slice(-READINGS_KEPT),
    readAfterJobIds: getJobIdsFrom(household, vehicle, reading.day),
  };
}

/** The jobs whose readings are from this day or later. */
export function getJobIdsFrom(household: Jobs, vehicle: Vehicle, firstDay: Day): string[] {
  return getJobReadings(household, vehicle)
    .filter(({ day }) => day >= firstDay)
    .map(({ job }) => job.id);
}

/** "Read today", "Read 12 days ago" or "Read on 3 Mar 2026" */
export function formatReadingAge({ readOn }: Odometer, today: Day): string {
  if (!readOn) return "Date of reading not known";
  const days = daysBetween(readOn, today);
  if (days < 0 || days > DAYS_SHOWN_AS_AGE) return `Read on ${formatDay(readOn)}`;
  return `Read ${days === 0 ? "today" : days === 1 ? "yesterday" : `${pluralize(days, "day")} ago`}`;
}

const isDated = (reading: Reading): reading is DatedReading => reading.day !== null;

/** What the odometer showed around a day. A reading before it is preferred, as it errs on the early side. */
export function getKmNear(readings: readonly Reading[], day: Day): number | null {
  const near = readings.filter(isDated).filter((reading) => {
    const days = daysBetween(day, reading.day);
    return days >= -NEAR_DAYS.before && days <= NEAR_DAYS.after;
  });
  return (near.findLast((reading) => reading.day <= day) ?? near[0])?.km ?? null;
}

interface Pace {
  km: number;
  days: number;
  /** The day of the last reading. */
  until: Day;
}

/** The distance driven over the last year's readings, or since the last one before that. */
export function getPace({ mileageKm, readOn: until, readings }: Odometer): Pace | null {
  if (!until) return null;
  const spans = readings
    .filter(isDated)
    .map(({ day, km }) => ({ km: mileageKm - km, days: daysBetween(day, until), until }))
    .filter(({ days }) => days >= PACE_DAYS.min);
  const pace = spans.find(({ days }) => days <= PACE_DAYS.max) ?? spans.at(-1);
  return pace && pace.km > 0 ? pace : null;
}
