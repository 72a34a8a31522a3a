import { readFileSync } from "node:fs";

import { expect, type Page } from "@playwright/test";

import { readFixture } from "@tests/support/fixture-files";
import { dueIn, householdWith } from "@tests/support/households";
import { pdfBytes, sampleVehicle } from "@tests/support/samples";

import { doubleTextSize, findAccessProblems } from "./support/access";
import { seed } from "./support/site";
import { button, dialog, field, fill, PANDA, pickFiles, press, text } from "./support/steps";
import { test } from "./support/test";

const panda = sampleVehicle();

const fixture = (name: string) => ({ name, mimeType: "", buffer: readFixture(name) });

async function openDocument(page: Page, name: string, buffer = readFixture(name)) {
  await seed(page, householdWith([panda]));
  await page.goto(`/vehicle?id=${panda.id}`);
  await pickFiles(page, "Choose file", { name, mimeType: "", buffer });
  await press(page, `Open ${name}`);
}

async function share(page: Page) {
  const download = page.waitForEvent("download");
  await press(page, "Share");
  return download;
}

/** Spreads two fingers in the middle of the screen to `factor` times their distance. */
async function pinch(page: Page, factor: number) {
  const session = await page.context().newCDPSession(page);
  const touch = (type, reach?: number) =>
    session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: reach ? [-reach, reach].map((dx, id) => ({ id, x: 180 + dx, y: 300 })) : [],
    });
  await touch("touchStart", 30);
  for (let step = 1; step <= 20; step++)
    await touch("touchMove", 30 + (30 * (factor - 1) * step) / 20);
  await touch("touchEnd");
}

test("a damaged PDF and an image that cannot be drawn each get a message and Share", async ({
  page,
}) => {
  const insurance = dueIn(panda, "insurance", 9);
  await seed(page, householdWith([panda], [insurance]));
  await page.goto(`/deadline?id=${insurance.id}`);
  await press(page, "Edit");
  await pickFiles(page, "Choose file", [
    { name: "garbled.pdf", mimeType: "application/pdf", buffer: pdfBytes() },
    { name: "photo.heic", mimeType: "image/heic", buffer: readFixture("tagged.heic") },
  ]);
  await button(page, "Remove photo.heic").waitFor();
  await press(page, "Save");
  for (const [name, message] of [
    ["garbled.pdf", "This PDF is damaged"],
    ["photo.heic", "This file cannot be shown"],
  ]) {
    await press(page, `Open ${name}`);
    await expect(text(page, message)).toBeVisible();
    expect((await share(page)).suggestedFilename()).toBe(name);
    await press(page, "Back");
  }
});

test("one wrong file among photos is reported in view, and the others are kept", async ({
  page,
}) => {
  await seed(page, householdWith([panda]));
  await page.goto(`/vehicle?id=${panda.id}`);
  const notes = { name: "notes.txt", mimeType: "text/plain", buffer: Buffer.from("x") };
  await pickFiles(page, "Choose photo", [fixture("with-location.jpg"), notes]);
  await expect(dialog(page).getByText(/“notes.txt” was not added/)).toBeInViewport();
  await press(page, "OK");
  await expect(button(page, "Open with-location.jpg")).toBeVisible();
  await expect(button(page, "Choose file")).toHaveCSS("pointer-events", "auto");
  expect(await findAccessProblems(page, "documents")).toEqual([]);
});

test("a downloaded photo has no location", async ({ page }) => {
  await openDocument(page, "tagged.jpg");
  const bytes = readFileSync(await (await share(page)).path());
  expect([bytes.includes("JFIF"), bytes.includes("Hometown")]).toEqual([true, false]);
});

const hasInk = (page: Page) =>
  page
    .frameLocator("iframe")
    .locator("canvas")
    .first()
    .evaluate((canvas: HTMLCanvasElement) =>
      canvas
        .getContext("2d")
        .getImageData(0, 0, canvas.width, canvas.height / 4)
        .data.some((value) => value < 128),
    );

