import type { Deadline, RepeatRule, Settings } from "@/format/current";
import { pluralize } from "@/lib/format";

import { dayOfMonth, monthsBetween, shiftMonths, type Day } from "./calendar";
import { formatDistance, type DistanceUnit } from "./distance";

/** As a rule's day. Every shorter month gives its last day. */
export const MONTH_END = 31;

type Dates = Pick<Deadline, "dueDate" | "completedAt">;

/** A deadline with no rule of its own takes its type's interval. So does one that is renewed although it never repeats. */
export function getRepeatRule(
  { type, repeat }: Pick<Deadline, "type" | "repeat">,
  settings: Settings,
): RepeatRule {
  return repeat && repeat !== "never"
    ? repeat
    : { months: settings.defaultIntervalsMonths[type], from: "due" };
}

export function getStartDay({ dueDate, completedAt }: Dates, { from }: RepeatRule): Day {
  return from === "done" && completedAt ? completedAt : dueDate;
}

export function applyRule(previous: Dates, rule: RepeatRule): Day {
  return shiftMonths(getStartDay(previous, rule), rule.months, rule.day);
}

/** The date proposed for the deadline after this one. */
export function getNextDueDate(deadline: Deadline, settings: Settings): Day {
  return applyRule(deadline, getRepeatRule(deadline, settings));
}

/** The same rule counted the other way. Of its day, only the month's end still makes sense. */
export function countOtherWay({ day, ...rule }: RepeatRule): RepeatRule {
  return { ...rule, from: rule.from === "due" ? "done" : "due", ...(day === MONTH_END && { day }) };
}

/** The rule for the next deadline. It takes note of the day when a short month would lose it. */
export function getNextRepeat(previous: Deadline, settings: Settings): Deadline["repeat"] {
  const rule = getRepeatRule(previous, settings);
  if (previous.repeat === "never" || rule.from === "done" || rule.day) return previous.repeat;
  const day = dayOfMonth(previous.dueDate);
  return dayOfMonth(applyRule(previous, rule)) === day ? previous.repeat : { ...rule, day };
}

/** Whether a date keeps to the day aimed for, or is the owner's choice of a new one. */
export function keepsDay(aim: number, before: Day, after: Day): boolean {
  return dayOfMonth(after) === dayOfMonth(before) || shiftMonths(after, 0, aim) === after;
}

/** The interval that gives `dueDate`, if that is the proposal moved by whole months. */
export function getMovedInterval(previous: Dates, rule: RepeatRule, dueDate: Day): number | null {
  const start = getStartDay(previous, rule);
  const months = monthsBetween(start, dueDate);
  const isWhole = keepsDay(rule.day ?? dayOfMonth(start), applyRule(previous, rule), dueDate);
  return isWhole && months !== rule.months ? months : null;
}

export function formatInterval(months: number): string {
  return months === 1 ? "every month" : `every ${pluralize(months, "month")}`;
}

/** "every 12 months or 15,000 km, from the day done" */
export function formatRule({ months, from, day, km }: RepeatRule, unit: DistanceUnit): string {
  return [
    formatInterval(months),
    km && ` or ${formatDistance(km, unit)}`,
    from === "done" && ", from the day done",
    day === MONTH_END && ", to the month's end",
  ]
    .filter(Boolean)
    .join("");
}
