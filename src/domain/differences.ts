import { isEqual } from "es-toolkit/predicate/isEqual";
import { lowerFirst } from "es-toolkit/string/lowerFirst";

import { compareStrings, indexById } from "@/lib/collections";
import { formatAmount, formatCount } from "@/lib/format";
import type { Deadline, Household, Vehicle } from "@/schema/current";

import { formatDay } from "./calendar";
import { formatDistance } from "./distance";
import { getChangedFields } from "./edits";
import { findMissing } from "./find-missing";
import { getDeadlineName, getVehicleLabel } from "./household";

const MAX_NAMED = 3;

function formatLine(heading: string, names: readonly string[]): string[] {
  const rest = names.length - MAX_NAMED;
  const list = [...names.slice(0, MAX_NAMED), ...(rest > 0 ? [`${formatCount(rest)} more`] : [])];
  return list.length > 0 ? [`${heading}: ${list.join("; ")}.`] : [];
}

/** A missing vehicle or deadline stands for all that belongs to it. */
function nameMissing(from: Household, source: Household): string[] {
  return findMissing(from, source).flatMap(({ vehicle, items }) =>
    items
      .filter(({ needs }) => needs.length === 0)
      .map(({ kind, label, detail }) =>
        kind === "vehicle"
          ? label
          : `${label} · ${getVehicleLabel(vehicle)}${kind === "deadline" ? ` (${lowerFirst(detail)})` : ""}`,
      ),
  );
}

function describeVehicle(vehicle: Vehicle, { mileageKm }: Partial<Vehicle>): string {
  const detail =
    mileageKm === undefined
      ? "details"
      : `reading of ${formatDistance(mileageKm, vehicle.distanceUnit)}`;
  return `${getVehicleLabel(vehicle)} (${detail})`;
}

function describeDeadline(set: Household, deadline: Deadline, fields: Partial<Deadline>): string {
  const { dueDate, completedAt, status, amount } = fields;
  const details = [
    dueDate && `due ${formatDay(dueDate)}`,
    completedAt ? `completed ${formatDay(completedAt)}` : status,
    amount && formatAmount(amount, set.settings.currency),
    "notes" in fields && "notes",
  ];
  return `${getDeadlineName(set, deadline)} (${details.filter(Boolean).join(", ") || "details"})`;
}

/** The last edited first, since those tell two sets of one household apart. */
function nameChanged<Item extends Vehicle | Deadline>(
  records: readonly Item[],
  present: readonly Item[],
  describe: (record: Item, fields: Partial<Item>) => string,
): string[] {
  return [...records]
    .sort((left, right) => compareStrings(right.updatedAt, left.updatedAt))
    .flatMap((record) => {
      const fields = getChangedFields(indexById(present).get(record.id) ?? record, record);
      const differs = Object.keys(fields).some(
        (name) => !["updatedAt", "photoPath"].includes(name),
      );
      return differs ? [describe(record, fields)] : [];
    });
}

/** How another set of data differs from the present one, in up to three sentences. */
export function describeDifferences(set: Household, present: Household): string[] {
  return [
    ...formatLine("Only in this set", nameMissing(present, set)),
    ...formatLine("Not in this set", nameMissing(set, present)),
    ...formatLine("Different in this set", [
      ...nameChanged(set.deadlines, present.deadlines, (...found) =>
        describeDeadline(set, ...found),
      ),
      ...nameChanged(set.vehicles, present.vehicles, describeVehicle),
      ...(isEqual(set.settings, present.settings) ? [] : ["settings"]),
    ]),
  ];
}
