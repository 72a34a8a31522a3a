import { toDataView } from "@/lib/bytes";
import { formatCount } from "@/lib/format";
import type { FileSource } from "@/platform/disk.types";
import { LIMITS } from "@/registry/limits";

import { InvalidBackupError, type ReportProgress } from "./job";

// fflate's streaming reader finds an entry's end by scanning for signatures, which photos contain
// by chance. The central directory says where each entry really is.

export interface ZipEntry {
  name: string;
  rawName: Uint8Array;
  isEncrypted: boolean;
  method: number;
  crc32: number;
  compressedSize: number;
  size: number;
  headerOffset: number;
  /** Where the next entry starts. Entries that overlap could make a small archive endless. */
  endOffset: number;
}

export const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const CENTRAL_HEADER = { signature: 0x02014b50, length: 46 };
const END = { signature: 0x06054b50, length: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 };
const ZIP64_END = { signature: 0x06064b50, length: 56 };
const ZIP64_EXTRA_ID = 1;
const IN_ZIP64_EXTRA = 0xffffffff;
const LONGEST_COMMENT = 0xffff;
const LARGEST_DIRECTORY = 16 * 2 ** 20;

const uint64 = (view: DataView, at: number): number =>
  view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32;

const damaged = (): InvalidBackupError =>
  new InvalidBackupError("The archive's list of files is damaged.");

interface DirectoryPlace {
  count: number;
  size: number;
  offset: number;
}

async function findDirectory(source: FileSource): Promise<DirectoryPlace> {
  if (source.size === 0) throw new InvalidBackupError("The file is empty.");
  const tailSize = Math.min(source.size, ZIP64_LOCATOR.length + END.length + LONGEST_COMMENT);
  const tail = toDataView(await source.read(source.size - tailSize, tailSize));
  let at = tail.byteLength - END.length;
  while (at >= 0 && tail.getUint32(at, true) !== END.signature) at--;
  if (at < 0) {
    const [first, second] = await source.read(0, 2);
    throw new InvalidBackupError(
      first === 0x50 && second === 0x4b
        ? "The file is cut short, as after an unfinished download or copy."
        : "The file is not a zip archive.",
    );
  }

  const locator = at - ZIP64_LOCATOR.length;
  if (locator < 0 || tail.getUint32(locator, true) !== ZIP64_LOCATOR.signature) {
    return {
      count: tail.getUint16(at + 10, true),
      size: tail.getUint32(at + 12, true),
      offset: tail.getUint32(at + 16, true),
    };
  }
  const endOffset = uint64(tail, locator + 8);
  if (endOffset + ZIP64_END.length > source.size) throw damaged();
  const end = toDataView(await source.read(endOffset, ZIP64_END.length));
  if (end.getUint32(0, true) !== ZIP64_END.signature) throw damaged();
  return { count: uint64(end, 32), size: uint64(end, 40), offset: uint64(end, 48) };
}

/** The zip64 extra field holds, in this order, each of these that did not fit its 32 bits. */
function widen(entry: ZipEntry, extra: DataView): void {
  for (let at = 0; at + 4 <= extra.byteLength; at += 4 + extra.getUint16(at + 2, true)) {
    if (extra.getUint16(at, true) !== ZIP64_EXTRA_ID) continue;
    let valueAt = at + 4;
    for (const field of ["size", "compressedSize", "headerOffset"] as const) {
      if (entry[field] !== IN_ZIP64_EXTRA) continue;
      if (valueAt + 8 > extra.byteLength) throw damaged();
      entry[field] = uint64(extra, valueAt);
      valueAt += 8;
    }
  }
}

function setEndOffsets(entries: readonly ZipEntry[]): void {
  const starts = [...new Set(entries.map(({ headerOffset }) => headerOffset))];
  starts.sort((left, right) => left - right);
  const nextStarts = new Map(starts.map((start, index) => [start, starts[index + 1]]));
  for (const entry of entries) {
    entry.endOffset = Math.min(entry.endOffset, nextStarts.get(entry.headerOffset) ?? Infinity);
  }
}

export async function readZipDirectory(
  source: FileSource,
  advance: ReportProgress,
): Promise<ZipEntry[]> {
  const { count, size, offset } = await findDirectory(source);
  if (count > LIMITS.archiveEntries) {
    throw new InvalidBackupError(
      `The archive holds more than ${formatCount(LIMITS.archiveEntries)} files.`,
    );
  }
  if (size > LARGEST_DIRECTORY || offset + size > source.size) throw damaged();

  const bytes = await source.read(offset, size);
  const view = toDataView(bytes);
  const decoder = new TextDecoder();
  const entries: ZipEntry[] = [];
  for (let at = 0; entries.length < count;) {
    const nameAt = at + CENTRAL_HEADER.length;
    if (nameAt > size || view.getUint32(at, true) !== CENTRAL_HEADER.signature) throw damaged();
    const extraAt = nameAt + view.getUint16(at + 28, true);
    const commentAt = extraAt + view.getUint16(at + 30, true);
    if (commentAt > size) throw damaged();
    const rawName = bytes.subarray(nameAt, extraAt);
    const entry: ZipEntry = {
      // Some Windows tools write backslashes.
      name: decoder.decode(rawName).replaceAll("\\", "/"),
      rawName,
      isEncrypted: (view.getUint16(at + 8, true) & 1) === 1,
      method: view.getUint16(at + 10, true),
      crc32: view.getUint32(at + 16, true),
      compressedSize: view.getUint32(at + 20, true),
      size: view.getUint32(at + 24, true),
      headerOffset: view.getUint32(at + 42, true),
      endOffset: source.size,
    };
    widen(entry, toDataView(bytes.subarray(extraAt, commentAt)));
    entries.push(entry);
    at = commentAt + view.getUint16(at + 32, true);
    await advance();
  }
  setEndOffsets(entries);
  return entries;
}
