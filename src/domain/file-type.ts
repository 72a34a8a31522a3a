import { readAscii } from "@/lib/bytes";
import { FILE_TYPES, type FileExtension } from "@/registry/file-types";

/** A PDF's header may stand anywhere in its first kilobyte. */
export const SIGNATURE_BYTES = 1024;

const HEIC_BRANDS = /heic|heix|heim|heis|hevc|hevx/;

/** Pickers misreport names and types, so only a file's first bytes say what it is. */
export function detectFileExtension(start: Uint8Array): FileExtension | null {
  const text = readAscii(start, 0, SIGNATURE_BYTES);
  if (text.startsWith("\xff\xd8\xff")) return "jpg";
  if (text.startsWith("\x89PNG\r\n\x1a\n")) return "png";
  if (text.startsWith("ftyp", 4) && HEIC_BRANDS.test(text.slice(8, start[3]))) return "heic";
  // A zip can hold an uncompressed PDF within that first kilobyte.
  return text.includes("%PDF-") && !text.startsWith("PK") ? "pdf" : null;
}

/** The app names each stored file after its content, so the extension can be trusted. */
export function getFileExtension(path: string): string {
  return path.slice(path.lastIndexOf(".") + 1);
}

export function getMimeType(path: string): string {
  const extension = getFileExtension(path);
  return extension in FILE_TYPES
    ? FILE_TYPES[extension as FileExtension].mimeType
    : "application/octet-stream";
}

/** The identifier of PKCS #7 signed data, which follows the length at the start of a .p7m file. */
const SIGNED_DATA = "\x06\x09\x2a\x86\x48\x86\xf7\x0d\x01\x07\x02";

/** Whether a PDF lies inside a signature's envelope, which may cut it into pieces. */
export function isSignedEnvelope(start: Uint8Array): boolean {
  return start[0] === 0x30 && readAscii(start, 0, 20).includes(SIGNED_DATA);
}
