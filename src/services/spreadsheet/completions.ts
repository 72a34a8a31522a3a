import { daysBetween, type Day } from "@/domain/calendar";
import { getRepeatRule } from "@/domain/repeat";
import type { Deadline } from "@/schema/current";

import { dropRemark, getJobName, type ColumnGroup } from "./columns";
import type { TableRow } from "./read-table";
import type { SheetReader } from "./sheet-reader";

export interface SheetDeadline {
  deadline: Deadline;
  row: TableRow;
  columns: ColumnGroup;
}

/** Under a quarter of the interval, since the real period can be much shorter than the default one. */
const DAYS_EARLY_PER_MONTH = 7;
const STAYS_OPEN =
  "This looks like the time before, so the deadline stays open. If it is done, mark it completed.";

/** The notes, or a remark as in "Service (brake fluid)", can be all that tells two jobs apart. */
function getJob(reader: SheetReader, { deadline, row, columns }: SheetDeadline): string {
  const typeText = reader.getText(row, columns.type);
  const remark = typeText.slice(dropRemark(typeText).length);
  return [getJobName(deadline.type, deadline.title), remark, deadline.notes].join("\n");
}

/**
 * "Paid on" is often when the running period was paid for, which completes nothing. So a vehicle's
 * deadline is completed only if some row has its job done shortly before its due date, or since.
 */
export function reopenUnfinished(reader: SheetReader, found: SheetDeadline[]): SheetDeadline[] {
  const lastDone = new Map<string, Day>();
  for (const one of found) {
    const [job, day] = [getJob(reader, one), one.deadline.completedAt];
    if (day && day >= (lastDone.get(job) ?? day)) lastDone.set(job, day);
  }

  function staysOpen(one: SheetDeadline): boolean {
    const { id, completedAt, dueDate } = one.deadline;
    // Only a row that the app exported, which has an id, surely means that this one was done early.
    if (!completedAt || id) return false;
    const { months } = getRepeatRule(one.deadline, reader.household.settings);
    const daysEarly = daysBetween(lastDone.get(getJob(reader, one)) ?? completedAt, dueDate);
    return dueDate >= reader.today || daysEarly > months * DAYS_EARLY_PER_MONTH;
  }

  return found.map((one) => {
    const { deadline, row, columns } = one;
    if (!staysOpen(one)) return one;
    for (const column of [columns.completedAt, columns.completedKm]) {
      if (reader.getText(row, column)) reader.leaveOut(row, STAYS_OPEN, column);
    }
    return {
      ...one,
      deadline: { ...deadline, status: "open", completedAt: null, completedKm: null },
    };
  });
}
