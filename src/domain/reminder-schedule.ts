import { union } from "es-toolkit/array/union";
import { isNotNil } from "es-toolkit/predicate/isNotNil";

import { indexById, memoizeByRef } from "@/lib/collections";
import { pluralize } from "@/lib/format";
import type { Deadline, Household, Settings } from "@/schema/current";

import { selectActiveDeadlines } from "./active";
import { daysBetween, shiftDays, type Day } from "./calendar";
import { FIRST_FOLLOW_UPS, isReachedReminder, type ReminderTiming } from "./reminder-timing";
import { getEarliestNextDate, getFirstDateFrom, getRepeatRule } from "./repeat";
import { selectWithoutNext } from "./series";
import { selectThresholds, type Threshold } from "./thresholds";

/** When one deadline's reminders come. For a completed one, `dueDate` is the proposed next date. */
export interface ReminderSchedule extends ReminderTiming {
  id: string;
  deadline: Deadline;
  /** The day on which the pace reaches its mileage threshold. */
  estimateOffset: number | null;
  oldReadingOffset: number | null;
}

function createSchedule(
  deadline: Deadline,
  dueDate: Day,
  offsets: readonly number[],
  followUps: readonly number[] | null,
): ReminderSchedule {
  return {
    id: deadline.id,
    deadline,
    dueDate,
    time: deadline.reminderTime,
    offsets,
    followUps,
    snoozeOffset: null,
    reachedOffset: null,
    lacksNextDate: deadline.status !== "open",
    estimateOffset: null,
    oldReadingOffset: null,
  };
}

function withSnooze(schedule: ReminderSchedule, day: Day): ReminderSchedule {
  const snoozeOffset = daysBetween(day, schedule.dueDate);
  return { ...schedule, snoozeOffset, offsets: union(schedule.offsets, [snoozeOffset]) };
}

/** Distance adds reminders only before the due date. */
function withThreshold(schedule: ReminderSchedule, threshold: Threshold): ReminderSchedule {
  const { dueDate, offsets, snoozeOffset } = schedule;
  if (threshold.isReached) {
    const dayAfterReading = daysBetween(shiftDays(threshold.readBy, 1), dueDate);
    const reachedOffset = Math.min(dayAfterReading, snoozeOffset ?? Infinity);
    return reachedOffset < 0 ? schedule : { ...schedule, reachedOffset };
  }
  const toOffset = (day: Day | null): number | null =>
    day && day < dueDate ? daysBetween(day, dueDate) : null;
  const estimateOffset = toOffset(threshold.estimatedOn);
  const oldReadingOffset = toOffset(threshold.readingOldOn);
  const added = [estimateOffset, oldReadingOffset].filter(isNotNil);
  return { ...schedule, estimateOffset, oldReadingOffset, offsets: union(offsets, added) };
}

function scheduleOpen(household: Household, deadline: Deadline): ReminderSchedule {
  const { id, dueDate, reminderOffsetsDays, snoozedUntil, mileageThresholdKm } = deadline;
  const followUps = household.settings.remindWhenOverdue ? FIRST_FOLLOW_UPS : null;
  const plain = createSchedule(deadline, dueDate, reminderOffsetsDays, followUps);
  const schedule = snoozedUntil ? withSnooze(plain, snoozedUntil) : plain;
  const threshold = mileageThresholdKm !== null && selectThresholds(household).get(id);
  return threshold ? withThreshold(schedule, threshold) : schedule;
}

/** The earliest date that Renew offered on the day done. */
function getProposedDate(job: Deadline, settings: Settings): Day {
  const earliest = getEarliestNextDate(job, settings);
  const doneOn = job.completedAt ?? earliest;
  return earliest < doneOn ? getFirstDateFrom(job, getRepeatRule(job, settings), doneOn) : earliest;
}

/** What "Keep reminding me" adds is all follow-ups, so that it takes no other reminder's place. */
function scheduleNextDate(settings: Settings, deadline: Deadline): ReminderSchedule {
  const dueDate = getProposedDate(deadline, settings);
  const followUps = settings.remindWhenOverdue
    ? [...deadline.reminderOffsetsDays, ...FIRST_FOLLOW_UPS].sort((left, right) => right - left)
    : null;
  return createSchedule(deadline, dueDate, [], followUps);
}

const getNextDateScheduler = memoizeByRef((settings: Settings) =>
  memoizeByRef((deadline: Deadline) => scheduleNextDate(settings, deadline)),
);

/** The open deadlines, and the repeating jobs that have no next date. */
export const selectSchedules = memoizeByRef((household: Household): ReminderSchedule[] => {
  const deadlines = selectActiveDeadlines(household);
  return deadlines
    .filter(({ status }) => status === "open")
    .map((deadline) => scheduleOpen(household, deadline))
    .concat(selectWithoutNext(deadlines).map(getNextDateScheduler(household.settings)));
});

const getOpenScheduler = memoizeByRef((household: Household) =>
  memoizeByRef((deadline: Deadline) => scheduleOpen(household, deadline)),
);

/** A screen asks for a few after each change, so this works out no others. */
export function getSchedule(household: Household, id: string): ReminderSchedule | undefined {
  const deadlines = selectActiveDeadlines(household);
  const deadline = indexById(deadlines).get(id);
  if (deadline?.status === "open") return getOpenScheduler(household)(deadline);
  const job = deadline && indexById(selectWithoutNext(deadlines)).get(id);
  return job && getNextDateScheduler(household.settings)(job);
}

export type DistanceReason = "reached" | "estimated" | "old reading";

/** Why a reminder is about distance, if it is. A snooze before the due date asks again what was asked. */
export function getDistanceReason(
  schedule: ReminderSchedule,
  offsetDays: number,
): DistanceReason | null {
  if (offsetDays <= 0) return null;
  if (isReachedReminder(schedule, offsetDays)) return "reached";
  const asksAt = (offset: number | null): boolean =>
    offset === offsetDays || (offsetDays === schedule.snoozeOffset && offsetDays < (offset ?? 0));
  if (asksAt(schedule.estimateOffset)) return "estimated";
  return asksAt(schedule.oldReadingOffset) ? "old reading" : null;
}

/** "7 days before", or the reason for a reminder that is not one of the usual ones. */
export function describeReminder(schedule: ReminderSchedule, offsetDays: number): string {
  if (schedule.deadline.status !== "open") return "No next date";
  const reason = getDistanceReason(schedule, offsetDays);
  if (reason) return reason === "reached" ? "Mileage reached" : "Check the odometer";
  if (offsetDays === schedule.snoozeOffset) return "Snoozed";
  if (offsetDays === 0) return "On the day";
  return `${pluralize(Math.abs(offsetDays), "day")} ${offsetDays > 0 ? "before" : "after"}`;
}
