import { groupBy } from "es-toolkit/array/groupBy";

import { compareStrings, indexById } from "@/lib/collections";
import { pluralize } from "@/lib/format";
import type { Deadline, Household, Vehicle } from "@/schema/current";

import { findCounterpart } from "./add-missing";
import { formatDay } from "./calendar";
import { getVehicleLabel, getVehicleName } from "./household";
import { findReplacedPhotos } from "./replaced-photos";

export interface MissingItem {
  /** As `addMissing` asks for it. */
  key: string;
  kind: "vehicle" | "deadline" | "file";
  label: string;
  detail: string;
  /** The keys of the missing vehicle and deadline without which it cannot be added. */
  needs: string[];
}

/** What is missing of one vehicle. If the vehicle itself is, it comes first. */
export interface MissingGroup {
  vehicle: Vehicle;
  /** The phone's own record of that vehicle, which then gets the items. */
  counterpart: Vehicle | undefined;
  items: MissingItem[];
}

const describeDates = ({ dueDate, completedAt }: Deadline): string =>
  completedAt ? `Completed ${formatDay(completedAt)}` : `Due ${formatDay(dueDate)}`;

/** The vehicles, deadlines and files that `source` has and `present` lacks. */
export function findMissing(present: Household, source: Household): MissingGroup[] {
  const lacks = (table: "deadlines" | "attachments" | "documents", id: string): boolean =>
    !indexById<{ id: string }>(present[table]).has(id);
  const deadlines = groupBy(source.deadlines, ({ vehicleId }) => vehicleId);
  const files = {
    attachments: groupBy(source.attachments, ({ deadlineId }) => deadlineId),
    documents: groupBy(source.documents, ({ vehicleId }) => vehicleId),
  };

  function listFiles(
    table: keyof typeof files,
    parentId: string,
    shared: Pick<MissingItem, "detail" | "needs">,
  ): MissingItem[] {
    return (files[table][parentId] ?? [])
      .filter(({ id }) => lacks(table, id))
      .map(({ id, fileName }) => ({
        key: `${table}/${id}`,
        kind: "file",
        label: fileName,
        ...shared,
      }));
  }

  function listDeadline(deadline: Deadline, needs: string[]): MissingItem[] {
    const { id, title } = deadline;
    const detail = `Attached to ${title}`;
    if (!lacks("deadlines", id)) return listFiles("attachments", id, { detail, needs: [] });
    const key = `deadlines/${id}`;
    return [
      { key, kind: "deadline", label: title, detail: describeDates(deadline), needs },
      ...listFiles("attachments", id, { detail, needs: [...needs, key] }),
    ];
  }

  const replaced = new Set(findReplacedPhotos(present, source).map(({ vehicleId }) => vehicleId));
  return source.vehicles.flatMap((vehicle) => {
    const { id } = vehicle;
    const counterpart = findCounterpart(present, vehicle);
    const needs = counterpart ? [] : [`vehicles/${id}`];
    const own = needs.map((key): MissingItem => ({
      key,
      kind: "vehicle",
      label: getVehicleLabel(vehicle),
      detail: getVehicleName(vehicle),
      needs: [],
    }));
    if (replaced.has(id) || (vehicle.photoPath && !counterpart?.photoPath)) {
      own.push({
        key: `photos/${id}`,
        kind: "file",
        label: "Photo",
        detail: replaced.has(id) ? "Another picture, added as a document" : "Of the vehicle",
        needs,
      });
    }
    const items = [
      ...own,
      ...listFiles("documents", id, { detail: "Document", needs }),
      ...(deadlines[id] ?? [])
        .sort((left, right) => compareStrings(right.dueDate, left.dueDate))
        .flatMap((deadline) => listDeadline(deadline, needs)),
    ];
    return items.length > 0 ? [{ vehicle, counterpart, items }] : [];
  });
}

/** Ticking brings along what an item needs, and unticking takes along what needs it. */
export function setChosen(
  chosen: ReadonlySet<string>,
  all: readonly MissingItem[],
  changed: readonly MissingItem[],
  isChosen: boolean,
): Set<string> {
  if (isChosen)
    return new Set([...chosen, ...changed.flatMap(({ key, needs }) => [key, ...needs])]);
  const unticked = new Set(changed.map(({ key }) => key));
  const stays = ({ key, needs }: MissingItem): boolean =>
    chosen.has(key) && ![key, ...needs].some((one) => unticked.has(one));
  return new Set(all.filter(stays).map(({ key }) => key));
}

/** "1 vehicle, 12 deadlines and 3 files", without the kinds of which there are none. */
export function formatItemCounts(items: readonly Pick<MissingItem, "kind">[]): string {
  return (["vehicle", "deadline", "file"] as const)
    .map((kind) => ({ kind, count: items.filter((item) => item.kind === kind).length }))
    .filter(({ count }) => count > 0)
    .map(({ kind, count }, index, { length }) => {
      const separator = index === 0 ? "" : index === length - 1 ? " and " : ", ";
      return separator + pluralize(count, kind);
    })
    .join("");
}
