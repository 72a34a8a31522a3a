import { readFileSync } from "node:fs";

import { expect } from "@playwright/test";

import { dueIn, householdWith } from "@tests/support/households";
import { createRandom } from "@tests/support/random";
import { sampleVehicle } from "@tests/support/samples";
import { unzip } from "@tests/support/unzip";

import { seed } from "./support/site";
import {
  addDeadline,
  button,
  dialog,
  field,
  fill,
  openTab,
  PANDA,
  pickFiles,
  press,
  text,
} from "./support/steps";
import { shownNotifications, storedFiles, test } from "./support/test";

const panda = sampleVehicle();
const insurance = dueIn(panda, "insurance", 40, { amount: 412.5 });

async function open(page, deadlines = [], path = "/") {
  await seed(page, householdWith([panda], deadlines));
  await page.goto(path);
}

/** Attaches a PDF of over 2 MB and a photo, and gives their bytes. */
async function attachBoth(page, { pdf, photo }) {
  const padding = `\n%${createRandom(1)
    .bytes(2 ** 20)
    .toString("hex")}\n`;
  const buffer = Buffer.concat([
    pdf.buffer,
    Buffer.from(padding),
    pdf.buffer.subarray(pdf.buffer.lastIndexOf("startxref")),
  ]);
  await press(page, /^Insurance/);
  await press(page, "Edit");
  await pickFiles(page, "Choose file", { ...pdf, buffer });
  await pickFiles(page, "Choose photo", photo);
  await button(page, "Remove panda.jpg").waitFor();
  await press(page, "Save");
  await button(page, "Open panda.jpg").waitFor();
  return [buffer, photo.buffer].map((bytes) => bytes.toString("base64")).sort();
}

test("check 1: a fresh install offers Add vehicle", async ({ page }) => {
  await page.goto("/");
  await expect(text(page, "No vehicles yet")).toBeVisible();
  await page.reload();
  await expect(button(page, "Add vehicle")).toBeVisible();
});

test("check 2: a new car shows with its photo and no open deadlines", async ({ page, uploads }) => {
  await page.goto("/");
  await press(page, "Add vehicle");
  await fill(page, PANDA);
  await pickFiles(page, "Choose photo", uploads.photo);
  await button(page, "Remove photo").waitFor();
  await button(page, "Save").dblclick();
  await expect(text(page, "45,000 km")).toBeVisible();
  await page.goto("/vehicles");
  await expect(button(page, /Fiat Panda/)).toContainText("0 open deadlines");
  await expect(page.getByAltText("Photo of AB123CD")).toHaveJSProperty("naturalWidth", 960);
});

test("check 3: a duplicate plate is refused", async ({ page }) => {
  await open(page, [], "/vehicles");
  await press(page, "Add vehicle");
  await fill(page, { ...PANDA, Plate: "ab 123 cd" });
  await press(page, "Save");
  await expect(text(page, "Fiat Panda already has the plate AB123CD.")).toBeVisible();
  await press(page, "Back");
  await press(page, "Discard");
  await page.reload();
  await expect(button(page, /Fiat Panda/)).toHaveCount(1);
});

test("check 4: insurance due in 10 days is upcoming, and its three reminders arrive at 09:00", async ({
  page,
}) => {
  await open(page);
  await addDeadline(page, "Insurance", "2027-01-16");
  await expect(text(page, "10 days left")).toBeVisible();
  await page.reload();
  await expect(page.getByRole("heading", { name: "Upcoming" })).toBeVisible();
  await press(page, "Reminders");
  await expect(text(page, "3 reminders scheduled")).toBeVisible();
  await expect(text(page, /, 09:00 · /)).toHaveText([/^9 Jan/, /^15 Jan/, /^16 Jan/]);

  await page.clock.pauseAt("2027-01-09T07:59:59Z");
  expect(await shownNotifications(page)).toEqual([]);
  await page.clock.runFor(2_000);
  expect(await shownNotifications(page)).toEqual(["Insurance due in 7 days · AB123CD"]);
  await page.clock.resume();
  await expect(text(page, "2 reminders scheduled")).toBeVisible();
  await page.evaluate("shownNotifications[0].dispatchEvent(new Event('click'))");
  await expect(button(page, "Mark completed")).toBeVisible();
});

test("check 5: road tax dated yesterday is 1 day overdue", async ({ page }) => {
  await open(page);
  await addDeadline(page, "Road tax", "2027-01-05");
  await expect(text(page, "1 day overdue")).toBeVisible();
  await page.reload();
  await expect(page.getByRole("heading", { name: "Overdue" })).toBeVisible();
  await expect(button(page, /^Road tax/)).toContainText("1 day overdue");
});

test("check 6: completing an inspection prepares the next, two years on", async ({ page }) => {
  await open(page, [
    dueIn(panda, "inspection", 0, {
      dueDate: "2025-05-10",
      reminderOffsetsDays: [45, 3],
      reminderTime: "18:30",
      reminderSound: "bell",
    }),
  ]);
  for (const step of [/^Inspection/, "Mark completed", "Confirm"]) await press(page, step);
  await dialog(page).getByRole("button", { name: "Prepare next" }).click();
  await expect(field(page, "Due date")).toHaveValue("2027-05-10");
  await press(page, /^Reminders at 18:30/);
  await expect(field(page, "Time of day")).toHaveValue("18:30");
  await expect(page.getByRole("checkbox", { checked: true })).toHaveText(["45 days", "3 days"]);
  await expect(page.getByRole("radio", { name: "Bell" })).toBeChecked();
  await press(page, "Save");
  await openTab(page, "History");
  await expect(button(page, /^Inspection Done/)).toContainText("Due 10 May 2025");
});

