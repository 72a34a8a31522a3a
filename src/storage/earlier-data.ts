import { haveSameContents } from "@/domain/file-owners";
import { isBlank } from "@/domain/household";
import type { Volume } from "@/platform/disk.types";
import type { Device } from "@/platform/platform.types";
import type { Household } from "@/schema/current";

import { listUnnamed } from "./file-cleaner";
import { totalSize, withFileUri } from "./file-store";
import { decodeSnapshot, findDataSetName, type Snapshot } from "./snapshot";
import { listSpares, readSpare, readSpareText } from "./spare-copies";

// The app never deletes a set of data by itself. Whatever is replaced is listed in the snapshot.

type EarlierEntry = Snapshot["earlier"][number];

export interface EarlierSet {
  dataSet: string;
  files: number;
  bytes: number;
  /** Null if only the files survive, or if this version cannot read the records. */
  records: { changedAt: string; plates: string[]; deadlines: number } | null;
}

/** Nothing is lost by dropping a household that is blank, or that equals one which stays. */
export function isWorthKeeping(
  { getLocale }: Device,
  household: Household,
  staying: readonly Household[],
): boolean {
  return (
    !isBlank(household, getLocale().currency) &&
    !staying.some((other) => haveSameContents(household, other))
  );
}

export async function readEarlier(
  documents: Volume,
  { commit }: EarlierEntry,
): Promise<Snapshot | null> {
  return (commit === null ? null : await readSpare(documents, commit))?.snapshot ?? null;
}

export async function describeEarlier(documents: Volume, entry: EarlierEntry): Promise<EarlierSet> {
  const { dataSet } = entry;
  const snapshot = await readEarlier(documents, entry);
  if (snapshot) {
    const { vehicles, deadlines, files } = snapshot.household;
    const plates = vehicles.map(({ plate }) => plate);
    const records = { changedAt: snapshot.changedAt, plates, deadlines: deadlines.length };
    return { dataSet, files: files.length, bytes: totalSize(files), records };
  }
  const names = await documents.list(dataSet);
  let bytes = 0;
  for (const name of names) bytes += (await documents.getSize(`${dataSet}/${name}`)) ?? 0;
  return { dataSet, files: names.length, bytes, records: null };
}

interface FoundRecords {
  commit: number;
  /** Null if the spare copy cannot be read. A later version of the app may still read it. */
  household: Household | null;
  /** False if it is damaged, so that an older copy may serve better. */
  isWhole: boolean;
}

/** By data set, newest first: its newest whole spare copy, or else its newest one. */
async function findRecordsOnDisk(documents: Volume): Promise<Map<string, FoundRecords>> {
  const found = new Map<string, FoundRecords>();
  for (const commit of await listSpares(documents)) {
    const text = await readSpareText(documents, commit);
    const dataSet = findDataSetName(text);
    if (!dataSet || found.get(dataSet)?.isWhole) continue;
    const decoded = await decodeSnapshot(text);
    const household = "cause" in decoded ? null : decoded.snapshot.household;
    const isWhole = !("cause" in decoded) || decoded.cause === "newer";
    if (isWhole || !found.has(dataSet)) found.set(dataSet, { commit, household, isWhole });
  }
  return found;
}

/**
 * Lists what a recovery left on disk. Files in the live set that no record names are copied
 * to `newDataSet`, so that each set has a directory to itself.
 */
export async function collectLeftovers(
  device: Device,
  snapshot: Snapshot,
  newDataSet: string,
): Promise<EarlierEntry[]> {
  const { documents } = device.disk;
  const listed = new Set([snapshot, ...snapshot.earlier].map(({ dataSet }) => dataSet));
  const staying = [snapshot.household];
  const withRecords: EarlierEntry[] = [];
  for (const [dataSet, { commit, household }] of await findRecordsOnDisk(documents)) {
    if (listed.has(dataSet)) continue;
    // A set's files would otherwise be listed as if their records were lost.
    const hasFiles = (await documents.list(dataSet)).length > 0;
    if (household && !isWorthKeeping(device, household, hasFiles ? [] : staying)) continue;
    withRecords.push({ dataSet, commit });
    listed.add(dataSet);
    if (household) staying.push(household);
  }

  const { dataSets, files } = await listUnnamed(documents, snapshot);
  try {
    for (const path of files) {
      const target = path.replace(snapshot.dataSet, newDataSet);
      await withFileUri(documents, path, (uri) => documents.copyIn(uri, target));
    }
  } catch (error) {
    await documents.remove(newDataSet);
    throw error;
  }
  const filesOnly: EarlierEntry[] = [];
  for (const dataSet of [newDataSet, ...dataSets]) {
    const isLeftover = !listed.has(dataSet) && (await documents.list(dataSet)).length > 0;
    if (isLeftover) filesOnly.push({ dataSet, commit: null });
  }
  const all = [...withRecords, ...snapshot.earlier, ...filesOnly];
  return all.sort((left, right) => (right.commit ?? 0) - (left.commit ?? 0));
}
