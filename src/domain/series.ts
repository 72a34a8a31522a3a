import type { Deadline, Settings } from "@/format/current";
import { compareStrings, groupByKey, indexById, memoizeByRef } from "@/lib/collections";

import { selectCompletedDeadlines } from "./agenda";
import { shiftMonths, type Day } from "./calendar";

const seriesKey = ({ vehicleId, type, title }: Deadline): string =>
  type === "custom" ? `${vehicleId} ${title.toLowerCase()}` : `${type} ${vehicleId}`;

/** By id. A link counts only while both deadlines are of the same vehicle and type. */
export const getLinkedSuccessors = memoizeByRef((deadlines: readonly Deadline[]) => {
  const linked = new Map<string, Deadline>();
  for (const deadline of deadlines) {
    const previous = indexById(deadlines).get(deadline.previousDeadlineId ?? "");
    if (previous?.vehicleId === deadline.vehicleId && previous.type === deadline.type) {
      linked.set(previous.id, deadline);
    }
  }
  return linked;
});

function getAncestorIds(
  { previousDeadlineId }: Deadline,
  deadlines: readonly Deadline[],
): Set<string> {
  const ancestors = new Set<string>();
  for (let id = previousDeadlineId; id && !ancestors.has(id);) {
    ancestors.add(id);
    id = indexById(deadlines).get(id)?.previousDeadlineId ?? null;
  }
  return ancestors;
}

/** By id: the linked deadline, or else the next later one of the same series. */
export const getSuccessors = memoizeByRef((deadlines: readonly Deadline[]) => {
  const successors = new Map(getLinkedSuccessors(deadlines));
  for (const series of groupByKey(deadlines, seriesKey).values()) {
    series.sort((left, right) => compareStrings(left.dueDate, right.dueDate));
    let laterFrom = 0;
    for (const deadline of series) {
      if (successors.has(deadline.id)) continue;
      while (laterFrom < series.length && (series[laterFrom]?.dueDate ?? "") <= deadline.dueDate)
        laterFrom++;
      // After an early renewal, the deadline that this one came from can have the later date.
      const ancestors = getAncestorIds(deadline, deadlines);
      let index = laterFrom;
      while (ancestors.has(series[index]?.id ?? "")) index++;
      const later = series[index];
      if (later) successors.set(deadline.id, later);
    }
  }
  return successors;
});

/** Completed deadlines after which nothing follows, unless the owner said that nothing needs to. */
export const selectWithoutNext = memoizeByRef((deadlines: readonly Deadline[]) =>
  selectCompletedDeadlines(deadlines).filter(
    ({ id, nextNotNeeded }) => !nextNotNeeded && !getSuccessors(deadlines).has(id),
  ),
);

export interface Renewal {
  months: number;
  fromDueDate: Day;
  /** Null for a deadline that is open. */
  fromCompletion: Day | null;
}

export function getRenewal({ type, dueDate, completedAt }: Deadline, settings: Settings): Renewal {
  const months = settings.defaultIntervalsMonths[type];
  return {
    months,
    fromDueDate: shiftMonths(dueDate, months),
    fromCompletion: completedAt && shiftMonths(completedAt, months),
  };
}
