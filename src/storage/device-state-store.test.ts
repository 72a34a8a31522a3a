import { createMemoryDevice } from "@tests/stand-ins/memory-device";
import { createMemoryFolders } from "@tests/stand-ins/memory-folders";
import { launchStore, phoneWith, relaunch, storedPaths } from "@tests/support/store";

import { DEVICE_STATE_KEY } from "./device-state-store";

const folderOf = (store) => store.state.getState().local.backupFolder;

function failWrites({ device }) {
  device.beforeWrite = (step) => {
    if (step === `set ${DEVICE_STATE_KEY}`) throw new Error("SQLITE_FULL");
  };
}

async function phoneWithFolder() {
  const store = await phoneWith();
  await store.backups.automatic.chooseFolder();
  return store;
}

test("with storage full, choosing a folder is refused and shows as off", async () => {
  const store = await phoneWith();
  failWrites(store);
  await expect(store.backups.automatic.chooseFolder()).rejects.toThrow("Not enough storage");
  expect(folderOf(store)).toBeNull();
});

test("a refused Turn off leaves backups on, even if its write took effect", async () => {
  const store = await phoneWithFolder();
  const { write } = store.device.keyValue;
  store.device.keyValue.write = (key, text) =>
    write(key, text).then(() => Promise.reject(new Error("SQLITE_FULL")));
  await expect(store.backups.automatic.turnOff()).rejects.toThrow("Not enough storage");
  expect([folderOf(store).name, folderOf(await relaunch(store)).name]).toEqual([
    "Backups",
    "Backups",
  ]);
});

test("a backup that cannot be listed is reported, and costs none of the others", async () => {
  const store = await phoneWithFolder();
  const before = storedPaths(store, "folder/");
  await store.settings.edit({ defaultSound: "bell" });
  failWrites(store);
  await store.backups.automatic.run();
  expect(store.state.getState().backup.failure.message).toMatch("Not enough storage");
  expect(storedPaths(store, "folder/")).toEqual(before);
});

test("a dismissal that failed to save takes effect, and goes with the next write", async () => {
  const store = await phoneWith();
  failWrites(store);
  await store.backups.dismissNotice();
  expect(store.state.getState().local.backupNoticeDismissedOn).toBe("2027-01-06");
  store.device.beforeWrite = () => {};
  await store.backups.automatic.chooseFolder();
  expect((await relaunch(store)).state.getState().local.backupNoticeDismissedOn).toBe("2027-01-06");
});

test("a state that keeps failing to read is reported and never written over", async () => {
  const device = createMemoryDevice((await phoneWithFolder()).device);
  const stored = device.values.get(DEVICE_STATE_KEY);
  const { read } = device.keyValue;
  device.keyValue.read = (key) =>
    key === DEVICE_STATE_KEY ? Promise.reject(new Error("Busy")) : read(key);
  const store = await launchStore(device);
  for (let turn = 0; turn < 5; turn++) await store.backups.dismissNotice();
  await expect(store.backups.automatic.chooseFolder()).rejects.toThrow("cannot be read");
  expect(store.state.getState().isLocalUnreadable).toBe(true);
  expect(device.values.get(DEVICE_STATE_KEY)).toBe(stored);

  device.keyValue.read = read;
  await store.startup.resetDeviceState();
  expect(folderOf(store).files).toHaveLength(1);
  expect(store.state.getState().isLocalUnreadable).toBe(false);
});

test.each(['{"backupFolder":{"id":"fol', '{"backupFolder":{"id":7}}'])(
  "the damaged state %s is replaced only when the owner resets it",
  async (text) => {
    const before = await phoneWith();
    before.device.values.set(DEVICE_STATE_KEY, text);
    const store = await relaunch(before);
    expect(store.state.getState().isLocalUnreadable).toBe(true);
    expect(store.device.values.get(DEVICE_STATE_KEY)).toBe(text);
    await store.startup.resetDeviceState();
    await store.backups.automatic.chooseFolder();
    expect(folderOf(await relaunch(store)).name).toBe("Backups");
  },
);

/** A second browser tab, which hears of no write. */
function openOtherTab({ device }) {
  const otherTabs = { exclusively: (task) => task(), onWrite() {}, anyOpen: async () => true };
  const backupFolders = createMemoryFolders(device.disk.folder);
  return launchStore({ ...device, otherTabs, backupFolders });
}

test("a tab that has not heard of the chosen folder does not write it away", async () => {
  const store = await phoneWith();
  const other = await openOtherTab(store);
  await store.backups.automatic.chooseFolder();
  await other.backups.dismissNotice();
  expect(folderOf(await relaunch(store))?.files).toHaveLength(1);
});

test("a tab's backup to the old folder does not count for one that another tab chose meanwhile", async () => {
  const store = await phoneWithFolder();
  const other = await openOtherTab(store);
  const { backupFolders } = other.device;
  const folder = backupFolders.open("folder");
  const getAccess = jest.fn(folder.getAccess).mockImplementationOnce(async () => {
    await store.deviceState.save({ backupFolder: { id: "new", name: "New", files: [] } });
    await other.deviceState.load();
    return "granted";
  });
  backupFolders.open = () => ({ ...folder, getAccess });
  await other.backups.automatic.run();
  expect([folderOf(other).files, other.state.getState().backup.isRunning]).toEqual([[], false]);
});

test("the backups that 1.1.0 listed keep their data set", async () => {
  const backup = {
    folder: "data-0000feed",
    at: "2027-01-05T10:00:00.000Z",
    revision: "r",
    leftOut: null,
  };
  const file = { ...backup, name: "a.zip", address: "a.zip", size: 9 };
  const device = createMemoryDevice();
  device.values.set(
    DEVICE_STATE_KEY,
    JSON.stringify({
      lastBackups: [backup],
      backupFolder: { id: "folder", name: "Backups", files: [file] },
    }),
  );
  expect((await launchStore(device)).state.getState().local).toMatchObject({
    lastBackups: [{ dataSet: "data-0000feed" }],
    backupFolder: { files: [{ dataSet: "data-0000feed", name: "a.zip" }] },
  });
});
