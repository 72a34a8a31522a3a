import { indexById } from "@/lib/collections";
import { LIMITS } from "@/registry/limits";
import type { Household } from "@/schema/current";

import { findPlateHolder } from "./active";
import { getDeadlineName, getVehicleLabel } from "./household";

function findFileError<File extends { fileName: string }, Parent extends { id: string }>(
  files: readonly File[],
  getParentId: (file: File) => string,
  parents: readonly Parent[],
  getName: (parent: Parent) => string,
  [noun, parentNoun]: [string, string],
): string | null {
  const counts = new Map<Parent, number>();
  const known = indexById(parents);
  for (const file of files) {
    const parent = known.get(getParentId(file));
    if (!parent) return `The ${noun} “${file.fileName}” belongs to no ${parentNoun}.`;
    const count = (counts.get(parent) ?? 0) + 1;
    if (count > LIMITS.filesPerRecord) {
      return `A ${parentNoun} holds at most ${LIMITS.filesPerRecord} ${noun}s. “${file.fileName}” is one too many for ${getName(parent)}.`;
    }
    counts.set(parent, count);
  }
  return null;
}

/** The first way in which well-shaped records contradict each other, in words for the owner. */
export function findIntegrityError(household: Household): string | null {
  const { vehicles, deadlines, attachments, documents } = household;
  for (const [name, rows] of Object.entries({ vehicles, deadlines, attachments, documents })) {
    if (indexById<{ id: string }>(rows).size < rows.length) return `Two ${name} share an id.`;
  }
  const clash = vehicles.find((vehicle) => findPlateHolder(vehicles, vehicle));
  if (clash) return `Two vehicles share the plate ${clash.plate}.`;
  const knownVehicles = indexById(vehicles);
  for (const { title, vehicleId, status, completedAt } of deadlines) {
    if (!knownVehicles.has(vehicleId)) return `The deadline “${title}” belongs to no vehicle.`;
    if ((status === "completed") !== (completedAt !== null)) {
      return `The status and completion date of the deadline “${title}” disagree.`;
    }
  }
  return (
    findFileError(
      attachments,
      (file) => file.deadlineId,
      deadlines,
      (deadline) => getDeadlineName(household, deadline),
      ["attachment", "deadline"],
    ) ??
    findFileError(documents, (file) => file.vehicleId, vehicles, getVehicleLabel, [
      "document",
      "vehicle",
    ])
  );
}
