import { getKmRemaining, sortOpenDeadlines } from "./agenda";
import { daysBetween, type Day } from "./calendar";
import { getVehicleFor, type Household } from "./household";
import type { Deadline } from "./records";
import { selectWithoutNext } from "./series";

const RUNS_OUT_SOON_DAYS = 30;
const BACKUP_EVERY_DAYS = 30;

/** Vehicles, deadlines and files together. Fewer are quicker to type again than to back up. */
const MIN_RECORDS_FOR_BACKUP = 3;

export type Notice =
  | { kind: "scheduling failed" | "backup due" | "overdue offer" | "records nearly full" }
  | { kind: "reminders run out"; openBy: Day }
  | { kind: "skipped by zone" | "mileage reached" | "no next date"; deadline: Deadline };

export function isUrgent({ kind }: Notice): boolean {
  return kind !== "backup due" && kind !== "overdue offer";
}

interface NoticeContext {
  today: Day;
  schedulingFailed: boolean;
  openBy: Day | null;
  skippedByZone: readonly string[];
  recordsNearlyFull: boolean;
  lastBackup: { day: Day; isCurrent: boolean } | null;
  backupNoticeDismissedOn: Day | null;
  overdueOfferAnswered: boolean;
}

function isBackupDue({ vehicles, deadlines, files }: Household, context: NoticeContext): boolean {
  const { today, lastBackup, backupNoticeDismissedOn } = context;
  const isRecent = (day: Day | null): boolean =>
    day !== null && Math.abs(daysBetween(day, today)) < BACKUP_EVERY_DAYS;
  if (isRecent(backupNoticeDismissedOn) || vehicles.length === 0) return false;
  return lastBackup
    ? !lastBackup.isCurrent && !isRecent(lastBackup.day)
    : vehicles.length + deadlines.length + files.length >= MIN_RECORDS_FOR_BACKUP;
}

/** Most pressing first, with those of one kind together. They cover every vehicle, whatever the filter. */
export function getNotices(household: Household, context: NoticeContext): Notice[] {
  const { today, openBy, skippedByZone } = context;
  const open = sortOpenDeadlines(household.deadlines);
  const hasReachedMileage = (deadline: Deadline): boolean =>
    (getKmRemaining(deadline, getVehicleFor(household.vehicles, deadline)) ?? Infinity) <= 0;
  const when = (applies: boolean, notice: Notice): Notice[] => (applies ? [notice] : []);
  const about = (
    kind: Extract<Notice, { deadline: Deadline }>["kind"],
    deadlines: Deadline[],
  ): Notice[] => deadlines.map((deadline) => ({ kind, deadline }));
  const offersOverdue =
    open.length > 0 && !household.settings.remindWhenOverdue && !context.overdueOfferAnswered;

  return [
    ...when(context.schedulingFailed, { kind: "scheduling failed" }),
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
    ...about("no next date", selectWithoutNext(household.deadlines)),
    ...when(context.recordsNearlyFull, { kind: "records nearly full" }),
    ...when(isBackupDue(household, context), { kind: "backup due" }),
    ...when(offersOverdue, { kind: "overdue offer" }),
  ];
}
