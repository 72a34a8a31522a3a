import { logFailure } from "@/lib/refusal";
import type { OutsideFile } from "@/platform/disk.types";
import { findFileProblems, writeBackup, type BackupFile } from "@/services/backup/create-backup";
import { inspectBackup, type InspectedBackup } from "@/services/backup/inspect-backup";
import type { FileProblem, Job } from "@/services/backup/job";
import { stageBackup, type StagedBackup } from "@/services/backup/stage-backup";
import type { Snapshot } from "@/storage/snapshot";

import { snapshotOf, type Workings } from "./state";

export interface CreatedBackup extends BackupFile {
  /** The data that it holds. */
  of: Pick<Snapshot, "folder" | "revision">;
}

export interface BackupActions {
  checkFiles(job: Job): Promise<FileProblem[]>;
  create(leftOut: readonly FileProblem[], job: Job): Promise<CreatedBackup>;
  /** Call it only once the owner is known to have the file. */
  countAsSaved(backup: Pick<CreatedBackup, "of" | "createdAt">): Promise<void>;
  inspect(picked: OutsideFile, job: Job): Promise<InspectedBackup>;
  stage(backup: InspectedBackup, job: Job): Promise<StagedBackup>;
  /** Replaces the data in one commit. */
  swapIn(backup: InspectedBackup, staged: StagedBackup): Promise<void>;
  /** Deletes the archive's copy, and its staged files unless they were swapped in. Never rejects. */
  release(backup: InspectedBackup): Promise<void>;
}

export function createBackupActions(workings: Workings): BackupActions {
  const { device, repository, notebook, state, fileWork } = workings;

  const countAsSaved: BackupActions["countAsSaved"] = ({ of, createdAt }) => {
    const { notes, snapshot } = state.getState();
    const ofUndo = notes.lastBackups.filter(({ folder }) => folder === snapshot?.undo?.folder);
    return notebook.note({ lastBackups: [{ ...of, at: createdAt }, ...ofUndo] });
  };

  return {
    countAsSaved,
    checkFiles: (job) => findFileProblems(device, snapshotOf(state.getState()).household, job),
    create: (leftOut, job) =>
      fileWork(async () => {
        const { household, folder, revision } = snapshotOf(state.getState());
        return {
          ...(await writeBackup(device, household, leftOut, job)),
          of: { folder, revision },
        };
      }),
    inspect: (picked, job) =>
      fileWork(() => inspectBackup(device, picked, repository.newFolder(), job)),
    stage: (backup, job) => fileWork(() => stageBackup(device, backup, job)),
    async swapIn({ folder, manifest: { createdAt } }, { household, problems }) {
      const revision = device.newId();
      await repository.restore({ folder, household, revision, changedAt: createdAt });
      // A damaged archive is no safety net, so it does not count as this data's backup.
      if (problems.length === 0) await countAsSaved({ of: { folder, revision }, createdAt });
    },
    release: ({ folder, copyPath }) =>
      fileWork(async () => {
        await device.disk.cache.remove(copyPath);
        await repository.abandon([folder]);
      }).catch((error: unknown) => logFailure("Clearing up after a restore", error)),
  };
}
