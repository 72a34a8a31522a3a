import { writeBackup, type BackupFile } from "@/services/backup/create-backup";
import { CancelledError, type FileProblem, type WithProgress } from "@/services/backup/job";
import type { Snapshot } from "@/storage/snapshot";

import type { LastBackup } from "./backup-status";
import type { StoreDeps } from "./state";

const MAX_LEFT_OUT_NAMED = 3;

export interface ArchivePrompts {
  withProgress: WithProgress;
  /** Whether to go on without these files. There is at least one. */
  acceptProblems(problems: readonly FileProblem[]): Promise<boolean>;
}

export interface CreatedBackup extends BackupFile {
  /** What to record once the owner is known to have the file. */
  record: LastBackup;
}

function summarize(leftOut: readonly FileProblem[]): LastBackup["leftOut"] {
  const labels = leftOut.slice(0, MAX_LEFT_OUT_NAMED).map(({ label }) => label);
  return leftOut.length > 0 ? { count: leftOut.length, labels } : null;
}

/** Writes the present data to a zip in the cache. Edits and deletions go on meanwhile. */
export async function createArchive(
  { device, repository, state }: StoreDeps,
  { withProgress, acceptProblems }: ArchivePrompts,
  nameSuffix?: string,
): Promise<CreatedBackup> {
  // Another browser tab's deletions cannot be held back, so one of them means starting again.
  async function hasLostFiles({ household }: Snapshot): Promise<boolean> {
    if (!device.otherTabs) return false;
    await repository.settled();
    const present = new Set(state.getState().snapshot?.household.files.map(({ path }) => path));
    return household.files.some(({ path }) => !present.has(path));
  }

  async function attempt(snapshot: Snapshot): Promise<CreatedBackup | null> {
    const { household, dataSet, revision } = snapshot;
    const leftOut: FileProblem[] = [];
    for (;;) {
      const result = await withProgress("Creating the backup", (job) =>
        writeBackup(device, household, { leftOut, nameSuffix }, job),
      );
      if (!("problems" in result)) {
        const record = { dataSet, revision, at: result.createdAt, leftOut: summarize(leftOut) };
        return { ...result, record };
      }
      if (await hasLostFiles(snapshot)) return null;
      if (!(await acceptProblems(result.problems))) throw new CancelledError();
      leftOut.push(...result.problems);
    }
  }

  for (;;) {
    const created = await repository.withFilesHeld(attempt);
    if (created) return created;
  }
}

/** Notes the last backup of one set of data, and forgets those of sets that are gone. */
export function recordBackup({ deviceState, state }: StoreDeps, record: LastBackup): Promise<void> {
  const { local, snapshot } = state.getState();
  const sets = snapshot ? [snapshot, ...snapshot.earlier] : [];
  const others = local.lastBackups.filter(
    ({ dataSet }) => dataSet !== record.dataSet && sets.some((set) => set.dataSet === dataSet),
  );
  return deviceState.saveQuietly({ lastBackups: [record, ...others] });
}
