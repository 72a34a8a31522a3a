import * as fc from "fast-check";

import totals from "@tests/fixtures/cases/totals.json";
import { dueIn, householdWith } from "@tests/support/households";
import { nextId } from "@tests/support/ids";
import { NOW, TODAY } from "@tests/support/now";
import { sampleDeadline, sampleVehicle } from "@tests/support/samples";

import { shiftDays, shiftMonths } from "./calendar";
import { completeDeadline, getNextFields } from "./completion";
import { addDeadline, requireById } from "./edits";
import { getForecast } from "./forecast";

const [panda, vespa] = [sampleVehicle(), sampleVehicle({ plate: "EX40917" })];
const forecastOf = (deadlines, today = TODAY) =>
  getForecast(householdWith([panda], deadlines), today, null);
const expectedDays = (deadlines) =>
  forecastOf(deadlines).months.flatMap(({ expected }) => expected.map(({ dueDate }) => dueDate));

test.each(totals.cases)("$name", ({ today, deadlines, toPay, yearAhead }) => {
  const records = deadlines.map(({ dueDate, months, amount, status }) =>
    sampleDeadline(panda.id, {
      dueDate,
      amount,
      repeat: months ? { months, from: "due" } : "never",
      completedAt: status === "completed" ? dueDate : null,
    }),
  );
  const forecast = forecastOf(records, today);
  const bars = forecast.months.reduce((sum, { amount }) => sum + amount, 0);
  expect([forecast.toPay.amount, forecast.year.amount, bars]).toEqual([
    toPay,
    yearAhead,
    yearAhead,
  ]);
});

test("renewing a job on time leaves the year's total unchanged but for the amount paid", () => {
  const rule = fc.record({
    months: fc.constantFrom(1, 2, 3, 5, 6, 12, 24),
    from: fc.constantFrom("due", "done"),
  });
  const job = fc.record({
    days: fc.integer({ min: -90, max: 400 }),
    cents: fc.integer({ min: 0, max: 500_000 }),
    repeat: fc.option(rule),
  });
  const scene = fc.record({
    today: fc.integer({ min: 0, max: 730 }).map((days) => shiftDays(TODAY, days)),
    daysEarly: fc.integer({ min: 0, max: 27 }),
    jobs: fc.array(job, { minLength: 1, maxLength: 8 }),
  });
  fc.assert(
    fc.property(scene, ({ today, daysEarly, jobs: [first, ...others] }) => {
      // Doing a job early moves its later dates if they count from the day done.
      const jobs = [{ ...first, days: first.repeat?.from === "done" ? 0 : daysEarly }, ...others];
      const deadlines = jobs.map(({ days, cents, repeat }, index) =>
        sampleDeadline(panda.id, {
          title: `Job ${index}`,
          dueDate: shiftDays(today, days),
          amount: cents / 100,
          repeat,
        }),
      );
      const { id } = deadlines[0];
      const before = householdWith([panda], deadlines);
      const completed = completeDeadline(before, id, { completedAt: today }, { now: NOW, today });
      const fields = getNextFields(completed, requireById(completed.deadlines, id));
      const renewed = addDeadline(completed, nextId(), fields, NOW);
      const [total, ...after] = [before, completed, renewed].map((household) =>
        Math.round(getForecast(household, today, null).year.amount * 100),
      );
      expect(after).toEqual([total - first.cents, total - first.cents]);
    }),
    { seed: 5, numRuns: 500 },
  );
});

test("what is to pay takes everything overdue and runs to day 90", () => {
  const open = [
    [1, -400],
    [20, 0],
    [null, 40],
    [300, 90],
    [4000, 91],
  ].map(([amount, days]) => dueIn(panda, "tyres", days, { amount, repeat: "never" }));
  expect(forecastOf(open).toPay).toEqual({ count: 4, amount: 321, missing: 1, expected: 0 });
});

test("the year runs from today to the end of the twelfth month, with what is overdue apart", () => {
  const deadlines = ["2027-01-30", "2027-01-31", "2027-02-28", "2027-12-31", "2028-01-01"].map(
    (dueDate) => sampleDeadline(panda.id, { dueDate, repeat: "never" }),
  );
  const { months } = forecastOf(deadlines, "2027-01-31");
  expect(months.map(({ count }) => count)).toEqual([1, 1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1]);
  expect(months.slice(0, 2)).toMatchObject([
    { month: "2027-01", overdue: [deadlines[0]], deadlines: [deadlines[1]] },
    { month: "2027-02", overdue: [] },
  ]);
  expect(forecastOf([], "2027-08-31").months.at(-1).month).toBe("2028-07");
});