test("check 7: a 2 MB PDF and a photo are kept, and draw in the viewer", async ({
  page,
  context,
  uploads,
}) => {
  await open(page, [insurance]);
  await attachBoth(page, uploads);
  await page.reload();
  await press(page, "Open panda.jpg");
  await expect(page.getByAltText("panda.jpg")).toHaveJSProperty("naturalWidth", 960);
  await press(page, "Back");
  await press(page, "Open policy.pdf");

  const viewer = page.frameLocator("iframe");
  const lastPage = viewer.getByRole("img", { name: "Page 12 of 12" });
  await viewer.locator("canvas").first().waitFor();
  await expect(lastPage.locator("canvas")).toHaveCount(0);
  await context.setOffline(true);
  await lastPage.scrollIntoViewIfNeeded();
  const darkPixels = await lastPage.locator("canvas").evaluate(
    (canvas) =>
      canvas
        .getContext("2d")
        .getImageData(0, 0, canvas.width, canvas.height)
        .data.filter((value) => value < 60).length,
  );
  expect(darkPixels).toBeGreaterThan(1_000);
  await press(page, "Zoom in");
  await expect.poll(async () => (await lastPage.boundingBox()).width).toBeGreaterThan(700);
});

test("check 8: of 120 reminders the earliest 60 are pending, and Settings says so", async ({
  page,
}) => {
  await open(
    page,
    Array.from({ length: 30 }, (_, index) =>
      dueIn(panda, "custom", 40 + 31 * index, { title: `Job ${index}` }),
    ),
  );
  await openTab(page, "Settings");
  await expect(text(page, "60 reminders scheduled")).toBeVisible();
  await expect(text(page, "Some far reminders are not yet scheduled")).toBeVisible();
  // Past the sixtieth in one leap, as a sleeping computer would go.
  await page.clock.pauseAt("2030-01-01T00:00:00Z");
  const jobs = (await shownNotifications(page)).map((title) => Number(title.split(" ")[1]));
  expect(jobs).toEqual(Array.from({ length: 60 }, (_, index) => index >> 2));
});

test("check 9: the vehicle's sheet is printed by itself", async ({ page, uploads }) => {
  await page.addInitScript(
    "window.print = () => (top.printed = document.body.innerText + document.images[0]?.naturalWidth)",
  );
  await open(page, [{ ...insurance, title: "<b>Insurance</b>" }], `/vehicle/edit?id=${panda.id}`);
  await pickFiles(page, "Choose photo", uploads.photo);
  await button(page, "Remove photo").waitFor();
  await press(page, "Save");
  await openTab(page, "Vehicles");
  await press(page, /Fiat Panda/);
  await press(page, "Export PDF sheet");
  await expect
    .poll(() => page.evaluate("window.printed"))
    .toMatch(
      /^Fiat Panda.*AB123CD.*<b>Insurance<\/b>.*15 Feb 2027.*412\.50.*official documents\.720$/s,
    );
});

test("check 10: a backup brings back vehicles, deadlines, attachments and reminders", async ({
  page,
  uploads,
}) => {
  await open(page, [insurance]);
  const files = await attachBoth(page, uploads);
  await page.goto("/settings");
  const downloading = page.waitForEvent("download");
  await press(page, "Create backup");
  const download = await downloading;
  await press(page, "Yes, it is saved");
  expect(download.suggestedFilename()).toMatch(/^vehicle-deadlines-2027-01-06-11\d\d\.zip$/);
  const { "manifest.json": _manifest, ...archived } = await unzip(
    readFileSync(await download.path()),
  );
  expect(
    Object.values(archived)
      .map((bytes) => bytes.toString("base64"))
      .sort(),
  ).toEqual(files);

  await openTab(page, "Vehicles");
  for (const step of [/Fiat Panda/, "Edit", "Delete", "Delete vehicle"]) await press(page, step);
  await expect.poll(() => storedFiles(page)).toEqual([]);
  await pickFiles(page, "Restore backup", await download.path());
  await press(page, "Restore");
  await expect(dialog(page)).toContainText(/Backup restored.*4 reminders scheduled/);
  await page.goto(`/deadline?id=${insurance.id}`);
  await expect(button(page, /^Open /)).toHaveCount(2);
  await press(page, /^Next reminder/);
  await expect(text(page, "Scheduled")).toHaveCount(4);
  expect(await storedFiles(page)).toEqual(files);
});

test("check 11: a random zip is not a valid backup, and changes nothing", async ({
  page,
  uploads,
}) => {
  await open(page, [insurance]);
  const files = await attachBoth(page, uploads);
  await page.goto("/settings");
  await text(page, "4 reminders scheduled").waitFor();
  const before = await page.evaluate("({ ...localStorage })");
  await pickFiles(page, "Restore backup", "tests/fixtures/backups/holiday.zip");
  await expect(dialog(page)).toContainText(/^Not a valid backup.*has not changed/);
  expect([await page.evaluate("({ ...localStorage })"), await storedFiles(page)]).toEqual([
    before,
    files,
  ]);
});

test.describe(() => {
  test.use({ permissions: [] });

  test("check 12: with permission denied a deadline saves, and the banner shows", async ({
    page,
  }) => {
    await open(page);
    await addDeadline(page, "Insurance", "2027-01-16");
    await expect(text(page, "10 days left")).toBeVisible();
    await page.reload();
    await expect(text(page, "10 days left")).toBeVisible();
    await expect(text(page, "Reminders are off")).toBeVisible();
    expect(await page.evaluate("Notification.permission")).toBe("denied");
  });
});
