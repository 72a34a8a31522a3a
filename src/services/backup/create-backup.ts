import { getFileRefs, relocateFiles } from "@/domain/file-owners";
import { getFileExtension } from "@/domain/file-type";
import { wallTimeAt } from "@/domain/wall-clock";
import type { Household, StoredFile } from "@/format/current";
import { logError } from "@/lib/errors";
import type { ReadableBytes, Volume } from "@/platform/disk.types";
import type { Device } from "@/platform/platform.types";
import type { OutgoingFile } from "@/platform/sharing.types";
import {
  CACHE_FOLDERS,
  computeCrc32,
  totalSize,
  withFileUri,
  withSink,
  withSource,
} from "@/storage/file-store";
import { mapDiskFullError, requireFreeSpace } from "@/storage/free-space";

import { mapInBatches, splitIntoBatches } from "./batches";
import {
  CancelledError,
  trackProgress,
  type FileProblem,
  type Job,
  type ReportProgress,
} from "./job";
import { FORMAT_VERSION, MANIFEST_FILE } from "./manifest";
import { openArchive } from "./open-archive";
import { createZipWriter, type ZipWriter } from "./zip-writer";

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
  const causes = new Map(
    await mapInBatches(household.files, async (file) => {
      const cause = await checkFile(disk.documents, file, advance);
      await advance(file.size);
      return [file.path, cause] as const;
    }),
  );
  return getFileRefs(household).flatMap(({ path, label }) => {
    const cause = causes.get(path);
    return cause ? [{ path, label, cause }] : [];
  });
}

export interface BackupFile {
  /** In the cache, alone in a folder. */
  path: string;
  name: string;
  size: number;
  createdAt: string;
}

export function removeBackupFile({ disk }: Device, path: string): Promise<void> {
  return disk.cache
    .remove(path.slice(0, path.lastIndexOf("/")))
    .catch((error: unknown) => logError("Deleting a backup's temporary file", error));
}

export function withOutgoingFile<Result>(
  { disk }: Device,
  { path, name }: BackupFile,
  task: (file: OutgoingFile) => Promise<Result>,
): Promise<Result> {
  return withFileUri(disk.cache, path, (uri) => task({ uri, name, mimeType: "application/zip" }));
}

function sourceOfBytes(bytes: Uint8Array, size = bytes.length): ReadableBytes {
  return { size, read: async (offset, length) => bytes.subarray(offset, offset + length) };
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

/** A stored file under its name in the archive. */
type ArchiveCopy = StoredFile & { storedPath: string };

/** The records with the archive's paths. A file that several records share goes in once. */
function planArchive(
  household: Household,
  leftOut: readonly FileProblem[],
): { archived: Household; copies: ArchiveCopy[] } {
  const usable = new Map(household.files.map((file) => [file.path, file]));
  for (const { path } of leftOut) usable.delete(path);
  const renamed = new Map<string, StoredFile>();
  const places = new Map<string, StoredFile>();
  for (const { key, path } of getFileRefs(household)) {
    const file = usable.get(path);
    if (!file) continue;
    const place = renamed.get(path) ?? { ...file, path: `${key}.${getFileExtension(path)}` };
    renamed.set(path, place);
    places.set(key, place);
  }
  return {
    archived: { ...relocateFiles(household, places), files: [...renamed.values()] },
    copies: [...renamed].map(([storedPath, file]) => ({ ...file, storedPath })),
  };
}

async function addFiles(zip: ZipWriter, documents: Volume, copies: ArchiveCopy[]): Promise<void> {
  for (const batch of splitIntoBatches(copies)) {
    // Small files are read side by side, and a large one is streamed.
    const contents = await mapInBatches(batch.length > 1 ? batch : [], ({ storedPath, size }) =>
      withSource(documents, storedPath, ({ read }) => read(0, size)),
    );
    for (const [index, { storedPath, path, size, crc32 }] of batch.entries()) {
      const bytes = contents[index];
      await (bytes
        ? zip.add(path, crc32, sourceOfBytes(bytes, size))
        : withSource(documents, storedPath, ({ read }) => zip.add(path, crc32, { size, read })));
    }
  }
}

/** Streams the archive into the cache, without the files in `leftOut`. A failure leaves no file. */
export async function writeBackup(
  device: Device,
  household: Household,
  { leftOut, nameSuffix = "" }: { leftOut: readonly FileProblem[]; nameSuffix?: string },
  job: Job,
): Promise<BackupFile> {
  const { disk, clock, appVersion, newId } = device;
  const { archived, copies } = planArchive(household, leftOut);
  const now = clock.now();
  const createdAt = new Date(now).toISOString();
  const manifest = {
    formatVersion: FORMAT_VERSION,
    createdAt,
    appVersion,
    ...archived,
    leftOut: leftOut.map(({ label }) => label),
  };

  const { day, time } = wallTimeAt(now, clock.zone());
  const name = `vehicle-deadlines-${day}-${time.replace(":", "")}${nameSuffix}.zip`;
  const path = `${CACHE_FOLDERS.outgoing}/${newId()}/${name}`;
  const advance = trackProgress(clock, job, totalSize(copies));
  try {
    return await mapDiskFullError(disk, async () => {
      const size = await withSink(disk.cache, path, async (sink) => {
        const zip = createZipWriter(sink, now, advance);
        const text = sourceOfBytes(new TextEncoder().encode(JSON.stringify(manifest)));
        await zip.add(MANIFEST_FILE, await computeCrc32(text, advance), text);
        await addFiles(zip, disk.documents, copies);
        return zip.finish();
      });
      const backup = { path, name, size, createdAt };
      await checkWritten(disk.cache, backup, advance);
      return backup;
    });
  } catch (error) {
    await removeBackupFile(device, path);
    throw error;
  }
}
