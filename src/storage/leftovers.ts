import type { Volume } from "@/platform/disk.types";

import { DATA_FOLDER, type Snapshot } from "./snapshot";

export const foldersOf = ({ folder, undo }: Snapshot): string[] =>
  undo ? [folder, undo.folder] : [folder];

/** Deletes what one commit dropped. */
export async function removeDropped(
  documents: Volume,
  before: Snapshot,
  after: Snapshot,
): Promise<void> {
  if (before.folder === after.folder) {
    const kept = new Set(after.household.files.map((file) => file.path));
    for (const { path } of before.household.files) {
      if (!kept.has(path)) await documents.remove(path);
    }
  }
  // After a recovery, a folder may hold files that only the lost records named.
  if (after.recoveredAt !== null) return;
  for (const folder of foldersOf(before)) {
    if (!foldersOf(after).includes(folder)) await documents.remove(folder);
  }
}

/** Deletes what no record names: the remains of interrupted saves and restores. */
export async function removeUnnamed(
  documents: Volume,
  snapshot: Snapshot,
  spared: readonly string[],
): Promise<void> {
  if (snapshot.recoveredAt !== null) return;
  const named = new Set([
    ...foldersOf(snapshot),
    ...snapshot.household.files.map((file) => file.path),
    ...spared,
  ]);
  const folders = (await documents.list("")).filter((name) => DATA_FOLDER.test(name));
  const files = (await documents.list(snapshot.folder)).map((name) => `${snapshot.folder}/${name}`);
  for (const path of [...folders, ...files]) {
    if (!named.has(path)) await documents.remove(path);
  }
}
