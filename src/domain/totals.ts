import { groupBy } from "es-toolkit/array/groupBy";

import { formatAmount, formatCount, pluralize } from "@/lib/format";
import type { Deadline } from "@/schema/current";

import { formatDay } from "./calendar";

/** A calendar month as YYYY-MM. */
export type Month = string;

/** A deadline, or a repeat that its rule expects. */
export type Cost = Pick<Deadline, "dueDate" | "amount">;

export interface Total {
  count: number;
  amount: number;
  /** How many of the deadlines have no amount. */
  missing: number;
}

/** Adds whole cents, so that no rounding error builds up. */
export function getTotal(deadlines: readonly Cost[]): Total {
  let cents = 0;
  let missing = 0;
  for (const { amount } of deadlines) {
    if (amount === null) missing++;
    else cents += Math.round(amount * 100);
  }
  return { count: deadlines.length, amount: cents / 100, missing };
}

export function groupByDueMonth<Item extends Cost>(
  deadlines: readonly Item[],
): Record<Month, Item[]> {
  return groupBy(deadlines, ({ dueDate }) => dueDate.slice(0, 7));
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
