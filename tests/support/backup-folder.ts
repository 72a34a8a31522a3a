import { APPLICATION_SUPPORT, isAndroid, phone } from "@tests/stand-ins/native/phone";

import { agreeingPrompts } from "./backups";
import { launchOnPhone } from "./phone-store";
import { addVehicleWithFiles, household, settle, type TestStore } from "./store";

export const BACKUP_FOLDER = isAndroid ? "content://provider/tree/backups" : APPLICATION_SUPPORT;

/** Oldest first. */
export const zipsInFolder = () =>
  [...phone.files.keys()].filter((uri) => uri.startsWith(BACKUP_FOLDER));

/** Changes a byte of the last PDF in place, so that the size, the date and the manifest stay. */
export function damage(uri: string) {
  const bytes = phone.files.get(uri);
  bytes[bytes.lastIndexOf("%PDF") + 9] ^= 1;
}

export async function turnOnAutomaticBackup(store: TestStore) {
  phone.folders.add((phone.pickedFolder = BACKUP_FOLDER));
  await store.backups.automatic.chooseFolder();
}

export async function backUp(store, afterMs = 60_000) {
  jest.setSystemTime(Date.now() + afterMs);
  await store.backups.automatic.run();
  await settle(store);
}

export async function editAndBackUp(store, afterMs?: number) {
  await store.settings.edit({
    upcomingWindowDays: household(store).settings.upcomingWindowDays + 1,
  });
  await backUp(store, afterMs);
}

export async function startWithBackups() {
  const store = await launchOnPhone();
  await addVehicleWithFiles(store);
  await turnOnAutomaticBackup(store);
  return store;
}

export async function addThenDelete(store, plate: string) {
  const { vehicleId } = await addVehicleWithFiles(store, plate);
  await backUp(store);
  await store.records.removeVehicle(vehicleId);
  await backUp(store);
}

/** What the list shows once it is opened. */
export async function openBackupList(store: TestStore) {
  await store.backups.automatic.refreshList();
  return store.state.getState().backup.listed;
}

export async function restoreListed(store: TestStore, backup, answers = {}) {
  const { automatic, restore } = store.backups;
  await automatic.withFile(backup, (picked) =>
    restore(picked, { ...agreeingPrompts(), ...answers }),
  );
  await settle(store);
}
