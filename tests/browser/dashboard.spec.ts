import { expect, type Page } from "@playwright/test";

import { DISCLAIMER } from "@/registry/disclaimer";
import {
  dueIn,
  familyHousehold,
  generatedHousehold,
  householdWith,
  quietHousehold,
} from "@tests/support/households";
import { TODAY } from "@tests/support/now";
import { sampleVehicle } from "@tests/support/samples";

import { doubleTextSize, findAccessProblems, findOverflow } from "./support/access";
import { seed } from "./support/site";
import { button, choose, openTab, press, text } from "./support/steps";
import { test } from "./support/test";

const SMALL = { width: 360, height: 640 };
const vans = () => generatedHousehold({ seed: 3, vehicles: 12, deadlines: 120, attachments: 30 });

function fleetDueToday() {
  const fleet = Array.from({ length: 12 }, (_, index) =>
    sampleVehicle({ plate: `WM${71 + index}VAN`, nickname: "Refrigerated long wheelbase" }),
  );
  return householdWith(
    fleet,
    fleet.map((van) => dueIn(van, "insurance", 0, { amount: 1284.5 })),
  );
}

const firstRow = (page: Page) => button(page, /(days? (left|overdue)|Due today)/).first();

/** Text that is cut off with an ellipsis. */
const findClippedText = (page: Page, selector: string) =>
  page
    .locator(`${selector} div[dir=auto]`)
    .filter({ visible: true })
    .evaluateAll((texts) =>
      texts
        .filter((each) => each.scrollWidth > each.clientWidth)
        .map(({ textContent }) => textContent),
    );

test.describe("on a 360 by 640 screen, the first row shows without scrolling", () => {
  test.use({ viewport: SMALL });

  for (const [name, household] of Object.entries({ quietHousehold, familyHousehold })) {
    test(`under the year's bars, for ${name}`, async ({ page }) => {
      await seed(page, household());
      await page.goto("/");
      await expect(firstRow(page)).toBeInViewport({ ratio: 1 });
      await press(page, "Dismiss the checklist");
      await press(page, "Dismiss");
      await expect(button(page, /^December 2027/)).toBeInViewport({ ratio: 1 });
      await expect(firstRow(page)).toBeInViewport({ ratio: 1 });
    });
  }

  test("under a large card that speaks for twelve vans", async ({ page }) => {
    await seed(page, fleetDueToday());
    await page.goto("/");
    await press(page, "Dismiss the checklist");
    await press(page, "Dismiss");
    await expect(button(page, "Dismiss")).toHaveCount(0);
    await expect(button(page, /^Insurance.*WM71VAN/)).toBeInViewport({ ratio: 1 });
  });

  test.describe("with reminders off", () => {
    test.use({ permissions: [] });

    test("for a fleet with nicknames, a notice and a job due by mileage", async ({ page }) => {
      const { vehicles, deadlines } = fleetDueToday();
      const service = dueIn(vehicles[0], "maintenance", 200, { mileageThresholdKm: 40_000 });
      const ended = dueIn(vehicles[1], "tyres", -9, { completedAt: TODAY });
      await seed(page, householdWith(vehicles, [...deadlines, service, ended]));
      await page.goto("/");
      await expect(text(page, "12 deadlines due today")).toBeVisible();
      await expect(text(page, "Reminders are off")).toBeVisible();
      await expect(button(page, /^Maintenance.*5,000 km over/)).toBeInViewport({ ratio: 1 });
    });

    test("whatever else wants room", async ({ page }) => {
      const family = familyHousehold();
      const ended = dueIn(family.vehicles[1], "tyres", -9, { completedAt: TODAY });
      await seed(page, { ...family, deadlines: [...family.deadlines, ended] });
      await page.goto("/");
      await expect(text(page, /^No next date/)).toBeVisible();
      await expect(firstRow(page)).toBeInViewport({ ratio: 1 });
      await press(page, /^Filter by vehicle/);
      await choose(page, /^AB123CD/);
      await expect(text(page, "1 overdue on other vehicles")).toBeVisible();
      await expect(firstRow(page)).toBeInViewport({ ratio: 1 });
    });
  });
});

