import * as fc from "fast-check";
import { parse } from "papaparse";
import { convertIcsCalendar } from "ts-ics";

import { addMissing } from "@/domain/add-missing";
import { shiftDays } from "@/domain/calendar";
import { toKm, type DistanceUnit } from "@/domain/distance";
import { EMPTY_HOUSEHOLD } from "@/domain/household";
import { getOdometer } from "@/domain/readings";
import { DEADLINE_TYPES, TYPES_WITH_MILEAGE, type DeadlineType } from "@/registry/deadline-types";
import { DISTANCE_UNITS, FUELS, VEHICLE_KINDS } from "@/registry/vehicle-options";
import type { Deadline, Household } from "@/schema/current";
import { writeCalendar } from "@/services/calendar-file";
import { writeCsv } from "@/services/spreadsheet/write-csv";
import { checkEdit } from "@/storage/check-edit";
import { familyHousehold, householdWith } from "@tests/support/households";
import { NOW, TODAY } from "@tests/support/now";
import { sampleDeadline, sampleVehicle } from "@tests/support/samples";
import { planSheet } from "@tests/support/sheets";

const text = fc
  .array(fc.constantFrom(..."=+-@'\",;|\t\n è😀a1", "MOT", "Total"), { minLength: 1, maxLength: 6 })
  .map((parts) => parts.join("").trim())
  .filter(Boolean);
const day = (min: number, max: number) =>
  fc.integer({ min, max }).map((days) => shiftDays(TODAY, days));
const maybe = <Value>(value: fc.Arbitrary<Value>) => fc.option(value, { freq: 2 });
const distance = (unit: DistanceUnit) =>
  fc.integer({ min: 1, max: 900_000 }).map((whole) => toKm(whole, unit));

function anyDeadline(type: DeadlineType, unit: DistanceUnit) {
  const hasMileage = TYPES_WITH_MILEAGE.includes(type);
  const rule = fc.record(
    {
      months: fc.integer({ min: 1, max: 120 }),
      from: fc.constantFrom("due", "done"),
      day: fc.integer({ min: 1, max: 31 }),
      ...(hasMileage && { km: distance(unit) }),
    },
    { requiredKeys: ["months", "from"] },
  );
  return fc.record({
    type: fc.constant(type),
    title: fc.oneof(text, fc.constantFrom("MOT", "Oil change", "Insurance")),
    dueDate: fc.oneof(day(-900, 900), day(0, 0)),
    completedAt: maybe(day(-900, 0)),
    completedKm: maybe(distance(unit)),
    amount: maybe(fc.nat(99_999_999).map((cents) => cents / 100)),
    notes: maybe(text),
    mileageThresholdKm: hasMileage ? maybe(distance(unit)) : fc.constant(null),
    repeat: fc.oneof(rule, fc.constantFrom(null, "never")),
    reminderOffsetsDays: fc.uniqueArray(fc.nat(365), { maxLength: 5 }),
    reminderTime: fc.constantFrom("00:00", "09:00", "18:45"),
    reminderSound: fc.constantFrom("default", "none", "bell"),
    nextNotNeeded: fc.boolean(),
    follows: fc.boolean(),
    isStopped: fc.boolean(),
  });
}

const anyVehicle = (distanceUnit: DistanceUnit) =>
  fc.record({
    plate: fc.constantFrom("AB123CD", "MÜ12", "007", "TOTAL", "PLATE"),
    soldOn: maybe(day(-900, 0)),
    readOn: maybe(day(-900, 0)),
    make: text,
    model: text,
    nickname: maybe(text),
    notes: maybe(text),
    kind: fc.constantFrom(...VEHICLE_KINDS),
    fuel: fc.constantFrom(...FUELS),
    distanceUnit: fc.constant(distanceUnit),
    mileageKm: distance(distanceUnit),
    jobs: fc.array(
      fc.constantFrom(...DEADLINE_TYPES).chain((type) => anyDeadline(type, distanceUnit)),
    ),
  });

const anyHousehold = fc
  .uniqueArray(fc.constantFrom(...DISTANCE_UNITS).chain(anyVehicle), {
    minLength: 1,
    maxLength: 4,
    selector: ({ plate, soldOn }) => plate + soldOn,
  })
  .map((entries) => {
    const deadlines: Deadline[] = [];
    const vehicles = entries.map(({ jobs, readOn, ...fields }) => {
      const readings = readOn ? [{ day: readOn, km: fields.mileageKm }] : [];
      const vehicle = sampleVehicle({ ...fields, readings, stoppedDeadlineIds: [] });
      for (const { follows, isStopped, ...job } of jobs) {
        const last = deadlines.findLast(
          (one) => one.vehicleId === vehicle.id && one.type === job.type,
        );
        const previousDeadlineId = follows && last ? last.id : null;
        deadlines.push(sampleDeadline(vehicle.id, { ...job, previousDeadlineId }));
        if (isStopped && vehicle.soldOn && job.type === "custom") {
          vehicle.stoppedDeadlineIds.push(deadlines.at(-1).id);
        }
      }
      return vehicle;
    });
    return householdWith(vehicles, deadlines);
  });

/** The records as the owner sees them, without what an import makes afresh. */
const contents = (household: Household) =>
  household.vehicles.map((vehicle) => ({
    ...vehicle,
    ...{ id: "", createdAt: "", updatedAt: "" },
    ...getOdometer(household, vehicle),
    readings: [],
    stoppedDeadlineIds: new Set(vehicle.stoppedDeadlineIds),
    deadlines: Object.fromEntries(
      household.deadlines
        .filter(({ vehicleId }) => vehicleId === vehicle.id)
        .map((one) => [one.id, { ...one, vehicleId: "", createdAt: "", updatedAt: "" }]),
    ),
  }));

