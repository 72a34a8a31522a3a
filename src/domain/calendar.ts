import { UTCDateMini } from "@date-fns/utc/date/mini";
import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { format } from "date-fns/format";

/** A calendar day as YYYY-MM-DD. It belongs to no zone, so all arithmetic on it runs in UTC. */
export type Day = string;

export const MS_PER_DAY = 86_400_000;

const toDay = (date: Date): Day => date.toISOString().slice(0, 10);

/** Days since 1970-01-01. */
export function dayNumber(day: Day): number {
  return Date.parse(day) / MS_PER_DAY;
}

export function daysBetween(from: Day, to: Day): number {
  return dayNumber(to) - dayNumber(from);
}

export function shiftDays(day: Day, days: number): Day {
  return toDay(addDays(new UTCDateMini(day), days));
}

/** A day that the month lacks becomes its last day. */
export function shiftMonths(day: Day, months: number): Day {
  return toDay(addMonths(new UTCDateMini(day), months));
}

/** "15 Jun 2027" */
export function formatDay(day: Day): string {
  return format(new UTCDateMini(day), "d MMM yyyy");
}

/** "Tue 15 Jun" */
export function formatWeekday(day: Day): string {
  return format(new UTCDateMini(day), "EEE d MMM");
}
