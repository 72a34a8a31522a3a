import * as fc from "fast-check";

import reminders from "@tests/fixtures/cases/reminders.json";
import { oracleReminders, ZONES } from "@tests/support/reminder-oracle";
import { sampleDeadline } from "@tests/support/samples";

import { shiftDays } from "./calendar";
import { createReminderLister, planReminders } from "./reminder-plan";

const SETTINGS = { remindWhenOverdue: false };

// The tests run with the engine's own zone set to another one, as Hermes has it after travel.
test.each(reminders.cases)("$name", ({ zone, now, dueDate, offsets, time, fireAt }) => {
  const deadline = sampleDeadline("v", {
    dueDate,
    reminderOffsetsDays: offsets,
    reminderTime: time,
  });
  const moment = { now: Date.parse(now), zone };
  expect(
    planReminders([deadline], SETTINGS, moment).earliest.map((reminder) => reminder.fireAt),
  ).toEqual(fireAt.map(Date.parse));
  expect(
    createReminderLister(SETTINGS, moment)(deadline).filter(({ hasPassed }) => !hasPassed),
  ).toHaveLength(fireAt.length);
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
    days: fc.integer({ min: -2, max: 3 }),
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
      const deadlines = rules.map(({ days, ...rest }) =>
        sampleDeadline("v", { ...rest, dueDate: shiftDays(day, days) }),
      );
      const expected = oracleReminders(deadlines, remindWhenOverdue, now, zone);
      const { earliest, total } = planReminders(
        deadlines,
        { remindWhenOverdue },
        { now, zone },
        limit,
      );
      expect(total).toBe(expected.length);
      expect(
        earliest.map(({ deadline, offsetDays, fireAt }) => ({
          id: deadline.id,
          offset: offsetDays,
          fireAt,
        })),
      ).toEqual(expected.slice(0, limit));
    }),
    { seed: 2, numRuns: 600 },
  );
});
