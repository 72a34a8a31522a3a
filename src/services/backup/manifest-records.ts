import { z } from "zod";

import type { Pacer } from "@/lib/pacer";
import { schemas } from "@/schema/current";
import { kilometres, optional } from "@/schema/fields";
import { record, type HouseholdSchema } from "@/schema/record";

import { InvalidBackupError } from "./job";

export const MANIFEST_FILE = "manifest.json";

const ROWS_PER_STEP = 50;
const MAX_UNKNOWN_FIELDS_NAMED = 10;
const MAX_FIELD_NAME_SHOWN = 40;

/** What a manifest says of a vehicle beyond its stored fields. */
export const vehicleAdditions = record({ ownMileageKm: optional(kilometres) });

type Json = Record<string, unknown>;

/** Refuses with the first mistake, as in "deadline 3, dueDate: Not a real date." */
export function check<Value>(rule: z.ZodType<Value>, value: unknown, ...place: string[]): Value {
  const result = rule.safeParse(value);
  if (result.success) return result.data;
  const { path = [], message } = result.error.issues[0] ?? {};
  const found = path.reduce(
    (inner, key) => (inner as Record<PropertyKey, unknown> | null)?.[key],
    value,
  );
  const steps = path.map((key) => (typeof key === "number" ? `item ${key + 1}` : key));
  throw new InvalidBackupError(
    `Its ${MANIFEST_FILE} has a mistake in ${[...place, ...steps].join(", ")}: ${found === undefined ? "It is missing." : message}`,
  );
}

// Rows are checked one by one, since a schema for the whole list would collect every mistake in it.
const rows = z.custom<unknown[]>(Array.isArray, "Not a list.");

/** Gives the household with absent fields at their defaults, and without unknown ones. */
export async function readWithinLimits(
  { tables, settings }: HouseholdSchema,
  json: Json,
  pace: Pacer,
): Promise<Json> {
  const household: Json = { settings: check(settings.limits, json.settings, "settings") };
  for (const [table, { limits }] of Object.entries(tables)) {
    const checked: object[] = (household[table] = []);
    for (const row of check(rows, json[table], table)) {
      const place = `${table.slice(0, -1)} ${checked.length + 1}`;
      if (checked.push(check(limits, row, place)) % ROWS_PER_STEP === 0) await pace();
    }
  }
  return household;
}

/** The first few fields that hold something and that this version lacks, as in "insurer (vehicles)". */
export function findUnknownFields(json: Json, manifestFields: object): string[] {
  const { tables, settings } = schemas.household;
  const unknown = new Set<string>();
  function collect(row: Json, known: object, suffix: string): void {
    for (const name in row) {
      if (unknown.size === MAX_UNKNOWN_FIELDS_NAMED) return;
      if (!(name in known) && row[name] !== null)
        unknown.add(name.slice(0, MAX_FIELD_NAME_SHOWN) + suffix);
    }
  }
  collect(json, { ...manifestFields, ...tables, settings }, "");
  const vehicles = { fields: { ...tables.vehicles.fields, ...vehicleAdditions.fields } };
  for (const [part, { fields }] of Object.entries({ ...tables, vehicles, settings })) {
    for (const row of [json[part] ?? []].flat()) collect(row as Json, fields, ` (${part})`);
  }
  return [...unknown];
}
