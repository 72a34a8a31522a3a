import { z } from "zod";

import { logError } from "@/lib/errors";
import { createSerialQueue } from "@/lib/serial-queue";
import type { Device } from "@/platform/platform.types";

import { BACKUP_FIELDS } from "./device-fields/backup";
import { DRAFT_FIELDS } from "./device-fields/draft";
import { REMINDER_FIELDS } from "./device-fields/reminders";
import { SETUP_FIELDS } from "./device-fields/setup";

const DEVICE_STATE_KEY = "vehicle-deadlines/device";
const MAX_FAILED_READS = 3;

/** What belongs to this phone and to no backup. Losing it loses no record, so a bad field resets. */
const deviceStateSchema = z.object({
  ...REMINDER_FIELDS,
  ...BACKUP_FIELDS,
  ...SETUP_FIELDS,
  ...DRAFT_FIELDS,
});

export type DeviceState = z.infer<typeof deviceStateSchema>;
export type FormDraft = NonNullable<DeviceState["draft"]>;

export const INITIAL_DEVICE_STATE: DeviceState = deviceStateSchema.parse({});

function parseDeviceState(text: string | null): DeviceState {
  try {
    return deviceStateSchema.parse(JSON.parse(text ?? "{}"));
  } catch (error) {
    logError("Decoding the device state", error);
    return INITIAL_DEVICE_STATE;
  }
}

export interface DeviceStateStore {
  /** False if the read failed, so that the state is not known yet. */
  load(): Promise<boolean>;
  /** Takes effect at once. It never rejects: a failed write is made up for by the next one. */
  update(changes: Partial<DeviceState>): Promise<void>;
}

export function createDeviceStateStore(
  { keyValue, otherTabs }: Device,
  onChange: (local: DeviceState) => void,
): DeviceStateStore {
  const queue = createSerialQueue();
  let local = INITIAL_DEVICE_STATE;

  /** The changes since a read failed. Writing before one succeeds would erase what is stored. */
  let unmerged: Partial<DeviceState> | null = null;
  let failedReads = 0;

  async function read(): Promise<void> {
    const text = await keyValue.read(DEVICE_STATE_KEY);
    local = { ...parseDeviceState(text), ...unmerged };
    unmerged = null;
    onChange(local);
  }

  async function load(): Promise<boolean> {
    try {
      await read();
      return true;
    } catch (error) {
      logError("Reading the device state", error);
      unmerged ??= {};
      failedReads++;
      return false;
    }
  }

  async function write(): Promise<void> {
    // A value that never reads is replaced in the end, or nothing could be saved again.
    if (unmerged && !(await load()) && failedReads < MAX_FAILED_READS) return;
    unmerged = null;
    await keyValue.write(DEVICE_STATE_KEY, JSON.stringify(local));
  }

  otherTabs?.onWrite((key) => {
    if (key === DEVICE_STATE_KEY) void load();
  });

  return {
    load,
    update(changes) {
      local = { ...local, ...changes };
      unmerged &&= { ...unmerged, ...changes };
      onChange(local);
      return queue(write).catch((error: unknown) => logError("Saving the device state", error));
    },
  };
}
