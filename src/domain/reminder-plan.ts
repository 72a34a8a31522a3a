import { minBy } from "es-toolkit/array/minBy";
import { partition } from "es-toolkit/array/partition";

import { compareStrings, memoizeByRef } from "@/lib/collections";
import { LIMITS } from "@/registry/limits";

import type { ReminderSchedule } from "./reminder-schedule";
import {
  createOutlook,
  CYCLE_DAYS,
  FOLLOW_UPS_AT_ONCE,
  getNextFollowUps,
  getOwnOffsets,
  getReminderMinute,
  type Outlook,
  type ReminderMoment,
} from "./reminder-timing";
import { createInstantResolver, MINUTES_PER_DAY } from "./wall-clock";

/** Around a clock change, wall times this close together can be in the other order as instants. */
const CLOCK_CHANGE_MINUTES = 180;

interface Candidate {
  schedule: ReminderSchedule;
  /** Days before the due date; negative after it. */
  offsetDays: number;
  minute: number;
}

export interface PlannedReminder extends Candidate {
  fireAt: number;
}

export interface ReminderPlan {
  /** What is to be scheduled, in order of time. */
  planned: PlannedReminder[];
  /** The first of the deadlines' own reminders beyond the limit, with all that share its instant. */
  nextWaiting: PlannedReminder[];
  /** How many of their own lie beyond the limit. */
  waiting: number;
  /** The earliest of all that are not planned, follow-ups included. */
  firstLeftOut: PlannedReminder | undefined;
  /** The jobs whose proposed next date is past. The first one's reminders stand for them all. */
  lapsed: ReminderSchedule[];
}

/** The earliest candidates, one more than the limit, and those that could tie with the last. */
function createShortlist(limit: number): {
  horizon: number;
  add(candidate: Candidate): void;
  prune(): Candidate[];
} {
  let candidates: Candidate[] = [];
  let pruneAt = 2 * limit;
  const shortlist = {
    horizon: Infinity,
    add(candidate: Candidate): void {
      if (candidates.push(candidate) >= pruneAt) shortlist.prune();
    },
    prune(): Candidate[] {
      const minutes = new Float64Array(candidates.map(({ minute }) => minute)).sort();
      const horizon = (minutes[limit] ?? Infinity) + CLOCK_CHANGE_MINUTES;
      shortlist.horizon = horizon;
      candidates = candidates.filter(({ minute }) => minute <= horizon);
      pruneAt = 2 * candidates.length;
      return candidates;
    },
  };
  return shortlist;
}

function gather(
  schedules: readonly ReminderSchedule[],
  getOffsets: (schedule: ReminderSchedule) => readonly number[],
  { isAhead }: Outlook,
  limit: number,
): { candidates: Candidate[]; total: number } {
  const shortlist = createShortlist(limit);
  let total = 0;
  for (const schedule of schedules) {
    const dueMinute = getReminderMinute(schedule, 0);
    const offsets = getOffsets(schedule);
    // Without a JIT, an iterator would be much of the cost.
    for (let index = 0; index < offsets.length; index++) {
      const offsetDays = offsets[index] as number;
      const minute = dueMinute - offsetDays * MINUTES_PER_DAY;
      if (minute <= shortlist.horizon) {
        if (!isAhead(schedule, minute)) continue;
        shortlist.add({ schedule, offsetDays, minute });
      }
      total++;
    }
  }
  return { candidates: shortlist.prune(), total };
}

/** Within one instant, the deadlines nearest to their due date come first. */
function byTimeAndUrgency(left: PlannedReminder, right: PlannedReminder): number {
  return (
    left.fireAt - right.fireAt ||
    Math.abs(left.offsetDays) - Math.abs(right.offsetDays) ||
    left.offsetDays - right.offsetDays
  );
}

/** How many of its deadline's reminders of the same kind, own or follow-up, come before this one. */
function countEarlier({ schedule: { offsets, followUps }, offsetDays }: PlannedReminder): number {
  const isEarlier = (offset: number): boolean => offset > offsetDays;
  if (!followUps || offsetDays >= 0 || offsets.includes(offsetDays))
    return offsets.filter(isEarlier).length;
  return followUps.filter(isEarlier).length + Math.max(0, Math.ceil(-offsetDays / CYCLE_DAYS) - 1);
}

