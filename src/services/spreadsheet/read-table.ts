import { parse } from "papaparse";

import { UserFacingError } from "@/lib/errors";
import { trimText } from "@/lib/text";

import { namesPlates } from "./columns";
import { unescapeFormula } from "./words";

export interface TableRow {
  /** As a spreadsheet counts it, from 1. */
  number: number;
  cells: string[];
}

export interface Table {
  headings: string[];
  /** Those under the headings that hold anything. */
  rows: TableRow[];
}

export const MAX_FILE_BYTES = 5 * 2 ** 20;
/** More than an empty store has room for, so that a sheet far past the limit is not read to its end. */
export const MAX_RECORDS = 10_000;
export const TOO_MANY_RECORDS =
  "The sheet holds more than the app has room for. Leave out old rows or long notes, and try again.";

const MAX_COLUMNS = 200;
const SEPARATORS = [",", ";", "\t", "|"];
/** How far down the headings are looked for. */
const TOP = { rows: 30, characters: 50_000 };
const SAVE_AS_CSV =
  "The file is not CSV text in UTF-8. In Excel, choose File, Save As, “CSV UTF-8”. In Numbers or Google Sheets, export or download it as CSV.";

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new UserFacingError(SAVE_AS_CSV, { cause });
  }
}

/**
 * The headings are the fullest row that names plates, or failing that the
 * fullest of all. This finds the separator too, as a title above them misleads Papa Parse's own guess.
 */
function findHeadings(text: string): { delimiter: string; number: number } {
  const rows = SEPARATORS.flatMap((delimiter) =>
    parse<string[]>(text.slice(0, TOP.characters), { delimiter, preview: TOP.rows }).data.map(
      (cells, index) => ({
        delimiter,
        number: index + 1,
        cells: cells.slice(0, MAX_COLUMNS).filter((cell) => cell.trim()),
      }),
    ),
  ).sort((left, right) => right.cells.length - left.cells.length || left.number - right.number);
  const named = rows.find(({ cells }) => cells.some(namesPlates));
  return named ?? rows[0] ?? { delimiter: ",", number: 1 };
}

/** Headings that repeat, such as "Due" under the merged cells "MOT" and "Tax", take those names. */
function addGroupNames(headings: string[], above: string[]): string[] {
  if (above.filter(Boolean).length < 2) return headings;
  return headings.map((heading, column) => {
    const repeats = heading && headings.indexOf(heading) !== headings.lastIndexOf(heading);
    const group = repeats && above.slice(0, column + 1).findLast(Boolean);
    return group ? `${group} ${heading}` : heading;
  });
}

/** Throws a UserFacingError for a file that cannot be read whole. */
export function readTable(bytes: Uint8Array): Table {
  // A workbook, or UTF-16 without its mark, can pass for UTF-8.
  if (bytes.includes(0)) throw new UserFacingError(SAVE_AS_CSV);
  const text = decode(bytes).replace(/\r\n?/g, "\n");
  const top = findHeadings(text);
  const rows: TableRow[] = [];
  let above: string[] = [];
  let number = 0;
  parse<string[]>(text, {
    delimiter: top.delimiter,
    step({ data, errors }) {
      if (++number < top.number) {
        above = data;
        return;
      }
      // An open quotation mark swallows the rows after it.
      if (errors.length > 0) {
        throw new UserFacingError(
          `Row ${number} has a stray quotation mark. Remove it, and try again.`,
        );
      }
      const cells = data.map((cell) => unescapeFormula(trimText(cell)));
      const width = cells.findLastIndex(Boolean) + 1;
      if (width > MAX_COLUMNS) {
        throw new UserFacingError(`Row ${number} has more than ${MAX_COLUMNS} columns.`);
      }
      if (width > 0) rows.push({ number, cells: cells.slice(0, MAX_COLUMNS) });
      if (rows.length > MAX_RECORDS) throw new UserFacingError(TOO_MANY_RECORDS);
    },
  });
  const headings = rows.shift()?.cells;
  if (!headings || rows.length === 0) {
    throw new UserFacingError("The sheet needs a row of headings, and at least one row under it.");
  }
  return { headings: addGroupNames(headings, above), rows };
}
