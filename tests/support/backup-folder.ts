import { APPLICATION_SUPPORT, isAndroid, phone } from "@tests/stand-ins/native/phone";

import { agreeingPrompts } from "./backups";
import { settle, type TestStore } from "./store";

export const BACKUP_FOLDER = isAndroid ? "content://provider/tree/backups" : APPLICATION_SUPPORT;

/** Oldest first. */
export const zipsInFolder = () =>
  [...phone.files.keys()].filter((uri) => uri.startsWith(BACKUP_FOLDER));

export async function turnOnAutomaticBackup(store: TestStore) {
  phone.folders.add((phone.pickedFolder = BACKUP_FOLDER));
  await store.backups.automatic.chooseFolder();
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
