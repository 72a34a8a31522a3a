import { getFileRefs, relocateFiles, type FileRef } from "@/domain/file-owners";
import { formatBytes } from "@/lib/format";
import type { FileSource } from "@/platform/disk.types";
import type { Device } from "@/platform/platform.types";
import { LIMITS } from "@/registry/limits";
import type { StoredFile } from "@/schema/current";
import { getRecordBytes } from "@/schema/tables";
import { newFilePath } from "@/storage/file-store";

import { InvalidBackupError, trackProgress, type Job } from "./job";
import type { Manifest } from "./manifest";
import { openArchive, type Archive } from "./open-archive";
import type { ZipEntry } from "./zip-directory";
import { checkReadable } from "./zip-entry";

export interface ArchivedFile extends FileRef {
  entry: ZipEntry | undefined;
  /** What the manifest says of it, if anything. */
  recorded: StoredFile | undefined;
}

/** A backup whose manifest has passed every check. */
export interface InspectedBackup {
  source: FileSource;
  manifest: Manifest;
  files: ArchivedFile[];
}

function listFiles({ manifest, entryAt }: Archive): ArchivedFile[] {
  const recorded = new Map(manifest.household.files.map((file) => [file.path, file]));
  return getFileRefs(manifest.household).map((use) => {
    const entry = entryAt(use.path);
    if (entry) checkReadable(entry);
    if (entry && entry.size > LIMITS.fileBytes) {
      throw new InvalidBackupError(`${use.label} is larger than ${formatBytes(LIMITS.fileBytes)}.`);
    }
    return { ...use, entry, recorded: recorded.get(use.path) };
  });
}

/** Weighs the records as they would be stored, before any file is unpacked. */
function checkRecordsFit(manifest: Manifest, files: ArchivedFile[], samplePath: string): void {
  const places = files.map(({ key, entry }): [string, StoredFile] => [
    key,
    { path: samplePath, size: entry?.size ?? 0, crc32: entry?.crc32 ?? 0, md5: null },
  ]);
  if (
    getRecordBytes(relocateFiles(manifest.household, new Map(places))) >
    LIMITS.storeBytesWithReserve
  ) {
    throw new InvalidBackupError(
      `Its records pass the app's limit of ${formatBytes(LIMITS.storeBytesWithReserve)}.`,
    );
  }
}

export async function inspectBackup(
  { clock, newId }: Device,
  source: FileSource,
  dataSet: string,
  job: Job,
): Promise<InspectedBackup> {
  const archive = await openArchive(source, trackProgress(clock, job, 0));
  const files = listFiles(archive);
  checkRecordsFit(archive.manifest, files, newFilePath(dataSet, newId(), "jpg"));
  return { source, manifest: archive.manifest, files };
}
