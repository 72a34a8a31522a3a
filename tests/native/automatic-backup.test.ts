import { MS_PER_DAY } from "@/domain/calendar";
import { RECORDS_KEY } from "@/storage/stored-value";
import { selectAutomaticStatus, selectLastBackup } from "@/store/backup-status";
import { fullDiskError, isAndroid, phone, saveDisk } from "@tests/stand-ins/native/phone";
import { backUp, restore } from "@tests/support/backups";
import { FAULTS, injectFault, NO_FAULT } from "@tests/support/faults";
import { launchOnPhone } from "@tests/support/phone-store";
import { createRandom } from "@tests/support/random";
import { pdfBytes } from "@tests/support/samples";
import {
  addVehicleWithFiles,
  earlierSets,
  household,
  settle,
  storedPaths,
} from "@tests/support/store";
import { unzip } from "@tests/support/unzip";

const TREE = "content://provider/tree/backups";
const BACKUPS = `${TREE}/Vehicle deadline backups`;

const inFolder = (tree = TREE) => [...phone.files.keys()].filter((uri) => uri.startsWith(tree));
const statusOf = (store) => selectAutomaticStatus(store.state.getState());
const failureOf = (store) => store.state.getState().backup.failure;
const passDays = (days: number) => jest.setSystemTime(Date.now() + days * MS_PER_DAY);

/** Each version of the data is told by a setting. Null if another reader finds the zip damaged. */
const versionIn = (uri: string): Promise<number | null> =>
  unzip(phone.files.get(uri)).then(
    (files) => JSON.parse(files["manifest.json"].toString()).settings.upcomingWindowDays,
    () => null,
  );

async function versionsInFolder() {
  // The independent reader needs real timers.
  const now = Date.now();
  jest.useRealTimers();
  const versions = await Promise.all(inFolder().map(versionIn));
  jest.useFakeTimers({ now });
  return versions.filter((version) => version !== null).sort((left, right) => left - right);
}

async function saveVersion(store, version: number) {
  await store.settings.edit({ upcomingWindowDays: version });
  await settle(store);
}

async function backUpVersion(store, version: number) {
  await saveVersion(store, version);
  // A copy that does not read back is given some seconds.
  await Promise.all([store.backups.automatic.run(), jest.advanceTimersByTimeAsync(15_000)]);
  await settle(store);
}

async function startWithFolder() {
  const store = await launchOnPhone();
  await addVehicleWithFiles(store);
  await saveVersion(store, 0);
  phone.folders.add((phone.pickedFolder = TREE));
  await store.backups.automatic.chooseFolder();
  await settle(store);
  return store;
}

test("Android picks a folder, and an iPhone has its own", async () => {
  expect((await launchOnPhone()).backups.automatic).toMatchObject({
    isSupported: true,
    hasSystemFolder: !isAndroid,
  });
});

const PROVIDERS = isAndroid ? ["shows", "hides"] : [];

for (const names of PROVIDERS) {
  describe(`with a provider that ${names} names`, () => {
    beforeEach(() => void (phone.provider.hidesNames = names === "hides"));

    test("the day's newest backup replaces its earlier one, and no other file", async () => {
      const store = await startWithFolder();
      expect([await versionsInFolder(), statusOf(store)]).toEqual([[0], "current"]);
      const foreign = inFolder()[0].replace(/[^/]+$/, "vehicle-deadlines-2020-01-01-auto-1.zip");
      phone.files.set(foreign, Buffer.from("another phone's"));

      await store.backups.automatic.chooseFolder();
      await backUpVersion(store, 1);
      expect(await versionsInFolder()).toEqual([1]);
      expect(inFolder()).toEqual([foreign, expect.any(String)]);
      expect(storedPaths(store, "cache/")).toEqual([]);
    });

    test.each([
      ["cut", (bytes: Buffer) => bytes.subarray(1)],
      ["altered", (bytes: Buffer) => Buffer.from(bytes).reverse()],
    ])("a copy that is silently %s does not count, and prunes nothing", async (_how, damage) => {
      const store = await startWithFolder();
      const [before, last] = [inFolder(), selectLastBackup(store.state.getState())];
      phone.provider.store = damage;
      await backUpVersion(store, 1);
      expect([inFolder(), selectLastBackup(store.state.getState())]).toEqual([before, last]);
      expect(failureOf(store)).toMatchObject({ cause: "failed" });
    });

    test.each([
      ["gives no size", { hidesDetails: true }],
      ["serves a new file late", { lateReads: 2 }],
    ])("a backup counts if the provider %s", async (_how, behaviour) => {
      const store = await startWithFolder();
      Object.assign(phone.provider, behaviour);
      await backUpVersion(store, 1);
      const written = inFolder();
      expect([await versionsInFolder(), statusOf(store)]).toEqual([[1], "current"]);
      await (await launchOnPhone()).backups.automatic.run();
      expect(inFolder()).toEqual(written);
    });

    test("a fault at any step never costs the last good backup", async () => {
      const random = createRandom(names === "hides" ? 1 : 2);
      await startWithFolder();
      let cases = 0;
      for (let version = 1; version <= 6; version++) {
        passDays(random.pick([0, 1, 1, 12, 31]));
        await saveVersion(await launchOnPhone(), version);
        const newestBefore = Math.max(...(await versionsInFolder()));
        const rewind = saveDisk();

        async function runWithFault(fault, firstStep: number) {
          rewind();
          phone.provider.hidesNames = names === "hides";
          const store = await launchOnPhone();
          const stepsTaken = injectFault(fault, firstStep);
          await store.backups.automatic.run();
          await settle(store);
          return { steps: stepsTaken(), isReported: statusOf(store) === "current" };
        }

        const { steps } = await runWithFault(NO_FAULT, 0);
        for (const [name, fault] of Object.entries(FAULTS)) {
          for (let step = 0; step < steps; step++, cases++) {
            const scene = `version ${version}, when ${name} at step ${step}`;
            const { isReported } = await runWithFault(fault, step);
            const newest = Math.max(...(await versionsInFolder()));
            const allowed = isReported ? [version] : [newestBefore, version];
            expect([scene, allowed.includes(newest)]).toEqual([scene, true]);

            const reopened = await launchOnPhone();
            await reopened.backups.automatic.run();
            expect([scene, (await versionsInFolder()).at(-1)]).toEqual([scene, version]);
            expect([scene, statusOf(reopened)]).toEqual([scene, "current"]);
            // A part left by a kill is gone once a backup has succeeded.
            expect([scene, inFolder().length]).toEqual([scene, (await versionsInFolder()).length]);
          }
        }
        // The next round starts from the remains of a fault.
        await runWithFault(random.pick(Object.values(FAULTS)), random.between(0, steps));
      }
      expect(cases).toBeGreaterThan(150);
    });
  });
}

