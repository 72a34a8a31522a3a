import type { StoreDeps } from "./state";

export interface SetupActions {
  closeChecklist(): Promise<void>;
  markPageOpened(page: "hasOpenedAlarmsPage" | "hasOpenedUnusedAppPage"): Promise<void>;
}

export function createSetupActions({ deviceState }: StoreDeps): SetupActions {
  return {
    closeChecklist: () => deviceState.saveQuietly({ isSetupClosed: true }),
    markPageOpened: (page) => deviceState.saveQuietly({ [page]: true }),
  };
}
