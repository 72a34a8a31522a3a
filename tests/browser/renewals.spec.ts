import { expect, type Page } from "@playwright/test";

import { formatDay } from "@/domain/calendar";
import { householdWith } from "@tests/support/households";
import { sampleDeadline, sampleVehicle } from "@tests/support/samples";

import { doubleTextSize, findAccessProblems, findOverflow } from "./support/access";
import { moveTo, tap } from "./support/clock";
import { seed } from "./support/site";
import {
  button,
  choose,
  field,
  fill,
  openTab,
  PANDA,
  pickFiles,
  press,
  text,
} from "./support/steps";
import { test } from "./support/test";

/** Each job's rule is set once, on its first form. */
const JOBS: [type: string, suggestion: string | null, dueDate: string][] = [
  ["Insurance", null, "2027-08-31"],
  ["Road tax", "Bollo", "2027-02-28"],
  ["Inspection", "Revisione", "2027-12-31"],
  ["Tyres", "Summer tyres", "2027-04-15"],
  ["Tyres", "Winter tyres", "2027-11-15"],
  ["Maintenance", "Oil change", "2027-09-01"],
];

/** The day it is done, the job, the date that must be proposed, and the odometer if it is read. */
const YEARS: [day: string, title: string, next: string, odometer?: number][] = [
  ["2027-02-20", "Bollo", "2028-02-29"],
  ["2027-04-10", "Summer tyres", "2028-04-15", 52_000],
  ["2027-08-02", "Oil change", "2028-08-02", 60_200],
  ["2027-08-25", "Insurance", "2028-02-29"],
  ["2027-11-02", "Revisione", "2029-11-30"],
  ["2027-11-20", "Winter tyres", "2028-11-15"],
  ["2028-02-21", "Bollo", "2029-02-28"],
  ["2028-03-03", "Insurance", "2028-08-31"],
  ["2028-04-12", "Summer tyres", "2029-04-15"],
  ["2028-04-20", "Oil change", "2029-04-20", 75_000],
  ["2028-08-30", "Insurance", "2029-02-28"],
  ["2028-11-10", "Winter tyres", "2029-11-15"],
  ["2029-01-15", "Oil change", "2030-01-15", 90_500],
  ["2029-02-26", "Insurance", "2029-08-31"],
  ["2029-03-02", "Bollo", "2030-02-28"],
  ["2029-04-15", "Summer tyres", "2030-04-15"],
  ["2029-08-31", "Insurance", "2030-02-28"],
  ["2029-10-08", "Revisione", "2031-10-31"],
  ["2029-11-12", "Winter tyres", "2030-11-15"],
];

async function openPanda(page: Page) {
  await openTab(page, "Vehicles");
  await tap(page, /AB123CD/);
}

test.describe("in Italy", () => {
  test.use({ locale: "it-IT", viewport: { width: 390, height: 1600 } });

  test("three years of renewals need no date corrected, and a sale ends them", async ({ page }) => {
    test.slow();
    await page.goto("/vehicle/edit");
    await fill(page, PANDA);
    await tap(page, "Save");
    for (const [type, suggestion, dueDate] of JOBS) {
      await tap(page, "Add deadline");
      await choose(page, type);
      if (suggestion) await tap(page, suggestion);
      else {
        await tap(page, "Repeats every 12 months");
        await fill(page, { "Months between": "6" });
      }
      await fill(page, { "Due date": dueDate });
      if (type === "Maintenance") await fill(page, { "Mileage threshold": "60000" });
      await tap(page, "Save");
    }
    await tap(page, "Back");
    await openTab(page, "Dashboard");

    for (const [day, title, next, odometer] of YEARS) {
      await moveTo(page, day);
      if (day === "2027-08-02") {
        await expect(text(page, "Check the odometer for Oil change · AB123CD")).toBeVisible();
      }
      await tap(page, new RegExp(`^${title} .*AB123CD`));
      await tap(page, "Mark completed");
      await expect(field(page, "Completion date")).toHaveValue(day);
      if (odometer) await fill(page, { Odometer: String(odometer) });
      await tap(page, "Confirm");
      await tap(page, `Renew for ${formatDay(next)}`);
    }
    await expect(text(page, /^No next date/)).toHaveCount(0);
    await tap(page, /^Oil change .*AB123CD/);
    await expect(text(page, "105.500 km")).toBeVisible();
    await tap(page, "Back");

    await moveTo(page, "2030-01-06");
    await openPanda(page);
    await tap(page, "Mark as sold");
    await tap(page, "Mark as sold");
    await tap(page, "History of this vehicle");
    await expect(button(page, /^Revisione Done/).first()).toBeVisible();
    await openTab(page, "Dashboard");
    await expect(button(page, /AB123CD/)).toHaveCount(0);
    await page.goto("/reminders");
    await expect(text(page, /^(No|0) reminders/).first()).toBeVisible();
  });
});

for (const colorScheme of ["light", "dark"] as const) {
  test(`completing and renewing are accessible with large text, in ${colorScheme}`, async ({
    page,
    uploads,
  }) => {
    const mini = sampleVehicle({ distanceUnit: "mi" });
    const oil = sampleDeadline(mini.id, {
      type: "maintenance",
      title: "Oil change",
      mileageThresholdKm: 48_280,
      repeat: { months: 12, from: "done", km: 16_093 },
    });
    const problems: string[] = [];
    async function check(name: string) {
      problems.push(...(await findAccessProblems(page, name)), ...(await findOverflow(page, name)));
    }
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width: 360, height: 640 });
    await seed(page, householdWith([mini], [oil]));
    await doubleTextSize(page);

    await page.goto(`/deadline?id=${oil.id}&action=complete`);
    await fill(page, { "Amount paid": "89,90", Odometer: "30,001" });
    await pickFiles(page, "Choose file", uploads.pdf);
    await text(page, "policy.pdf").waitFor();
    await check("completion");
    await press(page, "Confirm");
    await button(page, "Renew for 6 Jan 2028").waitFor();
    await check("offer");
    await press(page, "Prepare next");
    await expect(field(page, "Mileage threshold")).toHaveValue("40001");
    await expect(field(page, "Amount")).toHaveValue("89.90");
    await press(page, /^Repeats every 12 months or 10,000 mi/);
    await check("next deadline");
    await press(page, "Back");
    await press(page, "Discard");
    await expect(page).toHaveURL(`/deadline?id=${oil.id}`);
    expect(problems).toEqual([]);
  });
}
