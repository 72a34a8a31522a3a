import { expect } from "@playwright/test";

import { familyHousehold, wordyHousehold } from "@tests/support/households";

import { doubleTextSize, findAccessProblems, findOverflow } from "./support/access";
import { test } from "./support/test";
import { tour } from "./support/tour";

for (const colorScheme of ["light", "dark"] as const) {
  test.describe(colorScheme, () => {
    // Between them, the two runs see reminders both on and off.
    test.use({ colorScheme, permissions: colorScheme === "light" ? [] : ["notifications"] });

    test("no screen has a serious axe finding or a target under 44 points", async ({
      page,
      uploads,
    }) => {
      test.setTimeout(300_000);
      const findings: string[] = [];
      await tour(page, familyHousehold(), uploads, async (screen) => {
        findings.push(...(await findAccessProblems(page, screen)));
      });
      expect(findings).toEqual([]);
    });
  });
}

test("with the longest names and text at 200%, nothing sticks out of a small screen", async ({
  page,
  uploads,
}) => {
  test.setTimeout(300_000);
  await page.setViewportSize({ width: 360, height: 640 });
  await doubleTextSize(page);
  const findings: string[] = [];
  await tour(page, wordyHousehold(), uploads, async (screen) => {
    findings.push(...(await findOverflow(page, screen)));
  });
  expect(findings).toEqual([]);
});
