import { pluralize } from "@/lib/format";
import { COMPULSORY_TYPES } from "@/registry/deadline-types";
import { LIMITS } from "@/registry/limits";
import type { Deadline, RepeatRule, Settings } from "@/schema/current";

import {
  dayOfMonth,
  daysBetween,
  monthsBetween,
  shiftDays,
  shiftMonths,
  type Day,
} from "./calendar";
import { formatDistance, type DistanceUnit } from "./distance";

/** As a rule's day. Every shorter month gives its last day. */
export const MONTH_END = 31;
/** A job ticked off this many days after its date was probably done in time. */
const GRACE_DAYS = 7;

export const isOnDay = (date: Day, aim: number): boolean => shiftMonths(date, 0, aim) === date;

type Dates = Pick<Deadline, "dueDate" | "completedAt">;

/** The type's interval stands in for no rule, and for "never" if the owner renews all the same. */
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

/** The first date of the series after `previous` that is not before a day. */
export function getFirstDateFrom(previous: Dates, rule: RepeatRule, day: Day): Day {
  const after = (times: number): Day =>
    applyRule(previous, { ...rule, months: rule.months * times });
  const elapsed = monthsBetween(getStartDay(previous, rule), day);
  const times = Math.max(1, Math.ceil(elapsed / rule.months));
  return after(times) < day ? after(times + 1) : after(times);
}

/** Cover or a certificate that starts on the day done ends the day before its anniversary. */
export function countFromDayDone(
  { type, dueDate, completedAt }: Deadline,
  { months }: RepeatRule,
): Day {
  const start = completedAt ?? dueDate;
  const anniversary = shiftMonths(start, months);
  // A month too short for the anniversary has already given the day before it.
  const isCutShort = dayOfMonth(anniversary) < dayOfMonth(start);
  return COMPULSORY_TYPES.includes(type) && !isCutShort ? shiftDays(anniversary, -1) : anniversary;
}

/** Whether a job was done so far from its due date that the next can count from either. */
export function countsEitherWay({ dueDate, completedAt }: Dates, { from }: RepeatRule): boolean {
  if (from === "done" || !completedAt) return false;
  return completedAt <= shiftMonths(dueDate, -1) || daysBetween(dueDate, completedAt) > GRACE_DAYS;
}

/** The proposed date, or the one from the day done where that can be right and comes first. */
export function getEarliestNextDate(job: Deadline, settings: Settings): Day {
  const rule = getRepeatRule(job, settings);
  const proposed = applyRule(job, rule);
  const other = countsEitherWay(job, rule) ? countFromDayDone(job, rule) : proposed;
  return other < proposed ? other : proposed;
}

/** The same rule counted the other way. Of its day, only the month's end still makes sense. */
export function countOtherWay<Rule extends Pick<RepeatRule, "from" | "day">>(rule: Rule): Rule {
  return {
    ...rule,
    from: rule.from === "due" ? "done" : "due",
    day: rule.day === MONTH_END ? MONTH_END : undefined,
  };
}

/** The rule to save with a renewal. It notes the day of the month when a short month would lose it. */
export function getNextRepeat(
  previous: Deadline,
  next: Pick<Deadline, "type" | "repeat" | "dueDate">,
  settings: Settings,
): Deadline["repeat"] {
  const rule = getRepeatRule(next, settings);
  // If only the previous rule has a day, the owner has just dropped it.
  const hasDay = rule.day ?? getRepeatRule(previous, settings).day;
  if (next.repeat === "never" || rule.from === "done" || hasDay) return next.repeat;
  const day = dayOfMonth(previous.dueDate);
  const isCutShort = dayOfMonth(next.dueDate) < day && isOnDay(next.dueDate, day);
  return isCutShort ? { ...rule, day } : next.repeat;
}

/** Whether a date keeps to the day aimed for, or is the owner's choice of a new one. */
export function keepsDay(aim: number, before: Day, after: Day): boolean {
  return dayOfMonth(after) === dayOfMonth(before) || isOnDay(after, aim);
}

/** The interval that gives `dueDate`, if that is the proposal moved by whole months. */
export function getMovedInterval(previous: Dates, rule: RepeatRule, dueDate: Day): number | null {
  const start = getStartDay(previous, rule);
  const months = monthsBetween(start, dueDate);
  const isWhole = keepsDay(rule.day ?? dayOfMonth(start), applyRule(previous, rule), dueDate);
  const isInterval = months >= 1 && months <= LIMITS.intervalMonths;
  return isWhole && isInterval && months !== rule.months ? months : null;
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
