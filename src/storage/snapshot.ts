import { z } from "zod";

import { findIntegrityError, type Household } from "@/domain/household";
import {
  attachmentSchema,
  deadlineSchema,
  instantSchema,
  settingsSchema,
  storedFileSchema,
  vehicleSchema,
} from "@/domain/records";
import { memoizeByRef } from "@/lib/collections";
import { getErrorMessage } from "@/lib/errors";

const SCHEMA_VERSION = 1;

/** iOS keeps values of up to 1,024 characters elsewhere, and can lose one while moving it there. */
const PADDED_LENGTH = 1_100;

export const DATA_FOLDER = /^data-[0-9a-f]{8}$/;
const folder = z.string().regex(DATA_FOLDER);

/** Field names stand once per table, which fits about twice the records into the size limit. */
const tableOf = <Row>(row: z.ZodType<Row>): z.ZodType<Row[]> =>
  z
    .object({ fields: z.array(z.string()), rows: z.array(z.custom<unknown[]>(Array.isArray)) })
    .transform(({ fields, rows }): unknown =>
      rows.map((values) => {
        const record: Record<string, unknown> = {};
        fields.forEach((field, column) => (record[field] = values[column]));
        return record;
      }),
    )
    .pipe(z.array(row));

const snapshotSchema = z.object({
  commit: z.int().min(1),
  savedAt: instantSchema,
  /** Changes whenever the household does, so a backup can tell whether it is still current. */
  revision: z.string(),
  changedAt: instantSchema,
  folder,
  /** The data from before a restore: its files are in `folder`, its records in that commit's spare copy. */
  undo: z
    .object({
      folder,
      commit: z.int(),
      changedAt: instantSchema,
      vehicles: z.int(),
      deadlines: z.int(),
      bytes: z.int(),
    })
    .nullable(),
  /** True from a restore until the next edit or undo. */
  justRestored: z.boolean(),
  /** The commit that ended a recovery. While it is set, nothing that may be older is swept. */
  recoveredAt: z.int().nullable(),
  household: z.object({
    vehicles: tableOf(vehicleSchema),
    deadlines: tableOf(deadlineSchema),
    attachments: tableOf(attachmentSchema),
    files: tableOf(storedFileSchema),
    settings: settingsSchema,
  }),
});

/** The one value that holds all records. Writing it is the only commit. */
export interface Snapshot extends Omit<z.infer<typeof snapshotSchema>, "household"> {
  household: Household;
}

/** Most edits leave most tables as they are, so each is encoded only when it is replaced. */
const encodedTable = <Row extends object>(schema: z.ZodObject): ((rows: readonly Row[]) => Json) =>
  memoizeByRef((records) => {
    const fields = Object.keys(schema.shape) as (keyof Row)[];
    return toJson({ fields, rows: records.map((record) => fields.map((field) => record[field])) });
  });

interface Json {
  text: string;
  bytes: number;
}

function toJson(value: object): Json {
  const text = JSON.stringify(value);
  return { text, bytes: new TextEncoder().encode(text).length };
}

const encodeVehicles = encodedTable(vehicleSchema);
const encodeDeadlines = encodedTable(deadlineSchema);
const encodeAttachments = encodedTable(attachmentSchema);
const encodeFiles = encodedTable(storedFileSchema);

const encodeHousehold = (household: Household): [string, Json][] => [
  ["vehicles", encodeVehicles(household.vehicles)],
  ["deadlines", encodeDeadlines(household.deadlines)],
  ["attachments", encodeAttachments(household.attachments)],
  ["files", encodeFiles(household.files)],
  ["settings", toJson(household.settings)],
];

export function encodeSnapshot({ household, ...header }: Snapshot): string {
  const head = JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...header }).slice(0, -1);
  const members = encodeHousehold(household).map(([name, { text }]) => `"${name}":${text}`);
  return `${head},"household":{${members.join(",")}}}`.padEnd(PADDED_LENGTH);
}

const MD5_BYTES_OVER_NULL = 30;

/**
 * What counts towards the size limit. It is the same on every device and after a restore,
 * so whatever could be saved can also be restored.
 */
export function recordBytes(household: Household): number {
  const withoutMd5 = household.files.filter((file) => file.md5 === null).length;
  return encodeHousehold(household).reduce(
    (sum, [, { bytes }]) => sum + bytes,
    withoutMd5 * MD5_BYTES_OVER_NULL,
  );
}

export interface Unreadable {
  cause: "missing" | "damaged" | "newer";
  detail: string;
}

export function decodeSnapshot(text: string): Snapshot | Unreadable {
  try {
    const value: unknown = JSON.parse(text);
    const { schemaVersion } = z.object({ schemaVersion: z.int().min(1) }).parse(value);
    if (schemaVersion > SCHEMA_VERSION) {
      return { cause: "newer", detail: `Data version ${schemaVersion}` };
    }
    const snapshot = snapshotSchema.parse(value);
    const integrityError = findIntegrityError(snapshot.household);
    return integrityError ? { cause: "damaged", detail: integrityError } : snapshot;
  } catch (error) {
    const detail = error instanceof z.ZodError ? error.issues[0]?.message : getErrorMessage(error);
    return { cause: "damaged", detail: detail ?? "" };
  }
}
