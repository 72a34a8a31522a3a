import { logError } from "@/lib/errors";
import type { BackupFolder } from "@/platform/backup-folders.types";
import type { FileSource, PickedFile } from "@/platform/disk.types";
import type { BackupItem } from "@/schema/backup-item";
import type { FolderBackup } from "@/schema/device-state";
import {
  CancelledError,
  InvalidBackupError,
  trackProgress,
  type Job,
  type ReportProgress,
} from "@/services/backup/job";
import { hasWholeFiles, readOutline, type BackupOutline } from "@/services/backup/read-backup";
import { readBackupIndex, writeBackupIndex } from "@/storage/backup-index";
import { withFileUri } from "@/storage/file-store";
import { openPickedFile } from "@/storage/picked-file";

import { isUsableBackup, type UsableBackup } from "./backup-status";
import type { StoreDeps } from "./state";

type FileInFolder = Omit<PickedFile, "uri"> & { address: string };

export function withFolderFile<Result>(
  folder: BackupFolder,
  { address, name, size }: FileInFolder,
  task: (picked: PickedFile) => Promise<Result>,
): Promise<Result> {
  return withFileUri(folder, address, (uri) => task({ uri, name, size }));
}

const logUnread =
  ({ name }: FileInFolder) =>
  (error: unknown): null => {
    logError(`Reading ${name}`, error);
    return null;
  };

/** The backups that this installation wrote to a folder. Once its job is cancelled, it saves nothing. */
export interface BackupCatalog {
  folder: BackupFolder;
  job: Job;
  /** In the order of writing, newest first. */
  list(): FolderBackup[];
  add(backup: FolderBackup): Promise<void>;
  /** Notes that a backup has just read back whole. */
  confirm(name: string, copy: { address: string; checksum: string }): Promise<void>;
  /** Drops a backup from the list, and from what counts as the last backup. */
  forget(backup: { name: string; at: string | null }): Promise<void>;
  /** Forgets the backups that were deleted outside the app. */
  forgetMissing(): Promise<void>;
  /** A file that cannot be deleted stays listed, and is tried again after the next backup. */
  removeQuietly(backup: FolderBackup): Promise<void>;
  /** Reads the whole file. A damaged one is marked so, and one that cannot be read now rejects. */
  verify(backup: UsableBackup): Promise<boolean>;
  /** These two give null for what cannot be read. */
  readItems(backup: FolderBackup): Promise<BackupItem[] | null>;
  readOutline(file: FileInFolder): Promise<BackupOutline | null>;
}

export function openCatalog(
  { device, deviceState, state }: StoreDeps,
  folder: BackupFolder,
  signal: Job["signal"],
): BackupCatalog {
  const { documents } = device.disk;
  const job: Job = { signal, onProgress: () => undefined };
  const advance = trackProgress(device.clock, job, 0);
  const verified = new Set<string>();
  const list = (): FolderBackup[] => state.getState().local.backupFolder?.files ?? [];

  async function save(files: FolderBackup[], lostAt?: string | null): Promise<void> {
    // The list may be another folder's by now.
    if (signal.aborted) throw new CancelledError();
    const { backupFolder, lastBackups } = state.getState().local;
    await deviceState.save({
      backupFolder: backupFolder && { ...backupFolder, files },
      ...(lostAt && { lastBackups: lastBackups.filter(({ at }) => at !== lostAt) }),
    });
  }

  const withChanges = (name: string, changes: Partial<FolderBackup>): FolderBackup[] =>
    list().map((backup) => (backup.name === name ? { ...backup, ...changes } : backup));

  const markDamaged = ({ name, at }: FolderBackup): Promise<void> =>
    save(withChanges(name, { isDamaged: true }), at);

  /** Gives null if the file is no valid backup. */
  const read = <Result>(
    file: FileInFolder,
    reader: (source: FileSource, advance: ReportProgress) => Promise<Result>,
  ): Promise<Result | null> =>
    withFolderFile(folder, file, async (picked) => {
      const { source, close } = await openPickedFile(device, picked);
      try {
        return await reader(source, advance);
      } catch (error) {
        if (error instanceof InvalidBackupError) return null;
        throw error;
      } finally {
        await close();
      }
    });

  async function indexFromManifest(backup: UsableBackup): Promise<BackupItem[] | null> {
    const outline = await read(backup, readOutline);
    await (outline ? writeBackupIndex(documents, backup.name, outline.items) : markDamaged(backup));
    return outline?.items ?? null;
  }

  const catalog: BackupCatalog = {
    folder,
    job,
    list,
    add: (backup) => save([backup, ...list()]),
    async confirm(name, copy) {
      await save(withChanges(name, copy));
      verified.add(name);
    },
    forget({ name, at }) {
      const others = list().filter((backup) => backup.name !== name);
      return save(others, at);
    },
    async forgetMissing() {
      for (const backup of list()) {
        const isMissing = backup.address && (await folder.getStamp(backup.address)) === null;
        if (isMissing) await catalog.forget(backup);
        await advance();
      }
    },
    removeQuietly: (backup) =>
      folder
        .remove(backup)
        .then(() => catalog.forget(backup))
        .catch((error: unknown) => logError(`Deleting ${backup.name}`, error)),
    async verify(backup) {
      const { name, address } = backup;
      if (verified.has(name)) return true;
      const checksum = await folder.getChecksum(address);
      if (checksum === backup.checksum) verified.add(name);
      // Release 1.1.0 noted no checksum.
      else if (!backup.checksum && (await read(backup, hasWholeFiles))) {
        await catalog.confirm(name, { address, checksum });
      } else await markDamaged(backup);
      return verified.has(name);
    },
    async readItems(backup) {
      await advance();
      if (backup.isDamaged) return null;
      const indexed = await readBackupIndex(documents, backup.name);
      if (indexed || !isUsableBackup(backup)) return indexed;
      return indexFromManifest(backup).catch(logUnread(backup));
    },
    async readOutline(file) {
      await advance();
      return read(file, readOutline).catch(logUnread(file));
    },
  };
  return catalog;
}
