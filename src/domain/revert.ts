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
  /** False if part of the change had to stay, because a later edit builds on it. */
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

/** Null if one of the changed fields was edited again. Fields depend on each other, so all go back or none. */
function revertFields<Item extends object>(now: Item, before: Item, after: Item): Item | null {
  if (before === after) return now;
  if (now === after) return before;
  const later = getChangedFields(after, now);
  const changed = Object.keys(getChangedFields(before, after));
  const isOverwritten = changed.some((field) => field !== "updatedAt" && field in later);
  return isOverwritten ? null : { ...before, ...later };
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

  let areFieldsBack = true;
  function revertRecord<Item extends object>(now: Item, was?: Item, became?: Item): Item {
    const reverted = was && became ? revertFields(now, was, became) : now;
    areFieldsBack &&= reverted !== null;
    return reverted ?? now;
  }
  const settings = revertRecord(present.settings, before.settings, after.settings);
  const withOldFields = mapTables({ ...present, settings }, (rowsOf) =>
    rowsOf(present).map((row) =>
      revertRecord(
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
  const areRecordsBack = [...had, ...left].every(
    (key) => had.has(key) === left.has(key) || had.has(key) === has.has(key),
  );
  return { household, isWhole: areFieldsBack && areRecordsBack };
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
