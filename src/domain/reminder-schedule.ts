import { indexById, memoizeByRef } from "@/lib/collections";
import { pluralize } from "@/lib/format";
import type { Deadline, Household } from "@/schema/current";

import { selectActiveDeadlines } from "./active";
import { daysBetween, type Day } from "./calendar";
import { estimateThresholdDay } from "./distance";
import { getVehicleFor } from "./household";
import { getOdometer } from "./readings";
import { FIRST_FOLLOW_UPS, getReminderMinute, type ReminderTiming } from "./reminder-timing";
import { getNextDueDate } from "./repeat";
import { selectWithoutNext } from "./series";
import { MAX_OFFSET_MINUTES, MINUTES_PER_DAY, MS_PER_MINUTE } from "./wall-clock";

/** A job with no next date is asked about on the first of these that its completion left ahead. */
const NEXT_DATE_OFFSETS = [30, 7, 1, 0];
/** With none of them left, it is asked about this long after its completion was entered. */
const NEXT_DATE_GRACE_DAYS = 7;

/** When one deadline's reminders come. For a completed one, `dueDate` is the proposed next date. */
export interface ReminderSchedule extends ReminderTiming {
  id: string;
  deadline: Deadline;
  odometerOffset: number | null;
}

function getOdometerOffset(household: Household, deadline: Deadline): number | null {
  if (deadline.mileageThresholdKm === null) return null;
  const odometer = getOdometer(household, getVehicleFor(household.vehicles, deadline));
  const day = estimateThresholdDay(deadline, odometer);
  return day && day < deadline.dueDate ? daysBetween(day, deadline.dueDate) : null;
}

function withOffset(offsets: readonly number[], offset: number | null): readonly number[] {
  return offset === null || offsets.includes(offset) ? offsets : [...offsets, offset];
}

function scheduleOpen(household: Household, deadline: Deadline): ReminderSchedule {
  const { id, dueDate, reminderTime: time, reminderOffsetsDays, snoozedUntil } = deadline;
  const snoozeOffset = snoozedUntil === null ? null : daysBetween(snoozedUntil, dueDate);
  const odometerOffset = getOdometerOffset(household, deadline);
  const offsets = withOffset(withOffset(reminderOffsetsDays, snoozeOffset), odometerOffset);
  const followUps = household.settings.remindWhenOverdue ? FIRST_FOLLOW_UPS : null;
  return { id, deadline, dueDate, time, offsets, followUps, snoozeOffset, odometerOffset };
}

function getNextDateOffset({ reminderTime: time, updatedAt }: Deadline, dueDate: Day): number {
  // The zone of that moment is not stored, so this is the latest time that any clock showed.
  const enteredMinute = Date.parse(updatedAt) / MS_PER_MINUTE + MAX_OFFSET_MINUTES;
  const daysLeft = (getReminderMinute({ dueDate, time }, 0) - enteredMinute) / MINUTES_PER_DAY;
  return (
    NEXT_DATE_OFFSETS.find((offset) => offset <= daysLeft) ??
    Math.ceil(daysLeft) - NEXT_DATE_GRACE_DAYS
  );
}

/** What "Keep reminding me" adds is all follow-ups, so that it takes no other reminder's place. */
function scheduleNextDate({ settings }: Household, deadline: Deadline): ReminderSchedule {
  const dueDate = getNextDueDate(deadline, settings);
  return {
    id: deadline.id,
    deadline,
    dueDate,
    time: deadline.reminderTime,
    offsets: [getNextDateOffset(deadline, dueDate)],
    followUps: settings.remindWhenOverdue
      ? [...deadline.reminderOffsetsDays, ...FIRST_FOLLOW_UPS].sort((left, right) => right - left)
      : null,
    snoozeOffset: null,
    odometerOffset: null,
  };
}

/** The open deadlines, and the repeating jobs that have no next date. */
export const selectSchedules = memoizeByRef((household: Household): ReminderSchedule[] => {
  const deadlines = selectActiveDeadlines(household);
  return deadlines
    .filter(({ status }) => status === "open")
    .map((deadline) => scheduleOpen(household, deadline))
    .concat(selectWithoutNext(deadlines).map((deadline) => scheduleNextDate(household, deadline)));
});

export function getSchedule(household: Household, id: string): ReminderSchedule | undefined {
  return indexById(selectSchedules(household)).get(id);
}

/** True on the estimated day, and for a snooze from then until the due date. */
export function asksForOdometer(
  { odometerOffset, snoozeOffset }: ReminderSchedule,
  offsetDays: number,
): boolean {
  if (odometerOffset === null) return false;
  const isLaterSnooze =
    offsetDays === snoozeOffset && offsetDays > 0 && offsetDays < odometerOffset;
  return offsetDays === odometerOffset || isLaterSnooze;
}

/** "7 days before", or the reason for a reminder that is not one of the usual ones. */
export function describeReminder(schedule: ReminderSchedule, offsetDays: number): string {
  if (schedule.deadline.status !== "open") return "No next date";
  if (offsetDays === schedule.odometerOffset) return "Check the odometer";
  if (offsetDays === schedule.snoozeOffset) return "Snoozed";
  if (offsetDays === 0) return "On the day";
  return `${pluralize(Math.abs(offsetDays), "day")} ${offsetDays > 0 ? "before" : "after"}`;
}
