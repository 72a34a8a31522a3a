import { readFileSync } from "node:fs";

import { act, screen } from "@testing-library/react-native";
import { strFromU8, unzipSync } from "fflate";
import { AppState } from "react-native";

import { system } from "@tests/stand-ins/native/notifications";
import { fullDiskError, isAndroid, phone } from "@tests/stand-ins/native/phone";
import { familyHousehold, generatedHousehold } from "@tests/support/households";
import {
  choose,
  openApp,
  openTab,
  pickFiles,
  press,
  visibleText,
  wait,
} from "@tests/support/screens";

const FOLDER = "file:///storage/Backups";
const SAVED = `${FOLDER}/vehicle-deadlines-2027-01-06-1100.zip`;

const pickBackup = (name: string) =>
  pickFiles("Restore backup", { [name]: readFileSync(`tests/fixtures/backups/${name}`) });

async function leaveApp() {
  const [, listener] = jest
    .mocked(AppState.addEventListener)
    .mock.calls.findLast(([event]) => event === "change");
  act(() => listener("background"));
  await wait();
}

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
  expect(visibleText()).toContain("Not enough storage");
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
  const { permission } = phone;
  phone.permission = "granted";
  await openApp(familyHousehold());
  const reminders = system.upcomingTimes();
  expect(reminders).not.toEqual([]);
  phone.permission = permission;
  await openApp(undefined, "/settings");
  await pickBackup("damaged-file.zip");
  expect(screen.getByLabelText("Deadlines: 3 in the backup, 10 now")).toBeOnTheScreen();
  expect(visibleText()).toMatch(
    /Created 2 Jan 2027, 11:00.*will go if you replace \| GF482KL, EX40917.*newer changes/,
  );
  await press("Replace my data");
  expect(visibleText()).toContain("scan.pdf (Insurance · AB123CD) is damaged.");
  await press("Cancel");
  expect([...phone.files.keys()].filter((uri) => /documents\/data-|incoming/.test(uri))).toEqual(
    [],
  );

  await pickBackup("damaged-file.zip");
  await press("Replace my data");
  await press("Restore the rest");
  // Six are for the due dates, and one is for a threshold that has been reached.
  expect(visibleText()).toMatch(/Backup restored.*7 reminders scheduled \| Done/);
  expect(phone.prompts).toBe(1);
  await press("Done");

  await openApp(undefined, "/settings");
  await press(/^Earlier data/);
  await press("Undo restore");
  await press("Bring it back");
  expect(system.upcomingTimes()).toEqual(reminders);
  await press(/^Discard AB123CD, TÖLAB123, as of 2 Jan 2027/);
  await press("Discard for good");
  expect(screen.queryByRole("button", { name: "Undo restore" })).toBeNull();
});

test("a backup that lacks a file is not shown as complete, and its restore names the file", async () => {
  await openApp(undefined, "/settings");
  await pickBackup("plain.zip");
  await press("Restore");
  await press("Done");
  const scan = [...phone.files.keys()].find((uri) => uri.endsWith(".pdf"));
  phone.files.delete(scan);

  await press("Create backup");
  await press("Back up the rest");
  await press("Yes, it is saved");
  const lacking = /This backup lacks 1 file \| Missing or damaged when it was made: scan\.pdf/;
  expect(visibleText()).toMatch(lacking);
  expect(visibleText()).not.toContain("Nothing changed");
  await pickFiles("Restore backup", { "backup.zip": phone.shared[0].bytes });
  expect(visibleText()).toMatch(new RegExp(`Restore this backup\\?.*${lacking.source}`));
  expect(screen.getByLabelText("Documents: 0 in the backup, 0 now")).toBeOnTheScreen();
});

if (isAndroid) {
  test("backups follow an edit, come at once on leaving, and report a full disk", async () => {
    const tree = "content://provider/tree/backups";
    const sounds = () =>
      [...phone.files]
        .filter(([uri]) => uri.startsWith(tree))
        .map(([, zip]) => JSON.parse(strFromU8(unzipSync(zip)["manifest.json"])))
        .map(({ settings }) => settings.defaultSound);
    phone.folders.add((phone.pickedFolder = tree));
    await openApp(familyHousehold(), "/settings");
    await press("Choose folder");
    expect([sounds(), visibleText()]).toEqual([["default"], expect.stringContaining("Up to date")]);

    await choose("Bell");
    expect(sounds()).toEqual(["default"]);
    await wait(45_000);
    expect(sounds()).toEqual(["bell"]);

    await choose("Chime");
    await leaveApp();
    expect(sounds()).toEqual(["chime"]);

    await choose("Bell");
    phone.freeBytes = 1_000;
    await openApp();
    expect(visibleText()).toContain("Automatic backup has stopped | Not enough storage.");
    phone.freeBytes = 2 ** 30;
    await press("Try again");
    expect([sounds(), visibleText()]).toEqual([["bell"], expect.not.stringContaining("stopped")]);

    await openTab("Settings");
    await press("Turn off automatic backup");
    await press("Turn it off");
    await choose("Chime");
    await leaveApp();
    expect(sounds()).toEqual(["bell"]);
  });

  test("an automatic backup that lacks a file shows on the dashboard", async () => {
    phone.folders.add((phone.pickedFolder = "content://provider/tree/backups"));
    // The files of a generated household are not on the disk.
    const options = { seed: 1, vehicles: 1, deadlines: 1, completed: 0, attachments: 1 };
    await openApp(generatedHousehold(options), "/settings");
    await press("Choose folder");
    await openTab("Dashboard");
    expect(visibleText()).toContain("The last backup lacks a missing or damaged file");
  });
}
