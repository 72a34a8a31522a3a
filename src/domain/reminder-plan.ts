import type { Deadline, Settings } from "@/format/current";
import { compareStrings } from "@/lib/collections";
import { pluralize } from "@/lib/format";
import { LIMITS } from "@/registry/limits";

import { dayNumber, shiftDays } from "./calendar";
import {
  createInstantResolver,
  minuteOfDay,
  MINUTES_PER_DAY,
  wallMinute,
  wallTimeAt,
  type WallTime,
} from "./wall-clock";

/** "Keep reminding me when overdue": 1, 7 and 30 days after the due date. */
const OVERDUE_OFFSETS = [-1, -7, -30];

/** Around a clock change, wall times this close together can be in the other order as instants. */
const CLOCK_CHANGE_MINUTES = 180;

/** Days and times of day as minutes. Each plan meets the same few again. */
const minutesByText: Record<string, number> = {};

export type ReminderRule = Pick<Deadline, "dueDate" | "reminderOffsetsDays" | "reminderTime">;
type PlanSettings = Pick<Settings, "remindWhenOverdue">;

export function getOffsets(rule: ReminderRule, settings: PlanSettings): readonly number[] {
  const offsets = rule.reminderOffsetsDays;
  return settings.remindWhenOverdue ? offsets.concat(OVERDUE_OFFSETS) : offsets;
}

export function formatOffset(offsetDays: number): string {
  if (offsetDays === 0) return "On the day";
  return `${pluralize(Math.abs(offsetDays), "day")} ${offsetDays > 0 ? "before" : "after"}`;
}

function reminderWallTime(rule: ReminderRule, offsetDays: number): WallTime {
  return { day: shiftDays(rule.dueDate, -offsetDays), time: rule.reminderTime };
}

export interface ClockReading {
  now: number;
  zone: string;
}

/** Tells whether a wall minute is still to come, and makes an instant only for a close call. */
function createFutureCheck({ now, zone }: ClockReading): (minute: number) => boolean {
  const toInstant = createInstantResolver(zone);
  const nowMinute = wallMinute(wallTimeAt(now, zone));
  const surelyFrom = nowMinute + CLOCK_CHANGE_MINUTES;
  const perhapsFrom = nowMinute - CLOCK_CHANGE_MINUTES;
  return (minute) => minute >= surelyFrom || (minute >= perhapsFrom && toInstant(minute) > now);
}

interface ListedReminder extends WallTime {
  offsetDays: number;
  hasPassed: boolean;
}

export type ReminderLister = (rule: ReminderRule) => ListedReminder[];

/** Lists all of one deadline's reminders, earliest first. */
export function createReminderLister(settings: PlanSettings, moment: ClockReading): ReminderLister {
  const isFuture = createFutureCheck(moment);
  return (rule) =>
    [...getOffsets(rule, settings)]
      .sort((left, right) => right - left)
      .map((offsetDays) => {
        const wall = reminderWallTime(rule, offsetDays);
        return { ...wall, offsetDays, hasPassed: !isFuture(wallMinute(wall)) };
      });
}

export interface PlannedReminder {
  deadline: Deadline;
  /** Days before the due date; negative after it. */
  offsetDays: number;
  fireAt: number;
}

interface ReminderPlan {
  /** Earliest first. */
  earliest: PlannedReminder[];
  /** How many reminders are still to come, these included. */
  total: number;
}

/** The earliest reminders of the open deadlines. Only those near the top are turned into instants. */
export function planReminders(
  deadlines: readonly Deadline[],
  settings: PlanSettings,
  moment: ClockReading,
  limit: number = LIMITS.scheduledReminders,
): ReminderPlan {
  const toInstant = createInstantResolver(moment.zone);
  const isFuture = createFutureCheck(moment);
  let shortlist: { deadline: Deadline; offsetDays: number; minute: number }[] = [];
  let horizon = Infinity;
  let pruneAt = 2 * limit;
  let total = 0;

  function prune(): void {
    const minutes = new Float64Array(shortlist.map(({ minute }) => minute)).sort();
    horizon = (minutes[limit - 1] ?? Infinity) + CLOCK_CHANGE_MINUTES;
    shortlist = shortlist.filter(({ minute }) => minute <= horizon);
    pruneAt = 2 * shortlist.length;
  }

  for (const deadline of deadlines) {
    if (deadline.status !== "open") continue;
    const { dueDate, reminderTime } = deadline;
    const dueMinute =
      (minutesByText[dueDate] ??= dayNumber(dueDate) * MINUTES_PER_DAY) +
      (minutesByText[reminderTime] ??= minuteOfDay(reminderTime));
    const offsets = getOffsets(deadline, settings);
    total += offsets.length;
    // Nearly every reminder lies beyond the horizon. Without a JIT, an iterator or any arithmetic
    // on those would be most of the cost.
    const withinHorizonFrom = (dueMinute - horizon) / MINUTES_PER_DAY;
    for (let index = offsets.length - 1; index >= 0; index--) {
      const offsetDays = offsets[index] as number;
      if (offsetDays < withinHorizonFrom) continue;
      const minute = dueMinute - offsetDays * MINUTES_PER_DAY;
      if (!isFuture(minute)) total--;
      else if (shortlist.push({ deadline, offsetDays, minute }) >= pruneAt) prune();
    }
  }
  prune();

  const earliest = shortlist
    .map(({ deadline, offsetDays, minute }) => ({
      deadline,
      offsetDays,
      fireAt: toInstant(minute),
    }))
    .sort(
      (left, right) =>
        left.fireAt - right.fireAt ||
        // When the cap falls inside one instant, the most urgent deadlines keep their reminders.
        left.offsetDays - right.offsetDays ||
        compareStrings(left.deadline.id, right.deadline.id),
    );
  return { earliest: earliest.slice(0, limit), total };
}
