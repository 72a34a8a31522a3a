import { householdWith } from "@tests/support/households";
import { nextId } from "@tests/support/ids";
import { sampleDeadline, sampleVehicle } from "@tests/support/samples";

import { shiftDays } from "./calendar";
import { completeDeadline, getNextCorrection, reopenDeadline } from "./completion";
import { fromKm } from "./distance";
import { editVehicle, patchDeadline, removeDeadlines } from "./edits";
import { applyFixes, findConflict } from "./odometer-fixes";
import { formatReadingAge, getOdometer, getPace } from "./readings";
import { renewDeadlines } from "./renewal";

const TODAY = "2027-06-01";
const READINGS = { "2027-01-01": 40_000, "2027-05-01": 45_000 };

const panda = sampleVehicle();
const service = sampleDeadline(panda.id, {
  type: "maintenance",
  repeat: { months: 12, from: "done", km: 15_000 },
});

const odometerOf = (household) => getOdometer(household, household.vehicles[0]);

/** The owner enters these readings in turn. */
const read = (byDay: Record<string, number>, start = householdWith([panda], [service])) =>
  Object.entries(byDay).reduce(
    (household, [today, mileageKm]) =>
      editVehicle(household, panda.id, { mileageKm }, { now: "", today }),
    start,
  );

const complete = (household, completedAt: string, completedKm: number) =>
  completeDeadline(household, service.id, { completedAt, completedKm }, { now: "", today: TODAY });

const renew = (household) => renewDeadlines(household, [service], nextId, "");

const conflictOf = (household, reading) =>
  findConflict(household, household.vehicles[0], reading, TODAY);

test.each([
  ["a new job", READINGS, "2027-05-20", 46_000, null, 46_000],
  ["a new job with a dropped digit", READINGS, "2027-05-20", 4_600, 45_000, 4_600],
  ["a new job with a digit too many", READINGS, "2027-05-20", 452_000, 45_000, 452_000],
  ["a new job further than anyone drives", READINGS, "2027-05-04", 64_200, 45_000, 64_200],
  ["a new van's first service", { "2026-06-01": 12 }, TODAY, 40_000, null, 40_000],
  ["a job long ago with a dropped digit", READINGS, "2026-03-01", 3_000, 40_000, 45_000],
  ["an older job", READINGS, "2027-03-01", 42_000, null, 45_000],
  ["an older job with a dropped digit", READINGS, "2027-03-01", 4_200, 40_000, 45_000],
  ["an older job with a digit too many", READINGS, "2027-04-27", 448_000, 40_000, 45_000],
  ["a job before all readings", READINGS, "2026-03-01", 30_000, null, 45_000],
  ["an old job, with an undated mileage", {}, "2026-03-01", 30_000, null, 45_000],
  ["yesterday's job, with an undated mileage", {}, "2027-05-31", 4_600, 45_000, 45_000],
  ["today's job, with an undated mileage", {}, TODAY, 46_000, null, 46_000],
])("the reading of %s", (_name, readings, day, km, contradicts, mileageKm) => {
  const household = read(readings);
  expect(conflictOf(household, { day, km, job: service })?.km ?? null).toBe(contradicts);
  expect(odometerOf(complete(household, day, km)).mileageKm).toBe(mileageKm);
});

test.each([[READINGS], [{ [TODAY]: 45_000 }], [{}]])(
  "a mistyped reading goes with its job, after %j",
  (readings) => {
    const before = read(readings);
    const mistyped = complete(before, TODAY, 64_200);
    const reopened = reopenDeadline(mistyped, service.id, undefined, "");
    expect(odometerOf(mistyped).mileageKm).toBe(64_200);
    expect(odometerOf(reopened)).toEqual(odometerOf(before));
    expect(odometerOf(removeDeadlines(mistyped, () => true))).toEqual(odometerOf(before));
    expect(odometerOf(complete(reopened, TODAY, 46_200)).mileageKm).toBe(46_200);
  },
);

test("a job that was reopened counts from the day on which it is really done", () => {
  const byMistake = read({ "2027-03-01": 42_000 }, complete(read({}), "2027-03-01", 42_000));
  const reopened = reopenDeadline(byMistake, service.id, undefined, "");
  expect(conflictOf(reopened, { day: TODAY, km: 46_000, job: service })).toBeUndefined();
  expect(odometerOf(complete(reopened, TODAY, 46_000)).mileageKm).toBe(46_000);
});

