import { indexById, memoizeByRef } from "@/lib/collections";
import { pluralize } from "@/lib/format";
import type { Deadline, Household } from "@/schema/current";

import { selectActiveDeadlines } from "./active";
import { daysBetween, shiftDays, type Day } from "./calendar";
import { estimateThresholdDay } from "./distance";
import { getVehicleFor } from "./household";
import { getNextDueDate } from "./repeat";
import { selectWithoutNext } from "./series";
import {
  createFutureCheck,
  MINUTES_PER_DAY,
  MS_PER_MINUTE,
  wallMinute,
  type ClockReading,
  type WallTime,
} from "./wall-clock";

// Every reminder is an offset in days before a due date, negative after it. A deadline therefore
// has at most one reminder on any day, whatever the reasons for it.

/** "Keep reminding me" follows up 1 and 7 days after the due date, and then at this interval. */
export const FOLLOW_UP_DAYS = 30;
const FIRST_FOLLOW_UPS = [-1, -7];

/** For a job with no next date whose own reminders would not come before its proposed date. */
const NEXT_DATE_NOTICE_DAYS = 7;

export interface ReminderTiming {
  dueDate: Day;
  /** HH:mm */
  time: string;
  /** Without the endless follow-ups. */
  offsets: readonly number[];
  hasFollowUps: boolean;
}

/** When one deadline's reminders come. For a completed one, `dueDate` is the proposed next date. */
export interface ReminderSchedule extends ReminderTiming {
  id: string;
  deadline: Deadline;
  snoozeOffset: number | null;
  odometerOffset: number | null;
}

export function createTiming(
  dueDate: Day,
  time: string,
  offsets: readonly number[],
  hasFollowUps: boolean,
): ReminderTiming {
  return {
    dueDate,
    time,
    hasFollowUps,
    offsets: hasFollowUps ? offsets.concat(FIRST_FOLLOW_UPS) : offsets,
  };
}

export function hasReminderAt({ offsets, hasFollowUps }: ReminderTiming, offset: number): boolean {
  return offsets.includes(offset) || (hasFollowUps && offset < 0 && offset % FOLLOW_UP_DAYS === 0);
}

function getOdometerOffset({ vehicles }: Household, deadline: Deadline): number | null {
  if (deadline.mileageThresholdKm === null) return null;
  const day = estimateThresholdDay(deadline, getVehicleFor(vehicles, deadline));
  return day && day < deadline.dueDate ? daysBetween(day, deadline.dueDate) : null;
}

function addOffset(timing: ReminderTiming, offset: number): void {
  if (!hasReminderAt(timing, offset)) timing.offsets = [...timing.offsets, offset];
}

function scheduleOpen(household: Household, deadline: Deadline): ReminderSchedule {
  const { id, dueDate, reminderTime, reminderOffsetsDays, snoozedUntil } = deadline;
  const { remindWhenOverdue } = household.settings;
  const timing = createTiming(dueDate, reminderTime, reminderOffsetsDays, remindWhenOverdue);
  const snoozeOffset = snoozedUntil === null ? null : daysBetween(snoozedUntil, dueDate);
  const odometerOffset = getOdometerOffset(household, deadline);
  if (snoozeOffset !== null) addOffset(timing, snoozeOffset);
  if (odometerOffset !== null) addOffset(timing, odometerOffset);
  const { time, offsets, hasFollowUps } = timing;
  return { id, deadline, dueDate, time, offsets, hasFollowUps, snoozeOffset, odometerOffset };
}

function scheduleNextDate({ settings }: Household, deadline: Deadline): ReminderSchedule {
  const own = deadline.reminderOffsetsDays;
  const offsets = own.some((offset) => offset > 0) ? own : [NEXT_DATE_NOTICE_DAYS, ...own];
  return {
    id: deadline.id,
    deadline,
    snoozeOffset: null,
    odometerOffset: null,
    ...createTiming(getNextDueDate(deadline, settings), deadline.reminderTime, offsets, true),
  };
}

/** The open deadlines and, with "Keep reminding me", the repeating jobs that have no next date. */
export const selectSchedules = memoizeByRef((household: Household): ReminderSchedule[] => {
  const deadlines = selectActiveDeadlines(household);
  const withoutNext = household.settings.remindWhenOverdue ? selectWithoutNext(deadlines) : [];
  return deadlines
    .filter(({ status }) => status === "open")
    .map((deadline) => scheduleOpen(household, deadline))
    .concat(withoutNext.map((deadline) => scheduleNextDate(household, deadline)));
});

export function getSchedule(household: Household, id: string): ReminderSchedule | undefined {
  return indexById(selectSchedules(household)).get(id);
}

export function getDueMinute({ dueDate, time }: ReminderTiming): number {
  return wallMinute({ day: dueDate, time });
}

/** The offset of the first of the endless follow-ups that is still to come. */
export function findNextFollowUp(
  dueMinute: number,
  now: number,
  isFuture: (minute: number) => boolean,
): number {
  const daysOverdue = (now / MS_PER_MINUTE - dueMinute) / MINUTES_PER_DAY;
  let days = Math.max(1, Math.floor(daysOverdue / FOLLOW_UP_DAYS)) * FOLLOW_UP_DAYS;
  while (!isFuture(dueMinute + days * MINUTES_PER_DAY)) days += FOLLOW_UP_DAYS;
  return -days;
}

export interface ListedReminder extends WallTime {
  offsetDays: number;
  hasPassed: boolean;
}

/** One deadline's reminders, earliest first. Of the endless follow-ups it gives the next one. */
export function listReminders(timing: ReminderTiming, moment: ClockReading): ListedReminder[] {
  const isFuture = createFutureCheck(moment);
  const dueMinute = getDueMinute(timing);
  const followUp = timing.hasFollowUps ? [findNextFollowUp(dueMinute, moment.now, isFuture)] : [];
  return [...timing.offsets, ...followUp]
    .sort((left, right) => right - left)
    .map((offsetDays) => ({
      offsetDays,
      day: shiftDays(timing.dueDate, -offsetDays),
      time: timing.time,
      hasPassed: !isFuture(dueMinute - offsetDays * MINUTES_PER_DAY),
    }));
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
