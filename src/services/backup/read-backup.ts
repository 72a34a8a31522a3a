import { buf as crc32 } from "crc-32";

import { listBackupItems } from "@/domain/backup-contents";
import type { FileSource } from "@/platform/disk.types";
import type { BackupOutline } from "@/schema/backup-item";

import type { ReportProgress } from "./job";
import { openArchive } from "./open-archive";
import { DamagedEntryError, openZipEntry } from "./zip-entry";

/** What a backup holds, by its manifest. */
export async function readOutline(
  source: FileSource,
  advance: ReportProgress,
): Promise<BackupOutline> {
  const { createdAt, household } = (await openArchive(source, advance)).manifest;
  return { at: createdAt, size: source.size, items: listBackupItems(household) };
}

/** Checks each file against the manifest. It is slow, so it is for a backup with no known checksum. */
export async function hasWholeFiles(source: FileSource, advance: ReportProgress): Promise<boolean> {
  const { manifest, entryAt } = await openArchive(source, advance);
  try {
    for (const file of manifest.household.files) {
      const entry = entryAt(file.path);
      if (!entry) return false;
      const nextChunk = await openZipEntry(source, entry);
      let crc = 0;
      for (let chunk = await nextChunk(); chunk; chunk = await nextChunk()) {
        crc = crc32(chunk, crc);
        await advance();
      }
      if (crc >>> 0 !== file.crc32) return false;
    }
    return true;
  } catch (error) {
    if (error instanceof DamagedEntryError) return false;
    throw error;
  }
}
