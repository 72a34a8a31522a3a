import type { z } from "zod";

import * as schemas from "./v3";

// The only file outside the migrations that names a version.

export const STORE_VERSION = 3;
export { schemas };

/** Everything that the owner has entered. It is replaced on each edit and never changed in place. */
export interface Household extends Tables {
  settings: Settings;
}

export type TableName = keyof typeof schemas.household.tables;
export type Row<Table extends TableName> = schemas.Household[Table][number];
export type Tables = { [Table in TableName]: readonly Row<Table>[] };

export type Vehicle = Row<"vehicles">;
export type Deadline = Row<"deadlines">;
export type Attachment = Row<"attachments">;
export type VehicleDocument = Row<"documents">;
export type StoredFile = Row<"files">;
export type Settings = schemas.Household["settings"];
export type RepeatRule = z.infer<typeof schemas.repeatRule>;
export type SnapshotHeader = schemas.Header;

export const TABLE_NAMES = Object.keys(schemas.household.tables) as TableName[];
