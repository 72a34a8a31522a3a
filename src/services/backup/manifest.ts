import { z } from "zod";

import { getFilePaths } from "@/domain/file-owners";
import { indexById } from "@/lib/collections";
import type { Pacer } from "@/lib/pacer";
import type { Household } from "@/schema/current";
import { instant } from "@/schema/fields";
import { decodeHousehold, IntegrityError } from "@/storage/decode";

import { InvalidBackupError } from "./job";
import { withOwnMileage } from "./manifest-mileage";
import { check, findUnknownFields, MANIFEST_FILE, readWithinLimits } from "./manifest-records";

export const FORMAT_VERSION = 1;

/** A manifest that names no version holds records of this one, whose additions are all optional. */
const UNNAMED_RECORDS_VERSION = 2;

/** Several times what the fullest store needs. Each one costs memory, however few bytes it takes. */
const MAX_OBJECTS_AND_LISTS = 500_000;

const manifestSchema = z.object({
  formatVersion: z.int(),
  recordsVersion: z
    .int("Not a whole number.")
    .min(UNNAMED_RECORDS_VERSION, "Not a known version.")
    .nullish(),
  createdAt: instant.limits,
  appVersion: z.string(),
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
  recordsVersion: number;
  /** Names what it holds that a restore leaves out. */
  unknownFields: string[];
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

function checkVersion(json: unknown): asserts json is Record<string, unknown> {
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

const leavesArchive = (path: string): boolean =>
  /^([/\\]|\w:|\w+:\/)|(^|[/\\])\.\.([/\\]|$)/.test(path);

async function readHousehold(
  json: Record<string, unknown>,
  version: number,
  pace: Pacer,
): Promise<Household> {
  // These two tables are the app's additions. Without `files`, the zip's own CRCs are used.
  const tables = { ...json, documents: json.documents ?? [], files: json.files ?? [] };
  try {
    return await decodeHousehold(tables, version, (schema, value) =>
      readWithinLimits(schema, value as typeof json, pace),
    );
  } catch (error) {
    throw error instanceof IntegrityError ? new InvalidBackupError(error.message) : error;
  }
}

export async function parseManifest(bytes: Uint8Array, pace: Pacer): Promise<Manifest> {
  const json = parseJson(bytes);
  checkVersion(json);
  const { createdAt, appVersion, leftOut, ...versions } = check(manifestSchema, json);
  const recordsVersion = versions.recordsVersion ?? UNNAMED_RECORDS_VERSION;
  const household = await readHousehold(json, recordsVersion, pace);
  if (getFilePaths(household).some(leavesArchive)) {
    throw new InvalidBackupError("It names a file outside the archive.");
  }

  const vehicles = withOwnMileage(household.vehicles, json.vehicles as unknown[]);
  const known = indexById(household.deadlines);
  const deadlines = household.deadlines.map((deadline) => {
    const { id, previousDeadlineId: previous } = deadline;
    const isDangling = previous !== null && (previous === id || !known.has(previous));
    return isDangling ? { ...deadline, previousDeadlineId: null } : deadline;
  });
  return {
    createdAt,
    appVersion,
    leftOut,
    recordsVersion,
    household: { ...household, vehicles, deadlines },
    unknownFields: findUnknownFields(json, manifestSchema.shape),
  };
}
