import { MS_PER_DAY } from "@/domain/calendar";
import { DEVICE_STATE_KEY } from "@/storage/device-state-store";
import { selectAutomaticStatus, selectIsFolderBackupLate } from "@/store/backup-status";
import { fullDiskError, isAndroid, phone, saveDisk } from "@tests/stand-ins/native/phone";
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
import { FAULTS, injectFault } from "@tests/support/faults";
import { launchOnPhone } from "@tests/support/phone-store";
import { addVehicleWithFiles, settle } from "@tests/support/store";

const statusOf = (store) => selectAutomaticStatus(store.state.getState());
const isOn = (store) => store.state.getState().local.backupFolder !== null;

test("a newest backup that cannot be read is made again, and counts again once it reads", async () => {
  await startWithBackups();
  const [first] = zipsInFolder();
  phone.unreadable = [first];
  const store = await launchOnPhone();
  await backUp(store);
  expect(await openBackupList(store)).toMatchObject([
    { keptAs: "recent" },
    { keptAs: "unreadable" },
  ]);
  phone.unreadable = [];
  await backUp(await launchOnPhone());
  expect(zipsInFolder()).toEqual([expect.not.stringMatching(first)]);
});

test("a backup is not deleted on the word of a newer one that turns out to be damaged", async () => {
  const store = await startWithBackups();
  const van = await addVehicleWithFiles(store, "VAN1");
  await addThenDelete(store, "VAN2");
  await store.records.removeVehicle(van.vehicleId);
  await backUp(store);
  const before = zipsInFolder();
  phone.files.get(before[1]).fill(0);

  const oldest = (await openBackupList(store)).at(-1);
  expect(oldest.onlyCopyOf).toMatch(/^VAN2, 1 deadline/);
  await expect(store.backups.automatic.remove([oldest])).rejects.toThrow("is damaged");
  expect(zipsInFolder()).toEqual(before);
  expect(store.state.getState().backup.listed.at(-1).onlyCopyOf).toMatch(/^VAN1, VAN2/);
});

test("a backup that is made while the owner confirms does not stop a deletion", async () => {
  const store = await startWithBackups();
  await addThenDelete(store, "VAN1");
  const shown = (await openBackupList(store)).at(-1);
  await editAndBackUp(store);
  await store.backups.automatic.remove([shown]);
  expect(zipsInFolder()).toHaveLength(1);
});

describe("of two found backups that hold a deleted van", () => {
  const VAN = "VAN1, 1 deadline and 2 files";
  const listedOf = (store) => store.state.getState().backup.listed;

  async function findBoth() {
    const store = await startWithBackups();
    const { vehicleId } = await addVehicleWithFiles(store, "VAN1");
    await backUp(store);
    await store.backups.automatic.turnOff();
    jest.setSystemTime(Date.now() + 60_000);
    await turnOnAutomaticBackup(store);
    await store.backups.automatic.turnOff();
    await store.records.removeVehicle(vehicleId);
    await turnOnAutomaticBackup(store);
    await openBackupList(store);
    return store;
  }

  test("neither is called the only copy", async () => {
    expect(listedOf(await findBoth()).slice(1)).toMatchObject([
      { onlyCopyOf: "", newestCopyOf: VAN },
      { onlyCopyOf: "", newestCopyOf: "" },
    ]);
  });

  test("the older is called so once the newer is deleted from the list", async () => {
    const store = await findBoth();
    await store.backups.automatic.remove([listedOf(store)[1]]);
    expect(listedOf(store)).toMatchObject([{ isFound: false }, { onlyCopyOf: VAN }]);
  });

  test.each([
    ["older", "newer"],
    ["newer", "older"],
  ])("the %s is named as the only copy before it goes, if the %s is damaged", async (going) => {
    const store = await findBoth();
    const [older, newer] = zipsInFolder();
    const [row, good, bad] = going === "older" ? [2, older, newer] : [1, newer, older];
    const remove = () => store.backups.automatic.remove([listedOf(store)[row]]);
    damage(bad);
    await expect(remove()).rejects.toThrow("is damaged");
    await editAndBackUp(store);
    expect((await openBackupList(store))[row].onlyCopyOf).toBe(VAN);
    await remove();
    expect([phone.files.has(good), phone.files.has(bad)]).toEqual([false, true]);
  });

  test("one that fails to read stops a deletion, and counts again once it reads", async () => {
    const store = await findBoth();
    const shown = listedOf(store);
    phone.unreadable = [zipsInFolder()[1]];
    await expect(store.backups.automatic.remove([shown[2]])).rejects.toThrow("cannot be read");
    expect(listedOf(store).slice(1)).toMatchObject([{ keptAs: "unreadable" }, { onlyCopyOf: VAN }]);
    phone.unreadable = [];
    expect(await openBackupList(store)).toEqual(shown);
  });

  if (isAndroid) {
    test("neither is called unreadable because the card came out while it was checked", async () => {
      const store = await findBoth();
      const shown = listedOf(store);
      phone.duringCopy = jest.fn().mockImplementationOnce(() => {
        phone.revoked = [BACKUP_FOLDER];
        throw new Error("EIO");
      });
      await expect(store.backups.automatic.remove([shown[2]])).rejects.toThrow("cannot be read");
      phone.revoked = [];
      expect(await openBackupList(store)).toEqual(shown);
    });
  }

  test("the older is not deleted on the word of a newer one that is gone", async () => {
    const store = await findBoth();
    const [older, newer] = zipsInFolder();
    const shown = listedOf(store)[2];
    phone.files.delete(newer);
    await expect(store.backups.automatic.remove([shown])).rejects.toThrow("more last copies");
    expect(zipsInFolder()).toContain(older);
    expect(listedOf(store)).toMatchObject([{ isFound: false }, { onlyCopyOf: VAN }]);
  });
});

