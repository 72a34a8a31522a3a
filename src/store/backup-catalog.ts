import { logError } from "@/lib/errors";
import type { BackupFolder } from "@/platform/backup-folders.types";
import type { FileSource, PickedFile } from "@/platform/disk.types";
import type { BackupItem, BackupOutline } from "@/schema/backup-item";
import type { FolderBackup } from "@/schema/device-state";
import {
  CancelledError,
  InvalidBackupError,
  trackProgress,
  type Job,
  type ReportProgress,
} from "@/services/backup/job";
import { hasWholeFiles, readOutline } from "@/services/backup/read-backup";
import { openBackupIndex, type BackupIndex } from "@/storage/backup-index";
import { withFileUri } from "@/storage/file-store";
import { DiskFullError } from "@/storage/free-space";
import { openPickedFile } from "@/storage/picked-file";

import { isUsableBackup, type UsableBackup } from "./backup-status";
import type { StoreDeps } from "./state";

/** The list is in the device state, which Android cannot read once it passes 2 MiB. */
const MAX_LISTED = 400;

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
  index: BackupIndex;
  job: Job;
  advance: ReportProgress;
  /** In the order of writing, newest first. */
  list(): FolderBackup[];
  /** In a full list it takes the oldest one's place. That file stays, as a found one. */
  add(backup: FolderBackup): Promise<void>;
  /** Notes that a backup has just read back whole. */
  confirm(name: string, copy: { address: string; checksum: string }): Promise<void>;
  /** Drops a backup from the list, and from what counts as the last backup. */
  forget(backup: { name: string; at: string | null }): Promise<void>;
  /** Forgets the backups that were deleted outside the app. */
  forgetMissing(): Promise<void>;
  /** A file that cannot be deleted stays listed, and is tried again after the next backup. */
  removeQuietly(backup: FolderBackup): Promise<void>;
  /** Reads the whole file. One that differs or cannot be read counts as damaged until it passes. */
  verify(backup: FolderBackup): Promise<boolean>;
  /** Stops at the first that fails. */
  verifyAll(backups: Iterable<FolderBackup>): Promise<boolean>;
  /** A cloud or a card can fail one read and pass the next. */
  recheckDamaged(): Promise<void>;
  /** Checks a found backup by the checksums inside it. Rejects if there is no room to read it. */
  hasWholeFiles(file: FileInFolder): Promise<boolean>;
  /** These two give null for what cannot be read. */
  readItems(backup: FolderBackup): Promise<BackupItem[] | null>;
  readOutline(file: FileInFolder): Promise<BackupOutline | null>;
}

export function openCatalog(
  { device, deviceState, state }: StoreDeps,
  folder: BackupFolder,
  signal: Job["signal"],
): BackupCatalog {
  const index = openBackupIndex(device.disk.documents, "own");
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
    await (outline ? index.write(backup.name, outline) : markDamaged(backup));
    return outline?.items ?? null;
  }

  /** Gives null if the fault is this file's alone. */
  async function readChecksum(file: FileInFolder): Promise<string | null> {
    try {
      return await folder.getChecksum(file.address);
    } catch (error) {
      if ((await folder.getAccess()) !== "granted") throw error;
      return logUnread(file)(error);
    }
  }

  const catalog: BackupCatalog = {
    folder,
    index,
    job,
    advance,
    list,
    add: (backup) => save([backup, ...list()].slice(0, MAX_LISTED)),
    async confirm(name, copy) {
      await save(withChanges(name, { ...copy, isDamaged: false }));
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
      if (verified.has(name) || address === null) return verified.has(name);
      await advance();
      const file = { ...backup, address };
      const checksum = await readChecksum(file);
      // Release 1.1.0 noted no checksum.
      const isWhole =
        checksum !== null &&
        (backup.checksum ? checksum === backup.checksum : await read(file, hasWholeFiles));
      if (!isWhole) await markDamaged(backup);
      else if (backup.checksum && !backup.isDamaged) verified.add(name);
      else await catalog.confirm(name, { address, checksum });
      return verified.has(name);
    },
    async verifyAll(backups) {
      for (const backup of backups) if (!(await catalog.verify(backup))) return false;
      return true;
    },
    async recheckDamaged() {
      for (const backup of list().filter(({ isDamaged }) => isDamaged)) {
        await catalog
          .verify(backup)
          .catch((error: unknown) => logError("Checking a backup", error));
      }
    },
    async hasWholeFiles(file) {
      const isWhole = await read(file, hasWholeFiles).catch((error: unknown) => {
        if (error instanceof DiskFullError || error instanceof CancelledError) throw error;
        return logUnread(file)(error);
      });
      return isWhole === true;
    },
    async readItems(backup) {
      await advance();
      if (backup.isDamaged) return null;
      const indexed = await index.read(backup.name);
      if (indexed || !isUsableBackup(backup)) return indexed?.items ?? null;
      return indexFromManifest(backup).catch(logUnread(backup));
    },
    async readOutline(file) {
      await advance();
      return read(file, readOutline).catch(logUnread(file));
    },
  };
  return catalog;
}
