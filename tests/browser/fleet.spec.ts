import { expect } from "@playwright/test";

import { dueIn, householdWith } from "@tests/support/households";
import { sampleVehicle } from "@tests/support/samples";

import { doubleTextSize, findAccessProblems, findOverflow } from "./support/access";
import { seed } from "./support/site";
import { button, choose, fill, openTab, press, text } from "./support/steps";
import { test } from "./support/test";

const vans = Array.from({ length: 12 }, (_, index) =>
  sampleVehicle({
    make: "Ford",
    model: "Transit",
    plate: `VN${100 + index}XA`,
    nickname: `Refrigerated van ${index + 1}`,
  }),
);

const fleet = (title = "Fleet policy") =>
  householdWith(
    vans,
    vans.map((van, index) => dueIn(van, "insurance", 0, { title, amount: 1_240.5 + index })),
  );

test("twelve vans are renewed within five taps, and one Undo takes it back", async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 2400 });
  await seed(page, fleet());
  await page.goto("/");
  await press(page, "Done: Fleet policy, VN100XA · Refrigerated van 1");
  const others = page.getByRole("checkbox", { name: "Also for 11 other vehicles" });
  await expect(others).not.toBeChecked();
  await others.click();
  await press(page, "Confirm");
  await press(page, "Renew for 6 Jan 2028");
  await expect(text(page, "Renewed for 12 vehicles")).toBeVisible();
  await expect(button(page, /^Done: /)).toHaveCount(0);
  await expect(text(page, /^No next date/)).toHaveCount(0);
  await expect(button(page, /^Show all 12/)).toBeVisible();

  await press(page, "Undo");
  await expect(text(page, "Undone")).toBeVisible();
  await page.reload();
  await expect(button(page, /^Fleet policy Due today/)).toHaveCount(12);
  await expect(text(page, "6 Jan 2028")).toHaveCount(0);
});

test("one form adds a deadline to the vans that are ticked", async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 2400 });
  await seed(page, householdWith(vans));
  await page.goto("/");
  await press(page, "Add deadline");
  await press(page, /^Vehicle/);
  await choose(page, /^VN100XA/);
  await page.getByRole("checkbox", { name: "Also for 11 other vehicles" }).click();
  await press(page, "Choose among them");
  await page.getByRole("checkbox", { name: /^VN105XA/ }).click();
  await fill(page, { "Due date": "2027-06-01" });
  await press(page, "Save");
  await openTab(page, "Vehicles");
  await expect(button(page, /1 open deadline/)).toHaveCount(11);
  await expect(button(page, /VN105XA.*0 open deadlines/)).toBeVisible();
});

for (const isLarge of [false, true]) {
  test(`rows and dialogs fit a small screen with ${isLarge ? "200%" : "normal"} text`, async ({
    page,
  }) => {
    const problems: string[] = [];
    async function check(name: string) {
      problems.push(...(await findAccessProblems(page, name)), ...(await findOverflow(page, name)));
    }
    await page.setViewportSize({ width: 360, height: 640 });
    await page.emulateMedia({ colorScheme: isLarge ? "dark" : "light" });
    await seed(page, fleet("Fleet policy with goods in transit and breakdown cover"));
    if (isLarge) await doubleTextSize(page);
    await page.goto("/");
    const row = button(page, /^Fleet policy.*Due today/).first();
    await row.waitFor();
    const cutOff = await row
      .locator("div")
      .evaluateAll((parts) =>
        parts
          .filter(
            (part) =>
              part.scrollWidth > part.clientWidth || part.scrollHeight > part.clientHeight + 2,
          )
          .map(({ textContent }) => textContent),
      );
    expect(cutOff).toEqual([]);
    await check("dashboard");

    await button(page, /^Done: /)
      .first()
      .click();
    await page.getByRole("checkbox", { name: "Also for 11 other vehicles" }).click();
    await press(page, "Choose among them");
    await fill(page, { "Completion date": "2026-11-20" });
    await check("completion");
    await press(page, "Confirm");
    await expect(button(page, /^Renew for/)).toHaveCount(2);
    await check("two dates");
    await press(page, "Not now");
    await expect(text(page, /^No next date/)).toBeVisible();
    expect(problems).toEqual([]);
  });
}
