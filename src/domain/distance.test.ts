import * as fc from "fast-check";

import { householdWith } from "@tests/support/households";
import { sampleDeadline, sampleVehicle } from "@tests/support/samples";

import { shiftDays } from "./calendar";
import { completeDeadline, getNextFields } from "./completion";
import { estimateThresholdDay, formatEstimate, fromKm, getKmRemaining, toKm } from "./distance";
import { addReading, findConflictOn, formatReadingAge, getPace } from "./readings";

const TODAY = "2027-06-01";

/** A vehicle from its readings by day, the last of which is its mileage. */
const vehicleRead = (byDay: Record<string, number>) =>
  sampleVehicle({
    readings: Object.entries(byDay).map(([day, km]) => ({ day, km })),
    mileageKm: Object.values(byDay).at(-1) ?? 45_000,
  });

const oilChange = (vehicle, changes = {}) =>
  sampleDeadline(vehicle.id, {
    type: "maintenance",
    repeat: { months: 12, from: "done", km: 15_000 },
    ...changes,
  });

test("whole miles stay exact in storage, in the next threshold and in what remains", () => {
  const miles = fc.integer({ min: 1, max: 600_000 });
  fc.assert(
    fc.property(miles, miles, (reading, interval) => {
      const km = toKm(reading, "mi");
      const vehicle = sampleVehicle({ distanceUnit: "mi", mileageKm: km });
      const repeat = { months: 12, from: "done", km: toKm(interval, "mi") };
      const previous = oilChange(vehicle, { repeat, completedAt: TODAY, completedKm: km });
      const next = getNextFields(householdWith([vehicle]), previous);
      const stored = [km, next.mileageThresholdKm, getKmRemaining(next, vehicle)];
      expect(stored.map((one) => fromKm(one, "mi"))).toEqual([
        reading,
        reading + interval,
        interval,
      ]);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ["two weeks apart", { "2027-01-01": 49_000, "2027-01-15": 49_700 }, "2027-01-21"],
  ["13 days apart", { "2027-01-01": 49_000, "2027-01-14": 49_700 }, null],
  ["alone", { "2027-01-15": 49_700 }, null],
  ["of a parked vehicle", { "2027-01-01": 49_000, "2027-03-01": 49_000 }, null],
  ["past the threshold", { "2027-01-01": 49_000, "2027-03-01": 50_000 }, null],
  ["of a vehicle that barely moves", { "2026-01-01": 1, "2027-01-01": 2 }, null],
  [
    "older than a year",
    { "2020-01-01": 0, "2026-12-02": 48_700, "2027-01-01": 49_000 },
    "2027-04-11",
  ],
  ["two years apart", { "2025-01-01": 41_700, "2027-01-01": 49_000 }, "2027-04-11"],
])("the estimate from readings %s", (_name, readings, day) => {
  const vehicle = vehicleRead(readings);
  expect(estimateThresholdDay(oilChange(vehicle, { mileageThresholdKm: 50_000 }), vehicle)).toBe(
    day,
  );
});

test("an estimate names its year only when it is far off, and no day once it is past", () => {
  expect(formatEstimate("2026-12-06", "2027-01-06")).toBe("probably reached by now");
  expect(formatEstimate("2027-03-12", "2027-01-06")).toBe("about 12 Mar at your pace");
  expect(formatEstimate("2028-03-12", "2027-01-06")).toBe("about 12 Mar 2028 at your pace");
});

test("daily readings stay few, and still give a pace", () => {
  let vehicle = vehicleRead({});
  for (let day = 0; day < 400; day++) {
    const reading = { day: shiftDays("2026-01-01", day), km: day * 100 };
    vehicle = { ...vehicle, ...addReading(vehicle, reading) };
  }
  expect(vehicle.readings).toHaveLength(12);
  const deadline = oilChange(vehicle, { mileageThresholdKm: 50_000 });
  expect(estimateThresholdDay(deadline, vehicle)).toBe(shiftDays("2026-01-01", 500));
});

test("a corrected reading drops the mistaken one", () => {
  const vehicle = vehicleRead({ "2027-01-01": 45_000, "2027-03-01": 470_000 });
  expect(addReading(vehicle, { day: TODAY, km: 49_000 }).readings.map(({ km }) => km)).toEqual([
    45_000, 49_000,
  ]);
});

test("a reading with a dropped digit spoils no pace once it is corrected", () => {
  const add = (vehicle, day, km) => ({ ...vehicle, ...addReading(vehicle, { day, km }) });
  const corrected = add(vehicleRead({ "2027-01-01": 4_500 }), "2027-01-02", 45_000);
  expect(getPace(add(corrected, "2027-03-03", 46_000))).toMatchObject({ km: 1_000, days: 60 });
  expect(getPace(add(vehicleRead({ "2027-01-01": 4_500 }), "2027-01-21", 45_000))).toBeNull();
});

test.each([
  [{}, "Date of reading not known"],
  [{ [TODAY]: 1 }, "Read today"],
  [{ "2027-05-20": 1 }, "Read 12 days ago"],
  [{ "2026-03-03": 1 }, "Read on 3 Mar 2026"],
])("the age of readings %j", (readings, text) => {
  expect(formatReadingAge(vehicleRead(readings), TODAY)).toBe(text);
});

const READINGS = { "2027-01-01": 40_000, "2027-05-01": 45_000 };

function complete(vehicle, day: string, km: number) {
  const deadline = oilChange(vehicle);
  return completeDeadline(
    householdWith([vehicle], [deadline]),
    deadline.id,
    { completedAt: day, completedKm: km },
    { now: "", today: TODAY },
  );
}

test.each([
  ["a new job", READINGS, "2027-05-20", 46_000, null, 46_000],
  ["a new job with a dropped digit", READINGS, "2027-05-20", 4_600, 45_000, 4_600],
  ["a new job with a digit too many", READINGS, "2027-05-20", 452_000, 45_000, 452_000],
  ["a job long ago with a dropped digit", READINGS, "2026-03-01", 3_000, 40_000, 45_000],
  ["an older job", READINGS, "2027-03-01", 42_000, null, 45_000],
  ["an older job with a dropped digit", READINGS, "2027-03-01", 4_200, 40_000, 45_000],
  ["an older job with a digit too many", READINGS, "2027-04-27", 448_000, 45_000, 45_000],
  ["a job before all readings", READINGS, "2026-03-01", 30_000, null, 45_000],
  ["an old job, with an undated mileage", {}, "2026-03-01", 30_000, null, 45_000],
  ["yesterday's job, with an undated mileage", {}, "2027-05-31", 4_600, 45_000, 45_000],
  ["today's job, with an undated mileage", {}, TODAY, 4_600, 45_000, 4_600],
])("the reading of %s", (_name, readings, day, km, contradicts, mileageKm) => {
  const vehicle = vehicleRead(readings);
  expect(findConflictOn(vehicle, { day, km }, TODAY)?.km ?? null).toBe(contradicts);
  const after = complete(vehicle, day, km);
  expect(after.vehicles[0].mileageKm).toBe(mileageKm);
  expect(getNextFields(after, after.deadlines[0]).mileageThresholdKm).toBe(km + 15_000);
});

test("an older job's reading gives the pace, unless it contradicts the mileage", () => {
  const paceWith = (km: number) =>
    getPace(complete(vehicleRead({ [TODAY]: 45_000 }), "2026-12-03", km).vehicles[0]);
  expect(paceWith(33_000)).toEqual({ km: 12_000, days: 180, until: TODAY });
  expect(paceWith(330_000)).toBeNull();
});

test.each([
  ["counts from the reading before it", READINGS, "2027-03-01", 55_000],
  ["counts from a reading soon after it", { "2027-05-01": 45_000 }, "2027-04-20", 60_000],
  ["ignores a reading long after it", READINGS, "2026-03-01", null],
  ["ignores a reading long before it", { "2026-07-01": 45_000 }, TODAY, null],
  ["ignores an undated mileage", {}, "2026-03-01", null],
])("without a reading at completion, the next threshold %s", (_name, readings, completedAt, km) => {
  const vehicle = vehicleRead(readings);
  const previous = oilChange(vehicle, { completedAt });
  expect(getNextFields(householdWith([vehicle]), previous).mileageThresholdKm).toBe(km);
});
