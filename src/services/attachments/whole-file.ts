import { isSignedEnvelope } from "@/domain/file-type";
import { readAscii } from "@/lib/bytes";
import type { FileExtension } from "@/registry/file-types";
import { isWholeHeic } from "@/services/photos/heic";
import { stripJpegMetadata } from "@/services/photos/jpeg";
import { stripPngMetadata } from "@/services/photos/png";

const PDF_ENDS = ["%%EOF", "startxref"];
const PDF_MARKS = new RegExp(`${PDF_ENDS.join("|")}|endobj| 0 obj`, "g");
const LONGEST_MARK = "startxref".length;
const SEARCH_BYTES = 4096;

/** A PDF's object and end marks, from the last backwards. */
function* findPdfMarks(bytes: Uint8Array): Generator<string> {
  for (let end = bytes.length; end > 0; end -= SEARCH_BYTES) {
    const start = Math.max(0, end - SEARCH_BYTES);
    yield* (readAscii(bytes, start, end - start + LONGEST_MARK).match(PDF_MARKS) ?? []).reverse();
  }
}

/** Each part of an envelope gives its length, or stays open until a part with the tag zero. */
function isWholeEnvelope(bytes: Uint8Array): boolean {
  for (let at = 0, open = 0; at + 2 <= bytes.length;) {
    const [tag, length = 0] = bytes.subarray(at, (at += 2));
    const digits = length < 0x80 ? [length] : [...bytes.subarray(at, (at += length - 0x80))];
    at += digits.reduce((sum, digit) => sum * 256 + digit, 0);
    if (length === 0x80) open++;
    if (tag === 0) open--;
    if (open === 0) return at <= bytes.length;
  }
  return false;
}

/** A PDF made for the web has an end mark near its start too, so one must follow the last object. */
function isWholePdf(bytes: Uint8Array): boolean {
  if (isSignedEnvelope(bytes) && !isWholeEnvelope(bytes)) return false;
  let hasEnd = false;
  for (const mark of findPdfMarks(bytes)) {
    if (!PDF_ENDS.includes(mark)) return hasEnd;
    hasEnd = true;
  }
  return false;
}

function reachesEnd(walk: (bytes: Uint8Array) => unknown, bytes: Uint8Array): boolean {
  try {
    walk(bytes);
    return true;
  } catch {
    return false;
  }
}

/** Samsung's panoramas can lack the end marker. The trailer after them shows that nothing was cut. */
const endsAsSamsung = (bytes: Uint8Array): boolean =>
  readAscii(bytes, bytes.length - 4, 4) === "SEFT";

const CHECKS: Record<FileExtension, (bytes: Uint8Array) => boolean> = {
  jpg: (bytes) => endsAsSamsung(bytes) || reachesEnd(stripJpegMetadata, bytes),
  png: (bytes) => reachesEnd(stripPngMetadata, bytes),
  heic: isWholeHeic,
  pdf: isWholePdf,
};

/** Whether a file reaches its format's end. Anything may follow that, as a phone's motion clip does. */
export function isWholeFile(bytes: Uint8Array, extension: FileExtension): boolean {
  return CHECKS[extension](bytes);
}
