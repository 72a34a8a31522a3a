import { formatCount } from "@/lib/format";
import { TYPES_WITH_MILEAGE } from "@/registry/deadline-types";
import type { Deadline, Vehicle } from "@/schema/current";

import { DAYS_WITHOUT_YEAR, daysBetween, formatDay, shiftDays, type Day } from "./calendar";
import { getPace, type Odometer } from "./readings";

export type DistanceUnit = Vehicle["distanceUnit"];

const KM_PER_UNIT: Record<DistanceUnit, number> = { km: 1, mi: 1.609344 };
/** An estimate further off than this says nothing. */
const MAX_ESTIMATE_DAYS = 3_650;

/** A mile is longer than a kilometre, so whole miles come back from `fromKm` unchanged. */
export function toKm(distance: number, unit: DistanceUnit): number {
  return Math.round(distance * KM_PER_UNIT[unit]);
}

export function fromKm(km: number, unit: DistanceUnit): number {
  return Math.round(km / KM_PER_UNIT[unit]);
}

/** Adds in the owner's unit, since two roundings to kilometres can add up to a mile. */
export function addDistances(leftKm: number, rightKm: number, unit: DistanceUnit): number {
  return toKm(fromKm(leftKm, unit) + fromKm(rightKm, unit), unit);
}

/** "45,000 km" or "28,000 mi" */
export function formatDistance(km: number, unit: DistanceUnit): string {
  return `${formatCount(fromKm(km, unit))} ${unit}`;
}

/** The distance in a deadline's own repeat rule, if it has one. */
export function getRepeatKm({ repeat }: Deadline): number | undefined {
  return repeat === "never" ? undefined : repeat?.km;
}

/** Whether a job has a threshold, or a rule that gives its next one a threshold. */
export function watchesDistance(deadline: Deadline): boolean {
  const hasDistance = Boolean(getRepeatKm(deadline)) || deadline.mileageThresholdKm !== null;
  return hasDistance && TYPES_WITH_MILEAGE.includes(deadline.type);
}

type WithThreshold = Pick<Deadline, "type" | "mileageThresholdKm">;

/** Null for a deadline without a mileage threshold. Zero or less means that it is reached. */
export function getKmRemaining(
  { type, mileageThresholdKm }: WithThreshold,
  { mileageKm, distanceUnit }: Odometer,
): number | null {
  const hasThreshold = mileageThresholdKm !== null && TYPES_WITH_MILEAGE.includes(type);
  return hasThreshold ? addDistances(mileageThresholdKm, -mileageKm, distanceUnit) : null;
}

export function formatKmRemaining(km: number, unit: DistanceUnit): string {
  if (km === 0) return "Mileage reached";
  return `${formatDistance(Math.abs(km), unit)} ${km > 0 ? "to go" : "over"}`;
}

/**
 * The day on which the threshold will be reached, which is past if the last reading is old.
 * Null if there is no threshold, it is known to be reached, or the pace is not known.
 */
export function estimateThresholdDay(deadline: WithThreshold, odometer: Odometer): Day | null {
  const km = getKmRemaining(deadline, odometer) ?? 0;
  const pace = km > 0 ? getPace(odometer) : null;
  if (!pace) return null;
  const days = Math.ceil((km * pace.days) / pace.km);
  return days <= MAX_ESTIMATE_DAYS ? shiftDays(pace.until, days) : null;
}

/** "about 12 Mar at your pace", with the year if the day is far off. */
export function formatEstimate(day: Day, today: Day): string {
  if (day <= today) return "probably reached by now";
  const isNear = daysBetween(today, day) < DAYS_WITHOUT_YEAR;
  return `about ${isNear ? formatDay(day, "d MMM") : formatDay(day)} at your pace`;
}
