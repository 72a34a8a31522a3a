import { logError } from "@/lib/errors";
import type { PickedFile } from "@/platform/disk.types";
import {
  removeBackupFile,
  withOutgoingFile,
  type BackupFile,
} from "@/services/backup/create-backup";
import { CancelledError } from "@/services/backup/job";
import { measureFiles, zipFiles } from "@/services/backup/zip-files";
import { listEarlierFiles } from "@/storage/earlier-data";
import { mapDiskFullError } from "@/storage/free-space";

import { createArchive, recordBackup, type ArchivePrompts } from "./backup-archive";
import { createAutomaticBackup, type AutomaticBackupActions } from "./backup-automatic";
import { restoreBackup, type RestorePrompts, type RestoreResult } from "./backup-restore";
import { withSetInUse } from "./earlier-data-actions";
import { requireSnapshot, type StoreDeps } from "./state";

/** A receiver may go on reading a shared file after the share sheet has closed. */
const SHARED_FILE_KEPT_MS = 10 * 60_000;

export type HandOverAnswer = "kept" | "not kept" | "share" | "folder";

export interface BackupPrompts extends ArchivePrompts {
  /** The share sheet does not say whether the file was kept, so the owner is asked. */
  askIfKept(backup: BackupFile, canSaveToFolder: boolean): Promise<HandOverAnswer>;
  showHandOverError(error: unknown): Promise<void>;
}

export interface BackupActions {
  /** Makes a backup and hands it over. Gives whether the owner has it. */
  create(prompts: BackupPrompts): Promise<boolean>;
  /** Hands over the files of an earlier set as a plain zip. Gives whether the owner has it. */
  saveEarlierFiles(dataSet: string, prompts: BackupPrompts): Promise<boolean>;
  /** Lets the owner pick a backup. Null if none was picked. */
  pickAndRestore(prompts: RestorePrompts): Promise<RestoreResult | null>;
  restore(picked: PickedFile, prompts: RestorePrompts): Promise<RestoreResult>;
  automatic: AutomaticBackupActions;
  /** Upkeep, to be called a few times a minute. Never rejects. */
  tick(): Promise<void>;
  dismissNotice(): Promise<void>;
  dismissCopySuggestion(): Promise<void>;
}

export function createBackupActions(deps: StoreDeps): BackupActions {
  const { device, deviceState, state, fileQueue } = deps;
  const { sharing, disk, clock, pickers } = device;
  const automatic = createAutomaticBackup(deps);
  let shared: { path: string; at: number } | null = null;

  async function removeSharedFile(): Promise<void> {
    const path = shared?.path;
    shared = null;
    if (path) await removeBackupFile(device, path);
  }

  /** Gives false if the owner picks no folder. */
  async function saveToFolder(backup: BackupFile, prompts: BackupPrompts): Promise<boolean> {
    const folder = await sharing.pickFolder?.();
    if (!folder) return false;
    const save = (): Promise<void> => withOutgoingFile(device, backup, folder.save);
    await prompts.withProgress("Saving the backup", () => mapDiskFullError(disk, save), false);
    return true;
  }

  /** Gives whether the owner has the file. */
  async function handOver(backup: BackupFile, prompts: BackupPrompts): Promise<boolean> {
    let answer: HandOverAnswer = "share";
    while (answer === "share" || answer === "folder") {
      try {
        if (answer === "share") await withOutgoingFile(device, backup, sharing.share);
        else if (await saveToFolder(backup, prompts)) break;
      } catch (error) {
        await prompts.showHandOverError(error);
      }
      answer = await prompts.askIfKept(backup, sharing.pickFolder !== null);
    }
    if (answer === "kept") shared = { path: backup.path, at: clock.now() };
    else await removeBackupFile(device, backup.path);
    return answer !== "not kept";
  }

  async function restore(picked: PickedFile, prompts: RestorePrompts): Promise<RestoreResult> {
    await removeSharedFile();
    return restoreBackup(deps, picked, prompts);
  }

  return {
    automatic,
    restore,
    async create(prompts) {
      // This also waits for the launch to empty the cache.
      await fileQueue(removeSharedFile);
      const backup = await createArchive(deps, prompts);
      if (!(await handOver(backup, prompts))) return false;
      await recordBackup(deps, backup.record);
      await deviceState.saveQuietly({ copyElsewhereOn: state.getState().today });
      return true;
    },
    async saveEarlierFiles(dataSet, prompts) {
      const { withProgress, acceptProblems } = prompts;
      await fileQueue(removeSharedFile);
      const found = await listEarlierFiles(
        disk.documents,
        requireSnapshot(state.getState()),
        dataSet,
      );
      const { files, problems } = await withProgress("Reading the files", (job) =>
        measureFiles(device, found, job),
      );
      if (problems.length > 0 && !(await acceptProblems(problems))) throw new CancelledError();
      const name = `vehicle-files-${dataSet}.zip`;
      const zip = await withProgress("Creating the zip", (job) =>
        withSetInUse(deps, dataSet, () => zipFiles(device, files, name, job)),
      );
      return handOver(zip, prompts);
    },
    async pickAndRestore(prompts) {
      const picked = await pickers.pickAnyFile();
      if (!picked) return null;
      // On iOS the picker leaves its own copy of the archive in the cache.
      return restore(picked, prompts).finally(() =>
        pickers.clearCopies().catch((error: unknown) => logError("Deleting a copy", error)),
      );
    },
    async tick() {
      if (shared && clock.now() - shared.at >= SHARED_FILE_KEPT_MS) await removeSharedFile();
      await automatic.runIfIdle();
    },
    dismissNotice: () =>
      deviceState.saveQuietly({ backupNoticeDismissedOn: state.getState().today }),
    dismissCopySuggestion: () =>
      deviceState.saveQuietly({ copyElsewhereOn: state.getState().today }),
  };
}
