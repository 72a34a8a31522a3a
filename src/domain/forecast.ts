import { takeWhile } from "es-toolkit/array/takeWhile";
import { memoize } from "es-toolkit/function/memoize";

import { memoizeByRef } from "@/lib/collections";
import type { Deadline, Household, Settings } from "@/schema/current";

import { selectActiveDeadlines } from "./active";
import { countDueBefore, selectOpenDeadlines } from "./agenda";
import { monthsBetween, shiftDays, shiftMonths, type Day } from "./calendar";
import { hasNamesakeNear } from "./candidates";
import { applyRule, getRepeatRule, getStartDay } from "./repeat";
import { getLinks, selectWithoutNext } from "./series";
import { getTotal, groupByDueMonth, type Cost, type Month, type Total } from "./totals";

export const PAYMENT_WINDOW_DAYS = 90;
const MONTHS_AHEAD = 12;
/** Two dates are one repeat within a twelfth of its interval, which is a month for a yearly job. */
const SAME_REPEAT_DAYS_PER_MONTH = 31 / 12;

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

/** Those of the year ahead. An open job is taken to be done when due, or else today. */
function listRepeats(source: Deadline, settings: Settings, today: Day): ExpectedRepeat[] {
  const repeats: ExpectedRepeat[] = [];
  const rule = getRepeatRule(source, settings);
  const completedAt = source.completedAt ?? (source.dueDate < today ? today : source.dueDate);
  const start = getStartDay({ dueDate: source.dueDate, completedAt }, rule);
  const elapsed = monthsBetween(start, today);
  let months = Math.max(1, Math.ceil(elapsed / rule.months)) * rule.months;
  for (; months < elapsed + MONTHS_AHEAD; months += rule.months) {
    const dueDate = shiftMonths(start, months, rule.day);
    if (dueDate < today) continue;
    const { id, vehicleId, amount } = source;
    repeats.push({ id: `${id} ${dueDate}`, vehicleId, dueDate, amount, source });
  }
  return repeats;
}

// An edit replaces only the records that it changes, so the others keep their repeats.
const getRepeatLister = memoizeByRef((settings: Settings) =>
  memoize((today: Day) => memoizeByRef((source: Deadline) => listRepeats(source, settings, today))),
);

/**
 * A date that the owner has entered and not yet linked would count twice. The repeats end there,
 * since that deadline brings its own. This decides a total only, and never ends a job.
 */
function listUnentered(
  household: Household,
  source: Deadline,
  repeats: ExpectedRepeat[],
): ExpectedRepeat[] {
  if (repeats.length === 0) return repeats;
  const rule = getRepeatRule(source, household.settings);
  const isEntered = (day: Day): boolean =>
    hasNamesakeNear(household, source, day, rule.months * SAME_REPEAT_DAYS_PER_MONTH);
  // The date after a job of long ago is past, so it is not among the repeats.
  if (source.completedAt && isEntered(applyRule(source, rule))) return [];
  return takeWhile(repeats, ({ dueDate }) => !isEntered(dueDate));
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
  const getRepeats = getRepeatLister(household.settings)(today);
  const repeats = newestOfJobs.flatMap((job) => listUnentered(household, job, getRepeats(job)));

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
