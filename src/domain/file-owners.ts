import { isEqual } from "es-toolkit/predicate/isEqual";

import { indexById } from "@/lib/collections";
import type { FileKind } from "@/registry/file-types";
import type { Household, Row, StoredFile, TableName, Tables } from "@/schema/current";

import { getDeadlineName, getVehicleLabel } from "./household";

/** One record's use of a file. */
export interface FileRef {
  /** Unique in the household, and the file's name in an archive but for its extension. */
  key: string;
  path: string;
  kind: FileKind;
  /** Names the file for the owner. */
  label: string;
  /** Null for a photo, whose record has no size. */
  size: number | null;
}

type RecordTable = Exclude<TableName, "files">;

interface FileOwner<Item> {
  archiveFolder: string;
  getPath(record: Item): string | null;
  /** Gives null if the record is nothing without its file. */
  setPath(record: Item, path: string | null): Item | null;
  describe(record: Item, household: Household): Pick<FileRef, "kind" | "label" | "size">;
}

function attachedFiles<Item extends Row<"attachments" | "documents">>(
  archiveFolder: string,
  getParentName: (record: Item, household: Household) => string | undefined,
): FileOwner<Item> {
  return {
    archiveFolder,
    getPath: ({ filePath }) => filePath,
    setPath: (record, filePath) => (filePath === null ? null : { ...record, filePath }),
    describe: (record, household) => ({
      kind: record.kind,
      label: `${record.fileName} (${getParentName(record, household)})`,
      size: record.sizeBytes,
    }),
  };
}

/** Deletion, backup and restore all find files through this list, and every table must be in it. */
const FILE_OWNERS: { [Table in RecordTable]: FileOwner<Row<Table>> | null } = {
  vehicles: {
    archiveFolder: "photos",
    getPath: ({ photoPath }) => photoPath,
    setPath: (vehicle, photoPath) => ({ ...vehicle, photoPath }),
    describe: (vehicle) => ({
      kind: "image",
      label: `Photo of ${getVehicleLabel(vehicle)}`,
      size: null,
    }),
  },
  deadlines: null,
  attachments: attachedFiles("attachments", ({ deadlineId }, household) => {
    const deadline = indexById(household.deadlines).get(deadlineId);
    return deadline && getDeadlineName(household, deadline);
  }),
  documents: attachedFiles("documents", ({ vehicleId }, { vehicles }) => {
    const vehicle = indexById(vehicles).get(vehicleId);
    return vehicle && getVehicleLabel(vehicle);
  }),
};

type Visitor<Result> = <Item extends { id: string }>(
  owner: FileOwner<Item>,
  records: readonly Item[],
  table: RecordTable,
) => Result;

function mapOwners<Result>(tables: Tables, visit: Visitor<Result>): Result[] {
  function visitTable<Table extends RecordTable>(table: Table): Result[] {
    const owner: FileOwner<Row<Table>> | null = FILE_OWNERS[table];
    return owner ? [visit(owner, tables[table], table)] : [];
  }
  return (Object.keys(FILE_OWNERS) as RecordTable[]).flatMap(visitTable);
}

export function getFilePaths(household: Household): string[] {
  return mapOwners(household, (owner, records) => records.map(owner.getPath))
    .flat()
    .filter((path) => path !== null);
}

export function getFileRefs(household: Household): FileRef[] {
  return mapOwners(household, (owner, records) =>
    records.flatMap((record) => {
      const path = owner.getPath(record);
      const key = `${owner.archiveFolder}/${record.id}`;
      return path === null ? [] : [{ key, path, ...owner.describe(record, household) }];
    }),
  ).flat();
}

/** Each file under the key of every record that uses it. */
export function getFilesByKey(household: Household): Map<string, StoredFile> {
  const byPath = new Map(household.files.map((file) => [file.path, file]));
  return new Map(
    getFileRefs(household).flatMap(({ key, path }) => {
      const file = byPath.get(path);
      return file ? [[key, file]] : [];
    }),
  );
}

/** The same records with their files in new places. A file without a place is dropped. */
export function relocateFiles(
  household: Household,
  placesByKey: ReadonlyMap<string, StoredFile>,
): Household {
  const tables = mapOwners<[RecordTable, unknown]>(household, (owner, records, table) => [
    table,
    records.flatMap((record) => {
      const place = placesByKey.get(`${owner.archiveFolder}/${record.id}`);
      return owner.setPath(record, place?.path ?? null) ?? [];
    }),
  ]);
  return { ...household, ...Object.fromEntries(tables), files: [...placesByKey.values()] };
}

/** Whether two households hold the same records and files, wherever those files are stored. */
export function haveSameContents(left: Household, right: Household): boolean {
  const withoutPlaces = (household: Household): Household => {
    const places = [...getFilesByKey(household)].map(
      ([key, file]) => [key, { ...file, path: key, md5: null }] as const,
    );
    return relocateFiles(household, new Map(places));
  };
  return isEqual(withoutPlaces(left), withoutPlaces(right));
}