test("a job that a wrong clock dated ahead does not hold the mileage back", () => {
  const ahead = complete(read(READINGS), "2030-01-01", 45_500);
  expect(odometerOf(read({ [TODAY]: 46_000 }, ahead)).mileageKm).toBe(46_000);
});

describe.each([TODAY, "2027-05-25"])("a reading that contradicts a job of %s", (day) => {
  const renewed = renew(complete(read(READINGS), day, 64_200));
  const fixes = { corrections: [{ id: service.id, km: 46_200 }] };

  test("names the job, whose correction moves the threshold counted from it", () => {
    expect(conflictOf(renewed, { day: TODAY, km: 46_500 }).job.id).toBe(service.id);
    const fixed = applyFixes(renewed, panda.id, fixes, "");
    expect(fixed.deadlines).toMatchObject([
      { completedKm: 46_200 },
      { mileageThresholdKm: 61_200 },
    ]);
    expect(conflictOf(fixed, { day: TODAY, km: 46_500 })).toBeUndefined();
  });

  test.each([
    ["reopened", reopenDeadline(renewed, service.id, undefined, "")],
    ["deleted", removeDeadlines(renewed, ({ id }) => id === service.id)],
  ])("still moves that threshold once the job is %s", (_name, household) => {
    const { job, counted } = conflictOf(household, { day: TODAY, km: 46_500 });
    expect([job, counted.mileageThresholdKm]).toEqual([undefined, 79_200]);
    const corrections = [{ id: counted.id, km: 46_200 }];
    const fixed = applyFixes(household, panda.id, { corrections }, "");
    expect(fixed.deadlines.at(-1)).toMatchObject({ mileageThresholdKm: 61_200, completedKm: null });
    expect(conflictOf(fixed, { day: TODAY, km: 46_500 })).toBeUndefined();
  });

  test("leaves a threshold that the owner set", () => {
    const own = patchDeadline(renewed, renewed.deadlines[1].id, { mileageThresholdKm: 60_000 }, "");
    expect(applyFixes(own, panda.id, fixes, "").deadlines[1].mileageThresholdKm).toBe(60_000);
  });

  test("becomes the mileage all the same, and is asked about again only while a threshold is late", () => {
    const overruled = read({ [TODAY]: 46_500 }, renewed);
    const later = { day: "2027-07-01", km: 47_500 };
    expect(odometerOf(overruled).mileageKm).toBe(46_500);
    expect(conflictOf(overruled, later).job.id).toBe(service.id);
    const alone = removeDeadlines(overruled, ({ status }) => status === "open");
    expect(conflictOf(alone, later)).toBeUndefined();
  });
});

