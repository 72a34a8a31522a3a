import { differenceBy } from "es-toolkit/array/differenceBy";

import { MS_PER_DAY, shiftDays, type Day } from "@/domain/calendar";
import { planReminders, type ReminderPlan } from "@/domain/reminder-plan";
import { getSchedule, selectSchedules } from "@/domain/reminder-schedule";
import { createOutlook, getReminderMinute, hasReminderAt } from "@/domain/reminder-timing";
import { createFutureCheck, wallTimeAt, type ClockReading } from "@/domain/wall-clock";
import { indexById } from "@/lib/collections";
import { logError } from "@/lib/errors";
import type { Clock } from "@/platform/clock.types";
import type { DatedNotification, NotificationScheduler } from "@/platform/notifications.types";
import type { Household } from "@/schema/current";
import type { ScheduledNotification } from "@/schema/device-state";

import { buildNotifications, buildStandby } from "./notification";
import {
  getDueKey,
  parseDueKey,
  parseFingerprint,
  parseReminderData,
  type ReminderData,
} from "./reminder-data";

/** iOS refuses a time that passes while it is being scheduled. */
const TOO_CLOSE_MS = 5_000;

/** Longer than any two zones are apart. */
const PASSED_KEPT_MS = 2 * MS_PER_DAY;

export interface SyncOutcome {
  /** The future reminders that the system holds, earliest first. */
  scheduled: ScheduledNotification[];
  /** Those that it held, whose time has come, for as long as the plan depends on them. */
  passed: ScheduledNotification[];
  /** When reminders wait beyond the cap, the day by which the app must be opened to schedule them. */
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
  fingerprint: string | undefined;
}

async function readPending(scheduler: NotificationScheduler): Promise<Pending[]> {
  return (await scheduler.listPending()).map(({ id, data }) => ({
    id,
    data: parseReminderData(data),
    fingerprint: parseFingerprint(data),
  }));
}

/** Whether the records still call for this reminder, at a time of day that is now past. */
function isWantedButPast(data: ReminderData, household: Household, moment: ClockReading): boolean {
  const schedule = getSchedule(household, data.deadlineId);
  if (!schedule || getDueKey(schedule) !== data.due) return false;
  const minute = getReminderMinute(schedule, data.offsetDays);
  return hasReminderAt(schedule, data.offsetDays) && !createFutureCheck(moment)(minute);
}

