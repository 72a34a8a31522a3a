import { selectBackupsToKeep } from "@/domain/backup-retention";
import { wallTimeAt } from "@/domain/wall-clock";
import { logError, UserFacingError } from "@/lib/errors";
import type { BackupFolder } from "@/platform/backup-folders.types";
import type { FolderBackup } from "@/schema/device-state";
import { removeBackupFile, withOutgoingFile } from "@/services/backup/create-backup";
import { CancelledError, type Job } from "@/services/backup/job";
import { DiskFullError, mapDiskFullError, requireFreeSpace } from "@/storage/free-space";

import { createArchive, recordBackup, type CreatedBackup } from "./backup-archive";
import { selectLastFolderBackup, type LastBackup } from "./backup-status";
import { selectHousehold, type StoreDeps } from "./state";

interface FolderWriter {
  /** Forgets the backups that were deleted or changed outside the app. */
  forgetLostFiles(): Promise<void>;
  write(signal: Job["signal"]): Promise<void>;
  /** Deletes what the last write made needless. It does nothing unless that write read back. */
  prune(): Promise<void>;
}

/** The app touches only the files in its own list, to which each name is added before it is written. */
export function createFolderWriter(deps: StoreDeps, folder: BackupFolder): FolderWriter {
  const { device, deviceState, state } = deps;
  const listFiles = (): FolderBackup[] => state.getState().local.backupFolder?.files ?? [];

  /** Replaces the entry of this name with the newest one, or only drops it. */
  async function replaceEntry(name: string, newest?: FolderBackup): Promise<void> {
    const { backupFolder } = state.getState().local;
    if (!backupFolder) return;
    const others = backupFolder.files.filter((file) => file.name !== name);
    const files = newest ? [newest, ...others] : others;
    await deviceState.save({ backupFolder: { ...backupFolder, files } });
  }

  /** A file that cannot be deleted stays listed, and is tried again after the next backup. */
  const remove = (file: FolderBackup): Promise<void> =>
    folder
      .remove(file)
      .then(() => replaceEntry(file.name))
      .catch((error: unknown) => logError(`Deleting ${file.name}`, error));

  /** A retry may be no more complete than the last one, and another tab may have deleted the last vehicle. */
  function isWorthCopying({ revision, leftOut }: LastBackup): boolean {
    const last = selectLastFolderBackup(state.getState());
    const isBetter =
      last?.revision !== revision || (leftOut?.count ?? 0) < (last.leftOut?.count ?? 0);
    return isBetter && selectHousehold(state.getState()).vehicles.length > 0;
  }

  async function copyToFolder(backup: CreatedBackup): Promise<void> {
    const { name, size, record } = backup;
    const entry = { name, size, ...record, address: null };
    if (!isWorthCopying(record)) throw new CancelledError();
    // Filling the phone would make the owner's next save fail.
    if (folder.isOnAppDisk) await requireFreeSpace(device.disk, size);
    await replaceEntry(name, entry);
    try {
      const address = await mapDiskFullError(device.disk, () =>
        withOutgoingFile(device, backup, folder.add),
      );
      await replaceEntry(name, { ...entry, address });
    } catch (error) {
      await remove(entry);
      // The usual advice, to discard earlier data, frees nothing on a card or in a cloud.
      if (folder.isOnAppDisk || !(error instanceof DiskFullError)) throw error;
      throw new UserFacingError(
        "Not enough storage in the backup folder. Free some space there, or choose another.",
      );
    }
  }

  return {
    async forgetLostFiles() {
      for (const { name, address, size } of listFiles()) {
        if (address !== null && (await folder.getSize(address)) !== size) await replaceEntry(name);
      }
    },
    async write(signal) {
      const backup = await createArchive(
        deps,
        {
          withProgress: (_title, task) => task({ signal, onProgress: () => undefined }),
          acceptProblems: async () => true,
        },
        // The id keeps apart two backups of one minute, and two phones that share a folder.
        `-auto-${device.newId().slice(0, 8)}`,
      );
      await copyToFolder(backup).finally(() => removeBackupFile(device, backup.path));
      await recordBackup(deps, backup.record);
    },
    async prune() {
      const { snapshot } = state.getState();
      // Until a recovery has listed its leftovers, it is not known which sets there are.
      if (!snapshot || snapshot.hasLeftovers) return;
      const earlierSets = snapshot.earlier.map((set) => set.dataSet);
      const files = listFiles().map((file) => ({
        ...file,
        day: wallTimeAt(Date.parse(file.at), device.clock.zone()).day,
        isComplete: file.leftOut === null,
        earlierSet: earlierSets.includes(file.dataSet) ? file.dataSet : null,
      }));
      const [newest] = files;
      if (!newest?.address) return;
      const finished = files.filter(({ address }) => address !== null);
      const kept = selectBackupsToKeep(finished, newest.day);
      for (const file of files) if (!kept.has(file)) await remove(file);
    },
  };
}