test("a PDF without its Japanese font is not blank", async ({ page }) => {
  await openDocument(page, "japanese.pdf");
  expect(await hasInk(page)).toBe(true);
});

/** Puts other content in the fixture's envelope, in pieces of 1,000 bytes as streaming signers do. */
function signInPieces(content: Buffer) {
  const envelope = readFixture("policy.pdf.p7m");
  const start = envelope.indexOf("%PDF-");
  const pieces = [];
  for (let at = 0; at < content.length; at += 1000) {
    const piece = content.subarray(at, at + 1000);
    pieces.push(Buffer.of(4, 0x82, piece.length >> 8, piece.length), piece);
  }
  const end = start + envelope.readUInt16BE(start - 2);
  return Buffer.concat([envelope.subarray(0, start - 4), ...pieces, envelope.subarray(end)]);
}

for (const [kind, sign] of Object.entries({
  "signed twice in pieces": (pdf: Buffer) => signInPieces(signInPieces(pdf)),
  "of 19 MB signed in pieces": (pdf: Buffer) => {
    const ending = pdf.subarray(pdf.lastIndexOf("startxref"));
    return signInPieces(Buffer.concat([pdf, Buffer.alloc(19 * 2 ** 20, " "), ending]));
  },
})) {
  test(`a PDF ${kind} shows, and is shared unchanged`, async ({ page, uploads }) => {
    const signed = sign(uploads.pdf.buffer);
    await openDocument(page, "policy.pdf.p7m", signed);
    expect(await hasInk(page)).toBe(true);
    await expect(page.frameLocator("iframe").getByRole("img")).toHaveCount(12);
    const download = await share(page);
    expect(download.suggestedFilename()).toBe("policy.pdf.p7m");
    expect(readFileSync(await download.path()).equals(signed)).toBe(true);
  });
}

test("a renamed file is listed and shared under its new name", async ({ page }) => {
  await openDocument(page, "japanese.pdf");
  await press(page, "Rename");
  await expect(field(page, "Name")).toHaveValue("japanese");
  expect(await findAccessProblems(page, "rename")).toEqual([]);
  await fill(page, { Name: "Policy 1/2 <b>" });
  await press(page, "Save");
  await expect(dialog(page)).toBeHidden();
  expect((await share(page)).suggestedFilename()).toBe("Policy 1_2 _b_.pdf");
  await page.goto(`/vehicle?id=${panda.id}`);
  await expect(button(page, "Open Policy 1/2 <b>.pdf")).toBeVisible();
});

test("text stays inside the vehicle's three tiles, at every width and with large text", async ({
  page,
}) => {
  const deadlines = [dueIn(panda, "insurance", -1234), dueIn(panda, "inspection", 700)];
  await seed(page, householdWith([panda], deadlines));
  for (const isLarge of [false, true]) {
    if (isLarge) await doubleTextSize(page);
    await page.goto(`/vehicle?id=${panda.id}`);
    const tiles = button(page, "Road tax Add date").locator("../..").getByRole("button");
    await expect(tiles).toHaveCount(3);
    for (const width of [280, 320, 352, 360, 390, 445, 660]) {
      await page.setViewportSize({ width, height: 640 });
      const outside = await tiles.evaluateAll((all) =>
        all.flatMap((tile) =>
          [...tile.querySelectorAll("div[dir=auto]")]
            .filter(
              (line) =>
                line.getBoundingClientRect().left + line.scrollWidth >
                tile.getBoundingClientRect().right - 8,
            )
            .map((line) => line.textContent),
        ),
      );
      expect(outside, `${width} wide`).toEqual([]);
    }
  }
});

