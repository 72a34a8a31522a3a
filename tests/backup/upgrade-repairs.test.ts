import { readFileSync } from "node:fs";

import { pick } from "es-toolkit/object/pick";
import { strToU8, zipSync } from "fflate";

import { getOdometer } from "@/domain/readings";
import { selectSchedules } from "@/domain/reminder-schedule";
import { selectWithoutNext } from "@/domain/series";
import * as v2 from "@/schema/v2";
import { RECORDS_KEY } from "@/storage/stored-value";
import series from "@tests/fixtures/cases/series.json";
import { createMemoryDevice } from "@tests/stand-ins/memory-device";
import { backUp, restore } from "@tests/support/backups";
import { householdWith, storedText } from "@tests/support/households";
import { sampleDeadline, sampleVehicle } from "@tests/support/samples";
import { contentsOf, household, launchStore, relaunch } from "@tests/support/store";
import { unzip } from "@tests/support/unzip";

// Release 1.1.0's own code wrote these. Each series case has a vehicle, CASE0 and so on. Four more
// stood at 45,000 km when a service was completed at 64,200.
const WRITTEN = "tests/fixtures/states-of-1.1.0/guesses";

async function restored(archive: Buffer) {
  const store = await launchStore();
  await restore(store, archive);
  return store;
}

function launchWith(text: string) {
  const device = createMemoryDevice();
  device.values.set(RECORDS_KEY, text);
  return launchStore(device);
}

const upgraded = () => launchWith(readFileSync(`${WRITTEN}.json`, "utf8"));

function find(store, plate: string) {
  const vehicle = household(store).vehicles.find((one) => one.plate === plate);
  const deadlines = household(store).deadlines.filter(({ vehicleId }) => vehicleId === vehicle.id);
  return { vehicle, deadlines, km: getOdometer(household(store), vehicle).mileageKm };
}

describe.each([
  ["the store", upgraded],
  ["a backup", () => restored(readFileSync(`${WRITTEN}.zip`))],
])("%s of 1.1.0", (_name, open) => {
  test("has the clear pairs linked, and a notice for every other job", async () => {
    const store = await open();
    const outcomes = series.cases.map((_case, index) => {
      const [job, other] = find(store, `CASE${index}`).deadlines;
      return [other.previousDeadlineId === job.id, selectWithoutNext([job, other]).length === 1];
    });
    expect(outcomes).toEqual(
      series.cases.map(({ linkedByUpgrade }) => [linkedByUpgrade, !linkedByUpgrade]),
    );
  });

  test("keeps each mileage, and a copied one now follows its job", async () => {
    const store = await open();
    const plates = ["COPIED", "REOPENED", "READAFTER", "SAMEDAY"];
    const mileages = () => plates.map((plate) => find(store, plate).km);
    expect(mileages()).toEqual([64_200, 64_200, 46_500, 64_200]);
    await store.records.removeDeadline(find(store, "COPIED").deadlines[0].id);
    for (const plate of ["REOPENED", "SAMEDAY"]) {
      const [{ id, completedAt, lastCompletedAt }] = find(store, plate).deadlines;
      const details = { amount: null, completedKm: 46_200 };
      await store.records.completeDeadline(id, completedAt ?? lastCompletedAt, details);
    }
    expect(mileages()).toEqual([45_000, 46_200, 46_500, 46_200]);
  });

  test("is not repaired again by a later launch or restore", async () => {
    const store = await open();
    const linked = series.cases.findIndex(({ linkedByUpgrade }) => linkedByUpgrade);
    await store.records.unlinkNextDeadline(find(store, `CASE${linked}`).deadlines[1].id);
    // The owner's own reading can equal a job's, and is then no copy.
    store.device.clock.now = () => Date.parse("2027-06-06T12:00:00Z");
    await store.records.recordMileage(find(store, "COPIED").vehicle.id, {
      mileageKm: 64_200,
      distanceUnit: "km",
    });
    for (const later of [await restored(await backUp(store)), await relaunch(store)]) {
      expect(contentsOf(later)).toEqual(contentsOf(store));
    }
  });
});

