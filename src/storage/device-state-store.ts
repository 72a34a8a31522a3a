import { logError, UserFacingError } from "@/lib/errors";
import { createSerialQueue, type SerialQueue } from "@/lib/serial-queue";
import type { Device } from "@/platform/platform.types";
import { deviceStateSchema, INITIAL_DEVICE_STATE, type DeviceState } from "@/schema/device-state";

import { hasBackupIndexes } from "./backup-index";
import { mapDiskFullError } from "./free-space";
import { PADDED_LENGTH } from "./snapshot";

export const DEVICE_STATE_KEY = "vehicle-deadlines/device";
const MARKER_KEY = "vehicle-deadlines/device-saved";

export interface DeviceStateStore {
  /** False if the state could not be read. Nothing is written over it until `reset`. */
  load(): Promise<boolean>;
  /** For what the owner chose. It takes effect once it is stored, and rejects otherwise. */
  save(changes: Partial<DeviceState>): Promise<void>;
  /** For what is cheap to lose. It takes effect at once, and the next write makes up for a failed one. */
  saveQuietly(changes: Partial<DeviceState>): Promise<void>;
  /** At the owner's word, replaces a state that still cannot be read. */
  reset(): Promise<void>;
}

export function createDeviceStateStore(
  { keyValue, otherTabs, disk }: Device,
  onChange: (state: { local: DeviceState; isLocalUnreadable: boolean }) => void,
): DeviceStateStore {
  const queue = createSerialQueue();
  let stored = INITIAL_DEVICE_STATE;
  let storedText: string | null = null;
  /** The quiet changes that no write has carried yet. */
  let unsaved: Partial<DeviceState> = {};
  let isUnreadable = false;
  let isIndexed = false;

  const publish = (): void =>
    onChange({ local: { ...stored, ...unsaved }, isLocalUnreadable: isUnreadable });

  async function read(): Promise<boolean> {
    try {
      const text = await keyValue.read(DEVICE_STATE_KEY);
      // Taking a lost value for a fresh install would turn automatic backup off without a word.
      if (text === null && (await hasBackupIndexes(disk.documents))) throw new Error("It is gone.");
      // Parsing the same text again would make every screen that shows a part of it draw again.
      if (text !== storedText) stored = deviceStateSchema.parse(JSON.parse(text ?? "{}"));
      storedText = text;
      isUnreadable = false;
    } catch (error) {
      logError("Reading the device state", error);
      isUnreadable = true;
    }
    return !isUnreadable;
  }

  const enqueue: SerialQueue = (task) => queue(() => task().finally(publish));

  async function overwrite(changes: Partial<DeviceState>): Promise<void> {
    const carried = unsaved;
    const next = { ...stored, ...carried, ...changes };
    const text = JSON.stringify(next).padEnd(PADDED_LENGTH);
    await mapDiskFullError(disk, async () => {
      await keyValue.write(DEVICE_STATE_KEY, text);
      // iOS forgets a long value unless its index has been written, which a short one makes sure of.
      if (!isIndexed) await keyValue.write(MARKER_KEY, "1");
      isIndexed = true;
    });
    [stored, storedText] = [next, text];
    // Only what changed during the write is still unsaved.
    unsaved = Object.fromEntries(
      Object.entries(unsaved).filter(
        ([name, value]) => value !== carried[name as keyof DeviceState],
      ),
    );
    isUnreadable = false;
  }

  /** A browser tab that was asleep has not heard of the others' writes, so it reads first. */
  async function requireLatest(): Promise<void> {
    if ((!isUnreadable && !otherTabs) || (await read())) return;
    throw new UserFacingError(
      "This device's settings cannot be read. Reset them from the notice on the dashboard first.",
    );
  }

  const logUnsaved = (error: unknown): void => logError("Saving the device state", error);

  otherTabs?.onWrite((key) => {
    if (key === DEVICE_STATE_KEY) void enqueue(read);
  });

  return {
    load: () => enqueue(read),
    save: (changes) =>
      enqueue(async () => {
        await requireLatest();
        try {
          await overwrite(changes);
        } catch (error) {
          // A write that reports failure may have taken effect, so it is undone.
          await overwrite({}).catch(logUnsaved);
          throw error;
        }
      }),
    saveQuietly(changes) {
      unsaved = { ...unsaved, ...changes };
      publish();
      return enqueue(() => requireLatest().then(() => overwrite({}))).catch(logUnsaved);
    },
    reset: () =>
      enqueue(async () => {
        if (!(await read())) await overwrite({});
      }),
  };
}
