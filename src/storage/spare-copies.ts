import type { Volume } from "@/platform/disk.types";
import { logError } from "@/lib/errors";

import { decodeSnapshot, type Snapshot } from "./snapshot";

// The system can lose the stored value, so each commit is copied to a file named by its number.

export const SPARE_FOLDER = "spare";

const sparePath = (commit: number): string => `${SPARE_FOLDER}/${commit}.json`;

/** Newest first. */
export async function listSpares(documents: Volume): Promise<number[]> {
  return (await documents.list(SPARE_FOLDER))
    .map((name) => Number.parseInt(name, 10))
    .filter(Number.isInteger)
    .sort((left, right) => right - left);
}

/** Null if the copy is missing or not whole. */
export async function readSpare(documents: Volume, commit: number): Promise<Snapshot | null> {
  try {
    const decoded = decodeSnapshot(await documents.readText(sparePath(commit)));
    return "cause" in decoded ? null : decoded;
  } catch (error) {
    logError(`Reading spare copy ${commit}`, error);
    return null;
  }
}

export async function newestWholeSpare(documents: Volume, after = 0): Promise<Snapshot | null> {
  for (const commit of await listSpares(documents)) {
    const spare = commit > after ? await readSpare(documents, commit) : null;
    if (spare) return spare;
  }
  return null;
}

/** Rejects unless the copy reads back. */
export async function ensureSpare(documents: Volume, commit: number, text: string): Promise<void> {
  const path = sparePath(commit);
  const readsBack = async (): Promise<boolean> =>
    (await documents.getSize(path)) !== null && (await documents.readText(path)) === text;
  if (await readsBack()) return;
  await documents.writeText(path, text);
  if (!(await readsBack())) throw new Error("The spare copy did not read back.");
}

export async function removeOutdatedSpares(documents: Volume, snapshot: Snapshot): Promise<void> {
  for (const commit of await listSpares(documents)) {
    const isKept =
      commit === snapshot.commit ||
      commit === snapshot.undo?.commit ||
      commit < (snapshot.recoveredAt ?? 0);
    if (!isKept) await documents.remove(sparePath(commit));
  }
}
