import { act } from "@testing-library/react-native";

import { backupFolders } from "@/platform/backup-folders";
import { selectHousehold } from "@/store/state";
import { isAndroid, phone, resetPhone } from "@tests/stand-ins/native/phone";
import { BACKUP_FOLDER, zipsInFolder } from "@tests/support/backup-folder";
import { familyHousehold } from "@tests/support/households";
import { openApp, openTab, press, toggle, visibleText, wait } from "@tests/support/screens";

const SWITCH = /^Include in this iPhone’s backup/;

async function deleteBackedUpVehicle() {
  phone.folders.add((phone.pickedFolder = BACKUP_FOLDER));
  await openApp(familyHousehold(), "/settings");
  await (isAndroid ? press("Choose folder") : toggle(SWITCH));
  const [panda] = selectHousehold(phone.store.state.getState()).vehicles;
  await act(() => phone.store.records.removeVehicle(panda.id));
  await wait(45_000);
}

test("a full folder leads to the list, which names what deleting a backup would lose", async () => {
  await deleteBackedUpVehicle();
  phone.beforeWrite = (step) => {
    if (step.startsWith(`write ${BACKUP_FOLDER}`) && zipsInFolder().length > 2)
      throw new Error("ENOSPC");
  };
  await act(() => phone.store.settings.edit({ defaultSound: "bell" }));
  await wait(45_000);
  await openTab("Dashboard");
  expect(visibleText()).toContain("Automatic backup has stopped");
  await press("See backups");
  await press(/^Delete the backup/);
  expect(visibleText()).toMatch(/Delete this backup\?.*Only copy of AB123CD and 4 deadlines\./);
  await press("Delete for good");
  await wait(45_000);
  expect(visibleText()).not.toMatch(/stopped|Only copy/);
  expect(zipsInFolder()).toHaveLength(1);
});

test("the dashboard says when a stalled folder holds up a backup", async () => {
  await deleteBackedUpVehicle();
  let resume = () => {};
  phone.duringCopy = () => new Promise<void>((resolve) => (resume = resolve));
  await act(() => phone.store.settings.edit({ defaultSound: "bell" }));
  await wait(90_000);
  await openTab("Dashboard");
  const whileStalled = visibleText();
  resume();
  await wait(1_000);
  expect(whileStalled).toContain("Your latest changes are not backed up yet");
  expect(visibleText()).not.toContain("not backed up yet");
});

test("a deletion that stalls can be cancelled, and is not reported as done", async () => {
  await deleteBackedUpVehicle();
  await press(/^Kept backups/);
  const folder = backupFolders.open(phone.store.state.getState().local.backupFolder.id);
  const stalled = { ...folder, remove: () => new Promise<void>(() => {}) };
  jest.spyOn(backupFolders, "open").mockReturnValueOnce(stalled);
  for (const step of [/^Delete the backup/, "Delete for good"]) await press(step);
  expect(visibleText()).toContain("Deleting the backup");
  await press("Cancel");
  expect(visibleText()).not.toMatch(/Deleting the backup|Backup deleted/);
  expect(visibleText()).toContain("Only copy of AB123CD");
});

if (isAndroid) {
  test("a phone too full to check a found backup asks before it deletes another", async () => {
    await deleteBackedUpVehicle();
    // Both backups hold this vehicle, and both are found ones after Turn off.
    const [second] = selectHousehold(phone.store.state.getState()).vehicles;
    await act(() => phone.store.records.removeVehicle(second.id));
    for (const step of [/^Turn off/, "Turn it off", "Choose folder", /^Kept backups/])
      await press(step);
    phone.freeBytes = 2 ** 20;
    const zipsLeft = [];
    for (const answer of ["Cancel", "Delete anyway"]) {
      for (const step of [/^Delete the backup/, "Delete for good"]) await press(step);
      expect(visibleText()).toContain("No room to check the other backups");
      await press(answer);
      zipsLeft.push(zipsInFolder().length);
    }
    expect(zipsLeft).toEqual([3, 2]);
    expect(visibleText()).not.toContain("Unreadable");
  });
} else {
  test("a new iPhone offers the backup that came with it, and then the switch", async () => {
    await deleteBackedUpVehicle();
    const zips = new Map(zipsInFolder().map((uri) => [uri, phone.files.get(uri)]));
    resetPhone();
    phone.folders.add(`${BACKUP_FOLDER}/Backups`);
    phone.files = zips;
    await openApp();
    await press("Restore it");
    await press("Restore");
    expect(visibleText()).toContain("2 vehicles and 6 deadlines");
    await press("Done");
    await press("Include it");
    expect(zipsInFolder()).toHaveLength(3);
  });

  test("turning the switch off asks what becomes of the backups", async () => {
    await deleteBackedUpVehicle();
    await toggle(SWITCH);
    expect(visibleText()).toContain("They hold the last copy of AB123CD and 4 deadlines.");
    await press("Keep them");
    expect(visibleText()).toContain("It still includes 2 kept backups.");
    await toggle(SWITCH);
    await toggle(SWITCH);
    await press("Delete for good");
    expect([zipsInFolder(), visibleText()]).toEqual([[], expect.stringContaining("Never")]);
  });
}
