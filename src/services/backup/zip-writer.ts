import { Zip, type ZipInputFile } from "fflate";

import type { FileSink, ReadableBytes } from "@/platform/disk.types";

import type { ReportProgress } from "./job";
import { DEFLATED, PLAIN_BLOCK } from "./zip-entry";

export const READ_BYTES = 16 * PLAIN_BLOCK.longest;

/** fflate 0.8.4 drops "sizes follow the data" from the central directory, and 7-Zip then complains. */
const FLAG_SIZES_FOLLOW = 4;

/** A zip cannot hold a date outside 1980 to 2099, in any zone. The manifest has the real one. */
const ZIP_DATES = { first: Date.UTC(1980, 0, 2), last: Date.UTC(2099, 11, 30) };

export interface ZipWriter {
  /** The CRC is given, because computing it in JavaScript would be the whole cost of the archive. */
  add(name: string, crc32: number, source: ReadableBytes): Promise<void>;
  /** Gives the archive's size. */
  finish(): Promise<number>;
}

function plainBlockHeader(length: number, isLast: boolean): Uint8Array<ArrayBuffer> {
  return Uint8Array.of(Number(isLast), length, length >> 8, ~length, ~length >> 8);
}

/**
 * Photos and PDFs are compressed already. They go in as uncompressed deflate blocks, since Java's
 * reader, common in Android file managers, rejects stored entries whose sizes follow the data.
 */
export function createZipWriter(
  sink: Pick<FileSink, "write">,
  now: number,
  advance: ReportProgress,
): ZipWriter {
  const unwritten: Uint8Array[] = [];
  let written = 0;
  let failure: Error | null = null;
  const zip = new Zip((error, chunk) => {
    if (error) failure = error;
    else unwritten.push(chunk);
  });

  async function drain(): Promise<void> {
    if (failure) throw failure;
    for (const chunk of unwritten.splice(0)) {
      await sink.write(chunk);
      written += chunk.length;
    }
  }

  return {
    async add(filename, crc, { size, read }) {
      const entry: ZipInputFile = {
        filename,
        size,
        crc,
        compression: DEFLATED,
        flag: FLAG_SIZES_FOLLOW,
        mtime: Math.min(Math.max(now, ZIP_DATES.first), ZIP_DATES.last),
      };
      zip.add(entry);
      for (let offset = 0; offset < size; offset += READ_BYTES) {
        const wanted = Math.min(READ_BYTES, size - offset);
        const bytes = (await read(offset, wanted)) as Uint8Array<ArrayBuffer>;
        for (let at = 0; at < wanted; at += PLAIN_BLOCK.longest) {
          const block = bytes.subarray(at, at + PLAIN_BLOCK.longest);
          const isLast = offset + at + block.length === size;
          entry.ondata?.(null, plainBlockHeader(block.length, isLast), false);
          entry.ondata?.(null, block, isLast);
        }
        await drain();
        await advance(wanted);
      }
    },
    async finish() {
      zip.end();
      await drain();
      return written;
    },
  };
}
