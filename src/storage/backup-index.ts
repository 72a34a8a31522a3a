import { z } from "zod";

import { logError } from "@/lib/errors";
import type { Volume } from "@/platform/disk.types";
import type { BackupItem, BackupOutline } from "@/schema/backup-item";

const FOLDERS = { own: "backup-index", found: "found-backup-index" };

// Each run reads every item of every backup. A file that was cut short is no JSON, so they go unchecked.
const outlineSchema = z.object({
  at: z.string(),
  size: z.int(),
  items: z.custom<BackupItem[]>(Array.isArray),
});

/**
 * One file for each backup in the folder says what it holds. Android must copy a whole archive to
 * read its manifest, and the device state has no room for so many ids. A lost file is made again.
 */
export interface BackupIndex {
  read(key: string): Promise<BackupOutline | null>;
  /** Never rejects. */
  write(key: string, outline: BackupOutline): Promise<void>;
  keepOnly(keys: readonly string[]): Promise<void>;
}

export function openBackupIndex(documents: Volume, kind: keyof typeof FOLDERS): BackupIndex {
  const folder = FOLDERS[kind];
  const getPath = (key: string): string => `${folder}/${key}.json`;
  return {
    async read(key) {
      if ((await documents.getSize(getPath(key))) === null) return null;
      try {
        return outlineSchema.parse(JSON.parse(await documents.readText(getPath(key))));
      } catch (error) {
        logError(`Reading the index of ${key}`, error);
        return null;
      }
    },
    write: (key, outline) =>
      documents
        .writeText(getPath(key), JSON.stringify(outline))
        .catch((error: unknown) => logError(`Indexing ${key}`, error)),
    async keepOnly(keys) {
      const kept = new Set(keys.map(getPath));
      const paths = (await documents.list(folder)).map((name) => `${folder}/${name}`);
      for (const path of paths) if (!kept.has(path)) await documents.remove(path);
    },
  };
}

/** True from the first automatic backup until it is turned off. */
export async function hasBackupIndexes(documents: Volume): Promise<boolean> {
  return (await documents.list(FOLDERS.own)).length > 0;
}
