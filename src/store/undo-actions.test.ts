import { archiveOf, backUp, restore } from "@tests/support/backups";
import { TODAY } from "@tests/support/now";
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
  type TestStore,
} from "@tests/support/store";

/** Two vehicles with files. The first has a document, and a series of two completed deadlines and an open one. */
async function setUp() {
  const store = await launchStore();
  const { records, files } = store;
  const { vehicleId, deadlineId: first } = await addVehicleWithFiles(store);
  const other = await addVehicleWithFiles(store, "OTHER");
  const follow = async (previousDeadlineId: string, dueDate: string) => {
    await records.completeDeadline(previousDeadlineId, TODAY);
    return records.addDeadline(deadlineFields(vehicleId, { previousDeadlineId, dueDate }), [
      await importBytes(store, "policy.pdf", pdfBytes(dueDate)),
    ]);
  };
  const middle = await follow(first, "2028-03-15");
  const open = await follow(middle, "2029-03-15");
  const ended = await records.addDeadline(deadlineFields(vehicleId, { type: "tyres" }));
  await records.completeDeadline(ended, TODAY);
  await files.addDocuments(vehicleId, [await importBytes(store, "log.pdf", pdfBytes("log"))]);
  await settle(store);
  return { store, vehicleId, first, middle, open, ended, other };
}

type Scene = Awaited<ReturnType<typeof setUp>>;

const ACTIONS: Record<string, (scene: Scene) => Promise<unknown>> = {
  "deleting an open deadline": ({ store, open }) => store.records.removeDeadline(open),
  "deleting the middle of a series": ({ store, middle }) => store.records.removeDeadline(middle),
  "deleting a vehicle": ({ store, vehicleId }) => store.records.removeVehicle(vehicleId),
  "deleting a document": ({ store }) =>
    store.files.removeDocument(household(store).documents[0].id),
  "reopening, which removes the next one": ({ store, middle, open }) =>
    store.records.reopenDeadline(middle, open),
  completing: ({ store, open }) =>
    store.records.completeDeadline(open, TODAY, { amount: 90, completedKm: 46_000 }),
  renewing: ({ store, ended }) => store.records.renewDeadline(ended),
  selling: ({ store, vehicleId }) => store.records.markSold(vehicleId),
  "Not needed": ({ store, ended }) => store.records.declineNextDeadline(ended),
};

async function everythingOf(store: TestStore) {
  await settle(store);
  const pending = await store.device.notifications.listPending();
  return {
    ...contentsOf(store),
    files: storedPaths(store, "documents/data").sort(),
    reminders: pending.map(({ id }) => id).sort(),
  };
}

describe.each(Object.entries(ACTIONS))("Undo of %s", (_name, act) => {
  test("puts back the records, links, files and reminders", async () => {
    const scene = await setUp();
    const { store } = scene;
    const before = await everythingOf(store);
    expect(before.reminders).not.toEqual([]);
    await store.undo.offer("Done", () => act(scene));
    expect(await everythingOf(store)).not.toEqual(before);
    // A backup ends with a cleanup of its own.
    await backUp(store);
    expect(await store.undo.takeBack()).toBe(true);
    expect(await everythingOf(store)).toEqual(before);
    expect(await everythingOf(await relaunch(store))).toEqual(before);
    expect(store.state.getState().undoOffer).toBeNull();
  });

  test("keeps the edits made meanwhile", async () => {
    const scene = await setUp();
    const { store, other } = scene;
    const expected = structuredClone(await everythingOf(store));
    await store.undo.offer("Done", () => act(scene));
    await store.records.editDeadline(other.deadlineId, { notes: "Later" });
    await store.settings.edit({ currency: "CHF" });
    expected.deadlines.find(({ id }) => id === other.deadlineId).notes = "Later";
    expected.settings.currency = "CHF";
    expect(await store.undo.takeBack()).toBe(true);
    expect(await everythingOf(store)).toEqual(expected);
  });
});

test("Undo of a completion takes its receipt away, and gives back the file that it removed", async () => {
  const { store, open } = await setUp();
  const before = await everythingOf(store);
  const added = [await importBytes(store, "receipt.pdf", pdfBytes("receipt"))];
  const removedIds = [household(store).attachments.at(-1).id];
  await store.undo.offer("Completed", () =>
    store.records.completeDeadline(open, TODAY, undefined, { added, removedIds }),
  );
  await store.settings.edit({ currency: "CHF" });
  expect(await store.undo.takeBack()).toBe(true);
  expect(await everythingOf(store)).toEqual({ ...before, settings: household(store).settings });
});

test("a later edit of another field of the same record stays", async () => {
  const { store, vehicleId } = await setUp();
  await store.undo.offer("Sold", () => store.records.markSold(vehicleId));
  await store.records.editVehicle(vehicleId, { nickname: "Red" });
  await store.undo.takeBack();
  expect(household(store).vehicles[0]).toMatchObject({ soldOn: null, nickname: "Red" });
});

test("a renewed deadline that got a file meanwhile stays, and Undo says so", async () => {
  const scene = await setUp();
  const { store } = scene;
  await store.undo.offer("Renewed", () => ACTIONS.renewing(scene));
  const added = [await importBytes(store, "new.pdf", pdfBytes("new"))];
  await store.records.editDeadline(household(store).deadlines.at(-1).id, {}, { added });
  const edited = await everythingOf(store);
  expect(await store.undo.takeBack()).toBe(false);
  expect(await everythingOf(store)).toEqual(edited);
});

