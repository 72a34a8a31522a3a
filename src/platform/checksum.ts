import { CryptoDigestAlgorithm, digest } from "expo-crypto";

import { createPacer } from "@/lib/pacer";

import type { ReadableBytes } from "./disk.types";
import { pause } from "./pause";

const PIECE_BYTES = 2 ** 20;

/**
 * The hash of the hashes of a file's pieces. Browsers have no hash that streams, and the
 * asynchronous one on iOS reads the whole file into memory.
 */
export async function computeChecksum({ size, read }: ReadableBytes): Promise<string> {
  const hash = async (data: BufferSource): Promise<Uint32Array> =>
    new Uint32Array(await digest(CryptoDigestAlgorithm.SHA256, data));
  const pace = createPacer({ now: () => Date.now(), pause });
  const words: number[] = [];
  for (let offset = 0; offset < size; offset += PIECE_BYTES) {
    words.push(...(await hash((await read(offset, PIECE_BYTES)) as Uint8Array<ArrayBuffer>)));
    await pace();
  }
  return (await hash(new TextEncoder().encode([size, words].join()))).join("-");
}
