import { deadlineFields, pdfBytes, vehicleFields } from "@tests/support/samples";
import {
  contentsOf,
  household,
  importBytes,
  phoneWith,
  relaunch,
  settle,
  storedPaths,
} from "@tests/support/store";

import { RECORDS_KEY } from "./stored-value";

test("a failed write that took effect and cannot be undone keeps the files that it names", async () => {
  const store = await phoneWith();
  const added = await importBytes(store, "new.pdf", pdfBytes("new"));
  const { keyValue } = store.device;
  const { write } = keyValue;
  keyValue.write = async (key, text) => {
    await write(key, text);
    keyValue.write = () => Promise.reject(new Error("SQLITE_FULL"));
    throw new Error("SQLITE_FULL");
  };
  const fields = deadlineFields(household(store).vehicles[0].id);
  await expect(store.records.addDeadline(fields, [added])).rejects.toThrow("Not enough storage");
  await expect(store.records.addDeadline(fields)).rejects.toThrow("Not enough storage");
  await store.repository.abandon([added.file.path]);
  expect(contentsOf(await relaunch(store)).attachments[1]).toMatchObject({
    filePath: pdfBytes("new").toString("base64"),
  });
});

test("no automatic backup is pruned until a recovery has listed what it left", async () => {
  const before = await phoneWith();
  await before.backups.automatic.chooseFolder();
  const [first] = storedPaths(before, "folder/");
  before.device.values.delete(RECORDS_KEY);
  const store = await relaunch(before);
  store.device.beforeWrite = (step) => {
    if (step.includes("spare/")) throw new Error("ENOSPC");
  };
  await store.startup.recoverFromSpare();
  await store.records.addVehicle(vehicleFields({ plate: "NEW1" }));
  await settle(store);
  await store.backups.automatic.run();
  expect(store.state.getState().snapshot.hasLeftovers).toBe(true);
  expect(storedPaths(store, "folder/")).toEqual([first, expect.any(String)]);
});
