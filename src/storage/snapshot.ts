import { z } from "zod";

import { logError } from "@/lib/errors";
import { assertHouseholdShape, assertShape } from "@/schema/assert-shape";
import { schemas, STORE_VERSION, type Household, type SnapshotHeader } from "@/schema/current";
import { decodeTables, encodeHousehold, noteLoadedFrom } from "@/schema/tables";

import { decodeHeader, decodeHousehold } from "./decode";

/** iOS keeps values of up to 1,024 characters elsewhere, and can lose one while moving it there. */
export const PADDED_LENGTH = 1_100;

/** The one value that holds all records. Writing it is the only commit. */
export interface Snapshot extends SnapshotHeader {
  household: Household;
}

/** A snapshot with the text that it was read from or written as. */
export interface SavedSnapshot {
  snapshot: Snapshot;
  text: string;
  /** The version of the text. The snapshot is always of the current one. */
  version: number;
}

export interface Unreadable {
  cause: "missing" | "failed" | "damaged" | "newer";
}

export function isDataSetName(name: string): boolean {
  return schemas.dataSetName.safeParse(name).success;
}

export function encodeSnapshot({ household, ...header }: Snapshot): string {
  const { dataSet, ...rest } = assertShape(schemas.header, header);
  // The live set's name comes first, where findDataSetName looks for it.
  const head = JSON.stringify({ schemaVersion: STORE_VERSION, dataSet, ...rest }).slice(0, -1);
  return `${head},"household":${encodeHousehold(household)}}`.padEnd(PADDED_LENGTH);
}

const envelopeSchema = z.looseObject({ schemaVersion: z.int().min(1) });

/** Reads a snapshot of any released version, from the stored value or from a spare copy. */
export async function decodeSnapshot(text: string): Promise<SavedSnapshot | Unreadable> {
  try {
    const { schemaVersion, household: tables, ...header } = envelopeSchema.parse(JSON.parse(text));
    if (schemaVersion > STORE_VERSION) return { cause: "newer" };
    const rows = decodeTables(tables as Record<string, unknown>);
    const household = await decodeHousehold(rows, schemaVersion, assertHouseholdShape);
    if (schemaVersion === STORE_VERSION) noteLoadedFrom(household, text);
    const snapshot = { ...decodeHeader(header, schemaVersion), household };
    return { snapshot, text, version: schemaVersion };
  } catch (error) {
    logError("Decoding the records", error);
    return { cause: "damaged" };
  }
}

/** The data set that a snapshot names, even if the rest is damaged or of a newer version. */
export function findDataSetName(text: string): string | undefined {
  return /"(data-[0-9a-f]{8})"/.exec(text)?.[1];
}
