import { z } from "zod";

/** A vehicle, deadline or file that a backup holds. Its key is the same in every backup. */
export const backupItemSchema = z.object({
  kind: z.enum(["vehicle", "deadline", "file"]),
  key: z.string(),
  label: z.string(),
});

export type BackupItem = z.infer<typeof backupItemSchema>;
