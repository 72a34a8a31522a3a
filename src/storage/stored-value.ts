import { formatBytes } from "@/lib/format";
import { getErrorMessage, UserFacingError } from "@/lib/errors";
import type { Device } from "@/platform/platform.types";
import { LIMITS } from "@/registry/limits";

import { mapDiskFullError } from "./free-space";
import { DATA_FOLDER, decodeSnapshot, type Snapshot, type Unreadable } from "./snapshot";
import { SPARE_FOLDER } from "./spare-copies";

export const RECORDS_KEY = "vehicle-deadlines/records";
const MARKER_KEY = "vehicle-deadlines/installed";

export class StoreFullError extends UserFacingError {
  constructor() {
    super(
      `The records would pass the app's limit of ${formatBytes(LIMITS.storeBytes)}. Create a backup, then delete old deadlines or shorten their notes.`,
    );
  }
}

export interface Stored {
  snapshot: Snapshot;
  text: string;
}

type Found = Stored | Unreadable | "fresh install";

interface StoredValue {
  read(): Promise<Found>;
  /** The first write to storage that may have no index yet. */
  establish(text: string): Promise<void>;
  replace(text: string): Promise<void>;
}

/** The AsyncStorage value that holds the snapshot. */
export function createStoredValue({ keyValue, disk }: Device): StoredValue {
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
    return names.some((name) => name === SPARE_FOLDER || DATA_FOLDER.test(name));
  }

  return {
    async read() {
      try {
        const text = await keyValue.read(RECORDS_KEY);
        if (text === null) {
          return (await wasUsedBefore()) ? { cause: "missing", detail: "" } : "fresh install";
        }
        const snapshot = decodeSnapshot(text);
        return "cause" in snapshot ? snapshot : { snapshot, text };
      } catch (error) {
        return { cause: "damaged", detail: getErrorMessage(error) };
      }
    },
    establish: (text) =>
      mapDiskFullError(disk, async () => {
        isIndexed = false;
        await keyValue.write(RECORDS_KEY, text);
        await confirmIndex();
      }),
    replace: (text) =>
      mapDiskFullError(disk, async () => {
        await confirmIndex();
        await keyValue.write(RECORDS_KEY, text);
      }),
  };
}
