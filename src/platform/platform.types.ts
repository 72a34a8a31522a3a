import type { BackupFolders } from "./backup-folders.types";
import type { Clock } from "./clock.types";
import type { Disk } from "./disk.types";
import type { KeyValueStore, OtherTabs } from "./key-value.types";
import type { DeviceLocale } from "./locale.types";
import type { NotificationScheduler } from "./notifications.types";
import type { Pickers } from "./pickers.types";
import type { Printer } from "./printer.types";
import type { Sharing } from "./sharing.types";

/** Everything that the app needs from the device. */
export interface Device {
  appVersion: string;
  newId(): string;
  getLocale(): DeviceLocale;
  clock: Clock;
  keyValue: KeyValueStore;
  otherTabs: OtherTabs | null;
  disk: Disk;
  /** Null where an app cannot keep access to a folder. */
  backupFolders: BackupFolders | null;
  notifications: NotificationScheduler;
  pickers: Pickers;
  printer: Printer;
  sharing: Sharing;
}
