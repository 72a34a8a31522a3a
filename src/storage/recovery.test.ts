import { STORE_VERSION } from "@/schema/current";
import { createMemoryDevice } from "@tests/stand-ins/memory-device";
import { archiveOf, backUp, restore } from "@tests/support/backups";
import { bringBack, listedPlates } from "@tests/support/earlier-sets";
import { pdfBytes, vehicleFields } from "@tests/support/samples";
import {
  contentsOf,
  earlierSets,
  household,
  importBytes,
  launchStore,
  phoneWith,
  relaunch,
  settle,
  storedPaths,
  undoRestore,
} from "@tests/support/store";

import { RECORDS_KEY } from "./stored-value";

/** Starts the app again, and fails its first read of a key. */
function relaunchWithFailedRead(store, keyEnd: string) {
  const device = createMemoryDevice(store.device);
  const { read } = device.keyValue;
  device.keyValue.read = async (key) => {
    if (!key.endsWith(keyEnd)) return read(key);
    device.keyValue.read = read;
    throw new Error("The database is busy.");
  };
  return launchStore(device);
}

test.each([
  ["Use the spare copy", (store) => store.startup.recoverFromSpare()],
  ["Start empty", (store) => store.startup.startEmpty()],
  [
    "Restore backup",
    async (store) => restore(store, await archiveOf("OTHER")).then(() => undoRestore(store)),
  ],
])(
  "%s loses no record that has no spare copy, if the stored value opens by then",
  async (_name, choose) => {
    const store = await phoneWith("MINE1");
    store.device.beforeWrite = (step) => {
      if (step.includes("spare/")) throw new Error("ENOSPC");
    };
    await store.records.addVehicle(vehicleFields({ plate: "LATEST" }));
    await settle(store);
    const recovering = await relaunchWithFailedRead(store, RECORDS_KEY);
    expect(recovering.state.getState().recovery.cause).toBe("failed");
    await choose(recovering);
    await settle(recovering);
    expect(contentsOf(await relaunch(recovering))).toEqual(contentsOf(store));
  },
);

test("one failed read of the device state does not turn automatic backup off", async () => {
  const store = await phoneWith("MINE1");
  await store.backups.automatic.chooseFolder();
  const next = await relaunchWithFailedRead(store, "/device");
  await next.backups.dismissNotice();
  expect((await relaunch(next)).state.getState().local).toMatchObject({
    backupFolder: { name: "Backups" },
    backupNoticeDismissedOn: expect.any(String),
  });
});

test("one failed read of the device state sweeps no file, since a draft may name it", async () => {
  const store = await launchStore();
  await importBytes(store, "drafted.pdf", pdfBytes());
  expect(
    storedPaths(await relaunchWithFailedRead(store, "/device"), "documents/data"),
  ).toHaveLength(1);
});

test("the spare copy does not replace records that turn out to be of a newer version", async () => {
  const store = await phoneWith("MINE1");
  store.device.values.set(RECORDS_KEY, '{"schemaVersion":99}');
  const recovering = await relaunchWithFailedRead(store, RECORDS_KEY);
  await expect(recovering.startup.recoverFromSpare()).rejects.toThrow("newer version");
});

test("an automatic backup waits until the launch has emptied the cache", async () => {
  const store = await phoneWith("MINE1");
  let endLaunch;
  void store.fileQueue(() => new Promise((resolve) => (endLaunch = resolve)));
  const backingUp = store.backups.automatic.chooseFolder();
  await new Promise(setImmediate);
  expect(store.state.getState().backup.isRunning).toBe(false);
  expect(storedPaths(store, "folder/")).toEqual([]);
  endLaunch();
  await backingUp;
  expect(storedPaths(store, "folder/")).toHaveLength(1);
});