/** When the limit cuts through equal reminders, each round starts where the one before had to stop. */
function rotateTies(sorted: PlannedReminder[], limit: number): PlannedReminder[] {
  const cut = sorted[limit];
  if (!cut) return sorted;
  const tied = sorted.filter((reminder) => byTimeAndUrgency(reminder, cut) === 0);
  const from = sorted.indexOf(tied[0] ?? cut);
  const start = (countEarlier(tied[0] ?? cut) * limit) % tied.length;
  return sorted
    .slice(0, from)
    .concat(tied.slice(start), tied.slice(0, start), sorted.slice(from + tied.length));
}

/** Only the shortlisted become instants. */
function putInOrder(candidates: Candidate[], zone: string, limit: number): PlannedReminder[] {
  const toInstant = createInstantResolver(zone);
  const sorted = candidates
    .map((candidate) => ({ ...candidate, fireAt: toInstant(candidate.minute) }))
    .sort(
      (left, right) =>
        byTimeAndUrgency(left, right) || compareStrings(left.schedule.id, right.schedule.id),
    );
  return rotateTies(sorted, limit);
}

/** The earliest follow-ups that fit, and the earliest of those that do not. */
function planFollowUps(
  schedules: readonly ReminderSchedule[],
  outlook: Outlook,
  zone: string,
  room: number,
): { planned: PlannedReminder[]; leftOut: PlannedReminder[] } {
  const followed = schedules.filter(({ followUps }) => followUps);
  const getNext = memoizeByRef((schedule: ReminderSchedule) =>
    getNextFollowUps(schedule, outlook, FOLLOW_UPS_AT_ONCE + 1),
  );
  const next = gather(followed, (schedule) => getNext(schedule).slice(0, -1), outlook, room);
  const later = gather(followed, (schedule) => getNext(schedule).slice(-1), outlook, 0);
  const ordered = putInOrder(next.candidates, zone, room);
  return {
    planned: ordered.slice(0, room),
    leftOut: [...ordered.slice(room), ...putInOrder(later.candidates, zone, 0)],
  };
}

function byLastChanged(left: ReminderSchedule, right: ReminderSchedule): number {
  return (
    compareStrings(right.deadline.updatedAt, left.deadline.updatedAt) ||
    compareStrings(right.dueDate, left.dueDate)
  );
}

/**
 * The deadlines' own reminders take the places first, earliest first. Old history can hold hundreds
 * of lapsed jobs, so they count as one, which comes next. Follow-ups take what is left.
 */
export function planReminders(
  schedules: readonly ReminderSchedule[],
  moment: ReminderMoment,
  limit: number = LIMITS.scheduledReminders,
): ReminderPlan {
  const outlook = createOutlook(moment);
  const getOwn = (schedule: ReminderSchedule): readonly number[] =>
    getOwnOffsets(schedule, outlook);
  const [lapsed, current] = partition(
    schedules,
    (schedule) =>
      schedule.lacksNextDate && !outlook.isAhead(schedule, getReminderMinute(schedule, 0)),
  );
  const history = lapsed.sort(byLastChanged).slice(0, 1);
  const { candidates, total } = gather(current, getOwn, outlook, limit);
  const ordered = putInOrder(candidates, moment.zone, limit);
  const own = ordered.slice(0, limit);
  const nextWaiting = ordered
    .slice(limit)
    .filter(({ fireAt }) => fireAt === ordered[limit]?.fireAt);
  const shared = putInOrder(gather(history, getOwn, outlook, 1).candidates, moment.zone, 1);
  const placed = [...own, ...shared].slice(0, limit);
  const room = limit - placed.length;
  const followUps = planFollowUps(current.concat(history), outlook, moment.zone, room);
  return {
    planned: [...placed, ...followUps.planned].sort(byTimeAndUrgency),
    nextWaiting,
    waiting: total - own.length,
    firstLeftOut: minBy([...nextWaiting, ...followUps.leftOut], ({ fireAt }) => fireAt),
    lapsed,
  };
}
