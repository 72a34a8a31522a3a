import { expect } from "@playwright/test";

import { RECORDS_KEY } from "@/storage/stored-value";
import { familyHousehold, generatedHousehold, householdWith } from "@tests/support/households";
import { sampleVehicle } from "@tests/support/samples";

import { seed } from "./support/site";
import { button, dialog, field, fill, PANDA, pickFiles, press, text } from "./support/steps";
import { test } from "./support/test";

const panda = sampleVehicle();

/** Unlike page.goBack, this does not wait for a navigation that the app may refuse. */
async function pressBrowserBack(page) {
  const session = await page.context().newCDPSession(page);
  const { currentIndex, entries } = await session.send("Page.getNavigationHistory");
  await session.send("Page.navigateToHistoryEntry", { entryId: entries[currentIndex - 1].id });
}

test("a second tab neither overwrites the first one's changes nor sweeps its open form's files", async ({
  page,
  context,
  uploads,
}) => {
  await seed(page, householdWith([panda]));
  await page.goto(`/vehicle/edit?id=${panda.id}`);
  await fill(page, { Model: "Tipo" });
  await pickFiles(page, "Choose photo", uploads.photo);
  await button(page, "Remove photo").waitFor();

  const second = await context.newPage();
  await second.goto(`/vehicle/edit?id=${panda.id}`);
  await fill(second, { Year: "2020" });
  await press(second, "Save");
  await text(second, "No deadlines").waitFor();
  await second.goto("/vehicles");
  await press(second, "Add vehicle");
  await fill(second, { ...PANDA, Plate: "ZZ999" });
  await press(second, "Save");
  await press(second, "Back");

  await press(page, "Save");
  await expect(button(second, /Fiat/)).toHaveText([/Fiat TipoAB123CD · 2020/, /ZZ999/]);
  await expect(second.getByAltText("Photo of AB123CD")).toHaveJSProperty("naturalWidth", 960);
});

test("two tabs that save a large store in the same instant keep both saves", async ({
  page,
  context,
}) => {
  await seed(
    page,
    generatedHousehold({ seed: 1, vehicles: 50, deadlines: 2_000, attachments: 2_000 }),
  );
  const tabs = [page, await context.newPage()];
  const plates = [];
  for (const round of [1, 2, 3]) {
    for (const [index, tab] of tabs.entries()) {
      await tab.goto("/vehicle/edit");
      plates.push(`TAB${index}R${round}`);
      await fill(tab, { ...PANDA, Plate: plates.at(-1) });
      await button(tab, "Save").evaluate((save: HTMLElement) => {
        new BroadcastChannel("start").onmessage = () => save.click();
      });
    }
    await page.evaluate(() => new BroadcastChannel("start").postMessage("now"));
    for (const tab of tabs) await tab.waitForURL(/vehicle\?id/);
  }
  await page.goto("/");
  await button(page, /^Filter by vehicle/).waitFor();
  const readPlates = () =>
    page.evaluate(
      (key) =>
        localStorage
          .getItem(key)
          .match(/TAB\dR\d/g)
          .sort(),
      RECORDS_KEY,
    );
  await expect.poll(readPlates).toEqual(plates.sort());
});

test("full storage keeps the form as typed", async ({ page }) => {
  await page.goto("/vehicle/edit");
  await fill(page, PANDA);
  await page.evaluate(() => {
    localStorage.setItem(
      "vehicle-deadlines/records",
      localStorage.getItem("vehicle-deadlines/records").trim(),
    );
    for (let size = 2 ** 22, index = 0; size >= 1; index++) {
      try {
        localStorage.setItem(String(index), "x".repeat(size));
      } catch {
        size >>= 1;
      }
    }
  });
  await press(page, "Save");
  await expect(page.getByRole("alert")).toContainText("Not enough storage");
  await expect(field(page, "Plate")).toHaveValue("AB123CD");
});

test("the browser's Back respects an unsaved form and closes a sheet", async ({ page }) => {
  await seed(page, familyHousehold());
  await page.goto("/");
  await press(page, "Add deadline");
  await fill(page, { Notes: "Half typed" });
  await pressBrowserBack(page);
  await press(page, "Keep editing");
  await expect(field(page, "Notes")).toHaveValue("Half typed");
  await expect(page).toHaveURL(/deadline\/edit/);

  await press(page, "Vehicle");
  await button(page, "Close").waitFor();
  await page.keyboard.press("Escape");
  await expect(dialog(page)).toBeHidden();
  await press(page, "Back");
  await press(page, "Discard");
  await press(page, /^Road tax/);
  await press(page, "Delete");
  await pressBrowserBack(page);
  await expect(dialog(page)).toBeHidden();
});
