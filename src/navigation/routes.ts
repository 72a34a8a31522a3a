import { router } from "expo-router";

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
  // A double tap must not stack the same screen twice.
  router.push(
    { pathname, params },
    { dangerouslySingular: (name, shown) => `${name} ${shown.id} ${shown.after}` },
  );

export const goTo = {
  dashboard: (): void => router.dismissTo("/"),
  vehicle: (id: string): void => open("/vehicle", { id }),
  vehicleForm: (id?: string): void => open("/vehicle/edit", id ? { id } : {}),
  deadline: (id: string): void => open("/deadline", { id }),
  deadlineForm: (id: string): void => open("/deadline/edit", { id }),
  newDeadline: (vehicle?: string | null): void =>
    open("/deadline/edit", vehicle ? { vehicle } : {}),
  nextDeadline: (after: string): void => open("/deadline/edit", { after }),
  attachment: (id: string): void => open("/attachment", { id }),
  settings: (): void => router.navigate("/settings"),
  reminders: (): void => open("/reminders"),
  historyOf: (vehicle: string): void =>
    router.dismissTo({ pathname: "/history", params: { vehicle } }),
};
