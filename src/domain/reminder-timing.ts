import { groupBy } from "es-toolkit/array/groupBy";
import { maxBy } from "es-toolkit/array/maxBy";
import { union } from "es-toolkit/array/union";

import { dayNumber, shiftDays, type Day } from "./calendar";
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

/** A job with no next date is asked about on the first of these that is ahead, or else within a week. */
const NEXT_DATE_OFFSETS = [30, 7, 1, 0];
const DAYS_PER_WEEK = 7;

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
  /** A reached mileage threshold is reminded of from this day on, and once a cycle until the due date. */
  reachedOffset: number | null;
  /** Such a job has no `offsets`, and is asked about once. */
  lacksNextDate: boolean;
}

export interface DeliveredReminder {
  deadlineId: string;
  offsetDays: number;
  minute: number;
}

export interface ReminderMoment extends ClockReading {
  /** Reminders that have come. After travel to the west, a wall minute can be ahead again. */
  delivered?: readonly DeliveredReminder[];
}

/** Tells which reminders are still to come. */
export interface Outlook {
  now: number;
  isAhead(timing: ReminderTiming, minute: number): boolean;
  /**
   * The last reminder since a job reached its threshold or was left with no next date. Either can be
   * noticed after the reminder's day, so one stays owed until it has come on this phone.
   */
  findLastWarning(timing: ReminderTiming): DeliveredReminder | undefined;
}

/** By day, since the owner may have changed the time of day. */
function getOffsetAt({ dueDate }: ReminderTiming, minute: number): number {
  return dayNumber(dueDate) - Math.floor(minute / MINUTES_PER_DAY);
}

function isWarning(timing: ReminderTiming, { minute, offsetDays }: DeliveredReminder): boolean {
  // Those from before a job was completed count from another date.
  if (timing.lacksNextDate) return getOffsetAt(timing, minute) === offsetDays;
  return timing.reachedOffset !== null && getOffsetAt(timing, minute) <= timing.reachedOffset;
}

export function createOutlook(moment: ReminderMoment): Outlook {
  const { now, delivered = [] } = moment;
  const isFuture = createFutureCheck(moment);
  const repeated = delivered.filter(({ minute }) => isFuture(minute));
  const keys = new Set(repeated.map(({ deadlineId, minute }) => `${deadlineId} ${minute}`));
  const byDeadline = groupBy(delivered, ({ deadlineId }) => deadlineId);
  return {
    now,
    isAhead: ({ id }, minute) => isFuture(minute) && !(keys.size && keys.has(`${id} ${minute}`)),
    findLastWarning(timing) {
      const warnings = byDeadline[timing.id ?? ""]?.filter((one) => isWarning(timing, one));
      return warnings && maxBy(warnings, ({ minute }) => minute);
    },
  };
}

export function createTiming(
  dueDate: Day,
  time: string,
  offsets: readonly number[],
  hasFollowUps: boolean,
): ReminderTiming {
  const followUps = hasFollowUps ? FIRST_FOLLOW_UPS : null;
  return {
    dueDate,
    time,
    offsets,
    followUps,
    snoozeOffset: null,
    reachedOffset: null,
    lacksNextDate: false,
  };
}

export function getReminderMinute(
  { dueDate, time }: Pick<ReminderTiming, "dueDate" | "time">,
  offsetDays: number,
): number {
  return wallMinute({ day: dueDate, time }) - offsetDays * MINUTES_PER_DAY;
}

/** Of the offset `start` and those whole cycles after it, the first that is still to come. */
function findNextInCycle(
  timing: ReminderTiming,
  start: number,
  outlook: Outlook,
  cycleDays = CYCLE_DAYS,
): number {
  const startMinute = getReminderMinute(timing, start);
  const daysPassed = (outlook.now / MS_PER_MINUTE - startMinute) / MINUTES_PER_DAY;
  let days = Math.max(0, Math.floor(daysPassed / cycleDays)) * cycleDays;
  while (!outlook.isAhead(timing, startMinute + days * MINUTES_PER_DAY)) days += cycleDays;
  return start - days;
}

function isFollowUp({ followUps, snoozeOffset }: ReminderTiming, offset: number): boolean {
  if (!followUps || offset > (snoozeOffset ?? offset)) return false;
  return followUps.includes(offset) || (offset < 0 && offset % CYCLE_DAYS === 0);
}

export function isReachedReminder(
  { offsets, reachedOffset }: ReminderTiming,
  offset: number,
): boolean {
  if (reachedOffset === null || offset < 0 || offset > reachedOffset) return false;
  return offset === reachedOffset || !offsets.includes(offset);
}

export function isLastReminder(
  { offsets, followUps, reachedOffset }: ReminderTiming,
  offset: number,
): boolean {
  const hasLaterReached =
    reachedOffset !== null && (offset > reachedOffset || offset >= CYCLE_DAYS);
  return !followUps && !hasLaterReached && offset <= Math.min(...offsets);
}

function findNextDateOffset(timing: ReminderTiming, outlook: Outlook): number {
  const dueMinute = getReminderMinute(timing, 0);
  const isAhead = (offset: number): boolean =>
    outlook.isAhead(timing, dueMinute - offset * MINUTES_PER_DAY);
  return NEXT_DATE_OFFSETS.find(isAhead) ?? findNextInCycle(timing, 0, outlook, DAYS_PER_WEEK);
}

/** Of the reminders about a reached threshold, only the next is among them. */
export function getOwnOffsets(timing: ReminderTiming, outlook: Outlook): readonly number[] {
  const { offsets, reachedOffset, lacksNextDate } = timing;
  if (lacksNextDate)
    return outlook.findLastWarning(timing) ? [] : [findNextDateOffset(timing, outlook)];
  if (reachedOffset === null) return offsets;
  const last = outlook.findLastWarning(timing);
  const next = last
    ? findNextInCycle(timing, getOffsetAt(timing, last.minute) - CYCLE_DAYS, outlook)
    : findNextInCycle(timing, reachedOffset, outlook, 1);
  return next < 0 ? offsets : union(offsets, [next]);
}

export function hasReminderAt(timing: ReminderTiming, offset: number): boolean {
  return (
    timing.lacksNextDate ||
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
  const own = getOwnOffsets(timing, outlook);
  const isFree = (offset: number): boolean => isFollowUp(timing, offset) && !own.includes(offset);
  const next = timing.followUps.filter(
    (offset) => isFree(offset) && outlook.isAhead(timing, dueMinute - offset * MINUTES_PER_DAY),
  );
  const snoozedCycles = Math.max(0, Math.floor(-(timing.snoozeOffset ?? 0) / CYCLE_DAYS));
  let offset = findNextInCycle(timing, -(snoozedCycles + 1) * CYCLE_DAYS, outlook);
  for (; next.length < count; offset -= CYCLE_DAYS) {
    if (isFree(offset)) next.push(offset);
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
