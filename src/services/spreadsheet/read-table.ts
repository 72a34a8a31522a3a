import { parse } from "papaparse";

import { UserFacingError } from "@/lib/errors";
import { trimText } from "@/lib/text";

import { isDate } from "./dates";
import { findHeadingRow, isHeadingRow, joinHeadings, MAX_COLUMNS } from "./heading-rows";
import { simplify, unescapeFormula } from "./words";

export interface TableRow {
  /** As a spreadsheet counts it, from 1. */
  number: number;
  cells: string[];
}

export interface Table {
  headings: string[];
  /** Those under the headings that hold anything. */
  rows: TableRow[];
  /** Rows whose cells do not stand under these headings. */
  strayRows: (TableRow & { cause: string })[];
}

export const MAX_FILE_BYTES = 5 * 2 ** 20;
/** More than an empty store has room for, so that a sheet far past the limit is not read to its end. */
export const MAX_RECORDS = 10_000;
export const TOO_MANY_RECORDS =
  "The sheet holds more than the app has room for. Leave out old rows or long notes, and try again.";

const SAVE_AS_CSV =
  "The file is not CSV text in UTF-8. In Excel, choose File, Save As, “CSV UTF-8”. In Numbers or Google Sheets, export or download it as CSV.";

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new UserFacingError(SAVE_AS_CSV, { cause });
  }
}

/** The rows that hold anything. */
function readRows(text: string, delimiter: string): TableRow[] {
  const rows: TableRow[] = [];
  let number = 0;
  parse<string[]>(text, {
    delimiter,
    step({ data, errors }) {
      number++;
      // An open quotation mark swallows the rows after it.
      if (errors.length > 0) {
        throw new UserFacingError(
          `Row ${number} has a stray quotation mark. Remove it, and try again.`,
        );
      }
      if (data.slice(MAX_COLUMNS).some(trimText)) {
        throw new UserFacingError(`Row ${number} has more than ${MAX_COLUMNS} columns.`);
      }
      const cells = data.slice(0, MAX_COLUMNS).map((cell) => unescapeFormula(trimText(cell)));
      if (cells.some(Boolean)) rows.push({ number, cells });
      if (rows.length > MAX_RECORDS) throw new UserFacingError(TOO_MANY_RECORDS);
    },
  });
  return rows;
}

/** Throws a UserFacingError for a file that cannot be read whole. */
export function readTable(bytes: Uint8Array): Table {
  // A workbook, or UTF-16 without its mark, can pass for UTF-8.
  if (bytes.includes(0)) throw new UserFacingError(SAVE_AS_CSV);
  const text = decode(bytes).replace(/\r\n?/g, "\n");
  const top = findHeadingRow(text);
  const all = readRows(text, top.delimiter);
  const above = all.filter(({ number }) => number < top.number);
  const [first, ...below] = all.slice(above.length);
  const withNext = joinHeadings(first?.cells, below[0]?.cells);
  if (withNext) below.shift();
  if (!first || below.length === 0) {
    throw new UserFacingError("The sheet needs a row of headings, and at least one row under it.");
  }

  const headings = withNext ?? joinHeadings(above.at(-1)?.cells, first.cells) ?? first.cells;
  const table: Table = { headings, rows: [], strayRows: [] };
  const leaveOut = (row: TableRow, cause: string): void =>
    void table.strayRows.push({ ...row, cause });
  for (const row of above) if (row.cells.some(isDate)) leaveOut(row, "It is above the headings.");
  const getWording = ({ cells }: TableRow): string => cells.map(simplify).join(" ").trimEnd();
  let isOtherTable = false;
  for (const row of below) {
    const startsTable = isHeadingRow(row.cells);
    if (startsTable) isOtherTable = getWording(row) !== getWording(first);
    if (isOtherTable) {
      leaveOut(row, "Its table has other headings. Import that from a file of its own.");
    } else if (startsTable || row.cells.every((cell, column) => cell === first.cells[column])) {
      leaveOut(row, "It repeats the headings.");
    } else if (row.cells.slice(headings.length).some(Boolean)) {
      leaveOut(row, "It has more cells than there are headings, so they may have shifted.");
    } else table.rows.push(row);
  }
  return table;
}
