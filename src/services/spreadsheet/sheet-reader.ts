import type { Day } from "@/domain/calendar";
import type { DistanceUnit } from "@/domain/distance";
import type { Household } from "@/schema/current";

import type { ColumnMatches } from "./columns";
import { describeNonDate, readDate, type DateOrder } from "./dates";
import type { Table, TableRow } from "./read-table";

export interface ImportContext {
  household: Household;
  today: Day;
  now: string;
  /** In which amounts are read. */
  locale: string;
  deviceOrder: DateOrder;
  /** For a mileage whose unit the sheet does not give. */
  deviceUnit: DistanceUnit;
  newId(): string;
}

/** A part of the sheet that is not imported. */
export interface Omission {
  kind: "column" | "row" | "cell";
  /** 0 for a whole column. */
  row: number;
  place: string;
  cause: string;
}

/** Gives cells, and keeps the list of what is left out. */
export interface SheetReader extends ImportContext, Table {
  matches: ColumnMatches;
  omissions: Omission[];
  getText(row: TableRow, column: number | undefined): string;
  /** Null for an empty cell, and for one that is left out because it is no date. */
  readDay(row: TableRow, column: number | undefined): Day | null;
  /** For a sale, a reading or a completion, which cannot lie ahead. */
  readPastDay(row: TableRow, column: number | undefined): Day | null;
  /** Without a column, the whole row. */
  leaveOut(row: TableRow, cause: string, column?: number): void;
}

const QUOTED_LENGTH = 40;

export function quote(text: string): string {
  return `“${text.slice(0, QUOTED_LENGTH)}${text.length > QUOTED_LENGTH ? "…" : ""}”`;
}

export function getColumnName({ headings }: Table, column: number): string {
  return headings[column]?.slice(0, QUOTED_LENGTH) || `Column ${column + 1}`;
}

/** A spreadsheet's number format writes 45000 as "45,000.00". */
export const dropZeroDecimals = (text: string): string => text.replace(/(\d)[.,]00?$/, "$1");

export function createSheetReader(
  table: Table,
  matches: ColumnMatches,
  order: DateOrder,
  context: ImportContext,
): SheetReader {
  const reader: SheetReader = {
    ...context,
    ...table,
    matches,
    omissions: [],
    getText: ({ cells }, column) => (column === undefined ? "" : (cells[column] ?? "")),
    readDay(row, column) {
      const text = reader.getText(row, column);
      const day = text ? readDate(text, order) : null;
      if (text && !day) reader.leaveOut(row, describeNonDate(text), column);
      return day;
    },
    readPastDay(row, column) {
      const day = reader.readDay(row, column);
      if (!day || day <= context.today) return day;
      reader.leaveOut(row, "This date cannot be in the future.", column);
      return null;
    },
    leaveOut(row, cause, column) {
      const cell =
        column === undefined
          ? ""
          : `, ${getColumnName(table, column)}: ${quote(reader.getText(row, column))}`;
      reader.omissions.push({
        kind: cell ? "cell" : "row",
        row: row.number,
        place: `Row ${row.number}${cell}`,
        cause,
      });
    },
  };
  for (const row of table.strayRows) reader.leaveOut(row, row.cause);
  return reader;
}