test("a backup's mileageKm is what the odometer shows, and still goes with its job after a restore", async () => {
  const archive = await backUp(await upgraded());
  const { vehicles } = JSON.parse((await unzip(archive))["manifest.json"].toString());
  expect(vehicles.find(({ plate }) => plate === "COPIED").mileageKm).toBe(64_200);
  const store = await restored(archive);
  await store.records.reopenDeadline(find(store, "COPIED").deadlines[0].id);
  expect(find(store, "COPIED").km).toBe(45_000);
});

describe("a backup with the fields of 1.1.0 alone", () => {
  async function restoredFromOlder(vehicle, ...deadlines) {
    const store = await launchWith(storedText(householdWith([vehicle], deadlines)));
    const text = (await unzip(await backUp(store)))["manifest.json"].toString();
    const { recordsVersion: _, vehicles, ...manifest } = JSON.parse(text);
    const older = { ...manifest, vehicles: [pick(vehicles[0], Object.keys(v2.vehicle.fields))] };
    return restored(Buffer.from(zipSync({ "manifest.json": strToU8(JSON.stringify(older)) })));
  }

  test.each(["2026-12-01", "2027-01-05"])(
    "has a mileage that goes with its job of %s",
    async (day) => {
      const panda = sampleVehicle({ readings: [{ day: "2026-12-01", km: 45_000 }] });
      const job = sampleDeadline(panda.id, { completedAt: day, completedKm: 64_200 });
      const store = await restoredFromOlder(panda, job);
      expect(find(store, panda.plate).km).toBe(64_200);
      await store.records.reopenDeadline(job.id);
      expect(find(store, panda.plate).km).toBe(45_000);
    },
  );

  test("keeps a mileage that overruled a mistyped job of the same day", async () => {
    const day = "2027-01-05";
    const readings = [
      { day: "2026-12-01", km: 45_000 },
      { day, km: 46_200 },
    ];
    const panda = sampleVehicle({ mileageKm: 46_200, readings });
    const jobs = [64_200, 46_200].map((completedKm) =>
      sampleDeadline(panda.id, { completedAt: day, completedKm }),
    );
    const shown = { ...panda, readAfterJobIds: jobs.map(({ id }) => id) };
    expect(find(await restoredFromOlder(shown, ...jobs), panda.plate).km).toBe(46_200);
  });

  test.each([
    [79_200, { day: "2026-12-01", km: 64_200 }],
    [80_000, null],
  ])("tells whether the threshold %d was counted from its job", async (km, thresholdFrom) => {
    const panda = sampleVehicle();
    const service = { type: "tyres", repeat: { months: 12, from: "done", km: 15_000 } } as const;
    const job = sampleDeadline(panda.id, {
      ...service,
      completedAt: "2026-12-01",
      completedKm: 64_200,
    });
    const next = sampleDeadline(panda.id, {
      ...service,
      previousDeadlineId: job.id,
      mileageThresholdKm: km,
    });
    const store = await restoredFromOlder(panda, job, next);
    expect(household(store).deadlines[1]).toEqual({ ...next, thresholdFrom });
  });

  test("gives a typed MOT its year, and lengthens or replaces no rule", async () => {
    const panda = sampleVehicle();
    const own = { months: 36, from: "due" } as const;
    const store = await restoredFromOlder(
      panda,
      sampleDeadline(panda.id, { type: "inspection", title: "Mot" }),
      sampleDeadline(panda.id, { type: "inspection", title: "MOT", repeat: own }),
      sampleDeadline(panda.id, { type: "inspection", title: "MOT", repeat: "never" }),
      sampleDeadline(panda.id, { type: "maintenance", title: "Timing belt" }),
    );
    expect(household(store).deadlines.map(({ repeat }) => repeat)).toEqual([
      { months: 12, from: "due" },
      own,
      "never",
      null,
    ]);
  });

  test("reminds again of a custom deadline that a sale silenced", async () => {
    const sold = sampleVehicle({ soldOn: "2026-12-01" });
    const licence = sampleDeadline(sold.id, { type: "custom", title: "Driving licence" });
    const store = await restoredFromOlder(sold, sampleDeadline(sold.id), licence);
    expect(selectSchedules(household(store))).toMatchObject([{ id: licence.id }]);
  });
});
