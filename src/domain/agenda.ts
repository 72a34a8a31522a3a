import { compareText, derivedOnce, groupInto } from "@/lib/collections";
import { countOf, formatKm } from "@/lib/format";
import { TYPES_WITH_MILEAGE } from "@/registry/deadline-types";

import { daysBetween, formatDay, plusDays, type Day } from "./calendar";
import type { Records } from "./household";
import type { Deadline, Vehicle } from "./records";

const SOON_DAYS = 7;

const byCreation = (left: Deadline, right: Deadline): number =>
  compareText(left.createdAt, right.createdAt) || compareText(left.id, right.id);

/** Earliest due date first. */
export const openDeadlines = derivedOnce((deadlines: readonly Deadline[]) =>
  deadlines
    .filter(({ status }) => status === "open")
    .sort((left, right) => compareText(left.dueDate, right.dueDate) || byCreation(left, right)),
);

/** Newest completion first. */
export const completedDeadlines = derivedOnce((deadlines: readonly Deadline[]) =>
  deadlines
    .filter(({ status }) => status === "completed")
    .sort(
      (left, right) =>
        compareText(right.completedAt ?? "", left.completedAt ?? "") ||
        compareText(right.dueDate, left.dueDate) ||
        byCreation(right, left),
    ),
);

const openByVehicle = derivedOnce((deadlines: readonly Deadline[]) =>
  groupInto(openDeadlines(deadlines), ({ vehicleId }) => vehicleId),
);

/** A null vehicle means all of them. */
export function openOf(deadlines: readonly Deadline[], vehicleId: string | null): Deadline[] {
  return vehicleId ? (openByVehicle(deadlines).get(vehicleId) ?? []) : openDeadlines(deadlines);
}

/** How many of these, which are in date order, are due before a day. */
export function countDueBefore(inDateOrder: readonly Deadline[], day: Day): number {
  const firstNotBefore = inDateOrder.findIndex(({ dueDate }) => dueDate >= day);
  return firstNotBefore === -1 ? inDateOrder.length : firstNotBefore;
}

export interface Agenda {
  overdue: Deadline[];
  upcoming: Deadline[];
  later: Deadline[];
  /** Overdue on the vehicles that the filter hides. */
  overdueElsewhere: number;
}

export function agendaOf(
  { deadlines, settings }: Records,
  today: Day,
  vehicleId: string | null,
): Agenda {
  const open = openOf(deadlines, vehicleId);
  const upcomingFrom = countDueBefore(open, today);
  const laterFrom = countDueBefore(open, plusDays(today, settings.upcomingWindowDays + 1));
  return {
    overdue: open.slice(0, upcomingFrom),
    upcoming: open.slice(upcomingFrom, laterFrom),
    later: open.slice(laterFrom),
    overdueElsewhere: countDueBefore(openDeadlines(deadlines), today) - upcomingFrom,
  };
}

interface Standing {
  level: "danger" | "warning" | "neutral" | "success";
  label: string;
}

export function standingOf({ dueDate, completedAt }: Deadline, today: Day): Standing {
  if (completedAt) return { level: "success", label: `Done ${formatDay(completedAt)}` };
  const days = daysBetween(today, dueDate);
  if (days < 0) return { level: "danger", label: `${countOf(-days, "day")} overdue` };
  return {
    level: days <= SOON_DAYS ? "warning" : "neutral",
    label: days === 0 ? "Due today" : `${countOf(days, "day")} left`,
  };
}

/** Null for a deadline without a mileage threshold. Zero or less means that it is reached. */
export function kmToGo({ type, mileageThresholdKm }: Deadline, vehicle: Vehicle): number | null {
  const hasThreshold = mileageThresholdKm !== null && TYPES_WITH_MILEAGE.includes(type);
  return hasThreshold ? mileageThresholdKm - vehicle.mileageKm : null;
}

export function describeKmToGo(km: number): string {
  return km > 0 ? `${formatKm(km)} to go` : "Mileage reached";
}
