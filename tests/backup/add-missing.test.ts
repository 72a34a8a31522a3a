import { LIMITS } from "@/registry/limits";
import { addMissing, agreeingPrompts, archiveOf, backUp, restore } from "@tests/support/backups";
import { jpegBytes, pdfBytes, sampleDeadline } from "@tests/support/samples";
import {
  addVehicleWithFiles,
  contentsOf,
  earlierSets,
  household,
  importBytes,
  phoneWith,
  relaunch,
  settle,
  storedPaths,
  type TestStore,
} from "@tests/support/store";

/** A backup of two vehicles, of which the second is then deleted. */
async function deleteAfterBackup(keptPdf?: Uint8Array) {
  const store = await phoneWith("KEPT", keptPdf);
  const van = await addVehicleWithFiles(store, "VAN", pdfBytes("the van's policy"));
  const [archive, whole] = [await backUp(store), contentsOf(store)];
  await store.records.removeVehicle(van.vehicleId);
  await settle(store);
  return { store, archive, whole, van };
}

const commitOf = (store: TestStore) => store.state.getState().snapshot.commit;

test("a deleted vehicle is back in one commit with its files and reminders, and later edits stay", async () => {
  const { store, archive, whole, van } = await deleteAfterBackup();
  await store.records.editDeadline(whole.deadlines[0].id, { dueDate: "2027-09-01" });
  await store.settings.edit({ currency: "CHF" });
  const { deadlines, settings } = contentsOf(store);
  const commit = commitOf(store);

  expect(await addMissing(store, archive)).toHaveLength(4);
  expect(await addMissing(store, archive)).toEqual([]);
  expect(commitOf(store)).toBe(commit + 1);
  expect(JSON.stringify(await store.device.notifications.listPending())).toContain(van.deadlineId);
  expect(contentsOf(await relaunch(store))).toEqual({
    ...whole,
    deadlines: [...deadlines, whole.deadlines[1]],
    settings,
  });
});

test("what is unticked stays out, and can be added later", async () => {
  const { store, archive, whole } = await deleteAfterBackup();
  await addMissing(store, archive, {
    chooseMissing: async ({ groups }) => groups[0].items.filter(({ kind }) => kind !== "file"),
  });
  expect(household(store).deadlines).toHaveLength(2);
  expect(storedPaths(store, "documents/data")).toHaveLength(2);
  await addMissing(store, archive);
  expect(contentsOf(store)).toEqual(whole);
});

test.each([true, false])(
  "a lost file and one of zeros are mended (native MD5: %p)",
  async (hasMd5) => {
    const store = await phoneWith("KEPT");
    await addVehicleWithFiles(store, "VAN");
    const [archive, whole] = [await backUp(store), contentsOf(store)];
    const { contents, documents } = store.device.disk;
    if (!hasMd5) documents.md5 = null;
    const [photo, pdf] = storedPaths(store, "documents/data");
    contents.delete(photo);
    contents.get(pdf).fill(0);
    expect(await addMissing(store, archive)).toMatchObject([
      { label: "Photo of KEPT", detail: "Yours is missing" },
      { detail: "Yours is damaged" },
    ]);
    expect([contentsOf(store), storedPaths(store, "documents/data").length]).toEqual([whole, 4]);
  },
);

test("a store that takes no new records still has its files mended", async () => {
  const store = await phoneWith("KEPT");
  const [archive, [{ id }]] = [await backUp(store), household(store).vehicles];
  const long = Array.from({ length: 840 }, () => sampleDeadline(id, { notes: "x".repeat(2_000) }));
  await store.repository.edit((all) => ({ ...all, deadlines: [...all.deadlines, ...long] }), {
    mayUseReserve: true,
  });
  await expect(addVehicleWithFiles(store)).rejects.toThrow("the app's limit");
  const { attachments } = contentsOf(store);
  store.device.disk.contents.delete(`documents/${household(store).attachments[0].filePath}`);
  await addMissing(store, archive);
  expect(contentsOf(store).attachments).toEqual(attachments);
});

