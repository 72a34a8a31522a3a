import { fromAscii, readAscii, toDataView } from "@/lib/bytes";

const ORIENTATION_TAG = 0x0112;
const UPRIGHT = 1;
const ENTRY_BYTES = 12;

function readOrientation(tiff: Uint8Array): number {
  if (tiff.length < 8) return UPRIGHT;
  const view = toDataView(tiff);
  const isLittleEndian = readAscii(tiff, 0, 2) === "II";
  const first = view.getUint32(4, isLittleEndian) + 2;
  const count = first <= tiff.length ? view.getUint16(first - 2, isLittleEndian) : 0;
  const end = Math.min(first + count * ENTRY_BYTES, tiff.length);
  for (let at = first; at + ENTRY_BYTES <= end; at += ENTRY_BYTES) {
    if (view.getUint16(at, isLittleEndian) === ORIENTATION_TAG) {
      return view.getUint16(at + 8, isLittleEndian);
    }
  }
  return UPRIGHT;
}

/** New Exif data with nothing but the orientation of the old, without which a photo lies on its side. */
export function keepOnlyOrientation(tiff: Uint8Array): Uint8Array {
  const header = "MM\0*\0\0\0\x08";
  const oneEntry = `\0\x01\x01\x12\0\x03\0\0\0\x01\0${String.fromCharCode(readOrientation(tiff))}\0\0`;
  return fromAscii(`${header}${oneEntry}\0\0\0\0`);
}
