import * as fc from "fast-check";

import reminders from "@tests/fixtures/cases/reminders.json";
import { dueIn, householdWith } from "@tests/support/households";
import { NOW, TODAY } from "@tests/support/now";
import { expectEarliest, oracleReminders, ZONES } from "@tests/support/reminder-oracle";
import { sampleDeadline, sampleVehicle } from "@tests/support/samples";

import { shiftDays } from "./calendar";
import { planReminders } from "./reminder-plan";
import { selectSchedules } from "./reminder-schedule";
import { getReminderMinute, listReminders } from "./reminder-timing";

const panda = sampleVehicle();
const MOMENT = { now: Date.parse(NOW), zone: "Europe/Rome" };

function schedulesOf(deadlines, remindWhenOverdue = false, vehicle = panda) {
  const household = householdWith([vehicle], deadlines);
  return selectSchedules({ ...household, settings: { ...household.settings, remindWhenOverdue } });
}

const offsetsOf = (schedules, limit = 60) =>
  planReminders(schedules, MOMENT, limit).planned.map(({ offsetDays }) => offsetDays);

// The tests run with the engine's own zone set to another one, as Hermes has it after travel.
test.each(reminders.cases)("$name", ({ zone, now, dueDate, offsets, time, fireAt }) => {
  const deadline = sampleDeadline(panda.id, {
    dueDate,
    reminderOffsetsDays: offsets,
    reminderTime: time,
  });
  const moment = { now: Date.parse(now), zone };
  expect(
    planReminders(schedulesOf([deadline]), moment).planned.map((reminder) => reminder.fireAt),
  ).toEqual(fireAt.map(Date.parse));
  expect(
    listReminders(schedulesOf([deadline])[0], moment).filter(({ hasPassed }) => !hasPassed),
  ).toHaveLength(fireAt.length);
});

test("a reminder that came further east holds back no other deadline's of that minute", () => {
  const schedules = schedulesOf(
    ["insurance", "tyres"].map((type) => dueIn(panda, type, 1, { reminderOffsetsDays: [0] })),
  );
  const [came, other] = schedules;
  const delivered = [{ deadlineId: came.id, minute: getReminderMinute(came, 0) }];
  const { planned } = planReminders(schedules, { ...MOMENT, delivered });
  expect(planned.map(({ schedule }) => schedule)).toEqual([other]);
});

test("the plan equals the oracle's earliest reminders around clock changes", () => {
  const changeDays = [
    "2027-03-14",
    "2027-03-28",
    "2027-04-04",
    "2027-09-05",
    "2027-10-03",
    "2027-10-31",
    "2027-11-07",
  ];
  const rule = fc.record({
    days: fc.oneof(fc.integer({ min: -2, max: 3 }), fc.constantFrom(-29, -30, -31, -900)),
    snoozeDays: fc.option(fc.integer({ min: -1, max: 3 }), { freq: 2 }),
    reminderOffsetsDays: fc.uniqueArray(fc.integer({ min: 0, max: 4 }), { maxLength: 5 }),
    reminderTime: fc.constantFrom(
      "00:00",
      "00:30",
      "01:45",
      "02:00",
      "02:15",
      "02:59",
      "03:00",
      "03:10",
      "09:00",
      "23:30",
    ),
    completedAt: fc.constantFrom(null, null, null, "2027-01-01"),
  });
  const scene = fc.record({
    day: fc.constantFrom(...changeDays),
    zone: fc.constantFrom(...ZONES),
    minutes: fc.integer({ min: -1_440, max: 720 }),
    rules: fc.array(rule, { maxLength: 60, size: "max" }),
    limit: fc.integer({ min: 1, max: 60 }),
    remindWhenOverdue: fc.boolean(),
  });
  fc.assert(
    fc.property(scene, ({ day, zone, minutes, rules, limit, remindWhenOverdue }) => {
      const now = Date.parse(day) + minutes * 60_000;
      const deadlines = rules.map(({ days, snoozeDays, ...rest }) =>
        sampleDeadline(panda.id, {
          ...rest,
          repeat: "never",
          dueDate: shiftDays(day, days),
          snoozedUntil: snoozeDays === null ? null : shiftDays(day, snoozeDays),
        }),
      );
      const expected = oracleReminders(deadlines, remindWhenOverdue, now, zone);
      const schedules = schedulesOf(deadlines, remindWhenOverdue);
      const { planned, nextWaiting, waiting } = planReminders(schedules, { now, zone }, limit);
      expectEarliest(
        planned.map(({ schedule: { id }, offsetDays, fireAt }) => ({
          id,
          offset: offsetDays,
          fireAt,
        })),
        expected,
        limit,
      );
      const beyond = expected.slice(limit).filter(({ isFollowUp }) => !isFollowUp);
      expect(waiting).toBe(beyond.length);
      expect(nextWaiting).toHaveLength(
        beyond.filter(({ fireAt }) => fireAt === beyond[0].fireAt).length,
      );
    }),
    { seed: 2, numRuns: 250 },
  );
});

