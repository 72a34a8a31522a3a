import { compareText, derivedOnce, groupInto } from "@/lib/collections";

import { completedDeadlines } from "./agenda";
import { plusMonths, type Day } from "./calendar";
import type { Deadline, Settings } from "./records";

const seriesKey = ({ vehicleId, type, title }: Deadline): string =>
  type === "custom" ? `${vehicleId} ${title.toLowerCase()}` : `${type} ${vehicleId}`;

/** By id: the linked deadline, or else the next later one of the same series. */
export const successorsIn = derivedOnce((deadlines: readonly Deadline[]) => {
  const successors = new Map<string, Deadline>();
  for (const series of groupInto(deadlines, seriesKey).values()) {
    series.sort((left, right) => compareText(right.dueDate, left.dueDate));
    let later: Deadline | undefined;
    series.forEach((deadline, index) => {
      const neighbour = series[index - 1];
      if (neighbour && neighbour.dueDate > deadline.dueDate) later = neighbour;
      if (later) successors.set(deadline.id, later);
    });
  }
  for (const deadline of deadlines) {
    if (deadline.previousDeadlineId) successors.set(deadline.previousDeadlineId, deadline);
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
