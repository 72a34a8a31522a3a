import { readFileSync } from "node:fs";

import { expect, type Page } from "@playwright/test";

import { RECORDS_KEY } from "@/storage/stored-value";
import { familyHousehold } from "@tests/support/households";
import { unzip } from "@tests/support/unzip";

import { findAccessProblems } from "./support/access";
import { seed } from "./support/site";
import { button, dialog, openTab, pickFiles, press, text } from "./support/steps";
import { test } from "./support/test";

/** Damages the stored value and deletes its spare copies, while the app is closed. */
async function loseRecords(page: Page) {
  await page.goto("/metadata.json");
  await page.evaluate(async (key) => {
    localStorage.setItem(key, "{");
    const opening = indexedDB.open("vehicle-deadlines-documents");
    await new Promise((resolve) => (opening.onsuccess = resolve));
    const transaction = opening.result.transaction("files", "readwrite");
    transaction.objectStore("files").delete(IDBKeyRange.bound("spare/", "spare0"));
    await new Promise((resolve) => (transaction.oncomplete = resolve));
  }, RECORDS_KEY);
}

test("files whose records are lost can be saved as a zip", async ({ page, uploads }) => {
  const family = familyHousehold();
  await seed(page, family);
  await page.goto(`/vehicle?id=${family.vehicles[0].id}`);
  await pickFiles(page, "Choose file", uploads.pdf);
  await expect(button(page, /policy\.pdf/)).toBeVisible();
  await loseRecords(page);

  await page.goto("/");
  await press(page, "Start empty");
  await dialog(page).getByRole("button", { name: "Start empty" }).click();
  await openTab(page, "Settings");
  await press(page, /^Earlier data/);
  await expect(text(page, "Files without records")).toBeVisible();
  expect(await findAccessProblems(page, "files without records")).toEqual([]);
  const downloading = page.waitForEvent("download");
  await press(page, /^Save as zip/);
  const files = await unzip(readFileSync(await (await downloading).path()));
  expect(Object.values(files)).toEqual([uploads.pdf.buffer]);
});
