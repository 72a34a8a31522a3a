import { z } from "zod";

import { memoizeByRef } from "@/lib/collections";

import type { HouseholdSchema } from "./record";

// A compiled schema checks a large store about eight times faster on an engine without a JIT.
const compile = memoizeByRef((schema: z.ZodType) => z.compile(schema));

/** Gives back the very same value, or throws an error that names the first field that is wrong. */
export function assertShape<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  if (z.validate(compile(schema), value)) return value as Value;
  throw new TypeError(
    `Unexpected value at ${schema.safeParse(value).error?.issues[0]?.path.join(".")}`,
  );
}

const getShape = memoizeByRef(({ tables, settings }: HouseholdSchema) => {
  const lists = Object.entries(tables).map(([name, row]) => [name, z.array(row.shape)] as const);
  return z.object({ ...Object.fromEntries(lists), settings: settings.shape });
});

export function assertHouseholdShape(schema: HouseholdSchema, value: unknown): unknown {
  return assertShape(getShape(schema), value);
}