describe("a threshold that was counted without a reading of its own job", () => {
  const tyres = sampleDeadline(panda.id, { completedAt: "2027-05-25", completedKm: 64_200 });
  const renewBlind = (household) => renew(complete(household, "2027-05-25", null));
  const besideTyres = renewBlind({ ...read(READINGS), deadlines: [service, tyres] });
  const reading = { day: TODAY, km: 46_500 };

  const sources = [
    ["the owner's mistyped one", renewBlind(read({ ...READINGS, "2027-05-24": 64_200 }))],
    ["another job's mistyped one", besideTyres],
    [
      "one that is corrected since",
      patchDeadline(besideTyres, tyres.id, { completedKm: 46_200 }, ""),
    ],
    ["one that is deleted since", removeDeadlines(besideTyres, ({ id }) => id === tyres.id)],
  ] as const;

  test.each(sources)("from %s is named by the next reading, and moves", (_name, household) => {
    expect(household.deadlines.at(-1).mileageThresholdKm).toBe(79_200);
    expect(conflictOf(household, reading)?.job?.id).toBe(service.id);
    const corrections = [{ id: service.id, km: 46_200 }];
    const fixed = applyFixes(household, panda.id, { corrections }, "");
    expect(fixed.deadlines.at(-1).mileageThresholdKm).toBe(61_200);
    expect(conflictOf(fixed, reading)?.job?.id).not.toBe(service.id);
  });

  test.each(sources)("from %s moves once the job is completed with its reading", (_name, late) => {
    const fixed = complete(late, "2027-05-25", 46_200);
    const [before, after, next] = [late.deadlines[0], fixed.deadlines[0], late.deadlines.at(-1)];
    expect(getNextCorrection(fixed, before, after, next)).toEqual({ mileageThresholdKm: 61_200 });
    expect(getNextCorrection(late, before, before, next)).toEqual({});
  });

  test("is not questioned once the owner has set another", () => {
    const renewed = renewBlind(read(READINGS));
    const own = patchDeadline(renewed, renewed.deadlines[1].id, { mileageThresholdKm: 75_000 }, "");
    expect(conflictOf(own, reading)).toBeUndefined();
    const fixed = complete(own, "2027-05-25", 46_200);
    expect(getNextCorrection(fixed, own.deadlines[0], ...fixed.deadlines)).toEqual({});
  });

  test("is still questioned once a later job's reading is corrected", () => {
    const later = patchDeadline(besideTyres, tyres.id, { completedAt: "2027-05-28" }, "");
    const fixed = applyFixes(later, panda.id, { corrections: [{ id: tyres.id, km: 46_300 }] }, "");
    expect(conflictOf(fixed, reading).job.id).toBe(service.id);
  });

  test("is still questioned after a reading that came while its job was reopened", () => {
    const corrected = read(
      { [TODAY]: reading.km },
      reopenDeadline(besideTyres, service.id, "", ""),
    );
    const time = { now: "2027-06-02T10:00:00.000Z", today: "2027-06-02" };
    const again = completeDeadline(corrected, service.id, { completedAt: "2027-05-25" }, time);
    expect(conflictOf(again, { day: "2027-07-01", km: 47_500 }).job.id).toBe(service.id);
  });

  test("is not questioned when it is rounded up, nor by an older job's reading", () => {
    const renewed = renewBlind(read(READINGS));
    const { id } = renewed.deadlines[1];
    const rounded = patchDeadline(renewed, id, { mileageThresholdKm: 62_000 }, "");
    expect(conflictOf(rounded, reading)).toBeUndefined();
    expect(conflictOf(rounded, { day: "2026-03-01", km: 30_000, job: tyres })).toBeUndefined();
  });
});

test("numbers typed as miles keep their digits, on that vehicle alone", () => {
  const renewed = renew(complete(read(READINGS), TODAY, 46_200));
  const elsewhere = sampleDeadline("vespa", { mileageThresholdKm: 9_000 });
  const household = { ...renewed, deadlines: [...renewed.deadlines, elsewhere] };
  const fixed = applyFixes(household, panda.id, { typedIn: "mi" }, "");
  const { readings, distanceUnit } = odometerOf(fixed);
  expect(readings.map(({ km }) => fromKm(km, distanceUnit))).toEqual([40_000, 45_000, 46_200]);
  expect(distanceUnit).toBe("mi");
  expect(fixed.deadlines[1]).toMatchObject({ mileageThresholdKm: 98_492, repeat: { km: 24_140 } });
  expect(fixed.deadlines[1].thresholdFrom.km).toBe(fixed.deadlines[0].completedKm);
  expect(fixed.deadlines[2]).toBe(elsewhere);
});

test("daily readings stay few, and still give a pace", () => {
  const days = Array.from({ length: 400 }, (_, day) => [shiftDays("2026-01-01", day), day * 100]);
  const odometer = odometerOf(read(Object.fromEntries(days)));
  const pace = getPace(odometer);
  expect([odometer.readings.length, pace.km / pace.days]).toEqual([12, 100]);
});

test.each([4_500, 470_000])("a mistaken %d spoils no pace once it is corrected", (km) => {
  const mistaken = read({ "2027-01-02": 45_000, "2027-02-01": km });
  expect(getPace(odometerOf(mistaken))).toBeNull();
  const corrected = read({ "2027-03-03": 46_000 }, mistaken);
  expect(getPace(odometerOf(corrected))).toMatchObject({ km: 1_000, days: 60 });
});

test("an older job's reading gives the pace, unless it contradicts the mileage", () => {
  const paceWith = (km: number) =>
    getPace(odometerOf(complete(read({ [TODAY]: 45_000 }), "2026-12-03", km)));
  expect(paceWith(33_000)).toEqual({ km: 12_000, days: 180, until: TODAY });
  expect(paceWith(330_000)).toBeNull();
});

test.each([
  [{}, "Date of reading not known"],
  [{ [TODAY]: 1 }, "Read today"],
  [{ "2027-05-20": 1 }, "Read 12 days ago"],
  [{ "2026-03-03": 1 }, "Read on 3 Mar 2026"],
])("the age of readings %j", (readings, text) => {
  expect(formatReadingAge(odometerOf(read(readings)), TODAY)).toBe(text);
});
