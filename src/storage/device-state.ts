import { z } from "zod";

import { attachmentSchema, daySchema, instantSchema, storedFileSchema } from "@/domain/records";
import { logError } from "@/lib/errors";
import { createSerialQueue } from "@/lib/serial-queue";
import type { Device } from "@/platform/platform.types";

const DEVICE_STATE_KEY = "vehicle-deadlines/device";

/** What belongs to this phone and to no backup. Losing it loses no record, so a bad field resets. */
const deviceStateSchema = z.object({
  permissionAsked: z.boolean().catch(false),
  overdueOfferAnswered: z.boolean().catch(false),
  /** What the system held after the last sync, earliest first. */
  scheduled: z
    .array(
      z.object({
        deadlineId: z.string(),
        offsetDays: z.int(),
        fireAt: instantSchema,
        systemId: z.string(),
      }),
    )
    .catch([]),
  /** Deadlines that lost a reminder to a change of zone, until the owner has seen that. */
  skippedByZone: z.array(z.string()).catch([]),
  /** The last backup of each data folder, so that an undone restore gets its own status back. */
  lastBackups: z
    .array(z.object({ folder: z.string(), at: instantSchema, revision: z.string() }))
    .catch([]),
  backupNoticeDismissedOn: daySchema.nullable().catch(null),
  /** A form as it stood when a picker opened, since Android may close the app behind the picker. */
  draft: z
    .object({
      pathname: z.enum(["/vehicle/edit", "/deadline/edit"]),
      params: z.record(z.string(), z.string()),
      values: z.record(z.string(), z.unknown()),
      files: z.array(
        attachmentSchema.pick({ kind: true, fileName: true }).extend({ file: storedFileSchema }),
      ),
    })
    .nullable()
    .catch(null),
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
