import { groupBy } from "es-toolkit/array/groupBy";

import { formatAmount, formatCount, pluralize } from "@/lib/format";
import type { Deadline } from "@/schema/current";

import { countDueBefore } from "./agenda";
import { formatDay, shiftDays, shiftMonths, type Day } from "./calendar";

/** A calendar month as YYYY-MM. */
export type Month = string;

export const PAYMENT_WINDOW_DAYS = 90;
const MONTHS_AHEAD = 12;

export interface Total {
  count: number;
  amount: number;
  /** How many of the deadlines have no amount. */
  missing: number;
}

/** Adds whole cents, so that no rounding error builds up. */
export function getTotal(deadlines: readonly Deadline[]): Total {
  let cents = 0;
  let missing = 0;
  for (const { amount } of deadlines) {
    if (amount === null) missing++;
    else cents += Math.round(amount * 100);
  }
  return { count: deadlines.length, amount: cents / 100, missing };
}

/** What is overdue or due within the payment window. `open` is in date order. */
export function getTotalToPay(open: readonly Deadline[], today: Day): Total {
  return getTotal(open.slice(0, countDueBefore(open, shiftDays(today, PAYMENT_WINDOW_DAYS + 1))));
}

export function groupByDueMonth(deadlines: readonly Deadline[]): Record<Month, Deadline[]> {
  return groupBy(deadlines, ({ dueDate }) => dueDate.slice(0, 7));
}

export interface MonthSummary extends Total {
  month: Month;
  deadlines: Deadline[];
}

/** The rest of this month and the eleven that follow. `open` is in date order. */
export function getYearAhead(open: readonly Deadline[], today: Day): MonthSummary[] {
  const firstDayAfter = (months: number): Day => shiftMonths(`${today.slice(0, 7)}-01`, months);
  const byMonth = groupByDueMonth(
    open.slice(countDueBefore(open, today), countDueBefore(open, firstDayAfter(MONTHS_AHEAD))),
  );
  return Array.from({ length: MONTHS_AHEAD }, (_, index) => {
    const month = firstDayAfter(index).slice(0, 7);
    const deadlines = byMonth[month] ?? [];
    return { month, deadlines, ...getTotal(deadlines) };
  });
}

/** "March 2027", or another date-fns pattern. */
export function formatMonth(month: Month, pattern = "MMMM yyyy"): string {
  return formatDay(`${month}-01`, pattern);
}

export function formatMissing(missing: number): string {
  return `${formatCount(missing)} without an amount`;
}

/** "3 deadlines · €476.70". A sum that leaves some deadlines out says "at least". */
export function formatTotal({ count, amount, missing }: Total, currency: string | null): string {
  const deadlines = pluralize(count, "deadline");
  if (missing === count) return deadlines;
  return `${deadlines} · ${missing > 0 ? "at least " : ""}${formatAmount(amount, currency)}`;
}
