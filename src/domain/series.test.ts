import { householdWith } from "@tests/support/households";
import { deadlineFields, sampleDeadline } from "@tests/support/samples";

import { addDeadline, removeDeadlines } from "./edits";
import { getSuccessor, selectWithoutNext } from "./series";

const done = (dueDate: string, changes = {}) =>
  sampleDeadline("panda", { dueDate, completedAt: dueDate, ...changes });

test("back-filled history leaves only the newest deadline without a successor", () => {
  const [newest, oldest, middle] = ["2026-03-01", "2024-03-01", "2025-03-01"].map((day) =>
    done(day),
  );
  const deadlines = [newest, oldest, middle];
  expect(selectWithoutNext(deadlines)).toEqual([newest]);
  expect(getSuccessor(deadlines, oldest.id)).toBe(middle);
});

test.each([
  ["a later one of the same type", {}, {}, true],
  ["the same day", {}, { dueDate: "2026-03-01" }, false],
  ["another type", {}, { type: "tyres" }, false],
  ["another vehicle", {}, { vehicleId: "vespa" }, false],
  [
    "a custom one with the same title",
    { type: "custom", title: "Permit" },
    { type: "custom", title: "permit" },
    true,
  ],
  [
    "a custom one with another title",
    { type: "custom", title: "Permit" },
    { type: "custom", title: "Toll" },
    false,
  ],
])("successor: %s", (_name, first, second, follows) => {
  const deadlines = [done("2026-03-01", first), sampleDeadline("panda", second)];
  expect(selectWithoutNext(deadlines)).toHaveLength(follows ? 0 : 1);
});

test("a linked deadline is the successor whatever its date, and Not needed ends the notice", () => {
  const first = done("2026-03-01");
  expect(
    selectWithoutNext([
      first,
      sampleDeadline("panda", { dueDate: "2026-01-01", previousDeadlineId: first.id }),
    ]),
  ).toEqual([]);
  expect(selectWithoutNext([{ ...first, nextNotNeeded: true }])).toEqual([]);
});

test("a series cannot fork, and deleting from its middle mends the link", () => {
  const first = done("2025-03-01");
  const second = done("2026-03-01", { previousDeadlineId: first.id });
  const third = sampleDeadline("panda", { previousDeadlineId: second.id });
  const household = householdWith([], [first, second, third]);
  expect(() =>
    addDeadline(household, "id", deadlineFields("panda", { previousDeadlineId: first.id }), ""),
  ).toThrow("already been prepared");
  expect(
    removeDeadlines(household, ({ id }) => id === second.id).deadlines[1].previousDeadlineId,
  ).toBe(first.id);
});

test("an early renewal does not make its own origin its successor", () => {
  const first = done("2027-10-15");
  const second = done("2027-07-06", { previousDeadlineId: first.id });
  expect(selectWithoutNext([first, second])).toEqual([second]);
});

test("a renewal that was moved to another vehicle leaves its origin without a next date", () => {
  const first = done("2026-03-01");
  expect(
    selectWithoutNext([first, sampleDeadline("vespa", { previousDeadlineId: first.id })]),
  ).toEqual([first]);
});
