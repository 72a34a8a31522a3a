import { detectFileExtension } from "@/domain/file-type";
import { readFixture } from "@tests/support/fixture-files";
import { createRandom } from "@tests/support/random";

import { isWholeFile } from "./whole-file";

function isAccepted(...parts: (Uint8Array | string)[]) {
  const bytes = Buffer.concat(parts.map((part) => Buffer.from(part)));
  const extension = detectFileExtension(bytes);
  return extension !== null && isWholeFile(bytes, extension);
}

// The number is how many of its last bytes a file can lose with no harm to what it shows.
describe.each([
  ["tagged.jpg", 0],
  ["with-location.jpg", 0],
  ["tagged.png", 4],
  ["tagged.heic", 0],
  ["japanese.pdf", "\n000\n%%EOF\n".length],
  ["policy.pdf.p7m", 0],
])("%s", (name, spare) => {
  const file = readFixture(name);

  test("is refused wherever it is cut", () => {
    const lengths = Array.from({ length: file.length - spare }, (_, length) => length);
    expect(lengths.filter((length) => isAccepted(file.subarray(0, length)))).toEqual([]);
  });

  test("is accepted whole, whatever follows it", () => {
    const trailers = ["", "\r\n", Buffer.alloc(9_000), createRandom(1).bytes(50_000)];
    expect(trailers.filter((trailer) => !isAccepted(file, trailer))).toEqual([]);
  });
});

test("the end of a JPEG's thumbnail is not the end of the photo", () => {
  const photo = readFixture("with-location.jpg");
  const header = Buffer.from("ffd8ffe10000", "hex");
  header.writeUInt16BE(2 + photo.length, 4);
  expect(isAccepted(header, photo, photo.subarray(2))).toBe(true);
  expect(isAccepted(header, photo, photo.subarray(2, -5))).toBe(false);
});

test("a panorama with no end marker is whole if its maker's trailer is", () => {
  expect(isAccepted(readFixture("tagged.jpg").subarray(0, -2), "SEFH\0\0\0\0SEFT")).toBe(true);
});

test.each([
  ["only starts like one", "%PDF-1.4\n<html>Please sign in</html>"],
  ["has no object", "%PDF-1.4\n%%EOF"],
  ["is cut after its early end mark", "%PDF-1.4\n1 0 obj endobj startxref 0 %%EOF 2 0 obj stream"],
])("a PDF that %s is refused", (_case, text) => {
  expect(isAccepted(text)).toBe(false);
});

test("a PDF's end is found across the pieces of the search", () => {
  const paddings = Array.from({ length: 20 }, (_, more) => Buffer.alloc(4_085 + more));
  expect(paddings.filter((padding) => !isAccepted("%PDF-1.4 endobj %%EOF", padding))).toEqual([]);
});
