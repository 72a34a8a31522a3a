import { buf as crc32 } from "crc-32";

import { UserFacingError } from "@/lib/errors";
import type { Pacer } from "@/lib/pacer";
import type { FileSink, FileSource, ReadableBytes, Volume } from "@/platform/disk.types";
import type { FileExtension } from "@/registry/file-types";

/** On Hermes, the CRC of this many bytes takes about half a frame. */
const CRC_CHUNK_BYTES = 256 * 2 ** 10;

export function newDataSetName(id: string): string {
  return `data-${id.slice(0, 8)}`;
}

/** Names are generated and never reused: a file is written once, and images are cached by name. */
export function newFilePath(dataSet: string, id: string, extension: FileExtension): string {
  return `${dataSet}/${id.replaceAll("-", "")}.${extension}`;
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

export async function withFileUri<Result>(
  volume: Pick<Volume, "getUri">,
  path: string,
  task: (uri: string) => Promise<Result>,
): Promise<Result> {
  const address = await volume.getUri(path);
  if (!address) throw new UserFacingError("The file is no longer on this device.");
  return task(address.uri).finally(address.release);
}

export async function computeCrc32(source: ReadableBytes, pace: Pacer): Promise<number> {
  let crc = 0;
  for (let offset = 0; offset < source.size; offset += CRC_CHUNK_BYTES) {
    crc = crc32(await source.read(offset, CRC_CHUNK_BYTES), crc);
    await pace();
  }
  return crc >>> 0;
}

const WRITE_BUFFER_BYTES = 2 ** 20;

/** Passed from one large file to the next, since a new megabyte for each is slow and piles up. */
let idleBuffer: Uint8Array | null = null;

function takeBuffer(expectedBytes: number): Uint8Array {
  if (expectedBytes < WRITE_BUFFER_BYTES) return new Uint8Array(expectedBytes);
  const buffer = idleBuffer ?? new Uint8Array(WRITE_BUFFER_BYTES);
  idleBuffer = null;
  return buffer;
}

/** Gathers small writes, since each one is a call into native code. */
export async function withSink<Result>(
  volume: Volume,
  path: string,
  fill: (sink: Pick<FileSink, "write">) => Promise<Result>,
  expectedBytes = WRITE_BUFFER_BYTES,
): Promise<Result> {
  const buffer = takeBuffer(expectedBytes);
  let filled = 0;
  const sink = await volume.openSink(path);
  async function flush(): Promise<void> {
    if (filled > 0) await sink.write(buffer.subarray(0, filled));
    filled = 0;
  }
  try {
    const result = await fill({
      async write(bytes) {
        if (filled + bytes.length > buffer.length) await flush();
        if (bytes.length >= buffer.length) return sink.write(bytes);
        buffer.set(bytes, filled);
        filled += bytes.length;
      },
    });
    await flush();
    return result;
  } finally {
    await sink.close();
    if (buffer.length === WRITE_BUFFER_BYTES) idleBuffer = buffer;
  }
}

export function totalSize(files: readonly { size: number }[]): number {
  return files.reduce((sum, file) => sum + file.size, 0);
}