test("switching Keep reminding me on takes no reminder off the schedule", () => {
  const job = fc.record({
    // Equal dates put the limit among ties.
    days: fc.oneof(fc.integer({ min: -400, max: 400 }), fc.constantFrom(-20, 40)),
    snoozeDays: fc.option(fc.integer({ min: -5, max: 70 }), { freq: 2 }),
    reminderOffsetsDays: fc.subarray([60, 30, 7, 1, 0]),
    mileageThresholdKm: fc.constantFrom(null, 40_000, 60_000),
    completedAt: fc.constantFrom(null, null, TODAY),
  });
  const car = { ...panda, readings: [{ day: TODAY, km: 45_000 }] };
  fc.assert(
    fc.property(fc.array(job, { maxLength: 80, size: "max" }), (jobs) => {
      const deadlines = jobs.map(({ days, snoozeDays, ...rest }, index) =>
        dueIn(car, "tyres", days, {
          ...rest,
          title: `Job ${index}`,
          snoozedUntil: snoozeDays === null ? null : shiftDays(TODAY, snoozeDays),
        }),
      );
      const [off, on] = [false, true].map((isOn) => {
        const { planned, waiting } = planReminders(schedulesOf(deadlines, isOn, car), MOMENT);
        return { waiting, keys: planned.map(({ schedule, fireAt }) => `${schedule.id} ${fireAt}`) };
      });
      expect(off.keys.filter((key) => !on.keys.includes(key))).toEqual([]);
      expect([on.waiting, new Set(on.keys).size]).toEqual([off.waiting, on.keys.length]);
      const added = on.keys.filter((key) => !off.keys.includes(key));
      expect(added).toHaveLength(Math.min(60 - off.keys.length, 3 * jobs.length));
      const countOf = ({ id }) => added.filter((key) => key.startsWith(id)).length;
      expect(deadlines.filter((deadline) => countOf(deadline) > 3)).toEqual([]);
    }),
    { seed: 3, numRuns: 150 },
  );
});

test("three follow-ups are planned at a time, also for a deadline entered long overdue", () => {
  const [soon, old] = [3, -400].map((days) => dueIn(panda, "insurance", days));
  expect(offsetsOf(schedulesOf([soon], true))).toEqual([1, 0, -1, -7, -30]);
  expect(offsetsOf(schedulesOf([old], true))).toEqual([-420, -450, -480]);
  expect(planReminders(schedulesOf([soon], true), MOMENT).firstLeftOut.offsetDays).toBe(-60);
  expect(offsetsOf(schedulesOf([old]))).toEqual([]);
  expect(planReminders(schedulesOf([soon, old], true), MOMENT).waiting).toBe(0);
});

test("a snooze is one more reminder, and never a second one on the same day", () => {
  const snoozed = (due: number, days: number) => [
    dueIn(panda, "insurance", due, { snoozedUntil: shiftDays(TODAY, days) }),
  ];
  expect(offsetsOf(schedulesOf(snoozed(10, 1)))).toEqual([9, 7, 1, 0]);
  expect(offsetsOf(schedulesOf(snoozed(10, 3)))).toEqual([7, 1, 0]);
  expect(offsetsOf(schedulesOf(snoozed(-5, 1)))).toEqual([-6]);
  expect(offsetsOf(schedulesOf(snoozed(-59, 1), true), 2)).toEqual([-60, -90]);
});

