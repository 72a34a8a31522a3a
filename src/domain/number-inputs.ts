import { z } from "zod";

import { formatCount } from "@/lib/format";
import { trimText } from "@/lib/text";
import { LIMITS } from "@/registry/limits";
import { DISTANCE_UNIT_NAMES } from "@/registry/vehicle-options";

import { fromKm, toKm, type DistanceUnit } from "./distance";
import { parseAmount, parseInteger, splitUnit, type ParseResult } from "./parse-input";

// Schemas that turn the text of one field into a number, and refuse it only in the app's own words.

type TextSchema<Value> = z.ZodType<Value, string>;

function readText(
  text: string,
  parse: (text: string) => ParseResult,
  context: z.RefinementCtx,
): number {
  const trimmed = trimText(text);
  const result =
    trimmed.length > LIMITS.typedLength
      ? { problem: "That is too long for a number." }
      : parse(trimmed);
  if ("value" in result) return result.value;
  context.addIssue(result.problem);
  return z.NEVER;
}

function parseBetween(text: string, min: number, max: number, problem: string): ParseResult {
  const result = parseInteger(text, problem);
  return "value" in result && (result.value < min || result.value > max) ? { problem } : result;
}

export function integerInput(min: number, max: number, problem: string): TextSchema<number> {
  const parse = (text: string): ParseResult => parseBetween(text, min, max, problem);
  return z.string().transform((text, context) => readText(text, parse, context));
}

export function optionalAmountInput(locale: string): TextSchema<number | null> {
  function parse(text: string): ParseResult {
    const result = parseAmount(text, locale);
    const isTooLarge = "value" in result && result.value > LIMITS.amount;
    return isTooLarge ? { problem: "That amount is too large." } : result;
  }
  return z
    .string()
    .transform((text, context) => (trimText(text) ? readText(text, parse, context) : null));
}

export interface TypedDistance {
  text: string;
  /** Applies unless the text names a unit. */
  unit: DistanceUnit;
  /** What the field started from. It is kept exactly if the text still says the same. */
  storedKm?: number | null;
}

export function formatDistanceInput(km: number | null | undefined, unit: DistanceUnit): string {
  return typeof km === "number" ? String(fromKm(km, unit)) : "";
}

export function getTypedUnit({ text, unit }: TypedDistance): DistanceUnit {
  return splitUnit(text)[1] ?? unit;
}

/** The same field in another unit. A typed number stays, and a stored one becomes `storedKm`. */
export function changeUnit(
  typed: TypedDistance,
  unit: DistanceUnit,
  storedKm = typed.storedKm,
): TypedDistance {
  const isStored = typed.text === formatDistanceInput(typed.storedKm, typed.unit);
  const text = isStored ? formatDistanceInput(storedKm, unit) : splitUnit(typed.text)[0];
  return { text, unit, storedKm };
}

function readDistance(typed: TypedDistance, min: number, context: z.RefinementCtx): number {
  const unit = getTypedUnit(typed);
  const max = fromKm(LIMITS.mileageKm, unit);
  const problem = `Enter whole ${DISTANCE_UNIT_NAMES[unit]} from ${min} to ${formatCount(max)}.`;
  function parse(text: string): ParseResult {
    if (!text) return { problem: "Enter the mileage." };
    if (/^[-−]/.test(text)) return { problem: "Mileage cannot be negative." };
    return parseBetween(splitUnit(text)[0], min, max, problem);
  }
  const distance = readText(typed.text, parse, context);
  if (typeof distance !== "number") return z.NEVER;
  const { storedKm } = typed;
  return storedKm && fromKm(storedKm, unit) === distance ? storedKm : toKm(distance, unit);
}

/** Gives kilometres. */
export const distanceInput = z
  .custom<TypedDistance>()
  .transform((typed, context) => readDistance(typed, 0, context));

export function optionalDistanceInput(min = 0): z.ZodType<number | null, TypedDistance> {
  return z
    .custom<TypedDistance>()
    .transform((typed, context) =>
      trimText(typed.text) ? readDistance(typed, min, context) : null,
    );
}
