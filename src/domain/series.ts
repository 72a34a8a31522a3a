import { compareStrings, indexById, memoizeByRef } from "@/lib/collections";
import { normalizeTitle } from "@/lib/title";
import type { Deadline } from "@/schema/current";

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

/** A job has a next date only through a link. One counts only while both ends have the same vehicle and type. */
export const getLinks = memoizeByRef((deadlines: readonly Deadline[]): Links => {
  const claimed = new Map<string, Deadline>();
  const following = deadlines.filter(({ previousDeadlineId }) => previousDeadlineId);
  for (const deadline of following) {
    const previous = indexById(deadlines).get(deadline.previousDeadlineId ?? "");
    if (previous?.vehicleId === deadline.vehicleId && previous.type === deadline.type) {
      claimed.set(previous.id, deadline);
    }
  }
  // Walking back from each end leaves out links that form a circle, which a backup can hold.
  const links: Links = { next: new Map(), previous: new Map(), last: new Map() };
  for (const last of following) {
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

/** Completed deadlines that repeat and have no next date, unless the owner said that none is needed. */
export const selectWithoutNext = memoizeByRef((deadlines: readonly Deadline[]) => {
  const { next } = getLinks(deadlines);
  return deadlines.filter(
    ({ id, status, repeat, nextNotNeeded }) =>
      status === "completed" && repeat !== "never" && !nextNotNeeded && !next.has(id),
  );
});
