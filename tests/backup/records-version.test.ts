import { isEqual } from "es-toolkit/predicate/isEqual";
import { zipSync } from "fflate";

import { schemas, STORE_VERSION } from "@/schema/current";
import { MIGRATIONS } from "@/storage/migrations";
import { agreeingPrompts, archiveOf, backUp, restore } from "@tests/support/backups";
import { nextId } from "@tests/support/ids";
import { createRandom, type Random } from "@tests/support/random";
import { jpegBytes, pdfBytes } from "@tests/support/samples";
import { contentsOf, household, importBytes, launchStore, relaunch } from "@tests/support/store";
import { unzip } from "@tests/support/unzip";

/** A value of a zod shape. It may well be outside the field's limits. */
function guessValue({ def, options }, random: Random) {
  const day = `20${random.between(20, 40)}-0${random.between(1, 9)}-${random.between(10, 28)}`;
  const guesses = {
    string: () =>
      random.pick([
        nextId(),
        day,
        `${day}T10:00:00.000Z`,
        "07:45",
        "CHF",
        `Ö${random.between(1, 1e8)}`,
        'A "X" \\ 🚐\n<b>',
      ]),
    number: () => (random.chance(0.8) ? random.between(1, 28) : random.between(1_900, 9_999)),
    boolean: () => random.chance(0.5),
    null: () => null,
    literal: () => def.values[0],
    enum: () => random.pick(options),
    union: () => guessValue(random.pick(options), random),
    nullable: () => guessValue(def.innerType, random),
    optional: () => guessValue(def.innerType, random),
    array: () => [guessValue(def.element, random), guessValue(def.element, random)],
    object: () =>
      Object.fromEntries(
        Object.entries(def.shape).map(([name, inner]) => [name, guessValue(inner, random)]),
      ),
  };
  return guesses[def.type]();
}

/** No field is null or at its default, so one that a restore resets or drops would show. */
function fillRecord({ fields }, random: Random) {
  function fillField(name: string) {
    const { shape, limits, defaultValue } = fields[name];
    for (let tries = 0; tries < 5_000; tries++) {
      const value = guessValue(shape, random);
      if (isEqual(limits.safeParse(value).data, value) && !isEqual(value, defaultValue))
        return value;
    }
    throw new Error(`No guess fits ${name}. Add one to guessValue.`);
  }
  return Object.fromEntries(Object.keys(fields).map((name) => [name, fillField(name)]));
}

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  "every field of the schema survives a backup, seed %i",
  async (seed) => {
    const random = createRandom(seed);
    const from = await launchStore();
    const { file: photo } = await importBytes(from, "a.jpg", jpegBytes());
    const { file: pdf } = await importBytes(from, "a.pdf", pdfBytes());
    const { files: _, ...tables } = schemas.household.tables;
    const filled = Object.fromEntries(
      Object.entries(tables).map(([name, row]) => [
        name,
        [fillRecord(row, random), fillRecord(row, random)],
      ]),
    );
    // Only what must agree with another record or with a file is set by hand.
    const [[vehicle], [first, second]] = [filled.vehicles, filled.deadlines];
    const ofPdf = { kind: "pdf", filePath: pdf.path, sizeBytes: pdf.size };
    const references = {
      vehicles: { photoPath: photo.path },
      deadlines: { vehicleId: vehicle.id, status: "completed", previousDeadlineId: null },
      attachments: { deadlineId: first.id, ...ofPdf },
      documents: { vehicleId: vehicle.id, ...ofPdf },
    };
    for (const name in references)
      for (const row of filled[name]) Object.assign(row, references[name]);
    second.previousDeadlineId = first.id;
    const settings = fillRecord(schemas.settings, random);
    await from.repository.edit(() => ({ ...filled, settings, files: [] }), {
      newFiles: [photo, pdf],
    });

    const to = await launchStore();
    expect(await restore(to, await backUp(await relaunch(from)))).toEqual([]);
    expect(contentsOf(await relaunch(to))).toEqual(contentsOf(from));
  },
);

async function editManifest(change: (manifest) => unknown) {
  const files = await unzip(await archiveOf("AB123CD"));
  const manifest = JSON.parse(`${files["manifest.json"]}`);
  change(manifest);
  return zipSync({ ...files, "manifest.json": Buffer.from(JSON.stringify(manifest)) });
}

