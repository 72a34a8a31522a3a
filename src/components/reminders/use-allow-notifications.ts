import { useAppStore, useStoreState } from "@/hooks/use-store";
import { goTo } from "@/navigation/routes";

/** Prompts while the system still lets the app ask, and otherwise leads to where it can be allowed. */
export function useAllowNotifications(): () => Promise<void> {
  const { reminders } = useAppStore();
  const isAskable = useStoreState((state) => state.reminders.access?.permission === "askable");
  if (isAskable) return reminders.requestPermission;
  return reminders.systemPages.app ?? (async () => goTo.reminders());
}
