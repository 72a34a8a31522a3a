import { createSerialQueue } from "@/lib/serial-queue";
import { DAYS_KEPT, type BackupFolders } from "@/platform/backup-folders.types";
import type { Volume } from "@/platform/disk.types";

export interface MemoryFolders extends BackupFolders {
  access: "granted" | "denied" | "missing";
}

/** One folder, which every pick chooses. */
export function createMemoryFolders(volume: Volume): MemoryFolders {
  const folders: MemoryFolders = {
    access: "granted",
    withLock: createSerialQueue(),
    async pick() {
      folders.access = "granted";
      return { id: "folder", name: "Backups" };
    },
    open: () => ({
      daysKept: DAYS_KEPT,
      isOnAppDisk: false,
      getAccess: async () => folders.access,
      requestAccess: async () => void (folders.access = "granted"),
      list: async () => (await volume.list("")).map((name) => ({ name, address: name })),
      async add({ uri, name }) {
        await volume.copyIn(uri, name);
        return { address: name, checksum: await volume.md5(name) };
      },
      getStamp: async (address) => (await volume.getSize(address))?.toString() ?? null,
      getChecksum: volume.md5,
      getUri: volume.getUri,
      remove: ({ name }) => volume.remove(name),
    }),
  };
  return folders;
}