for (const colorScheme of ["light", "dark"] as const) {
  test(`twelve vans and their months are accessible in the ${colorScheme} scheme`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width: 360, height: 844 });
    await seed(page, vans());
    await page.goto("/");
    await expect(button(page, /^March 2027/)).toBeVisible();
    const findings = await findAccessProblems(page, "dashboard");
    await press(page, /^March 2027/);
    await expect(page.getByRole("heading", { name: "March 2027" })).toBeVisible();
    expect([...findings, ...(await findAccessProblems(page, "month"))]).toEqual([]);
  });
}

test("at 200%, neither the month bars nor History's filters are cut off", async ({ page }) => {
  await page.setViewportSize(SMALL);
  await doubleTextSize(page);
  await seed(page, vans());
  await page.goto("/month");
  await expect(button(page, /^December 2027/)).toBeVisible();
  expect(await findOverflow(page, "month")).toEqual([]);
  expect(await findClippedText(page, "[data-testid=month-bar]")).toEqual([]);
  await press(page, "Back");
  await openTab(page, "History");
  for (const label of ["All vehicles", "All types"]) {
    const shown = button(page, new RegExp(`: ${label}$`)).getByText(label);
    await expect(shown).toBeInViewport({ ratio: 1 });
    // One line, at the largest size that a header's text takes.
    expect((await shown.boundingBox()).height).toBe(28);
  }
  expect(await findClippedText(page, "[aria-label^='Filter by']")).toEqual([]);
});

test("the last of 500 vehicles can be reached in the filter, and the list returns to its top", async ({
  page,
}) => {
  await seed(page, generatedHousehold({ seed: 1, vehicles: 500, deadlines: 1_500, completed: 0 }));
  await page.goto("/");
  await text(page, DISCLAIMER).scrollIntoViewIfNeeded();
  await expect(button(page, /^Needs attention/)).not.toBeInViewport();
  await press(page, /^Filter by vehicle/);
  await expect(button(page, "Close")).toBeInViewport({ ratio: 1 });
  expect(await page.getByRole("radio").count()).toBeLessThan(60);
  await expect(async () => {
    await page.getByRole("radiogroup").evaluate((list) => (list.scrollTop = list.scrollHeight));
    expect(await page.getByRole("radio", { name: /^VN599XA/ }).count()).toBe(1);
  }).toPass({ intervals: [50] });
  await choose(page, /^VN599XA/);
  await expect(button(page, /^(Next deadline|Needs attention).*VN599XA/)).toBeInViewport();
});

test.describe("in an American browser", () => {
  test.use({ locale: "en-US" });

  test("times have 12 hours", async ({ page }) => {
    await seed(page, quietHousehold());
    await page.goto("/");
    await expect(text(page, /^Reminder 16 Mar 2027, 9:00\sAM$/)).toBeVisible();
  });
});

test("the totals count expected repeats, and a month's opens its deadline", async ({ page }) => {
  const car = sampleVehicle();
  const job = (dueDate: string, months: number, amount: number) =>
    dueIn(car, "insurance", 0, { dueDate, amount, repeat: { months, from: "due" } });
  await seed(page, householdWith([car], [job("2027-06-15", 1, 80), job("2027-06-30", 6, 110)]));
  await page.clock.setSystemTime("2027-06-01T10:00:00Z");
  await page.goto("/");
  await expect(text(page, "350.00")).toBeVisible();
  await expect(text(page, "14 deadlines · 1,180.00")).toBeVisible();
  await press(page, "December 2027: 2 deadlines · 190.00");
  await press(page, /Expected.*30 Dec 2027/);
  await expect(text(page, "every 6 months")).toBeVisible();
});
