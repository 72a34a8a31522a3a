import { expect, type Page } from "@playwright/test";

import { familyHousehold } from "@tests/support/households";
import { unzip } from "@tests/support/unzip";

import { findAccessProblems } from "./support/access";
import { seed } from "./support/site";
import { button, choose, dialog, openTab, pickFiles, press, text } from "./support/steps";
import { test } from "./support/test";

// The picker is the browser's own window. The handle that it gives here is a real one.
const PICKER = `
  window.getBackupFolder = async (create) =>
    (await navigator.storage.getDirectory()).getDirectoryHandle("Backups", { create });
  window.showDirectoryPicker = () => getBackupFolder(true);`;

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
  await context.addInitScript(PICKER);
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

test("a lost folder and a withdrawn permission show on the dashboard", async ({ page }) => {
  await page.evaluate(
    `navigator.storage.getDirectory().then((root) => root.removeEntry("Backups", { recursive: true }))`,
  );
  await page.goto("/");
  await expect(text(page, "Automatic backup has stopped")).toBeVisible();
  await press(page, "Choose folder");
  await expect(text(page, "Automatic backup has stopped")).toBeHidden();
  await expect.poll(() => soundsInFolder(page).catch(() => [])).toEqual(["default"]);

  await page.addInitScript(ASK_AGAIN);
  await page.goto("/");
  await press(page, "Allow access");
  await expect(button(page, "Allow access")).toBeHidden();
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
