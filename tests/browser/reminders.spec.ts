import { expect } from "@playwright/test";

import { dueIn, householdWith } from "@tests/support/households";
import { sampleVehicle } from "@tests/support/samples";

import { findAccessProblems } from "./support/access";
import { seed } from "./support/site";
import { press, text } from "./support/steps";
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

test("a snoozed reminder arrives on its day, after a reload too", async ({ page }) => {
  const overdue = dueIn(panda, "road_tax", -2);
  await seed(page, householdWith([panda], [overdue]));
  await page.goto(`/deadline?id=${overdue.id}`);
  await press(page, "Remind me…");
  expect(await findAccessProblems(page, "snooze")).toEqual([]);
  await press(page, "Tomorrow");
  await expect(text(page, "Next reminder 7 Jan 2027, 09:00")).toBeVisible();
  await page.reload();
  await press(page, /^Next reminder/);
  await expect(text(page, "Scheduled")).toHaveCount(1);
  expect(await findAccessProblems(page, "reminder times")).toEqual([]);
  await page.clock.pauseAt("2027-01-07T07:59:00Z");
  await page.clock.runFor(61_000);
  expect(await shownNotifications(page)).toEqual(["Road tax 3 days overdue · AB123CD"]);
});
