import { expect, type Page } from "@playwright/test";

import type { Household } from "@/schema/current";
import { RECORDS_KEY } from "@/storage/stored-value";

import { FOLDER_PICKER } from "./folder-picker";
import { seed } from "./site";
import {
  button,
  choose,
  dialog,
  field,
  openTab,
  pickFiles,
  press,
  text,
  type Upload,
} from "./steps";

type Stop = (name: string) => Promise<void>;

const UNTIDY_SHEET = `Reg,Make,Model,Year,Odometer,MOT due,MOT cost,Tax due,Title,Expiry,Paid on
ZZ99 ZZZ,Mercedes-Benz,Sprinter,2020,81400,03/04/2028,54.85,SORN,,,
ZZ98 ZZZ,Ford,,,,,,01/08/2027,Insurance,01/08/2026,01/08/2025`;

/** Walks through every screen and dialog, and stops at each. */
export async function tour(
  page: Page,
  household: Household,
  uploads: { photo: Upload; pdf: Upload },
  stop: Stop,
) {
  const [vehicle] = household.vehicles;
  const deadline = household.deadlines.find(
    ({ vehicleId, status }) => vehicleId === vehicle.id && status === "open",
  );
  async function at(name: string, landmark: string | RegExp) {
    await expect(text(page, landmark).first()).toBeAttached();
    await stop(name);
  }

  await page.addInitScript(FOLDER_PICKER);
  await seed(page, household);
  await page.goto(`/vehicle/edit?id=${vehicle.id}`);
  await at("vehicle-form", "Edit vehicle");
  await pickFiles(page, "Choose photo", uploads.photo);
  await button(page, "Remove photo").waitFor();
  await press(page, "Save");
  await at("dashboard", "All vehicles");
  await press(page, /^Filter by vehicle/);
  await expect(button(page, "Close")).toBeInViewport({ ratio: 1 });
  await at("switcher", "Filter by vehicle");
  await choose(page, vehicle.plate);
  await at("dashboard-filtered", vehicle.plate);
  await press(page, "Reminders");
  await at("reminders", /reminders? scheduled|No reminders will come/);
  await press(page, "Not getting reminders?");
  await at("reminder-help", "A wrong clock");
  await press(page, "Back");
  await press(page, "Back");
  await openTab(page, "Vehicles");
  await at("vehicles", "Your cars and motorcycles");
  await press(page, new RegExp(vehicle.plate));
  await at("vehicle", "Update mileage");
  await press(page, "Update mileage");
  await at("mileage", /^Update mileage of/);

  await page.goto(`/deadline/edit?id=${deadline.id}`);
  await at("deadline-form", "Edit deadline");
  await pickFiles(page, "Choose file", [
    uploads.pdf,
    uploads.photo,
    { name: "notes.txt", mimeType: "text/plain", buffer: Buffer.from("x") },
  ]);
  await at("refused-file", /was not added/);
  await press(page, "OK");
  await text(page, /^2 of 10/).scrollIntoViewIfNeeded();
  await at("deadline-form-end", /^2 of 10/);
  await press(page, "Save");
  await text(page, "All vehicles").waitFor();
  await page.goto(`/deadline?id=${deadline.id}`);
  await at("deadline", "Mark completed");
  await press(page, "Open policy.pdf");
  await page.frameLocator("iframe").locator("canvas").first().waitFor();
  await at("pdf", "policy.pdf");
  await press(page, "Back");
  await press(page, "Open panda.jpg");
  await at("image", "panda.jpg");
  await press(page, "Rename");
  await at("rename", "Rename file");
  await press(page, "Cancel");
  await press(page, "Back");
  await press(page, "Mark completed");
  await at("complete", "Completion date");
  await press(page, "Confirm");
  await at("completed", "Marked completed");
  await press(page, "Not now");
  await at("deadline-completed", "Reopen");
  await press(page, "Back");
  await at("dashboard-notices", "All vehicles");
  await openTab(page, "History");
  await at("history", "All types");
  await openTab(page, "Settings");
  await at("settings", "Last backup");
  await press(page, /^Kept backups/);
  await at("no-kept-backups", "No backups here yet");
  await press(page, "Choose folder");
  await text(page, "Newest").waitFor();
  await press(page, "Back");
  await press(page, "Create backup");
  await at("backup", "Did you keep the backup?");
  await press(page, "Yes, it is saved");
  await pickFiles(page, "Restore backup", "tests/fixtures/backups/damaged-file.zip");
  await at("restore", "Restore this backup?");
  await press(page, "Replace my data");
  await at("restore-problems", "Restore the rest");
  await press(page, "Restore the rest");
  await at("restored", "Backup restored");
  await press(page, "Done");
  await expect(dialog(page)).toBeHidden();
  await press(page, /^Earlier data/);
  await at("earlier-data", /^Only in this set/);
  await press(page, "Undo restore");
  await at("bring-back", "Bring it back");
  await press(page, "Cancel");
  await press(page, /^Add what is missing from/);
  await press(page, /^Choose among them/);
  await at("add-missing", "Untick all");
  await press(page, "Cancel");
  await press(page, "Back");
  await press(page, "Renewal intervals");
  await at("intervals", /^For deadlines with no repeat rule/);
  await press(page, "Back");
  await press(page, /^Currency/);
  await expect(button(page, "Close")).toBeInViewport({ ratio: 1 });
  await at("currency", "Euro (EUR)");
  await press(page, "Close");
  await pickFiles(page, "Import spreadsheet", {
    name: "vans.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(UNTIDY_SHEET),
  });
  await expect(text(page, /^Past deadlines paid or done/)).toBeAttached();
  await at("import", "1 vehicle, 1 deadline");
  await press(page, "Add details of ZZ98ZZZ");
  await at("import-details", "Details of ZZ98ZZZ");
  await press(page, "Cancel");
  await text(page, /^MOT · /)
    .last()
    .scrollIntoViewIfNeeded();
  await at("import-end", "To import");
  await press(page, /^Columns/);
  await at("import-columns", "Such as “SORN”");
  await press(page, "Back");
  await press(page, "Privacy");
  await at("privacy", "What leaves the device");
  await press(page, "Back");
  await text(page, /^Version/).scrollIntoViewIfNeeded();
  await at("settings-end", /^Version/);

  await page.evaluate(`getBackupFolder().then((folder) =>
    folder.getFileHandle("vehicle-deadlines-2026-01-01-1200-auto-0000feed.zip", { create: true }))`);
  await page.goto("/settings/backups");
  await at("kept-backups", /^Only copy of/);
  await press(page, /^Delete the backup of vehicle-deadlines/);
  await at("delete-backup", "Delete for good");
  await press(page, "Cancel");
  await at("kept-backups-end", "Unreadable");

  await page.goto("/deadline?id=gone");
  await at("dead-end", "This deadline is not here");
  await page.evaluate((key) => localStorage.setItem(key, "{"), RECORDS_KEY);
  await page.goto("/");
  await at("recovery", "Your data did not open");
  await press(page, "Start empty");
  await dialog(page).getByRole("button", { name: "Start empty" }).click();
  await at("empty", "No vehicles yet");
  await press(page, "Add vehicle");
  await field(page, "Plate").fill("AB#12");
  await press(page, "Save");
  await at("vehicle-form-errors", "Enter the make.");
}
