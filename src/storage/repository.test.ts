import { createSerialQueue } from "@/lib/serial-queue";
import { LIMITS } from "@/registry/limits";
import { getRecordBytes } from "@/schema/tables";
import { createMemoryDevice } from "@tests/stand-ins/memory-device";
import { backUp, restore } from "@tests/support/backups";
import { generatedHousehold, storedText } from "@tests/support/households";
import { deadlineFields, pdfBytes, vehicleFields } from "@tests/support/samples";
import {
  addVehicleWithFiles,
  contentsOf,
  household,
  importBytes,
  launchStore,
  relaunch,
  settle,
  storedPaths,
  undoRestore,
} from "@tests/support/store";

import { RECORDS_KEY } from "./stored-value";

async function withData() {
  const store = await launchStore();
  return { store, ...(await addVehicleWithFiles(store)) };
}

function launchWith(stored) {
  const device = createMemoryDevice();
  device.values.set(RECORDS_KEY, storedText(stored));
  return launchStore(device);
}

describe("saving", () => {
  test.each([
    "database or disk is full (code 13 SQLITE_FULL)",
    "Failed to write value. Error Domain=NSCocoaErrorDomain Code=640",
    "Setting the value exceeded the quota.",
  ])("a write that fails with “%s” changes nothing", async (message) => {
    const { store, vehicleId } = await withData();
    const before = contentsOf(store);
    store.device.beforeWrite = () => {
      throw new Error(message);
    };
    await expect(store.records.removeVehicle(vehicleId)).rejects.toThrow(/^Not enough storage/);
    expect(contentsOf(store)).toEqual(before);
  });

  test("a translated error counts as a full disk only when the disk is full", async () => {
    const store = await launchStore();
    store.device.beforeWrite = () => {
      throw new Error("Impossibile salvare il file");
    };
    await expect(store.records.addVehicle(vehicleFields())).rejects.toThrow("Impossibile");
    store.device.disk.free = 100;
    await expect(store.records.addVehicle(vehicleFields())).rejects.toThrow("Not enough storage");
  });

  test("overlapping saves all count, and the store itself refuses a duplicate plate", async () => {
    const store = await launchStore();
    const results = await Promise.allSettled(
      ["AA1", "BB2", "AA1"].map((plate) => store.records.addVehicle(vehicleFields({ plate }))),
    );
    expect(results.map(({ status }) => status)).toEqual(["fulfilled", "fulfilled", "rejected"]);
    expect(household(await relaunch(store)).vehicles).toHaveLength(2);
  });

  test("deleting a vehicle removes its deadlines, files and reminders", async () => {
    const { store, vehicleId } = await withData();
    expect(store.device.notifications.scheduled).toHaveLength(4);
    await store.records.removeVehicle(vehicleId);
    await settle(store);
    expect(household(store)).toMatchObject({ deadlines: [], attachments: [], files: [] });
    expect(storedPaths(store, "documents/")).toEqual([
      "documents/spare/3.json",
      "documents/spare/4.json",
    ]);
    expect(store.device.notifications.scheduled).toEqual([]);
  });

  test.each([
    ["a time that no clock shows", { reminderTime: "25:00" }],
    ["text that a restore would trim", { title: " Tax " }],
    ["a value of the wrong type", { amount: Number.NaN }],
    ["a field that is not stored", { colour: "red" }],
    ["a field left out", { repeat: undefined }],
  ])("a record with %s is refused before it is written", async (_name, changes) => {
    const { store, deadlineId } = await withData();
    const stored = store.device.values.get(RECORDS_KEY);
    const edit = (latest) => ({
      ...latest,
      deadlines: latest.deadlines.map((one) =>
        one.id === deadlineId ? { ...one, ...changes } : one,
      ),
    });
    await expect(store.repository.edit(edit)).rejects.toThrow("This cannot be saved");
    expect(store.device.values.get(RECORDS_KEY)).toBe(stored);
  });

  test("files that an edit drops stay while they are held", async () => {
    const { store, vehicleId } = await withData();
    await store.repository.withFilesHeld(async () => {
      await store.records.removeVehicle(vehicleId);
      await store.repository.settled();
      expect(storedPaths(store, "documents/data")).toHaveLength(2);
    });
    await settle(store);
    expect(storedPaths(store, "documents/data")).toEqual([]);
  });

  test("the value never shrinks to where iOS would move it", async () => {
    expect((await launchStore()).device.values.get(RECORDS_KEY).length).toBeGreaterThan(1_024);
  });
});

