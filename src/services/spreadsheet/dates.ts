import type { Day } from "@/domain/calendar";
import { daySchema } from "@/domain/field-rules";
import { LIMITS } from "@/registry/limits";
import { MONTH_NAMES } from "@/registry/spreadsheet-words";

import { simplify } from "./words";

export const DATE_ORDERS = ["dayFirst", "monthFirst"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** Without a locale, the device's order. */
export function getDateOrder(locale?: string): DateOrder {
  const parts = new Intl.DateTimeFormat(locale).formatToParts(new Date(0));
  const first = parts.find(({ type }) => type === "day" || type === "month");
  return first?.type === "month" ? "monthFirst" : "dayFirst";
}

const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;
const TIME_OF_DAY = /[T\s]\d\d?:\d\d[\d:.]*\s?(?:[AP]M|Z|UTC|[+-][\d:]+)?$/i;
const ORDINAL = /(\d)(?:st|nd|rd|th)(?: of)?\b/i;

function readMonth(text: string): string {
  if (/^\d/.test(text)) return text;
  const start = simplify(text).slice(0, 3);
  return String(MONTH_NAMES.findIndex((names) => names.includes(start)) + 1);
}

function toDay(year: string, month: string, day: string): Day | null {
  const fullYear = year.length === 2 ? `20${year}` : year;
  const text = `${fullYear}-${readMonth(month).padStart(2, "0")}-${day.padStart(2, "0")}`;
  return daySchema.safeParse(text).data ?? null;
}

/** The day that a cell means in each order. A date with its year first means the same in both. */
function readBothWays(cell: string): Record<DateOrder, Day | null> {
  const text = cell.length > LIMITS.typedLength ? "" : cell.normalize("NFKC");
  const date = text.replace(WEEKDAY, "").replace(TIME_OF_DAY, "").replace(ORDINAL, "$1");
  const parts = date.replace(/^(\d{4})(\d\d)(\d\d)$/, "$1-$2-$3").match(/\d+|\p{L}+/gu) ?? [];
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
