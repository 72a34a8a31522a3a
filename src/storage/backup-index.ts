import { logError } from "@/lib/errors";
import type { Volume } from "@/platform/disk.types";
import { backupItemSchema, type BackupItem } from "@/schema/backup-item";

// One file for each automatic backup lists what it holds. Android must copy a whole archive to read
// its manifest, and the device state has no room for so many ids. A lost file is made again.

const INDEX_FOLDER = "backup-index";
const itemsSchema = backupItemSchema.array();

const getFileName = (backupName: string): string => `${backupName}.json`;
const getPath = (backupName: string): string => `${INDEX_FOLDER}/${getFileName(backupName)}`;

export async function readBackupIndex(
  documents: Volume,
  backupName: string,
): Promise<BackupItem[] | null> {
  const path = getPath(backupName);
  if ((await documents.getSize(path)) === null) return null;
  try {
    return itemsSchema.parse(JSON.parse(await documents.readText(path)));
  } catch (error) {
    logError(`Reading ${path}`, error);
    return null;
  }
}

/** Never rejects. */
export function writeBackupIndex(
  documents: Volume,
  backupName: string,
  items: readonly BackupItem[],
): Promise<void> {
  return documents
    .writeText(getPath(backupName), JSON.stringify(items))
    .catch((error: unknown) => logError(`Indexing ${backupName}`, error));
}

export async function removeOtherBackupIndexes(
  documents: Volume,
  backupNames: readonly string[],
): Promise<void> {
  const kept = new Set(backupNames.map(getFileName));
  for (const name of await documents.list(INDEX_FOLDER)) {
    if (!kept.has(name)) await documents.remove(`${INDEX_FOLDER}/${name}`);
  }
}
