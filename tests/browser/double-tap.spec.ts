import { expect, type Locator, type Page } from "@playwright/test";

import { dueIn, householdWith } from "@tests/support/households";
import { TODAY } from "@tests/support/now";
import { sampleVehicle } from "@tests/support/samples";

import { seed, storedHousehold } from "./support/site";
import { button, dialog, field, pickFiles, press, text } from "./support/steps";
import { test } from "./support/test";

const panda = sampleVehicle();
const insurance = dueIn(panda, "insurance", 9);

/** A bare tap, which does not wait for the target to take it. */
async function tapAt(page: Page, target: Locator) {
  await target.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await target.boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2);
}

/** Taps one control, and 150 ms later by the page's clock whatever is worst to hit next. */
async function doubleTap(page: Page, first: Locator, second: Locator) {
  await first.click({ trial: true });
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5_000);
  await tapAt(page, first);
  await page.clock.runFor(150);
  await tapAt(page, second);
  await page.clock.resume();
  await page.clock.runFor(1_000);
}

test("a second tap confirms no dialog", async ({ page }) => {
  await seed(page, householdWith([panda], [insurance]));
  await page.goto(`/deadline?id=${insurance.id}`);
  await doubleTap(page, button(page, "Mark completed"), button(page, "Confirm"));
  await expect(field(page, "Completion date")).toBeVisible();
  await press(page, "Cancel");

  await page.goto("/settings");
  await pickFiles(page, "Restore backup", "tests/fixtures/backups/plain.zip");
  await press(page, "Replace my data");
  await press(page, "Done");
  await press(page, /^Earlier data/);
  await doubleTap(page, button(page, /^Discard AB123CD/), button(page, "Discard for good"));
  await expect(dialog(page)).toContainText("Discard this data?");
});

test("a second tap changes nothing on the screen that the first one opened", async ({ page }) => {
  const done = dueIn(panda, "insurance", -9, { completedAt: TODAY });
  await seed(page, householdWith([panda], [done]));
  await page.goto(`/deadline?id=${done.id}`);
  const chip = (name: string) => page.getByRole("radio", { name, exact: true });
  await doubleTap(page, button(page, "Prepare next"), chip("Road tax"));
  await expect(chip("Insurance")).toBeChecked();

  // Chips themselves follow each other at once.
  await doubleTap(page, chip("Custom"), chip("Insurance"));
  await expect(chip("Insurance")).toBeChecked();

  await doubleTap(page, button(page, "Save"), button(page, "Add deadline"));
  await expect(page).not.toHaveURL(/edit/);
});

test("a second tap answers no second notice", async ({ page }) => {
  const ended = (["insurance", "tyres"] as const).map((type) =>
    dueIn(panda, type, -5, { completedAt: TODAY }),
  );
  await seed(page, householdWith([panda], ended));
  await page.goto("/");
  const notNeeded = button(page, "Not needed").first();
  await doubleTap(page, notNeeded, notNeeded);
  await expect(text(page, /^No next date for/)).toHaveCount(1);
});

test("a second tap removes no second attachment, and the first can be undone", async ({
  page,
  uploads,
}) => {
  await seed(page, householdWith([panda], [insurance]));
  await page.goto(`/deadline?id=${insurance.id}`);
  await press(page, "Edit");
  await pickFiles(page, "Choose file", [uploads.pdf, uploads.photo]);
  await press(page, "Save");
  await press(page, "Edit");
  await doubleTap(page, button(page, "Remove policy.pdf"), button(page, "Remove panda.jpg"));
  await expect(text(page, "Removed")).toHaveCount(1);
  await press(page, "Undo removing policy.pdf");
  await press(page, "Remove panda.jpg");
  await press(page, "Save");
  await expect(button(page, /^Open .*\.(pdf|jpg)$/)).toHaveText([/policy\.pdf/]);
});

test("a second tap on Undo leaves the step before it alone", async ({ page }) => {
  const done = [-9, -19].map((days) => dueIn(panda, "insurance", days, { completedAt: TODAY }));
  await seed(page, householdWith([panda], done));
  await page.goto("/");
  const countDeclined = async () =>
    (await storedHousehold(page)).deadlines.filter(({ nextNotNeeded }) => nextNotNeeded).length;
  await press(page, "Not needed");
  await press(page, "Not needed");
  await expect.poll(countDeclined).toBe(2);
  await doubleTap(page, button(page, "Undo"), button(page, "Undo"));
  expect(await countDeclined()).toBe(1);
});