afterEach(() => MIGRATIONS.forEach((step) => step.household.mockRestore?.()));

test.each([
  ["no version", undefined, MIGRATIONS.map((_, index) => Number(index > 0))],
  ["this version", STORE_VERSION, MIGRATIONS.map(() => 0)],
  ["a newer version", STORE_VERSION + 1, MIGRATIONS.map(() => 0)],
])("a backup that names %s runs only the steps after it", async (_, recordsVersion, calls) => {
  const archive = await editManifest((manifest) => {
    expect(manifest).toMatchObject({ formatVersion: 1, recordsVersion: STORE_VERSION });
    manifest.recordsVersion = recordsVersion;
  });
  const steps = MIGRATIONS.map((step) => jest.spyOn(step, "household"));
  const store = await launchStore();
  await restore(store, archive);
  await restore(await relaunch(store), await backUp(store));
  expect(steps.map((step) => step.mock.calls.length)).toEqual(calls);
});

test.each([undefined, STORE_VERSION])(
  "added fields may be absent in records of version %s",
  async (version) => {
    const { vehicle, deadline, settings } = schemas;
    const store = await launchStore();
    const archive = await editManifest((manifest) => {
      Object.assign(manifest, { recordsVersion: version, documents: undefined, files: undefined });
      for (const name in vehicle.defaults) delete manifest.vehicles[0][name];
      for (const name in deadline.defaults) delete manifest.deadlines[0][name];
      for (const name in settings.defaults) delete manifest.settings[name];
    });
    expect(await restore(store, archive)).toEqual([]);
    expect(household(store)).toMatchObject({
      vehicles: [{ plate: "AB123CD", distanceUnit: "km", nickname: null, notes: null }],
      deadlines: [deadline.defaults],
      settings: settings.defaults,
    });
  },
);

test("a hand-made manifest that names no version keeps today's fields too", async () => {
  const store = await launchStore();
  const added = { nickname: "Blue van", notes: "VIN 123" };
  const archive = await editManifest((manifest) => {
    delete manifest.recordsVersion;
    Object.assign(manifest.vehicles[0], added, { colour: "blue" });
  });
  await restore(store, archive);
  expect(household(store).vehicles).toMatchObject([added]);
  expect(household(store).vehicles[0]).not.toHaveProperty("colour");
});

test.each([
  [
    "vehicle 1, nickname: Not a text of 0 to 40",
    ({ vehicles }) => (vehicles[0].nickname = "x".repeat(41)),
  ],
  ["vehicle 1, notes: Not a text", ({ vehicles }) => (vehicles[0].notes = 5)],
  ["recordsVersion: Not a whole number", (manifest) => (manifest.recordsVersion = "3")],
  ["recordsVersion: Not a known version", (manifest) => (manifest.recordsVersion = 0)],
])("a refusal names %s", async (message, change) => {
  await expect(restore(await launchStore(), await editManifest(change))).rejects.toThrow(message);
});

test("a backup with newer records names what a restore leaves out", async () => {
  const store = await launchStore();
  const archive = await editManifest((manifest) => {
    Object.assign(manifest, { recordsVersion: STORE_VERSION + 1, trips: [{}] });
    Object.assign(manifest.vehicles[0], { insurer: "AXA", colour: null, nickname: "Blue van" });
  });
  const prompts = agreeingPrompts();
  const confirmRestore = jest.spyOn(prompts, "confirmRestore");
  await store.backups.restore(store.device.pickedFile("backup.zip", archive), prompts);
  expect(confirmRestore.mock.calls[0][0]).toMatchObject({
    isFromNewerApp: true,
    manifest: { unknownFields: ["trips", "insurer (vehicles)"] },
  });
  expect(household(store).vehicles).toMatchObject([{ nickname: "Blue van" }]);
});

test("an older backup's split accent is joined, unless that would make two plates equal", async () => {
  const store = await launchStore();
  const archive = await editManifest((manifest) => {
    delete manifest.recordsVersion;
    for (const plate of ["E\u03011", "A\u03011", "Á1"])
      manifest.vehicles.push({ ...manifest.vehicles[0], id: nextId(), plate });
  });
  await restore(store, archive);
  expect(household(store).vehicles.map(({ plate }) => plate)).toEqual([
    "AB123CD",
    "É1",
    "A\u03011",
    "Á1",
  ]);
});
