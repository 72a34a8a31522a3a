import { buf as crc32 } from "crc-32";

import { relocateFiles } from "@/domain/file-owners";
import { detectFileExtension, getFileExtension, SIGNATURE_BYTES } from "@/domain/file-type";
import type { FileSink, FileSource, Volume } from "@/platform/disk.types";
import type { Device } from "@/platform/platform.types";
import { FILE_TYPES, type FileExtension } from "@/registry/file-types";
import type { Household, StoredFile } from "@/schema/current";
import { totalSize, withSink } from "@/storage/file-store";
import { mapDiskFullError, requireFreeSpace } from "@/storage/free-space";

import { mapInBatches } from "./batches";
import type { ArchivedFile, InspectedBackup } from "./inspect-backup";
import { trackProgress, type FileProblem, type Job, type ReportProgress } from "./job";
import type { ZipEntry } from "./zip-directory";
import { DamagedEntryError, openZipEntry, type NextChunk } from "./zip-entry";

export interface StagedBackup {
  /** The backup's records, with only the files that were unpacked. */
  household: Household;
  problems: FileProblem[];
}

/** Gives an unused path for a file that is about to be written. */
export type NewPath = (extension: FileExtension) => string;

/** Enough of an entry to tell its type, as one chunk. */
async function readStart(nextChunk: NextChunk): Promise<Uint8Array> {
  let start: Uint8Array = new Uint8Array(0);
  while (start.length < SIGNATURE_BYTES) {
    const chunk = await nextChunk();
    if (!chunk) break;
    const earlier = start;
    start = new Uint8Array(earlier.length + chunk.length);
    start.set(earlier);
    start.set(chunk, earlier.length);
  }
  return start;
}

/** Writes one entry under a generated name and verifies it. Null if it is damaged. */
async function unpack(
  { documents, source, newPath }: { documents: Volume; source: FileSource; newPath: NewPath },
  entry: ZipEntry,
  recorded: StoredFile | undefined,
  advance: ReportProgress,
): Promise<StoredFile | null> {
  let path: string | undefined;
  try {
    const nextChunk = await openZipEntry(source, entry);
    const start = await readStart(nextChunk);
    const extension = detectFileExtension(start);
    if (!extension) return null;

    path = newPath(extension);
    // The native MD5 is far quicker than a CRC in JavaScript, where both sides have one.
    const expectedMd5 = documents.md5 ? recorded?.md5 : null;
    let crc = 0;
    const fill = async (sink: Pick<FileSink, "write">): Promise<void> => {
      for (let chunk: Uint8Array | null = start; chunk; chunk = await nextChunk()) {
        if (!expectedMd5) crc = crc32(chunk, crc);
        await sink.write(chunk);
        await advance(chunk.length);
      }
    };
    await withSink(documents, path, fill, entry.size);
    if ((await documents.getSize(path)) !== entry.size) throw new Error("A file was cut short.");

    const md5 = (await documents.md5?.(path)) ?? null;
    const expectedCrc = recorded?.crc32 ?? entry.crc32;
    if (expectedMd5 ? md5 !== expectedMd5 : crc >>> 0 !== expectedCrc)
      throw new DamagedEntryError();
    return { path, size: entry.size, crc32: expectedCrc, md5 };
  } catch (error) {
    if (!(error instanceof DamagedEntryError)) throw error;
    if (path) await documents.remove(path);
    return null;
  }
}

function isAsRecorded({ kind, size }: ArchivedFile, stored: StoredFile): boolean {
  const extension = getFileExtension(stored.path) as FileExtension;
  return FILE_TYPES[extension].kind === kind && stored.size === (size ?? stored.size);
}

/** Unpacks `backup.files` under new names. The present data is not touched. */
export async function stageBackup(
  { disk, clock }: Device,
  backup: InspectedBackup,
  newPath: NewPath,
  job: Job,
): Promise<StagedBackup> {
  // Each entry is unpacked once, however many records name it.
  const records = new Map<ZipEntry, StoredFile | undefined>();
  for (const { entry, recorded } of backup.files) if (entry) records.set(entry, recorded);
  const bytes = totalSize([...records.keys()]);
  await requireFreeSpace(disk, bytes);
  const advance = trackProgress(clock, job, bytes);
  const ends = { documents: disk.documents, source: backup.source, newPath };
  const unpacked = new Map(
    await mapDiskFullError(disk, () =>
      mapInBatches([...records.keys()], async (entry) => {
        await advance();
        return [entry, await unpack(ends, entry, records.get(entry), advance)] as const;
      }),
    ),
  );

  const places = new Map<string, StoredFile>();
  const problems: FileProblem[] = [];
  for (const file of backup.files) {
    const { key, path, label, entry } = file;
    const stored = entry && unpacked.get(entry);
    if (stored && isAsRecorded(file, stored)) places.set(key, stored);
    else problems.push({ path, label, cause: entry ? "damaged" : "missing" });
  }
  const files = new Set(places.values());
  for (const stored of unpacked.values()) {
    if (stored && !files.has(stored)) await disk.documents.remove(stored.path);
  }
  const household = { ...relocateFiles(backup.manifest.household, places), files: [...files] };
  return { household, problems };
}