test.describe("on a small touch screen", () => {
  test.use({ viewport: { width: 360, height: 640 }, hasTouch: true });

  test("the zoom buttons go on from a pinch on a PDF", async ({ page }) => {
    await openDocument(page, "japanese.pdf");
    await page.frameLocator("iframe").locator("canvas").waitFor();
    const getWidth = async () =>
      (await page.frameLocator("iframe").locator("main").boundingBox()).width;
    const fitted = await getWidth();
    await pinch(page, 4);
    await expect(button(page, "Zoom out")).toBeEnabled();
    await expect.poll(getWidth).toBeGreaterThan(2 * fitted);
    const pinched = await getWidth();
    await press(page, "Zoom out");
    await expect.poll(getWidth).toBeCloseTo(pinched / 2, 0);
  });

  test("a pinched photo cannot be dragged off the screen, and the buttons go on from the pinch", async ({
    page,
  }) => {
    await openDocument(page, "transparent.png");
    const paper = page.locator("div:empty:has(+ div img[alt='transparent.png'])").last();
    const getBox = () => paper.boundingBox();
    await expect.poll(async () => (await getBox()).width).toBeCloseTo(359, 0);
    await pinch(page, 4);
    await expect(button(page, "Zoom out")).toBeEnabled();
    const pinched = await getBox();
    for (let drag = 0; drag < 4; drag++) {
      await page.mouse.move(180, 120);
      await page.mouse.down();
      await page.mouse.move(180, 520, { steps: 4 });
      await page.mouse.up();
    }
    const header = await button(page, "Back").boundingBox();
    const frameTop = header.y + header.height + 10;
    await expect.poll(async () => Math.abs((await getBox()).y - frameTop)).toBeLessThan(6);
    await press(page, "Zoom out");
    await expect.poll(async () => (await getBox()).width).toBeCloseTo(pinched.width / 2, 0);
  });

  test("Save scrolls to the first field with an error, whatever its kind", async ({ page }) => {
    await seed(page, householdWith([panda]));
    await page.goto(`/deadline/edit?vehicle=${panda.id}`);
    await fill(page, { Amount: "many" });
    for (let attempt = 0; attempt < 2; attempt++) {
      await button(page, "Choose file").scrollIntoViewIfNeeded();
      await press(page, "Save");
      await expect(text(page, "Due date")).toBeInViewport();
      await expect(field(page, "Due date")).toBeInViewport({ ratio: 1 });
    }
  });

  test("Confirm scrolls to an error in the completion dialog", async ({ page, uploads }) => {
    const insurance = dueIn(panda, "insurance", 10);
    await seed(page, householdWith([panda], [insurance]));
    await page.goto(`/deadline?id=${insurance.id}&action=complete`);
    await fill(page, { "Amount paid": "many" });
    await pickFiles(page, "Choose file", Array(4).fill(uploads.pdf));
    await text(page, /^4 of 10/).scrollIntoViewIfNeeded();
    await expect(field(page, "Amount paid")).not.toBeInViewport();
    await press(page, "Confirm");
    await expect(dialog(page).getByRole("alert")).toBeInViewport({ ratio: 1 });
  });

  test("a tap outside closes a prompt only while nothing is typed in it", async ({ page }) => {
    await seed(page, householdWith([panda]));
    await page.goto(`/vehicle?id=${panda.id}`);
    const tapOutside = async () => {
      await page.clock.runFor(500);
      await button(page, "Cancel").click({ trial: true });
      await page.mouse.click(180, 600);
    };
    await press(page, "Update mileage");
    await tapOutside();
    await expect(dialog(page)).toBeHidden();
    await press(page, "Update mileage");
    await fill(page, { Mileage: "46123" });
    await tapOutside();
    await press(page, "Save");
    await expect(text(page, "46,123 km")).toBeVisible();
  });

  test("Save puts the cursor in the first text field with an error", async ({ page }) => {
    await page.goto("/vehicle/edit");
    await fill(page, { ...PANDA, Plate: "", Year: "" });
    await press(page, "Save");
    await expect(field(page, "Plate")).toBeFocused();
  });
});