test("a backup is not pruned while it is being restored", async () => {
  const store = await startWithBackups();
  const [[uri], [backup]] = [zipsInFolder(), await openBackupList(store)];
  async function confirmRestore() {
    await editAndBackUp(store);
    expect(zipsInFolder()).toContain(uri);
    return true;
  }
  await restoreListed(store, backup, { confirmRestore });
  await backUp(store);
  expect(zipsInFolder()).not.toContain(uri);
});

function fillFolder() {
  const room = zipsInFolder().length;
  phone.beforeWrite = (step) => {
    if (step.startsWith(`write ${BACKUP_FOLDER}`) && zipsInFolder().length > room)
      throw fullDiskError(step);
  };
}

test("a folder that needless backups have filled is pruned, so that trying again works", async () => {
  const store = await startWithBackups();
  phone.beforeWrite = (step) => {
    if (step.startsWith(`delete ${BACKUP_FOLDER}`)) throw new Error("Busy");
  };
  await editAndBackUp(store);
  fillFolder();
  await editAndBackUp(store);
  await backUp(store);
  expect([statusOf(store), zipsInFolder().length]).toEqual(["current", 1]);
});

test("a part left by a kill can be deleted from the list when it fills the folder", async () => {
  const first = await startWithBackups();
  let isKilled = false;
  phone.beforeWrite = (step) => {
    if ((isKilled ||= step.startsWith(`write ${BACKUP_FOLDER}`))) throw new Error("Killed");
  };
  await editAndBackUp(first);
  const store = await launchOnPhone();
  fillFolder();
  await backUp(store);
  const parts = (await openBackupList(store)).filter(({ keptAs }) => keptAs === "unreadable");
  await store.backups.automatic.remove(parts);
  await backUp(store);
  expect([statusOf(store), zipsInFolder().length]).toEqual(["current", 1]);
});

test("a backup that stalls is reported until it ends", async () => {
  const store = await startWithBackups();
  await store.settings.edit({ defaultSound: "bell" });
  let running;
  const resume = await new Promise<() => void>((onStall) => {
    phone.duringCopy = () => new Promise<void>((resolve) => onStall(resolve));
    running = store.backups.automatic.run();
  });
  const isLate = [];
  for (let ticks = 0; ticks < 3; ticks++) {
    await store.backups.tick();
    isLate.push(selectIsFolderBackupLate(store.state.getState()));
  }
  resume();
  await running;
  isLate.push(selectIsFolderBackupLate(store.state.getState()));
  expect(isLate).toEqual([false, false, true, false]);
});

test("a device state that the system lost is reported, since it held the folder", async () => {
  await startWithBackups();
  delete phone.index[DEVICE_STATE_KEY];
  await backUp(await launchOnPhone());
  const store = await launchOnPhone();
  expect(store.state.getState().isLocalUnreadable).toBe(true);
  await store.startup.resetDeviceState();
  expect((await launchOnPhone()).state.getState().isLocalUnreadable).toBe(false);
});

// iOS stores short and long values in different ways, and can lose one on its way between them.
describe.each(Object.keys(FAULTS))("when %s", (fault) => {
  const setLength = (store, length: number) =>
    store.deviceState.saveQuietly({ lastSnoozed: "x".repeat(length), scheduled: [] });

  test.each([0, 1])("at step %i of the state's shrinking, the folder stays", async (step) => {
    const store = await startWithBackups();
    await settle(store);
    await setLength(store, 2_000);
    injectFault(FAULTS[fault], step);
    await setLength(store, 0);
    expect(isOn(await launchOnPhone())).toBe(true);
  });

  test.each([0, 1])("at step %i of its growing, a folder chosen later stays", async (step) => {
    await launchOnPhone();
    phone.index[DEVICE_STATE_KEY] = "{}";
    saveDisk()();
    const store = await launchOnPhone();
    injectFault(FAULTS[fault], step);
    await setLength(store, 2_000);
    phone.beforeWrite = () => {};
    await turnOnAutomaticBackup(store);
    expect(isOn(await launchOnPhone())).toBe(true);
  });
});

if (isAndroid) {
  test("a backup on a card that was taken out is not reported as deleted", async () => {
    const store = await startWithBackups();
    const listed = await openBackupList(store);
    phone.revoked = [BACKUP_FOLDER];
    await expect(store.backups.automatic.remove(listed)).rejects.toThrow("cannot be reached");
    phone.revoked = [];
    expect(await openBackupList(store)).toEqual(listed);
  });

  test("a provider that serves a good backup late does not make it look lost", async () => {
    await startWithBackups();
    phone.provider.lateReads = 1;
    const store = await launchOnPhone();
    await backUp(store, MS_PER_DAY);
    expect((await openBackupList(store)).map(({ keptAs }) => keptAs)).not.toContain("unreadable");
  });

  test("a found backup is copied to be read once, and again only when it has changed", async () => {
    const first = await startWithBackups();
    await addThenDelete(first, "VAN1");
    await first.backups.automatic.turnOff();
    await turnOnAutomaticBackup(first);
    const listed = await openBackupList(first);

    const store = await launchOnPhone();
    phone.duringCopy = jest.fn();
    expect(await openBackupList(store)).toEqual(listed);
    expect(phone.duringCopy).not.toHaveBeenCalled();
    phone.files.set(zipsInFolder()[0], Buffer.alloc(listed.at(-1).size));
    expect((await openBackupList(store)).at(-1).keptAs).toBe("unreadable");
  });
}
