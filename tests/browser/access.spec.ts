import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";

import { familyHousehold, wordyHousehold } from "@tests/support/households";

import { test } from "./support/test";
import { tour } from "./support/tour";

const TARGETS = "button, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab]";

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
        // A toast is judged once it has faded in.
        await page.clock.runFor(600);
        const { violations } = await new AxeBuilder({ page })
          .setLegacyMode()
          .options({ iframes: false })
          .analyze();
        for (const { id, impact, nodes } of violations) {
          if (impact === "serious" || impact === "critical")
            findings.push(`${screen}: ${id} in ${nodes[0].html.slice(0, 300)}`);
        }
        const small = await page
          .locator(TARGETS)
          .filter({ visible: true })
          .evaluateAll((targets) =>
            targets
              .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
              .map(({ outerHTML }) => outerHTML.slice(0, 200)),
          );
        findings.push(...small.map((target) => `${screen}: small target ${target}`));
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
  await page.addInitScript(
    `addEventListener("DOMContentLoaded", () => (document.documentElement.style.fontSize = "200%"))`,
  );
  const findings: string[] = [];
  await tour(page, wordyHousehold(), uploads, async (screen) => {
    const outside = await page
      .locator(`${TARGETS}, svg, div[dir=auto]`)
      .filter({ visible: true })
      .evaluateAll((parts) =>
        parts
          .filter((part) => part.getBoundingClientRect().right > innerWidth)
          .map(({ outerHTML }) => outerHTML.slice(-200)),
      );
    findings.push(...outside.map((part) => `${screen}: ${part}`));
  });
  expect(findings).toEqual([]);
});
