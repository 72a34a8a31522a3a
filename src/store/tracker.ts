import { createStore } from "zustand/vanilla";

import type { Device } from "@/platform/platform.types";
import { BLANK_NOTES, createNotebook } from "@/storage/device-notes";
import { createRepository } from "@/storage/repository";

import { createFileActions, type FileActions } from "./file-actions";
import { calendarOf, createLaunchActions, type LaunchActions } from "./launch-actions";
import { createRecordActions, type RecordActions } from "./record-actions";
import type { TrackerState, Workings } from "./state";

/** The whole app without its screens. */
export interface Tracker extends Workings {
  startup: LaunchActions;
  records: RecordActions;
  files: FileActions;
}

export function createTracker(device: Device): Tracker {
  const state = createStore<TrackerState>(() => ({
    loaded: null,
    recovery: null,
    launchFailure: null,
    notes: BLANK_NOTES,
    ...calendarOf(device.clock),
  }));
  const repository = createRepository(device);
  repository.onLoad((loaded) => state.setState({ loaded, recovery: null }));
  const notebook = createNotebook(device, (notes) => state.setState({ notes }));
  const workings: Workings = { device, repository, notebook, state };

  return {
    ...workings,
    startup: createLaunchActions(workings),
    records: createRecordActions(workings),
    files: createFileActions(workings),
  };
}
