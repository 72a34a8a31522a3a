import { expect, type Page } from "@playwright/test";

import { findAccessProblems } from "./support/access";
import { moveTo, tap } from "./support/clock";
import { button, choose, dialog, fill, openTab, PANDA, text } from "./support/steps";
import { test } from "./support/test";

/** These are the only dates that the owner ever types. */
const JOBS: [type: string, fields: Record<string, string>][] = [
  ["Insurance", { "Due date": "2027-06-05" }],
  ["Insurance", { "Due date": "2028-01-15" }],
  ["Inspection", { Title: "mot", "Due date": "2028-03-20" }],
  ["Maintenance", { Title: "Oil change", "Due date": "2027-03-01", "Mileage threshold": "47000" }],
  ["Custom", { Title: "Driving licence", "Due date": "2030-02-20" }],
];

const row = (title: string) => new RegExp(`^${title} .*AB123CD`);

async function complete(page: Page, day: string, title: string, fields = {}) {
  await moveTo(page, day);
  await tap(page, `Done: ${title}, AB123CD`);
  await fill(page, fields);
  await tap(page, "Confirm");
}

/** The dialog must lead with exactly these dates. */
async function renew(page: Page, offered: string[], chosen = offered[0]) {
  await expect(button(page, /^Renew for/)).toHaveText(
    offered.map((day) => new RegExp(`^Renew for ${day}`)),
  );
  await expect(dialog(page).getByRole("button").first()).toContainText("Renew for");
  await tap(page, new RegExp(`^Renew for ${chosen}`));
  await expect(text(page, `Renewed for ${chosen}`)).toBeVisible();
}

async function openPanda(page: Page) {
  await openTab(page, "Vehicles");
  await tap(page, /AB123CD/);
}

async function backToDashboard(page: Page) {
  await tap(page, "Back");
  await openTab(page, "Dashboard");
}

test.use({ viewport: { width: 390, height: 1600 } });

test("three years with two policies, an early test, a lapse, a mistyped reading and a sale", async ({
  page,
}) => {
  test.slow();
  await page.goto("/vehicle/edit");
  await fill(page, PANDA);
  await tap(page, "Save");
  for (const [type, fields] of JOBS) {
    await tap(page, "Add deadline");
    await choose(page, type);
    await fill(page, fields);
    await tap(page, "Save");
  }
  await backToDashboard(page);

  await complete(page, "2027-02-25", "Oil change", { Odometer: "64200" });
  await renew(page, ["25 Feb 2028"]);
  await moveTo(page, "2027-03-10");
  await openPanda(page);
  await tap(page, "Update mileage");
  await fill(page, { Mileage: "46500" });
  await tap(page, "Save");
  await expect(text(page, /“Oil change” was completed at 64,200 km.*79,200 km/)).toBeVisible();
  await tap(page, "Correct that job's reading");
  await fill(page, { "Odometer at completion": "46200" });
  expect(await findAccessProblems(page, "correction")).toEqual([]);
  await tap(page, "Save");
  await expect(button(page, row("Oil change"))).toContainText("14,700 km to go");
  await backToDashboard(page);

  await complete(page, "2027-06-01", "Insurance");
  await expect(button(page, /^Already entered.*15 Jan 2028/)).toBeVisible();
  await renew(page, ["5 Jun 2028"]);
  await complete(page, "2028-01-10", "Insurance");
  await renew(page, ["15 Jan 2029"]);
  await complete(page, "2028-01-25", "mot");
  await renew(page, ["24 Jan 2029", "20 Mar 2029"]);
  await complete(page, "2028-02-20", "Oil change", { Odometer: "55000" });
  await renew(page, ["20 Feb 2029"]);
  await complete(page, "2028-07-03", "Insurance");
  await renew(page, ["5 Jun 2029", "2 Jul 2029"], "2 Jul 2029");
  await complete(page, "2029-01-12", "Insurance");
  await renew(page, ["15 Jan 2030"]);
  await complete(page, "2029-01-20", "mot");
  await renew(page, ["24 Jan 2030"]);
  await complete(page, "2029-02-22", "Oil change", { Odometer: "64000" });
  await renew(page, ["22 Feb 2030"]);
  await complete(page, "2029-07-01", "Insurance");
  await renew(page, ["2 Jul 2030"]);
  await expect(text(page, /^No next date/)).toHaveCount(0);

  await moveTo(page, "2030-01-06");
  await openPanda(page);
  await tap(page, "Mark as sold");
  await expect(dialog(page).getByText(/, due /)).toHaveText([
    "Insurance, due 15 Jan 2030",
    "mot, due 24 Jan 2030",
    "Oil change, due 22 Feb 2030",
    "Insurance, due 2 Jul 2030",
  ]);
  await expect(page.getByRole("checkbox", { name: /^Driving licence/ })).toBeChecked();
  expect(await findAccessProblems(page, "sale")).toEqual([]);
  await tap(page, "Mark as sold");
  await backToDashboard(page);
  await expect(button(page, /^Done: /)).toHaveAccessibleName("Done: Driving licence, AB123CD");
  await tap(page, "Reminders");
  await expect(text(page, /Driving licence/).first()).toBeVisible();
  await expect(text(page, /Insurance/)).toHaveCount(0);
});
