import * as fc from "fast-check";

import { householdWith } from "@tests/support/households";
import { sampleDeadline, sampleVehicle } from "@tests/support/samples";

import { addMissing } from "./add-missing";
import { removeDeadlines } from "./edits";
import { findMissing, formatItemCounts, setChosen } from "./find-missing";
import { EMPTY_HOUSEHOLD } from "./household";

const van = sampleVehicle();

function seriesOf(length: number) {
  const series = [];
  while (series.length < length) {
    series.push(sampleDeadline(van.id, { previousDeadlineId: series.at(-1)?.id ?? null }));
  }
  return householdWith([van], series);
}

const without = (household, ids: string[]) =>
  ids.reduce((rest, gone) => removeDeadlines(rest, ({ id }) => id === gone), household);

const linksOf = ({ deadlines }) =>
  Object.fromEntries(deadlines.map(({ id, previousDeadlineId }) => [id, previousDeadlineId]));

test("deadlines added back in any order are linked as if they had never been deleted", () => {
  const backup = seriesOf(6);
  const someIds = fc.shuffledSubarray(backup.deadlines.map(({ id }) => id));
  fc.assert(
    fc.property(someIds, someIds, (deleted, ticked) => {
      const partly = addMissing(without(backup, deleted), backup, (key) =>
        ticked.includes(key.split("/")[1]),
      );
      const stillGone = deleted.filter((id) => !ticked.includes(id));
      expect(linksOf(partly)).toEqual(linksOf(without(backup, stillGone)));
      expect(linksOf(addMissing(partly, backup))).toEqual(linksOf(backup));
    }),
    { seed: 1, numRuns: 300 },
  );
});

test("a renewal made after the deletion keeps its place, so the series does not fork", () => {
  const backup = seriesOf(2);
  const [first, deleted] = backup.deadlines;
  const renewed = sampleDeadline(van.id, { previousDeadlineId: first.id });
  expect(linksOf(addMissing(householdWith([van], [first, renewed]), backup))).toEqual({
    [first.id]: null,
    [renewed.id]: first.id,
    [deleted.id]: null,
  });
});

test("two deadlines that the owner separated stay apart", () => {
  const backup = seriesOf(3);
  const [first, second, third] = backup.deadlines;
  const phone = householdWith([van], [first, { ...second, previousDeadlineId: null }]);
  expect(linksOf(addMissing(phone, backup))).toMatchObject({
    [second.id]: null,
    [third.id]: second.id,
  });
});

test("a vehicle whose plate is in use under another id is that vehicle, unless it was sold", () => {
  const retyped = sampleVehicle({ model: "Typed again" });
  const phone = householdWith([retyped]);
  const backup = seriesOf(1);
  expect(findMissing(phone, backup)).toMatchObject([
    { counterpart: retyped, items: [{ kind: "deadline" }] },
  ]);
  const added = addMissing(phone, backup);
  expect(added).toMatchObject({ vehicles: [retyped], deadlines: [{ vehicleId: retyped.id }] });
  expect(findMissing(added, backup)).toEqual([]);

  const sold = { ...van, soldOn: "2026-01-01" };
  expect(addMissing(phone, householdWith([sold])).vehicles).toEqual([retyped, sold]);
});

test("a deadline cannot be ticked without its missing vehicle", () => {
  const [{ items }] = findMissing(EMPTY_HOUSEHOLD, seriesOf(2));
  expect(formatItemCounts(items)).toBe("1 vehicle and 2 deadlines");
  const [vehicle, deadline] = items;
  const ticked = setChosen(new Set(), items, [deadline], true);
  expect(ticked).toEqual(new Set([vehicle.key, deadline.key]));
  expect(setChosen(ticked, items, [deadline], false)).toEqual(new Set([vehicle.key]));
  expect(setChosen(ticked, items, [vehicle], false)).toEqual(new Set());
});

test("a series that has since got another type is not cut by the deadline that comes back", () => {
  const backup = seriesOf(3);
  const [, deleted] = backup.deadlines;
  const moved = without(backup, [deleted.id]).deadlines.map((one) => ({ ...one, type: "custom" }));
  expect(addMissing(householdWith([van], moved), backup).deadlines).toEqual([
    ...moved,
    { ...deleted, previousDeadlineId: null },
  ]);
});
