import type { z } from "zod";

import * as schemas from "./v2";

// The only file outside the migrations that names a version.

export const STORE_VERSION = 2;
export { schemas };

export type Vehicle = z.infer<typeof schemas.vehicle>;
export type Deadline = z.infer<typeof schemas.deadline>;
export type RepeatRule = z.infer<typeof schemas.repeatRule>;
export type Attachment = z.infer<typeof schemas.attachment>;
export type VehicleDocument = z.infer<typeof schemas.document>;
export type StoredFile = z.infer<typeof schemas.file>;
export type Settings = z.infer<typeof schemas.settings>;
export type SnapshotHeader = z.infer<typeof schemas.header>;

type Parts = z.infer<typeof schemas.household>;

export type TableName = Exclude<keyof Parts, "settings">;
export type Row<Table extends TableName> = Parts[Table][number];
export type Tables = { [Table in TableName]: readonly Row<Table>[] };

/** Everything that the owner has entered. It is replaced on each edit and never changed in place. */
export interface Household extends Tables {
  settings: Settings;
}

export const TABLE_NAMES = Object.keys(schemas.household.shape).filter(
  (name): name is TableName => name !== "settings",
);