test("a file that is damaged in the backup is named, and backing out leaves nothing behind", async () => {
  const { store, archive } = await deleteAfterBackup();
  archive.write("X", archive.indexOf("the van's policy"));
  const before = [contentsOf(store), storedPaths(store, "documents/data")];
  const acceptProblems = jest.fn(async () => false);
  await addMissing(store, archive, { acceptProblems });
  expect(acceptProblems.mock.calls).toMatchObject([[[{ label: "policy.pdf (Insurance · VAN)" }]]]);
  expect([contentsOf(store), storedPaths(store, "documents/data")]).toEqual(before);
  expect((await addMissing(store, archive)).map(({ label }) => label)).toEqual([
    "VAN",
    "Photo",
    "Insurance",
  ]);
});

test("a replaced photo comes back once, as a document", async () => {
  const store = await phoneWith("KEPT");
  const [archive, [old]] = [await backUp(store), contentsOf(store).vehicles];
  const { file } = await importBytes(store, "new.jpg", jpegBytes("new"));
  await store.records.editVehicle(old.id, { photoPath: file.path }, file);
  const { vehicles } = contentsOf(store);
  await addMissing(store, archive);
  expect(await addMissing(store, archive)).toEqual([]);
  expect(contentsOf(store)).toMatchObject({
    vehicles,
    documents: [{ fileName: "Earlier photo.jpg", filePath: old.photoPath }],
  });
});

test("a limit refuses the addition before anything is written", async () => {
  const store = await phoneWith("KEPT");
  const archive = await backUp(store);
  const [{ id, deadlineId }] = household(store).attachments;
  const added = [];
  while (added.length < LIMITS.filesPerRecord)
    added.push(await importBytes(store, "a.pdf", pdfBytes()));
  await store.records.editDeadline(deadlineId, {}, { added, removedIds: [id] });
  await settle(store);
  const steps = [];
  store.device.beforeWrite = (step) => void steps.push(step);
  await expect(addMissing(store, archive)).rejects.toThrow(
    "at most 10 attachments. “policy.pdf” is one too many for Insurance · KEPT.",
  );
  expect(steps.filter((step) => !step.includes("cache/"))).toEqual([]);
});

test("it reads, and needs room for, only the entries that it takes", async () => {
  const { store, archive, whole } = await deleteAfterBackup(pdfBytes("x".repeat(4 * 2 ** 20)));
  let bytesRead = 0;
  store.device.disk.openPicked = async () => ({
    size: archive.length,
    async read(offset, length) {
      bytesRead += length;
      return archive.subarray(offset, offset + length);
    },
    close() {},
  });
  store.device.disk.free = 9 * 2 ** 20;
  await addMissing(store, archive);
  expect(contentsOf(store)).toEqual(whole);
  expect(bytesRead).toBeLessThan(100_000);
  await expect(restore(store, archive)).rejects.toThrow("Not enough storage");
});

test("what is added from an earlier set outlives that set", async () => {
  const store = await phoneWith("MINE");
  const mine = contentsOf(store);
  await restore(store, await archiveOf("OTHER"));
  const other = contentsOf(store);
  const [{ dataSet }] = earlierSets(store);
  await store.earlierData.addMissing(dataSet, agreeingPrompts());
  await store.earlierData.discard(dataSet);
  await settle(store);
  expect(contentsOf(await relaunch(store))).toMatchObject({
    vehicles: [...other.vehicles, ...mine.vehicles],
    attachments: [...other.attachments, ...mine.attachments],
  });
});

test.each(["a backup", "an earlier set"])(
  "a kill at any step of adding from %s leaves all or nothing",
  async (from) => {
    const { store: start, archive, whole } = await deleteAfterBackup();
    const withoutVan = await backUp(start);
    await restore(start, archive);
    await restore(start, withoutVan);
    const add = (store: TestStore) =>
      from === "a backup"
        ? addMissing(store, archive)
        : store.earlierData.addMissing(earlierSets(store)[0].dataSet, agreeingPrompts());

    const counts = new Set<number>();
    for (let last = 0, steps = Infinity; last < steps; last++) {
      const store = await relaunch(start);
      steps = 1;
      store.device.beforeWrite = () => {
        if (steps++ > last) throw new Error("Killed");
      };
      await add(store).catch(() => null);
      await settle(store);
      const next = await relaunch(store);
      expect([contentsOf(start), whole]).toContainEqual(contentsOf(next));
      expect(storedPaths(next, `documents/${next.state.getState().snapshot.dataSet}`)).toHaveLength(
        household(next).files.length,
      );
      counts.add(household(next).vehicles.length);
    }
    expect([...counts]).toEqual([1, 2]);
  },
);
