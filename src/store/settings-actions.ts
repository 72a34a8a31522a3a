import { applyDefaultReminders } from "@/domain/reminder-defaults";
import type { Settings } from "@/schema/current";

import type { StoreDeps } from "./state";

export interface SettingsActions {
  /** Pass a function if the change depends on the settings, since an earlier save may be pending. */
  edit(change: Partial<Settings> | ((latest: Settings) => Partial<Settings>)): Promise<void>;
  /** Gives the default reminders to the open deadlines that still have those of `old`. */
  applyDefaultReminders(old: Settings): Promise<void>;
}

export function createSettingsActions({ device, repository }: StoreDeps): SettingsActions {
  return {
    edit: (change) =>
      repository.edit(
        ({ settings, ...tables }) => ({
          ...tables,
          settings: { ...settings, ...(typeof change === "function" ? change(settings) : change) },
        }),
        { mayUseReserve: true },
      ),
    applyDefaultReminders: (old) =>
      repository.edit(
        (household) =>
          applyDefaultReminders(household, old, new Date(device.clock.now()).toISOString()),
        { mayUseReserve: true },
      ),
  };
}
