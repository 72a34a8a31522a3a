import { TYPES_WITH_MILEAGE } from "@/registry/deadline-types";
import { LIMITS } from "@/registry/limits";
import type { Deadline, Household, Vehicle } from "@/schema/current";

import { daysBetween, type Day } from "./calendar";
import { addDistances, getRepeatKm } from "./distance";
import {
  patchDeadline,
  patchVehicle,
  removeDeadlines,
  requireById,
  type DeadlineFields,
  type EditTime,
} from "./edits";
import { getVehicleFor } from "./household";
import { addOlderReading, addReading, getKmNear, isOlderReading } from "./readings";
import { getNextDueDate } from "./repeat";

/** A wrong year is seldom exactly a year out, since jobs are done some weeks early or late. */
const DAYS_NEARLY_A_YEAR = 320;

export type CompletionDetails = Pick<Deadline, "amount" | "completedKm">;

export function completeDeadline(
  household: Household,
  id: string,
  completion: Partial<CompletionDetails> & { completedAt: Day },
  { now, today }: EditTime,
): Household {
  const completed = patchDeadline(
    household,
    id,
    {
      ...completion,
      status: "completed",
      nextNotNeeded: false,
      snoozedUntil: null,
      lastCompletedAt: null,
    },
    now,
  );
  const vehicle = getVehicleFor(household.vehicles, requireById(household.deadlines, id));
  const { completedAt: day, completedKm: km = null } = completion;
  if (km === null) return completed;
  const reading = { day, km };
  const odometer = isOlderReading(vehicle, reading, today)
    ? { readings: addOlderReading(vehicle, reading, today) }
    : addReading(vehicle, reading);
  return patchVehicle(completed, vehicle.id, odometer, now);
}

export function reopenDeadline(
  household: Household,
  id: string,
  nextId: string | undefined,
  now: string,
): Household {
  const { completedAt, lastCompletedAt } = requireById(household.deadlines, id);
  return patchDeadline(
    nextId ? removeDeadlines(household, (deadline) => deadline.id === nextId) : household,
    id,
    {
      status: "open",
      completedAt: null,
      nextNotNeeded: false,
      lastCompletedAt: completedAt ?? lastCompletedAt,
    },
    now,
  );
}

/** Roughly how many years a day is after the due date: negative if before, and 0 if near it. */
export function getYearsFromDue({ dueDate }: Deadline, day: Day): number {
  const days = daysBetween(dueDate, day);
  return Math.abs(days) < DAYS_NEARLY_A_YEAR ? 0 : Math.round(days / 365);
}

/** Null if no reading is from around the completion, since a guess could put the threshold far out. */
export function getNextThreshold(
  { completedKm, completedAt, dueDate }: Deadline,
  vehicle: Vehicle,
  intervalKm: number,
): number | null {
  const km = completedKm ?? getKmNear(vehicle, completedAt ?? dueDate);
  if (km === null) return null;
  return Math.min(addDistances(km, intervalKm, vehicle.distanceUnit), LIMITS.mileageKm);
}

/** What is proposed for the deadline after this one. Notes and attachments stay behind. */
export function getNextFields(
  { vehicles, settings }: Household,
  previous: Deadline,
): DeadlineFields {
  const km = TYPES_WITH_MILEAGE.includes(previous.type) && getRepeatKm(previous);
  return {
    vehicleId: previous.vehicleId,
    type: previous.type,
    title: previous.title,
    dueDate: getNextDueDate(previous, settings),
    repeat: previous.repeat,
    amount: previous.amount,
    notes: null,
    mileageThresholdKm: km
      ? getNextThreshold(previous, getVehicleFor(vehicles, previous), km)
      : null,
    reminderOffsetsDays: previous.reminderOffsetsDays,
    reminderTime: previous.reminderTime,
    reminderSound: previous.reminderSound,
    previousDeadlineId: previous.id,
  };
}

export type NextCorrection = Partial<Pick<Deadline, "dueDate" | "mileageThresholdKm">>;

/** What a prepared next deadline would become, after its predecessor's completion was corrected. */
export function getNextCorrection(
  household: Household,
  reopened: Deadline,
  completed: Deadline,
  next: Deadline,
): NextCorrection {
  // The owner may have changed the rule when they prepared the next one.
  const repeat = next.repeat === "never" ? completed.repeat : next.repeat;
  const completedAt = reopened.lastCompletedAt;
  const before = getNextFields(household, { ...reopened, repeat, completedAt });
  const { dueDate, mileageThresholdKm: km } = getNextFields(household, { ...completed, repeat });
  const movesDate = ![before.dueDate, next.dueDate].includes(dueDate) && dueDate <= LIMITS.lastDay;
  const movesKm = ![before.mileageThresholdKm, next.mileageThresholdKm, null].includes(km);
  return { ...(movesDate && { dueDate }), ...(movesKm && { mileageThresholdKm: km }) };
}
