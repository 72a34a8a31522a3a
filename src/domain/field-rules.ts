import { z } from "zod";

import { formatCount } from "@/lib/format";
import { normalizePlate } from "@/lib/plate";
import { trimText } from "@/lib/text";
import { LIMITS } from "@/registry/limits";

// What the forms accept today. These may be tightened freely, since loading and restore do not use
// them. They must never accept more than the schema's limits do.

export const daySchema = z.iso
  .date({ error: "Not a real date in the form YYYY-MM-DD.", abort: true })
  .refine(
    (day) => day >= LIMITS.firstDay && day <= LIMITS.lastDay,
    `Choose a year from ${LIMITS.firstDay.slice(0, 4)} to ${LIMITS.lastDay.slice(0, 4)}.`,
  );

export const timeSchema = z.iso.time({ precision: -1, error: "Choose a time of day." });

export const textUpTo = (length: number): z.ZodString =>
  z
    .string()
    .overwrite(trimText)
    .max(length, `Use at most ${formatCount(length)} characters.`);

const plateLengthRule = `A plate has ${LIMITS.plateLength.min} to ${LIMITS.plateLength.max} letters and digits.`;

export const plateSchema = z
  .string()
  .trim()
  .max(LIMITS.typedLength, { error: plateLengthRule, abort: true })
  .pipe(
    z
      .string()
      // Some invisible characters count as letters.
      .overwrite((typed) => normalizePlate([...typed].map(trimText).join("")))
      .regex(/^[\p{L}\p{M}\p{N}]*$/u, "A plate has letters and digits only.")
      .min(LIMITS.plateLength.min, plateLengthRule)
      .max(LIMITS.plateLength.max, plateLengthRule),
  );

export const OFFSET_RULE = `Enter whole days from 0 to ${LIMITS.offsetDays}.`;

export const offsetsSchema = z
  .array(z.int(OFFSET_RULE).min(0, OFFSET_RULE).max(LIMITS.offsetDays, OFFSET_RULE))
  .max(LIMITS.offsetsPerDeadline, `Choose at most ${LIMITS.offsetsPerDeadline} reminders.`)
  .refine((days) => new Set(days).size === days.length, "Each reminder needs a day of its own.");
