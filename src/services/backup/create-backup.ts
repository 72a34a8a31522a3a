import { getFileRefs, relocateFiles } from "@/domain/file-owners";
import { getFileExtension } from "@/domain/file-type";
import { wallTimeAt } from "@/domain/wall-clock";
import type { Household, StoredFile } from "@/format/current";
import { logError } from "@/lib/errors";
import type { ReadableBytes, Volume } from "@/platform/disk.types";
import type { Device } from "@/platform/platform.types";
import { CACHE_FOLDERS, computeCrc32, totalSize, withSink, withSource } from "@/storage/file-store";
import { mapDiskFullError, requireFreeSpace } from "@/storage/free-space";

import {
  CancelledError,
  trackProgress,
  type FileProblem,
  type Job,
  type ReportProgress,
} from "./job";
import { FORMAT_VERSION, MANIFEST_FILE } from "./manifest";
import { openArchive } from "./open-archive";
import { createZipWriter } from "./zip-writer";

async function checkFile(
  documents: Volume,
  { path, size, md5, crc32 }: StoredFile,
  advance: ReportProgress,
): Promise<FileProblem["cause"] | null> {
  try {
    const actualSize = await documents.getSize(path);
    if (actualSize !== size) return actualSize === null ? "missing" : "damaged";
    const actualMd5 = md5 && (await documents.md5?.(path));
    const isWhole = actualMd5
      ? actualMd5 === md5
      : (await withSource(documents, path, (source) => computeCrc32(source, advance))) === crc32;
    return isWhole ? null : "damaged";
  } catch (error) {
    if (error instanceof CancelledError) throw error;
    logError(`Checking ${path}`, error);
    return "damaged";
  }
}

/** Checks the free space, then each file against its recorded size and checksum. */
export async function findFileProblems(
  { disk, clock }: Device,
  household: Household,
  job: Job,
): Promise<FileProblem[]> {
  const bytes = totalSize(household.files);
  await requireFreeSpace(disk, bytes);
  const advance = trackProgress(clock, job, bytes);
  const labels = new Map(getFileRefs(household).map(({ path, label }) => [path, label]));
  const problems: FileProblem[] = [];
  for (const file of household.files) {
    const cause = await checkFile(disk.documents, file, advance);
    if (cause) problems.push({ path: file.path, label: labels.get(file.path) ?? file.path, cause });
    await advance(file.size);
  }
  return problems;
}

export interface BackupFile {
  /** In the cache. */
  path: string;
  name: string;
  size: number;
  createdAt: string;
}

function sourceOfText(text: string): ReadableBytes {
  const bytes = new TextEncoder().encode(text);
  return {
    size: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}

async function checkWritten(
  cache: Volume,
  backup: BackupFile,
  advance: ReportProgress,
): Promise<void> {
  const isWhole = await withSource(cache, backup.path, async (source) => {
    if (source.size !== backup.size) return false;
    const { manifest, entryAt } = await openArchive(source, advance);
    return manifest.household.files.every(({ path, size }) => entryAt(path)?.size === size);
  });
  if (!isWhole) throw new Error("The backup did not read back as it was written.");
}

/** Streams the archive into the cache, without the files in `leftOut`. A failure leaves no file. */
export async function writeBackup(
  { disk, clock, appVersion, newId }: Device,
  household: Household,
  leftOut: readonly FileProblem[],
  job: Job,
): Promise<BackupFile> {
  const usable = new Map(household.files.map((file) => [file.path, file]));
  for (const { path } of leftOut) usable.delete(path);
  const copies = getFileRefs(household).flatMap(({ key, path }) => {
    const file = usable.get(path);
    return file
      ? [{ key, from: path, to: { ...file, path: `${key}.${getFileExtension(path)}` } }]
      : [];
  });
  const now = new Date(clock.now());
  const createdAt = now.toISOString();
  const archived = relocateFiles(household, new Map(copies.map(({ key, to }) => [key, to])));
  const manifest = { formatVersion: FORMAT_VERSION, createdAt, appVersion, ...archived };

  const { day, time } = wallTimeAt(now.getTime(), clock.zone());
  const name = `vehicle-deadlines-${day}-${time.replace(":", "")}.zip`;
  // A receiver may still be reading an earlier archive of the same minute.
  const path = `${CACHE_FOLDERS.outgoing}/${newId()}/${name}`;
  const advance = trackProgress(clock, job, totalSize(archived.files));
  try {
    return await mapDiskFullError(disk, async () => {
      const size = await withSink(disk.cache, path, async (sink) => {
        const zip = createZipWriter(sink, now, advance);
        const text = sourceOfText(JSON.stringify(manifest));
        await zip.add(MANIFEST_FILE, await computeCrc32(text, advance), text);
        for (const { from, to } of copies) {
          await withSource(disk.documents, from, ({ read }) =>
            zip.add(to.path, to.crc32, { size: to.size, read }),
          );
        }
        return zip.finish();
      });
      const backup = { path, name, size, createdAt };
      await checkWritten(disk.cache, backup, advance);
      return backup;
    });
  } catch (error) {
    await disk.cache.remove(path);
    throw error;
  }
}
