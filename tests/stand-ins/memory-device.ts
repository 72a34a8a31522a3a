import { createHash } from "node:crypto";

import type { OutsideFile } from "@/platform/disk.types";
import type { Device } from "@/platform/platform.types";
import type { OutgoingFile } from "@/platform/sharing.types";

import { createMemoryDisk, type BeforeWrite, type MemoryDisk } from "./memory-disk";

export interface MemoryDevice extends Device {
  disk: MemoryDisk;
  values: Map<string, string>;
  time: { now: number; zone: string };
  beforeWrite: BeforeWrite;
  /** What the next picker returns. */
  picks: OutsideFile[];
  shared: OutgoingFile[];
  /** Puts a file outside app storage, as if a picker had returned it. */
  outsideFile(name: string, bytes: Uint8Array): OutsideFile;
}

let idsMade = 0;

/** Ids that look random and are the same in every run. */
export function nextId(): string {
  const hex = createHash("md5").update(String(idsMade++)).digest("hex");
  return hex.replace(/(.{8})(.{4}).(.{3}).(.{3})(.{12})/, "$1-$2-4$3-8$4-$5");
}

/** A phone in memory. Given an earlier one, it starts with a copy of that one's storage. */
export function createMemoryDevice(earlier?: MemoryDevice): MemoryDevice {
  const takePicks = async () => device.picks.splice(0);
  const device: MemoryDevice = {
    appVersion: "1.0.0",
    newId: nextId,
    time: { now: Date.parse("2027-01-06T10:00:00Z"), zone: "Europe/Rome", ...earlier?.time },
    clock: { now: () => device.time.now, zone: () => device.time.zone, pause: async () => {} },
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
    disk: createMemoryDisk((step) => device.beforeWrite(step), new Map(earlier?.disk.contents)),
    picks: [],
    pickers: {
      mayCloseApp: true,
      takePhoto: takePicks,
      pickImages: takePicks,
      pickDocuments: takePicks,
      pickAnyFile: async () => device.picks.shift() ?? null,
      takeInterruptedPick: takePicks,
      clearCopies: async () => {},
    },
    shared: [],
    sharing: { share: async (file) => void device.shared.push(file), saveToFolder: null },
    outsideFile(name, bytes) {
      const uri = `outside/${nextId()}`;
      device.disk.contents.set(uri, Buffer.from(bytes));
      return { uri, name, size: bytes.length };
    },
  };
  return device;
}
