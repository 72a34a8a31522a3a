import type { StoreApi } from "zustand/vanilla";

import type { Day } from "@/domain/calendar";
import { EMPTY_HOUSEHOLD } from "@/domain/household";
import type { SerialQueue } from "@/lib/serial-queue";
import type { DeviceLocale } from "@/platform/locale.types";
import type { Device } from "@/platform/platform.types";
import type { Household } from "@/schema/current";
import type { DeviceState } from "@/schema/device-state";
import type { DeviceStateStore } from "@/storage/device-state-store";
import type { EarlierSet } from "@/storage/earlier-data";
import type { Recovery, Repository } from "@/storage/repository.types";
import type { Snapshot } from "@/storage/snapshot";

import type { AutomaticBackupState } from "./backup-status";
import type { ReminderStatus } from "./reminder-status";

export interface StoreState {
  /** Null until the data is loaded, and during a recovery. */
  snapshot: Snapshot | null;
  recovery: Recovery | null;
  /** Why the app could not start at all. */
  launchFailure: string | null;
  earlierSets: readonly EarlierSet[];
  /** What Undo would take back, as in "Deadline deleted". */
  undoOffer: { message: string } | null;
  /** What belongs to this device and to no backup. */
  local: DeviceState;
  /** While true, `local` may lack what is stored, such as the backup folder. */
  isLocalUnreadable: boolean;
  backup: AutomaticBackupState;
  locale: DeviceLocale;
  reminders: ReminderStatus;
  today: Day;
  zone: string;
}

/** What each group of actions works with. */
export interface StoreDeps {
  device: Device;
  repository: Repository;
  deviceState: DeviceStateStore;
  state: StoreApi<StoreState>;
  /** Keeps the clearing of leftovers apart from work on files that no record names yet. */
  fileQueue: SerialQueue;
}

export function selectHousehold(state: StoreState): Household {
  return state.snapshot?.household ?? EMPTY_HOUSEHOLD;
}

export function requireSnapshot(state: StoreState): Snapshot {
  if (!state.snapshot) throw new Error("The data is not loaded.");
  return state.snapshot;
}
