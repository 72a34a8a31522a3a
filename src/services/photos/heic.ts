import { fromAscii, readAscii, toDataView } from "@/lib/bytes";

import { keepOnlyOrientation } from "./exif";

// A HEIC file finds its parts by offset, so nothing can be cut out. The clean copy starts as zeros
// of the same length, and gets only the file's structure and its pixels.

interface Range {
  start: number;
  end: number;
}

interface Box extends Range {
  type: string;
  /** Where the content starts, after the header. */
  body: number;
}

const STRUCTURE_BOXES = ["ftyp", "hdlr", "dinf", "pitm", "iinf", "iloc", "iref", "ipma", "grpl"];
/** How an image is decoded, sized, cropped, turned and coloured. Others, such as `udes`, hold free text. */
const PIXEL_PROPERTIES =
  "hvcC lhvC oinf tols lsel ispe pixi pasp clap irot imir iscl rloc auxC colr clli mdcv cclv amve reve ndwt".split(
    " ",
  );
const CONTAINER_BOXES = ["meta", "iprp", "ipco", "mdat", "idat"];
const IMAGE_ITEMS = ["hvc1", "grid", "iden", "iovl", "tmap"];
const EMPTY_XMP = fromAscii('<x:xmpmeta xmlns:x="adobe:ns:meta/"></x:xmpmeta>');
/** The version and flags that some boxes start with. */
const VERSION_BYTES = 4;
const HANDLER_NAME_OFFSET = 24;
const SPACE = 0x20;

/** Gives a function that reads the next big-endian number of so many bytes. */
function createReader(bytes: Uint8Array, offset: number): (size: number) => number {
  const view = toDataView(bytes);
  return (size) => {
    let value = 0;
    for (let count = 0; count < size; count++) value = value * 256 + view.getUint8(offset++);
    return value;
  };
}

/** Stops at whatever is not a box, such as a maker's trailer. */
function listBoxes(bytes: Uint8Array, { start, end }: Range): Box[] {
  const boxes: Box[] = [];
  for (let at = start; at + 8 <= end;) {
    const shortSize = createReader(bytes, at)(4);
    const body = at + (shortSize === 1 ? 16 : 8);
    if (body > end) break;
    const size = shortSize === 1 ? createReader(bytes, at + 8)(8) : shortSize || end - at;
    if (at + size < body || at + size > end) break;
    boxes.push({ type: readAscii(bytes, at + 4, 4), start: at, body, end: at + size });
    at += size;
  }
  return boxes;
}

const listChildren = (bytes: Uint8Array, boxes: readonly Box[], type: string): Box[] =>
  boxes.flatMap((box) => (box.type === type ? listBoxes(bytes, { ...box, start: box.body }) : []));

/** A file that is cut off lacks its structure or its data, or ends inside one of them. */
export function isWholeHeic(bytes: Uint8Array): boolean {
  const top = listBoxes(bytes, { start: 0, end: bytes.length });
  const unfinished = readAscii(bytes, (top.at(-1)?.end ?? 0) + 4, 4);
  return ["meta", "mdat"].every(
    (needed) => needed !== unfinished && top.some(({ type }) => type === needed),
  );
}

function requireBox(boxes: readonly Box[], type: string): Box {
  const box = boxes.find((candidate) => candidate.type === type);
  if (!box) throw new Error(`The HEIC file has no ${type} box.`);
  return box;
}

function readItemInfos(bytes: Uint8Array, iinf: Box): Map<number, { type: string; name: Range }> {
  const start = iinf.body + VERSION_BYTES + (bytes[iinf.body] === 0 ? 2 : 4);
  return new Map(
    listBoxes(bytes, { start, end: iinf.end }).map(({ body, end }) => {
      const idSize = bytes[body] === 3 ? 4 : 2;
      const id = createReader(bytes, body + VERSION_BYTES)(idSize);
      const typeAt = body + VERSION_BYTES + idSize + 2;
      return [id, { type: readAscii(bytes, typeAt, 4), name: { start: typeAt + 4, end } }];
    }),
  );
}

