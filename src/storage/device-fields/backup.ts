import { z } from "zod";

/** The files that a backup had to go without: how many, and the names of the first few. */
const leftOut = z
  .object({ count: z.int(), labels: z.array(z.string()) })
  .nullable()
  .catch(null);

const backup = z.object({ folder: z.string(), at: z.string(), revision: z.string(), leftOut });

/** A file that this installation wrote to the backup folder. It has no address until it has read back. */
const folderBackup = backup.extend({
  name: z.string(),
  address: z.string().nullable(),
  size: z.int(),
});

export type FolderBackup = z.infer<typeof folderBackup>;

export const BACKUP_FIELDS = {
  /** The last backup of each data folder, so that an undone restore gets its own status back. */
  lastBackups: z.array(backup).catch([]),
  /** The folder of automatic backups, and its files in the order of writing, newest first. */
  backupFolder: z
    .object({ id: z.string(), name: z.string(), files: z.array(folderBackup) })
    .nullable()
    .catch(null),
  /** When the owner last made a copy to keep elsewhere, or was told to. */
  copyElsewhereOn: z.iso.date().nullable().catch(null),
  backupNoticeDismissedOn: z.iso.date().nullable().catch(null),
};
