// Has three zip programs test a backup that the app wrote. Each fails on a bad header or checksum.
import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { backUp } from "@tests/support/backups";
import { createRandom } from "@tests/support/random";
import { pdfBytes } from "@tests/support/samples";
import { addVehicleWithFiles, launchStore } from "@tests/support/store";

const READERS = [
  ["unzip", "-tq"],
  ["python3", "-c", "import sys, zipfile; sys.exit(zipfile.ZipFile(sys.argv[1]).testzip())"],
  ["7zz", "t"],
];

async function main() {
  const store = await launchStore();
  const nestedZip = await backUp(store);
  await addVehicleWithFiles(
    store,
    "TÖLAB123",
    Buffer.concat([pdfBytes(), nestedZip, createRandom(1).bytes(3_000_000)]),
  );
  const folder = mkdtempSync(join(tmpdir(), "zip-tools-"));
  const archive = join(folder, "backup.zip");
  writeFileSync(archive, await backUp(store));
  for (const [program, ...options] of READERS) {
    const report = execFileSync(program, [...options, archive], { encoding: "utf8" });
    if (/warning|errors?:/i.test(report)) throw new Error(report);
    console.log(`${program} accepts the backup.`);
  }
  rmSync(folder, { recursive: true });
}

void main();
