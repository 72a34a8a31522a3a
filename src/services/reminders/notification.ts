import { formatDay, MS_PER_DAY, shiftDays, type Day } from "@/domain/calendar";
import { getDeadlineName, getVehicleFor } from "@/domain/household";
import type { PlannedReminder, ReminderPlan } from "@/domain/reminder-plan";
import { selectSchedules } from "@/domain/reminder-schedule";
import { isLastReminder } from "@/domain/reminder-timing";
import type { DatedNotification } from "@/platform/notifications.types";
import type { Household } from "@/schema/current";

import { getDueKey, getReminderId, STANDBY_ID } from "./reminder-data";
import { writeReminder } from "./text";

/** No app code runs when a reminder is delivered, so only the owner can get the later ones scheduled. */
const REMINDERS_THAT_ASK_TO_OPEN = 3;

const STANDBY_MAX_DAYS = 90;

/** How many open deadlines are due or overdue on a day. */
export function countDue(household: Household, day: Day): number {
  return selectSchedules(household).filter(
    ({ deadline, dueDate }) => dueDate <= day && deadline.status === "open",
  ).length;
}

/** The systems give little back as it was set, so a change is noticed by this copy of everything. */
function withFingerprint(notification: DatedNotification): DatedNotification {
  return {
    ...notification,
    data: { ...notification.data, fingerprint: JSON.stringify(notification) },
  };
}

/** The reminders that ask to open the app: the last few before the first waiting one, and any at its time. */
function findAsking({ planned, nextWaiting: [firstWaiting] }: ReminderPlan): PlannedReminder[] {
  if (!firstWaiting) return [];
  const inTime = planned.filter(({ fireAt }) => fireAt < firstWaiting.fireAt);
  return planned.slice(Math.max(0, inTime.length - REMINDERS_THAT_ASK_TO_OPEN));
}

export function buildNotifications(
  plan: ReminderPlan,
  household: Household,
  hasBadge: boolean,
): DatedNotification[] {
  const asking = findAsking(plan);
  const last = plan.planned.at(-1);
  const leftOut = plan.nextWaiting
    .filter(({ fireAt }) => fireAt === last?.fireAt)
    .map(({ schedule }) => schedule);
  const [firstLapsed, ...otherLapsed] = plan.lapsed;
  const badges: Record<Day, number> = {};
  return plan.planned.map((reminder) => {
    const { schedule, offsetDays, fireAt } = reminder;
    const { deadline } = schedule;
    const day = shiftDays(schedule.dueDate, -offsetDays);
    const isOpen = deadline.status === "open";
    const isLast = isLastReminder(schedule, offsetDays);
    return withFingerprint({
      id: getReminderId(deadline.id, offsetDays),
      fireAt,
      ...writeReminder(reminder, {
        vehicle: getVehicleFor(household.vehicles, deadline),
        isLast,
        asksToOpen: asking.includes(reminder),
        speaksFor: schedule === firstLapsed ? otherLapsed : reminder === last ? leftOut : [],
      }),
      sound: deadline.reminderSound,
      hasButtons: isOpen,
      staysAfterTap: isOpen && (isLast || offsetDays <= 0),
      badge: hasBadge ? (badges[day] ??= countDue(household, day)) : undefined,
      data: {
        deadlineId: deadline.id,
        offsetDays: String(offsetDays),
        fireAt: String(fireAt),
        due: getDueKey(schedule),
      },
    });
  });
}

/**
 * With "Keep reminding me", a repeating notification that first comes just before the first reminder
 * that is not scheduled. Each sync pushes it back. Whole days keep it at an hour when the app was in use.
 */
export function buildStandby(
  { firstLeftOut, waiting }: ReminderPlan,
  household: Household,
  now: number,
): DatedNotification[] {
  const { settings } = household;
  if (!firstLeftOut || !settings.remindWhenOverdue) return [];
  const { deadline, dueDate } = firstLeftOut.schedule;
  const when = deadline.status === "open" ? `due ${formatDay(dueDate)}` : "which has no next date";
  const daysLeft = Math.max(1, Math.floor((firstLeftOut.fireAt - now) / MS_PER_DAY));
  // The first delay is also the repeat interval, so it is kept short while advance notices wait.
  const days = waiting > 0 ? Math.min(daysLeft, STANDBY_MAX_DAYS) : daysLeft;
  return [
    withFingerprint({
      id: STANDBY_ID,
      fireAt: now + days * MS_PER_DAY,
      repeatMs: days * MS_PER_DAY,
      title: "Open the app to keep your reminders coming",
      // A follow-up may never get a place, so this names its deadline.
      body: `More reminders are waiting. The first is for ${getDeadlineName(household, deadline)}, ${when}.`,
      sound: settings.defaultSound,
      data: {},
    }),
  ];
}
