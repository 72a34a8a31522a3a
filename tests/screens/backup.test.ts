import { readFileSync } from "node:fs";

import { screen } from "@testing-library/react-native";
import { unzipSync } from "fflate";

import { system } from "@tests/stand-ins/native/notifications";
import { fullDiskError, phone } from "@tests/stand-ins/native/phone";
import { familyHousehold } from "@tests/support/households";
import { choose, openApp, pickFiles, press, visibleText } from "@tests/support/screens";

const FOLDER = "file:///storage/Backups";
const SAVED = `${FOLDER}/vehicle-deadlines-2027-01-06-1100.zip`;

const pickBackup = (name: string) =>
  pickFiles("Restore backup", { [name]: readFileSync(`tests/fixtures/backups/${name}`) });

test("a backup counts only once the owner has it, and Settings notices later changes", async () => {
  await openApp(familyHousehold(), "/settings");
  await press("Create backup");
  await press("No");
  expect([phone.shared.length, visibleText()]).toEqual([
    1,
    expect.stringContaining("Last backup | Never"),
  ]);

  await press("Create backup");
  await press("Save to folder");
  expect(visibleText()).toContain("Did you keep the backup?");
  phone.folders.add((phone.pickedFolder = FOLDER));
  phone.beforeWrite = (step) => {
    if (step === `write ${SAVED}`) throw fullDiskError(step);
  };
  await press("Save to folder");
  await press("OK");
  expect(phone.files.has(SAVED)).toBe(false);
  phone.beforeWrite = () => {};
  await press("Save to folder");
  expect(visibleText()).toContain("Last backup | 6 Jan 2027, 11:00 | Since then | Nothing changed");

  await choose("Bell");
  expect(visibleText()).toContain("Your data changed");
  await press("Create backup");
  await press("Save to folder");
  expect(visibleText()).toContain("That folder already has a file named");
  await press("OK");
  await press("No");
  expect(Object.keys(unzipSync(phone.files.get(SAVED)))).toEqual(["manifest.json"]);
});

test("a restore compares, names damaged files, asks for permission and can be undone", async () => {
  await openApp(familyHousehold(), "/settings");
  const reminders = system.upcomingTimes();
  await pickBackup("damaged-file.zip");
  expect(screen.getByLabelText("Deadlines: 3 in the backup, 10 now")).toBeOnTheScreen();
  expect(visibleText()).toMatch(
    /Created 2 Jan 2027, 11:00.*newer changes.*will go \| GF482KL, EX40917/,
  );
  await press("Replace my data");
  expect(visibleText()).toContain("scan.pdf (Insurance · AB123CD) is damaged.");
  await press("Cancel");
  expect([...phone.files.keys()].filter((uri) => /documents\/data-|incoming/.test(uri))).toEqual(
    [],
  );

  await pickBackup("damaged-file.zip");
  await press("Replace my data");
  await press("Restore without them");
  expect(visibleText()).toMatch(
    /Backup restored.*6 reminders scheduled \| Notification permission \| Allowed/,
  );
  expect(phone.prompts).toBe(1);
  await press("Done");

  await openApp(undefined, "/settings");
  await press("Undo restore");
  await press("Bring it back");
  expect(system.upcomingTimes()).toEqual(reminders);
  await press("Discard AB123CD, TÖLAB123");
  await press("Discard for good");
  expect(screen.queryByRole("button", { name: "Undo restore" })).toBeNull();
});
