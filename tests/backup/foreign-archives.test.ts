import { strToU8, unzipSync, zipSync } from "fflate";

import { InvalidBackupError } from "@/services/backup/job";
import expected from "@tests/fixtures/backups/expected.json";
import { restore } from "@tests/support/backups";
import { readArchive } from "@tests/support/fixture-files";
import { createRandom } from "@tests/support/random";
import { pdfBytes } from "@tests/support/samples";
import {
  addVehicleWithFiles,
  contentsOf,
  household,
  launchStore,
  storedPaths,
} from "@tests/support/store";

const plain = unzipSync(readArchive("plain.zip"));
const plainManifest = () => JSON.parse(Buffer.from(plain["manifest.json"]).toString());
const casesThat = (outcome: string) => expected.cases.filter((entry) => entry.outcome === outcome);

/** The plain archive with changes to its manifest and files. */
function edited(change: (manifest) => void, files = {}) {
  const manifest = plainManifest();
  change(manifest);
  return zipSync({ ...plain, ...files, "manifest.json": strToU8(JSON.stringify(manifest)) });
}

/** Overwrites the size that the central directory declares for an entry. */
function declaring(archive: Uint8Array, name: string, size: number) {
  const bytes = Buffer.from(archive);
  bytes.writeUInt32LE(size, bytes.lastIndexOf(name) - 46 + 24);
  return bytes;
}

async function refusalOf(archive: Uint8Array) {
  const store = await launchStore();
  await addVehicleWithFiles(store, "ZZ999");
  const [contents, paths] = [contentsOf(store), storedPaths(store, "documents/")];
  const error = await restore(store, archive).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(InvalidBackupError);
  expect(contentsOf(store)).toEqual(contents);
  expect([...storedPaths(store, "documents/"), ...storedPaths(store, "cache/")]).toEqual(paths);
  return error.message;
}

test.each(casesThat("restores"))("$file restores: $why", async ({ file }) => {
  const store = await launchStore();
  expect(await restore(store, readArchive(file))).toEqual([]);
  const { vehicles, deadlines, attachments, settings } = plainManifest();
  const base64 = (path: string) => path && Buffer.from(plain[path]).toString("base64");
  expect(contentsOf(store)).toMatchObject({
    vehicles: vehicles.map((vehicle) => ({ ...vehicle, photoPath: base64(vehicle.photoPath) })),
    deadlines,
    attachments: attachments.map((attachment) => ({
      ...attachment,
      filePath: base64(attachment.filePath),
    })),
    settings,
  });
});

const PROBLEMS = {
  "damaged-file.zip": {
    label: "scan.pdf (Insurance · AB123CD)",
    cause: "damaged",
    path: "attachments/1.pdf",
  },
  "missing-file.zip": {
    label: "Prüfung è.png (Maintenance · TÖLAB123)",
    cause: "missing",
    path: "attachments/3.png",
  },
};

test.each(Object.keys(PROBLEMS))("%s restores but for one file", async (file) => {
  const store = await launchStore();
  expect(await restore(store, readArchive(file))).toEqual([PROBLEMS[file]]);
  expect(household(store).attachments).toHaveLength(2);
  expect(storedPaths(store, "documents/data")).toHaveLength(3);
});

const CAUSES = {
  "holiday.zip": "has no manifest.json",
  "other-app.zip": "not made by this app",
  "newer-version.zip": "Update the app",
  "cut-short.zip": "cut short",
  "empty.zip": "is empty",
  "password.zip": "password-protected",
  "orphan-deadline.zip": "belongs to no vehicle",
  "duplicate-plate.zip": "share the plate AB123CD",
  "impossible-date.zip": "dueDate: Not a real date",
  "zip-in-a-zip.zip": "Unpack it once",
  "many-empty-rows.zip": "mistake in",
  "path-outside.zip": "outside the archive",
};

test.each(casesThat("Not a valid backup"))("$file is refused: $why", async ({ file }) => {
  expect(await refusalOf(readArchive(file))).toContain(CAUSES[file]);
});

