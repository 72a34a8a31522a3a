import { shiftDays, type Day } from "@/domain/calendar";
import { patchDeadline } from "@/domain/edits";
import { getDistanceReason, getSchedule } from "@/domain/reminder-schedule";
import { wallTimeAt } from "@/domain/wall-clock";
import { logError } from "@/lib/errors";
import type { ResponseAction, SystemPages } from "@/platform/notifications.types";
import { parseReminderData } from "@/services/reminders/reminder-data";
import { tidyTray } from "@/services/reminders/tray";

import { createReminderSync, type ReminderSync } from "./reminder-sync";
import { selectHousehold, type StoreDeps } from "./state";

/** At a cold start, one response can arrive both as the last response and as an event. */
const SAME_RESPONSE_MS = 3_000;

/** "open" also stands for a button whose deadline is no longer open, or that was handled before. */
export type ReminderResponse =
  | { action: "open" | "complete" | "mileage"; deadlineId: string }
  | { action: "snooze"; deadlineId: string; save(): Promise<void> };

export interface ReminderActions extends ReminderSync {
  systemPages: SystemPages;
  /** True in a browser. */
  needsOpenApp: boolean;
  requestPermission(): Promise<void>;
  /** Prompts only if this device has never been asked. */
  askOnce(): Promise<void>;
  /** Sets the day of one extra reminder, or takes it back. It rejects if the write fails. */
  snooze(deadlineId: string, until: Day | null): Promise<void>;
  /** Forgets that a change of zone skipped a reminder of this deadline. */
  dismissSkipped(deadlineId: string): Promise<void>;
  /** Ends the request for this vehicle's odometer, until a later reading has turned old. */
  declineOdometer(vehicleId: string): Promise<void>;
  sendTest(): Promise<void>;
  /** Reports each tap or button once. Returns a function that stops listening. */
  onResponse(listener: (response: ReminderResponse) => void): () => void;
}

export function createReminderActions(deps: StoreDeps): ReminderActions {
  const { device, deviceState, repository, state } = deps;
  const { notifications, clock } = device;
  const sync = createReminderSync(deps);
  let lastResponse = { key: "", at: 0 };

  async function requestPermission(): Promise<void> {
    await notifications
      .requestPermission()
      .catch((error: unknown) => logError("Asking for permission", error));
    await deviceState.saveQuietly({ permissionAsked: true });
    await sync.refresh();
  }

  async function snooze(id: string, snoozedUntil: Day | null): Promise<void> {
    const now = new Date(clock.now()).toISOString();
    await repository.edit(
      (household) =>
        getSchedule(household, id)?.deadline.status === "open"
          ? patchDeadline(household, id, { snoozedUntil }, now)
          : household,
      { mayUseReserve: true },
    );
    if (snoozedUntil === null) return;
    await tidyTray(notifications, ({ deadlineId }) => deadlineId !== id).catch((error: unknown) =>
      logError("Clearing a snoozed reminder", error),
    );
  }

  function toResponse(action: ResponseAction, data: unknown): ReminderResponse | null {
    const reminder = parseReminderData(data);
    if (!reminder) return null;
    const { deadlineId, fireAt } = reminder;
    const key = `${action} ${deadlineId} ${fireAt}`;
    const at = clock.now();
    if (key === lastResponse.key && Math.abs(at - lastResponse.at) < SAME_RESPONSE_MS) return null;
    lastResponse = { key, at };

    const current = state.getState();
    const schedule = getSchedule(selectHousehold(current), deadlineId);
    const isOpen = schedule?.deadline.status === "open";
    if (!isOpen || key === current.local.lastSnoozed) return { action: "open", deadlineId };
    const reason = action === "open" && getDistanceReason(schedule, reminder.offsetDays);
    if (reason && reason !== "reached") return { action: "mileage", deadlineId };
    if (action !== "snooze") return { action, deadlineId };
    // A notification can wake the app before it has noticed the new day.
    const tomorrow = shiftDays(wallTimeAt(at, clock.zone()).day, 1);
    const save = (): Promise<void> =>
      snooze(deadlineId, tomorrow).then(() => deviceState.saveQuietly({ lastSnoozed: key }));
    return { action, deadlineId, save };
  }

  return {
    ...sync,
    systemPages: notifications.systemPages,
    needsOpenApp: notifications.needsOpenApp,
    requestPermission,
    async askOnce() {
      await sync.settled();
      const { local, reminders } = state.getState();
      const isAskable = (reminders.access?.permission ?? "askable") === "askable";
      if (isAskable && !local.permissionAsked) await requestPermission();
    },
    snooze,
    dismissSkipped: (deadlineId) =>
      deviceState.saveQuietly({
        skippedByZone: state.getState().local.skippedByZone.filter((id) => id !== deadlineId),
      }),
    declineOdometer(vehicleId) {
      const { local, today } = state.getState();
      return deviceState.saveQuietly({
        odometerDeclinedOn: { ...local.odometerDeclinedOn, [vehicleId]: today },
      });
    },
    sendTest: () =>
      notifications.showNow({
        title: "Test reminder",
        body: "Your reminders look and sound like this.",
        sound: selectHousehold(state.getState()).settings.defaultSound,
      }),
    onResponse: (listener) =>
      notifications.onResponse((action, data) => {
        const response = toResponse(action, data);
        if (response) listener(response);
      }),
  };
}
