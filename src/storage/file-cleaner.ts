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
  /** Notes what a commit stopped naming. */
  noteDropped(before: Snapshot, after: Snapshot): void;
  /** Deletes what was noted, unless a hold is open. */
  flush(): Promise<void>;
  /** Delays deleting until the function that it gives is called. */
  hold(): () => void;
}

export function createFileCleaner(documents: Volume): FileCleaner {
  const dropped: string[] = [];
  let holds = 0;

  return {
    noteDropped(before, after) {
      const inUse = getPathsInUse(after);
      // A set that is no longer live is kept or deleted as a whole.
      const files = before.dataSet === after.dataSet ? before.household.files : [];
      // Until the leftovers are listed, a set may hold files that only lost records named.
      const dataSets = after.hasLeftovers ? [] : [before, ...before.earlier];
      const paths = [...files.map(({ path }) => path), ...dataSets.map(({ dataSet }) => dataSet)];
      dropped.push(...paths.filter((path) => !inUse.has(path)));
    },
    async flush() {
      for (const path of holds > 0 ? [] : dropped.splice(0)) await documents.remove(path);
    },
    hold() {
      holds++;
      return () => void holds--;
    },
  };
}
