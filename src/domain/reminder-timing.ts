import { union } from "es-toolkit/array/union";

import { shiftDays, type Day } from "./calendar";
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

/** Reminders that go on until the job is done come at this interval. */
export const CYCLE_DAYS = 30;

/** "Keep reminding me" follows up 1 and 7 days after the due date, and then once a cycle. */
export const FIRST_FOLLOW_UPS: readonly number[] = [-1, -7];

/** How many of one deadline's follow-ups are scheduled at a time. */
export const FOLLOW_UPS_AT_ONCE = 3;

export interface ReminderTiming {
  /** The deadline's, once it is saved. */
  id?: string;
  dueDate: Day;
  /** HH:mm */
  time: string;
  /** The deadline's own reminders, which do not depend on "Keep reminding me". */
  offsets: readonly number[];
  /** The follow-ups that come before the cycle starts, earliest first. Null with that switch off. */
  followUps: readonly number[] | null;
  /** No follow-up comes before this one of the offsets. */
  snoozeOffset: number | null;
  /**
   * A reached mileage threshold is reminded of on this day and once a cycle until the due date.
   * Only the next is planned, so one is always coming, however old the reading is.
   */
  reachedOffset: number | null;
}

export interface ReminderMoment extends ClockReading {
  /** Reminders that have come lately. After travel to the west, their wall minute is ahead again. */
  delivered?: readonly { deadlineId: string; minute: number }[];
}

/** Tells which reminders are still to come. */
export interface Outlook {
  now: number;
  isAhead(timing: ReminderTiming, minute: number): boolean;
}

export function createOutlook(moment: ReminderMoment): Outlook {
  const isFuture = createFutureCheck(moment);
  const repeated = (moment.delivered ?? []).filter(({ minute }) => isFuture(minute));
  const keys = new Set(repeated.map(({ deadlineId, minute }) => `${deadlineId} ${minute}`));
  return {
    now: moment.now,
    isAhead: ({ id }, minute) => isFuture(minute) && !(keys.size && keys.has(`${id} ${minute}`)),
  };
}

export function createTiming(
  dueDate: Day,
  time: string,
  offsets: readonly number[],
  hasFollowUps: boolean,
): ReminderTiming {
  const followUps = hasFollowUps ? FIRST_FOLLOW_UPS : null;
  return { dueDate, time, offsets, followUps, snoozeOffset: null, reachedOffset: null };
}

export function getReminderMinute(
  { dueDate, time }: Pick<ReminderTiming, "dueDate" | "time">,
  offsetDays: number,
): number {
  return wallMinute({ day: dueDate, time }) - offsetDays * MINUTES_PER_DAY;
}

/** Of the offset `start` and those whole cycles after it, the first that is still to come. */
function findNextInCycle(timing: ReminderTiming, start: number, outlook: Outlook): number {
  const startMinute = getReminderMinute(timing, start);
  const daysPassed = (outlook.now / MS_PER_MINUTE - startMinute) / MINUTES_PER_DAY;
  let days = Math.max(0, Math.floor(daysPassed / CYCLE_DAYS)) * CYCLE_DAYS;
  while (!outlook.isAhead(timing, startMinute + days * MINUTES_PER_DAY)) days += CYCLE_DAYS;
  return start - days;
}

function isFollowUp({ offsets, followUps, snoozeOffset }: ReminderTiming, offset: number): boolean {
  if (!followUps || offsets.includes(offset) || offset > (snoozeOffset ?? offset)) return false;
  return followUps.includes(offset) || (offset < 0 && offset % CYCLE_DAYS === 0);
}

export function isReachedReminder({ reachedOffset }: ReminderTiming, offset: number): boolean {
  if (reachedOffset === null || offset < 0 || offset > reachedOffset) return false;
  return (reachedOffset - offset) % CYCLE_DAYS === 0;
}

export function isLastReminder(timing: ReminderTiming, offset: number): boolean {
  const lastReached = timing.reachedOffset === null ? Infinity : timing.reachedOffset % CYCLE_DAYS;
  return !timing.followUps && offset === Math.min(...timing.offsets, lastReached);
}

export function getOwnOffsets(timing: ReminderTiming, outlook: Outlook): readonly number[] {
  const { offsets, reachedOffset } = timing;
  if (reachedOffset === null) return offsets;
  const next = findNextInCycle(timing, reachedOffset, outlook);
  return next < 0 ? offsets : union(offsets, [next]);
}

export function hasReminderAt(timing: ReminderTiming, offset: number): boolean {
  return (
    timing.offsets.includes(offset) ||
    isReachedReminder(timing, offset) ||
    isFollowUp(timing, offset)
  );
}

/** The offsets of a deadline's next follow-ups, earliest first. */
export function getNextFollowUps(
  timing: ReminderTiming,
  outlook: Outlook,
  count: number,
): number[] {
  if (!timing.followUps) return [];
  const dueMinute = getReminderMinute(timing, 0);
  const next = timing.followUps.filter(
    (offset) =>
      isFollowUp(timing, offset) && outlook.isAhead(timing, dueMinute - offset * MINUTES_PER_DAY),
  );
  const snoozedCycles = Math.max(0, Math.floor(-(timing.snoozeOffset ?? 0) / CYCLE_DAYS));
  let offset = findNextInCycle(timing, -(snoozedCycles + 1) * CYCLE_DAYS, outlook);
  for (; next.length < count; offset -= CYCLE_DAYS) {
    if (isFollowUp(timing, offset)) next.push(offset);
  }
  return next.slice(0, count);
}

export interface ListedReminder extends WallTime {
  offsetDays: number;
  hasPassed: boolean;
}

/** One deadline's own reminders and its next few follow-ups, earliest first. */
export function listReminders(timing: ReminderTiming, moment: ReminderMoment): ListedReminder[] {
  const outlook = createOutlook(moment);
  return [
    ...getOwnOffsets(timing, outlook),
    ...getNextFollowUps(timing, outlook, FOLLOW_UPS_AT_ONCE),
  ]
    .sort((left, right) => right - left)
    .map((offsetDays) => ({
      offsetDays,
      day: shiftDays(timing.dueDate, -offsetDays),
      time: timing.time,
      hasPassed: !outlook.isAhead(timing, getReminderMinute(timing, offsetDays)),
    }));
}
