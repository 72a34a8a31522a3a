import { expect, type Page } from "@playwright/test";

import { familyHousehold } from "@tests/support/households";

import { findAccessProblems } from "./support/access";
import { seed, storedHousehold } from "./support/site";
import { button, choose, dialog, openTab, pickFiles, press, text } from "./support/steps";
import { storedFiles, test } from "./support/test";

const family = familyHousehold();
const VEHICLE = `/vehicle?id=${family.vehicles[0].id}`;
const DEADLINE = `/deadline?id=${family.deadlines[1].id}`;

async function pressAll(page: Page, names: (string | RegExp)[]) {
  for (const name of names) await press(page, name);
}

test.beforeEach(async ({ page, uploads }) => {
  await seed(page, family);
  await page.goto(VEHICLE);
  await pickFiles(page, "Choose file", uploads.pdf);
  await expect(button(page, /policy\.pdf/)).toBeVisible();
});

test("each of the seven actions can be undone", async ({ page, uploads }) => {
  async function expectUndone(names: (string | RegExp)[]) {
    const before = await storedHousehold(page);
    await pressAll(page, names);
    await button(page, "Undo").click({ trial: true });
    expect(await storedHousehold(page)).not.toEqual(before);
    expect(await findAccessProblems(page, `Undo after ${names.at(-1)}`)).toEqual([]);
    await press(page, "Undo");
    await expect(button(page, "Undo")).toBeHidden();
    await expect(dialog(page)).toBeHidden();
    expect(await storedHousehold(page)).toEqual(before);
  }

  await expectUndone([/policy\.pdf/, "Delete", "Delete document"]);
  await expectUndone(["Mark as sold", "Mark as sold"]);
  await expectUndone(["Edit", "Delete", "Delete vehicle"]);
  await page.goto(DEADLINE);
  await expectUndone(["Mark completed", "Confirm"]);
  await expectUndone(["Mark completed", "Confirm", /^Renew for/]);
  await page.goto(DEADLINE);
  await expectUndone([/^Delete/, "Delete deadline"]);
  await page.goto(DEADLINE);
  await pressAll(page, ["Mark completed", "Confirm", "Not now"]);
  await page.goto("/");
  await expectUndone(["Not needed"]);
  expect(await storedFiles(page)).toEqual([uploads.pdf.buffer.toString("base64")]);
});

test("a deleted document's file goes when the offer ends", async ({ page }) => {
  await pressAll(page, [/policy\.pdf/, "Delete", "Delete document"]);
  await expect(text(page, "Document deleted")).toBeVisible();
  expect(await storedFiles(page)).toHaveLength(1);
  await page.clock.runFor(10_000);
  await expect(button(page, "Undo")).toBeHidden();
  await expect.poll(() => storedFiles(page)).toEqual([]);
});

test("Undo keeps what another tab did meanwhile, and that tab's launch sweeps no file", async ({
  page,
  context,
}) => {
  const [before, files] = [await storedHousehold(page), await storedFiles(page)];
  await pressAll(page, ["Edit", "Delete", "Delete vehicle"]);
  // The offer waits while a sheet is open.
  await press(page, /^Filter by vehicle/);
  const other = await context.newPage();
  await other.goto("/settings");
  await choose(other, "Bell");
  await expect(other.getByRole("radio", { name: "Bell" })).toBeChecked();
  await press(page, "Undo");
  await openTab(other, "Vehicles");
  await expect(button(other, /Fiat Panda/)).toBeVisible();
  const settings = { ...before.settings, defaultSound: "bell" };
  expect(await storedHousehold(page)).toEqual({ ...before, settings });
  expect(await storedFiles(page)).toEqual(files);
});
