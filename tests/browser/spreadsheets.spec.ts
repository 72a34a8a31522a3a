import { readFileSync } from "node:fs";

import { expect, type Page } from "@playwright/test";

import { findAccessProblems } from "./support/access";
import { button, choose, fill, openTab, pickFiles, press, text } from "./support/steps";
import { test } from "./support/test";

test.use({ locale: "en-US" });

const pickSheet = (page: Page, name: string) =>
  pickFiles(page, "Import spreadsheet", `tests/fixtures/sheets/${name}`);

const pickText = (page: Page, content: string) =>
  pickFiles(page, "Import spreadsheet", {
    name: "sheet.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(content),
  });

async function download(page: Page, name: string | RegExp) {
  const started = page.waitForEvent("download");
  await press(page, name);
  return readFileSync(await (await started).path(), "utf8");
}

test("the preview offers the other order of dates and other matches, and Undo takes the import back", async ({
  page,
}) => {
  await page.goto("/");
  await pickSheet(page, "ambiguous-dates.csv");
  await expect(text(page, "2 vehicles, 2 deadlines")).toBeVisible();
  await expect(text(page, "4 Mar 2028")).toBeVisible();
  await choose(page, "Day first");
  await expect(text(page, "3 Apr 2028")).toBeVisible();
  await press(page, /^Columns/);
  expect(await findAccessProblems(page, "Import")).toEqual([]);
  await press(page, /^Insurance:/);
  await choose(page, "Road tax: due date");
  await press(page, "Import");
  await expect(text(page, "Imported 2 vehicles and 2 deadlines")).toBeVisible();
  await expect(text(page, /Road tax/).first()).toBeVisible();
  await press(page, "Undo");
  await expect(text(page, "No vehicles yet")).toBeVisible();
});

test("the preview asks for what a vehicle lacks, and before it leaves one out", async ({
  page,
}) => {
  await page.goto("/");
  await pickSheet(page, "no-plates.csv");
  await expect(text(page, "No column holds plates")).toBeVisible();
  await expect(button(page, "Import")).toBeDisabled();
  await press(page, "Back");

  await pickSheet(page, "dates-only.csv");
  await press(page, "Add details of ZZ99ZZZ");
  await fill(page, { Make: "Kia", Year: "2020", Mileage: "9,000" });
  await press(page, "Done");
  await expect(text(page, "Enter the model.")).toBeVisible();
  expect(await findAccessProblems(page, "Details")).toEqual([]);
  await fill(page, { Model: "Rio" });
  await press(page, "Done");
  await press(page, "Import");
  await expect(text(page, /nothing is imported for AB123CD/)).toBeVisible();
  await press(page, "Import the rest");
  await expect(text(page, "Imported 1 vehicle and 1 deadline")).toBeVisible();
  await openTab(page, "Settings");
  expect(await download(page, "Export spreadsheet")).toContain(`"'=HYPERLINK(""x"")"`);
  expect(await download(page, /^Export calendar/)).toContain("DTSTART;VALUE=DATE:20271201");
});

test.describe("where decimals have a comma", () => {
  test.use({ locale: "it-IT" });

  test("History exports its filter, in a file that imports as nothing new", async ({ page }) => {
    await page.goto("/");
    await pickText(
      page,
      `Targa;Marca;Modello;Anno;Km;Tipo;Scadenza;Importo;Pagato il
      EF456GH;Škoda;Fabia;2021;28.300;Bollo;31/08/2026;1.182,50;30/08/2026
      EF456GH;;;;;RCA;15/09/2026;400;15/09/2026`,
    );
    await choose(page, "Completed");
    await press(page, "Import");
    await openTab(page, "History");
    await press(page, /^Filter by type/);
    await choose(page, "Road tax");
    const csv = await download(page, "Export spreadsheet");
    expect(csv).toMatch(/"Škoda";.*"1182,50"/);
    expect(csv).not.toContain("RCA");
    await openTab(page, "Settings");
    await pickText(page, csv);
    await expect(text(page, "0 vehicles, 0 deadlines")).toBeVisible();
    await expect(text(page, "The app already has 1 deadline of this sheet.")).toBeVisible();
  });
});
