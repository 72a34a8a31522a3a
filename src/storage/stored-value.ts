import { logError } from "@/lib/errors";
import type { Device } from "@/platform/platform.types";

import { mapDiskFullError } from "./free-space";
import { decodeSnapshot, isDataSetName, type SavedSnapshot, type Unreadable } from "./snapshot";
import { SPARE_FOLDER } from "./spare-copies";

export const RECORDS_KEY = "vehicle-deadlines/records";
const MARKER_KEY = "vehicle-deadlines/installed";

interface StoredValue {
  read(): Promise<SavedSnapshot | Unreadable | "fresh install">;
  /** Whether the value is other than it was when last read or written. */
  hasChanged(): Promise<boolean>;
  /** The first write to storage that may have no index yet. */
  create(text: string): Promise<void>;
  replace(text: string): Promise<void>;
  /** A write that reports failure may have taken effect. This undoes it, or gives false. */
  rollBack(): Promise<boolean>;
}

/** The AsyncStorage value that holds the snapshot. */
export function createStoredValue({ keyValue, disk }: Device): StoredValue {
  let knownText: string | null = null;

  // If its first index write fails, iOS reports later saves as done and forgets them.
  // Writing a small value rewrites the index, so one is written before the first save of each run.
  let isIndexed = false;
  async function confirmIndex(): Promise<void> {
    if (!isIndexed) await keyValue.write(MARKER_KEY, "1");
    isIndexed = true;
  }

  async function wasUsedBefore(): Promise<boolean> {
    if ((await keyValue.read(MARKER_KEY)) !== null) return true;
    const names = await disk.documents.list("");
    return names.some((name) => name === SPARE_FOLDER || isDataSetName(name));
  }

  const hasChanged = async (): Promise<boolean> => (await keyValue.read(RECORDS_KEY)) !== knownText;

  const replace = (text: string): Promise<void> =>
    mapDiskFullError(disk, async () => {
      await confirmIndex();
      await keyValue.write(RECORDS_KEY, text);
      knownText = text;
    });

  return {
    hasChanged,
    replace,
    async read() {
      try {
        knownText = await keyValue.read(RECORDS_KEY);
        if (knownText !== null) return await decodeSnapshot(knownText);
        return (await wasUsedBefore()) ? { cause: "missing" } : "fresh install";
      } catch (error) {
        logError("Reading the records", error);
        return { cause: "failed" };
      }
    },
    create: (text) =>
      mapDiskFullError(disk, async () => {
        isIndexed = false;
        await keyValue.write(RECORDS_KEY, text);
        await confirmIndex();
        knownText = text;
      }),
    async rollBack() {
      try {
        if (!(await hasChanged())) return true;
        if (knownText !== null) await replace(knownText);
        return knownText !== null;
      } catch (error) {
        logError("Undoing a failed write", error);
        return false;
      }
    },
  };
}
