import { LIMITS } from "@/registry/limits";
import { createMemoryDevice } from "@tests/stand-ins/memory-device";
import { generatedHousehold, storedText } from "@tests/support/households";
import { deadlineFields, pdfBytes, vehicleFields } from "@tests/support/samples";
import {
  addVehicleWithFiles,
  backUp,
  contentsOf,
  household,
  importBytes,
  launchTracker,
  relaunch,
  restore,
  settle,
  storedPaths,
} from "@tests/support/tracker";

import { recordBytes } from "./snapshot";
import { RECORDS_KEY } from "./stored-value";

async function withData() {
  const tracker = await launchTracker();
  return { tracker, ...(await addVehicleWithFiles(tracker)) };
}

function launchWith(stored) {
  const device = createMemoryDevice();
  device.values.set(RECORDS_KEY, storedText(stored));
  return launchTracker(device);
}

describe("saving", () => {
  test.each([
    "database or disk is full (code 13 SQLITE_FULL)",
    "Failed to write value. Error Domain=NSCocoaErrorDomain Code=640",
    "Setting the value exceeded the quota.",
  ])("a write that fails with “%s” changes nothing", async (message) => {
    const { tracker, vehicleId } = await withData();
    const before = contentsOf(tracker);
    tracker.device.beforeWrite = () => {
      throw new Error(message);
    };
    await expect(tracker.records.removeVehicle(vehicleId)).rejects.toThrow(/^Not enough storage/);
    expect(contentsOf(tracker)).toEqual(before);
  });

  test("a translated error counts as a full disk only when the disk is full", async () => {
    const tracker = await launchTracker();
    tracker.device.beforeWrite = () => {
      throw new Error("Impossibile salvare il file");
    };
    await expect(tracker.records.addVehicle(vehicleFields())).rejects.toThrow("Impossibile");
    tracker.device.disk.free = 100;
    await expect(tracker.records.addVehicle(vehicleFields())).rejects.toThrow("Not enough storage");
  });

  test("overlapping saves all count, and the store itself refuses a duplicate plate", async () => {
    const tracker = await launchTracker();
    const results = await Promise.allSettled(
      ["AA1", "BB2", "AA1"].map((plate) => tracker.records.addVehicle(vehicleFields({ plate }))),
    );
    expect(results.map(({ status }) => status)).toEqual(["fulfilled", "fulfilled", "rejected"]);
    expect(household(await relaunch(tracker)).vehicles).toHaveLength(2);
  });

  test("deleting a vehicle removes its deadlines, files and reminders", async () => {
    const { tracker, vehicleId } = await withData();
    expect(tracker.device.notifications.scheduled).toHaveLength(4);
    await tracker.records.removeVehicle(vehicleId);
    await settle(tracker);
    expect(household(tracker)).toMatchObject({ deadlines: [], attachments: [], files: [] });
    expect(storedPaths(tracker, "documents/")).toEqual([expect.stringContaining("spare/")]);
    expect(tracker.device.notifications.scheduled).toEqual([]);
  });

  test("the value never shrinks to where iOS would move it", async () => {
    expect((await launchTracker()).device.values.get(RECORDS_KEY).length).toBeGreaterThan(1_024);
  });
});

