import { haveSameContents } from "@/domain/file-owners";
import { isBlank } from "@/domain/household";
import { UserFacingError } from "@/lib/errors";
import type { Volume } from "@/platform/disk.types";
import type { Device } from "@/platform/platform.types";
import type { Household, StoredFile } from "@/schema/current";

import { listUnnamed } from "./file-cleaner";
import { totalSize, withFileUri } from "./file-store";
import { findDataSetName, type Snapshot } from "./snapshot";
import { getSparePath, listSpares, readSpare, readSpareText } from "./spare-copies";

// The app never deletes a set of data by itself. Whatever is replaced is listed in the snapshot.

type EarlierEntry = Snapshot["earlier"][number];

type SizedFile = Pick<StoredFile, "path" | "size">;

interface CopyAge {
  /** The newest copy cannot be read, so there may be files that these records do not name. */
  isOlderCopy: boolean;
  /** That newest copy is whole, but was written by a newer version of the app. */
  needsNewerApp: boolean;
}

interface EarlierRecords extends CopyAge {
  snapshot: Snapshot;
}

export interface EarlierSet {
  dataSet: string;
  files: number;
  bytes: number;
  /** Null if only the files survive, or if this version cannot read the records. */
  records: (CopyAge & { changedAt: string; plates: string[]; deadlines: number }) | null;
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

/** From the newest of a set's spare copies that can be read. */
async function readEarlier(
  documents: Volume,
  commits: readonly number[],
): Promise<EarlierRecords | null> {
  let needsNewerApp = false;
  for (const commit of commits) {
    const spare = await readSpare(documents, commit);
    if ("cause" in spare) needsNewerApp ||= spare.cause === "newer";
    else return { snapshot: spare.snapshot, isOlderCopy: commit !== commits[0], needsNewerApp };
  }
  return null;
}

function requireEntry({ earlier }: Snapshot, dataSet: string): EarlierEntry {
  const entry = earlier.find((set) => set.dataSet === dataSet);
  if (!entry) throw new UserFacingError("This data is no longer under Earlier data.");
  return entry;
}

export async function requireEarlier(
  documents: Volume,
  present: Snapshot,
  dataSet: string,
): Promise<EarlierRecords> {
  const found = await readEarlier(documents, requireEntry(present, dataSet).commits);
  if (!found) throw new UserFacingError("The earlier data cannot be read. Nothing has changed.");
  return found;
}

async function listWithSizes(
  documents: Volume,
  dataSet: string,
  otherPaths: readonly string[] = [],
): Promise<SizedFile[]> {
  const names = await documents.list(dataSet);
  const files: SizedFile[] = [];
  for (const path of [...names.map((name) => `${dataSet}/${name}`), ...otherPaths]) {
    files.push({ path, size: (await documents.getSize(path)) ?? 0 });
  }
  return files;
}

/** All that is on disk of an earlier set. A damaged spare copy is still text that a person can read. */
export function listEarlierFiles(
  documents: Volume,
  present: Snapshot,
  dataSet: string,
): Promise<SizedFile[]> {
  return listWithSizes(
    documents,
    dataSet,
    requireEntry(present, dataSet).commits.map(getSparePath),
  );
}

export async function describeEarlier(
  documents: Volume,
  { dataSet, commits }: EarlierEntry,
): Promise<EarlierSet> {
  const found = await readEarlier(documents, commits);
  const files =
    found && !found.isOlderCopy
      ? found.snapshot.household.files
      : await listWithSizes(documents, dataSet);
  const set = { dataSet, files: files.length, bytes: totalSize(files) };
  if (!found) return { ...set, records: null };
  const { snapshot, ...copy } = found;
  const { vehicles, deadlines } = snapshot.household;
  const plates = vehicles.map(({ plate }) => plate);
  return {
    ...set,
    records: { ...copy, changedAt: snapshot.changedAt, plates, deadlines: deadlines.length },
  };
}

/** By data set, newest first: its spare copies, whether or not they can be read. */
async function findCommitsOnDisk(documents: Volume): Promise<Map<string, number[]>> {
  const found = new Map<string, number[]>();
  for (const commit of await listSpares(documents)) {
    const dataSet = findDataSetName(await readSpareText(documents, commit));
    if (dataSet) found.set(dataSet, [...(found.get(dataSet) ?? []), commit]);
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
  for (const [dataSet, commits] of await findCommitsOnDisk(documents)) {
    if (listed.has(dataSet)) continue;
    const found = await readEarlier(documents, commits);
    const household = found?.needsNewerApp ? undefined : found?.snapshot.household;
    // A set's files would otherwise be listed as if their records were lost.
    const hasFiles = (await documents.list(dataSet)).length > 0;
    if (household && !isWorthKeeping(device, household, hasFiles ? [] : staying)) continue;
    withRecords.push({ dataSet, commits, replacedBy: null });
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
    if (isLeftover) filesOnly.push({ dataSet, commits: [], replacedBy: null });
  }
  const all = [...withRecords, ...snapshot.earlier, ...filesOnly];
  return all.sort((left, right) => (right.commits[0] ?? 0) - (left.commits[0] ?? 0));
}