describe("what a recovery leaves behind joins the list", () => {
  test("after Start empty, with the sets that were listed before", async () => {
    const store = await phoneWith("OLDER");
    const older = contentsOf(store);
    await restore(store, await archiveOf("LATEST"));
    const latest = contentsOf(store);
    store.device.values.clear();
    const recovering = await relaunch(store);
    await recovering.startup.startEmpty();
    await recovering.records.addVehicle(vehicleFields());
    const next = await relaunch(recovering);
    expect(listedPlates(next)).toEqual(["LATEST", "OLDER"]);
    await bringBack(next, 1);
    expect(contentsOf(next)).toEqual(older);
    await bringBack(next, 1);
    expect(contentsOf(next)).toEqual(latest);
  });

  test("once, when the previous spare copy holds the same data", async () => {
    const store = await phoneWith("SAME");
    await restore(store, await backUp(store));
    store.device.values.clear();
    const recovering = await relaunch(store);
    await recovering.startup.startEmpty();
    await settle(recovering);
    expect(listedPlates(recovering)).toEqual(["SAME"]);
  });

  test("with its records, when a backup of the same data ends the recovery", async () => {
    const store = await phoneWith("SAME");
    const archive = await backUp(store);
    store.device.values.set(RECORDS_KEY, "{");
    const recovering = await relaunch(store);
    await restore(recovering, archive);
    expect(listedPlates(recovering)).toEqual(["SAME"]);
  });

  test("once, however often a full disk stops the listing", async () => {
    const store = await phoneWith("MINE1");
    await importBytes(store, "unsaved.pdf", pdfBytes());
    store.device.values.set(RECORDS_KEY, "{");
    const recovering = await relaunch(store);
    recovering.device.beforeWrite = (step) => {
      if (step.startsWith("write documents/data-")) throw new Error("ENOSPC");
    };
    await recovering.startup.recoverFromSpare();
    await recovering.settings.edit({ defaultTime: "07:00" });
    await settle(recovering);
    expect(earlierSets(await relaunch(recovering))).toMatchObject([
      { files: 1, bytes: pdfBytes().length },
    ]);
  });

  test("even if a restore comes before the leftovers could be listed", async () => {
    const store = await launchStore();
    const { file } = await importBytes(store, "only-copy.pdf", pdfBytes());
    store.device.values.clear();
    const recovering = await relaunch(store);
    recovering.device.beforeWrite = (step) => {
      if (step.endsWith(file.path.split("/")[1]) && !step.startsWith("delete"))
        throw new Error("ENOSPC");
    };
    await recovering.startup.recoverFromSpare();
    await restore(recovering, await archiveOf("OTHER"));
    expect(earlierSets(await relaunch(recovering))).toMatchObject([{ records: null, files: 1 }]);
  });

  test("when only the previous spare copy can be read, the newer files are kept", async () => {
    const store = await phoneWith("MINE1");
    const { contents } = store.device.disk;
    store.device.values.set(RECORDS_KEY, "{");
    contents.set(storedPaths(store, "documents/spare/").at(-1), Buffer.from("{"));
    const recovering = await relaunch(store);
    await recovering.startup.recoverFromSpare();
    await settle(recovering);
    const next = await relaunch(recovering);
    expect(household(next)).toMatchObject({ vehicles: [{ plate: "MINE1" }], attachments: [] });
    const [{ dataSet, ...set }] = earlierSets(next);
    expect(set).toEqual({ records: null, files: 1, bytes: pdfBytes("MINE1").length });
    const [path] = storedPaths(next, `documents/${dataSet}`);
    expect(next.device.disk.contents.get(path)).toEqual(pdfBytes("MINE1"));
    await expect(next.earlierData.bringBack(dataSet)).rejects.toThrow("cannot be read");
  });

  test("a newer version's records are kept for that version to read", async () => {
    const store = await phoneWith("FUTURE");
    const future = contentsOf(store);
    const setVersion = ({ device }, paths: string[], from: number, to: number) => {
      for (const path of paths.filter((one) => device.disk.contents.has(one))) {
        const text = device.disk.contents.get(path).toString();
        device.disk.contents.set(
          path,
          Buffer.from(text.replace(`Version":${from}`, `Version":${to}`)),
        );
      }
    };
    // The copy before it is still of this version.
    const spares = storedPaths(store, "documents/spare/").slice(-1);
    setVersion(store, spares, STORE_VERSION, 99);
    store.device.values.set(RECORDS_KEY, '{"schemaVersion":99}');
    const recovering = await relaunch(store);
    expect(recovering.state.getState().recovery).toEqual({ cause: "newer", spare: null });
    await recovering.startup.startEmpty();
    for (const plate of ["AA1", "BB2"])
      await recovering.records.addVehicle(vehicleFields({ plate }));
    await settle(recovering);
    expect(earlierSets(recovering)).toMatchObject([{ records: { needsNewerApp: true }, files: 2 }]);
    await expect(undoRestore(recovering)).rejects.toThrow("newer version");

    setVersion(recovering, spares, 99, STORE_VERSION);
    const updated = await relaunch(recovering);
    await undoRestore(updated);
    expect(contentsOf(updated)).toEqual(future);
  });
});
