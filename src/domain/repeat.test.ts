import type { Deadline } from "@/schema/current";
import renewals from "@tests/fixtures/cases/renewals.json";
import repeatRules from "@tests/fixtures/cases/repeat-rules.json";
import { deadlineFields, sampleDeadline, vehicleFields } from "@tests/support/samples";
import { household, launchStore } from "@tests/support/store";

import { EMPTY_HOUSEHOLD } from "./household";
import { applyRule, countOtherWay, getMovedInterval, getNextRepeat, getRepeatRule } from "./repeat";

const { settings } = EMPTY_HOUSEHOLD;

test.each(renewals.cases)("both ways of counting: $name", ({ intervalMonths, ...dates }) => {
  const defaultIntervalsMonths = { ...settings.defaultIntervalsMonths, insurance: intervalMonths };
  const rule = getRepeatRule(sampleDeadline("panda"), { ...settings, defaultIntervalsMonths });
  expect([applyRule(dates, rule), applyRule(dates, countOtherWay(rule))]).toEqual([
    dates.prefill,
    dates.fromCompletion,
  ]);
});

test.each(repeatRules.cases)(
  "renewing: $name",
  async ({ name: _, completedOn, proposed, ...fields }) => {
    const store = await launchStore();
    const { records } = store;
    const newest = () => household(store).deadlines.at(-1);
    const vehicleId = await records.addVehicle(vehicleFields());
    await records.addDeadline(deadlineFields(vehicleId, fields as Partial<Deadline>));
    const dueDates = [];
    for (const day of completedOn) {
      await records.completeDeadline(newest().id, day);
      await records.renewDeadline(newest().id);
      dueDates.push(newest().dueDate);
    }
    expect(dueDates).toEqual(proposed);
  },
);

test.each([
  ["an ordinary day leaves the type's interval in charge", "2027-08-15", "2028-02-15", null],
  ["a short month is noted", "2027-08-30", "2028-02-29", { months: 6, from: "due", day: 30 }],
  ["the owner's own day is the new aim", "2027-08-31", "2028-02-20", null],
  ["so is a later day", "2027-08-15", "2028-02-29", null],
])("%s", (_name, before, dueDate, repeat) => {
  const previous = sampleDeadline("panda", { type: "tyres", dueDate: before });
  expect(getNextRepeat(previous, { ...previous, dueDate }, settings)).toEqual(repeat);
});

test.each([
  ["2027-03-15", "2027-09-15", 6],
  ["2027-03-15", "2029-03-15", 24],
  ["2027-08-31", "2028-02-29", 6],
  ["2027-03-15", "2027-09-16", null],
  ["2027-03-15", "2028-03-15", null],
  ["2027-03-15", "2027-03-15", null],
  ["2027-03-15", "2037-04-15", null],
])("a yearly proposal after %s moved to %s is an interval of %s", (dueDate, moved, months) => {
  const rule = { months: 12, from: "due" } as const;
  expect(getMovedInterval({ dueDate, completedAt: "2027-01-01" }, rule, moved)).toBe(months);
});

test("a rule counted from the day done takes no day from the due date", () => {
  const repeat = { months: 6, from: "done" } as const;
  const previous = sampleDeadline("panda", { repeat, dueDate: "2027-08-31" });
  expect(getNextRepeat(previous, { ...previous, dueDate: "2028-02-29" }, settings)).toEqual(repeat);
});
