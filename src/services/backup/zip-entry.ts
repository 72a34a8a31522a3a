import { Inflate } from "fflate";

import { toDataView } from "@/lib/bytes";
import type { FileSource } from "@/platform/disk.types";

import { InvalidBackupError } from "./job";
import { LOCAL_HEADER, type ZipEntry } from "./zip-directory";

const STORED = 0;
export const DEFLATED = 8;

/** An uncompressed deflate block: a type byte, its length and that length inverted, then the bytes. */
export const PLAIN_BLOCK = { headerLength: 5, longest: 0xffff };

const WHOLE_BLOCK_BYTES = PLAIN_BLOCK.headerLength + PLAIN_BLOCK.longest;
const WINDOW_BYTES = 16 * WHOLE_BLOCK_BYTES;

/** How far back compressed data can refer. */
const HISTORY_BYTES = 32 * 2 ** 10;

/**
 * Deflate expands about a thousandfold at most. Slices shrink with the size still to come, so an
 * entry that lies about its size is stopped after work in proportion to what it declared.
 */
const COMPRESSED_SLICE = { least: 64, most: 8 * 2 ** 10, share: 1 / 32 };

export class DamagedEntryError extends Error {}

export function checkReadable(entry: ZipEntry): void {
  if (entry.isEncrypted) {
    throw new InvalidBackupError(
      "The archive is password-protected. Zip it again without a password.",
    );
  }
  if (entry.method !== STORED && entry.method !== DEFLATED) {
    throw new InvalidBackupError(
      "The archive uses an unusual compression. Zip it again with Deflate.",
    );
  }
}

async function findData(source: FileSource, entry: ZipEntry): Promise<number> {
  const length = LOCAL_HEADER.length + entry.rawName.length;
  if (entry.headerOffset + length > source.size) throw new DamagedEntryError();
  const bytes = await source.read(entry.headerOffset, length);
  const header = toDataView(bytes);
  const start = entry.headerOffset + length + header.getUint16(28, true);
  const isThisEntry =
    header.getUint32(0, true) === LOCAL_HEADER.signature &&
    header.getUint16(26, true) === entry.rawName.length &&
    entry.rawName.every((byte, index) => byte === bytes[LOCAL_HEADER.length + index]);
  if (!isThisEntry || start + entry.compressedSize > entry.endOffset) throw new DamagedEntryError();
  return start;
}

/** Takes the bytes ahead and the size still to come. Gives how many it used and what they unpack to. */
type Unpacker = (ahead: Uint8Array, remaining: number) => { used: number; output: Uint8Array };

const passThrough: Unpacker = (ahead) => ({ used: ahead.length, output: ahead });

/** The bytes of the uncompressed block that lies ahead. Null for any other kind, or a short one. */
function readPlainBlock(ahead: Uint8Array, remaining: number): Uint8Array | null {
  if (ahead.length < PLAIN_BLOCK.headerLength || ((ahead[0] ?? 0) & 0b110) !== 0) return null;
  const length = toDataView(ahead).getUint16(1, true);
  if (length < Math.min(HISTORY_BYTES, Math.max(1, remaining))) return null;
  return ahead.subarray(PLAIN_BLOCK.headerLength, PLAIN_BLOCK.headerLength + length);
}

/** The app's own archives hold only uncompressed blocks, which fflate would copy three times. */
function createInflater(): Unpacker {
  let output: Uint8Array = new Uint8Array(0);
  let inflate: Inflate | undefined;
  return (ahead, remaining) => {
    const block = inflate ? null : readPlainBlock(ahead, remaining);
    if (block) return { used: PLAIN_BLOCK.headerLength + block.length, output: (output = block) };

    inflate ??= new Inflate({ dictionary: output }, (chunk) => (output = chunk));
    const { least, most, share } = COMPRESSED_SLICE;
    const slice = ahead.subarray(0, Math.min(most, Math.max(least, remaining * share)));
    try {
      inflate.push(slice);
    } catch (cause) {
      throw new DamagedEntryError("The compressed data is not valid.", { cause });
    }
    return { used: slice.length, output };
  };
}

/** Gives the next bytes of an entry, or null at its end. */
export type NextChunk = () => Promise<Uint8Array | null>;

/** Reads an entry in order, and never past the size that it declares. It checks no checksum. */
export async function openZipEntry(source: FileSource, entry: ZipEntry): Promise<NextChunk> {
  let position = await findData(source, entry);
  const end = position + entry.compressedSize;
  const unpack = entry.method === STORED ? passThrough : createInflater();
  let ahead: Uint8Array = new Uint8Array(0);
  let produced = 0;

  return async () => {
    // fflate keeps copying input that gives no output, which would take quadratic time.
    const giveUpAt = position + 2 * WHOLE_BLOCK_BYTES;
    while (position < end) {
      if (position > giveUpAt) throw new DamagedEntryError();
      if (ahead.length < Math.min(WHOLE_BLOCK_BYTES, end - position)) {
        ahead = await source.read(position, Math.min(WINDOW_BYTES, end - position));
      }
      const { used, output } = unpack(ahead, entry.size - produced);
      ahead = ahead.subarray(used);
      position += used;
      produced += output.length;
      if (produced > entry.size || used === 0) throw new DamagedEntryError();
      if (output.length > 0) return output;
    }
    if (produced !== entry.size) throw new DamagedEntryError();
    return null;
  };
}
