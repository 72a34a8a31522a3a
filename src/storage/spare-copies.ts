import { logError } from "@/lib/errors";
import type { Volume } from "@/platform/disk.types";

import { withSource } from "./file-store";
import { decodeSnapshot, type SavedSnapshot, type Snapshot, type Unreadable } from "./snapshot";

// The system can lose the stored value, so each commit is copied to a file named by its number.

export const SPARE_FOLDER = "spare";

export const getSparePath = (commit: number): string => `${SPARE_FOLDER}/${commit}.json`;

/** The commit numbers, newest first. */
export async function listSpares(documents: Volume): Promise<number[]> {
  return (await documents.list(SPARE_FOLDER))
    .map((name) => Number.parseInt(name, 10))
    .filter(Number.isInteger)
    .sort((left, right) => right - left);
}

/** iOS refuses to read a file as text if it was cut inside a character, so its bytes are read then. */
export function readSpareText(documents: Volume, commit: number): Promise<string> {
  const path = getSparePath(commit);
  return documents
    .readText(path)
    .catch(() =>
      withSource(documents, path, async ({ read, size }) =>
        new TextDecoder().decode(await read(0, size)),
      ),
    );
}

export async function readSpare(
  documents: Volume,
  commit: number,
): Promise<SavedSnapshot | Unreadable> {
  try {
    return await decodeSnapshot(await readSpareText(documents, commit));
  } catch (error) {
    logError(`Reading spare copy ${commit}`, error);
    return { cause: "failed" };
  }
}

export async function readNewestSpare(documents: Volume, after = 0): Promise<SavedSnapshot | null> {
  for (const commit of await listSpares(documents)) {
    const spare = commit > after ? await readSpare(documents, commit) : null;
    if (spare && !("cause" in spare)) return spare;
  }
  return null;
}

/** Rejects unless the copy reads back. */
export async function ensureSpare(
  documents: Volume,
  { snapshot, text }: SavedSnapshot,
): Promise<void> {
  const path = getSparePath(snapshot.commit);
  const readsBack = async (): Promise<boolean> =>
    (await documents.readText(path).catch(() => null)) === text;
  if (await readsBack()) return;
  await documents.writeText(path, text);
  if (!(await readsBack())) throw new Error("The spare copy did not read back.");
}

/** Keeps the newest copy, the one before it, and the records of each earlier set. */
export async function removeOutdatedSpares(documents: Volume, snapshot: Snapshot): Promise<void> {
  const commits = await listSpares(documents);
  const kept = new Set([
    snapshot.commit,
    commits.find((commit) => commit < snapshot.commit),
    ...snapshot.earlier.flatMap((set) => set.commits),
  ]);
  for (const commit of commits) {
    if (!kept.has(commit)) await documents.remove(getSparePath(commit));
  }
}
