import { z } from "zod";

import type { Pacer } from "@/lib/pacer";
import { schemas } from "@/schema/current";
import { kilometres, optional } from "@/schema/fields";
import { record, type HouseholdSchema, type RecordSchema } from "@/schema/record";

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

/**
 * Gives the household with absent fields at their defaults. Only today's schema drops unknown
 * fields, since a hand-made manifest may hold today's and name no version.
 */
export async function readWithinLimits(
  schema: HouseholdSchema,
  json: Json,
  pace: Pacer,
): Promise<Json> {
  function read({ limits }: RecordSchema, row: unknown, place: string): object {
    const checked = check(limits, row, place);
    return schema === schemas.household ? checked : { ...(row as Json), ...checked };
  }
  const household: Json = { settings: read(schema.settings, json.settings, "settings") };
  for (const [table, rowSchema] of Object.entries(schema.tables)) {
    const checked: object[] = (household[table] = []);
    for (const row of check(rows, json[table], table)) {
      const place = `${table.slice(0, -1)} ${checked.length + 1}`;
      if (checked.push(read(rowSchema, row, place)) % ROWS_PER_STEP === 0) await pace();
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
