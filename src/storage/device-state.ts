import { z } from "zod";

import { logError } from "@/lib/errors";
import { createSerialQueue } from "@/lib/serial-queue";
import type { Device } from "@/platform/platform.types";

import { BACKUP_FIELDS } from "./device-fields/backup";
import { DRAFT_FIELDS } from "./device-fields/draft";
import { REMINDER_FIELDS } from "./device-fields/reminders";
import { SETUP_FIELDS } from "./device-fields/setup";

const DEVICE_STATE_KEY = "vehicle-deadlines/device";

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

export interface DeviceStateStore {
  load(): Promise<void>;
  /** Takes effect at once. It never rejects: a failed write is made up for by the next one. */
  update(changes: Partial<DeviceState>): Promise<void>;
}

export function createDeviceStateStore(
  { keyValue, otherTabs }: Device,
  onChange: (local: DeviceState) => void,
): DeviceStateStore {
  const queue = createSerialQueue();
  let local = INITIAL_DEVICE_STATE;

  async function load(): Promise<void> {
    try {
      local = deviceStateSchema.parse(JSON.parse((await keyValue.read(DEVICE_STATE_KEY)) ?? "{}"));
      onChange(local);
    } catch (error) {
      logError("Reading the device state", error);
    }
  }

  otherTabs?.onWrite((key) => {
    if (key === DEVICE_STATE_KEY) void load();
  });

  return {
    load,
    update(changes) {
      local = { ...local, ...changes };
      onChange(local);
      return queue(() => keyValue.write(DEVICE_STATE_KEY, JSON.stringify(local))).catch(
        (error: unknown) => logError("Saving the device state", error),
      );
    },
  };
}
