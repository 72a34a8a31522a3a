import { kmToGo, openDeadlines } from "./agenda";
import { daysBetween, type Day } from "./calendar";
import { vehicleOf, type Household } from "./household";
import type { Deadline } from "./records";
import { endedSeries } from "./series";

const RUNS_OUT_SOON_DAYS = 30;
const BACKUP_EVERY_DAYS = 30;

/** Vehicles, deadlines and files together. Fewer are quicker to type again than to back up. */
const WORTH_KEEPING_FROM = 3;

export type Notice =
  | { kind: "scheduling failed" | "backup due" | "overdue offer" | "records nearly full" }
  | { kind: "reminders run out"; openBy: Day }
  | { kind: "skipped by zone" | "mileage reached" | "no next date"; deadline: Deadline };

export function isPressing({ kind }: Notice): boolean {
  return kind !== "backup due" && kind !== "overdue offer";
}

interface Circumstances {
  today: Day;
  schedulingFailed: boolean;
  openBy: Day | null;
  skippedByZone: readonly string[];
  recordsNearlyFull: boolean;
  lastBackup: { day: Day; isCurrent: boolean } | null;
  backupNoticeDismissedOn: Day | null;
  overdueOfferAnswered: boolean;
}

function isBackupDue(
  { vehicles, deadlines, files }: Household,
  circumstances: Circumstances,
): boolean {
  const { today, lastBackup, backupNoticeDismissedOn } = circumstances;
  const isRecent = (day: Day | null): boolean =>
    day !== null && Math.abs(daysBetween(day, today)) < BACKUP_EVERY_DAYS;
  if (isRecent(backupNoticeDismissedOn) || vehicles.length === 0) return false;
  return lastBackup
    ? !lastBackup.isCurrent && !isRecent(lastBackup.day)
    : vehicles.length + deadlines.length + files.length >= WORTH_KEEPING_FROM;
}

/** Most pressing first, with those of one kind together. They cover every vehicle, whatever the filter. */
export function noticesFor(household: Household, circumstances: Circumstances): Notice[] {
  const { today, openBy, skippedByZone } = circumstances;
  const open = openDeadlines(household.deadlines);
  const hasReachedMileage = (deadline: Deadline): boolean =>
    (kmToGo(deadline, vehicleOf(household.vehicles, deadline)) ?? Infinity) <= 0;
  const when = (applies: boolean, notice: Notice): Notice[] => (applies ? [notice] : []);
  const about = (
    kind: Extract<Notice, { deadline: Deadline }>["kind"],
    deadlines: Deadline[],
  ): Notice[] => deadlines.map((deadline) => ({ kind, deadline }));
  const offersOverdue =
    open.length > 0 && !household.settings.remindWhenOverdue && !circumstances.overdueOfferAnswered;

  return [
    ...when(circumstances.schedulingFailed, { kind: "scheduling failed" }),
    ...(openBy
      ? when(daysBetween(today, openBy) <= RUNS_OUT_SOON_DAYS, {
          kind: "reminders run out",
          openBy,
        })
      : []),
    ...about(
      "skipped by zone",
      open.filter(({ id }) => skippedByZone.includes(id)),
    ),
    ...about("mileage reached", open.filter(hasReachedMileage)),
    ...about("no next date", endedSeries(household.deadlines)),
    ...when(circumstances.recordsNearlyFull, { kind: "records nearly full" }),
    ...when(isBackupDue(household, circumstances), { kind: "backup due" }),
    ...when(offersOverdue, { kind: "overdue offer" }),
  ];
}
