import type { Volume } from "@/platform/disk.types";

import { isDataFolder, type Snapshot } from "./snapshot";

/** The data folders and files that a snapshot needs. */
export function getPathsInUse({ folder, earlier, household }: Snapshot): Set<string> {
  return new Set([
    folder,
    ...earlier.map((set) => set.folder),
    ...household.files.map((file) => file.path),
  ]);
}

/** The data folders, and the files in the live one, that a snapshot does not name. */
export async function listUnnamed(
  documents: Volume,
  snapshot: Snapshot,
): Promise<{ folders: string[]; files: string[] }> {
  const inUse = getPathsInUse(snapshot);
  const names = await documents.list(snapshot.folder);
  return {
    folders: (await documents.list("")).filter((name) => isDataFolder(name) && !inUse.has(name)),
    files: names.map((name) => `${snapshot.folder}/${name}`).filter((path) => !inUse.has(path)),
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
      // A folder that is no longer live is kept or deleted as a whole.
      const files = before.folder === after.folder ? before.household.files : [];
      // Until the leftovers are listed, a folder may hold files that only lost records named.
      const folders = after.hasLeftovers ? [] : [before, ...before.earlier];
      const paths = [...files.map(({ path }) => path), ...folders.map(({ folder }) => folder)];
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
