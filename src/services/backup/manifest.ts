import { z } from "zod";

import { getFilePaths } from "@/domain/file-owners";
import { findIntegrityError } from "@/domain/integrity";
import { instantRule, ROW_RULES, settingsRule } from "@/domain/record-rules";
import { TABLE_NAMES, type Household } from "@/format/current";
import { migrateHousehold } from "@/format/migrations";
import { indexById } from "@/lib/collections";
import type { Pacer } from "@/lib/pacer";

import { InvalidBackupError } from "./job";

export const MANIFEST_FILE = "manifest.json";
export const FORMAT_VERSION = 1;

/** The store version whose records a manifest of this format holds. */
const RECORDS_VERSION = 1;

/** Several times what the fullest store needs. Each one costs memory, however few bytes it takes. */
const MAX_OBJECTS_AND_LISTS = 500_000;

const ROWS_PER_STEP = 50;

// Rows are checked one by one, since a schema for the whole list would collect every mistake in it.
const rows = z.custom<unknown[]>(Array.isArray, "Not a list.");

const manifestSchema = z.object({
  createdAt: instantRule,
  appVersion: z.string(),
  vehicles: rows,
  deadlines: rows,
  attachments: rows,
  documents: rows.nullish(),
  settings: settingsRule,
  /** Sizes and checksums by archive path. Without them, the zip's own CRCs are used. */
  files: rows.optional(),
  leftOut: z
    .custom<string[]>(
      (labels) => Array.isArray(labels) && labels.every((label) => typeof label === "string"),
    )
    .catch([]),
});

/** In the file, the household's tables stand beside the other fields. */
export interface Manifest {
  createdAt: string;
  appVersion: string;
  /** Names the files that were missing or damaged when the backup was made. */
  leftOut: string[];
  household: Household;
}

const [QUOTE, BACKSLASH, OPEN_LIST, OPEN_OBJECT] = new TextEncoder().encode('"\\[{');

function countObjectsAndLists(json: Uint8Array): number {
  let count = 0;
  let isInText = false;
  for (let at = 0; at < json.length; at++) {
    const byte = json[at];
    if (byte === QUOTE) isInText = !isInText;
    else if (isInText && byte === BACKSLASH) at++;
    else if (!isInText && (byte === OPEN_LIST || byte === OPEN_OBJECT)) count++;
  }
  return count;
}

function parseJson(bytes: Uint8Array): unknown {
  // Each takes at least two bytes, so most manifests need no counting.
  const isLarge = bytes.length > 2 * MAX_OBJECTS_AND_LISTS;
  if (isLarge && countObjectsAndLists(bytes) > MAX_OBJECTS_AND_LISTS) {
    throw new InvalidBackupError(`Its ${MANIFEST_FILE} holds more records than the app can.`);
  }
  try {
    return JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes));
  } catch (cause) {
    const problem = cause instanceof SyntaxError ? "is not valid JSON" : "is not in UTF-8";
    throw new InvalidBackupError(`Its ${MANIFEST_FILE} ${problem}.`, { cause });
  }
}

function checkVersion(json: unknown): void {
  const version = (json as { formatVersion?: unknown } | null)?.formatVersion;
  if (version === FORMAT_VERSION) return;
  if (version === undefined) throw new InvalidBackupError("The archive was not made by this app.");
  if (typeof version === "number" && version > FORMAT_VERSION) {
    throw new InvalidBackupError(
      "It was made by a newer version of this app. Update the app and try again.",
    );
  }
  const shown = typeof version === "object" ? "" : `, ${JSON.stringify(version).slice(0, 20)},`;
  throw new InvalidBackupError(`Its format version${shown} is unknown.`);
}

/** Refuses with the first mistake, as in "deadline 3, dueDate: Not a real date." */
function check<Value>(rule: z.ZodType<Value>, value: unknown, ...place: string[]): Value {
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

const leavesArchive = (path: string): boolean =>
  /^([/\\]|\w:|\w+:\/)|(^|[/\\])\.\.([/\\]|$)/.test(path);

export async function parseManifest(bytes: Uint8Array, pace: Pacer): Promise<Manifest> {
  const json = parseJson(bytes);
  checkVersion(json);
  const { createdAt, appVersion, leftOut, settings, ...unchecked } = check(manifestSchema, json);
  const tables: Record<string, object[]> = {};
  for (const table of TABLE_NAMES) {
    const checked: object[] = (tables[table] = []);
    for (const row of unchecked[table] ?? []) {
      const place = `${table.slice(0, -1)} ${checked.length + 1}`;
      if (checked.push(check<object>(ROW_RULES[table], row, place)) % ROWS_PER_STEP === 0) {
        await pace();
      }
    }
  }
  const household = migrateHousehold({ ...tables, settings }, RECORDS_VERSION);
  const integrityError = findIntegrityError(household);
  if (integrityError) throw new InvalidBackupError(integrityError);
  if (getFilePaths(household).some(leavesArchive)) {
    throw new InvalidBackupError("It names a file outside the archive.");
  }

  const known = indexById(household.deadlines);
  const deadlines = household.deadlines.map((deadline) => {
    const { id, previousDeadlineId: previous } = deadline;
    const isDangling = previous !== null && (previous === id || !known.has(previous));
    return isDangling ? { ...deadline, previousDeadlineId: null } : deadline;
  });
  return { createdAt, appVersion, leftOut, household: { ...household, deadlines } };
}
