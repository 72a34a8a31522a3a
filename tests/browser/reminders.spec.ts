import { expect } from "@playwright/test";

import { dueIn, householdWith } from "@tests/support/households";
import { TODAY } from "@tests/support/now";
import { sampleVehicle } from "@tests/support/samples";

import { findAccessProblems } from "./support/access";
import { seed } from "./support/site";
import { fill, press, text } from "./support/steps";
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

test("an old reading's reminder opens the field, and passing the threshold brings another", async ({
  page,
}) => {
  const car = sampleVehicle({ nickname: "Nonna", readings: [{ day: TODAY, km: 45_000 }] });
  await seed(
    page,
    householdWith([car], [dueIn(car, "maintenance", 300, { mileageThresholdKm: 50_000 })]),
  );
  await page.goto("/reminders");
  await expect(text(page, "5 reminders scheduled")).toBeVisible();
  await page.clock.setSystemTime("2027-04-06T07:00:00Z");
  await page.clock.runFor(31_000);
  expect(await shownNotifications(page)).toEqual(["Check the odometer · AB123CD · Nonna"]);
  await page.evaluate("shownNotifications[0].onclick()");
  await fill(page, { Mileage: "55,500" });
  await press(page, "Save");
  await expect(text(page, "5,500 km over")).toBeVisible();
  await press(page, "Back");
  await expect(text(page, "7 Apr 2027, 09:00 · Mileage reached")).toBeVisible();
  await page.clock.setSystemTime("2027-04-07T07:00:00Z");
  await page.clock.runFor(31_000);
  expect((await shownNotifications(page)).slice(1)).toEqual([
    "Maintenance: mileage reached · AB123CD · Nonna",
  ]);
});

test("a job found with no next date three weeks ahead is asked about once", async ({ page }) => {
  const done = { dueDate: "2026-01-27", completedAt: "2026-01-27" };
  const job = dueIn(panda, "insurance", 0, { ...done, updatedAt: "2026-01-27T10:00:00.000Z" });
  await seed(page, householdWith([panda], [job]));
  await page.goto("/reminders");
  await expect(text(page, "20 Jan 2027, 09:00 · No next date")).toBeVisible();
  await page.clock.setSystemTime("2027-01-20T07:59:50Z");
  await page.clock.runFor(61_000);
  expect(await shownNotifications(page)).toEqual(["Insurance has no next date · AB123CD"]);
  await expect(text(page, "0 reminders scheduled")).toBeVisible();
  await page.reload();
  await expect(text(page, "0 reminders scheduled")).toBeVisible();
});