test("a snooze holds back the follow-ups until its day", () => {
  const snoozedFor = (days: number) =>
    offsetsOf(
      schedulesOf([dueIn(panda, "insurance", 1, { snoozedUntil: shiftDays(TODAY, days) })], true),
    );
  expect(snoozedFor(4)).toEqual([0, -3, -7, -30, -60]);
  expect(snoozedFor(101)).toEqual([0, -100, -120, -150, -180]);
});

test("a sold vehicle has no reminders", () => {
  const deadlines = [
    dueIn(panda, "insurance", 10),
    dueIn(panda, "tyres", -9, { completedAt: TODAY }),
  ];
  expect(schedulesOf(deadlines, true)).toHaveLength(2);
  expect(schedulesOf(deadlines, true, { ...panda, soldOn: TODAY })).toEqual([]);
});

test("a repeating job with no next date is asked about before its proposed date", () => {
  const done = (changes = {}) => [dueIn(panda, "insurance", 0, { completedAt: TODAY, ...changes })];
  expect(schedulesOf(done(), true)[0].dueDate).toBe("2028-01-06");
  expect(offsetsOf(schedulesOf(done()))).toEqual([30]);
  expect(offsetsOf(schedulesOf(done(), true))).toEqual([30, 7, 1, 0]);
  expect(offsetsOf(schedulesOf(done({ reminderOffsetsDays: [] }), true))).toEqual([
    30, -1, -7, -30,
  ]);
  expect(schedulesOf(done({ repeat: "never" }), true)).toEqual([]);
  expect(schedulesOf(done({ nextNotNeeded: true }), true)).toEqual([]);
});

test.each([
  ["2027-01-06", "2027-01-07"],
  ["2027-01-05", "2027-01-29"],
  ["2026-12-12", "2027-01-11"],
  ["2026-12-07", "2027-01-07"],
  ["2026-12-06", "2027-01-13"],
  ["2020-01-01", "2027-01-09"],
])(
  "a monthly job due %s, and left today with no next date, is asked about on %s",
  (dueDate, day) => {
    const repeat = { months: 1, from: "done" } as const;
    const job = sampleDeadline(panda.id, { dueDate, repeat, completedAt: dueDate });
    const { planned } = planReminders(schedulesOf([job]), MOMENT);
    expect(planned.map(({ fireAt }) => fireAt)).toEqual([Date.parse(`${day}T08:00Z`)]);
  },
);

test("the odometer is asked about on the estimated day and 90 days after its reading, if before the due date", () => {
  const readings = [
    { day: shiftDays(TODAY, -20), km: 44_000 },
    { day: TODAY, km: 45_000 },
  ];
  const plan = (days: number) => {
    const oil = { mileageThresholdKm: 47_000, reminderOffsetsDays: [7] };
    return offsetsOf(
      schedulesOf([dueIn(panda, "maintenance", days, oil)], false, { ...panda, readings }),
    );
  };
  expect([100, 47, 40, 30].map(plan)).toEqual([[60, 10, 7], [7], [7], [7]]);
});

test.each([61, 100, 120, 240])("of %i deadlines due on one day, each is mentioned", (count) => {
  const fleet = schedulesOf(Array.from({ length: count }, () => dueIn(panda, "road_tax", 40)));
  const mentioned = [30, 7, 1, 0].map((offset) => {
    const now = Date.parse(shiftDays(TODAY, 40 - offset));
    return planReminders(fleet, { ...MOMENT, now }).planned.map(({ schedule }) => schedule.id);
  });
  expect(new Set(mentioned.slice(0, Math.ceil(count / 60)).flat()).size).toBe(count);
});

test("the turns go on through the endless follow-ups", () => {
  const fleet = schedulesOf(
    Array.from({ length: 120 }, () => dueIn(panda, "road_tax", -50)),
    true,
  );
  const mentioned = [0, 30].flatMap((days) => {
    const now = Date.parse(shiftDays(TODAY, days));
    return planReminders(fleet, { ...MOMENT, now }).planned.map(({ schedule }) => schedule.id);
  });
  expect(new Set(mentioned).size).toBe(120);
});

test("within one minute, what is due today is not crowded out by old follow-ups", () => {
  const old = Array.from({ length: 70 }, () => dueIn(panda, "custom", -299));
  expect(offsetsOf(schedulesOf([...old, dueIn(panda, "insurance", 1)], true))[0]).toBe(0);
});
