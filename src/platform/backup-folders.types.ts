import type { SerialQueue } from "@/lib/serial-queue";

import type { Volume } from "./disk.types";
import type { OutgoingFile } from "./sharing.types";

export const COPY_DIFFERS = "The copy in the folder did not read back.";

export const DAYS_KEPT = 3;

export const isBackupName = (name: string): boolean => /^vehicle-deadlines-.*\.zip$/.test(name);

interface FolderFile {
  name: string;
  /** Null if its copy never finished, so that only its name is known. */
  address: string | null;
}

/** Where automatic backups go. It may hold other files, and it can vanish at any time. */
export interface BackupFolder extends Pick<Volume, "getUri"> {
  /** For how many of the last days the newest backup is kept. */
  daysKept: number;
  /** Whether it is known to use up the free space that `Disk` reports. */
  isOnAppDisk: boolean;
  getAccess(): Promise<"granted" | "denied" | "missing">;
  /** Asks the owner again after "denied". It needs a tap. */
  requestAccess(): Promise<void>;
  /** The files that may be backups. An Android provider can hide their real names. */
  list(): Promise<{ name: string; address: string }[]>;
  /** Copies a file in and reads it back. A failure may leave part of it. */
  add(file: OutgoingFile): Promise<{ address: string; checksum: string }>;
  /** Its size and date as far as they are told, which only hint at a change. Null if it is missing. */
  getStamp(address: string): Promise<string | null>;
  /** Reads the whole file, and rejects if it cannot. */
  getChecksum(address: string): Promise<string>;
  /** A missing file is no error. */
  remove(file: FolderFile): Promise<void>;
}

export interface BackupFolders {
  /** On an iPhone, the app's own folder that the system backs up. Every pick gives that one. */
  systemFolderId?: string;
  /** Gives null if the owner cancels, and `currentId` again if that same folder is picked. */
  pick(currentId: string | null): Promise<{ id: string; name: string } | null>;
  open(id: string): BackupFolder;
  /** Runs a task alone, across browser tabs too. */
  withLock: SerialQueue;
}