test("repeats keep their day through a short month, and an overdue job counts from today if its rule does", () => {
  const quarterly = (dueDate: string, from: "due" | "done") =>
    expectedDays([sampleDeadline(panda.id, { dueDate, repeat: { months: 3, from } })]);
  expect(quarterly("2026-11-30", "due")).toEqual([
    "2027-02-28",
    "2027-05-30",
    "2027-08-30",
    "2027-11-30",
  ]);
  expect(quarterly("2026-11-30", "done")).toEqual(["2027-04-06", "2027-07-06", "2027-10-06"]);
});

test("only the newest deadline of a job that goes on has repeats", () => {
  const reopened = dueIn(panda, "tyres", 4);
  const next = dueIn(panda, "tyres", 0, { dueDate: "2027-04-10", previousDeadlineId: reopened.id });
  const ended = dueIn(panda, "insurance", -9, { completedAt: TODAY, nextNotNeeded: true });
  expect(expectedDays([reopened, next, ended])).toEqual(["2027-10-10"]);
});

test("repeats follow the filter, and a sold vehicle has none", () => {
  const deadlines = [
    dueIn(panda, "tyres", -9, { completedAt: TODAY, amount: 1 }),
    dueIn(vespa, "tyres", -9, { completedAt: TODAY, amount: 10 }),
  ];
  const yearOf = (vehicles, filter) =>
    getForecast(householdWith(vehicles, deadlines), TODAY, filter).year.amount;
  expect(yearOf([panda, vespa], vespa.id)).toBe(20);
  expect(yearOf([panda, { ...vespa, soldOn: TODAY }], null)).toBe(2);
});

describe("a date that the owner entered without linking it is not expected as well", () => {
  const job = (dueDate: string, months: number, changes = {}) =>
    sampleDeadline(panda.id, {
      dueDate,
      amount: 100,
      repeat: { months, from: "due" },
      completedAt: dueDate < TODAY ? dueDate : null,
      ...changes,
    });
  const yearly = (...days: string[]) => days.map((day) => job(day, 12));

  test.each([
    ["last year's policy and this year's", yearly("2026-03-01", "2027-03-10"), 100],
    ["a policy renewed a little early", yearly("2026-03-01", "2027-02-10"), 100],
    ["three years of history", yearly("2024-03-01", "2025-03-01", "2026-03-01"), 100],
    [
      "services at uneven gaps",
      yearly("2022-03-11", "2023-06-01", "2025-08-20", "2027-04-10"),
      100,
    ],
    ["a policy started after a lapse", yearly("2025-10-01", "2027-12-15"), 100],
    ["history with years missing", yearly("2023-03-01", "2027-03-01"), 100],
    [
      "a policy that is overdue now",
      yearly("2025-12-20").concat(job("2026-12-20", 12, { completedAt: null })),
      100,
    ],
    ["both tyre changes", [job("2027-04-15", 6), job("2027-10-20", 6)], 200],
    ["three instalments", ["01", "02", "03"].map((month) => job(`2027-${month}-15`, 1)), 1_200],
  ])("%s", (_, deadlines, total) => expect(forecastOf(deadlines).year.amount).toBe(total));

  test("an extra service between two that are linked", () => {
    const [first, extra] = yearly("2025-03-01", "2025-09-10");
    const next = job("2026-03-01", 12, { previousDeadlineId: first.id });
    expect(forecastOf([first, extra, next]).year.amount).toBe(100);
  });

  test.each([
    [1, 2_300],
    [12, 1_200],
  ])("but an overdue monthly one counts beside one renewed every %i months", (months, total) => {
    const done = job(shiftMonths("2026-12-25", -months), months);
    const renewed = job("2026-12-25", months, { previousDeadlineId: done.id, completedAt: null });
    const overdue = job("2026-12-01", 1, { completedAt: null });
    expect(forecastOf([done, renewed, overdue]).year.amount).toBe(total);
  });

  test.each([
    ["two policies of one title", yearly("2026-06-05", "2027-01-15"), 200],
    ["two monthly ones", [job("2027-01-10", 1), job("2027-01-31", 1)], 2_400],
    ["two of one day", [job("2027-01-10", 1), job("2027-01-10", 1)], 2_400],
    ["another title", [job("2026-03-01", 12), job("2027-03-01", 12, { title: "Breakdown" })], 200],
  ])("but %s count apart", (_, deadlines, total) =>
    expect(forecastOf(deadlines).year.amount).toBe(total),
  );
});
