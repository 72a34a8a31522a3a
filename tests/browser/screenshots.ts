// Takes the README's pictures from the built site.
import { chromium } from "@playwright/test";

import { familyHousehold } from "@tests/support/households";
import { NOW } from "@tests/support/now";

import { serveSite } from "./support/site";
import { tour } from "./support/tour";
import { makeUploads } from "./support/uploads";
import { chromiumOptions } from "../../scripts/chromium";

const PICTURES = {
  dark: ["dashboard", "deadline", "restore"],
  light: ["vehicle", "completed", "history"],
};

async function main() {
  const site = await serveSite();
  const browser = await chromium.launch(chromiumOptions());
  const uploads = await makeUploads(browser);
  for (const colorScheme of ["dark", "light"] as const) {
    const page = await browser.newPage({
      baseURL: site.url,
      colorScheme,
      viewport: { width: 390, height: 844 },
      deviceScaleFactor: 1.5,
      timezoneId: "Europe/Rome",
      permissions: ["notifications"],
    });
    await page.clock.install({ time: NOW });
    const family = familyHousehold();
    const settings = { ...family.settings, currency: "EUR" };
    await tour(page, { ...family, settings }, uploads, async (screen) => {
      if (!PICTURES[colorScheme].includes(screen)) return;
      // Lets a toast or an offer to undo go.
      await page.clock.runFor(11_000);
      await page.screenshot({ path: `docs/images/${screen}.png` });
    });
  }
  await browser.close();
  site.close();
}

void main();