const readRows = (csv: string) =>
  parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true }).data;

describe("the spreadsheet", () => {
  test("gives back a mileage that was entered after a job of the same day", () => {
    const vehicle = sampleVehicle({ mileageKm: 46_300, readings: [{ day: TODAY, km: 46_300 }] });
    const job = sampleDeadline(vehicle.id, { completedAt: TODAY, completedKm: 46_000 });
    const csv = writeCsv(householdWith([{ ...vehicle, readAfterJobIds: [job.id] }], [job]));
    const { records } = planSheet(csv);
    expect(getOdometer(records, records.vehicles[0]).mileageKm).toBe(46_300);
  });

  test("imports as the same records, adds nothing where it came from, and holds no formula", () => {
    fc.assert(
      fc.property(anyHousehold, fc.constantFrom("en-US", "it-IT"), (household, locale) => {
        const csv = writeCsv(household);
        const { records, omissions } = planSheet(csv, { locale });
        const imported = addMissing(EMPTY_HOUSEHOLD, records);
        checkEdit(EMPTY_HOUSEHOLD, imported, false);
        expect(omissions).toEqual([]);
        expect(contents(imported)).toEqual(contents(household));
        expect(planSheet(csv, { locale, household }).records).toEqual(EMPTY_HOUSEHOLD);
        const cells = readRows(csv).flatMap(Object.values);
        expect(cells.filter((cell) => /^[=+\-@\t\r]/.test(cell))).toEqual([]);
      }),
      { seed: 20, numRuns: 150 },
    );
  });

  test("starts with a byte order mark, and holds only the deadlines asked for", () => {
    const family = familyHousehold();
    const csv = writeCsv(family, family.deadlines.slice(-1));
    expect(csv[0]).toBe("\ufeff");
    expect(readRows(csv)).toMatchObject([
      { Make: "Škoda", Amount: "289.90", "Completed on": shiftDays(TODAY, -340) },
    ]);
  });

  test("of two like deadlines, the one that was deleted comes back", () => {
    const panda = sampleVehicle();
    const [first, second] = [1, 2].map((amount) => sampleDeadline(panda.id, { amount }));
    const csv = writeCsv(householdWith([panda], [first, second]));
    const { records } = planSheet(csv, { household: householdWith([panda], [second]) });
    expect(records.deadlines).toMatchObject([{ id: first.id, amount: 1 }]);
  });

  test("a row that was copied and given a new date is a new deadline", () => {
    const panda = sampleVehicle();
    const household = householdWith([panda], [sampleDeadline(panda.id)]);
    const csv = writeCsv(household);
    const edited = csv + csv.split("\r\n")[1].replace("2027-03-15", "2028-03-15");
    for (const present of [household, EMPTY_HOUSEHOLD]) {
      const { deadlines } = addMissing(present, planSheet(edited, { household: present }).records);
      expect(deadlines.map(({ dueDate }) => dueDate)).toEqual(["2027-03-15", "2028-03-15"]);
    }
  });
});

describe("the calendar, as another library reads it", () => {
  const now = Date.parse(NOW);
  const panda = sampleVehicle();
  const title = `Révision; pneus, freins\ncontrôle ${"é€😀".repeat(15)}`;
  const open = sampleDeadline(panda.id, {
    title,
    dueDate: "2027-12-31",
    amount: 412.5,
    notes: "Secret",
    reminderOffsetsDays: [30, 1, 0],
  });
  const sold = sampleVehicle({ plate: "ZZ99", soldOn: TODAY });
  const household = householdWith(
    [panda, sold],
    [open, sampleDeadline(panda.id, { completedAt: TODAY }), sampleDeadline(sold.id)],
  );
  const file = writeCalendar(household, now);
  const readEvents = (ics: string) => convertIcsCalendar(undefined, ics).events;

  test("has an all-day event for each open deadline, and an alarm at the time of each notice", () => {
    expect(readEvents(file)).toMatchObject([
      {
        summary: `${title} · AB123CD`,
        stamp: { date: new Date(now) },
        start: { type: "DATE", date: new Date("2027-12-31") },
        end: { type: "DATE", date: new Date("2028-01-01") },
        alarms: [
          { trigger: { value: { before: true, days: 29, hours: 15 } } },
          { trigger: { value: { before: true, hours: 15 } } },
          { trigger: { value: { hours: 9 } } },
        ],
      },
    ]);
    expect(file).toContain("TRIGGER:PT9H\r\n");
    expect(file).not.toMatch(/412\.5|Secret/);
  });

  test("has no line over 75 bytes", () => {
    expect(file.split("\r\n").filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
    expect(file).toMatch(/END:VCALENDAR\r\n$/);
  });

  test("keeps an event's UID and raises its sequence in a later file", () => {
    const moved = householdWith([panda], [{ ...open, dueDate: "2028-02-01" }]);
    const [[first], [later]] = [file, writeCalendar(moved, now + 5_000)].map(readEvents);
    expect(later.uid).toBe(first.uid);
    expect(later.sequence).toBeGreaterThan(first.sequence);
  });

  test("is not written without an event", () => {
    expect(writeCalendar(householdWith([panda]), now)).toBeNull();
  });
});