test.each([
  ["is not a zip", () => pdfBytes(), "not a zip archive"],
  [
    "repeats an id",
    () => edited(({ deadlines }) => (deadlines[2].id = deadlines[1].id)),
    "share an id",
  ],
  [
    "has a stray attachment",
    () => edited(({ deadlines }) => deadlines.pop()),
    "belongs to no deadline",
  ],
  [
    "has an absolute path",
    () => edited(({ vehicles }) => (vehicles[0].photoPath = "/etc/x.png")),
    "outside the archive",
  ],
  [
    "has a completed deadline with no date",
    () => edited(({ deadlines }) => (deadlines[0].completedAt = null)),
    "disagree",
  ],
  [
    "has a manifest in another encoding",
    () => zipSync({ "manifest.json": Buffer.from(JSON.stringify(plainManifest()), "latin1") }),
    "not in UTF-8",
  ],
  [
    "has a trailing comma in its manifest",
    () => zipSync({ "manifest.json": Buffer.from('{"formatVersion":1,}') }),
    "not valid JSON",
  ],
  [
    "lacks a field",
    () => edited(({ deadlines }) => delete deadlines[0].notes),
    "deadline 1, notes: It is missing.",
  ],
  [
    "has a reading on no real day",
    () => edited(({ vehicles }) => (vehicles[0].readings = [{ day: "2027-02-30", km: 1 }])),
    "vehicle 1, readings, item 1, day: Not a real date",
  ],
  ["holds two backups", () => zipSync({ a: plain, b: plain }), "several backups"],
  [
    "has a manifest over 8 MB",
    () => declaring(readArchive("plain.zip"), "manifest.json", 8 * 2 ** 20 + 1),
    "larger than 8 MB",
  ],
  [
    "has a manifest that inflates past its size",
    () => declaring(readArchive("plain.zip"), "manifest.json", 100),
    "manifest.json is damaged",
  ],
  [
    "has a file over 20 MB",
    () => declaring(readArchive("plain.zip"), "attachments/1.pdf", 20 * 2 ** 20 + 1),
    "scan.pdf (Insurance · AB123CD) is larger than 20 MB",
  ],
  [
    "has over 50,000 entries",
    () => {
      const bytes = Buffer.from(readArchive("plain.zip"));
      bytes.writeUInt16LE(50_001, bytes.length - 12);
      return bytes;
    },
    "more than 50,000 files",
  ],
  [
    "has more records than the store holds",
    () =>
      edited(({ deadlines }) => {
        for (let index = 0; index < 900; index++)
          deadlines.push({
            ...deadlines[2],
            id: `${String(index).padStart(8, "0")}${deadlines[2].id.slice(8)}`,
            notes: "x".repeat(2_000),
          });
      }),
    "pass the app's limit",
  ],
])("an archive that %s is refused", async (_name, make, cause) => {
  expect(await refusalOf(make())).toContain(cause);
});

test("instants restore as other programs write them", async () => {
  const store = await launchStore();
  await restore(
    store,
    edited(({ vehicles }) => (vehicles[0].createdAt = "2027-01-02 11:00:00+0100")),
  );
  expect(household(store).vehicles[0].createdAt).toBe("2027-01-02T11:00:00+01:00");
});

test("a file that inflates past its declared size is stopped before it is written", async () => {
  const bomb = edited(() => {}, { "attachments/1.pdf": Buffer.concat([pdfBytes()], 19 * 2 ** 20) });
  const store = await launchStore();
  const writes = jest.fn();
  store.device.beforeWrite = writes;
  expect(await restore(store, declaring(bomb, "attachments/1.pdf", 615))).toMatchObject([
    { cause: "damaged" },
  ]);
  expect(writes.mock.calls.filter(([step]) => /^create .*pdf$/.test(step))).toHaveLength(1);
});

test("large compressed files, Windows separators and a dangling link all restore", async () => {
  const pdf = Buffer.concat([pdfBytes("text ".repeat(90_000)), createRandom(1).bytes(1_500_000)]);
  const files = unzipSync(
    edited(
      ({ attachments, deadlines }) => {
        attachments[0].sizeBytes = pdf.length;
        deadlines[1].previousDeadlineId = attachments[0].id;
      },
      { "attachments/1.pdf": pdf },
    ),
  );
  const store = await launchStore();
  const archive = zipSync(
    Object.fromEntries(
      Object.entries(files).map(([name, bytes]) => [
        `My backup\\${name.replace("/", "\\")}`,
        bytes,
      ]),
    ),
  );
  expect(await restore(store, archive)).toEqual([]);
  expect(contentsOf(store).attachments[0].filePath).toBe(pdf.toString("base64"));
  // The link to nothing is dropped, and the two are then joined like any unlinked history.
  const [first, second] = household(store).deadlines;
  expect(second.previousDeadlineId).toBe(first.id);
});
