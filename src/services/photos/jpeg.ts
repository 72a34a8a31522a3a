import { fromAscii, readAscii, toDataView } from "@/lib/bytes";

import { keepOnlyOrientation } from "./exif";

const MARKER = { start: 0xd8, end: 0xd9, scan: 0xda, exif: 0xe1, firstApp: 0xe0 };
const EXIF_PREFIX = "Exif\0\0";

/** The application segments that affect how the pixels look, by marker. */
const KEPT_PREFIXES: Record<number, string> = {
  0xe0: "JFIF\0",
  0xe2: "ICC_PROFILE\0",
  0xee: "Adobe",
};

/** Skips padding, escaped data bytes and restart markers. Gives the file's length if none is left. */
function findMarker(bytes: Uint8Array, from: number): number {
  for (let at = bytes.indexOf(0xff, from); at >= 0; at = bytes.indexOf(0xff, at + 1)) {
    const code = bytes[at + 1] ?? 0;
    if (code >= 0xc0 && code !== 0xff && (code < 0xd0 || code > 0xd7)) return at;
  }
  return bytes.length;
}

function cleanSegment(marker: number, segment: Uint8Array): Uint8Array[] {
  if (marker < MARKER.firstApp) return [segment];
  const startsWith = (prefix: string): boolean => readAscii(segment, 4, prefix.length) === prefix;
  if (marker === MARKER.exif && startsWith(EXIF_PREFIX)) {
    const tiff = keepOnlyOrientation(segment.subarray(4 + EXIF_PREFIX.length));
    const length = 2 + EXIF_PREFIX.length + tiff.length;
    return [Uint8Array.of(0xff, marker, 0, length), fromAscii(EXIF_PREFIX), tiff];
  }
  const prefix = KEPT_PREFIXES[marker];
  return prefix && startsWith(prefix) ? [segment] : [];
}

/**
 * Stops at the image's end, since phones append further images and videos with their own location.
 * An image with no end is refused, because its pixels cannot be told from what follows.
 */
export function stripJpegMetadata(bytes: Uint8Array): Uint8Array[] {
  const view = toDataView(bytes);
  const parts = [bytes.subarray(0, 2)];
  let hasPixels = false;
  for (let at = findMarker(bytes, 2); bytes[at + 1] !== MARKER.end;) {
    const marker = bytes[at + 1];
    if (marker === undefined || marker === MARKER.start) throw new Error("The JPEG has no end.");
    const end = at + 2 + view.getUint16(at + 2);
    const next = findMarker(bytes, end);
    hasPixels ||= marker === MARKER.scan;
    parts.push(...cleanSegment(marker, bytes.subarray(at, marker === MARKER.scan ? next : end)));
    at = next;
  }
  if (!hasPixels) throw new Error("The JPEG has no image data.");
  return [...parts, Uint8Array.of(0xff, MARKER.end)];
}
