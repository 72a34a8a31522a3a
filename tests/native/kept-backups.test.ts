import { MS_PER_DAY } from "@/domain/calendar";
import { DEVICE_STATE_KEY } from "@/storage/device-state-store";
import {
  selectAutomaticStatus,
  selectBackupListPrompt,
  selectIsBackupCurrent,
  selectLastBackup,
} from "@/store/backup-status";
import { DOCUMENTS, isAndroid, phone, resetPhone } from "@tests/stand-ins/native/phone";
import {
  addThenDelete,
  backUp,
  BACKUP_FOLDER,
  damage,
  editAndBackUp,
  openBackupList,
  restoreListed,
  startWithBackups,
  turnOnAutomaticBackup,
  zipsInFolder,
} from "@tests/support/backup-folder";
import { agreeingPrompts } from "@tests/support/backups";
import { launchOnPhone } from "@tests/support/phone-store";
import { jpegBytes, pdfBytes } from "@tests/support/samples";
import {
  addVehicleWithFiles,
  contentsOf,
  household,
  importBytes,
  storedPaths,
} from "@tests/support/store";

const select = (store, selector) => selector(store.state.getState());

function loseIndex() {
  for (const uri of phone.files.keys()) {
    if (uri.startsWith(`${DOCUMENTS}/backup-index/`)) phone.files.delete(uri);
  }
}

/** Release 1.1.0 kept no checksum and no index. */
async function relaunchAsUpgraded({ device: { keyValue } }) {
  const stored = JSON.parse(await keyValue.read(DEVICE_STATE_KEY));
  stored.backupFolder.files = stored.backupFolder.files.map(
    ({ name, size, dataSet, revision, at, leftOut, address }) => ({
      name,
      size,
      folder: dataSet,
      revision,
      at,
      leftOut,
      address,
    }),
  );
  await keyValue.write(DEVICE_STATE_KEY, JSON.stringify(stored));
  loseIndex();
  return launchOnPhone();
}

test("a deleted deadline's only backup outlasts years, until the owner deletes it", async () => {
  const store = await startWithBackups();
  const [first] = zipsInFolder();
  await store.records.removeDeadline(household(store).deadlines[0].id);
  for (const days of [0, 1, 1, 40, 4_000, -9_000])
    await editAndBackUp(store, days * MS_PER_DAY + 1);
  const listed = await openBackupList(store);
  expect(listed.map(({ onlyCopyOf }) => onlyCopyOf)).toEqual([
    ...(isAndroid ? ["", "", ""] : [""]),
    "Insurance · AB123CD and 1 file",
  ]);
  expect(listed.at(-1).size).toBe(phone.files.get(first).length);

  await store.backups.automatic.remove([listed.at(-1)]);
  await backUp(store);
  expect(zipsInFolder()).not.toContain(first);
  expect(storedPaths(store, "documents/backup-index/")).toHaveLength(listed.length - 1);
});

test("the only backup of a photo that was replaced stays", async () => {
  const store = await startWithBackups();
  const [first] = zipsInFolder();
  const { file } = await importBytes(store, "new.jpg", jpegBytes("ZZ999ZZ"));
  await store.records.editVehicle(household(store).vehicles[0].id, { photoPath: file.path }, file);
  await backUp(store);
  expect(zipsInFolder()).toEqual([first, expect.any(String)]);
});

test("the notice comes with the sixth last copy or with little space, and can be dismissed", async () => {
  const store = await startWithBackups();
  const prompts = [];
  for (let van = 1; van <= 6; van++) {
    await addThenDelete(store, `VAN${van}`);
    prompts.push(select(store, selectBackupListPrompt));
  }
  expect(prompts).toEqual([null, null, null, null, null, "many"]);
  await store.backups.automatic.dismissListPrompt();
  expect(select(store, selectBackupListPrompt)).toBeNull();

  phone.freeBytes = 9 * 2 ** 20;
  phone.beforeWrite = (step) => {
    if (step.startsWith(`write ${BACKUP_FOLDER}`)) throw new Error("ENOSPC");
  };
  await editAndBackUp(store);
  expect([select(store, selectBackupListPrompt), zipsInFolder().length]).toEqual(["space", 7]);
});

