import type { StoreApi } from "zustand/vanilla";

import type { Day } from "@/domain/calendar";
import { EMPTY_HOUSEHOLD, type Household } from "@/domain/household";
import type { Device } from "@/platform/platform.types";
import type { DeviceNotes, Notebook } from "@/storage/device-notes";
import type { Loaded, Recovery, Repository } from "@/storage/repository.types";

export interface TrackerState {
  /** Null until the data is loaded, and during a recovery. */
  loaded: Loaded | null;
  recovery: Recovery | null;
  /** Why the app could not start at all. */
  launchFailure: string | null;
  notes: DeviceNotes;
  today: Day;
  zone: string;
}

/** What each group of actions works with. */
export interface Workings {
  device: Device;
  repository: Repository;
  notebook: Notebook;
  state: StoreApi<TrackerState>;
}

export function householdOf(state: TrackerState): Household {
  return state.loaded?.snapshot.household ?? EMPTY_HOUSEHOLD;
}
