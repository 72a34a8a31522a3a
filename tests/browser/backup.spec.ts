import { expect, type Page } from "@playwright/test";

import { familyHousehold } from "@tests/support/households";
import { unzip } from "@tests/support/unzip";

import { findAccessProblems } from "./support/access";
import { FOLDER_PICKER } from "./support/folder-picker";
import { seed, storedHousehold } from "./support/site";
import { button, choose, dialog, openTab, pickFiles, press, text } from "./support/steps";
import { storedFiles, test } from "./support/test";

// An origin-private folder is always allowed, unlike one that the owner picked.
const ASK_AGAIN = `
  let permission = "prompt";
  FileSystemHandle.prototype.queryPermission = async () => permission;
  FileSystemHandle.prototype.requestPermission = async () => (permission = "granted");`;

async function readFolder(page: Page) {
  const files = await page.evaluate<[string, number[]][]>(`(async () => {
    const files = [];
    for await (const [name, handle] of await getBackupFolder())
      files.push([name, [...new Uint8Array(await (await handle.getFile()).arrayBuffer())]]);
    return files.sort();
  })()`);
  return files.map(([name, bytes]) => ({ name, buffer: Buffer.from(bytes) }));
}

async function soundsInFolder(page: Page) {
  const zips = (await readFolder(page)).filter(({ name }) => name.includes("-auto-"));
  const contents = await Promise.all(zips.map(({ buffer }) => unzip(buffer)));
  return contents.map((files) => JSON.parse(`${files["manifest.json"]}`).settings.defaultSound);
}

async function changeSound(page: Page, sound: string) {
  await choose(page, sound);
  await expect(text(page, "Backs up within a minute")).toBeVisible();
}

const expectUpToDate = (page: Page) => expect(text(page, "Up to date")).toBeVisible();

test.beforeEach(async ({ page, context }) => {
  await context.addInitScript(FOLDER_PICKER);
  await seed(page, familyHousehold());
  await page.goto("/");
  await openTab(page, "Settings");
  await press(page, "Choose folder");
  await expectUpToDate(page);
});

test("backups make themselves, also after an interruption, and restore", async ({ page }) => {
  expect(await soundsInFolder(page)).toEqual(["default"]);
  expect(await findAccessProblems(page, "automatic backup")).toEqual([]);
  await page.evaluate(
    `getBackupFolder().then((folder) => folder.getFileHandle("mine.zip", { create: true }))`,
  );

  await changeSound(page, "Bell");
  await page.clock.runFor(45_000);
  await expectUpToDate(page);
  expect(await soundsInFolder(page)).toEqual(["bell"]);

  await page.clock.fastForward("24:00:00");
  await changeSound(page, "Chime");
  await page.goto("/");
  await openTab(page, "Settings");
  await expectUpToDate(page);
  expect(await soundsInFolder(page)).toEqual(["bell", "chime"]);

  const [mine, older] = await readFolder(page);
  expect(mine.name).toBe("mine.zip");
  await pickFiles(page, "Restore backup", { ...older, mimeType: "application/zip" });
  await expect(dialog(page)).toContainText("This device has newer changes");
  await press(page, "Replace my data");
  await press(page, "Done");
  await expect(page.getByRole("radio", { name: "Bell" })).toBeChecked();
});

