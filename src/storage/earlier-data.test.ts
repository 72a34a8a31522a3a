import { LIMITS } from "@/registry/limits";
import { createMemoryDevice } from "@tests/stand-ins/memory-device";
import { archiveOf, backUp, restore } from "@tests/support/backups";
import { bringBack, listedPlates } from "@tests/support/earlier-sets";
import { deadlineFields, jpegBytes, pdfBytes } from "@tests/support/samples";
import {
  addVehicleWithFiles,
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

import { encodeSnapshot } from "./snapshot";
import { RECORDS_KEY } from "./stored-value";

describe("a restore keeps what it replaces", () => {
  test("through a trial vehicle, the real backup and a wrong file", async () => {
    const store = await phoneWith("TRIAL");
    await restore(store, await archiveOf("REAL"));
    const real = contentsOf(store);
    await restore(store, await archiveOf("WRONG"));
    const next = await relaunch(store);
    expect(listedPlates(next)).toEqual(["REAL", "TRIAL"]);
    await undoRestore(next);
    expect([contentsOf(next), listedPlates(next)]).toEqual([real, ["WRONG", "TRIAL"]]);
  });

  test("through a wrong file, a changed setting and another restore", async () => {
    const store = await phoneWith("REAL");
    const real = contentsOf(store);
    await restore(store, await archiveOf("WRONG1"));
    await store.settings.edit({ defaultTime: "07:00" });
    await restore(store, await archiveOf("WRONG2"));
    await bringBack(store, 1);
    expect(contentsOf(await relaunch(store))).toEqual(real);
  });

  test.each([{ defaultSound: "bell" }, { currency: "CHF" }])(
    "when only %p was set",
    async (change) => {
      const store = await launchStore();
      await store.settings.edit(change);
      await restore(store, await archiveOf("OTHER"));
      await undoRestore(store);
      expect(household(store).settings).toMatchObject(change);
    },
  );

  test("unless it is blank, with the currency that the device gave it", async () => {
    const device = createMemoryDevice();
    device.locale.currency = "EUR";
    const store = await launchStore(device);
    expect(household(store).settings.currency).toBe("EUR");
    await restore(store, await archiveOf("OTHER"));
    expect(earlierSets(store)).toEqual([]);
  });

  test("unless it holds exactly what is restored", async () => {
    const store = await phoneWith("SAME");
    const archive = await backUp(store);
    await restore(store, archive);
    expect([earlierSets(store), storedPaths(store, "documents/data").length]).toEqual([[], 2]);

    const { file } = await importBytes(store, "p.jpg", jpegBytes("EMAS"));
    const [vehicle] = household(store).vehicles;
    await store.repository.edit(
      (latest) => ({ ...latest, vehicles: [{ ...vehicle, photoPath: file.path }] }),
      { newFiles: [file] },
    );
    await restore(store, archive);
    expect(listedPlates(store)).toEqual(["SAME"]);
  });
});

test("bringing back an equal set that has a damaged file keeps the whole one", async () => {
  const store = await phoneWith("SAME");
  const [archive, whole] = [await backUp(store), contentsOf(store)];
  const [damaged] = storedPaths(store, "documents/data");
  await restore(store, await archiveOf("OTHER"));
  await restore(store, archive);
  store.device.disk.contents.get(damaged).fill(0);
  await bringBack(store, 1);
  await undoRestore(store);
  expect(contentsOf(store)).toEqual(whole);
});

test("nothing is replaced while its spare copy does not read back", async () => {
  const store = await phoneWith("MINE1");
  const { documents } = store.device.disk;
  const { writeText } = documents;
  documents.writeText = (path, text) => writeText(path, text.slice(0, 100));
  await store.settings.edit({ defaultTime: "07:00" });
  const mine = contentsOf(store);
  await expect(restore(store, await archiveOf("OTHER"))).rejects.toThrow("did not read back");
  expect(contentsOf(await relaunch(store))).toEqual(mine);
});

test("a form that was open during a restore cannot save a file of the replaced set", async () => {
  const store = await phoneWith("MINE1");
  const attached = await importBytes(store, "late.pdf", pdfBytes());
  await restore(store, await archiveOf("OTHER"));
  const fields = deadlineFields(household(store).vehicles[0].id);
  await expect(store.records.addDeadline(fields, [attached])).rejects.toThrow("no longer there");
});

test("a full list refuses a restore, and drops no set to make room", async () => {
  const { device, state } = await phoneWith("MINE1");
  const earlier = Array.from({ length: LIMITS.earlierSets }, (_, index) => ({
    dataSet: `data-${String(index).padStart(8, "0")}`,
    commits: [],
    replacedBy: null,
  }));
  device.values.set(RECORDS_KEY, encodeSnapshot({ ...state.getState().snapshot, earlier }));
  const store = await launchStore(createMemoryDevice(device));
  await expect(restore(store, await archiveOf("OTHER"))).rejects.toThrow("Discard some");
  expect(earlierSets(store)).toHaveLength(LIMITS.earlierSets);
});

test("discarding one set frees its files and records, and no others", async () => {
  const store = await phoneWith("FIRST");
  for (const plate of ["SECOND", "THIRD"]) await restore(store, await archiveOf(plate));
  await store.earlierData.discard(earlierSets(store)[1].dataSet);
  await settle(store);
  const onDisk = storedPaths(store, "documents/").map((path) =>
    store.device.disk.contents.get(path),
  );
  expect(Buffer.concat(onDisk).includes("FIRST")).toBe(false);
  await undoRestore(store);
  expect(JSON.stringify(contentsOf(store))).toMatch(/^(?!.*missing).*SECOND/);
});

test("a shortage of space names the sets that could make room", async () => {
  const store = await launchStore();
  await addVehicleWithFiles(store, "BULKY1", pdfBytes("x".repeat(3 * 2 ** 20)));
  await restore(store, await archiveOf("OTHER"));
  store.device.disk.free = 1_000;
  await expect(importBytes(store, "a.pdf", pdfBytes())).rejects.toThrow(
    /Not enough storage.*earlier data.*BULKY1 \(3 MB\)/,
  );
});
