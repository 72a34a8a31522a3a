import { createStore } from "zustand/vanilla";

import { createSerialQueue } from "@/lib/serial-queue";
import type { Device } from "@/platform/platform.types";
import { INITIAL_DEVICE_STATE, createDeviceStateStore } from "@/storage/device-state";
import { createRepository } from "@/storage/repository";

import { createBackupActions, type BackupActions } from "./backup-actions";
import { createFileActions, type FileActions } from "./file-actions";
import { readCalendar, createLaunchActions, type LaunchActions } from "./launch-actions";
import { createRecordActions, type RecordActions } from "./record-actions";
import {
  createReminderActions,
  INITIAL_REMINDER_STATUS,
  type ReminderActions,
} from "./reminder-actions";
import type { StoreState, StoreDeps } from "./state";

/** The whole app without its screens. */
export interface AppStore extends StoreDeps {
  startup: LaunchActions;
  records: RecordActions;
  files: FileActions;
  reminders: ReminderActions;
  backups: BackupActions;
}

export function createAppStore(device: Device): AppStore {
  const state = createStore<StoreState>(() => ({
    snapshot: null,
    recovery: null,
    launchFailure: null,
    local: INITIAL_DEVICE_STATE,
    reminders: INITIAL_REMINDER_STATUS,
    ...readCalendar(device.clock),
  }));
  const repository = createRepository(device);
  repository.onLoad((snapshot) => state.setState({ snapshot, recovery: null }));
  const deviceState = createDeviceStateStore(device, (local) => state.setState({ local }));
  const deps: StoreDeps = {
    device,
    repository,
    deviceState,
    state,
    fileQueue: createSerialQueue(),
  };

  return {
    ...deps,
    startup: createLaunchActions(deps),
    records: createRecordActions(deps),
    files: createFileActions(deps),
    reminders: createReminderActions(deps),
    backups: createBackupActions(deps),
  };
}
