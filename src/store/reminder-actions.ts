import { getChangedFields } from "@/domain/edits";
import { indexById } from "@/lib/collections";
import { logError } from "@/lib/errors";
import { createSerialQueue } from "@/lib/serial-queue";
import type { SystemPages } from "@/platform/notifications.types";
import { parseReminderData } from "@/services/reminders/notification";
import { dismissShown, syncReminders, type SyncOutcome } from "@/services/reminders/sync";
import type { Snapshot } from "@/storage/snapshot";

import type { ReminderStatus } from "./reminder-status";
import { selectHousehold, type StoreDeps } from "./state";

/** Syncs also follow every load, edit and change of zone by themselves. They never reject. */
export interface ReminderActions {
  /** Reads the permission and schedules everything again. */
  refresh(): Promise<void>;
  /** Tops the list up once a reminder's time has come, or the clock was set back. */
  syncIfStale(): Promise<void>;
  requestPermission(): Promise<void>;
  systemPages: SystemPages;
  /** True in a browser. */
  needsOpenApp: boolean;
  /** Prompts only if this device has never been asked. */
  askOnce(): Promise<void>;
  /** Forgets that a change of zone skipped a reminder of this deadline. */
  dismissSkipped(deadlineId: string): Promise<void>;
  sendTest(): Promise<void>;
  onTap(listener: (deadlineId: string) => void): () => void;
  /** Resolves once the queued syncs are done. */
  settled(): Promise<void>;
}

export function createReminderActions({ device, deviceState, state }: StoreDeps): ReminderActions {
  const { notifications, clock } = device;
  const queue = createSerialQueue();
  let queued: Promise<void> | null = null;
  let wantsEverything = false;
  let lastSeenTime = 0;
  let lastSynced: Snapshot | null = null;

  const report = (changes: Partial<ReminderStatus>): void =>
    state.setState(({ reminders }) => ({ reminders: { ...reminders, ...changes } }));

  async function record({ held, skippedByZone, ...status }: SyncOutcome): Promise<void> {
    report(status);
    const { local } = state.getState();
    const changes = getChangedFields(local, {
      ...local,
      scheduled: held.map(({ id, deadlineId, offsetDays, fireAt }) => ({
        deadlineId,
        offsetDays,
        fireAt: new Date(fireAt).toISOString(),
        systemId: id,
      })),
      skippedByZone: [...new Set([...local.skippedByZone, ...skippedByZone])],
    });
    if (Object.keys(changes).length > 0) await deviceState.update(changes);
  }

  async function clearShown(snapshot: Snapshot, everything: boolean): Promise<void> {
    const earlier = lastSynced ?? snapshot;
    const isOpen = (id: string): boolean =>
      earlier.folder === snapshot.folder &&
      indexById(snapshot.household.deadlines).get(id)?.status === "open";
    const someClosed = earlier.household.deadlines.some(
      ({ id, status }) => status === "open" && !isOpen(id),
    );
    if (everything || someClosed) await dismissShown(notifications, isOpen);
    lastSynced = snapshot;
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
    const markFailed = (error: unknown): void => {
      logError("Syncing reminders", error);
      report({ hasFailed: true, staleAt: Infinity });
      wantsEverything = true;
    };
    const [access] = everything ? await Promise.allSettled([notifications.readAccess()]) : [];
    if (access?.status === "fulfilled") report({ access: access.value });
    await syncReminders(notifications, clock, snapshot.household, everything).then(
      record,
      markFailed,
    );
    if (access?.status === "rejected") markFailed(access.reason);
    wantsEverything ||= state.getState().reminders.hasFailed;
    await clearShown(snapshot, everything).catch((error: unknown) =>
      logError("Clearing shown reminders", error),
    );
  }

  /** Requests that arrive while one is waiting share it. */
  function sync(everything: boolean): Promise<void> {
    wantsEverything ||= everything;
    return (queued ??= queue(syncNow));
  }

  state.subscribe((next, previous) => {
    const isNewStart = next.snapshot?.folder !== previous.snapshot?.folder;
    if (isNewStart || next.zone !== previous.zone) void sync(true);
    else if (selectHousehold(next) !== selectHousehold(previous) || next.today !== previous.today) {
      void sync(false);
    }
  });

  async function requestPermission(): Promise<void> {
    await notifications
      .requestPermission()
      .catch((error: unknown) => logError("Asking for permission", error));
    await deviceState.update({ permissionAsked: true });
    await sync(true);
  }

  const settled = (): Promise<void> => queue(async () => undefined);

  return {
    settled,
    requestPermission,
    systemPages: notifications.systemPages,
    needsOpenApp: notifications.needsOpenApp,
    refresh: () => sync(true),
    async syncIfStale() {
      const wasSetBack = clock.now() < lastSeenTime;
      lastSeenTime = clock.now();
      if (wasSetBack || lastSeenTime >= state.getState().reminders.staleAt) await sync(wasSetBack);
    },
    async askOnce() {
      await settled();
      const { local, reminders } = state.getState();
      const isAskable = (reminders.access?.permission ?? "askable") === "askable";
      if (isAskable && !local.permissionAsked) await requestPermission();
    },
    dismissSkipped: (deadlineId) =>
      deviceState.update({
        skippedByZone: state.getState().local.skippedByZone.filter((id) => id !== deadlineId),
      }),
    sendTest: () =>
      notifications.showNow({
        title: "Test reminder",
        body: "Your reminders look and sound like this.",
        sound: selectHousehold(state.getState()).settings.defaultSound,
      }),
    onTap: (listener) =>
      notifications.onTap((data) => {
        const reminder = parseReminderData(data);
        if (reminder) listener(reminder.deadlineId);
      }),
  };
}
