import { groupBy } from "es-toolkit/array/groupBy";

import { compareStrings, indexById, memoizeByRef } from "@/lib/collections";
import { pluralize } from "@/lib/format";
import type { Deadline, Household, Vehicle } from "@/schema/current";

import { selectActiveDeadlines } from "./active";
import { daysBetween, formatDay, shiftDays, type Day } from "./calendar";
import { selectThresholds } from "./thresholds";

const SOON_DAYS = 7;

const byCreation = (left: Deadline, right: Deadline): number =>
  compareStrings(left.createdAt, right.createdAt) || compareStrings(left.id, right.id);

/** Earliest due date first. */
export const sortOpenDeadlines = memoizeByRef((deadlines: readonly Deadline[]) =>
  deadlines
    .filter(({ status }) => status === "open")
    .sort((left, right) => compareStrings(left.dueDate, right.dueDate) || byCreation(left, right)),
);

/** Newest completion first. */
export const selectCompletedDeadlines = memoizeByRef((deadlines: readonly Deadline[]) =>
  deadlines
    .filter(({ status }) => status === "completed")
    .sort(
      (left, right) =>
        compareStrings(right.completedAt ?? "", left.completedAt ?? "") ||
        compareStrings(right.dueDate, left.dueDate) ||
        byCreation(right, left),
    ),
);

const openByVehicle = memoizeByRef((deadlines: readonly Deadline[]) =>
  groupBy(sortOpenDeadlines(deadlines), ({ vehicleId }) => vehicleId),
);

/** A null vehicle means all of them. */
export function selectOpenDeadlines(
  deadlines: readonly Deadline[],
  vehicleId: string | null,
): Deadline[] {
  return vehicleId ? (openByVehicle(deadlines)[vehicleId] ?? []) : sortOpenDeadlines(deadlines);
}

/** How many of these, which are in date order, are due before a day. */
export function countDueBefore(inDateOrder: readonly Deadline[], day: Day): number {
  const firstNotBefore = inDateOrder.findIndex(({ dueDate }) => dueDate >= day);
  return firstNotBefore === -1 ? inDateOrder.length : firstNotBefore;
}

/** Date order for a list on screen, where a fleet's rows of one day are looked up by plate. */
export function sortByDateAndPlate<Item extends Pick<Deadline, "dueDate" | "vehicleId">>(
  items: readonly Item[],
  vehicles: readonly Vehicle[],
): Item[] {
  const byId = indexById(vehicles);
  const getPlate = ({ vehicleId }: Item): string => byId.get(vehicleId)?.plate ?? "";
  return [...items].sort(
    (left, right) =>
      compareStrings(left.dueDate, right.dueDate) ||
      compareStrings(getPlate(left), getPlate(right)),
  );
}

export interface Agenda {
  /** All the sections, in date order. */
  open: Deadline[];
  overdue: Deadline[];
  /** Their mileage threshold is reached before their date. Only a date makes a deadline overdue. */
  reached: Deadline[];
  upcoming: Deadline[];
  later: Deadline[];
  /** How many are pressing on the vehicles that the filter hides. */
  elsewhere: { overdue: number; reached: number; dueToday: number };
}

/** Sold vehicles are left out. A null vehicle means all the others. */
export function getAgenda(household: Household, today: Day, vehicleId: string | null): Agenda {
  const active = selectActiveDeadlines(household);
  const open = sortByDateAndPlate(selectOpenDeadlines(active, vehicleId), household.vehicles);
  const upcomingFrom = countDueBefore(open, today);
  const laterFrom = countDueBefore(
    open,
    shiftDays(today, household.settings.upcomingWindowDays + 1),
  );
  const countHiddenBefore = (day: Day): number =>
    countDueBefore(sortOpenDeadlines(active), day) - countDueBefore(open, day);
  const thresholds = selectThresholds(household);
  const isReached = ({ id, dueDate }: Deadline): boolean =>
    thresholds.get(id)?.isReached === true && dueDate > today;
  const isByDate = (deadline: Deadline): boolean => !isReached(deadline);
  const reached = open.filter(isReached);
  return {
    open,
    overdue: open.slice(0, upcomingFrom),
    reached,
    upcoming: open.slice(upcomingFrom, laterFrom).filter(isByDate),
    later: open.slice(laterFrom).filter(isByDate),
    elsewhere: {
      overdue: countHiddenBefore(today),
      reached: sortOpenDeadlines(active).filter(isReached).length - reached.length,
      dueToday: countHiddenBefore(shiftDays(today, 1)) - countHiddenBefore(today),
    },
  };
}

interface DeadlineStatus {
  tone: "danger" | "warning" | "neutral" | "success";
  label: string;
}

export function getDeadlineStatus({ dueDate, completedAt }: Deadline, today: Day): DeadlineStatus {
  if (completedAt) return { tone: "success", label: `Done ${formatDay(completedAt)}` };
  const days = daysBetween(today, dueDate);
  if (days < 0) return { tone: "danger", label: `${pluralize(-days, "day")} overdue` };
  return {
    tone: days <= SOON_DAYS ? "warning" : "neutral",
    label: days === 0 ? "Due today" : `${pluralize(days, "day")} left`,
  };
}
