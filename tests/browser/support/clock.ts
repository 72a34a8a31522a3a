import type { Page } from "@playwright/test";

import { TAP_GUARD_MS } from "@/components/ui/tap-guard";

import { press } from "./steps";

export async function moveTo(page: Page, day: string) {
  await page.clock.setSystemTime(`${day}T10:00:00Z`);
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
}

/** Skips the pause that guards against double taps, which would take most of a long test's time. */
export async function tap(page: Page, name: string | RegExp) {
  await page.clock.runFor(TAP_GUARD_MS + 10);
  await press(page, name);
}
