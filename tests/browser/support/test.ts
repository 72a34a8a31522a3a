import { expect, test as base, type Page } from "@playwright/test";

import { NOW } from "@tests/support/now";

import { serveSite } from "./site";
import { makeUploads } from "./uploads";

/** Notes each notification that the page really creates. */
const WATCH_NOTIFICATIONS = `
  window.shownNotifications = [];
  window.Notification = new Proxy(Notification, {
    construct: (Real, parts) => shownNotifications[shownNotifications.push(new Real(...parts)) - 1],
  });`;

export const shownNotifications = (page: Page) =>
  page.evaluate<string[]>("shownNotifications.map(({ title }) => title)");

/** Every test also checks that the page throws nothing and asks for nothing but its own files. */
export const test = base.extend<
  object,
  { site: string; uploads: Awaited<ReturnType<typeof makeUploads>> }
>({
  site: [
    async ({ browserName: _ }, provide) => {
      const site = await serveSite();
      await provide(site.url);
      site.close();
    },
    { scope: "worker" },
  ],
  uploads: [
    async ({ browser }, provide) => provide(await makeUploads(browser)),
    { scope: "worker" },
  ],
  baseURL: ({ site }, provide) => provide(site),
  permissions: ["notifications"],
  async context({ context, site }, provide) {
    const faults: string[] = [];
    context.on("weberror", (error) => faults.push(error.error().message));
    context.on("request", (request) => {
      const url = request.url();
      if (!url.startsWith(site) && !/^(blob|data):/.test(url)) faults.push(`Request to ${url}`);
    });
    await context.clock.install({ time: NOW });
    await context.addInitScript(WATCH_NOTIFICATIONS);
    await provide(context);
    expect(faults).toEqual([]);
  },
});

/** The bytes of each photo and attachment in the browser's storage. */
export const storedFiles = (page: Page) =>
  page.evaluate(async () => {
    const result = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open("vehicle-deadlines-documents"));
    const blobs = await result(
      database
        .transaction("files")
        .objectStore("files")
        .getAll(IDBKeyRange.bound("data-", "data.")),
    );
    const files = await Promise.all(
      blobs.map(async (blob) => new Uint8Array(await new Blob([blob]).arrayBuffer())),
    );
    return files
      .map((bytes) => btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join("")))
      .sort();
  });
