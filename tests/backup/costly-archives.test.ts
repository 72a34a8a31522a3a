import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { deflateRawSync } from "node:zlib";

import { Inflate, strToU8, unzipSync, zipSync } from "fflate";

import { openZipEntry } from "@/services/backup/zip-entry";
import { backUp, restore } from "@tests/support/backups";
import { readArchive } from "@tests/support/fixture-files";
import { createRandom } from "@tests/support/random";
import { pdfBytes } from "@tests/support/samples";
import { contentsOf, household, launchStore, relaunch, storedPaths } from "@tests/support/store";
import { unzip } from "@tests/support/unzip";

const plain = unzipSync(readArchive("plain.zip"));
const plainText = Buffer.from(plain["manifest.json"]).toString();

/** The plain archive, with a field of its manifest replaced by raw JSON. */
const withField = (name: string, json: string) =>
  zipSync({
    ...plain,
    "manifest.json": strToU8(plainText.replace(/}\s*$/, `,"${name}":${json}}`)),
  });

const listOf = (item: string, count: number) => `[${`${item},`.repeat(count)}${item}]`;
/** Accents in an order that takes quadratic time to normalise. */
const ACCENTS = `a${"\u0301".repeat(500_000)}${"\u0316".repeat(500_000)}`;
const withVehicleField = (name: string, value: string) => {
  const { vehicles } = JSON.parse(plainText);
  return withField("vehicles", JSON.stringify(vehicles.with(0, { ...vehicles[0], [name]: value })));
};
const nested = (depth: number) => "[".repeat(depth) + "]".repeat(depth);

test("small archives that are costly to read are answered without a JIT in a 256 MB heap", () => {
  const cases: [Uint8Array, RegExp][] = [
    [readArchive("many-empty-rows.zip"), /^Not valid: .*mistake in \w+ 1,/],
    [readArchive("one-entry-many-records.zip"), /^Restored without 4000 files/],
    [withField("vehicles", listOf("{}", 2_700_000)), /^Not valid: .*more records than/],
    [withField("files", listOf("0", 4_000_000)), /^Not valid: .*mistake in file 1/],
    [withField("extra", nested(4_000_000)), /^Not valid: .*more records than/],
    [withField("formatVersion", nested(100_000)), /^Not valid: Its format version is unknown/],
    [withField("settings", nested(100_000)), /^Not valid: .*mistake in settings/],
    [withField("leftOut", listOf("0", 4_000_000)), /^Restored without 0 files/],
    [withField("extra", JSON.stringify('\\"[{'.repeat(600_000))), /^Restored without 0 files/],
    [withVehicleField("photoPath", ACCENTS), /^Restored without 1 files/],
    [withVehicleField("plate", ACCENTS), /^Not valid: .*vehicle 1, plate/],
  ];
  const folder = mkdtempSync(join(tmpdir(), "archives-"));
  try {
    const script = join(folder, "restore.cjs");
    execFileSync("node_modules/.bin/esbuild", [
      "tests/support/restore-command.ts",
      ...["--bundle", "--platform=node", "--alias:fflate=fflate/browser", "--log-level=error"],
      `--outfile=${script}`,
    ]);
    const paths = cases.map(([archive], index) => {
      writeFileSync(join(folder, `${index}.zip`), archive);
      return join(folder, `${index}.zip`);
    });
    const flags = ["--jitless", "--no-expose-wasm", "--max-old-space-size=256"];
    const output = execFileSync(process.execPath, [...flags, script, ...paths], {
      encoding: "utf8",
      timeout: 100_000,
    });
    expect(output.trim().split("\n")).toEqual(
      cases.map(([, answer]) => expect.stringMatching(answer)),
    );
  } finally {
    rmSync(folder, { recursive: true });
  }
});

test("an entry that many records name is inflated once, and barely past its declared size", async () => {
  const push = jest.spyOn(Inflate.prototype, "push");
  await restore(await launchStore(), readArchive("one-entry-many-records.zip"));
  // The manifest has an inflater too.
  const inflaters = [...new Set(push.mock.contexts)];
  const fed = push.mock.calls.filter((_, index) => push.mock.contexts[index] === inflaters.at(-1));
  push.mockRestore();
  expect(inflaters.length).toBeLessThan(5);
  expect(fed.reduce((sum, [bytes]) => sum + bytes.length, 0)).toBeLessThan(1_000);
});

test("a file that two records share is stored and backed up once, and outlives either", async () => {
  const { attachments } = JSON.parse(plainText);
  const { filePath, sizeBytes, kind } = attachments[0];
  Object.assign(attachments[2], { filePath, sizeBytes, kind });
  const store = await launchStore();
  expect(await restore(store, withField("attachments", JSON.stringify(attachments)))).toEqual([]);
  expect(storedPaths(store, "documents/data")).toHaveLength(3);

  const archive = await backUp(store);
  expect(Object.keys(await unzip(archive))).toHaveLength(4);
  const other = await launchStore();
  await restore(other, archive);
  expect(contentsOf(other)).toEqual(contentsOf(store));

  await other.records.removeDeadline(household(other).attachments[0].deadlineId);
  expect(contentsOf(await relaunch(other)).attachments.at(-1).filePath).toBe(
    Buffer.from(plain[filePath]).toString("base64"),
  );
});

test("an entry that runs into the next one is damaged", async () => {
  const archive = Buffer.from(zipSync(plain));
  const sizeAt = archive.lastIndexOf("attachments/1.pdf") - 46 + 20;
  archive.writeUInt32LE(archive.readUInt32LE(sizeAt) + 40, sizeAt);
  expect(await restore(await launchStore(), archive)).toMatchObject([{ cause: "damaged" }]);
});

test("compressed data may refer back into an uncompressed block", async () => {
  const start = Buffer.concat([pdfBytes(), createRandom(1).bytes(40_000)]);
  const repeat = start.subarray(-20_000);
  const header = Buffer.of(0, start.length, start.length >> 8, ~start.length, ~start.length >> 8);
  const data = Buffer.concat([header, start, deflateRawSync(repeat, { dictionary: start })]);
  const bytes = Buffer.concat([Buffer.from("PK\x03\x04"), Buffer.alloc(26), data]);
  const nextChunk = await openZipEntry(
    { size: bytes.length, read: async (at, length) => bytes.subarray(at, at + length) } as never,
    {
      ...{ rawName: new Uint8Array(0), method: 8, headerOffset: 0, endOffset: bytes.length },
      ...{ compressedSize: data.length, size: start.length + repeat.length },
    } as never,
  );
  const chunks = [];
  for (let chunk = await nextChunk(); chunk; chunk = await nextChunk()) chunks.push(chunk);
  expect(Buffer.concat(chunks).equals(Buffer.concat([start, repeat]))).toBe(true);
});
