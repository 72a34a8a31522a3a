import type { Day } from "@/domain/calendar";
import { daySchema } from "@/domain/field-rules";
import { LIMITS } from "@/registry/limits";
import { MONTH_NAMES, WEEKDAY_NAMES } from "@/registry/spreadsheet-words";

import { simplify } from "./words";

export const DATE_ORDERS = ["dayFirst", "monthFirst"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** Without a locale, the device's order. */
export function getDateOrder(locale?: string): DateOrder {
  const parts = new Intl.DateTimeFormat(locale).formatToParts(new Date(0));
  const first = parts.find(({ type }) => type === "day" || type === "month");
  return first?.type === "month" ? "monthFirst" : "dayFirst";
}

// Italian sheets write a time with full stops, so only what follows a whole date can be one.
const DATE_WITH_TIME =
  /^(.*?\d\d),?(?:T|\s+(?:at |um |alle |ore )?)\d\d?[:.]\d\d[\d:.]*\s?(?:[AP]M|Z|UTC|Uhr|[+-][\d:]+)?$/i;
const ORDINAL = /(\d)(?:st|nd|rd|th|o)(?: of)?\b/i;

/** Whether a word is one of the names, or short for one. */
function isShortFor(word: string, names: readonly string[], minLength: number): boolean {
  const start = simplify(word);
  return start.length >= minLength && names.some((name) => name.startsWith(start));
}

function readMonth(text: string): string {
  if (/^\d/.test(text)) return text;
  return String(MONTH_NAMES.findIndex((names) => isShortFor(text, names, 3)) + 1);
}

/** A cell's numbers and words, without its weekday and time. */
function splitDate(cell: string): string[] {
  const date = cell
    .normalize("NFKC")
    .replace(DATE_WITH_TIME, "$1")
    .replace(ORDINAL, "$1")
    .replace(/^(\d{4})(\d\d)(\d\d)$/, "$1-$2-$3");
  const [first = "", ...rest] = date.match(/\d+|\p{L}+/gu) ?? [];
  return rest.length === 3 && isShortFor(first, WEEKDAY_NAMES, 2) ? rest : [first, ...rest];
}

function toDay(year: string, month: string, day: string): Day | null {
  const fullYear = year.length === 2 ? `20${year}` : year;
  const text = `${fullYear}-${readMonth(month).padStart(2, "0")}-${day.padStart(2, "0")}`;
  return daySchema.safeParse(text).data ?? null;
}

/** The day that a cell means in each order. A date with its year first means the same in both. */
function readBothWays(cell: string): Record<DateOrder, Day | null> {
  const parts = cell.length > LIMITS.typedLength ? [] : splitDate(cell);
  const [first = "", second = "", third = ""] = parts.length === 3 ? parts : [];
  if (/^\d\d?$/.test(first) && /^\d/.test(second)) {
    return { dayFirst: toDay(third, second, first), monthFirst: toDay(third, first, second) };
  }
  const day = /^\d{4}$/.test(first)
    ? toDay(first, second, third)
    : (toDay(third, second, first) ?? toDay(third, first, second));
  return { dayFirst: day, monthFirst: day };
}

/** The order decides only a date that can be read both ways. */
export function readDate(cell: string, order: DateOrder): Day | null {
  const days = readBothWays(cell);
  return days[order] ?? days.dayFirst ?? days.monthFirst;
}

export const isDate = (cell: string): boolean => readDate(cell, "dayFirst") !== null;

export function describeNonDate(cell: string): string {
  // A spreadsheet counts days in five digits, but so do a mileage and a policy's number.
  if (/^\d{5}(?:[.,]\d+)?$/.test(cell)) {
    return "A number, not a date. If it stands for one, format the column as dates and save it again.";
  }
  return isDate(`1 ${cell}`) || isDate(`${cell} 1`)
    ? "A date needs its day, month and year. For a whole month, write its last day, such as 2028-03-31 for March 2028."
    : "Not a date with a day, month and year.";
}

export interface DateSurvey {
  /** A cell that can be read both ways, if there is one. */
  example: string | null;
  /** The order of the other dates, if they show one and agree. */
  shown: DateOrder | null;
}

export function surveyDates(cells: readonly string[]): DateSurvey {
  let example: string | null = null;
  const orders = new Set<DateOrder>();
  for (const cell of new Set(cells)) {
    const { dayFirst, monthFirst } = readBothWays(cell);
    if (dayFirst === monthFirst) continue;
    if (dayFirst && monthFirst) example ??= cell;
    else orders.add(dayFirst ? "dayFirst" : "monthFirst");
  }
  const [shown = null] = orders.size === 1 ? orders : [];
  return { example, shown };
}
