import { groupBy } from "es-toolkit/array/groupBy";

import { compareStrings, indexById, memoizeByRef } from "@/lib/collections";
import { normalizeTitle } from "@/lib/title";
import type { Deadline } from "@/schema/current";

import { selectCompletedDeadlines } from "./agenda";
import type { Day } from "./calendar";

export const byDueDate = (left: Deadline, right: Deadline): number =>
  compareStrings(left.dueDate, right.dueDate);

/** Where the first that is due on or after a day stands, or would stand. */
export function indexOfDay(inDateOrder: readonly Deadline[], day: Day): number {
  let [low, high] = [0, inDateOrder.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((inDateOrder[middle] as Deadline).dueDate < day) low = middle + 1;
    else high = middle;
  }
  return low;
}

export const getTypeKey = ({ vehicleId, type }: Deadline): string => `${vehicleId} ${type}`;

export const getJobKey = (deadline: Deadline): string =>
  `${getTypeKey(deadline)} ${normalizeTitle(deadline.title)}`;

export const hasSameTitle = (left: Deadline, right: Deadline): boolean =>
  getJobKey(left) === getJobKey(right);

/** Each map is by deadline id. */
interface Links {
  next: Map<string, Deadline>;
  previous: Map<string, Deadline>;
  /** The newest deadline of its series, for one that has a next. */
  last: Map<string, Deadline>;
}

/** The links made by renewing. One counts only while both ends have the same vehicle and type. */
export const getLinks = memoizeByRef((deadlines: readonly Deadline[]): Links => {
  const claimed = new Map<string, Deadline>();
  for (const deadline of deadlines) {
    const previous = indexById(deadlines).get(deadline.previousDeadlineId ?? "");
    if (previous?.vehicleId === deadline.vehicleId && previous.type === deadline.type) {
      claimed.set(previous.id, deadline);
    }
  }
  // Walking back from each end leaves out links that form a circle, which a backup can hold.
  const links: Links = { next: new Map(), previous: new Map(), last: new Map() };
  for (const last of deadlines) {
    if (claimed.has(last.id)) continue;
    for (let later = last; ;) {
      const earlier = indexById(deadlines).get(later.previousDeadlineId ?? "");
      if (!earlier || claimed.get(earlier.id) !== later) break;
      links.next.set(earlier.id, later);
      links.previous.set(later.id, earlier);
      links.last.set(earlier.id, last);
      later = earlier;
    }
  }
  return links;
});

/** By id: for a completed deadline with no link, a later repeating one of the same vehicle, type and title. */
export const getLikelySuccessors = memoizeByRef((deadlines: readonly Deadline[]) => {
  const { next, last } = getLinks(deadlines);
  const likely = new Map<string, Deadline>();
  for (const job of Object.values(groupBy(deadlines, getJobKey))) {
    job.sort(byDueDate).forEach(({ id, status, dueDate }, index) => {
      if (status === "open" || next.has(id)) return;
      for (let other = job[++index]; other; other = job[++index]) {
        // A one-off does not carry the job on.
        if (other.dueDate === dueDate || other.repeat === "never") continue;
        // Its series must reach past this date, or two finished series could each excuse the other.
        const end = last.get(other.id) ?? other;
        if (end.status === "open" || end.dueDate > dueDate) {
          likely.set(id, other);
          return;
        }
      }
    });
  }
  return likely;
});

/** The linked deadline, or else the likely one. */
export function getSuccessor(deadlines: readonly Deadline[], id: string): Deadline | undefined {
  return getLinks(deadlines).next.get(id) ?? getLikelySuccessors(deadlines).get(id);
}

/** The linked deadline, or else the last completed one that this one likely follows. */
export function getPredecessor(deadlines: readonly Deadline[], id: string): Deadline | undefined {
  const likely = getLikelySuccessors(deadlines);
  return (
    getLinks(deadlines).previous.get(id) ??
    selectCompletedDeadlines(deadlines).find((earlier) => likely.get(earlier.id)?.id === id)
  );
}

/** Completed deadlines that repeat and have no next date, unless the owner said that none is needed. */
export const selectWithoutNext = memoizeByRef((deadlines: readonly Deadline[]) =>
  selectCompletedDeadlines(deadlines).filter(
    ({ id, repeat, nextNotNeeded }) =>
      repeat !== "never" && !nextNotNeeded && !getSuccessor(deadlines, id),
  ),
);

/** The last completed deadline of each of a vehicle's jobs, newest completion first. */
export function selectLastCompleted(deadlines: readonly Deadline[], vehicleId: string): Deadline[] {
  return selectCompletedDeadlines(deadlines).filter(
    (deadline) =>
      deadline.vehicleId === vehicleId &&
      getSuccessor(deadlines, deadline.id)?.status !== "completed",
  );
}

const groupFirstsByType = memoizeByRef((deadlines: readonly Deadline[]) => {
  const { previous } = getLinks(deadlines);
  return groupBy(deadlines.filter(({ id }) => !previous.has(id)).sort(byDueDate), getTypeKey);
});

/** What the owner can point to as the next one: later, of the same type, and following no other. */
export function selectLinkCandidates(
  deadlines: readonly Deadline[],
  deadline: Deadline,
): Deadline[] {
  const { last } = getLinks(deadlines);
  return (groupFirstsByType(deadlines)[getTypeKey(deadline)] ?? []).filter(
    ({ id, dueDate }) => dueDate > deadline.dueDate && last.get(id)?.id !== deadline.id,
  );
}
