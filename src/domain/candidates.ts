import { groupBy } from "es-toolkit/array/groupBy";
import { minBy } from "es-toolkit/array/minBy";
import { partition } from "es-toolkit/array/partition";

import { memoizeByRef } from "@/lib/collections";
import { COMPULSORY_TYPES } from "@/registry/deadline-types";
import type { Deadline, Household } from "@/schema/current";

import { selectActiveDeadlines } from "./active";
import { daysBetween, shiftMonths, type Day } from "./calendar";
import { getRepeatRule } from "./repeat";
import { byDueDate, getJobKey, getLinks, getTypeKey, hasSameTitle, indexOfDay } from "./series";

// A candidate is a deadline that the owner can point to as a job's next one. Only they link it.

/** A little under a month, so that a job done early still counts as a whole interval away. */
const SHORT_MONTH_DAYS = 24;

const getIndex = memoizeByRef((deadlines: readonly Deadline[]) => {
  const { previous } = getLinks(deadlines);
  const [linked, firsts] = partition(
    deadlines.filter(({ repeat }) => repeat !== "never"),
    ({ id }) => previous.has(id),
  );
  const index = { firsts: groupBy(firsts, getTypeKey), linked: groupBy(linked, getJobKey) };
  for (const group of Object.values(index).flatMap(Object.values<Deadline[]>))
    group.sort(byDueDate);
  return index;
});

function canBeNext(household: Household, job: Deadline, other: Deadline): boolean {
  if (other.dueDate <= job.dueDate) return false;
  const { previous, last } = getLinks(household.deadlines);
  const before = previous.get(other.id);
  if (!before) return last.get(other.id)?.id !== job.id;
  // History that is entered out of order goes into the gap that its series has for it.
  const intervals = [before, job].map((one) => getRepeatRule(one, household.settings).months);
  const gaps = [daysBetween(before.dueDate, job.dueDate), daysBetween(job.dueDate, other.dueDate)];
  return !previous.has(job.id) && Math.min(...gaps) >= SHORT_MONTH_DAYS * Math.max(...intervals);
}

function getPools(household: Household, job: Deadline): { firsts: Deadline[]; gapEnd: Deadline[] } {
  const { firsts, linked } = getIndex(selectActiveDeadlines(household));
  const sameJob = linked[getJobKey(job)] ?? [];
  const place = indexOfDay(sameJob, job.dueDate);
  return { firsts: firsts[getTypeKey(job)] ?? [], gapEnd: sameJob.slice(place, place + 1) };
}

/** Later repeating deadlines of the same vehicle and type that follow no other, earliest first. */
export function selectCandidates(household: Household, job: Deadline): Deadline[] {
  const { firsts, gapEnd } = getPools(household, job);
  return [...firsts, ...gapEnd].filter((other) => canBeNext(household, job, other)).sort(byDueDate);
}

/** It is asked for every notice, so it lists nothing. Of the latest two, one may head the job's own series. */
export function hasCandidate(household: Household, job: Deadline): boolean {
  const { firsts, gapEnd } = getPools(household, job);
  return [...firsts.slice(-2), ...gapEnd].some((other) => canBeNext(household, job, other));
}

export interface Candidate {
  deadline: Deadline;
  /** Within a month of an expected date, and by its title or type the same job. */
  isClose: boolean;
  /** The owner must pick, since it is neither close nor the only one. */
  needsChoice: boolean;
}

/** `expected` has the dates of the job's own series, earliest first. */
export function findBestCandidate(
  household: Household,
  job: Deadline,
  expected: readonly [Day, ...Day[]],
): Candidate | undefined {
  const candidates = selectCandidates(household, job);
  const findNearest = (among: Deadline[], day: Day): Deadline | undefined =>
    minBy(among, ({ dueDate }) => Math.abs(daysBetween(day, dueDate)));
  const [close] = expected.flatMap((day) => {
    const [from, to] = [shiftMonths(day, -1), shiftMonths(day, 1)];
    const near = candidates.filter(({ dueDate }) => dueDate >= from && dueDate <= to);
    const namesakes = near.filter((other) => hasSameTitle(job, other));
    const isAnyTitle = namesakes.length === 0 && COMPULSORY_TYPES.includes(job.type);
    return findNearest(isAnyTitle ? near : namesakes, day) ?? [];
  });
  const deadline = close ?? findNearest(candidates, expected[0]);
  const needsChoice = !close && candidates.length > 1;
  return deadline && { deadline, isClose: deadline === close, needsChoice };
}
