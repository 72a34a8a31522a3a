import { createSerialQueue } from "@/lib/serial-queue";
import type { BackupFolders } from "@/platform/backup-folders.types";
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
      isOnAppDisk: false,
      getAccess: async () => folders.access,
      requestAccess: async () => void (folders.access = "granted"),
      add: ({ uri, name }) => volume.copyIn(uri, name).then(() => name),
      getSize: volume.getSize,
      remove: ({ name }) => volume.remove(name),
    }),
  };
  return folders;
}
