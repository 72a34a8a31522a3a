import { groupBy } from "es-toolkit/array/groupBy";
import { memoize } from "es-toolkit/function/memoize";

import { memoizeByRef } from "@/lib/collections";
import type { Deadline, Household, Settings } from "@/schema/current";

import { selectActiveDeadlines } from "./active";
import { countDueBefore, selectOpenDeadlines } from "./agenda";
import { daysBetween, monthsBetween, shiftDays, shiftMonths, type Day } from "./calendar";
import { getRepeatRule, getStartDay } from "./repeat";
import { byDueDate, getJobKey, getLinks, indexOfDay, selectWithoutNext } from "./series";
import { getTotal, groupByDueMonth, type Cost, type Month, type Total } from "./totals";

export const PAYMENT_WINDOW_DAYS = 90;
const MONTHS_AHEAD = 12;
const DAYS_PER_MONTH = 365.25 / 12;
/** Two dates are one repeat within this share of its interval, which is a month for a yearly job. */
const SAME_REPEAT_SHARE = 1 / 12;

/** A date that a job's rule leads to. It is never stored or reminded of. */
export interface ExpectedRepeat extends Cost {
  id: string;
  vehicleId: string;
  /** The newest deadline of its job. */
  source: Deadline;
}

/** Its total covers the deadlines and the expected repeats, and not what is overdue. */
export interface MonthSummary extends Total {
  month: Month;
  deadlines: Deadline[];
  expected: ExpectedRepeat[];
  /** All that is overdue stands with the current month. */
  overdue: Deadline[];
}

export interface Forecast {
  /** What is overdue, or due or expected within the payment window. */
  toPay: Total & { expected: number };
  /** The rest of this month and the eleven that follow. */
  months: MonthSummary[];
  year: Total;
}

interface Projection {
  /** Those of the year ahead. */
  repeats: ExpectedRepeat[];
  /** Whether the date after the job is past. */
  hasLapsed: boolean;
  toleranceDays: number;
}

/** An open job is taken to be done when due, or else today. */
function project(source: Deadline, settings: Settings, today: Day): Projection {
  const { id, vehicleId, amount } = source;
  const repeats: ExpectedRepeat[] = [];
  const rule = getRepeatRule(source, settings);
  const completedAt = source.completedAt ?? (source.dueDate < today ? today : source.dueDate);
  const start = getStartDay({ dueDate: source.dueDate, completedAt }, rule);
  const elapsed = monthsBetween(start, today);
  let months = Math.max(1, Math.ceil(elapsed / rule.months)) * rule.months;
  for (; months < elapsed + MONTHS_AHEAD; months += rule.months) {
    const dueDate = shiftMonths(start, months, rule.day);
    if (dueDate < today) continue;
    repeats.push({ id: `${id} ${dueDate}`, vehicleId, dueDate, amount, source });
  }
  return {
    repeats,
    hasLapsed: elapsed >= rule.months && shiftMonths(start, rule.months, rule.day) < today,
    toleranceDays: Math.ceil(rule.months * DAYS_PER_MONTH * SAME_REPEAT_SHARE),
  };
}

// An edit replaces only the records that it changes, so the others keep what was worked out.
const getProjector = memoizeByRef((settings: Settings) =>
  memoize((today: Day) => memoizeByRef((source: Deadline) => project(source, settings, today))),
);
const getJob = memoizeByRef((deadline: Deadline) => ({ key: getJobKey(deadline) }));

/**
 * A date that the owner has entered under the same title and not linked would count twice. A job's
 * repeats end there, since that deadline brings its own. Once a job has lapsed, any later date is
 * taken for it, as real history has uneven gaps. An open one is not history, so it gives way to no
 * other job's renewal. This decides a total, and never a reminder.
 */
function listRepeats(
  household: Household,
  sources: readonly Deadline[],
  today: Day,
): ExpectedRepeat[] {
  const active = selectActiveDeadlines(household);
  const { previous } = getLinks(active);
  const repeating = active.filter(({ repeat }) => repeat !== "never");
  const jobs = groupBy(repeating, (deadline) => getJob(deadline).key);
  const getDates = memoizeByRef((job: Deadline[]) => ({
    last: job.sort(byDueDate).at(-1)?.dueDate ?? "",
    unlinked: job.filter(({ id }) => !previous.has(id)),
  }));
  const getProjection = getProjector(household.settings)(today);
  return sources.flatMap((source) => {
    const { repeats, hasLapsed, toleranceDays } = getProjection(source);
    const job = jobs[getJob(source).key] ?? [];
    if (job.length < 2 || getDates(job).last <= source.dueDate) return repeats;
    const { unlinked } = getDates(job);
    const startsAgain = (unlinked.at(-1)?.dueDate ?? "") > source.dueDate;
    if (hasLapsed && (startsAgain || source.status !== "open")) return [];
    const entered = repeats.findIndex(({ dueDate }) => {
      const until = indexOfDay(unlinked, shiftDays(dueDate, toleranceDays + 1));
      const latest = unlinked[until - 1]?.dueDate ?? "";
      return latest > source.dueDate && daysBetween(latest, dueDate) <= toleranceDays;
    });
    return entered === -1 ? repeats : repeats.slice(0, entered);
  });
}

/** What the vehicles in use will cost. A null vehicle means all of them. */
export function getForecast(household: Household, today: Day, vehicleId: string | null): Forecast {
  const active = selectActiveDeadlines(household);
  const open = selectOpenDeadlines(active, vehicleId);
  const { next } = getLinks(active);
  const newestOfJobs = [
    // A reopened deadline can still have its next one.
    ...open.filter(({ id, repeat }) => repeat !== "never" && !next.has(id)),
    ...selectWithoutNext(active).filter((job) => !vehicleId || job.vehicleId === vehicleId),
  ];
  const repeats = listRepeats(household, newestOfJobs, today);

  const getOpenBefore = (day: Day): Deadline[] => open.slice(0, countDueBefore(open, day));
  const overdue = getOpenBefore(today);
  const inYear = getOpenBefore(shiftMonths(today, MONTHS_AHEAD, 1)).slice(overdue.length);
  const [dueByMonth, repeatsByMonth] = [groupByDueMonth(inYear), groupByDueMonth(repeats)];
  const months = Array.from({ length: MONTHS_AHEAD }, (_, index): MonthSummary => {
    const month = shiftMonths(today, index).slice(0, 7);
    const deadlines = dueByMonth[month] ?? [];
    const expected = repeatsByMonth[month] ?? [];
    const total = getTotal([...deadlines, ...expected]);
    return { month, deadlines, expected, overdue: index === 0 ? overdue : [], ...total };
  });

  const windowEnd = shiftDays(today, PAYMENT_WINDOW_DAYS + 1);
  const soon = repeats.filter(({ dueDate }) => dueDate < windowEnd);
  return {
    toPay: { ...getTotal([...getOpenBefore(windowEnd), ...soon]), expected: soon.length },
    months,
    year: getTotal([...inYear, ...repeats]),
  };
}
