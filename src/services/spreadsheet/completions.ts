import type { Deadline } from "@/schema/current";

import type { ColumnGroup } from "./columns";
import type { TableRow } from "./read-table";
import type { SheetReader } from "./sheet-reader";

export interface SheetDeadline {
  deadline: Deadline;
  row: TableRow;
  columns: ColumnGroup;
}

const STAYS_OPEN = "This may be from last time, so the deadline stays open.";

/**
 * A "Paid on" before the due date is often when the running period was paid for, which completes
 * nothing. Only a row that the app exported, which has an id, surely means that it was done early.
 */
export function isUnsure({ id, completedAt, dueDate }: Deadline): boolean {
  return !id && completedAt !== null && completedAt < dueDate;
}

export function keepOpen(reader: SheetReader, found: SheetDeadline): SheetDeadline {
  const { deadline, row, columns } = found;
  for (const column of [columns.completedAt, columns.completedKm]) {
    if (reader.getText(row, column)) reader.leaveOut(row, STAYS_OPEN, column);
  }
  return {
    ...found,
    deadline: { ...deadline, status: "open", completedAt: null, completedKm: null },
  };
}
