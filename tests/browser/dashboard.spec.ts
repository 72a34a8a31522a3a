import { expect } from "@playwright/test";

import { dueIn, familyHousehold } from "@tests/support/households";
import { TODAY } from "@tests/support/now";

import { seed } from "./support/site";
import { button, choose, press, text } from "./support/steps";
import { test } from "./support/test";

test.describe("on a 360 by 640 screen", () => {
  test.use({ viewport: { width: 360, height: 640 }, permissions: [] });

  test("the first row shows without scrolling, whatever else wants room", async ({ page }) => {
    const family = familyHousehold();
    const ended = dueIn(family.vehicles[1], "custom", -9, { completedAt: TODAY });
    await seed(page, { ...family, deadlines: [...family.deadlines, ended] });
    await page.goto("/");
    await expect(button(page, /^Road tax/)).toBeInViewport({ ratio: 1 });
    await press(page, /^Filter by vehicle/);
    await choose(page, /^AB123CD/);
    await expect(text(page, "1 overdue on other vehicles")).toBeVisible();
    await expect(button(page, /^Insurance/)).toBeInViewport({ ratio: 1 });
  });
});
