import { router } from "expo-router";
import { useEffect } from "react";

import { useAppStore } from "@/hooks/use-store";
import { goTo } from "@/navigation/routes";

/** Opens what the owner came for: a tapped reminder's deadline, or a form that Android closed. */
export function useLaunchNavigation(): void {
  const { reminders, state } = useAppStore();
  useEffect(() => {
    const { draft } = state.getState().local;
    if (draft) router.push({ pathname: draft.pathname, params: draft.params });
    return reminders.onTap(goTo.deadline);
  }, [reminders, state]);
}
