import * as fc from "fast-check";

import { householdWith } from "@tests/support/households";
import { sampleDeadline, sampleVehicle } from "@tests/support/samples";

import { shiftDays } from "./calendar";
import { completeDeadline, getNextFields } from "./completion";
import { estimateThresholdDay, formatEstimate, fromKm, getKmRemaining, toKm } from "./distance";
import { addReading, formatReadingAge, getLowestKm } from "./readings";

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

test("an estimate names its year only when it is far off", () => {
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

test.each([
  [{}, "Date of reading not known"],
  [{ [TODAY]: 1 }, "Read today"],
  [{ "2027-05-20": 1 }, "Read 12 days ago"],
  [{ "2026-03-03": 1 }, "Read on 3 Mar 2026"],
])("the age of readings %j", (readings, text) => {
  expect(formatReadingAge(vehicleRead(readings), TODAY)).toBe(text);
});

const READINGS = { "2027-01-01": 40_000, "2027-05-01": 45_000 };

test.each([
  ["a new job", READINGS, "2027-05-20", 46_000, 45_000, 46_000],
  ["a new job with a dropped digit", READINGS, "2027-05-20", 4_600, 45_000, 4_600],
  ["an older job", READINGS, "2027-03-01", 42_000, 40_000, 45_000],
  ["a job before all readings", READINGS, "2026-03-01", 30_000, null, 45_000],
  ["an old job, with an undated mileage", {}, "2026-03-01", 30_000, null, 45_000],
  ["today's job, with an undated mileage", {}, TODAY, 4_600, 45_000, 4_600],
])("the reading of %s", (_name, readings, day, km, comparedWith, mileageKm) => {
  const vehicle = vehicleRead(readings);
  const deadline = oilChange(vehicle);
  expect(getLowestKm(vehicle, { day, km }, TODAY)).toBe(comparedWith);
  const after = completeDeadline(
    householdWith([vehicle], [deadline]),
    deadline.id,
    { completedAt: day, completedKm: km },
    { now: "", today: TODAY },
  );
  expect(after.vehicles[0].mileageKm).toBe(mileageKm);
  expect(getNextFields(after, after.deadlines[0]).mileageThresholdKm).toBe(km + 15_000);
});

test("without a reading at completion, the next threshold counts from the one before it", () => {
  const vehicle = vehicleRead(READINGS);
  const previous = oilChange(vehicle, { completedAt: "2027-03-01" });
  expect(getNextFields(householdWith([vehicle]), previous).mileageThresholdKm).toBe(55_000);
});
