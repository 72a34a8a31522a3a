import { z } from "zod";

import { normalizePlate } from "@/lib/plate";

// The kinds of field that records are made of. A limit may be loosened and never tightened, or an
// old backup would stop restoring. That is why they share no number with the forms.

export interface Field<Value> {
  /** What loading checks, so that no limit can lock the owner out of their data. */
  shape: z.ZodType<Value, Value>;
  /** What a restore accepts, and so what a save must satisfy. */
  limits: z.ZodType<Value>;
}

export interface FieldWithDefault<Value> extends Field<Value> {
  defaultValue: Value;
}

/** A field that a backup may lack. Null there means the same as absent. */
export function withDefault<Value>(
  { shape, limits }: Field<Value>,
  defaultValue: NoInfer<Value>,
): FieldWithDefault<Value> {
  return {
    shape,
    limits: limits.nullish().transform((value) => value ?? defaultValue),
    defaultValue,
  };
}

export function nullable<Value>({ shape, limits }: Field<Value>): Field<Value | null> {
  return { shape: shape.nullable(), limits: limits.nullable() };
}

export function optional<Value>(field: Field<Value>): FieldWithDefault<Value | null> {
  return withDefault(nullable(field), null);
}

export function unlimited<Value>(shape: z.ZodType<Value, Value>): Field<Value> {
  return { shape, limits: shape };
}

export function oneOf<const Value extends string>(...values: Value[]): Field<Value> {
  return unlimited(z.enum(values) as z.ZodType<Value, Value>);
}

export function text(min: number, max: number): Field<string> {
  const message = `Not a text of ${min} to ${max} characters.`;
  return {
    shape: z.string(),
    limits: z.string(message).trim().min(min, message).max(max, { error: message, abort: true }),
  };
}

export function integer(min: number, max: number): Field<number> {
  const message = `Not a whole number from ${min} to ${max}.`;
  return { shape: z.number(), limits: z.int(message).min(min, message).max(max, message) };
}

export function list<Item>({ shape, limits }: Field<Item>, max: number): Field<Item[]> {
  return {
    shape: z.array(shape),
    // The length is checked first, so that a huge list is refused without reading its items.
    limits: z
      .custom<unknown[]>(
        (value) => Array.isArray(value) && value.length <= max,
        `Not a list of at most ${max} items.`,
      )
      .pipe(z.array(limits)),
  };
}

export const flag = unlimited(z.boolean());
export const path = unlimited(z.string());
export const kilometres = integer(0, 2_000_000);
export const months = integer(1, 120);
export const id: Field<string> = { shape: z.string(), limits: z.guid("Not an id.") };
export const byteCount: Field<number> = { shape: z.number(), limits: z.int().min(0) };

export const instant: Field<string> = {
  shape: z.string(),
  limits: z
    .string()
    // Other programs write a space for the T, or an offset without its colon.
    .overwrite((written) => written.replace(" ", "T").replace(/([+-]\d\d)(\d\d)$/, "$1:$2"))
    .check(
      z.iso.datetime({ offset: true, local: true, error: "Not a real date and time in ISO 8601." }),
    ),
};

export const day: Field<string> = {
  shape: z.string().regex(/^\d{4}-\d\d-\d\d$/),
  limits: z.iso
    .date({ error: "Not a real date in the form YYYY-MM-DD.", abort: true })
    .refine((date) => date >= "1900" && date < "2200", "Not a year from 1900 to 2199."),
};

export const timeOfDay: Field<string> = {
  shape: z.string().regex(/^\d\d:\d\d$/),
  limits: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, "Not a time in the form HH:mm."),
};

export const amount: Field<number> = {
  shape: z.number(),
  limits: z
    .number()
    .min(0, "An amount cannot be negative.")
    .max(999_999_999.99, "The amount is too large.")
    .refine((value) => Number(value.toFixed(2)) === value, "It has more than two decimals."),
};

export const currency: Field<string> = {
  shape: z.string(),
  limits: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, "Not a three-letter currency code."),
};

export const fileName: Field<string> = {
  shape: z.string(),
  limits: z.string().min(1, "The name is empty.").max(255, "The name is too long."),
};

const offsetList = list(integer(0, 365), 5);

export const offsets: Field<number[]> = {
  shape: offsetList.shape,
  limits: offsetList.limits.refine(
    (days) => new Set(days).size === days.length,
    "Two reminders fall on the same day.",
  ),
};

export const plate: Field<string> = {
  shape: z.string(),
  limits: text(1, 100)
    // Release 1.0.0 could store a letter and its accent apart. Joining them would change the length.
    .limits.overwrite((typed) => {
      const clean = normalizePlate(typed);
      return clean === typed.normalize() ? typed : clean;
    })
    .check(z.regex(/^[\p{L}\p{M}\p{N}]{2,10}$/u, "A plate has 2 to 10 letters and digits.")),
};
