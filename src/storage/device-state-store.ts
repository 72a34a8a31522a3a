import { logError, UserFacingError } from "@/lib/errors";
import { createSerialQueue } from "@/lib/serial-queue";
import type { Device } from "@/platform/platform.types";
import { deviceStateSchema, INITIAL_DEVICE_STATE, type DeviceState } from "@/schema/device-state";

import { mapDiskFullError } from "./free-space";

export const DEVICE_STATE_KEY = "vehicle-deadlines/device";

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
  /** The quiet changes that no write has carried yet. */
  let unsaved: Partial<DeviceState> = {};
  let isUnreadable = false;

  const publish = (): void =>
    onChange({ local: { ...stored, ...unsaved }, isLocalUnreadable: isUnreadable });

  async function read(): Promise<boolean> {
    try {
      stored = deviceStateSchema.parse(JSON.parse((await keyValue.read(DEVICE_STATE_KEY)) ?? "{}"));
      isUnreadable = false;
    } catch (error) {
      logError("Reading the device state", error);
      isUnreadable = true;
    }
    publish();
    return !isUnreadable;
  }

  async function overwrite(changes: Partial<DeviceState>): Promise<void> {
    const carried = unsaved;
    const next = { ...stored, ...carried, ...changes };
    await mapDiskFullError(disk, () => keyValue.write(DEVICE_STATE_KEY, JSON.stringify(next)));
    stored = next;
    // Only what changed during the write is still unsaved.
    unsaved = Object.fromEntries(
      Object.entries(unsaved).filter(
        ([name, value]) => value !== carried[name as keyof DeviceState],
      ),
    );
    isUnreadable = false;
  }

  async function write(changes: Partial<DeviceState>): Promise<void> {
    if (isUnreadable && !(await read())) {
      throw new UserFacingError(
        "This device's settings cannot be read. Reset them from the notice on the dashboard first.",
      );
    }
    await overwrite(changes);
  }

  const writeQuietly = (): Promise<void> =>
    write({}).catch((error: unknown) => logError("Saving the device state", error));

  otherTabs?.onWrite((key) => {
    if (key === DEVICE_STATE_KEY) void queue(read);
  });

  return {
    load: () => queue(read),
    save: (changes) =>
      queue(async () => {
        try {
          await write(changes);
        } catch (error) {
          // A write that reports failure may have taken effect, so it is undone.
          await writeQuietly();
          throw error;
        }
        publish();
      }),
    saveQuietly(changes) {
      unsaved = { ...unsaved, ...changes };
      publish();
      return queue(writeQuietly);
    },
    reset: () =>
      queue(async () => {
        if (await read()) return;
        await overwrite({});
        publish();
      }),
  };
}
