import { router } from "expo-router";
import { useEffect } from "react";

import { useTracker } from "@/hooks/use-tracker";

import { goTo } from "@/navigation/routes";

/** Opens what the owner came for: a tapped reminder's deadline, or a form that Android closed. */
export function useLaunchNavigation(): void {
  const { reminders, state } = useTracker();
  useEffect(() => {
    const { draft } = state.getState().notes;
    if (draft) router.push({ pathname: draft.pathname, params: draft.params });
    return reminders.onTap(goTo.deadline);
  }, [reminders, state]);
}
