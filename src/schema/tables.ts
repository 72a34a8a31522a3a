import { memoizeByRef } from "@/lib/collections";

import { schemas, TABLE_NAMES, type Household, type TableName } from "./current";

// A table is stored as { fields, rows }. With the field names given once, about twice as many
// records fit into the size limit. An id is given once too, and after that as the number of id cells
// back to its last use. That saves more than version 3 adds, so a full older store still fits.

interface StoredTable {
  fields: string[];
  rows: unknown[][];
}

interface Json {
  text: string;
  bytes: number;
}

/** Nearly all of it is ASCII, which needs no encoding to be counted. */
function countBytes(text: string): number {
  const rest = text.replace(/[ -~]+/g, "");
  return text.length - rest.length + new TextEncoder().encode(rest).length;
}

function toJson(value: object): Json {
  const text = JSON.stringify(value);
  return { text, bytes: countBytes(text) };
}

const findIdColumns = (fields: readonly string[]): number[] =>
  fields.flatMap((name, column) => (name === "id" || name.endsWith("Id") ? column : []));

function shortenIds({ fields, rows }: StoredTable): void {
  const columns = findIdColumns(fields);
  const lastUses = new Map<unknown, number>();
  let cell = 0;
  for (const values of rows) {
    for (const column of columns) {
      const id = values[column];
      const lastUse = lastUses.get(id);
      if (id !== null && lastUse !== undefined) values[column] = cell - lastUse;
      lastUses.set(id, cell++);
    }
  }
}

function expandIds({ fields, rows }: StoredTable): void {
  const columns = findIdColumns(fields);
  const ids: unknown[] = [];
  for (const values of rows) {
    for (const column of columns) {
      const stored = values[column];
      if (typeof stored === "number") values[column] = ids[ids.length - stored];
      ids.push(values[column]);
    }
  }
}

// Most edits leave most tables as they are, so a table is encoded only when it is replaced.
const ENCODERS = TABLE_NAMES.map((name): [TableName, (rows: readonly object[]) => Json] => {
  const fields = Object.keys(schemas.household.tables[name].fields) as (keyof object)[];
  return [
    name,
    memoizeByRef((rows: readonly object[]) => {
      const table = { fields, rows: rows.map((row) => fields.map((field) => row[field])) };
      shortenIds(table);
      return toJson(table);
    }),
  ];
});

function encodeParts(household: Household): [name: string, Json][] {
  return [
    ...ENCODERS.map(([name, encode]): [string, Json] => [name, encode(household[name])]),
    ["settings", toJson(household.settings)],
  ];
}

export function encodeHousehold(household: Household): string {
  const members = encodeParts(household).map(([name, { text }]) => `"${name}":${text}`);
  // `join` would copy the whole text one more time.
  return `{${members.reduce((all, member) => `${all},${member}`)}}`;
}

const MD5_BYTES_OVER_NULL = 30;

const getMd5Room = ({ files }: Household): number =>
  files.filter((file) => file.md5 === null).length * MD5_BYTES_OVER_NULL;

/**
 * What counts towards the size limit. It is the same on every device and after a restore,
 * so whatever could be saved can also be restored.
 */
export function getRecordBytes(household: Household): number {
  return encodeParts(household).reduce((sum, [, { bytes }]) => sum + bytes, getMd5Room(household));
}

const loadedFrom = new WeakMap<Household, string>();

export function noteLoadedFrom(household: Household, text: string): void {
  loadedFrom.set(household, text);
}

/** For showing. Loaded records are measured by their text, header included, so a launch encodes nothing. */
export function estimateRecordBytes(household: Household): number {
  const text = loadedFrom.get(household);
  return text ? countBytes(text) + getMd5Room(household) : getRecordBytes(household);
}

function decodeTable({ fields, rows }: StoredTable): object[] {
  expandIds({ fields, rows });
  // Copying a template is quicker than adding each field to an empty object.
  const template: Record<string, unknown> = Object.fromEntries(fields.map((name) => [name, null]));
  return rows.map((values) => {
    const row = { ...template };
    for (let column = fields.length - 1; column >= 0; column--) {
      row[fields[column] as string] = values[column];
    }
    return row;
  });
}

/** Turns the stored tables of any version into lists of records. The result is not yet checked. */
export function decodeTables({ settings, ...tables }: Record<string, unknown>): unknown {
  const lists = Object.entries(tables).map(([name, table]): [string, object[]] => [
    name,
    decodeTable(table as StoredTable),
  ]);
  return { ...Object.fromEntries(lists), settings };
}
