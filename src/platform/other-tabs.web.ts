import { UserFacingError } from "@/lib/errors";

import type { OtherTabs } from "./key-value.types";

const WRITING = "vehicle-deadlines/writing";
const OPEN = "vehicle-deadlines/open";

// Each tab holds a shared lock for as long as it lives, so the holders can be counted.
const holdsOpenLock = new Promise<void>((held) => {
  if (!window.isSecureContext) return;
  void navigator.locks.request(OPEN, { mode: "shared" }, () => {
    held();
    return new Promise(() => undefined);
  });
});

export const otherTabs: OtherTabs | null = {
  async exclusively(task) {
    if (!window.isSecureContext)
      throw new UserFacingError("Open the app over HTTPS or on localhost.");
    return await navigator.locks.request(WRITING, task);
  },
  onWrite: (listener) => window.addEventListener("storage", ({ key }) => key && listener(key)),
  async anyOpen() {
    await holdsOpenLock;
    const { held = [] } = await navigator.locks.query();
    return held.filter(({ name }) => name === OPEN).length > 1;
  },
};
