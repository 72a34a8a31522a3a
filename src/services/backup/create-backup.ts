import { getFileRefs, relocateFiles } from "@/domain/file-owners";
import { getFileExtension } from "@/domain/file-type";
import { wallTimeAt } from "@/domain/wall-clock";
import { logError, UserFacingError } from "@/lib/errors";
import type { FileSink, ReadableBytes, Volume } from "@/platform/disk.types";
import type { Device } from "@/platform/platform.types";
import type { OutgoingFile } from "@/platform/sharing.types";
import { CACHE_FOLDERS } from "@/registry/cache-folders";
import { STORE_VERSION, type Household, type StoredFile } from "@/schema/current";
import { computeCrc32, totalSize, withFileUri, withSink, withSource } from "@/storage/file-store";
import { mapDiskFullError, requireFreeSpace } from "@/storage/free-space";

import { mapInBatches, splitIntoBatches } from "./batches";
import { readChecked, readThrough } from "./checked-read";
import { trackProgress, type FileProblem, type Job, type ReportProgress } from "./job";
import { FORMAT_VERSION } from "./manifest";
import { toManifestVehicles } from "./manifest-mileage";
import { MANIFEST_FILE } from "./manifest-records";
import { openArchive } from "./open-archive";
import { createZipWriter, type ZipWriter } from "./zip-writer";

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

function sourceOfBytes(bytes: Uint8Array): ReadableBytes {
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
  if (!isWhole) throw new UserFacingError("The backup did not read back as it was written.");
}

type ArchiveCopy = StoredFile & { archivePath: string };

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
    copies: [...renamed].map(([path, file]) => ({ ...file, path, archivePath: file.path })),
  };
}

/** Gives the cause for each stored path that is at fault. From the first one on, it only checks. */
async function addFiles(
  zip: ZipWriter,
  documents: Volume,
  copies: ArchiveCopy[],
  advance: ReportProgress,
): Promise<Map<string, FileProblem["cause"]>> {
  const causes = new Map<string, FileProblem["cause"]>();
  const add = ({ archivePath, crc32 }: ArchiveCopy, source: ReadableBytes): Promise<unknown> =>
    causes.size === 0 ? zip.add(archivePath, crc32, source) : readThrough(source, advance);

  for (const batch of splitIntoBatches(copies)) {
    // Small files are read side by side and then added in turn. A large one is streamed.
    const inMemory = new Map<ArchiveCopy, Uint8Array>();
    await mapInBatches(batch, async (copy) => {
      const cause = await readChecked(documents, copy, async (source) =>
        batch.length > 1 ? inMemory.set(copy, await source.read(0, copy.size)) : add(copy, source),
      );
      if (cause) causes.set(copy.path, cause);
    });
    for (const copy of batch) {
      const bytes = inMemory.get(copy);
      if (bytes) await add(copy, sourceOfBytes(bytes));
    }
  }
  return causes;
}

interface BackupOptions {
  leftOut: readonly FileProblem[];
  nameSuffix?: string;
}

/**
 * Streams the archive into the cache, without the files in `leftOut`, and checks every other one.
 * If some are missing or damaged, it gives those instead. Only a success leaves a file.
 */
export async function writeBackup(
  device: Device,
  household: Household,
  { leftOut, nameSuffix = "" }: BackupOptions,
  job: Job,
): Promise<BackupFile | { problems: FileProblem[] }> {
  const { disk, clock, appVersion, newId } = device;
  const { archived, copies } = planArchive(household, leftOut);
  await requireFreeSpace(disk, totalSize(copies));
  const now = clock.now();
  const createdAt = new Date(now).toISOString();
  const manifest = JSON.stringify({
    formatVersion: FORMAT_VERSION,
    recordsVersion: STORE_VERSION,
    createdAt,
    appVersion,
    ...archived,
    vehicles: toManifestVehicles(archived),
    leftOut: leftOut.map(({ label }) => label),
  });
  const { day, time } = wallTimeAt(now, clock.zone());
  const name = `vehicle-deadlines-${day}-${time.replace(":", "")}${nameSuffix}.zip`;
  const path = `${CACHE_FOLDERS.outgoing}/${newId()}/${name}`;
  const advance = trackProgress(clock, job, totalSize(copies) + manifest.length);

  async function fill(sink: Pick<FileSink, "write">): Promise<number | FileProblem[]> {
    const zip = createZipWriter(sink, now, advance);
    const text = sourceOfBytes(new TextEncoder().encode(manifest));
    await zip.add(MANIFEST_FILE, await computeCrc32(text, advance), text);
    const causes = await addFiles(zip, disk.documents, copies, advance);
    if (causes.size === 0) return zip.finish();
    return getFileRefs(household).flatMap(({ path: stored, label }) => {
      const cause = causes.get(stored);
      return cause ? [{ path: stored, label, cause }] : [];
    });
  }

  let isKept = false;
  try {
    return await mapDiskFullError(disk, async () => {
      const result = await withSink(disk.cache, path, fill);
      if (typeof result !== "number") return { problems: result };
      const backup = { path, name, size: result, createdAt };
      await checkWritten(disk.cache, backup, advance);
      isKept = true;
      return backup;
    });
  } finally {
    if (!isKept) await removeBackupFile(device, path);
  }
}