/** Decides about the pending reminders that the plan does not have. One that is only late stays. */
function classifyUnplanned(
  unplanned: readonly Pending[],
  household: Household,
  moment: ClockReading,
  lateDeliveryMs: number,
): { stale: string[]; lateUntil: number[]; skippedByZone: string[] } {
  const stale: string[] = [];
  const lateUntil: number[] = [];
  const skippedByZone: string[] = [];
  for (const { id, data } of unplanned) {
    if (data && isWantedButPast(data, household, moment)) {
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

function getOpenBy({ planned, nextWaiting, waiting }: ReminderPlan, zone: string): Day | null {
  const [first, last, firstWaiting] = [planned[0], planned.at(-1), nextWaiting[0]].map(
    (reminder) => reminder && wallTimeAt(reminder.fireAt, zone).day,
  );
  if (waiting === 0 || !first || !last) return null;
  return last === firstWaiting && last > first ? shiftDays(last, -1) : last;
}

interface Changes {
  stale: readonly string[];
  outdated: readonly DatedNotification[];
}

/** Gives whether every call worked, and what the system should now hold because of them. */
async function applyChanges(
  scheduler: NotificationScheduler,
  clock: Clock,
  pending: readonly Pending[],
  { stale, outdated }: Changes,
): Promise<{ hasFailed: boolean; expected: DatedNotification[] }> {
  let hasFailed = false;
  let room = scheduler.capacity - pending.length;
  const fail = (what: string) => (error: unknown) => {
    logError(what, error);
    hasFailed = true;
  };
  const cancel = (id: string): Promise<unknown> =>
    scheduler.cancel(id).then(() => room++, fail("Cancelling a reminder"));

  // Cancelling comes first, so that the system's own limit is never passed.
  for (const id of stale) await cancel(id);
  const expected: DatedNotification[] = [];
  for (const notification of outdated) {
    const existing = indexById(pending).get(notification.id);
    if (notification.fireAt - clock.now() < TOO_CLOSE_MS) {
      if (existing && existing.data?.fireAt !== notification.fireAt) await cancel(existing.id);
    } else if (existing || room-- > 0) {
      expected.push(notification);
      await scheduler.schedule(notification).catch(fail("Scheduling a reminder"));
    }
  }
  return { hasFailed, expected };
}

function listScheduled(pending: readonly Pending[], now: number): ScheduledNotification[] {
  return pending
    .flatMap(({ id, data }) => (data && data.fireAt > now ? [{ id, ...data }] : []))
    .sort((left, right) => left.fireAt - right.fireAt || left.offsetDays - right.offsetDays)
    .map(({ id, deadlineId, offsetDays, fireAt, due }) => ({
      deadlineId,
      offsetDays,
      fireAt: new Date(fireAt).toISOString(),
      systemId: id,
      minute: getReminderMinute(parseDueKey(due), offsetDays),
    }));
}

function keepPassed(
  held: ScheduledNotification[],
  household: Household,
  { now, zone }: ClockReading,
): ScheduledNotification[] {
  const delivered = held.filter(({ fireAt }) => Date.parse(fireAt) <= now);
  const outlook = createOutlook({ now, zone, delivered });
  return delivered.filter((reminder) => {
    if (now - Date.parse(reminder.fireAt) < PASSED_KEPT_MS) return true;
    const schedule = getSchedule(household, reminder.deadlineId);
    return schedule && outlook.findLastWarning(schedule) === reminder;
  });
}

/**
 * Makes the system's pending list match the plan. `everything` schedules unchanged reminders
 * again too, because Android's list can outlive the real alarms. `known` is what the last sync
 * found scheduled or passed. Run one sync at a time.
 */
export async function syncReminders(
  scheduler: NotificationScheduler,
  clock: Clock,
  household: Household,
  known: readonly ScheduledNotification[],
  everything: boolean,
): Promise<SyncOutcome> {
  let pending = await readPending(scheduler);
  const reading = { now: clock.now(), zone: clock.zone() };
  const isFuture = createFutureCheck(reading);
  const isArriving = ({ minute, fireAt }: ScheduledNotification): boolean =>
    !isFuture(minute) && Date.parse(fireAt) + scheduler.lateDeliveryMs > reading.now;
  const sent = known.filter((one) => !indexById(pending).has(one.systemId) || isArriving(one));
  const moment = { ...reading, delivered: keepPassed(sent, household, reading) };
  const plan = planReminders(selectSchedules(household), moment);
  const wanted = [
    ...buildNotifications(plan, household, scheduler.setBadge !== null),
    ...buildStandby(plan, household, moment.now),
  ];
  const isHeld = ({ id, data }: DatedNotification): boolean =>
    indexById(pending).get(id)?.fingerprint === data.fingerprint;

  const unplanned = pending.filter(({ id }) => !indexById(wanted).has(id));
  const { stale, lateUntil, skippedByZone } = classifyUnplanned(
    unplanned,
    household,
    moment,
    scheduler.lateDeliveryMs,
  );
  const outdated = wanted.filter((notification) => everything || !isHeld(notification));
  const { hasFailed, expected } = await applyChanges(scheduler, clock, pending, {
    stale,
    outdated,
  });

  // The systems can drop a reminder without an error, so the outcome is read back.
  if (stale.length + outdated.length > 0) pending = await readPending(scheduler);
  const checkedAt = clock.now();
  const scheduled = listScheduled(pending, checkedAt);
  // One that had to be cancelled never came, as after a force stop.
  const notCancelled = known.filter(({ systemId }) => !stale.includes(systemId));
  const notScheduled = differenceBy(notCancelled, scheduled, ({ systemId }) => systemId);
  return {
    scheduled,
    passed: keepPassed(notScheduled, household, { ...reading, now: checkedAt }),
    openBy: getOpenBy(plan, moment.zone),
    hasFailed: hasFailed || expected.some((one) => one.fireAt > checkedAt && !isHeld(one)),
    staleAt: Math.min(plan.planned[0]?.fireAt ?? Infinity, ...lateUntil),
    skippedByZone,
  };
}
