import { z } from "zod";

import type { Field, FieldWithDefault } from "./fields";

type Fields = Record<string, Field<unknown>>;

export type ValueOf<Schema extends Field<unknown>> = z.infer<Schema["shape"]>;

type Values<Of extends Fields> = { [Name in keyof Of]: ValueOf<Of[Name]> };

type Defaults<Of extends Fields> = {
  [Name in keyof Of as Of[Name] extends FieldWithDefault<unknown> ? Name : never]: ValueOf<
    Of[Name]
  >;
};

export interface RecordSchema<Of extends Fields = Fields> extends Field<Values<Of>> {
  fields: Of;
  defaults: Defaults<Of>;
}

/** Derives a record's shape, limits and defaults from its fields. */
export function record<Of extends Fields>(fields: Of): RecordSchema<Of> {
  const collect = (part: keyof FieldWithDefault<unknown>): Record<string, unknown> =>
    Object.fromEntries(
      Object.entries<Partial<FieldWithDefault<unknown>>>(fields)
        .filter(([, field]) => part in field)
        .map(([name, field]) => [name, field[part]]),
    );
  return {
    fields,
    shape: z.object(collect("shape")) as z.ZodType<Values<Of>, Values<Of>>,
    limits: z.object(collect("limits")) as z.ZodType<Values<Of>>,
    defaults: collect("defaultValue") as Defaults<Of>,
  };
}

/** The tables and settings of one version. */
export interface HouseholdSchema {
  tables: Record<string, RecordSchema>;
  settings: RecordSchema;
}

export type HouseholdOf<Schema extends HouseholdSchema> = {
  [Table in keyof Schema["tables"]]: readonly ValueOf<Schema["tables"][Table]>[];
} & { settings: ValueOf<Schema["settings"]> };
