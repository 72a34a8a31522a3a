import { expect } from "@playwright/test";

import { dueIn, householdWith } from "@tests/support/households";
import { pdfBytes, sampleVehicle } from "@tests/support/samples";

import { seed } from "./support/site";
import { button, pickFiles, press, text } from "./support/steps";
import { test } from "./support/test";

const panda = sampleVehicle();

test("a damaged PDF and an image that cannot be drawn each get a message and Share", async ({
  page,
}) => {
  const insurance = dueIn(panda, "insurance", 9);
  await seed(page, householdWith([panda], [insurance]));
  await page.goto(`/deadline?id=${insurance.id}`);
  await press(page, "Edit");
  await pickFiles(page, "Choose file", [
    { name: "cut.pdf", mimeType: "application/pdf", buffer: pdfBytes() },
    {
      name: "photo.heic",
      mimeType: "image/heic",
      buffer: Buffer.from("\0\0\0\x18ftypheic\0\0\0\0mif1heic", "latin1"),
    },
  ]);
  await button(page, "Remove photo.heic").waitFor();
  await press(page, "Save");
  for (const [name, message] of [
    ["cut.pdf", "This PDF is damaged"],
    ["photo.heic", "This file cannot be shown"],
  ]) {
    await press(page, `Open ${name}`);
    await expect(text(page, message)).toBeVisible();
    const download = page.waitForEvent("download");
    await press(page, "Share");
    expect((await download).suggestedFilename()).toBe(name);
    await press(page, "Back");
  }
});