test("a deleted vehicle's last backup stays for weeks, and five taps bring it back", async ({
  page,
  uploads,
}) => {
  await openTab(page, "Vehicles");
  await press(page, /Fiat Panda/);
  await pickFiles(page, "Choose file", [uploads.pdf, uploads.photo]);
  await expect(button(page, /panda\.jpg/)).toBeVisible();
  const files = await storedFiles(page);
  await page.goto("/settings");
  await expectUpToDate(page);
  await openTab(page, "Vehicles");
  for (const step of [/Fiat Panda/, "Edit", "Delete", "Delete vehicle"]) await press(page, step);
  await openTab(page, "Settings");
  for (const sound of ["Bell", "Chime", "Bell", "Chime"]) {
    await page.clock.fastForward(7 * 24 * 3_600_000);
    await changeSound(page, sound);
    await page.clock.runFor(45_000);
    await expectUpToDate(page);
  }
  expect(await soundsInFolder(page)).toEqual(["default", "chime", "bell", "chime"]);
  expect([files.length, await storedFiles(page)]).toEqual([2, []]);

  await page.goto("/");
  await openTab(page, "Settings");
  await press(page, /^Kept backups/);
  await expect(text(page, "Only copy of AB123CD, 4 deadlines and 2 files.")).toBeVisible();
  expect(await findAccessProblems(page, "kept backups")).toEqual([]);
  for (const step of [/^Restore the backup of 6 Jan/, "Add what is missing", "Add"])
    await press(page, step);
  await expect.poll(async () => (await storedHousehold(page)).deadlines).toHaveLength(10);
  expect((await storedHousehold(page)).settings.defaultSound).toBe("chime");
  expect(await storedFiles(page)).toEqual(files);

  await page.reload();
  await expect.poll(() => soundsInFolder(page).catch(() => [])).toEqual(["chime", "bell", "chime"]);
  await press(page, /^Delete the backup of 20 Jan/);
  expect(await findAccessProblems(page, "deleting a backup")).toEqual([]);
  await press(page, "Delete for good");
  await expect(text(page, "Backup deleted")).toBeVisible();
  expect(await soundsInFolder(page)).toEqual(["bell", "chime"]);
});

test("a backup overwritten with zeros is listed as unreadable, and made again", async ({
  page,
}) => {
  await page.evaluate(`(async () => {
    const { value: handle } = await (await getBackupFolder()).values().next();
    const zeros = new Blob([new Uint8Array((await handle.getFile()).size)]);
    await zeros.stream().pipeTo(await handle.createWritable());
  })()`);
  await page.goto("/settings/backups");
  await expect(text(page, "Unreadable")).toBeVisible();
  await expect(text(page, "Newest")).toBeVisible();
});

test("a lost folder and a withdrawn permission show on the dashboard", async ({ page }) => {
  await page.evaluate(
    `navigator.storage.getDirectory().then((root) => root.removeEntry("Backups", { recursive: true }))`,
  );
  await page.goto("/");
  await expect(text(page, "Automatic backup has stopped")).toBeVisible();
  await openTab(page, "Settings");
  await expect(text(page, "None found")).toBeVisible();
  await expect(text(page, "Nothing changed")).toBeHidden();
  await openTab(page, "Dashboard");
  await press(page, "Choose folder");
  await expect(text(page, "Automatic backup has stopped")).toHaveCount(0);
  await expect.poll(() => soundsInFolder(page).catch(() => [])).toEqual(["default"]);

  await page.addInitScript(ASK_AGAIN);
  await page.goto("/");
  await press(page, "Allow access");
  await expect(button(page, "Allow access")).toBeHidden();
});

test("a change of folder that cannot be saved leaves the old folder in use", async ({ page }) => {
  await page.evaluate(`
    window.showDirectoryPicker = async () =>
      (await navigator.storage.getDirectory()).getDirectoryHandle("Other", { create: true });
    Storage.prototype.setItem = () => { throw new DOMException("", "QuotaExceededError"); };
    null`);
  await press(page, "Change folder");
  await expect(dialog(page)).toContainText("The folder was not chosen");
  await page.reload();
  await changeSound(page, "Bell");
  await page.clock.runFor(45_000);
  await expectUpToDate(page);
  expect(await soundsInFolder(page)).toEqual(["bell"]);
});

test("two tabs write one backup for one change", async ({ page, context }) => {
  const other = await context.newPage();
  await other.goto("/");
  await openTab(other, "Settings");
  await changeSound(page, "Bell");
  await page.clock.runFor(45_000);
  await Promise.all([page, other].map(expectUpToDate));
  expect(await soundsInFolder(page)).toEqual(["bell"]);
});

test("a tap outside “Did you keep the backup?” is no answer", async ({ page }) => {
  await press(page, "Create backup");
  await button(page, "Yes, it is saved").click({ trial: true });
  await page.mouse.click(3, 3);
  await page.keyboard.press("Escape");
  await press(page, "Yes, it is saved");
  await expect(text(page, "Backup saved")).toBeVisible();
});
