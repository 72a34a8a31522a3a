import type { Browser } from "@playwright/test";

import type { Upload } from "./steps";

/** Real files, made by Chromium itself. */
export async function makeUploads(browser: Browser): Promise<{ photo: Upload; pdf: Upload }> {
  const page = await browser.newPage({ viewport: { width: 960, height: 540 } });
  await page.setContent(`<svg viewBox="0 0 160 90" style="position: fixed; inset: 0; background: #bfe0f5">
    <circle cx="132" cy="18" r="9" fill="#fff3c4"/><path d="M0 58Q30 34 66 52T160 44V90H0z" fill="#8fbf8a"/>
    <path d="M0 68h160v22H0z" fill="#4b4f58"/>
    <path d="M38 70V58q0-5 6-6l10-2 9-13q2-3 6-3h38q5 0 7 4l7 16v16z" fill="#d8452f"/>
    <path d="M60 50l7-11h18v11zM89 39h19l5 11H89z" fill="#dff1fb"/>
    <g fill="#d0d3da" stroke="#1c1d22" stroke-width="4"><circle cx="56" cy="70" r="6"/><circle cx="105" cy="70" r="6"/></g>
  </svg>`);
  const photo = await page.screenshot({ type: "jpeg" });
  const pages = Array.from(
    { length: 12 },
    (_, index) =>
      `<h1 style="break-before: page; background: #0b5; padding: 80px">Policy, page ${index + 1}</h1><p>Third-party liability.</p>`,
  );
  await page.setContent(pages.join(""));
  const pdf = await page.pdf({ format: "A4" });
  await page.close();
  return {
    photo: { name: "panda.jpg", mimeType: "image/jpeg", buffer: photo },
    pdf: { name: "policy.pdf", mimeType: "application/pdf", buffer: pdf },
  };
}
