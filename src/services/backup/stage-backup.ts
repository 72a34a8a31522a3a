import { buf as crc32 } from "crc-32";

import { relocateFiles } from "@/domain/file-owners";
import { detectFileExtension } from "@/domain/file-type";
import type { Household, StoredFile } from "@/format/current";
import type { FileSink, FileSource } from "@/platform/disk.types";
import type { Device } from "@/platform/platform.types";
import { FILE_TYPES } from "@/registry/file-types";
import { newFilePath, withSink, withSource } from "@/storage/file-store";
import { mapDiskFullError } from "@/storage/free-space";

import type { ArchivedFile, InspectedBackup } from "./inspect-backup";
import { trackProgress, type FileProblem, type Job, type ReportProgress } from "./job";
import type { ZipEntry } from "./zip-directory";
import { DamagedEntryError, openZipEntry } from "./zip-entry";

export interface StagedBackup {
  /** The backup's records, without the files in `problems`. */
  household: Household;
  problems: FileProblem[];
}

/** Writes one file under a generated name and verifies it. Null if it is damaged. */
async function unpack(
  { disk: { documents }, newId }: Device,
  source: FileSource,
  folder: string,
  { entry, recorded, kind, size }: ArchivedFile & { entry: ZipEntry },
  advance: ReportProgress,
): Promise<StoredFile | null> {
  let path: string | undefined;
  try {
    const nextChunk = await openZipEntry(source, entry);
    const first = await nextChunk();
    const extension = first && detectFileExtension(first);
    const isAsRecorded = extension && FILE_TYPES[extension].kind === kind;
    if (!isAsRecorded || entry.size !== (size ?? entry.size)) return null;

    path = newFilePath(folder, newId(), extension);
    // The native MD5 is far quicker than a CRC in JavaScript, where both sides have one.
    const expectedMd5 = documents.md5 ? recorded?.md5 : null;
    let crc = 0;
    const fill = async (sink: Pick<FileSink, "write">): Promise<void> => {
      for (let chunk: Uint8Array | null = first; chunk; chunk = await nextChunk()) {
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

/** Unpacks every file into the backup's own new folder. The present data is not touched. */
export function stageBackup(
  device: Device,
  { copyPath, folder, manifest, files, bytes }: InspectedBackup,
  job: Job,
): Promise<StagedBackup> {
  const advance = trackProgress(device.clock, job, bytes);
  const stage = async (source: FileSource): Promise<StagedBackup> => {
    const places = new Map<string, StoredFile>();
    const problems: FileProblem[] = [];
    for (const { entry, ...file } of files) {
      const stored = entry && (await unpack(device, source, folder, { ...file, entry }, advance));
      if (stored) places.set(file.key, stored);
      else
        problems.push({ path: file.path, label: file.label, cause: entry ? "damaged" : "missing" });
      await advance();
    }
    return { household: relocateFiles(manifest.household, places), problems };
  };
  return mapDiskFullError(device.disk, () => withSource(device.disk.cache, copyPath, stage));
}
