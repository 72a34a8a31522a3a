import * as fc from "fast-check";

import { householdWith } from "@tests/support/households";
import { sampleDeadline, sampleVehicle } from "@tests/support/samples";

import { getNextFields } from "./completion";
import { estimateThresholdDay, formatEstimate, fromKm, getKmRemaining, toKm } from "./distance";
import { getOdometer } from "./readings";

const TODAY = "2027-06-01";

/** A vehicle from its readings by day, the last of which is its mileage. */
const vehicleRead = (byDay: Record<string, number>) =>
  sampleVehicle({
    readings: Object.entries(byDay).map(([day, km]) => ({ day, km })),
    mileageKm: Object.values(byDay).at(-1) ?? 45_000,
  });

const odometerOf = (vehicle) => getOdometer({ deadlines: [] }, vehicle);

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
      const stored = [km, next.mileageThresholdKm, getKmRemaining(next, odometerOf(vehicle))];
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
  expect(
    estimateThresholdDay(oilChange(vehicle, { mileageThresholdKm: 50_000 }), odometerOf(vehicle)),
  ).toBe(day);
});

test("an estimate names its year only when it is far off, and no day once it is past", () => {
  expect(formatEstimate("2026-12-06", "2027-01-06")).toBe("probably reached by now");
  expect(formatEstimate("2027-03-12", "2027-01-06")).toBe("about 12 Mar at your pace");
  expect(formatEstimate("2028-03-12", "2027-01-06")).toBe("about 12 Mar 2028 at your pace");
});

const READINGS = { "2027-01-01": 40_000, "2027-05-01": 45_000 };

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
