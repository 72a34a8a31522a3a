import { z } from "zod";

import { getFilePaths } from "@/domain/file-owners";
import { findIntegrityError } from "@/domain/integrity";
import { instantRule, ROW_RULES, settingsRule } from "@/domain/record-rules";
import type { Household } from "@/format/current";
import { migrateHousehold } from "@/format/migrations";
import { indexById } from "@/lib/collections";

import { InvalidBackupError } from "./job";

export const MANIFEST_FILE = "manifest.json";
export const FORMAT_VERSION = 1;

/** The store version whose records a manifest of this format holds. */
const RECORDS_VERSION = 1;

const manifestSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  createdAt: instantRule,
  appVersion: z.string(),
  vehicles: z.array(ROW_RULES.vehicles),
  deadlines: z.array(ROW_RULES.deadlines),
  attachments: z.array(ROW_RULES.attachments),
  documents: z.array(ROW_RULES.documents).nullish(),
  settings: settingsRule,
  /** Sizes and checksums by archive path. Without them, the zip's own CRCs are used. */
  files: z.array(ROW_RULES.files).default([]),
});

/** In the file, the household's tables stand beside the other fields. */
export interface Manifest {
  formatVersion: typeof FORMAT_VERSION;
  createdAt: string;
  appVersion: string;
  household: Household;
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes));
  } catch (cause) {
    throw new InvalidBackupError(`Its ${MANIFEST_FILE} is not JSON in UTF-8.`, { cause });
  }
}

/** "deadline 3, dueDate: Not a real date." */
function describeIssue({ path, message }: z.core.$ZodIssue): string {
  const [list, index, ...fields] = path;
  const place =
    typeof index === "number" ? [`${String(list).slice(0, -1)} ${index + 1}`, ...fields] : path;
  return `Its ${MANIFEST_FILE} has a mistake in ${place.join(", ")}: ${message}`;
}

const leavesArchive = (path: string): boolean =>
  /^([/\\]|\w:|\w+:\/)|(^|[/\\])\.\.([/\\]|$)/.test(path);

export function parseManifest(bytes: Uint8Array): Manifest {
  const json = parseJson(bytes);
  const version = z.object({ formatVersion: z.json() }).safeParse(json).data?.formatVersion;
  if (version === undefined) throw new InvalidBackupError("The archive was not made by this app.");
  if (version !== FORMAT_VERSION) {
    throw new InvalidBackupError(
      typeof version === "number" && version > FORMAT_VERSION
        ? "It was made by a newer version of this app. Update the app and try again."
        : `Its format version, ${JSON.stringify(version).slice(0, 20)}, is unknown.`,
    );
  }

  const { data, error } = manifestSchema.safeParse(json);
  if (!data) throw new InvalidBackupError(error.issues.slice(0, 1).map(describeIssue).join());
  const { formatVersion, createdAt, appVersion, documents, ...records } = data;
  const household = migrateHousehold(
    { ...records, ...(documents && { documents }) },
    RECORDS_VERSION,
  );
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
  return { formatVersion, createdAt, appVersion, household: { ...household, deadlines } };
}
