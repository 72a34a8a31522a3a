import { compareStrings } from "@/lib/collections";
import { LIMITS } from "@/registry/limits";

import {
  findNextFollowUp,
  FOLLOW_UP_DAYS,
  getDueMinute,
  type ReminderSchedule,
} from "./reminder-schedule";
import {
  createFutureCheck,
  createInstantResolver,
  MINUTES_PER_DAY,
  type ClockReading,
} from "./wall-clock";

/** Around a clock change, wall times this close together can be in the other order as instants. */
const CLOCK_CHANGE_MINUTES = 180;

interface Candidate {
  schedule: ReminderSchedule;
  /** Days before the due date; negative after it. */
  offsetDays: number;
  minute: number;
  /** True for a follow-up after a deadline's next one. Those never end, so they are not counted. */
  isLaterFollowUp: boolean;
}

export interface PlannedReminder extends Candidate {
  fireAt: number;
}

export interface ReminderPlan {
  /** The earliest reminders, in order. */
  planned: PlannedReminder[];
  /** The first of those beyond the limit, with all that share its instant. */
  nextWaiting: PlannedReminder[];
  /** How many lie beyond the limit. */
  waiting: number;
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
  moment: ClockReading,
  limit: number,
): { candidates: Candidate[]; total: number } {
  const isFuture = createFutureCheck(moment);
  const shortlist = createShortlist(limit);
  let total = 0;
  for (const schedule of schedules) {
    const dueMinute = getDueMinute(schedule);
    // Without a JIT, an iterator would be much of the cost.
    for (let index = 0; index < schedule.offsets.length; index++) {
      const offsetDays = schedule.offsets[index] as number;
      const minute = dueMinute - offsetDays * MINUTES_PER_DAY;
      if (minute <= shortlist.horizon) {
        if (!isFuture(minute)) continue;
        shortlist.add({ schedule, offsetDays, minute, isLaterFollowUp: false });
      }
      total++;
    }
    if (!schedule.hasFollowUps) continue;
    total++;
    const first = findNextFollowUp(dueMinute, moment.now, isFuture);
    for (let offsetDays = first; ; offsetDays -= FOLLOW_UP_DAYS) {
      const minute = dueMinute - offsetDays * MINUTES_PER_DAY;
      if (minute > shortlist.horizon) break;
      shortlist.add({ schedule, offsetDays, minute, isLaterFollowUp: offsetDays !== first });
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

/** How many of its deadline's reminders come before this one. */
function countEarlier({ schedule, offsetDays }: PlannedReminder): number {
  const followUps = Math.max(0, Math.ceil(-offsetDays / FOLLOW_UP_DAYS) - 1);
  return followUps + schedule.offsets.filter((offset) => offset > offsetDays).length;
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

/** The earliest reminders that are still to come. Only those near the top become instants. */
export function planReminders(
  schedules: readonly ReminderSchedule[],
  moment: ClockReading,
  limit: number = LIMITS.scheduledReminders,
): ReminderPlan {
  const toInstant = createInstantResolver(moment.zone);
  const { candidates, total } = gather(schedules, moment, limit);
  const sorted = candidates
    .map((candidate) => ({ ...candidate, fireAt: toInstant(candidate.minute) }))
    .sort(
      (left, right) =>
        byTimeAndUrgency(left, right) || compareStrings(left.schedule.id, right.schedule.id),
    );
  const ordered = rotateTies(sorted, limit);
  const planned = ordered.slice(0, limit);
  return {
    planned,
    nextWaiting: ordered.slice(limit).filter(({ fireAt }) => fireAt === ordered[limit]?.fireAt),
    waiting: total - planned.filter(({ isLaterFollowUp }) => !isLaterFollowUp).length,
  };
}
