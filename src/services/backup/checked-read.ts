import { buf as crc32 } from "crc-32";

import { logError } from "@/lib/errors";
import type { FileSource, ReadableBytes, Volume } from "@/platform/disk.types";
import type { StoredFile } from "@/schema/current";

import type { FileProblem, ReportProgress } from "./job";
import { READ_BYTES } from "./zip-writer";

class UnreadableFileError extends Error {}

/**
 * Lets `consume` read a stored file from start to end, and checks it against its recorded size and
 * checksum on the way. Gives what is wrong with the file, or null. Other failures reject.
 */
export async function readChecked(
  documents: Volume,
  file: StoredFile,
  consume: (source: ReadableBytes, isVerified: boolean) => Promise<unknown>,
): Promise<FileProblem["cause"] | null> {
  const { path, size } = file;
  function unreadable(error: unknown): never {
    logError(`Reading ${path}`, error);
    throw new UnreadableFileError();
  }

  let source: FileSource | undefined;
  try {
    const { read } = (source = await documents.openSource(path).catch(unreadable));
    // The native MD5 is far quicker than a CRC in JavaScript.
    const md5 = file.md5 && (await documents.md5?.(path).catch(unreadable));
    if (source.size !== size || (md5 && md5 !== file.md5)) return "damaged";
    let crc = 0;
    await consume(
      {
        size,
        async read(offset, length) {
          const bytes = await read(offset, length).catch(unreadable);
          if (bytes.length < Math.min(length, size - offset)) throw new UnreadableFileError();
          if (!md5) crc = crc32(bytes, crc);
          return bytes;
        },
      },
      Boolean(md5),
    );
    return md5 || crc >>> 0 === file.crc32 ? null : "damaged";
  } catch (error) {
    if (!(error instanceof UnreadableFileError)) throw error;
    return (await documents.getSize(path)) === null ? "missing" : "damaged";
  } finally {
    source?.close();
  }
}

export async function readThrough(
  { size, read }: ReadableBytes,
  advance: ReportProgress,
): Promise<void> {
  for (let offset = 0; offset < size; offset += READ_BYTES) {
    await advance((await read(offset, READ_BYTES)).length);
  }
}

/** What is wrong with a stored file, or null. */
export function checkFile(
  documents: Volume,
  file: StoredFile,
  advance: ReportProgress,
): Promise<FileProblem["cause"] | null> {
  return readChecked(documents, file, (source, isVerified) =>
    isVerified ? advance(source.size) : readThrough(source, advance),
  );
}
