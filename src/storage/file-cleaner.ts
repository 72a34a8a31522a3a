import type { Volume } from "@/platform/disk.types";

import { isDataSetName, type Snapshot } from "./snapshot";

/** The data sets and files that a snapshot needs. */
export function getPathsInUse({ dataSet, earlier, household }: Snapshot): Set<string> {
  return new Set([
    dataSet,
    ...earlier.map((set) => set.dataSet),
    ...household.files.map((file) => file.path),
  ]);
}

/** The data sets, and the files in the live one, that a snapshot does not name. */
export async function listUnnamed(
  documents: Volume,
  snapshot: Snapshot,
): Promise<{ dataSets: string[]; files: string[] }> {
  const inUse = getPathsInUse(snapshot);
  const names = await documents.list(snapshot.dataSet);
  return {
    dataSets: (await documents.list("")).filter((name) => isDataSetName(name) && !inUse.has(name)),
    files: names.map((name) => `${snapshot.dataSet}/${name}`).filter((path) => !inUse.has(path)),
  };
}

interface FileCleaner {
  /** Notes what a commit stopped naming, and forgets what it names again. */
  noteDropped(before: Snapshot, after: Snapshot): void;
  /** Deletes what was noted, but for what is held or among `keptPaths`. */
  flush(keptPaths: readonly string[]): Promise<void>;
  /** Delays deleting these paths, or all if none are given, until the function that it gives is called. */
  hold(paths?: ReadonlySet<string>): () => void;
  /** The paths that were given to an open hold. */
  getHeldPaths(): string[];
}

export function createFileCleaner(documents: Volume): FileCleaner {
  const dropped = new Set<string>();
  const holds = new Set<{ paths?: ReadonlySet<string> }>();
  const isHeld = (path: string): boolean =>
    [...holds].some(({ paths }) => paths?.has(path) ?? true);

  return {
    noteDropped(before, after) {
      const inUse = getPathsInUse(after);
      // A set that is no longer live is kept or deleted as a whole.
      const files = before.dataSet === after.dataSet ? before.household.files : [];
      // Until the leftovers are listed, a set may hold files that only lost records named.
      const dataSets = after.hasLeftovers ? [] : [before, ...before.earlier];
      const paths = [...files.map(({ path }) => path), ...dataSets.map(({ dataSet }) => dataSet)];
      for (const path of dropped) if (inUse.has(path)) dropped.delete(path);
      for (const path of paths) if (!inUse.has(path)) dropped.add(path);
    },
    async flush(keptPaths) {
      const due = [...dropped].filter((path) => !isHeld(path) && !keptPaths.includes(path));
      // What cannot be deleted is left to the next launch, so that it does not fail every cleanup.
      for (const path of due) dropped.delete(path);
      for (const path of due) await documents.remove(path);
    },
    hold(paths) {
      const hold = { paths };
      holds.add(hold);
      return () => void holds.delete(hold);
    },
    getHeldPaths: () => [...holds].flatMap(({ paths = [] }) => [...paths]),
  };
}
