import { uniqBy } from "es-toolkit/array/uniqBy";

import { compareStrings } from "@/lib/collections";
import { normalizeTitle } from "@/lib/title";
import { LIMITS } from "@/registry/limits";
import type { Deadline, Household, RepeatRule } from "@/schema/current";

import { isActive, selectActiveDeadlines } from "./active";
import type { Day } from "./calendar";
import { findBestCandidate, type Candidate } from "./candidates";
import { getNextFields } from "./completion";
import { watchesDistance } from "./distance";
import { addDeadlines, requireById } from "./edits";
import { getVehicleFor } from "./household";
import {
  countFromDayDone,
  countsEitherWay,
  getFirstDateFrom,
  getNextRepeat,
  getRepeatRule,
  isOnDay,
} from "./repeat";
import { getLinks } from "./series";

export interface RenewalDate {
  dueDate: Day;
  from: RepeatRule["from"];
}

/** What can follow a completed job that has no next date. */
export interface Renewal {
  job: Deadline;
  /** One interval on, as the form proposes it. It can be past. */
  proposedDate: Day;
  /** What one tap can renew for, earliest first. There are two where only the owner can know. */
  dates: RenewalDate[];
  thresholdKm: number | null;
  candidate: Candidate | undefined;
  leads: "renew" | "form" | "link";
}

export function getRenewal(household: Household, job: Deadline, today: Day): Renewal {
  const rule = getRepeatRule(job, household.settings);
  const { dueDate: proposedDate, mileageThresholdKm: thresholdKm } = getNextFields(household, job);
  // Counted from the day done, a past date means that the job is overdue, so it is never skipped.
  const seriesDate = rule.from === "due" ? getFirstDateFrom(job, rule, today) : proposedDate;
  const ways: RenewalDate[] = [{ dueDate: seriesDate, from: rule.from }];
  if (countsEitherWay(job, rule)) ways.push({ dueDate: countFromDayDone(job, rule), from: "done" });
  const dates = uniqBy(ways, ({ dueDate }) => dueDate)
    .filter(({ dueDate }) => dueDate >= today && dueDate <= LIMITS.lastDay)
    .sort((left, right) => compareStrings(left.dueDate, right.dueDate));
  const candidate = findBestCandidate(household, job, [proposedDate, seriesDate]);
  const needsForm = dates.length === 0 || (watchesDistance(job) && thresholdKm === null);
  const leads = candidate?.isClose ? "link" : needsForm ? "form" : "renew";
  return { job, proposedDate, dates, thresholdKm, candidate, leads };
}

/** The open deadlines of other vehicles with the same type, title and due date, one for each. */
export function selectSharedDeadlines(household: Household, deadline: Deadline): Deadline[] {
  const shared = selectActiveDeadlines(household).filter(
    ({ status, dueDate, type, vehicleId, title }) =>
      status === "open" &&
      dueDate === deadline.dueDate &&
      type === deadline.type &&
      vehicleId !== deadline.vehicleId &&
      normalizeTitle(title) === normalizeTitle(deadline.title),
  );
  // A reopened job's reading or next one may need correcting, which only its own dialog offers.
  const { next } = getLinks(household.deadlines);
  const plain = shared.filter(({ id, completedKm }) => completedKm === null && !next.has(id));
  return uniqBy(plain, ({ vehicleId }) => vehicleId);
}

export interface RenewalPlan {
  /** The one that the owner is asked about. */
  lead: Renewal;
  /** Those that the same tap renews. */
  others: Renewal[];
  /** Those that need an answer of their own. */
  leftOut: Deadline[];
}

/** For jobs that were completed together. Undefined if none of them needs a next date. */
export function planRenewal(
  household: Household,
  jobs: readonly Deadline[],
  today: Day,
): RenewalPlan | undefined {
  const { next } = getLinks(household.deadlines);
  const renewals = jobs
    .filter((job) => job.repeat !== "never" && !next.has(job.id))
    .filter((job) => isActive(job, getVehicleFor(household.vehicles, job)))
    .map((job) => getRenewal(household, job, today));
  const lead = renewals.find(({ leads }) => leads === "renew") ?? renewals[0];
  if (!lead) return undefined;
  const rest = renewals.filter((renewal) => renewal !== lead);
  const followsLead = ({ leads, dates }: Renewal): boolean =>
    leads === "renew" && dates.length <= lead.dates.length;
  return {
    lead,
    others: rest.filter(followsLead),
    leftOut: rest.filter((renewal) => !followsLead(renewal)).map(({ job }) => job),
  };
}

export interface RenewalChoice {
  id: string;
  /** Without it, the date is one interval on. */
  date?: RenewalDate;
}

/** Each job keeps its own rule, and is counted the way that the owner chose where it has two. */
export function followChoice({ job, dates }: Renewal, chosen: RenewalDate): RenewalChoice {
  return { id: job.id, date: dates.find(({ from }) => from === chosen.from) ?? dates[0] };
}

/** A series that starts afresh no longer aims for its old day of the month, which could be later. */
function restartRule(repeat: Deadline["repeat"], dueDate: Day): Deadline["repeat"] {
  if (repeat === "never" || !repeat) return repeat;
  const { day, ...rule } = repeat;
  return day && isOnDay(dueDate, day) ? repeat : rule;
}

export function renewDeadlines(
  household: Household,
  choices: readonly RenewalChoice[],
  newId: () => string,
  now: string,
): Household {
  const added = choices.map(({ id, date }) => {
    const job = requireById(household.deadlines, id);
    const fields = { ...getNextFields(household, job), ...(date && { dueDate: date.dueDate }) };
    const repeat =
      date?.from === "done"
        ? restartRule(job.repeat, date.dueDate)
        : getNextRepeat(job, fields, household.settings);
    return { ...fields, id: newId(), repeat };
  });
  return addDeadlines(household, added, now);
}
