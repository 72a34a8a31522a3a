import { expect } from "@playwright/test";

import { findAccessProblems } from "./support/access";
import {
  addDeadline,
  button,
  dialog,
  fill,
  openTab,
  PANDA,
  pickFiles,
  press,
  text,
} from "./support/steps";
import { shownNotifications, test } from "./support/test";

const NOTES = "VIN ZFA31200003456789\nTyres <b>175/65 R14</b>";

test("a nickname names the vehicle, and comes back from a backup with its notes", async ({
  page,
}) => {
  await page.goto("/");
  await press(page, "Add vehicle");
  await fill(page, { ...PANDA, Nickname: " Blue one ", Notes: NOTES });
  await press(page, "Save");
  await addDeadline(page, "Insurance", "2027-01-08");
  await page.goto("/settings");
  const downloading = page.waitForEvent("download");
  await press(page, "Create backup");
  const archive = await (await downloading).path();
  await press(page, "Yes, it is saved");
  await openTab(page, "Vehicles");
  for (const step of [/AB123CD · Blue one/, "Edit", "Delete", "Delete vehicle"])
    await press(page, step);
  await pickFiles(page, "Restore backup", archive);
  await press(page, "Restore");
  await press(page, "Done");

  await press(page, /AB123CD · Blue one/);
  await expect(text(page, NOTES)).toHaveCSS("user-select", "text");
  expect(await findAccessProblems(page, "vehicle with notes")).toEqual([]);
  await page.clock.fastForward("23:00:00");
  await expect
    .poll(() => shownNotifications(page))
    .toEqual(["Insurance due in 1 day · AB123CD · Blue one"]);
  expect(await page.evaluate("shownNotifications[0].body")).not.toContain("VIN");
  await page.goto("/");
  await press(page, /^Filter by vehicle/);
  await expect(page.getByRole("radio", { name: /AB123CD · Blue one/ })).toBeVisible();
});

test("device settings that cannot be read are reported, and reset only when asked", async ({
  page,
}) => {
  await page.goto("/");
  await press(page, "Add vehicle");
  await fill(page, PANDA);
  await press(page, "Save");
  await button(page, "Add deadline").waitFor();
  await page.evaluate(`localStorage.setItem("vehicle-deadlines/device", "{")`);
  await page.goto("/");
  await expect(text(page, "This device's backup settings cannot be read")).toBeVisible();
  await press(page, "Try again");
  await expect(dialog(page)).toContainText("They still cannot be read");
  await press(page, "Reset");
  await expect(text(page, "This device's backup settings cannot be read")).toBeHidden();
});
