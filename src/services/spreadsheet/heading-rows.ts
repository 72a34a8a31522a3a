import { maxBy } from "es-toolkit/array/maxBy";
import { sumBy } from "es-toolkit/math/sumBy";
import { parse } from "papaparse";

import { findType, isSubheading, matchHeading } from "./columns";
import { isDate } from "./dates";

export const MAX_COLUMNS = 200;
const SEPARATORS = [",", ";", "\t", "|"];
/** How far down the headings are looked for. */
const TOP = { rows: 30, characters: 50_000 };

function isKnownHeading(cell: string): boolean {
  const match = matchHeading(cell);
  return match !== null && match.type !== "custom";
}

function rateAsHeading(cell: string): number {
  if (!cell.trim() || isDate(cell)) return 0;
  return isKnownHeading(cell) ? 3 : 1;
}

/**
 * The first of the rows that are most like headings. This finds the separator too, as a title
 * above them misleads Papa Parse's own guess.
 */
export function findHeadingRow(text: string): { delimiter: string; number: number } {
  const rows = SEPARATORS.flatMap((delimiter) =>
    parse<string[]>(text.slice(0, TOP.characters), { delimiter, preview: TOP.rows }).data.map(
      (cells, index) => ({ delimiter, number: index + 1, cells: cells.slice(0, MAX_COLUMNS) }),
    ),
  ).sort((left, right) => left.number - right.number);
  return maxBy(rows, ({ cells }) => sumBy(cells, rateAsHeading)) ?? { delimiter: ",", number: 1 };
}

/** Whether a row further down starts a table. A vehicle's row has a digit somewhere. */
export function isHeadingRow(cells: readonly string[]): boolean {
  if (cells.some((cell) => /\d/.test(cell))) return false;
  const known = cells.filter((cell) => cell && isKnownHeading(cell));
  return known.length > 1 && known.some((cell) => matchHeading(cell)?.field === "plate");
}

/** Makes one row of two, as of "Last" and "Due" under the merged cell "MOT". Null if they are no such pair. */
export function joinHeadings(upper: string[] = [], lower: string[] = []): string[] | null {
  if (upper.filter(Boolean).length < 2 || lower.some((cell) => /\d/.test(cell))) return null;
  const joined = lower.map((heading, column) => {
    const group = upper.slice(0, column + 1).findLast(Boolean);
    const repeats = lower.indexOf(heading) !== lower.lastIndexOf(heading);
    return group && isSubheading(heading) && (repeats || findType(group)) && `${group} ${heading}`;
  });
  if (!joined.some(Boolean)) return null;
  const longer = upper.length > lower.length ? upper : lower;
  return longer.map((_, column) => joined[column] || lower[column] || upper[column] || "");
}
