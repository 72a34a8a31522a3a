import type { StoreApi } from "zustand/vanilla";

import type { Day } from "@/domain/calendar";
import { EMPTY_HOUSEHOLD, type Household } from "@/domain/household";
import type { SerialQueue } from "@/lib/serial-queue";
import type { NotificationAccess } from "@/platform/notifications.types";
import type { Device } from "@/platform/platform.types";
import type { SyncOutcome } from "@/services/reminders/sync";
import type { DeviceNotes, Notebook } from "@/storage/device-notes";
import type { Recovery, Repository } from "@/storage/repository.types";
import type { Snapshot } from "@/storage/snapshot";

export interface ReminderStatus extends Omit<SyncOutcome, "held" | "skippedByZone"> {
  /** Null until the system has been asked. */
  access: NotificationAccess | null;
}

export interface TrackerState {
  /** Null until the data is loaded, and during a recovery. */
  snapshot: Snapshot | null;
  recovery: Recovery | null;
  /** Why the app could not start at all. */
  launchFailure: string | null;
  notes: DeviceNotes;
  reminders: ReminderStatus;
  today: Day;
  zone: string;
}

/** What each group of actions works with. */
export interface Workings {
  device: Device;
  repository: Repository;
  notebook: Notebook;
  state: StoreApi<TrackerState>;
  /** Keeps the clearing of leftovers apart from work on files that no record names yet. */
  fileWork: SerialQueue;
}

export function householdOf(state: TrackerState): Household {
  return state.snapshot?.household ?? EMPTY_HOUSEHOLD;
}

export function snapshotOf(state: TrackerState): Snapshot {
  if (!state.snapshot) throw new Error("The data is not loaded.");
  return state.snapshot;
}
