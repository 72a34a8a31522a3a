import { isEqual } from "es-toolkit/predicate/isEqual";

import { wallTimeAt } from "@/domain/wall-clock";
import { getErrorMessage, logError } from "@/lib/errors";
import type { Clock } from "@/platform/clock.types";
import { CACHE_FOLDERS } from "@/registry/cache-folders";
import type { DeviceState } from "@/schema/device-state";

import { readLocale } from "./read-locale";
import type { StoreDeps, StoreState } from "./state";

export interface LaunchActions {
  appVersion: string;
  /** Loads the data, or sets `recovery` or `launchFailure`. Never rejects. */
  launch(): Promise<void>;
  recoverFromSpare(): Promise<void>;
  startEmpty(): Promise<void>;
  /** Tries again to read the device state, and gives whether that worked. */
  reloadDeviceState(): Promise<boolean>;
  resetDeviceState(): Promise<void>;
  /** Notices midnight, and a change of zone or locale. */
  readClock(): void;
  /** Milliseconds since 1970. */
  now(): number;
}

export function readCalendar(clock: Clock): Pick<StoreState, "today" | "zone"> {
  const zone = clock.zone();
  return { zone, today: wallTimeAt(clock.now(), zone).day };
}

export function createLaunchActions({
  device,
  repository,
  deviceState,
  state,
  fileQueue,
}: StoreDeps): LaunchActions {
  async function clearTemporaryFiles({ draft }: DeviceState): Promise<void> {
    await repository.sweep(draft?.files.map(({ file }) => file.path) ?? []);
    if (await device.otherTabs?.anyOpen()) return;
    for (const folder of Object.values(CACHE_FOLDERS)) await device.disk.cache.remove(folder);
    // The photo that a draft was waiting for is among the pickers' copies.
    if (!draft) await device.pickers.clearCopies();
  }

  return {
    appVersion: device.appVersion,
    async launch() {
      // Reading again is not safe: after a failed write, iOS answers with the value that failed.
      if (state.getState().snapshot) return;
      const hasDeviceState = await deviceState.load();
      const { local } = state.getState();
      try {
        const recovery = await repository.open();
        state.setState({ recovery, launchFailure: null });
        if (recovery) return;
      } catch (error) {
        state.setState({ launchFailure: getErrorMessage(error) });
        return;
      }
      // Without the device state, a draft's files would look abandoned.
      if (!hasDeviceState) return;
      await fileQueue(() => clearTemporaryFiles(local)).catch((error: unknown) =>
        logError("Clearing temporary files", error),
      );
    },
    async recoverFromSpare() {
      const spare = state.getState().recovery?.spare;
      if (spare) await repository.recoverWith(spare);
    },
    startEmpty: () => repository.recoverWith(null),
    reloadDeviceState: deviceState.load,
    resetDeviceState: deviceState.reset,
    now: () => device.clock.now(),
    readClock() {
      const { today, zone } = readCalendar(device.clock);
      const known = state.getState();
      if (today !== known.today || zone !== known.zone) state.setState({ today, zone });
      const locale = readLocale(device);
      if (!isEqual(locale, known.locale)) state.setState({ locale });
    },
  };
}
