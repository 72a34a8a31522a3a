import type { Clock } from "./clock.types";
import type { Disk } from "./disk.types";
import type { KeyValueStore, OtherTabs } from "./key-value.types";
import type { Pickers } from "./pickers.types";
import type { Sharing } from "./sharing.types";

/** Everything that the app needs from the device. */
export interface Device {
  appVersion: string;
  newId(): string;
  clock: Clock;
  keyValue: KeyValueStore;
  otherTabs: OtherTabs | null;
  disk: Disk;
  pickers: Pickers;
  sharing: Sharing;
}
