import { buf as crc32 } from "crc-32";

import { fromAscii, readAscii, toDataView } from "@/lib/bytes";

import { keepOnlyOrientation } from "./exif";

const SIGNATURE_BYTES = 8;
/** A chunk's length, type and checksum. */
const FRAME_BYTES = 12;

/** The pixels, and whatever affects how they look. */
const KEPT_CHUNKS = new Set(
  "IHDR PLTE IDAT IEND CgBI tRNS bKGD gAMA cHRM sRGB iCCP cICP sBIT pHYs acTL fcTL fdAT".split(" "),
);

function createExifChunk(tiff: Uint8Array): Uint8Array {
  const chunk = new Uint8Array(FRAME_BYTES + tiff.length);
  toDataView(chunk).setUint32(0, tiff.length);
  chunk.set([...fromAscii("eXIf"), ...tiff], 4);
  toDataView(chunk).setInt32(chunk.length - 4, crc32(chunk.subarray(4, -4)));
  return chunk;
}

export function stripPngMetadata(bytes: Uint8Array): Uint8Array[] {
  const view = toDataView(bytes);
  const parts = [bytes.subarray(0, SIGNATURE_BYTES)];
  for (let at = SIGNATURE_BYTES, type = ""; type !== "IEND";) {
    const chunk = bytes.subarray(at, at + FRAME_BYTES + view.getUint32(at));
    type = readAscii(chunk, 4, 4);
    if (KEPT_CHUNKS.has(type)) parts.push(chunk);
    if (type === "eXIf") parts.push(createExifChunk(keepOnlyOrientation(chunk.subarray(8, -4))));
    at += chunk.length;
  }
  return parts;
}
