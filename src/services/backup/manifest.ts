import { z } from "zod";

import { getFilePaths, findIntegrityError, type Household } from "@/domain/household";
import {
  attachmentSchema,
  deadlineSchema,
  instantSchema,
  settingsSchema,
  storedFileSchema,
  vehicleSchema,
} from "@/domain/records";
import { indexById } from "@/lib/collections";

import { InvalidBackupError } from "./job";

export const MANIFEST_FILE = "manifest.json";
export const FORMAT_VERSION = 1;

const manifestSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  createdAt: instantSchema,
  appVersion: z.string(),
  vehicles: z.array(vehicleSchema),
  deadlines: z.array(deadlineSchema),
  attachments: z.array(attachmentSchema),
  settings: settingsSchema,
  /** Sizes and checksums by archive path. Without them, the zip's own CRCs are used. */
  files: z.array(storedFileSchema).default([]),
});

export type Manifest = Omit<z.infer<typeof manifestSchema>, keyof Household> & Household;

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

  const { data: manifest, error } = manifestSchema.safeParse(json);
  if (!manifest) throw new InvalidBackupError(error.issues.slice(0, 1).map(describeIssue).join());
  const integrityError = findIntegrityError(manifest);
  if (integrityError) throw new InvalidBackupError(integrityError);
  if (getFilePaths(manifest).some(leavesArchive)) {
    throw new InvalidBackupError("It names a file outside the archive.");
  }

  const known = indexById(manifest.deadlines);
  return {
    ...manifest,
    deadlines: manifest.deadlines.map((deadline) => {
      const { id, previousDeadlineId: previous } = deadline;
      const isDangling = previous !== null && (previous === id || !known.has(previous));
      return isDangling ? { ...deadline, previousDeadlineId: null } : deadline;
    }),
  };
}
