import { format } from "date-fns/format";

/** A calendar day as YYYY-MM-DD. It belongs to no time zone. */
export type Day = string;

export const MS_PER_DAY = 86_400_000;

/** From this many days away, a date without its year could be misread. */
export const DAYS_WITHOUT_YEAR = 180;

// date-fns reads local fields, so it gets local noon and no instant is kept. Whatever zone the
// engine assumes, the same day comes back, and no clock change is near.
function toLocalNoon(day: Day): Date {
  return new Date(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, dayOfMonth(day), 12);
}

/** Days since 1970-01-01. */
export function dayNumber(day: Day): number {
  return Date.parse(day) / MS_PER_DAY;
}

/** Months since January 1970. */
function monthNumber(day: Day): number {
  return (Number(day.slice(0, 4)) - 1970) * 12 + Number(day.slice(5, 7)) - 1;
}

const toDay = (utcMidnight: number): Day => new Date(utcMidnight).toISOString().slice(0, 10);

export function daysBetween(from: Day, to: Day): number {
  return dayNumber(to) - dayNumber(from);
}

export function shiftDays(day: Day, days: number): Day {
  return toDay((dayNumber(day) + days) * MS_PER_DAY);
}

export function dayOfMonth(day: Day): number {
  return Number(day.slice(8));
}

/** Counts calendar months, whatever the days within them. */
export function monthsBetween(from: Day, to: Day): number {
  return monthNumber(to) - monthNumber(from);
}

/** Lands on day `aim` of the month, or on its last day if it is shorter. */
export function shiftMonths(day: Day, months: number, aim = dayOfMonth(day)): Day {
  const month = monthNumber(day) + months;
  return toDay(Math.min(Date.UTC(1970, month, aim), Date.UTC(1970, month + 1, 0)));
}

/** "15 Jun 2027", or another date-fns pattern. */
export function formatDay(day: Day, pattern = "d MMM yyyy"): string {
  return format(toLocalNoon(day), pattern);
}

/** "Tue 15 Jun" */
export function formatWeekday(day: Day): string {
  return formatDay(day, "EEE d MMM");
}
