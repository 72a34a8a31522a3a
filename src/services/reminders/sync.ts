import { shiftDays, type Day } from "@/domain/calendar";
import { createReminderLister, planReminders, type ClockReading } from "@/domain/reminder-plan";
import { wallTimeAt } from "@/domain/wall-clock";
import type { Household } from "@/format/current";
import { indexById } from "@/lib/collections";
import { logError } from "@/lib/errors";
import type { Clock } from "@/platform/clock.types";
import type { DatedNotification, NotificationScheduler } from "@/platform/notifications.types";
import { LIMITS } from "@/registry/limits";

import {
  buildNotifications,
  getDueKey,
  parseReminderData,
  type ReminderData,
} from "./notification";

/** iOS refuses a time that passes while it is being scheduled. */
const TOO_CLOSE_MS = 5_000;

export interface SyncOutcome {
  /** The future reminders that the system holds, earliest first. */
  held: (ReminderData & { id: string })[];
  /** How many future reminders lie beyond the cap. */
  waiting: number;
  /** When some are waiting, the day by which the app must be opened to schedule them. */
  openBy: Day | null;
  /** Whether the system's list could not be made to match the plan. */
  hasFailed: boolean;
  /** When the result goes out of date because a reminder's time has come. */
  staleAt: number;
  /** Deadlines with a reminder that was still to come in the old zone and is past in this one. */
  skippedByZone: string[];
}

interface Pending {
  id: string;
  data: ReminderData | null;
}

async function readPending(scheduler: NotificationScheduler): Promise<Pending[]> {
  const pending = await scheduler.listPending();
  return pending.map(({ id, data }) => ({ id, data: parseReminderData(data) }));
}

/** Decides about the pending reminders that the plan does not have. */
function classifyUnplanned(
  unplanned: readonly Pending[],
  household: Household,
  moment: ClockReading,
  lateDeliveryMs: number,
): { stale: string[]; lateUntil: number[]; skippedByZone: string[] } {
  const listReminders = createReminderLister(household.settings, moment);
  const stale: string[] = [];
  const lateUntil: number[] = [];
  const skippedByZone: string[] = [];
  for (const { id, data } of unplanned) {
    const deadline = data && indexById(household.deadlines).get(data.deadlineId);
    const unchanged =
      data && deadline?.status === "open" && getDueKey(deadline) === data.due
        ? listReminders(deadline).find(({ offsetDays }) => offsetDays === data.offsetDays)
        : undefined;
    if (data && unchanged?.hasPassed) {
      if (data.fireAt > moment.now) skippedByZone.push(data.deadlineId);
      else if (data.fireAt + lateDeliveryMs > moment.now) {
        lateUntil.push(data.fireAt + lateDeliveryMs);
        continue;
      }
    }
    stale.push(id);
  }
  return { stale, lateUntil, skippedByZone };
}

function dayToOpenBy(planned: DatedNotification[], firstWaiting: number, zone: string): Day {
  const dayOf = (instant = firstWaiting): Day => wallTimeAt(instant, zone).day;
  const lastDay = dayOf(planned.at(-1)?.fireAt);
  const isCutWithinADay = lastDay === dayOf(firstWaiting) && lastDay > dayOf(planned[0]?.fireAt);
  return isCutWithinADay ? shiftDays(lastDay, -1) : lastDay;
}

/**
 * Makes the system's pending list match the plan. `everything` schedules unchanged reminders
 * again too, because Android's list can outlive the real alarms. Run one sync at a time.
 */
export async function syncReminders(
  scheduler: NotificationScheduler,
  clock: Clock,
  household: Household,
  everything: boolean,
): Promise<SyncOutcome> {
  let pending = await readPending(scheduler);
  const moment = { now: clock.now(), zone: clock.zone() };
  const cap = LIMITS.scheduledReminders;
  const { earliest, total } = planReminders(
    household.deadlines,
    household.settings,
    moment,
    cap + 1,
  );
  const firstWaiting = earliest[cap];
  const planned = buildNotifications(earliest.slice(0, cap), firstWaiting, household);
  const unplanned = pending.filter(({ id }) => !indexById(planned).has(id));
  const { stale, lateUntil, skippedByZone } = classifyUnplanned(
    unplanned,
    household,
    moment,
    scheduler.lateDeliveryMs,
  );

  let calls = 0;
  let hasFailed = false;
  async function attempt(what: string, call: () => Promise<void>): Promise<boolean> {
    calls++;
    try {
      await call();
      return true;
    } catch (error) {
      logError(what, error);
      hasFailed = true;
      return false;
    }
  }

  // Cancelling comes first, so that the system's own limit is never passed.
  let room = scheduler.capacity - pending.length;
  for (const id of stale) {
    if (await attempt("Cancelling a reminder", () => scheduler.cancel(id))) room++;
  }

  const expected: DatedNotification[] = [];
  for (const notification of planned) {
    const existing = indexById(pending).get(notification.id);
    const isCurrent = existing?.data?.fingerprint === notification.data.fingerprint;
    if (isCurrent && !everything) continue;
    if (notification.fireAt - clock.now() < TOO_CLOSE_MS) {
      const isForAnotherTime = existing && existing.data?.fireAt !== notification.fireAt;
      if (isForAnotherTime)
        await attempt("Cancelling a reminder", () => scheduler.cancel(existing.id));
    } else if (existing || room-- > 0) {
      expected.push(notification);
      await attempt("Scheduling a reminder", () => scheduler.schedule(notification));
    }
  }

  // The systems can drop a reminder without an error, so the outcome is read back.
  if (calls > 0) pending = await readPending(scheduler);
  const checkedAt = clock.now();
  const isMissing = ({ id, fireAt, data }: DatedNotification): boolean =>
    fireAt > checkedAt && indexById(pending).get(id)?.data?.fingerprint !== data.fingerprint;

  return {
    held: pending
      .flatMap(({ id, data }) => (data && data.fireAt > checkedAt ? [{ id, ...data }] : []))
      .sort((left, right) => left.fireAt - right.fireAt || left.offsetDays - right.offsetDays),
    waiting: total - planned.length,
    openBy: firstWaiting ? dayToOpenBy(planned, firstWaiting.fireAt, moment.zone) : null,
    hasFailed: hasFailed || expected.some(isMissing),
    staleAt: Math.min(planned[0]?.fireAt ?? Infinity, ...lateUntil),
    skippedByZone,
  };
}

/** Cancelling does not remove a reminder that is already showing. */
export async function dismissShown(
  scheduler: NotificationScheduler,
  isStillWanted: (deadlineId: string) => boolean,
): Promise<void> {
  for (const { id, data } of await scheduler.listShown()) {
    const reminder = parseReminderData(data);
    if (reminder && !isStillWanted(reminder.deadlineId)) await scheduler.dismiss(id);
  }
}