if (isAndroid) {
  test.each([
    ["deleted", () => [TREE, BACKUPS].forEach((uri) => phone.folders.delete(uri))],
    ["no longer granted", () => phone.revoked.push(TREE)],
  ])("a folder that is %s is noticed without a change, and choosing mends it", async (_, lose) => {
    await startWithFolder();
    lose();
    const store = await launchOnPhone();
    await store.backups.automatic.run();
    expect(failureOf(store)).toEqual({ cause: "missing" });
    expect(selectLastBackup(store.state.getState())).toBeUndefined();
    await saveVersion(store, 1);
    phone.folders.add(TREE);
    await store.backups.automatic.chooseFolder();
    expect([await versionsInFolder(), failureOf(store)]).toEqual([[1], null]);
  });

  test("a backup deleted from the folder is written again", async () => {
    const store = await startWithFolder();
    phone.files.delete(inFolder()[0]);
    await store.backups.automatic.run();
    expect(await versionsInFolder()).toEqual([0]);
  });

  test("a full folder is named as the cause, and keeps no part", async () => {
    const store = await startWithFolder();
    phone.beforeWrite = (step) => {
      if (step.startsWith(`write ${TREE}`)) throw fullDiskError(step);
    };
    await backUpVersion(store, 1);
    expect(failureOf(store).message).toMatch(/^Not enough storage in the backup folder/);
    expect([inFolder().length, await versionsInFolder()]).toEqual([1, [0]]);
  });

  test("on the phone's own storage, it stops before the copy would fill the phone", async () => {
    const store = await launchOnPhone();
    await addVehicleWithFiles(store, "AB123CD", Buffer.concat([pdfBytes()], 100_000));
    const tree = "content://com.android.externalstorage.documents/tree/primary:Backups";
    phone.folders.add((phone.pickedFolder = tree));
    phone.beforeWrite = (step) => {
      if (/^write .*\.zip$/.test(step)) phone.freeBytes = 8 * 2 ** 20 + 50_000;
    };
    await store.backups.automatic.chooseFolder();
    expect(store.state.getState().local.backupFolder.name).toBe("Backups/Vehicle deadline backups");
    expect([inFolder(tree), failureOf(store).message]).toEqual([
      [],
      expect.stringMatching(/^Not enough storage/),
    ]);
  });

  test("a failed backup is not tried again at every tick, but after a change", async () => {
    const store = await startWithFolder();
    phone.provider.store = (bytes) => bytes.subarray(1);
    await backUpVersion(store, 1);
    phone.provider.store = (bytes) => bytes;
    for (let ticks = 0; ticks < 3; ticks++) await store.backups.tick();
    expect(statusOf(store)).toBe("stopped");
    await saveVersion(store, 2);
    for (let ticks = 0; ticks < 2; ticks++) await store.backups.tick();
    expect([await versionsInFolder(), statusOf(store)]).toEqual([[2], "current"]);
  });

  test("turning it off stops a backup that is being built", async () => {
    const store = await startWithFolder();
    await saveVersion(store, 1);
    let turningOff;
    phone.beforeWrite = () => void (turningOff ??= store.backups.automatic.turnOff());
    await store.backups.automatic.run();
    await turningOff;
    expect([await versionsInFolder(), failureOf(store)]).toEqual([[0], null]);
    expect(storedPaths(store, "cache/")).toEqual([]);
  });

  test("a stalled folder holds up neither Turn off nor the next folder", async () => {
    const store = await startWithFolder();
    await saveVersion(store, 1);
    const resume = await new Promise<() => void>((onStall) => {
      phone.duringCopy = () => new Promise<void>((resolve) => onStall(resolve));
      void store.backups.automatic.run();
    });
    phone.duringCopy = () => null;
    await store.backups.automatic.turnOff();
    expect(store.state.getState().local.backupFolder).toBeNull();

    phone.folders.add((phone.pickedFolder = "content://provider/tree/other"));
    await store.backups.automatic.chooseFolder();
    resume();
    await jest.advanceTimersByTimeAsync(0);
    const { files } = store.state.getState().local.backupFolder;
    expect(files.map(({ address }) => address)).toEqual(inFolder(phone.pickedFolder));
    expect([await versionsInFolder(), statusOf(store)]).toEqual([[0], "current"]);
  });

  test("the backups in an earlier folder are left alone", async () => {
    const store = await startWithFolder();
    phone.folders.add((phone.pickedFolder = "content://provider/tree/other"));
    await store.backups.automatic.chooseFolder();
    await backUpVersion(store, 1);
    expect([await versionsInFolder(), inFolder(phone.pickedFolder).length]).toEqual([[0], 1]);
  });

  test("data without a vehicle pushes out nothing", async () => {
    const store = await startWithFolder();
    await store.records.removeVehicle(household(store).vehicles[0].id);
    await backUpVersion(store, 1);
    expect([await versionsInFolder(), statusOf(store)]).toEqual([[0], "empty"]);
  });

  test("a copy that a kill left unconfirmed is not pruned without a good write", async () => {
    const store = await startWithFolder();
    await saveVersion(store, 1);
    phone.provider.store = (bytes) => {
      phone.beforeWrite = (step) => {
        if (!step.startsWith("write")) throw new Error("Killed");
      };
      return bytes;
    };
    await store.backups.automatic.run();
    const reopened = await launchOnPhone();
    await reopened.records.removeVehicle(household(reopened).vehicles[0].id);
    await reopened.backups.automatic.run();
    expect(await versionsInFolder()).toEqual([0, 1]);
  });

  test("a backup that lacks a file says so, and spares the last one that has it", async () => {
    const store = await startWithFolder();
    phone.files.delete([...phone.files.keys()].find((uri) => uri.endsWith(".pdf")));
    await backUpVersion(store, 1);
    await backUpVersion(store, 2);
    expect([await versionsInFolder(), statusOf(store)]).toEqual([[0, 2], "incomplete"]);
    expect(selectLastBackup(store.state.getState()).leftOut).toEqual({
      count: 1,
      labels: ["policy.pdf (Insurance · AB123CD)"],
    });
  });

  test("a backup that lacks a file is replaced at a launch, once a better one can be made", async () => {
    const store = await startWithFolder();
    const [uri, pdf] = [...phone.files].find(([address]) => address.endsWith(".pdf"));
    phone.files.delete(uri);
    await backUpVersion(store, 1);
    const before = inFolder();
    passDays(1);
    await (await launchOnPhone()).backups.automatic.run();
    expect(inFolder()).toEqual(before);
    passDays(-1);
    phone.files.set(uri, pdf);
    const next = await launchOnPhone();
    await next.backups.automatic.run();
    expect([await versionsInFolder(), statusOf(next)]).toEqual([[1], "current"]);
  });

  test("the last backup before a restore stays, through a recovery, until its data is discarded", async () => {
    const store = await startWithFolder();
    const older = await backUp(store);
    await backUpVersion(store, 1);
    await restore(store, older);
    await backUpVersion(store, 8);
    const records = phone.index[RECORDS_KEY];
    phone.index[RECORDS_KEY] = "{";
    await (await launchOnPhone()).backups.automatic.run();
    expect(await versionsInFolder()).toEqual([1, 8]);
    phone.index[RECORDS_KEY] = records;
    const next = await launchOnPhone();
    await next.earlierData.discard(earlierSets(next)[0].dataSet);
    await backUpVersion(next, 9);
    expect(await versionsInFolder()).toEqual([9]);
  });

  test("an import, an edit and a deletion go through while it runs", async () => {
    const store = await startWithFolder();
    await saveVersion(store, 1);
    phone.duringCopy = async (target) => {
      if (!target.startsWith(TREE)) return;
      phone.duringCopy = () => null;
      await addVehicleWithFiles(store, "ZZ999");
      await store.records.removeVehicle(household(store).vehicles[0].id);
    };
    await store.backups.automatic.run();
    expect([await versionsInFolder(), statusOf(store)]).toEqual([[1], "due"]);
    expect(household(store).vehicles).toMatchObject([{ plate: "ZZ999" }]);
  });
}