test("the notice comes before the phone is too full for the next backup", async () => {
  const store = await launchOnPhone();
  await addVehicleWithFiles(store, "AB123CD", pdfBytes("x".repeat(5 * 2 ** 20)));
  phone.folders.add(
    (phone.pickedFolder = "content://com.android.externalstorage.documents/tree/primary:A"),
  );
  await store.backups.automatic.chooseFolder();
  await addThenDelete(store, "VAN1");
  expect(select(store, selectBackupListPrompt)).toBeNull();
  phone.freeBytes = 14 * 2 ** 20;
  await editAndBackUp(store);
  expect([select(store, selectAutomaticStatus), select(store, selectBackupListPrompt)]).toEqual([
    "current",
    "space",
  ]);
});

test("past 400 kept backups it goes on, and the oldest stays as a found one", async () => {
  const store = await startWithBackups();
  await addThenDelete(store, "VAN1");
  const { backupFolder } = store.state.getState().local;
  const [newest, oldest] = backupFolder.files;
  const files = [...Array.from({ length: 399 }, () => newest), oldest];
  await store.deviceState.save({ backupFolder: { ...backupFolder, files } });
  await editAndBackUp(store);
  expect(select(store, selectAutomaticStatus)).toBe("current");
  expect((await openBackupList(store)).at(-1)).toMatchObject({
    isFound: true,
    onlyCopyOf: "VAN1, 1 deadline and 2 files",
  });
});

test("the device state does not grow with the records", async () => {
  const store = await startWithBackups();
  const getLength = () => JSON.stringify(store.state.getState().local.backupFolder).length;
  const before = getLength();
  for (let van = 0; van < 10; van++) await addVehicleWithFiles(store, `VAN${van}`);
  await backUp(store);
  expect(getLength()).toBeLessThan(before + 5);
});

test.each([
  ["at a launch", (uri: string) => void phone.files.get(uri).fill(0), launchOnPhone],
  [
    "by its date",
    (uri: string) => phone.files.set(uri, Buffer.alloc(phone.files.get(uri).length)),
    (store) => store,
  ],
])("a backup overwritten with zeros is noticed %s, and made again", async (_when, zero, reopen) => {
  const first = await startWithBackups();
  zero(zipsInFolder()[0]);
  const store = await reopen(first);
  phone.freeBytes = 0;
  await backUp(store);
  expect(select(store, selectLastBackup)).toBeUndefined();
  phone.freeBytes = 2 ** 30;
  await backUp(store);
  expect(await openBackupList(store)).toMatchObject([
    { keptAs: "recent" },
    { keptAs: "unreadable" },
  ]);
  expect(select(store, selectAutomaticStatus)).toBe("current");
});

test("the newest backup is checked before anything is pruned on its account", async () => {
  const store = await startWithBackups();
  phone.beforeWrite = (step) => {
    if (step.startsWith(`delete ${BACKUP_FOLDER}`)) throw new Error("Busy");
  };
  await editAndBackUp(store);
  const [older, newest] = zipsInFolder();
  damage(newest);
  phone.beforeWrite = () => {};
  // Without a vehicle no new backup is made.
  await store.records.removeVehicle(household(store).vehicles[0].id);
  await backUp(store);
  expect(zipsInFolder()).toEqual([older, newest]);
});

test("once the automatic backup is gone, the last one made by hand counts again", async () => {
  const store = await startWithBackups();
  jest.setSystemTime(Date.now() + 1_000);
  await store.backups.create(agreeingPrompts());
  const byHand = select(store, selectLastBackup);
  await editAndBackUp(store);
  expect(select(store, selectIsBackupCurrent)).toBe(true);
  await store.backups.automatic.remove(await openBackupList(store));
  expect([select(store, selectLastBackup), select(store, selectIsBackupCurrent)]).toEqual([
    byHand,
    false,
  ]);
});

