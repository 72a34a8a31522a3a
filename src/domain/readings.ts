import { compareStrings, memoizeByRef } from "@/lib/collections";
import { pluralize } from "@/lib/format";
import type { Vehicle } from "@/schema/current";

import { daysBetween, formatDay, type Day } from "./calendar";

export type Reading = Vehicle["readings"][number];
type Odometer = Pick<Vehicle, "mileageKm" | "readings">;

const READINGS_KEPT = 12;
/** Closer readings are thinned out, so that frequent ones do not push out those that give the pace. */
const MIN_GAP_DAYS = 7;
const PACE_DAYS = { min: 14, max: 365 };
const DAYS_SHOWN_AS_AGE = 60;
const NEAR_DAYS = { before: 92, after: 14 };
const MAX_KM_PER_DAY = 1_000;
/** Readings this far apart look like one digit too many or too few, however much time has passed. */
const WRONG_DIGIT = { times: 5, km: 30_000 };

// A backup may list them in any order.
const sortReadings = memoizeByRef((readings: readonly Reading[]) =>
  [...readings].sort((left, right) => compareStrings(left.day, right.day) || left.km - right.km),
);

/** Null if the age of the vehicle's mileage is not known. */
function getLastReading({ mileageKm, readings }: Odometer): Reading | null {
  const last = sortReadings(readings).at(-1);
  return last?.km === mileageKm ? last : null;
}

/** "Read today", "Read 12 days ago" or "Read on 3 Mar 2026" */
export function formatReadingAge(vehicle: Odometer, today: Day): string {
  const day = getLastReading(vehicle)?.day;
  if (!day) return "Date of reading not known";
  const days = daysBetween(day, today);
  if (days < 0 || days > DAYS_SHOWN_AS_AGE) return `Read on ${formatDay(day)}`;
  return `Read ${days === 0 ? "today" : days === 1 ? "yesterday" : `${pluralize(days, "day")} ago`}`;
}

/** Whether an odometer can get from one reading to the other. */
function canFollow(earlier: Reading, later: Reading): boolean {
  const km = later.km - earlier.km;
  return km >= 0 && km <= MAX_KM_PER_DAY * (daysBetween(earlier.day, later.day) + 1);
}

/** What the odometer showed around a day. A reading before it is preferred, as it errs on the early side. */
export function getKmNear({ readings }: Odometer, day: Day): number | null {
  const near = sortReadings(readings).filter((reading) => {
    const days = daysBetween(day, reading.day);
    return days >= -NEAR_DAYS.before && days <= NEAR_DAYS.after;
  });
  return (near.findLast((reading) => reading.day <= day) ?? near[0])?.km ?? null;
}

/** A known mileage that makes a new reading doubtful. Its day is null if it is not dated. */
export interface Conflict {
  km: number;
  day: Day | null;
}

const isDigitApart = (lowKm: number, highKm: number): boolean =>
  highKm > WRONG_DIGIT.times * lowKm && highKm - lowKm > WRONG_DIGIT.km;

/** For a reading that would replace the vehicle's mileage. */
export function findConflict(vehicle: Odometer, km: number): Conflict | null {
  const { mileageKm } = vehicle;
  const isOdd = km < mileageKm || isDigitApart(mileageKm, km);
  return isOdd ? { km: mileageKm, day: getLastReading(vehicle)?.day ?? null } : null;
}

/** For the reading of a job, which may be older than the vehicle's mileage. */
export function findConflictOn(vehicle: Odometer, reading: Reading, today: Day): Conflict | null {
  if (!isOlderReading(vehicle, reading, today)) return findConflict(vehicle, reading.km);
  const sorted = sortReadings(vehicle.readings);
  const before = sorted.findLast(({ day }) => day <= reading.day);
  if (before && reading.km < before.km) return before;
  const after = sorted.find(({ day }) => day > reading.day) ?? { km: vehicle.mileageKm, day: null };
  const fits = canFollow(reading, { km: after.km, day: after.day ?? today });
  return fits && !isDigitApart(reading.km, after.km) ? null : after;
}

/** Whether a reading is from before the vehicle's own, and so must not replace it. */
export function isOlderReading(vehicle: Odometer, { day, km }: Reading, today: Day): boolean {
  const last = getLastReading(vehicle);
  return day < today && (last ? day < last.day : km < vehicle.mileageKm);
}

/** Makes a reading the current one. Any that are higher or later were mistakes, and are dropped. */
export function addReading({ readings }: Pick<Odometer, "readings">, reading: Reading): Odometer {
  const earlier = sortReadings(readings).filter(
    ({ day, km }) => day < reading.day && km <= reading.km,
  );
  const kept = earlier.filter((one) => canFollow(one, earlier.at(-1) ?? one));
  const [beforeLast, last] = kept.slice(-2);
  if (beforeLast && last && daysBetween(beforeLast.day, last.day) < MIN_GAP_DAYS) kept.pop();
  return { mileageKm: reading.km, readings: [...kept, reading].slice(-READINGS_KEPT) };
}

/** Keeps the reading of an older job for the pace, unless it contradicts the others. */
export function addOlderReading(vehicle: Odometer, reading: Reading, today: Day): Reading[] {
  if (findConflictOn(vehicle, reading, today)) return vehicle.readings;
  const others = vehicle.readings.filter(({ day }) => day !== reading.day);
  return sortReadings([...others, reading]).slice(-READINGS_KEPT);
}

interface Pace {
  km: number;
  days: number;
  /** The day of the last reading. */
  until: Day;
}

/** The distance driven over the last year's readings, or since the last one before that. */
export function getPace(vehicle: Odometer): Pace | null {
  const last = getLastReading(vehicle);
  if (!last) return null;
  const spans = sortReadings(vehicle.readings)
    .filter((reading) => canFollow(reading, last))
    .map(({ day, km }) => ({ km: last.km - km, days: daysBetween(day, last.day), until: last.day }))
    .filter(({ days }) => days >= PACE_DAYS.min);
  const pace = spans.find(({ days }) => days <= PACE_DAYS.max) ?? spans.at(-1);
  return pace && pace.km > 0 ? pace : null;
}
