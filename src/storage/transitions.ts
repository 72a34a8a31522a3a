import type { Household } from "@/domain/household";

import { totalSize } from "./file-store";
import type { Snapshot } from "./snapshot";

// What each kind of commit does to the snapshot. The repository numbers and writes the result.

export type Content = Omit<Snapshot, "commit" | "savedAt">;

/** A household whose files all lie in one folder. */
export type Dataset = Pick<Snapshot, "folder" | "household" | "revision" | "changedAt">;

function undoPointOf({ folder, commit, changedAt, household }: Snapshot): Snapshot["undo"] {
  if (household.vehicles.length === 0) return null;
  return {
    folder,
    commit,
    changedAt,
    vehicles: household.vehicles.length,
    deadlines: household.deadlines.length,
    bytes: totalSize(household.files),
  };
}

/** Whether a restore would leave the present undo in place of keeping the present data. */
export function restoreKeepsEarlierUndo(current: Snapshot): boolean {
  // A second wrong file must not cost the real data, and empty data is not worth an undo.
  return current.undo !== null && (current.justRestored || current.household.vehicles.length === 0);
}

export function startedWith(dataset: Dataset): Content {
  return { ...dataset, undo: null, justRestored: false, recoveredAt: null };
}

export function afterEdit(
  current: Snapshot,
  household: Household,
  revision: string,
  changedAt: string,
): Content {
  return { ...current, household, revision, changedAt, justRestored: false };
}

export function afterRestore(current: Snapshot, restored: Dataset): Content {
  const undo = restoreKeepsEarlierUndo(current) ? current.undo : undoPointOf(current);
  return { ...current, ...restored, undo, justRestored: true };
}

export function afterUndo(current: Snapshot, earlier: Snapshot): Content {
  return {
    ...earlier,
    undo: undoPointOf(current),
    justRestored: false,
    recoveredAt: current.recoveredAt,
  };
}
