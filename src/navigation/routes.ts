import { router } from "expo-router";

import type { DeadlineType } from "@/registry/deadline-types";

// Records are named in the query, so that every screen has a fixed path on a static server.

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** Leaves every screen that stands over the tabs. */
export function returnToTabs(): void {
  if (router.canDismiss()) router.dismissAll();
  else router.replace("/");
}

const open = (pathname: string, params: Record<string, string | undefined> = {}): void =>
  router.push({ pathname, params });

/** The files of `app/settings`. */
type SettingsPage = "backups" | "earlier-data" | "intervals" | "privacy" | "reminder-help";

export const goTo = {
  dashboard: (): void => router.dismissTo("/"),
  vehicle: (id: string): void => open("/vehicle", { id }),
  vehicleForm: (id?: string): void => open("/vehicle/edit", id ? { id } : {}),
  deadline: (id: string): void => open("/deadline", { id }),
  deadlineForm: (id: string): void => open("/deadline/edit", { id }),
  /** Opens the deadline with its completion dialog, or that for the mileage. */
  deadlineDialog: (id: string, action: "complete" | "mileage"): void =>
    open("/deadline", { id, action }),
  newDeadline: (vehicle?: string | null, type?: DeadlineType): void =>
    open("/deadline/edit", { ...(vehicle && { vehicle }), ...(type && { type }) }),
  nextDeadline: (after: string): void => open("/deadline/edit", { after }),
  month: (month: string, vehicle: string | null): void =>
    open("/month", { month, ...(vehicle && { vehicle }) }),
  attachment: (id: string): void => open("/attachment", { id }),
  importPreview: (): void => open("/import"),
  settings: (): void => router.navigate("/settings"),
  settingsPage: (page: SettingsPage): void => open(`/settings/${page}`),
  reminders: (): void => open("/reminders"),
  historyOf: (vehicle: string): void =>
    router.dismissTo({ pathname: "/history", params: { vehicle, type: "" } }),
};
