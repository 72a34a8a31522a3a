import { isEqual } from "es-toolkit/predicate/isEqual";

import { indexById } from "@/lib/collections";
import type { Household } from "@/schema/current";

import { addMissing } from "./add-missing";
import { getChangedFields, removeDeadlines } from "./edits";
import { getFileRefs } from "./file-owners";

/** The household on either side of one commit. */
export interface Change {
  before: Household;
  after: Household;
}

interface Reverted {
  household: Household;
  /** False if a later edit kept a record from going or from coming back. */
  isWhole: boolean;
}

type Rows<Item> = (household: Household) => readonly Item[];

function mapTables(
  household: Household,
  map: <Item extends { id: string }>(rowsOf: Rows<Item>) => readonly Item[],
): Household {
  return {
    ...household,
    vehicles: map(({ vehicles }) => vehicles),
    deadlines: map(({ deadlines }) => deadlines),
    attachments: map(({ attachments }) => attachments),
    documents: map(({ documents }) => documents),
  };
}

const getKeys = (household: Household): Set<string> =>
  new Set([
    ...household.vehicles.map(({ id }) => `vehicles/${id}`),
    ...household.deadlines.map(({ id }) => `deadlines/${id}`),
    ...getFileRefs(household).map(({ key }) => key),
  ]);

/** The record as it was, but for the fields that were edited after the change. */
function revertFields<Item extends object>(now: Item, before?: Item, after?: Item): Item {
  if (!before || !after || before === after) return now;
  return { ...before, ...getChangedFields(after, now) };
}

/** Removes what the change added, but for a record that was edited or added to since. */
function removeAdded(present: Household, { before, after }: Change): Household {
  const staying = mapTables(present, (rowsOf) =>
    rowsOf(present).filter(
      (row) =>
        indexById(rowsOf(before)).has(row.id) ||
        !isEqual(row, indexById(rowsOf(after)).get(row.id)),
    ),
  );
  const { attachments, documents } = staying;
  const withFiles = new Set(attachments.map(({ deadlineId }) => deadlineId));
  const rest = removeDeadlines(
    { ...present, attachments, documents },
    ({ id }) => !indexById(staying.deadlines).has(id) && !withFiles.has(id),
  );
  const inUse = new Set([...rest.deadlines, ...documents].map(({ vehicleId }) => vehicleId));
  return {
    ...rest,
    vehicles: rest.vehicles.filter(
      ({ id }) => indexById(staying.vehicles).has(id) || inUse.has(id),
    ),
  };
}

function revertChange(present: Household, change: Change): Reverted {
  const { before, after } = change;
  if (present === after) return { household: before, isWhole: true };

  const settings = revertFields(present.settings, before.settings, after.settings);
  const withOldFields = mapTables({ ...present, settings }, (rowsOf) =>
    rowsOf(present).map((row) =>
      revertFields(
        row,
        indexById(rowsOf(before)).get(row.id),
        indexById(rowsOf(after)).get(row.id),
      ),
    ),
  );

  const [had, left] = [getKeys(before), getKeys(after)];
  const merged = addMissing(removeAdded(withOldFields, change), before, (key) => !left.has(key));
  const household = mapTables(merged, (rowsOf) => {
    const places = new Map(rowsOf(before).map(({ id }, index) => [id, index]));
    const getPlace = ({ id }: { id: string }): number => places.get(id) ?? places.size;
    return [...rowsOf(merged)].sort((first, second) => getPlace(first) - getPlace(second));
  });

  const has = getKeys(household);
  const isWhole = [...had, ...left].every(
    (key) => had.has(key) === left.has(key) || had.has(key) === has.has(key),
  );
  return { household, isWhole };
}

/** Takes any changes back, newest first, and keeps the other edits that were made since. */
export function revertChanges(present: Household, changes: readonly Change[]): Reverted {
  let result: Reverted = { household: present, isWhole: true };
  for (const change of changes) {
    const { household, isWhole } = revertChange(result.household, change);
    result = { household, isWhole: isWhole && result.isWhole };
  }
  return result;
}
