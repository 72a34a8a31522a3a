// Draws the app icon, the splash mark and Android's notification icon from one mark: a car on a calendar.
import { chromium } from "@playwright/test";

import { COLORS } from "@/theme/tokens";

import { chromiumOptions } from "./chromium";

const { brand, panel } = COLORS.dark;

const mark = (color: string): string => `
  <g fill="none" stroke="${color}" stroke-width="7" stroke-linecap="round" stroke-linejoin="round">
    <rect x="8" y="14" width="84" height="78" rx="16" />
    <path d="M31 6v14M69 6v14" />
  </g>
  <path fill="${color}" fill-rule="evenodd" d="M39 36h22a7 7 0 0 1 6.5 4.5L72 52a8 8 0 0 1 5 7.5V73a4 4 0 0 1-4 4h-4a4 4 0 0 1-4-4v-2H35v2a4 4 0 0 1-4 4h-4a4 4 0 0 1-4-4V59.5a8 8 0 0 1 5-7.5l4.5-11.5A7 7 0 0 1 39 36z
    M39.5 42L36 51h28l-3.5-9z M34 57.5a3.7 3.7 0 1 0 .01 0z M66 57.5a3.7 3.7 0 1 0 .01 0z" />`;

/** `margin` is the room around the mark, which is 100 wide. */
const ICONS = [
  { name: "icon", pixels: 1024, margin: 32, color: brand, ground: panel },
  { name: "adaptive-icon", pixels: 1024, margin: 58, color: brand, ground: "none" },
  { name: "splash-icon", pixels: 512, margin: 0, color: brand, ground: "none" },
  { name: "notification-icon", pixels: 96, margin: 4, color: "#FFFFFF", ground: "none" },
];

async function main(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  for (const { name, pixels, margin, color, ground } of ICONS) {
    const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
    const box = [-margin, -margin, 100 + 2 * margin, 100 + 2 * margin].join(" ");
    await page.setContent(
      `<svg viewBox="${box}" style="position: fixed; inset: 0; background: ${ground}">${mark(color)}</svg>`,
    );
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void main();
