import { findFileProblems, writeBackup, type BackupFile } from "@/services/backup/create-backup";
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
    const { household, folder, revision } = snapshot;
    const problems = await withProgress("Checking your files", (job) =>
      findFileProblems(device, household, job),
    );
    if (problems.length > 0 && (await hasLostFiles(snapshot))) return null;
    if (problems.length > 0 && !(await acceptProblems(problems))) throw new CancelledError();
    try {
      const file = await withProgress("Creating the backup", (job) =>
        writeBackup(device, household, { leftOut: problems, nameSuffix }, job),
      );
      const labels = problems.slice(0, MAX_LEFT_OUT_NAMED).map(({ label }) => label);
      const leftOut = problems.length > 0 ? { count: problems.length, labels } : null;
      return { ...file, record: { folder, revision, at: file.createdAt, leftOut } };
    } catch (error) {
      if (!(error instanceof CancelledError) && (await hasLostFiles(snapshot))) return null;
      throw error;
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
    ({ folder }) => folder !== record.folder && sets.some((set) => set.folder === folder),
  );
  return deviceState.update({ lastBackups: [record, ...others] });
}
