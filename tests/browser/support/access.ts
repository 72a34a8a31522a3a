import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";

const TARGETS = "button, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab]";

/** Serious axe findings, and targets under 44 points. */
export async function findAccessProblems(page: Page, screen: string) {
  const findings: string[] = [];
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
        // Twelve month bars share one line, so they are held to WCAG's 24 points in width.
        .filter(
          ({ offsetWidth, offsetHeight, dataset }) =>
            offsetHeight < 44 || offsetWidth < (dataset.testid === "month-bar" ? 24 : 44),
        )
        .map(({ outerHTML }) => outerHTML.slice(0, 200)),
    );
  return [...findings, ...small.map((target) => `${screen}: small target ${target}`)];
}

/** Call it before the page loads. */
export async function doubleTextSize(page: Page) {
  await page.addInitScript(
    `addEventListener("DOMContentLoaded", () => (document.documentElement.style.fontSize = "200%"))`,
  );
}

/** Whatever sticks out at the right of the screen. */
export async function findOverflow(page: Page, screen: string) {
  const outside = await page
    .locator(`${TARGETS}, svg, div[dir=auto]`)
    .filter({ visible: true })
    .evaluateAll((parts) =>
      parts
        .filter((part) => part.getBoundingClientRect().right > innerWidth)
        .map(({ outerHTML }) => outerHTML.slice(-200)),
    );
  return outside.map((part) => `${screen}: ${part}`);
}
