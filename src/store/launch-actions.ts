import { wallTimeAt } from "@/domain/wall-clock";
import { logFailure, messageOf } from "@/lib/refusal";
import type { Clock } from "@/platform/clock.types";
import type { DeviceNotes } from "@/storage/device-notes";
import { CACHE_FOLDERS } from "@/storage/file-store";

import type { TrackerState, Workings } from "./state";

export interface LaunchActions {
  /** Loads the data, or sets `recovery` or `launchFailure`. Never rejects. */
  launch(): Promise<void>;
  recoverFromSpare(): Promise<void>;
  startEmpty(): Promise<void>;
  discardFilesFromBeforeRecovery(): Promise<void>;
  /** Notices midnight and a change of zone. */
  readClock(): void;
}

export function calendarOf(clock: Clock): Pick<TrackerState, "today" | "zone"> {
  const zone = clock.zone();
  return { zone, today: wallTimeAt(clock.now(), zone).day };
}

export function createLaunchActions({
  device,
  repository,
  notebook,
  state,
  fileWork,
}: Workings): LaunchActions {
  async function clearLeftovers({ draft }: DeviceNotes): Promise<void> {
    await repository.sweep(draft?.files.map(({ file }) => file.path) ?? []);
    if (await device.otherTabs?.anyOpen()) return;
    for (const folder of Object.values(CACHE_FOLDERS)) await device.disk.cache.remove(folder);
    // The photo that a draft was waiting for is among the pickers' copies.
    if (!draft) await device.pickers.clearCopies();
  }

  return {
    async launch() {
      // Reading again is not safe: after a failed write, iOS answers with the value that failed.
      if (state.getState().snapshot) return;
      await notebook.load();
      const { notes } = state.getState();
      try {
        const recovery = await repository.open();
        state.setState({ recovery, launchFailure: null });
        if (recovery) return;
      } catch (error) {
        state.setState({ launchFailure: messageOf(error) });
        return;
      }
      await fileWork(() => clearLeftovers(notes)).catch((error: unknown) =>
        logFailure("Clearing leftovers", error),
      );
    },
    async recoverFromSpare() {
      const spare = state.getState().recovery?.spare;
      if (spare) await repository.recoverWith(spare);
    },
    startEmpty: () => repository.recoverWith(null),
    async discardFilesFromBeforeRecovery() {
      await repository.discardFilesFromBeforeRecovery();
      await fileWork(() => repository.sweep([]));
    },
    readClock() {
      const { today, zone } = calendarOf(device.clock);
      const known = state.getState();
      if (today !== known.today || zone !== known.zone) state.setState({ today, zone });
    },
  };
}
