import { expect, type Page } from "@playwright/test";

import { familyHousehold } from "@tests/support/households";

import { FOLDER_PICKER } from "./support/folder-picker";
import { seed } from "./support/site";
import { press, text } from "./support/steps";
import { test } from "./support/test";

const countScreens = (page: Page) =>
  page
    .locator("[tabindex='0']", { has: text(page, "Last backup") })
    .evaluate(({ scrollHeight, clientHeight }) => scrollHeight / clientHeight);

test("Settings fits two screens, with and without a backup folder", async ({ page }) => {
  await page.addInitScript(FOLDER_PICKER);
  await seed(page, familyHousehold());
  await page.goto("/settings");
  await expect(text(page, "Choose folder")).toBeVisible();
  const withoutFolder = await countScreens(page);

  await press(page, "Choose folder");
  await expect(text(page, "Up to date")).toBeVisible();
  await expect(text(page, /^A folder on this device is lost with it/)).toBeVisible();
  expect([withoutFolder, await countScreens(page)].map(Math.ceil)).toEqual([2, 2]);
});
