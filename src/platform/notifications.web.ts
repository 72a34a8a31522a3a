import { logError } from "@/lib/errors";

import type {
  DatedNotification,
  NotificationScheduler,
  NotificationText,
} from "./notifications.types";

// A page cannot schedule a notification, so it keeps the list itself while it is open.
// An open page syncs every day, so nothing needs to repeat here.

/** A long timer overflows, and stands still while the computer sleeps. */
const LONGEST_WAIT_MS = 30_000;

const PERMISSIONS = { granted: "granted", default: "askable", denied: "blocked" } as const;

const isSupported = "Notification" in window;
const pending = new Map<string, DatedNotification>();
const shown = new Map<string, Notification>();
const tapListeners = new Set<(action: "open", data: unknown) => void>();
let timer: ReturnType<typeof setTimeout> | undefined;

function show(id: string, { title, body, sound }: NotificationText, data?: unknown): void {
  // The tag makes one notification of those that several tabs show.
  const notification = new Notification(title, { body, data, tag: id, silent: sound === "none" });
  notification.onclick = () => {
    window.focus();
    notification.close();
    for (const listener of tapListeners) listener("open", data);
  };
  notification.onclose = () => shown.delete(id);
  shown.set(id, notification);
}

function deliverDue(): void {
  for (const notification of pending.values()) {
    if (notification.fireAt > Date.now()) continue;
    pending.delete(notification.id);
    if (!isSupported || Notification.permission !== "granted") continue;
    try {
      show(notification.id, notification, notification.data);
    } catch (error) {
      logError("Showing a reminder", error);
    }
  }
  waitForNext();
}

function waitForNext(): void {
  clearTimeout(timer);
  const next = Math.min(...[...pending.values()].map(({ fireAt }) => fireAt));
  if (pending.size > 0)
    timer = setTimeout(deliverDue, Math.min(next - Date.now(), LONGEST_WAIT_MS));
}

export const notifications: NotificationScheduler = {
  capacity: Infinity,
  lateDeliveryMs: Infinity,
  needsOpenApp: true,
  readAccess: async () => ({
    permission: isSupported ? PERMISSIONS[Notification.permission] : "unsupported",
    blockedSounds: [],
  }),
  async requestPermission() {
    await Notification.requestPermission();
  },
  systemPages: { app: null, alarms: null, unusedApp: null },
  listPending: async () => [...pending.values()],
  async schedule(notification) {
    pending.set(notification.id, notification);
    waitForNext();
  },
  cancel: async (id) => void pending.delete(id),
  showNow: async (text) => show(`test-${Date.now()}`, text),
  listShown: async () => [...shown].map(([id, { data }]) => ({ id, data: data as unknown })),
  dismiss: async (id) => shown.get(id)?.close(),
  setBadge: null,
  onResponse(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
