import * as fc from "fast-check";

import { getNextFields } from "@/domain/completion";
import {
  createCompletionSchema,
  createDeadlineSchema,
  createVehicleSchema,
  mileageSchema,
} from "@/domain/forms";
import { DEADLINE_TYPES } from "@/registry/deadline-types";
import { LIMITS } from "@/registry/limits";
import { getRecordBytes } from "@/schema/tables";
import { RECORDS_KEY } from "@/storage/stored-value";
import { createMemoryDevice } from "@tests/stand-ins/memory-device";
import { backUp, restore } from "@tests/support/backups";
import { householdWith, storedText } from "@tests/support/households";
import { TODAY } from "@tests/support/now";
import {
  deadlineFields,
  pdfBytes,
  sampleDeadline,
  sampleVehicle,
  vehicleFields,
} from "@tests/support/samples";
import {
  contentsOf,
  household,
  importBytes,
  launchStore,
  relaunch,
  settle,
  type TestStore,
} from "@tests/support/store";

const ODD = [
  "A´",
  "e\u0301",
  "\ud83d",
  "\udc00",
  "\u00a0",
  "\u200b",
  "\ufeff",
  "\0",
  "ß",
  "ǰ",
  "ŉ",
  "ﬃ",
  "İ",
  "각",
  "\u1100 \u1161",
  "-",
  "7",
];
const pieces = fc
  .array(fc.constantFrom(...ODD), { minLength: 1, maxLength: 5 })
  .map((all) => all.join(""));
const text = fc.oneof(fc.string({ unit: "binary", minLength: 1, maxLength: 12 }), pieces);
const unit = fc.constantFrom("km", "mi");
const distance = fc.constantFrom(
  "0",
  "1",
  "45 000",
  "1242742",
  "1,242,742 mi",
  "2000000 km",
  "2000000",
);
const optionalDistance = fc.oneof(fc.constant(""), distance);
const amount = fc.constantFrom("", "0", "0.01", "1.1", "€ 4,35", "999999999.99");

const entries = fc.record({
  vehicle: fc.record({
    make: text,
    model: text,
    nickname: text,
    notes: text,
    plate: fc.oneof(
      fc.constant("ab 12"),
      pieces,
      pieces.map((plate) => `A${plate}`),
    ),
    year: fc.constantFrom("1900", "2028"),
    mileageKm: distance,
    distanceUnit: unit,
  }),
  deadline: fc.record({
    type: fc.constantFrom(...DEADLINE_TYPES),
    title: text,
    notes: text,
    dueDate: fc.constantFrom("1900-01-01", "2028-02-29", "2027-08-31", "2189-12-31"),
    amount,
    mileageThresholdKm: optionalDistance,
    isRepeating: fc.constantFrom(true, true, false),
    repeatMonths: fc.constantFrom("", "1", "120"),
    repeatFrom: fc.constantFrom("due", "done"),
    repeatDay: fc.constantFrom(null, { day: 31, dueDate: null }),
    repeatDistance: optionalDistance,
  }),
  completion: fc.record({
    completedAt: fc.constantFrom(null, "1900-01-01", "2026-12-31"),
    amount,
    completedKm: optionalDistance,
  }),
  reading: fc.record({ text: distance, unit }),
  fileName: text,
  isSold: fc.boolean(),
});

/** Saves whatever the forms accept. True if they accepted everything up to the renewal. */
async function enter(store: TestStore, typed): Promise<boolean> {
  const { records, files } = store;
  const vehicle = createVehicleSchema([], TODAY).safeParse({
    ...vehicleFields(),
    ...typed.vehicle,
  }).data;
  if (!vehicle) return false;
  const vehicleId = await records.addVehicle(vehicle);
  await files.addDocuments(vehicleId, [await importBytes(store, typed.fileName, pdfBytes())]);
  const reading = mileageSchema.safeParse(typed.reading).data;
  if (reading) await records.recordMileage(vehicleId, reading);
  if (typed.isSold) await records.markSold(vehicleId);

  const deadline = createDeadlineSchema(household(store), "en-US").safeParse({
    ...deadlineFields(vehicleId),
    ...typed.deadline,
    removedAttachmentIds: [],
  }).data;
  if (!deadline) return false;
  const { removedAttachmentIds: _, ...fields } = deadline;
  const id = await records.addDeadline({ ...fields, previousDeadlineId: null });

  const completion = createCompletionSchema(
    { unit: vehicle.distanceUnit },
    TODAY,
    "en-US",
  ).safeParse(typed.completion).data;
  if (!completion) return false;
  await records.completeDeadline(id, completion.completedAt, completion);
  await records.renewDeadline(id);
  return true;
}

async function expectToSurvive(store: TestStore) {
  await settle(store);
  const contents = contentsOf(store);
  expect(contentsOf(await relaunch(store))).toEqual(contents);
  const other = await launchStore();
  await restore(other, await backUp(store));
  expect(contentsOf(other)).toEqual(contents);
}

test("whatever the forms accept is saved, loads again and comes back from a backup", async () => {
  let renewed = 0;
  await fc.assert(
    fc.asyncProperty(entries, async (typed) => {
      const store = await launchStore();
      if (await enter(store, typed)) renewed++;
      await expectToSurvive(store);
    }),
    { seed: 1, numRuns: 120 },
  );
  expect(renewed).toBeGreaterThan(40);
}, 60_000);

test("a full store still completes with a receipt, renews, reads, sells and changes a setting", async () => {
  const vehicle = sampleVehicle();
  const withNotes = (notes: string) => sampleDeadline(vehicle.id, { notes });
  let full = householdWith(
    [vehicle],
    Array.from({ length: 280 }, () => withNotes("€".repeat(LIMITS.notesLength))),
  );
  while (getRecordBytes(full) < LIMITS.storeBytes) {
    full = { ...full, deadlines: [...full.deadlines, withNotes("€".repeat(1_000))] };
  }
  const device = createMemoryDevice();
  device.values.set(RECORDS_KEY, storedText(full));
  const store = await launchStore(device);
  const { records } = store;
  await expect(records.addDeadline(deadlineFields(vehicle.id))).rejects.toThrow("the app's limit");

  for (const [index, { id }] of full.deadlines.slice(0, 50).entries()) {
    const added = [await importBytes(store, "receipt.pdf", pdfBytes(id))];
    await records.completeDeadline(id, TODAY, { amount: 10, completedKm: 46_000 }, { added });
    // Half are renewed in one tap, and half as the form does it.
    const completed = household(store).deadlines[index];
    if (index % 2) await records.renewDeadline(id);
    else await records.addDeadline(getNextFields(household(store), completed));
  }
  await records.recordMileage(vehicle.id, { mileageKm: 1_000_000, distanceUnit: "mi" });
  await records.markSold(vehicle.id);
  await store.settings.edit({ defaultOffsetsDays: [365, 180, 90, 30, 10] });
  expect(household(store).deadlines).toHaveLength(full.deadlines.length + 50);
  await expectToSurvive(store);
}, 60_000);