test("after Turn off the last backup still counts, and turning on lists the old ones unpruned", async () => {
  const store = await startWithBackups();
  await addThenDelete(store, "VAN1");
  await store.backups.automatic.turnOff();
  expect(select(store, selectIsBackupCurrent)).toBe(true);
  await turnOnAutomaticBackup(store);
  await editAndBackUp(store);
  expect(await openBackupList(store)).toMatchObject([
    { isFound: false, onlyCopyOf: "" },
    { isFound: true, onlyCopyOf: "" },
    { isFound: true, onlyCopyOf: "VAN1, 1 deadline and 2 files" },
  ]);
});

test("a whole copy that a kill left unconfirmed stays while it holds a last copy", async () => {
  const store = await startWithBackups();
  const { vehicleId } = await addVehicleWithFiles(store, "VAN1");
  let isKilled = false;
  phone.beforeWrite = (step) => {
    if (isKilled) throw new Error("Killed");
    isKilled = step.startsWith(`write ${BACKUP_FOLDER}`);
  };
  await backUp(store);
  const next = await launchOnPhone();
  await next.records.removeVehicle(vehicleId);
  await backUp(next);
  expect((await openBackupList(next)).at(-1).onlyCopyOf).toMatch(/^VAN1/);
});

if (isAndroid) {
  describe.each([
    ["this version", launchOnPhone],
    ["1.1.0", relaunchAsUpgraded],
  ])("of two backups by %s that hold a deleted van", (_version, relaunch) => {
    async function deleteVan(meanwhile = (_newer: string) => {}) {
      const first = await startWithBackups();
      const { vehicleId } = await addVehicleWithFiles(first, "VAN1");
      await backUp(first);
      await editAndBackUp(first, MS_PER_DAY);
      const withVan = zipsInFolder();
      meanwhile(withVan[1]);
      const store = await relaunch(first);
      await store.records.removeVehicle(vehicleId);
      for (let day = 0; day < 4; day++) await editAndBackUp(store, MS_PER_DAY);
      return withVan.map((uri) => phone.files.has(uri));
    }

    test("the newer stays", async () => expect(await deleteVan()).toEqual([false, true]));

    test("both stay if the newer is damaged", async () =>
      expect(await deleteVan(damage)).toEqual([true, true]));
  });

  test("a backup is not pruned while its manifest cannot be read", async () => {
    const store = await relaunchAsUpgraded(await startWithBackups());
    Object.assign(phone.provider, { streams: true, serve: () => Buffer.alloc(0) });
    await editAndBackUp(store);
    expect(zipsInFolder()).toHaveLength(2);
    phone.provider.streams = false;
    await editAndBackUp(store);
    expect(zipsInFolder()).toHaveLength(1);
  });
} else {
  test("nothing goes into the iPhone's backup until the owner chooses it", async () => {
    const store = await launchOnPhone();
    await addVehicleWithFiles(store);
    await backUp(store);
    expect(zipsInFolder()).toEqual([]);
  });

  test("a new iPhone finds the backups, restores from them and never prunes them", async () => {
    const old = await startWithBackups();
    await addThenDelete(old, "VAN1");
    const [contents, zips] = [
      contentsOf(old),
      zipsInFolder().map((uri) => [uri, phone.files.get(uri)] as const),
    ];
    resetPhone();
    phone.folders.add(`${BACKUP_FOLDER}/Backups`);
    phone.files = new Map(zips);

    const store = await launchOnPhone();
    await backUp(store);
    expect(store.state.getState().recovery).toBeNull();
    await restoreListed(store, store.state.getState().backup.listed[0]);
    expect(contentsOf(store)).toEqual(contents);
    await turnOnAutomaticBackup(store);
    for (let day = 0; day < 4; day++) await editAndBackUp(store, MS_PER_DAY);
    expect(zipsInFolder()).toEqual([...zips.map(([uri]) => uri), expect.any(String)]);
    expect(phone.openHandles).toBe(0);
  });
}
