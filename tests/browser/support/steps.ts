import type { Page } from "@playwright/test";

// Screens that are covered by another stay in the page, so each look-up keeps to what is visible.

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });
export const text = (page: Page, shown: string | RegExp) =>
  page.getByText(shown, { exact: true }).filter({ visible: true });
export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });
export const dialog = (page: Page) => page.getByRole("dialog");

export const press = (page: Page, name: string | RegExp) => button(page, name).last().click();
export const choose = (page: Page, name: string | RegExp) =>
  page.getByRole("radio", { name }).click();
export const openTab = (page: Page, name: string) => page.getByRole("tab", { name }).click();

export async function fill(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

export interface Upload {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export async function pickFiles(page: Page, buttonName: string, files: string | Upload | Upload[]) {
  const chooser = page.waitForEvent("filechooser");
  await press(page, buttonName);
  await (await chooser).setFiles(files);
}

export const PANDA = {
  Make: "Fiat",
  Model: "Panda",
  Plate: "AB123CD",
  Year: "2019",
  Mileage: "45,000",
};

export async function addDeadline(page: Page, type: string, dueDate: string) {
  await press(page, "Add deadline");
  await choose(page, type);
  await fill(page, { "Due date": dueDate });
  await press(page, "Save");
  // The address changes a moment after the screen, and a reload would reopen the form.
  await page.waitForURL(({ pathname }) => pathname !== "/deadline/edit");
}
