import { groupBy } from "es-toolkit/array/groupBy";

import type { Deadline, Settings } from "@/schema/current";

import { shiftMonths } from "./calendar";
import { getNextDueDate } from "./repeat";
import { byDueDate, getJobKey, getLinks, indexOfDay, selectWithoutNext } from "./series";

/**
 * For records that come without links. It links a completed job to one of the same vehicle, type
 * and title that is due within a month of the proposed date.
 */
export function linkHistory(deadlines: readonly Deadline[], settings: Settings): Deadline[] {
  const { previous, last } = getLinks(deadlines);
  const unclaimed = groupBy(
    deadlines.filter(({ id, repeat }) => repeat !== "never" && !previous.has(id)).sort(byDueDate),
    getJobKey,
  );
  const waiting = new Set([...selectWithoutNext(deadlines)].sort(byDueDate));
  const previousIds = new Map<Deadline, string>();
  // Exact dates go first, so that a similar job cannot take another's next one.
  for (const months of [0, 1]) {
    for (const job of waiting) {
      const proposed = getNextDueDate(job, settings);
      const others = unclaimed[getJobKey(job)] ?? [];
      const index = indexOfDay(others, shiftMonths(proposed, -months));
      // A monthly job finds itself first.
      const next = others.slice(index, index + 2).find(({ dueDate }) => dueDate > job.dueDate);
      if (!next || next.dueDate > shiftMonths(proposed, months)) continue;
      // Its series must end later too, or the links could form a circle.
      if ((last.get(next.id) ?? next).dueDate <= job.dueDate) continue;
      previousIds.set(next, job.id);
      others.splice(others.indexOf(next, index), 1);
      waiting.delete(job);
    }
  }
  return deadlines.map((deadline) => {
    const previousDeadlineId = previousIds.get(deadline);
    return previousDeadlineId ? { ...deadline, previousDeadlineId } : deadline;
  });
}