describe("a write that lands but reports failure", () => {
  /** Saves a deadline with a file, as a form does, and then leaves the form. */
  async function saveAndLeave(laterWritesFail: boolean) {
    const { store, vehicleId } = await withData();
    const before = contentsOf(store);
    const attached = await importBytes(store, "new.pdf", pdfBytes("new"));
    const { keyValue, values } = store.device;
    const { write } = keyValue;
    let hasFailed = false;
    keyValue.write = async (key, value) => {
      if (key !== RECORDS_KEY || (hasFailed && !laterWritesFail)) return write(key, value);
      if (!hasFailed) values.set(key, value);
      hasFailed = true;
      throw new Error("disk I/O error");
    };
    await expect(
      store.records.addDeadline(deadlineFields(vehicleId), [attached]),
    ).rejects.toThrow();
    await store.repository.abandon([attached.file.path]);
    return { before, next: await relaunch(store) };
  }

  test("is undone, so that the owner was told the truth", async () => {
    const { before, next } = await saveAndLeave(false);
    expect([contentsOf(next), storedPaths(next, "documents/data").length]).toEqual([before, 2]);
  });

  test("keeps its files if it cannot be undone", async () => {
    const { next } = await saveAndLeave(true);
    expect(contentsOf(next).attachments[1].filePath).toBe(pdfBytes("new").toString("base64"));
  });
});

test("a tab that sees another's save late still builds on it", async () => {
  const { store: first } = await withData();
  const lock = createSerialQueue();
  const otherTabs = { exclusively: lock, onWrite() {}, anyOpen: async () => true };
  // The tabs share their files, but each has its own stale view of the stored value.
  const openTab = () =>
    launchStore(
      Object.assign(createMemoryDevice(first.device), { otherTabs, disk: first.device.disk }),
    );
  const tabs = [await openTab(), await openTab()];
  await Promise.all(
    tabs.map((tab, index) => tab.records.addVehicle(vehicleFields({ plate: `TAB${index}` }))),
  );
  await settle(tabs[1]);
  for (const tab of tabs) {
    const plates = household(await relaunch(tab)).vehicles.map(({ plate }) => plate);
    expect(plates).toEqual(["AB123CD", "TAB0", "TAB1"]);
  }
});

describe("the size limit", () => {
  test("2,000 deadlines with 2,000 attachments stay under the warning", () => {
    const large = generatedHousehold({
      seed: 1,
      vehicles: 50,
      deadlines: 2_000,
      attachments: 2_000,
    });
    expect(getRecordBytes(large)).toBeLessThan(0.8 * LIMITS.storeBytes);
  });

  test("a full store refuses growth, allows shrinking, and still backs up and restores", async () => {
    const base = generatedHousehold({ seed: 2, vehicles: 1, deadlines: 280 });
    const notes = "€".repeat(LIMITS.notesLength);
    const store = await launchWith({
      ...base,
      deadlines: base.deadlines.map((deadline) => ({ ...deadline, notes })),
    });
    for (const length of [2_000, 100, 0]) {
      const add = () =>
        store.records.addDeadline(
          deadlineFields(base.vehicles[0].id, { notes: notes.slice(0, length) }),
        );
      await expect(
        (async () => {
          for (let count = 0; count < 30; count++) await add();
        })(),
      ).rejects.toThrow("pass the app's limit");
    }
    expect(Buffer.byteLength(store.device.values.get(RECORDS_KEY))).toBeLessThan(
      LIMITS.storeBytes + 1_000,
    );
    await restore(store, await backUp(store));
    await store.records.removeDeadline(base.deadlines[0].id);
    expect(household(store).deadlines[0].id).toBe(base.deadlines[1].id);
  });
});

