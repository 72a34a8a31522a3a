import { compareText, derivedOnce, groupInto, indexById } from "@/lib/collections";

import { completedDeadlines } from "./agenda";
import { plusMonths, type Day } from "./calendar";
import type { Deadline, Settings } from "./records";

const seriesKey = ({ vehicleId, type, title }: Deadline): string =>
  type === "custom" ? `${vehicleId} ${title.toLowerCase()}` : `${type} ${vehicleId}`;

/** By id. A link counts only while both deadlines are of the same vehicle and type. */
export const linkedSuccessorsIn = derivedOnce((deadlines: readonly Deadline[]) => {
  const linked = new Map<string, Deadline>();
  for (const deadline of deadlines) {
    const previous = indexById(deadlines).get(deadline.previousDeadlineId ?? "");
    if (previous?.vehicleId === deadline.vehicleId && previous.type === deadline.type) {
      linked.set(previous.id, deadline);
    }
  }
  return linked;
});

function ancestorsOf(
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
export const successorsIn = derivedOnce((deadlines: readonly Deadline[]) => {
  const successors = new Map(linkedSuccessorsIn(deadlines));
  for (const series of groupInto(deadlines, seriesKey).values()) {
    series.sort((left, right) => compareText(left.dueDate, right.dueDate));
    let laterFrom = 0;
    for (const deadline of series) {
      if (successors.has(deadline.id)) continue;
      while (laterFrom < series.length && (series[laterFrom]?.dueDate ?? "") <= deadline.dueDate)
        laterFrom++;
      // After an early renewal, the deadline that this one came from can have the later date.
      const ancestors = ancestorsOf(deadline, deadlines);
      let index = laterFrom;
      while (ancestors.has(series[index]?.id ?? "")) index++;
      const later = series[index];
      if (later) successors.set(deadline.id, later);
    }
  }
  return successors;
});

/** Completed deadlines after which nothing follows, unless the owner said that nothing needs to. */
export const endedSeries = derivedOnce((deadlines: readonly Deadline[]) =>
  completedDeadlines(deadlines).filter(
    ({ id, nextNotNeeded }) => !nextNotNeeded && !successorsIn(deadlines).has(id),
  ),
);

export interface Renewal {
  months: number;
  fromDueDate: Day;
  /** Null for a deadline that is open. */
  fromCompletion: Day | null;
}

export function renewalOf({ type, dueDate, completedAt }: Deadline, settings: Settings): Renewal {
  const months = settings.defaultIntervalsMonths[type];
  return {
    months,
    fromDueDate: plusMonths(dueDate, months),
    fromCompletion: completedAt && plusMonths(completedAt, months),
  };
}
