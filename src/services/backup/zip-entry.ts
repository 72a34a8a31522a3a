import { Inflate } from "fflate";

import type { FileSource } from "@/platform/disk.types";

import { InvalidBackupError } from "./job";
import { LOCAL_HEADER, toDataView, type ZipEntry } from "./zip-directory";

const STORED = 0;
export const DEFLATED = 8;

/** An uncompressed deflate block: a type byte, its length and that length inverted, then the bytes. */
export const PLAIN_BLOCK = { headerLength: 5, longest: 0xffff };

const WHOLE_BLOCK_BYTES = PLAIN_BLOCK.headerLength + PLAIN_BLOCK.longest;
const WINDOW_BYTES = 16 * WHOLE_BLOCK_BYTES;

/** Deflate expands about a thousandfold at most, so a slice this small bounds time and memory. */
const COMPRESSED_SLICE_BYTES = 8 * 2 ** 10;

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
    entry.rawName.every((byte, index) => byte === bytes[LOCAL_HEADER.length + index]);
  if (!isThisEntry || start + entry.compressedSize > source.size) throw new DamagedEntryError();
  return start;
}

/** Takes the bytes ahead, and gives how many of them it used and what they unpack to. */
type Unpacker = (ahead: Uint8Array) => { used: number; output: Uint8Array };

const passThrough: Unpacker = (ahead) => {
  const output = ahead.subarray(0, WHOLE_BLOCK_BYTES);
  return { used: output.length, output };
};

function createInflater(): Unpacker {
  let output: Uint8Array = new Uint8Array(0);
  const inflate = new Inflate((chunk) => (output = chunk));
  // Uncompressed blocks cannot expand, so each goes in whole until another kind of block comes.
  let isAtPlainBlock = true;
  return (ahead) => {
    isAtPlainBlock &&= ahead.length >= PLAIN_BLOCK.headerLength && ((ahead[0] ?? 0) & 0b110) === 0;
    const slice = ahead.subarray(
      0,
      isAtPlainBlock
        ? PLAIN_BLOCK.headerLength + toDataView(ahead).getUint16(1, true)
        : COMPRESSED_SLICE_BYTES,
    );
    try {
      inflate.push(slice);
    } catch (cause) {
      throw new DamagedEntryError("The compressed data is not valid.", { cause });
    }
    return { used: slice.length, output };
  };
}

/** Gives the next bytes of an entry, or null at its end. */
type NextChunk = () => Promise<Uint8Array | null>;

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
      if (ahead.length < Math.min(WHOLE_BLOCK_BYTES, end - position)) {
        ahead = await source.read(position, Math.min(WINDOW_BYTES, end - position));
      }
      const { used, output } = unpack(ahead);
      ahead = ahead.subarray(used);
      position += used;
      produced += output.length;
      if (produced > entry.size || used === 0 || position > giveUpAt) throw new DamagedEntryError();
      if (output.length > 0) return output;
    }
    if (produced !== entry.size) throw new DamagedEntryError();
    return null;
  };
}