describe("an unreadable store", () => {
  const BREAKAGES = {
    "is wiped": [(values) => values.clear(), "missing"],
    "is cut short": [
      (values) => values.set(RECORDS_KEY, values.get(RECORDS_KEY).slice(0, 900)),
      "damaged",
    ],
    "has a bad record": [
      (values) => values.set(RECORDS_KEY, values.get(RECORDS_KEY).replace("petrol", "coal")),
      "damaged",
    ],
    "contradicts itself": [
      (values) => values.set(RECORDS_KEY, values.get(RECORDS_KEY).replace('"open"', '"completed"')),
      "damaged",
    ],
  };

  test.each(Object.keys(BREAKAGES))(
    "that %s is left alone until the spare copy is chosen",
    async (name) => {
      const [breakIt, cause] = BREAKAGES[name];
      const { store } = await withData();
      const device = createMemoryDevice(store.device);
      breakIt(device.values);
      const writes = jest.fn();
      device.beforeWrite = writes;
      const next = await launchStore(device);
      await next.reminders.refresh();
      expect(next.state.getState()).toMatchObject({ snapshot: null, recovery: { cause } });
      expect(writes).not.toHaveBeenCalled();
      expect(device.notifications.scheduled).toHaveLength(4);

      await next.startup.recoverFromSpare();
      expect(contentsOf(await relaunch(next))).toEqual(contentsOf(store));
    },
  );

  test("is not a fresh install even when no file exists", async () => {
    const { device } = await launchStore();
    device.values.delete(RECORDS_KEY);
    device.disk.contents.clear();
    expect((await launchStore(device)).state.getState().recovery).toMatchObject({
      cause: "missing",
      spare: null,
    });
  });

  test("opens on a second try when the failure passes", async () => {
    const { store } = await withData();
    const device = createMemoryDevice(store.device);
    const { read } = device.keyValue;
    device.keyValue.read = () => Promise.reject(new Error("busy"));
    const next = await launchStore(device);
    expect(next.state.getState().recovery).toMatchObject({ cause: "failed" });
    device.keyValue.read = read;
    await next.startup.launch();
    expect(contentsOf(next)).toEqual(contentsOf(store));
  });

  test("can be replaced by a backup, with the spare copy behind Undo restore", async () => {
    const { store } = await withData();
    const [archive, backedUp] = [await backUp(store), contentsOf(store)];
    await addVehicleWithFiles(store, "NEWER1");
    store.device.values.clear();
    const recovering = await relaunch(store);
    await restore(recovering, archive);
    const next = await relaunch(recovering);
    expect(contentsOf(next)).toEqual(backedUp);
    await undoRestore(next);
    expect(contentsOf(next)).toEqual(contentsOf(store));
  });
});

test("a value that the system rolled back is brought forward from the spare copy", async () => {
  const { store } = await withData();
  const older = store.device.values.get(RECORDS_KEY);
  await addVehicleWithFiles(store, "ZZ999");
  store.device.values.set(RECORDS_KEY, older);
  expect(contentsOf(await relaunch(store))).toEqual(contentsOf(store));
});

test("a launch clears unsaved files and exports, but not a draft's files or what is not the app's", async () => {
  const { store } = await withData();
  await backUp(store);
  const unsaved = await importBytes(store, "a.pdf", pdfBytes());
  const drafted = await importBytes(store, "b.pdf", pdfBytes());
  await store.deviceState.saveQuietly({
    draft: { pathname: "/deadline/edit", params: {}, values: {}, files: [drafted] },
  });
  store.device.disk.contents.set("documents/profileInstalled", Buffer.alloc(1));
  const next = await relaunch(store);
  expect(storedPaths(next, "documents/")).toEqual(
    storedPaths(store, "documents/").filter((path) => !path.endsWith(unsaved.file.path)),
  );
  expect(storedPaths(next, "cache/")).toEqual([]);
});
