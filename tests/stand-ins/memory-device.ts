import type { PickedFile } from "@/platform/disk.types";
import type { DeviceLocale } from "@/platform/locale.types";
import type { Device } from "@/platform/platform.types";
import { nextId } from "@tests/support/ids";
import { NOW } from "@tests/support/now";

import { createMemoryDisk, type BeforeWrite, type MemoryDisk } from "./memory-disk";
import { createMemoryFolders, type MemoryFolders } from "./memory-folders";
import { createMemoryMedia } from "./memory-media";
import { createMemoryScheduler, type MemoryScheduler } from "./memory-scheduler";
import { createMemorySharing } from "./memory-sharing";

export interface MemoryDevice extends Device {
  disk: MemoryDisk;
  backupFolders: MemoryFolders;
  notifications: MemoryScheduler;
  values: Map<string, string>;
  time: { now: number; zone: string };
  beforeWrite: BeforeWrite;
  locale: DeviceLocale;
  /** Puts a file outside app storage, as if a picker had returned it. */
  pickedFile(name: string, bytes: Uint8Array): PickedFile;
}

/** A phone in memory. Given an earlier one, it starts with a copy of that one's storage. */
export function createMemoryDevice(earlier?: MemoryDevice): MemoryDevice {
  const disk = createMemoryDisk(
    (step) => device.beforeWrite(step),
    new Map(earlier?.disk.contents),
  );
  const device: MemoryDevice = {
    appVersion: "1.0.0",
    newId: nextId,
    time: { now: Date.parse(NOW), zone: "Europe/Rome", ...earlier?.time },
    clock: { now: () => device.time.now, zone: () => device.time.zone, pause: async () => {} },
    locale: { region: null, currency: null, uses24HourClock: true, ...earlier?.locale },
    getLocale: () => device.locale,
    beforeWrite() {},
    values: new Map(earlier?.values),
    keyValue: {
      read: async (key) => device.values.get(key) ?? null,
      async write(key, value) {
        device.beforeWrite(`set ${key}`);
        device.values.set(key, value);
      },
    },
    otherTabs: null,
    disk,
    backupFolders: createMemoryFolders(disk.folder),
    notifications: createMemoryScheduler(earlier?.notifications),
    ...createMemoryMedia(() => device),
    ...createMemorySharing(),
    pickedFile(name, bytes) {
      const uri = `outside/${nextId()}`;
      device.disk.contents.set(uri, Buffer.from(bytes));
      return { uri, name, size: bytes.length };
    },
  };
  return device;
}
