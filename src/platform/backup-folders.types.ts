import type { SerialQueue } from "@/lib/serial-queue";

import type { OutgoingFile } from "./sharing.types";

export const COPY_DIFFERS = "The copy in the folder did not read back.";

interface FolderFile {
  name: string;
  /** Null if its copy never finished, so that only its name is known. */
  address: string | null;
}

/** A folder outside app storage. It may hold other files, and it can vanish at any time. */
export interface BackupFolder {
  /** Whether it is known to use up the free space that `Disk` reports. */
  isOnAppDisk: boolean;
  getAccess(): Promise<"granted" | "denied" | "missing">;
  /** Asks the owner again after "denied". It needs a tap. */
  requestAccess(): Promise<void>;
  /** Copies a file in, reads it back, and gives its address. A failure may leave part of it. */
  add(file: OutgoingFile): Promise<string>;
  /** Null if the file is missing. */
  getSize(address: string): Promise<number | null>;
  /** A missing file is no error. */
  remove(file: FolderFile): Promise<void>;
}

export interface BackupFolders {
  /** Gives null if the owner cancels, and `currentId` again if that same folder is picked. */
  pick(currentId: string | null): Promise<{ id: string; name: string } | null>;
  open(id: string): BackupFolder;
  /** Runs a task alone, across browser tabs too. */
  withLock: SerialQueue;
}
