import { getFileRefs, getFilesByKey, relocateFiles } from "@/domain/file-owners";
import { getFileExtension } from "@/domain/file-type";
import type { Device } from "@/platform/platform.types";
import type { FileExtension } from "@/registry/file-types";
import type { Household, StoredFile } from "@/schema/current";
import { totalSize, withFileUri } from "@/storage/file-store";
import { mapDiskFullError, requireFreeSpace } from "@/storage/free-space";

import { checkFile } from "./checked-read";
import type { InspectedBackup } from "./inspect-backup";
import { trackProgress, type FileProblem, type Job } from "./job";
import { stageBackup, type NewPath, type StagedBackup } from "./stage-backup";

/** A backup or an earlier set, from which single records can be taken. */
export interface RecordSource {
  household: Household;
  /** Copies and verifies the files with these keys, and reads no others. */
  stage(keys: ReadonlySet<string>, newPath: NewPath, job: Job): Promise<StagedBackup>;
}

export function createBackupSource(device: Device, backup: InspectedBackup): RecordSource {
  // A manifest need not list its files, and the zip always does.
  const files = backup.files.flatMap(({ path, entry, recorded }) =>
    entry ? [recorded ?? { path, size: entry.size, crc32: entry.crc32, md5: null }] : [],
  );
  return {
    household: { ...backup.manifest.household, files },
    stage(keys, newPath, job) {
      const chosen = backup.files.filter(({ key }) => keys.has(key));
      return stageBackup(device, { ...backup, files: chosen }, newPath, job);
    },
  };
}

/** The files are copied, since the earlier set stays whole and can be discarded at any time. */
export function createEarlierSource({ disk, clock }: Device, household: Household): RecordSource {
  const { documents } = disk;
  return {
    household,
    async stage(keys, newPath, job) {
      const stored = getFilesByKey(household);
      const chosen = getFileRefs(household).flatMap(({ key, label }) => {
        const file = stored.get(key);
        return file && keys.has(key) ? [{ key, label, file }] : [];
      });
      const bytes = totalSize(chosen.map(({ file }) => file));
      await requireFreeSpace(disk, bytes);
      const advance = trackProgress(clock, job, 2 * bytes);
      const places = new Map<string, StoredFile>();
      const problems: FileProblem[] = [];
      for (const { key, label, file } of chosen) {
        const cause = await checkFile(documents, file, advance);
        if (cause) {
          problems.push({ path: file.path, label, cause });
          continue;
        }
        const copy = { ...file, path: newPath(getFileExtension(file.path) as FileExtension) };
        await mapDiskFullError(disk, () =>
          withFileUri(documents, file.path, (uri) => documents.copyIn(uri, copy.path)),
        );
        if (await checkFile(documents, copy, advance)) throw new Error("A copy did not read back.");
        places.set(key, copy);
      }
      return { household: relocateFiles(household, places), problems };
    },
  };
}
