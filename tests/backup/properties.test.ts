import * as fc from "fast-check";
import { zipSync } from "fflate";

import { InvalidBackupError } from "@/services/backup/job";
import { backUp, restore } from "@tests/support/backups";
import { createRandom } from "@tests/support/random";
import { deadlineFields, jpegBytes, pdfBytes, vehicleFields } from "@tests/support/samples";
import {
  addVehicleWithFiles,
  contentsOf,
  household,
  importBytes,
  launchStore,
  relaunch,
} from "@tests/support/store";
import { unzip } from "@tests/support/unzip";

const SIGNATURES = ["PK\x03\x04", "PK\x01\x02", "PK\x05\x06", "PK\x07\x08", "PK\x06\x07"];
const BLOCK = 65_535;

/** Sizes around the block and window boundaries, with zip signatures planted throughout. */
function trickyFile(start: Buffer, seed: number) {
  const random = createRandom(seed);
  const size = random.pick([
    64,
    900,
    5_000,
    BLOCK - 1,
    BLOCK,
    BLOCK + 1,
    2 * BLOCK,
    ...(seed % 8 ? [] : [16 * BLOCK, 17 * BLOCK + 3]),
  ]);
  const bytes = random.bytes(size);
  for (const signature of SIGNATURES)
    bytes.write(signature, random.pick([size - 22, random.between(0, size - 4)]), "latin1");
  start.copy(bytes);
  return bytes;
}

const oneOf = (items, seed: number) => items[seed % items.length];

const ACTIONS = {
  async addVehicle(store, seed, words) {
    const { file } = await importBytes(store, "p", trickyFile(jpegBytes(), seed));
    const plate = `Ö${store.state.getState().snapshot.commit}`;
    await store.records.addVehicle(
      vehicleFields({ plate, make: words, photoPath: file.path }),
      file,
    );
  },
  async addDeadline(store, seed, words) {
    const vehicle = oneOf(household(store).vehicles, seed);
    const attached = await importBytes(store, words, trickyFile(pdfBytes(), seed));
    if (vehicle)
      await store.records.addDeadline(
        deadlineFields(vehicle.id, { title: words, notes: words, amount: seed / 100 }),
        [attached],
      );
  },
  async renew(store, seed) {
    const deadline = household(store).deadlines.at(-1);
    if (!deadline) return;
    await store.records.completeDeadline(deadline.id, "2027-01-05");
    const { id } = oneOf(household(store).vehicles, seed);
    await store.records.addDeadline(deadlineFields(id, { previousDeadlineId: deadline.id }));
  },
  async changeDeadline(store, seed) {
    const { removeDeadline, reopenDeadline, declineNextDeadline } = store.records;
    const deadline = oneOf(household(store).deadlines, seed >> 2);
    if (deadline)
      await oneOf([removeDeadline, reopenDeadline, declineNextDeadline], seed)(deadline.id);
  },
  async removeVehicle(store, seed) {
    const { vehicles } = household(store);
    if (vehicles.length > 1) await store.records.removeVehicle(oneOf(vehicles, seed).id);
  },
  changeSettings: (store, seed) =>
    store.settings.edit({
      defaultOffsetsDays: [seed % 366],
      remindWhenOverdue: seed % 2 === 0,
    }),
  restoreOwn: async (store) => restore(store, await backUp(store)),
};

test("every state that the app's actions reach comes back whole on another device", async () => {
  const words = fc
    .string({ unit: "binary", minLength: 1, maxLength: 15 })
    .map((text) => `"${text}\\`);
  const step = fc.tuple(
    fc.constantFrom(...Object.keys(ACTIONS), "addDeadline"),
    fc.nat(99_999),
    words,
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 4, maxLength: 14 }),
      fc.boolean(),
      fc.boolean(),
      async (steps, fromHasMd5, toHasMd5) => {
        const [from, to] = [await launchStore(), await launchStore()];
        if (!fromHasMd5) from.device.disk.documents.md5 = null;
        if (!toHasMd5) to.device.disk.documents.md5 = null;
        await addVehicleWithFiles(from);
        for (const [action, seed, text] of steps) await ACTIONS[action](from, seed, text);
        expect(await restore(to, await backUp(from))).toEqual([]);
        const reopened = await relaunch(to);
        expect(contentsOf(reopened)).toEqual(contentsOf(from));
        expect(Object.keys(await unzip(await backUp(reopened)))).toHaveLength(
          household(from).files.length + 1,
        );
      },
    ),
    { seed: 3, numRuns: 40 },
  );
});

test("a cut or altered archive is refused, or restores only what is right", async () => {
  const source = await launchStore();
  await addVehicleWithFiles(source, "AB123CD", trickyFile(pdfBytes(), 3).subarray(0, 600));
  await addVehicleWithFiles(source, "ZZ999");
  const truth = contentsOf(source);
  const own = await backUp(source);
  const rezipped = Buffer.from(zipSync(await unzip(own)));
  const outcomes = { refused: 0, partial: 0, whole: 0 };

  const damage = fc.record({
    archive: fc.constantFrom(own, rezipped),
    how: fc.constantFrom("flip", "flip", "fill", "cut", "drop"),
    // Counted from the end, where the directory and the files are.
    place: fc.oneof(fc.nat(500), fc.nat(1_800), fc.nat(own.length)).map((distance) => distance + 1),
    value: fc.integer({ min: 1, max: 255 }),
    hasMd5: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(damage, async ({ archive, how, place, value, hasMd5 }) => {
      const at = Math.max(0, archive.length - place);
      let bytes = Buffer.from(archive);
      if (how === "flip") bytes[at] ^= value;
      if (how === "fill") bytes.fill(value % 2 ? 0xff : 0, at, Math.min(at + 4, bytes.length));
      if (how === "cut") bytes = bytes.subarray(0, at);
      if (how === "drop")
        bytes = Buffer.concat([bytes.subarray(0, at), bytes.subarray(at + value)]);

      const target = await launchStore();
      if (!hasMd5) target.device.disk.documents.md5 = null;
      const problems = await restore(target, bytes).catch((error) => error);
      if (!Array.isArray(problems)) {
        expect(problems).toBeInstanceOf(InvalidBackupError);
        expect(household(target).vehicles).toEqual([]);
        outcomes.refused++;
        return;
      }
      const isLost = (id: string) => problems.some(({ path }) => path.includes(id));
      expect(contentsOf(target)).toEqual({
        ...truth,
        vehicles: truth.vehicles.map((vehicle) =>
          isLost(vehicle.id) ? { ...vehicle, photoPath: null } : vehicle,
        ),
        attachments: truth.attachments.filter(({ id }) => !isLost(id)),
      });
      // The checksums that it recorded must be right too, or its next backup would be damaged.
      await unzip(await backUp(target));
      outcomes[problems.length > 0 ? "partial" : "whole"]++;
    }),
    { seed: 4, numRuns: 1_200 },
  );
  expect(Math.min(...Object.values(outcomes))).toBeGreaterThan(50);
});
