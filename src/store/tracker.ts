import { createStore } from "zustand/vanilla";

import { createSerialQueue } from "@/lib/serial-queue";
import type { Device } from "@/platform/platform.types";
import { BLANK_NOTES, createNotebook } from "@/storage/device-notes";
import { createRepository } from "@/storage/repository";

import { createBackupActions, type BackupActions } from "./backup-actions";
import { createFileActions, type FileActions } from "./file-actions";
import { calendarOf, createLaunchActions, type LaunchActions } from "./launch-actions";
import { createRecordActions, type RecordActions } from "./record-actions";
import { createReminderActions, NOT_SYNCED, type ReminderActions } from "./reminder-actions";
import type { TrackerState, Workings } from "./state";

/** The whole app without its screens. */
export interface Tracker extends Workings {
  startup: LaunchActions;
  records: RecordActions;
  files: FileActions;
  reminders: ReminderActions;
  backups: BackupActions;
}

export function createTracker(device: Device): Tracker {
  const state = createStore<TrackerState>(() => ({
    snapshot: null,
    recovery: null,
    launchFailure: null,
    notes: BLANK_NOTES,
    reminders: NOT_SYNCED,
    ...calendarOf(device.clock),
  }));
  const repository = createRepository(device);
  repository.onLoad((snapshot) => state.setState({ snapshot, recovery: null }));
  const notebook = createNotebook(device, (notes) => state.setState({ notes }));
  const workings: Workings = { device, repository, notebook, state, fileWork: createSerialQueue() };

  return {
    ...workings,
    startup: createLaunchActions(workings),
    records: createRecordActions(workings),
    files: createFileActions(workings),
    reminders: createReminderActions(workings),
    backups: createBackupActions(workings),
  };
}
