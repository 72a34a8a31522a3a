import type { Settings } from "@/schema/current";

import type { StoreDeps } from "./state";

export interface SettingsActions {
  /** Pass a function if the change depends on the settings, since an earlier save may be pending. */
  edit(change: Partial<Settings> | ((latest: Settings) => Partial<Settings>)): Promise<void>;
}

export function createSettingsActions({ repository }: StoreDeps): SettingsActions {
  return {
    edit: (change) =>
      repository.edit(
        ({ settings, ...tables }) => ({
          ...tables,
          settings: { ...settings, ...(typeof change === "function" ? change(settings) : change) },
        }),
        { mayUseReserve: true },
      ),
  };
}
