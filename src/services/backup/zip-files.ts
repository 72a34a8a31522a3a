import { logError } from "@/lib/errors";
import type { Device } from "@/platform/platform.types";
import { CACHE_FOLDERS } from "@/registry/cache-folders";
import { computeCrc32, totalSize, withSink, withSource } from "@/storage/file-store";
import { mapDiskFullError, requireFreeSpace } from "@/storage/free-space";

import { removeBackupFile, type BackupFile } from "./create-backup";
import { CancelledError, trackProgress, type FileProblem, type Job } from "./job";
import { createZipWriter } from "./zip-writer";

interface MeasuredFile {
  path: string;
  size: number;
  crc32: number;
}

/** Their checksums were lost with their records, and a zip needs them. */
export async function measureFiles(
  { disk, clock }: Device,
  found: readonly { path: string; size: number }[],
  job: Job,
): Promise<{ files: MeasuredFile[]; problems: FileProblem[] }> {
  const advance = trackProgress(clock, job, totalSize(found));
  const files: MeasuredFile[] = [];
  const problems: FileProblem[] = [];
  for (const { path, size } of found.filter((file) => file.size > 0)) {
    try {
      const crc32 = await withSource(disk.documents, path, (source) =>
        computeCrc32(source, advance),
      );
      files.push({ path, size, crc32 });
    } catch (error) {
      if (error instanceof CancelledError) throw error;
      logError(`Reading ${path}`, error);
      problems.push({ path, label: path, cause: "damaged" });
    }
    await advance(size);
  }
  return { files, problems };
}

/** Writes a plain zip of stored files to the cache. It has no manifest, so it is no backup. */
export async function zipFiles(
  device: Device,
  files: readonly MeasuredFile[],
  name: string,
  job: Job,
): Promise<BackupFile> {
  const { disk, clock, newId } = device;
  await requireFreeSpace(disk, totalSize(files));
  const advance = trackProgress(clock, job, totalSize(files));
  const now = clock.now();
  const path = `${CACHE_FOLDERS.outgoing}/${newId()}/${name}`;
  try {
    const size = await mapDiskFullError(disk, () =>
      withSink(disk.cache, path, async (sink) => {
        const zip = createZipWriter(sink, now, advance);
        for (const file of files) {
          await withSource(disk.documents, file.path, (source) =>
            zip.add(file.path, file.crc32, source),
          );
        }
        return zip.finish();
      }),
    );
    if ((await disk.cache.getSize(path)) !== size) throw new Error("The zip was cut short.");
    return { path, name, size, createdAt: new Date(now).toISOString() };
  } catch (error) {
    await removeBackupFile(device, path);
    throw error;
  }
}
