import { expect } from "@playwright/test";

import { dueIn, householdWith } from "@tests/support/households";
import { sampleVehicle } from "@tests/support/samples";

import { seed } from "./support/site";
import { text } from "./support/steps";
import { shownNotifications, test } from "./support/test";

const panda = sampleVehicle();

test("a reminder years away neither overflows a timer nor comes early", async ({ page }) => {
  await seed(
    page,
    householdWith([panda], [dueIn(panda, "inspection", 900, { reminderOffsetsDays: [0] })]),
  );
  await page.goto("/reminders");
  await expect(text(page, "1 reminder scheduled")).toBeVisible();
  await page.clock.pauseAt("2029-06-24T06:59:00Z");
  expect(await shownNotifications(page)).toEqual([]);
  await page.clock.runFor(61_000);
  expect(await shownNotifications(page)).toEqual(["Inspection due today · AB123CD"]);
});