/** Where each item's bytes lie in the file. */
function readItemRanges(bytes: Uint8Array, meta: readonly Box[]): (Range & { id: number })[] {
  const iloc = requireBox(meta, "iloc");
  const read = createReader(bytes.subarray(0, iloc.end), iloc.body);
  const version = read(VERSION_BYTES) >>> 24;
  const sizes = read(2);
  const [offsetSize, lengthSize, baseSize] = [sizes >> 12, (sizes >> 8) & 15, (sizes >> 4) & 15];
  const indexSize = version === 0 ? 0 : sizes & 15;
  const idSize = version === 2 ? 4 : 2;
  const ranges = [];
  for (let items = read(idSize); items > 0; items--) {
    const id = read(idSize);
    const method = version === 0 ? 0 : read(2) & 15;
    const isInOtherFile = read(2) !== 0;
    if (method > 1 || isInOtherFile) throw new Error("The HEIC file stores an item indirectly.");
    const base = read(baseSize) + (method === 1 ? requireBox(meta, "idat").body : 0);
    for (let extents = read(2); extents > 0; extents--) {
      read(indexSize);
      const start = base + read(offsetSize);
      const end = start + read(lengthSize);
      // A length of zero means the rest of the file, metadata included.
      if (end === start || end > bytes.length) throw new Error("A HEIC item has no clear end.");
      ranges.push({ id, start, end });
    }
  }
  return ranges;
}

/** Items name their properties by position, so a dropped one keeps its place and loses its links. */
function unlinkDroppedProperties(clean: Uint8Array, ipma: Box, properties: readonly Box[]): void {
  const content = clean.subarray(ipma.body, ipma.end);
  const idSize = content[0] === 0 ? 2 : 4;
  const linkSize = (content[3] ?? 0) & 1 ? 2 : 1;
  for (let at = VERSION_BYTES + 4; at < content.length;) {
    let links = createReader(content, at + idSize)(1);
    for (at += idSize + 1; links > 0; links--, at += linkSize) {
      // The top bit says whether the property is essential.
      const position = createReader(content, at)(linkSize) % 2 ** (8 * linkSize - 1);
      const isKept = PIXEL_PROPERTIES.includes(properties[position - 1]?.type ?? "");
      if (!isKept) content.fill(0, at, at + linkSize);
    }
  }
}

/** A name runs up to a zero, or to the end of its box. */
function blankName(clean: Uint8Array, { start, end }: Range): void {
  for (let at = start; at < end && clean[at] !== 0; at++) clean[at] = SPACE;
}

/** A HEIC file's Exif item starts with the offset of its data. */
function cleanExifItem(item: Uint8Array): Uint8Array {
  const tiff = keepOnlyOrientation(item.subarray(4 + toDataView(item).getUint32(0)));
  return Uint8Array.of(0, 0, 0, 0, ...tiff).subarray(0, item.length);
}

export function stripHeicMetadata(bytes: Uint8Array): Uint8Array[] {
  const top = listBoxes(bytes, { start: 0, end: bytes.length });
  const { body, end: metaEnd } = requireBox(top, "meta");
  const meta = listBoxes(bytes, { start: body + VERSION_BYTES, end: metaEnd });
  const iprp = listChildren(bytes, meta, "iprp");
  const properties = listChildren(bytes, iprp, "ipco");
  const infos = readItemInfos(bytes, requireBox(meta, "iinf"));
  const items = readItemRanges(bytes, meta).map((range) => ({
    ...range,
    type: infos.get(range.id)?.type ?? "",
  }));
  const images = items.filter(({ type }) => IMAGE_ITEMS.includes(type));
  if (images.length === 0) throw new Error("The HEIC file has no image.");

  const clean = new Uint8Array(bytes.length);
  const keep = (start: number, end: number): void => clean.set(bytes.subarray(start, end), start);
  for (const box of [...top, ...meta, ...iprp, ...properties]) {
    const isKept = STRUCTURE_BOXES.includes(box.type) || PIXEL_PROPERTIES.includes(box.type);
    keep(box.start, isKept ? box.end : box.body);
    if (!isKept && !CONTAINER_BOXES.includes(box.type)) clean.set(fromAscii("free"), box.start + 4);
    if (box.type === "ipma") unlinkDroppedProperties(clean, box, properties);
    if (box.type === "hdlr") blankName(clean, { ...box, start: box.body + HANDLER_NAME_OFFSET });
  }
  for (const { name } of infos.values()) blankName(clean, name);
  for (const { start, end } of images) keep(start, end);
  for (const { type, start, end } of items) {
    if (type === "Exif") clean.set(cleanExifItem(bytes.subarray(start, end)), start);
    if (type === "mime")
      clean.fill(SPACE, start, end).set(EMPTY_XMP.subarray(0, end - start), start);
  }
  const length = Math.max(...[...top.slice(-1), ...items].map(({ end }) => end));
  return [clean.subarray(0, length)];
}
