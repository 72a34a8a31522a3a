import { createStore } from "zustand/vanilla";

import { createSerialQueue } from "@/lib/serial-queue";
import type { Device } from "@/platform/platform.types";
import { INITIAL_DEVICE_STATE } from "@/schema/device-state";
import { createDeviceStateStore } from "@/storage/device-state-store";
import { createRepository } from "@/storage/repository";

import { createBackupActions, type BackupActions } from "./backup-actions";
import { INITIAL_AUTOMATIC_BACKUP } from "./backup-status";
import { createEarlierDataActions, type EarlierDataActions } from "./earlier-data-actions";
import { createFileActions, type FileActions } from "./file-actions";
import { createLaunchActions, readCalendar, type LaunchActions } from "./launch-actions";
import { readLocale } from "./read-locale";
import { createRecordActions, type RecordActions } from "./record-actions";
import { createReminderActions, type ReminderActions } from "./reminder-actions";
import { INITIAL_REMINDER_STATUS } from "./reminder-status";
import { createSettingsActions, type SettingsActions } from "./settings-actions";
import { createSetupActions, type SetupActions } from "./setup-actions";
import { createSpreadsheetActions, type SpreadsheetActions } from "./spreadsheet-actions";
import type { StoreDeps, StoreState } from "./state";
import { createUndoActions, type UndoActions } from "./undo-actions";

/** All that the screens can reach: state to read, and actions. */
export interface AppStore {
  state: Omit<StoreDeps["state"], "setState">;
  startup: LaunchActions;
  records: RecordActions;
  undo: UndoActions;
  files: FileActions;
  reminders: ReminderActions;
  backups: BackupActions;
  earlierData: EarlierDataActions;
  settings: SettingsActions;
  setup: SetupActions;
  spreadsheets: SpreadsheetActions;
}

/** The whole app without its screens. The result includes what the actions use, for tests. */
export function createAppStore(device: Device): AppStore & StoreDeps {
  const state = createStore<StoreState>(() => ({
    snapshot: null,
    recovery: null,
    launchFailure: null,
    earlierSets: [],
    undoOffer: null,
    backup: INITIAL_AUTOMATIC_BACKUP,
    locale: readLocale(device),
    local: INITIAL_DEVICE_STATE,
    isLocalUnreadable: false,
    reminders: INITIAL_REMINDER_STATUS,
    ...readCalendar(device.clock),
  }));
  const repository = createRepository(device);
  repository.subscribe((snapshot) => state.setState({ snapshot, recovery: null }));
  const deviceState = createDeviceStateStore(device, state.setState);
  const deps: StoreDeps = {
    device,
    repository,
    deviceState,
    state,
    fileQueue: createSerialQueue(),
  };

  return {
    ...deps,
    settings: createSettingsActions(deps),
    setup: createSetupActions(deps),
    spreadsheets: createSpreadsheetActions(deps),
    earlierData: createEarlierDataActions(deps),
    startup: createLaunchActions(deps),
    records: createRecordActions(deps),
    undo: createUndoActions(deps),
    files: createFileActions(deps),
    reminders: createReminderActions(deps),
    backups: createBackupActions(deps),
  };
}
