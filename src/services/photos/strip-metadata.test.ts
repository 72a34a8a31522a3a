import { crc32 } from "node:zlib";

import * as fc from "fast-check";

import { readFixture } from "@tests/support/fixture-files";

import { stripMetadata } from "./strip-metadata";

// Each tagged photo lies on its side, and names this place in its Exif, XMP, IPTC and comments.
const PLACE = "Hometown";
const TAGGED = ["tagged.jpg", "tagged.png", "tagged.heic"];
const ONLY_ROTATED = Buffer.from("4d4d002a00000008000101120003000000010006000000000000", "hex");

const strip = (bytes: Uint8Array) => Buffer.concat(stripMetadata(bytes));
const box = (type: string, body: string) =>
  Buffer.from(`\0\0\0${String.fromCharCode(8 + body.length)}${type}${body}`, "latin1");

const PIXELS: Record<string, (photo: Buffer) => Buffer> = {
  "tagged.jpg": (photo) => photo.subarray(photo.indexOf("ffdb", "hex")),
  "tagged.png": (photo) => photo.subarray(photo.indexOf("IDAT") - 4),
  "tagged.heic": (photo) => photo.subarray(0xe77),
};

test.each(TAGGED)("%s loses its place, and keeps its pixels and orientation", (name) => {
  const photo = readFixture(name);
  const clean = strip(photo);
  const findTraces = (bytes: Buffer) =>
    [PLACE, "GPSLatitude", Buffer.from("88250004", "hex")].map((trace) => bytes.includes(trace));
  expect([findTraces(photo), findTraces(clean)]).toEqual([
    [true, true, true],
    [false, false, false],
  ]);
  expect(clean.includes(ONLY_ROTATED)).toBe(true);
  expect(clean.subarray(-PIXELS[name](photo).length)).toEqual(PIXELS[name](photo));
  expect(photo).toEqual(readFixture(name));
});

test("a JPEG with little-endian Exif before its other segments loses its position", () => {
  const photo = readFixture("with-location.jpg");
  const gpsPointer = Buffer.from("25880400", "hex");
  expect([photo.includes(gpsPointer), strip(photo).includes(gpsPointer)]).toEqual([true, false]);
});

test("a PNG's new chunk has a right checksum, and transparency stays", () => {
  const clean = strip(readFixture("tagged.png"));
  const start = clean.indexOf("eXIf");
  const end = start + 4 + clean.readUInt32BE(start - 4);
  expect(clean.readUInt32BE(end)).toBe(crc32(clean.subarray(start, end)));
  expect(strip(readFixture("transparent.png"))).toEqual(readFixture("transparent.png"));
});

test("a HEIC keeps its structure, so that every offset still holds", () => {
  const photo = readFixture("tagged.heic");
  const dataStart = photo.indexOf("mdat") + 4;
  expect(strip(photo).subarray(0, dataStart)).toEqual(photo.subarray(0, dataStart));
  expect(strip(photo)).toHaveLength(photo.length);
});

test("a HEIC loses its description and its names, and keeps its turn and colours", () => {
  const photo = readFixture("described.heic");
  const findAll = (bytes: Buffer) =>
    bytes.toString("latin1").match(/Hometown|udes|hvcC|colr|ispe|irot/g);
  expect(findAll(photo)).toEqual([PLACE, PLACE, "hvcC", "ispe", "udes", PLACE, "colr", "irot"]);
  const clean = strip(photo);
  expect(findAll(clean)).toEqual(["hvcC", "ispe", "colr", "irot"]);
  const links = clean.indexOf("ipma") + 15;
  expect([...clean.subarray(links, links + 6)]).toEqual([0x81, 2, 0x83, 0, 5, 0x86]);
});

test.each(TAGGED)("what a phone appends to %s does not leave", (name) => {
  for (const trailer of [readFixture("tagged.jpg"), box("mpvd", PLACE), box("mdat", PLACE)]) {
    expect(strip(Buffer.concat([readFixture(name), trailer])).includes(PLACE)).toBe(false);
  }
});

test("a JPEG with no end is refused, whatever follows it", () => {
  const photo = readFixture("tagged.jpg");
  for (const trailer of [photo, box("mpvd", PLACE)]) {
    expect(() => strip(Buffer.concat([photo.subarray(0, -2), trailer]))).toThrow(
      "cannot be removed",
    );
  }
});

test.each(TAGGED)("%s, cut anywhere, leaves clean or not at all", (name) => {
  const photo = readFixture(name);
  const outcomes = new Set<string>();
  fc.assert(
    fc.property(fc.integer({ min: 0, max: photo.length }), (length) => {
      try {
        outcomes.add(strip(photo.subarray(0, length)).includes(PLACE) ? "leaked" : "clean");
      } catch (error) {
        outcomes.add(error.message.includes("cannot be removed") ? "refused" : error.message);
      }
    }),
    { seed: 1, numRuns: 200, examples: [[photo.length]] },
  );
  expect([...outcomes].sort()).toEqual(["clean", "refused"]);
});
