import { buf as crc32 } from "crc-32";

import type { Pacer } from "@/lib/pacer";
import type { FileSource, Volume } from "@/platform/disk.types";
import type { FileExtension } from "@/registry/file-types";

/** Emptied at the next launch: a receiver may read a shared file after the share sheet has closed. */
export const CACHE_FOLDERS = { incoming: "incoming", outgoing: "outgoing" } as const;

/** On Hermes, the CRC of this many bytes takes about half a frame. */
const CRC_CHUNK_BYTES = 256 * 2 ** 10;

/** Names are generated and never reused: a file is written once, and images are cached by name. */
export function newFilePath(folder: string, id: string, extension: FileExtension): string {
  return `${folder}/${id.replaceAll("-", "")}.${extension}`;
}

export async function withSource<Result>(
  volume: Volume,
  path: string,
  read: (source: FileSource) => Promise<Result>,
): Promise<Result> {
  const source = await volume.openSource(path);
  try {
    return await read(source);
  } finally {
    source.close();
  }
}

export async function crc32Of(source: FileSource, pace: Pacer): Promise<number> {
  let crc = 0;
  for (let offset = 0; offset < source.size; offset += CRC_CHUNK_BYTES) {
    crc = crc32(await source.read(offset, CRC_CHUNK_BYTES), crc);
    await pace();
  }
  return crc >>> 0;
}
