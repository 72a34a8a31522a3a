import { phone, resetPhone, saveDisk } from "@tests/stand-ins/native/phone";
import { backUp, restore } from "@tests/support/backups";
import { FAULTS, injectFault, NO_FAULT } from "@tests/support/faults";
import { launchOnPhone } from "@tests/support/phone-store";
import { deadlineFields, jpegBytes, pdfBytes, vehicleFields } from "@tests/support/samples";
import {
  addVehicleWithFiles,
  contentsOf,
  earlierSets,
  household,
  importBytes,
  launchStore,
  settle,
  storedPaths,
  undoRestore,
} from "@tests/support/store";

let otherArchive: Buffer;

const OPERATIONS = {
  async "save a deadline"(store) {
    const attached = await importBytes(store, "new.pdf", pdfBytes("new"));
    const fields = deadlineFields(household(store).vehicles[0].id, { title: "New" });
    await store.records
      .addDeadline(fields, [attached])
      .finally(() => store.files.abandonFiles([attached.file.path]));
  },
  async "replace a photo"(store) {
    const { file } = await importBytes(store, "new.jpg", jpegBytes("new"));
    await store.records.editVehicle(
      household(store).vehicles[0].id,
      { photoPath: file.path },
      file,
    );
  },
  "delete a vehicle": (store) => store.records.removeVehicle(household(store).vehicles[0].id),
  "back up": backUp,
  restore: (store) => restore(store, otherArchive),
  "undo a restore": (store) => undoRestore(store),
  "discard the undo": (store) => store.earlierData.discard(earlierSets(store)[0].dataSet),
};

/** The data and each earlier set, without the ids that differ between runs. */
async function reopenedState() {
  const store = await launchOnPhone();
  expect(store.state.getState()).toMatchObject({ recovery: null, launchFailure: null });
  const withoutIds = () =>
    JSON.stringify(contentsOf(store), (key, value) => (/^id$|Id$/.test(key) ? undefined : value));
  const live = withoutIds();
  let fileCount = household(store).files.length;
  const earlier = [];
  for (const { dataSet } of earlierSets(store)) {
    await store.earlierData.bringBack(dataSet);
    await settle(store);
    fileCount += household(store).files.length;
    earlier.push(withoutIds());
  }
  expect(storedPaths(store, "documents/data")).toHaveLength(fileCount);
  expect(storedPaths(store, "cache/")).toEqual([]);
  return [live, ...earlier].join(" / ");
}

async function runWithFault(operation, fault, firstStep: number) {
  const store = await launchOnPhone();
  const stepsTaken = injectFault(fault, firstStep);
  const succeeded = await operation(store).then(() => true, NO_FAULT);
  await settle(store);
  expect(phone.openHandles).toBe(0);
  return { steps: stepsTaken(), succeeded, state: await reopenedState() };
}

test("a fault at any step leaves all of the old state or all of the new", async () => {
  const otherPhone = await launchOnPhone();
  const archives = [];
  for (const plate of ["EARLY1", "OTHER2"]) {
    await addVehicleWithFiles(otherPhone, plate);
    archives.push(await backUp(otherPhone));
  }
  otherArchive = archives[1];
  resetPhone();
  const owner = await launchOnPhone();
  await addVehicleWithFiles(owner, "UNDO1");
  await restore(owner, archives[0]);
  await addVehicleWithFiles(owner, "LIVE1");
  const rewind = saveDisk();
  const oldState = await reopenedState();

  let cases = 0;
  for (const [name, operation] of Object.entries(OPERATIONS)) {
    rewind();
    const clean = await runWithFault(operation, () => false, 0);
    expect(clean.succeeded).toBe(true);
    expect(clean.state === oldState).toBe(name === "back up");
    expect(clean.state).not.toContain("missing");
    for (const [faultName, fault] of Object.entries(FAULTS)) {
      for (let step = 0; step < clean.steps; step++, cases++) {
        rewind();
        const { succeeded, state } = await runWithFault(operation, fault, step);
        // What the owner was told is what the next launch finds.
        const scene = `${name}, when ${faultName} at step ${step}`;
        expect({ scene, state }).toEqual({ scene, state: succeeded ? clean.state : oldState });
      }
    }
  }
  process.stdout.write(`Interrupted storage in ${cases} cases.\n`);
});

test.each(Object.keys(FAULTS))(
  "if %s during the first launch, a later save still lasts",
  async (faultName) => {
    const { device } = await launchOnPhone();
    for (let firstStep = 0; firstStep < 8; firstStep++) {
      resetPhone();
      injectFault(FAULTS[faultName], firstStep);
      let store = await launchStore(device);
      phone.beforeWrite = () => {};
      if (faultName === "the app is killed") store = await launchOnPhone();
      await store.startup.launch();
      await store.records.addVehicle(vehicleFields());
      expect(household(await launchOnPhone()).vehicles).toHaveLength(1);
    }
  },
);
