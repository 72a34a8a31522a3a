import { z } from "zod";

export const BACKUP_FIELDS = {
  /** The last backup of each data folder, so that an undone restore gets its own status back. */
  lastBackups: z
    .array(z.object({ folder: z.string(), at: z.string(), revision: z.string() }))
    .catch([]),
  backupNoticeDismissedOn: z.iso.date().nullable().catch(null),
};
