import { readFileSync } from "node:fs";

import { CancelledError } from "@/services/backup/job";
import { RECORDS_KEY } from "@/storage/stored-value";
import type { RestorePreview } from "@/store/backup-restore";
import { selectIsCopyElsewhereDue, selectLastBackup } from "@/store/backup-status";
import { createAppStore } from "@/store/create-store";
import { createMemoryDevice } from "@tests/stand-ins/memory-device";
import { agreeingPrompts, backUp, restore } from "@tests/support/backups";
import {
  addVehicleWithFiles,
  contentsOf,
  household,
  launchStore,
  phoneWith,
  settle,
  storedPaths,
} from "@tests/support/store";
import { unzip } from "@tests/support/unzip";

const DAY = 86_400_000;

async function previewOf(store, archive: Buffer) {
  let preview: RestorePreview;
  const declined = store.backups.restore(store.device.pickedFile("backup.zip", archive), {
    ...agreeingPrompts(),
    confirmRestore: async (shown) => !(preview = shown),
  });
  await expect(declined).rejects.toBeInstanceOf(CancelledError);
  return preview;
}

const lastBackup = (store) => selectLastBackup(store.state.getState());

test.each([
  ["plain.zip", true],
  ["damaged-file.zip", false],
  ["missing-file.zip", false],
])("restoring %s counts as a backup: %s", async (name, counts) => {
  const store = await launchStore();
  await restore(store, readFileSync(`tests/fixtures/backups/${name}`));
  expect([household(store).vehicles.length, lastBackup(store) !== undefined]).toEqual([2, counts]);
});

test("a backup made without a file names it, in its status and before a restore", async () => {
  const store = await phoneWith();
  store.device.disk.contents.delete(storedPaths(store, "documents/data")[1]);
  await store.backups.create(agreeingPrompts());
  const labels = ["policy.pdf (Insurance · AB123CD)"];
  expect(lastBackup(store).leftOut).toEqual({ count: 1, labels });
  expect((await previewOf(store, await backUp(store))).manifest.leftOut).toEqual(labels);
});

test("a shared zip stays for its receiver, but never beside the next one", async () => {
  const store = await phoneWith();
  await store.backups.create(agreeingPrompts());
  await store.backups.create(agreeingPrompts());
  await store.backups.tick();
  expect(storedPaths(store, "cache/")).toEqual([store.device.shared[1].uri]);
  store.device.time.now += 10 * 60_000;
  await store.backups.tick();
  expect(storedPaths(store, "cache/")).toEqual([]);
});

test("a restore that fails at its last write leaves no file", async () => {
  const [store, archive] = [await phoneWith("MINE1"), await backUp(await phoneWith())];
  const before = storedPaths(store, "documents/data");
  let failures = 1;
  store.device.beforeWrite = (step) => {
    if (step === `set ${RECORDS_KEY}` && failures-- > 0) throw new Error("ENOSPC");
  };
  await expect(restore(store, archive)).rejects.toThrow("Not enough storage");
  expect([...storedPaths(store, "documents/data"), ...storedPaths(store, "cache/")]).toEqual(
    before,
  );
});

test.each(["1970-01-01", "1979-12-31", "2100-01-01", "2150-06-01"])(
  "a backup made with the clock at %s restores",
  async (day) => {
    const [from, to] = [await phoneWith(), await launchStore()];
    from.device.time.now = Date.parse(day);
    await restore(to, await backUp(from));
    expect(contentsOf(to)).toEqual(contentsOf(from));
    expect(Date.parse(to.state.getState().snapshot.changedAt)).toBeLessThanOrEqual(
      to.device.time.now,
    );
  },
);

test("a backup dated in the future does not hide newer changes", async () => {
  const store = await phoneWith();
  store.device.time.now += 400 * DAY;
  await store.backups.create(agreeingPrompts());
  const archive = store.device.disk.contents.get(store.device.shared[0].uri);
  store.device.time.now -= 400 * DAY;
  expect((await previewOf(store, archive)).hasNewerChanges).toBe(false);
  await store.settings.edit({ defaultTime: "08:00" });
  expect((await previewOf(store, archive)).hasNewerChanges).toBe(true);
  expect((await previewOf(await phoneWith("OTHER"), archive)).hasNewerChanges).toBe("unknown");
});

test.each([
  ["1.10.0", true],
  ["2.0", true],
  ["1.9.1-beta", true],
  ["1.9.0", false],
  ["1.0.12", false],
  ["unknown", false],
])("to version 1.9.0, a backup of %s is newer: %s", async (version, isNewer) => {
  const [from, to] = [await phoneWith(), await launchStore()];
  [from.device.appVersion, to.device.appVersion] = [version, "1.9.0"];
  expect((await previewOf(to, await backUp(from))).isFromNewerApp).toBe(isNewer);
});

test("a copy elsewhere is suggested twice a year while backups are automatic", async () => {
  const store = await phoneWith();
  const isDueAfter = (days: number) => {
    store.device.time.now += days * DAY;
    store.startup.readClock();
    return selectIsCopyElsewhereDue(store.state.getState());
  };
  expect(isDueAfter(200)).toBe(false);
  await store.backups.automatic.chooseFolder();
  expect([isDueAfter(181), isDueAfter(1)]).toEqual([false, true]);
  await store.backups.dismissCopySuggestion();
  expect([isDueAfter(181), isDueAfter(1)]).toEqual([false, true]);
  await store.backups.create(agreeingPrompts());
  expect(isDueAfter(0)).toBe(false);
});

describe("a deletion during a backup", () => {
  async function backUpWhile(store, remove: () => Promise<void>) {
    let isDone = false;
    const prompts = agreeingPrompts();
    await store.backups.create({
      ...prompts,
      acceptProblems: () => Promise.reject(new Error("No file is at fault.")),
      async withProgress(title, task) {
        if (!isDone) await remove().then(() => (isDone = true));
        return prompts.withProgress(title, task);
      },
    });
    return Object.keys(await unzip(store.device.disk.contents.get(store.device.shared[0].uri)));
  }

  async function removeFirstVehicle(store) {
    await store.records.removeVehicle(household(store).vehicles[0].id);
    await store.repository.settled();
  }

  test("fails neither, and its files go afterwards", async () => {
    const store = await phoneWith();
    expect(await backUpWhile(store, () => removeFirstVehicle(store))).toHaveLength(3);
    await settle(store);
    expect(storedPaths(store, "documents/data")).toEqual([]);
  });

  test("in another tab makes the backup start again", async () => {
    const device = createMemoryDevice();
    device.otherTabs = { exclusively: (task) => task(), onWrite() {}, anyOpen: async () => true };
    const store = await launchStore(device);
    for (const plate of ["AB123CD", "ZZ999"]) await addVehicleWithFiles(store, plate);
    const otherTab = createAppStore(device);
    await otherTab.startup.launch();
    expect(await backUpWhile(store, () => removeFirstVehicle(otherTab))).toHaveLength(3);
  });
});
