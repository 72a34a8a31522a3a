import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

import type { Page } from "@playwright/test";
import sirv from "sirv";

import type { Household } from "@/schema/current";
import { decodeSnapshot, type SavedSnapshot } from "@/storage/snapshot";
import { RECORDS_KEY } from "@/storage/stored-value";
import { storedText } from "@tests/support/households";

/** Serves the built site as a plain static server does, with no fallback for unknown paths. */
export async function serveSite() {
  const server = createServer(sirv("dist/web")).listen(0, "127.0.0.1");
  await once(server, "listening");
  return {
    url: `http://localhost:${(server.address() as AddressInfo).port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}

/** Puts a household in the browser's storage, before the app first starts. */
export async function seed(page: Page, household: Household) {
  await page.goto("/metadata.json");
  await page.evaluate(
    ([key, text]) => localStorage.setItem(key, text),
    [RECORDS_KEY, storedText(household)],
  );
}

export async function storedHousehold(page: Page) {
  const text = await page.evaluate((key) => localStorage.getItem(key), RECORDS_KEY);
  return ((await decodeSnapshot(text)) as SavedSnapshot).snapshot.household;
}
