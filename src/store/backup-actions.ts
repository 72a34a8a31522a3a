import { logError } from "@/lib/errors";
import type { PickedFile } from "@/platform/disk.types";
import { findFileProblems, writeBackup, type BackupFile } from "@/services/backup/create-backup";
import { inspectBackup, type InspectedBackup } from "@/services/backup/inspect-backup";
import type { FileProblem, Job } from "@/services/backup/job";
import { stageBackup, type StagedBackup } from "@/services/backup/stage-backup";
import type { Snapshot } from "@/storage/snapshot";

import { requireSnapshot, type StoreDeps } from "./state";

export interface CreatedBackup extends BackupFile {
  /** The data that it holds. */
  of: Pick<Snapshot, "folder" | "revision">;
}

export interface BackupActions {
  checkFiles(job: Job): Promise<FileProblem[]>;
  create(leftOut: readonly FileProblem[], job: Job): Promise<CreatedBackup>;
  /** Call it only once the owner is known to have the file. */
  markSaved(backup: Pick<CreatedBackup, "of" | "createdAt">): Promise<void>;
  dismissNotice(): Promise<void>;
  inspect(picked: PickedFile, job: Job): Promise<InspectedBackup>;
  stage(backup: InspectedBackup, job: Job): Promise<StagedBackup>;
  /** Replaces the data in one commit. */
  applyRestore(backup: InspectedBackup, staged: StagedBackup): Promise<void>;
  /** Deletes the archive's copy, and its staged files unless they were swapped in. Never rejects. */
  release(backup: InspectedBackup): Promise<void>;
}

export function createBackupActions(deps: StoreDeps): BackupActions {
  const { device, repository, deviceState, state, fileQueue } = deps;

  const markSaved: BackupActions["markSaved"] = ({ of, createdAt }) => {
    const { local, snapshot } = state.getState();
    const earlier = local.lastBackups.filter(({ folder }) =>
      snapshot?.earlier.some((set) => set.folder === folder),
    );
    return deviceState.update({ lastBackups: [{ ...of, at: createdAt }, ...earlier] });
  };

  return {
    markSaved,
    dismissNotice: () => deviceState.update({ backupNoticeDismissedOn: state.getState().today }),
    checkFiles: (job) => findFileProblems(device, requireSnapshot(state.getState()).household, job),
    create: (leftOut, job) =>
      fileQueue(async () => {
        const { household, folder, revision } = requireSnapshot(state.getState());
        return {
          ...(await writeBackup(device, household, leftOut, job)),
          of: { folder, revision },
        };
      }),
    inspect: (picked, job) =>
      fileQueue(() => inspectBackup(device, picked, repository.newFolder(), job)),
    stage: (backup, job) => fileQueue(() => stageBackup(device, backup, job)),
    async applyRestore({ folder, manifest: { createdAt } }, { household, problems }) {
      const revision = device.newId();
      await repository.restore({ folder, household, revision, changedAt: createdAt });
      // A damaged archive is no safety net, so it does not count as this data's backup.
      if (problems.length === 0) await markSaved({ of: { folder, revision }, createdAt });
    },
    release: ({ folder, copyPath }) =>
      fileQueue(async () => {
        await device.disk.cache.remove(copyPath);
        await repository.abandon([folder]);
      }).catch((error: unknown) => logError("Clearing up after a restore", error)),
  };
}