test("a vehicle that was entered again meanwhile gets the deleted one's deadlines and files", async () => {
  const { store, vehicleId } = await setUp();
  const { files, reminders } = await everythingOf(store);
  await store.undo.offer("Deleted", () => store.records.removeVehicle(vehicleId));
  await store.records.addVehicle(vehicleFields());
  await store.undo.takeBack();
  expect(await everythingOf(store)).toMatchObject({ files, reminders });
});

test("a second offer covers the first, which can still be taken", async () => {
  const { store, vehicleId, middle } = await setUp();
  const before = await everythingOf(store);
  await store.undo.offer("Deadline deleted", () => store.records.removeDeadline(middle));
  await store.undo.offer("Vehicle deleted", () => store.records.removeVehicle(vehicleId));
  await store.undo.takeBack();
  expect(store.state.getState().undoOffer.message).toBe("Deadline deleted");
  await store.undo.takeBack();
  expect(await everythingOf(store)).toEqual(before);
});

test("joined offers go back in one commit", async () => {
  const { store, open } = await setUp();
  const before = await everythingOf(store);
  await store.undo.offer("Completed", () => store.records.completeDeadline(open, TODAY));
  await store.undo.offer("Renewed", () => store.records.renewDeadline(open), {
    joinsPrevious: true,
  });
  const { commit } = store.state.getState().snapshot;
  await store.undo.takeBack();
  expect(await everythingOf(store)).toEqual(before);
  expect(store.state.getState()).toMatchObject({
    undoOffer: null,
    snapshot: { commit: commit + 1 },
  });
});

test.each([
  ["when the offer ends", async (store) => (store.undo.dismiss(), store)],
  ["at the next launch", relaunch],
])("a deleted vehicle's files go %s", async (_name, end) => {
  const { store, vehicleId } = await setUp();
  await store.undo.offer("Deleted", () => store.records.removeVehicle(vehicleId));
  expect((await everythingOf(store)).files).toHaveLength(7);
  expect((await everythingOf(await end(store))).files).toHaveLength(2);
});

test("a failed action offers nothing, and a failed Undo can be tried again", async () => {
  const { store, vehicleId } = await setUp();
  const before = await everythingOf(store);
  let isFull = true;
  store.device.beforeWrite = (step) => {
    if (isFull && !step.startsWith("delete")) throw new Error("ENOSPC");
  };
  const remove = () => store.undo.offer("Deleted", () => store.records.removeVehicle(vehicleId));
  await expect(remove()).rejects.toThrow("Not enough storage");
  expect(store.state.getState().undoOffer).toBeNull();
  isFull = false;
  await remove();
  isFull = true;
  await expect(store.undo.takeBack()).rejects.toThrow("Not enough storage");
  isFull = false;
  await store.undo.takeBack();
  expect(await everythingOf(store)).toEqual(before);
});

test("an offer that ends while its Undo waits for another save loses no file", async () => {
  const { store, vehicleId } = await setUp();
  const { files } = await everythingOf(store);
  await store.undo.offer("Deleted", () => store.records.removeVehicle(vehicleId));
  const pending = [store.settings.edit({ currency: "CHF" }), store.undo.takeBack()];
  store.undo.dismiss();
  await Promise.all(pending);
  expect((await everythingOf(store)).files).toEqual(files);
});

test("a restore ends the offer", async () => {
  const { store, open } = await setUp();
  await store.undo.offer("Deleted", () => store.records.removeDeadline(open));
  await restore(store, await archiveOf("NEW"));
  expect(store.state.getState().undoOffer).toBeNull();
});

test("a renewal is undone with its completion, although the job's amount was corrected since", async () => {
  const scene = await setUp();
  const { store, open } = scene;
  const expected = structuredClone(await everythingOf(store));
  await store.undo.offer("Completed", () =>
    store.records.completeDeadline(open, TODAY, { amount: 90, completedKm: null }),
  );
  await store.undo.offer("Renewed", () => store.records.renewDeadline(open), {
    joinsPrevious: true,
  });
  await store.records.editDeadline(open, { amount: 95 });
  await store.undo.takeBack();
  expected.deadlines.find(({ id }) => id === open).amount = 95;
  expect(await everythingOf(store)).toEqual(expected);
});

test("an offer is never for another's edit that came while its action waited", async () => {
  const { store } = await setUp();
  const waiting = store.undo.offer("Done", () => store.repository.settled());
  await Promise.all([waiting, store.settings.edit({ currency: "CHF" })]);
  expect(store.state.getState().undoOffer).toBeNull();
});

test("a sale stays, and is still offered, while another vehicle has the plate", async () => {
  const { store, vehicleId } = await setUp();
  const before = await everythingOf(store);
  await store.undo.offer("Sold", () => store.records.markSold(vehicleId));
  const newId = await store.records.addVehicle(vehicleFields());
  await expect(store.undo.takeBack()).rejects.toThrow("the plate AB123CD");
  await store.records.removeVehicle(newId);
  await store.undo.takeBack();
  expect(await everythingOf(store)).toEqual(before);
});
