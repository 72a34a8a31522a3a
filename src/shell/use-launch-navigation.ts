import { router, useNavigationContainerRef } from "expo-router";
import { useEffect } from "react";

import { runOrAlert } from "@/components/ui/dialog";
import { showToast } from "@/components/ui/toast";
import { useAppStore } from "@/hooks/use-store";
import { goTo } from "@/navigation/routes";
import type { ReminderResponse } from "@/store/reminder-actions";

type TopRoute = { name: string; params?: { id?: string } } | undefined;

function isDeadlineScreen(route: TopRoute, id: string): boolean {
  return route?.name === "deadline/index" && route.params?.id === id;
}

function follow(response: ReminderResponse, isShown: boolean): void {
  if (response.action === "complete" || response.action === "mileage") {
    if (isShown) router.setParams({ action: response.action });
    else goTo.deadlineDialog(response.deadlineId, response.action);
    return;
  }
  if (!isShown) goTo.deadline(response.deadlineId);
  if (response.action !== "snooze") return;
  void runOrAlert("Not snoozed", () =>
    response.save().then(() => showToast("Snoozed until tomorrow")),
  );
}

/** Opens what the owner came for: a tapped reminder's deadline, or a form that Android closed. */
export function useLaunchNavigation(): void {
  const { reminders, state } = useAppStore();
  const navigation = useNavigationContainerRef();
  useEffect(() => {
    const { draft } = state.getState().local;
    if (draft) router.push({ pathname: draft.pathname, params: draft.params });
    return reminders.onResponse((response) => {
      const top: TopRoute = navigation.isReady() ? navigation.getCurrentRoute() : undefined;
      follow(response, isDeadlineScreen(top, response.deadlineId));
    });
  }, [navigation, reminders, state]);
}