describe("the size limit", () => {
  test("2,000 deadlines with 2,000 attachments stay under the warning", () => {
    const large = generatedHousehold({
      seed: 1,
      vehicles: 50,
      deadlines: 2_000,
      attachments: 2_000,
    });
    expect(recordBytes(large)).toBeLessThan(0.8 * LIMITS.storeBytes);
  });

  test("a full store refuses growth, allows shrinking, and still backs up and restores", async () => {
    const base = generatedHousehold({ seed: 2, vehicles: 1, deadlines: 280 });
    const notes = "€".repeat(LIMITS.notesLength);
    const tracker = await launchWith({
      ...base,
      deadlines: base.deadlines.map((deadline) => ({ ...deadline, notes })),
    });
    for (const length of [2_000, 100, 0]) {
      const add = () =>
        tracker.records.addDeadline(
          deadlineFields(base.vehicles[0].id, { notes: notes.slice(0, length) }),
        );
      await expect(
        (async () => {
          for (let count = 0; count < 30; count++) await add();
        })(),
      ).rejects.toThrow("pass the app's limit");
    }
    expect(Buffer.byteLength(tracker.device.values.get(RECORDS_KEY))).toBeLessThan(
      LIMITS.storeBytes + 1_000,
    );
    await restore(tracker, await backUp(tracker));
    await tracker.records.removeDeadline(base.deadlines[0].id);
    expect(household(tracker).deadlines[0].id).toBe(base.deadlines[1].id);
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
    "is from a newer version": [
      (values) => values.set(RECORDS_KEY, '{"schemaVersion":2}'),
      "newer",
    ],
  };

  test.each(Object.keys(BREAKAGES))(
    "that %s is left alone until the spare copy is chosen",
    async (name) => {
      const [breakIt, cause] = BREAKAGES[name];
      const { tracker } = await withData();
      const device = createMemoryDevice(tracker.device);
      breakIt(device.values);
      const writes = jest.fn();
      device.beforeWrite = writes;
      const next = await launchTracker(device);
      await next.reminders.refresh();
      expect(next.state.getState()).toMatchObject({ snapshot: null, recovery: { cause } });
      expect(writes).not.toHaveBeenCalled();
      expect(device.notifications.scheduled).toHaveLength(4);

      await next.startup.recoverFromSpare();
      expect(contentsOf(await relaunch(next))).toEqual(contentsOf(tracker));
    },
  );

  test("is not a fresh install even when no file exists", async () => {
    const { device } = await launchTracker();
    device.values.delete(RECORDS_KEY);
    device.disk.contents.clear();
    expect((await launchTracker(device)).state.getState().recovery).toMatchObject({
      cause: "missing",
      spare: null,
    });
  });

  test("opens on a second try when the failure passes", async () => {
    const { tracker } = await withData();
    const device = createMemoryDevice(tracker.device);
    const { read } = device.keyValue;
    device.keyValue.read = () => Promise.reject(new Error("busy"));
    const next = await launchTracker(device);
    expect(next.state.getState().recovery).toMatchObject({ detail: "busy" });
    device.keyValue.read = read;
    await next.startup.launch();
    expect(contentsOf(next)).toEqual(contentsOf(tracker));
  });

  test("keeps its files after Start empty, until the owner discards them", async () => {
    const { tracker } = await withData();
    const kept = storedPaths(tracker, "documents/");
    tracker.device.values.clear();
    const recovering = await relaunch(tracker);
    await recovering.startup.startEmpty();
    await recovering.records.addVehicle(vehicleFields());
    const next = await relaunch(recovering);
    expect(storedPaths(next, "documents/")).toEqual(expect.arrayContaining(kept));
    await next.startup.discardFilesFromBeforeRecovery();
    await settle(next);
    expect(storedPaths(next, "documents/")).toHaveLength(1);
  });

  test("can be replaced by a backup, with the spare copy behind Undo restore", async () => {
    const { tracker } = await withData();
    const [archive, backedUp] = [await backUp(tracker), contentsOf(tracker)];
    await addVehicleWithFiles(tracker, "NEWER1");
    tracker.device.values.clear();
    const recovering = await relaunch(tracker);
    await restore(recovering, archive);
    const next = await relaunch(recovering);
    expect(contentsOf(next)).toEqual(backedUp);
    await next.repository.undoRestore();
    expect(contentsOf(next)).toEqual(contentsOf(tracker));
  });
});

test("a value that the system rolled back is brought forward from the spare copy", async () => {
  const { tracker } = await withData();
  const older = tracker.device.values.get(RECORDS_KEY);
  await addVehicleWithFiles(tracker, "ZZ999");
  tracker.device.values.set(RECORDS_KEY, older);
  expect(contentsOf(await relaunch(tracker))).toEqual(contentsOf(tracker));
});

test("a launch clears unsaved files and exports, but not a draft's files or what is not the app's", async () => {
  const { tracker } = await withData();
  await backUp(tracker);
  const unsaved = await importBytes(tracker, "a.pdf", pdfBytes());
  const drafted = await importBytes(tracker, "b.pdf", pdfBytes());
  await tracker.notebook.note({
    draft: { pathname: "/deadline/edit", params: {}, values: {}, files: [drafted] },
  });
  tracker.device.disk.contents.set("documents/profileInstalled", Buffer.alloc(1));
  const next = await relaunch(tracker);
  expect(storedPaths(next, "documents/")).toEqual(
    storedPaths(tracker, "documents/").filter((path) => !path.endsWith(unsaved.file.path)),
  );
  expect(storedPaths(next, "cache/")).toEqual([]);
});
