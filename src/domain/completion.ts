import { LIMITS } from "@/registry/limits";
import type { Deadline, Household } from "@/schema/current";

import { daysBetween, type Day } from "./calendar";
import { countThreshold } from "./counted-thresholds";
import {
  patchDeadline,
  removeDeadlines,
  requireById,
  type DeadlineFields,
  type EditTime,
} from "./edits";
import { countFromDayDone, getEarliestNextDate, getNextDueDate, getRepeatRule } from "./repeat";

/** A wrong year is seldom exactly a year out, since jobs are done some weeks early or late. */
const DAYS_NEARLY_A_YEAR = 320;

export type CompletionDetails = Pick<Deadline, "amount" | "completedKm">;

export function completeDeadline(
  household: Household,
  id: string,
  completion: Partial<CompletionDetails> & { completedAt: Day },
  { now }: EditTime,
): Household {
  return patchDeadline(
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

/** What is proposed for the deadline after this one. Notes and attachments stay behind. */
export function getNextFields(household: Household, previous: Deadline): DeadlineFields {
  return {
    vehicleId: previous.vehicleId,
    type: previous.type,
    title: previous.title,
    dueDate: getNextDueDate(previous, household.settings),
    repeat: previous.repeat,
    amount: previous.amount,
    notes: null,
    mileageThresholdKm: countThreshold(household, previous),
    reminderOffsetsDays: previous.reminderOffsetsDays,
    reminderTime: previous.reminderTime,
    reminderSound: previous.reminderSound,
    previousDeadlineId: previous.id,
  };
}

export type NextCorrection = Partial<Pick<Deadline, "dueDate" | "mileageThresholdKm">>;

/** The owner may have changed the rule when they prepared the next one. */
const withRuleOf = (job: Deadline, next: Deadline): Deadline =>
  next.repeat === "never" ? job : { ...job, repeat: next.repeat };

/**
 * How the next deadline follows a corrected completion. A value moves only if it is still the one
 * counted from the job as it was, so one that the owner set stays.
 */
export function getNextCorrection(
  household: Household,
  before: Deadline,
  after: Deadline,
  next: Deadline,
): NextCorrection {
  const countDates = (job: Deadline): Day[] => [
    getEarliestNextDate(job, household.settings),
    getNextDueDate(job, household.settings),
    countFromDayDone(job, getRepeatRule(job, household.settings)),
  ];
  const way = countDates(withRuleOf(before, next)).indexOf(next.dueDate);
  const dueDate = countDates(withRuleOf(after, next))[way] ?? next.dueDate;
  const oldKm = countThreshold(household, before, next);
  const km = countThreshold(household, after, next);
  const movesDate = dueDate !== next.dueDate && dueDate <= LIMITS.lastDay;
  const { mileageThresholdKm: savedKm } = next;
  const isCounted = next.thresholdFrom !== null || savedKm === oldKm;
  const isCorrected = km !== oldKm || after.completedKm !== before.completedKm;
  const movesKm = isCounted && isCorrected && km !== null && km !== savedKm;
  return { ...(movesDate && { dueDate }), ...(movesKm && { mileageThresholdKm: km }) };
}
