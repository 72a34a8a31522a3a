import { getChangedFields } from "@/domain/edits";
import { getSchedule } from "@/domain/reminder-schedule";
import { logError } from "@/lib/errors";
import { createSerialQueue } from "@/lib/serial-queue";
import type { DeviceState } from "@/schema/device-state";
import { countDue } from "@/services/reminders/notification";
import { syncReminders, type SyncOutcome } from "@/services/reminders/sync";
import { tidyTray } from "@/services/reminders/tray";
import type { Snapshot } from "@/storage/snapshot";

import type { ReminderStatus } from "./reminder-status";
import { selectHousehold, type StoreDeps } from "./state";

/** Syncs also follow every load, edit, midnight and change of zone by themselves. They never reject. */
export interface ReminderSync {
  /** Reads the permission and schedules everything again. */
  refresh(): Promise<void>;
  /** Tops the list up once a reminder's time has come, or the clock was set back. */
  syncIfStale(): Promise<void>;
  /** Resolves once the queued syncs are done. */
  settled(): Promise<void>;
}

export function createReminderSync({ device, deviceState, state }: StoreDeps): ReminderSync {
  const { notifications, clock } = device;
  const queue = createSerialQueue();
  let queued: Promise<void> | null = null;
  let wantsEverything = false;
  let lastSeenTime = 0;
  let lastDataSet: string | null = null;

  const report = (changes: Partial<ReminderStatus>): void =>
    state.setState(({ reminders }) => ({ reminders: { ...reminders, ...changes } }));

  async function record({ skippedByZone, passed, ...status }: SyncOutcome): Promise<void> {
    report(status);
    const { local } = state.getState();
    const changes = getChangedFields<Partial<DeviceState>>(local, {
      scheduled: status.scheduled,
      passedReminders: passed,
      skippedByZone: [...new Set([...local.skippedByZone, ...skippedByZone])],
    });
    if (Object.keys(changes).length > 0) await deviceState.saveQuietly(changes);
  }

  function markFailed(error: unknown): void {
    logError("Syncing reminders", error);
    report({ hasFailed: true, staleAt: Infinity });
  }

  /** The icon's badge, and the reminders that are already showing. A restore clears those. */
  async function updateMarks({ dataSet, household }: Snapshot): Promise<void> {
    await notifications.setBadge?.(countDue(household, state.getState().today));
    const isSameData = dataSet === (lastDataSet ?? dataSet);
    await tidyTray(notifications, ({ deadlineId, due }) => {
      const schedule = getSchedule(household, deadlineId);
      return isSameData && schedule !== undefined && due.startsWith(schedule.dueDate);
    });
    lastDataSet = dataSet;
  }

  async function syncNow(): Promise<void> {
    // The screen shows the change first.
    await clock.pause();
    const everything = wantsEverything;
    wantsEverything = false;
    queued = null;
    lastSeenTime = clock.now();
    // During a recovery there are no records, and no reminder may be cancelled.
    const { snapshot } = state.getState();
    if (!snapshot) return;
    const [access] = everything ? await Promise.allSettled([notifications.readAccess()]) : [];
    if (access?.status === "fulfilled") {
      // A failure from before permission was given must not show while this sync makes up for it.
      const isNew = access.value.permission !== state.getState().reminders.access?.permission;
      report({ access: access.value, ...(isNew && { hasFailed: false }) });
    }
    const { scheduled, passedReminders } = state.getState().local;
    const known = [...passedReminders, ...scheduled];
    await syncReminders(notifications, clock, snapshot.household, known, everything).then(
      record,
      markFailed,
    );
    if (access?.status === "rejected") markFailed(access.reason);
    wantsEverything ||= state.getState().reminders.hasFailed;
    await updateMarks(snapshot).catch((error: unknown) =>
      logError("Updating shown reminders", error),
    );
  }

  /** Requests that arrive while one is waiting share it. */
  function sync(everything: boolean): Promise<void> {
    wantsEverything ||= everything;
    return (queued ??= queue(syncNow));
  }

  state.subscribe((next, previous) => {
    if (next.snapshot && !previous.snapshot) report({ scheduled: next.local.scheduled });
    const isNewStart = next.snapshot?.dataSet !== previous.snapshot?.dataSet;
    if (isNewStart || next.zone !== previous.zone) void sync(true);
    else if (selectHousehold(next) !== selectHousehold(previous) || next.today !== previous.today) {
      void sync(false);
    }
  });

  return {
    settled: () => queue(async () => undefined),
    refresh: () => sync(true),
    async syncIfStale() {
      const wasSetBack = clock.now() < lastSeenTime;
      lastSeenTime = clock.now();
      if (wasSetBack || lastSeenTime >= state.getState().reminders.staleAt) await sync(wasSetBack);
    },
  };
}
