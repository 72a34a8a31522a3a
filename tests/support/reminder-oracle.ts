import type { Deadline } from "@/schema/current";

// A slow and simple statement of which reminders are due, sharing no code with the app.

const HOUR = 3_600_000;
const DAY = 24 * HOUR;
const QUARTER = HOUR / 4;
const formatters = new Map<string, Intl.DateTimeFormat>();
const instants = new Map<string, number>();

function clockFace(instant: number, timeZone: string) {
  if (!formatters.has(timeZone)) {
    formatters.set(
      timeZone,
      new Intl.DateTimeFormat("sv-SE", { timeZone, dateStyle: "short", timeStyle: "short" }),
    );
  }
  return Date.parse(`${formatters.get(timeZone).format(instant).replace(" ", "T")}Z`);
}

/** Tries every offset that a zone can have. A time that never shows takes the day before's offset. */
function toInstant(wall: number, zone: string) {
  const key = `${zone} ${wall}`;
  if (!instants.has(key)) {
    let instant = wall - 14 * HOUR;
    while (instant <= wall + 12 * HOUR && clockFace(instant, zone) !== wall) instant += QUARTER;
    const dayBefore = wall - 24 * HOUR;
    instants.set(
      key,
      instant <= wall + 12 * HOUR ? instant : wall - (clockFace(dayBefore, zone) - dayBefore),
    );
  }
  return instants.get(key);
}

const daysBefore = (dueDate: string, day: string) => (Date.parse(dueDate) - Date.parse(day)) / DAY;

function ownOffsets({ dueDate, snoozedUntil, reminderOffsetsDays }: Deadline) {
  const snooze = snoozedUntil ? [daysBefore(dueDate, snoozedUntil)] : [];
  return [...new Set([...reminderOffsetsDays, ...snooze])];
}

function followUpOffsets({ dueDate, snoozedUntil }: Deadline) {
  return [-1, -7, ...Array.from({ length: 80 }, (_, index) => -30 * (index + 1))].filter(
    (offset) => !snoozedUntil || offset < daysBefore(dueDate, snoozedUntil),
  );
}

/** The coming reminders of open deadlines in the order of their claim: their own, then follow-ups. */
export function oracleReminders(
  deadlines: readonly Deadline[],
  remindWhenOverdue: boolean,
  now: number,
  zone: string,
  hasCome = (_deadline: Deadline, _offset: number) => false,
) {
  const coming = (deadline: Deadline, offsets: number[], isFollowUp: boolean) =>
    offsets.flatMap((offset) => {
      const wall = Date.parse(`${deadline.dueDate}T${deadline.reminderTime}Z`) - offset * DAY;
      const isAhead = wall > now + DAY || (wall > now - DAY && toInstant(wall, zone) > now);
      return isAhead && !hasCome(deadline, offset)
        ? { id: deadline.id, offset, wall, isFollowUp }
        : [];
    });
  return deadlines
    .filter(({ status }) => status === "open")
    .flatMap((deadline) => [
      ...coming(deadline, ownOffsets(deadline), false),
      ...(remindWhenOverdue ? coming(deadline, followUpOffsets(deadline), true).slice(0, 3) : []),
    ])
    .map(({ wall, ...reminder }) => ({ ...reminder, fireAt: toInstant(wall, zone) }))
    .sort(
      (left, right) =>
        Number(left.isFollowUp) - Number(right.isFollowUp) ||
        left.fireAt - right.fireAt ||
        Math.abs(left.offset) - Math.abs(right.offset) ||
        left.offset - right.offset ||
        (left.id < right.id ? -1 : 1),
    );
}

type Reminder = { id: string; offset: number; fireAt: number };

/** The oracle does not say which deadlines are left out where the cap falls among equal reminders. */
export function expectEarliest(actual: Reminder[], expected: Reminder[], limit = 60) {
  const when = ({ fireAt, offset }: Reminder) => `${fireAt} ${offset}`;
  const which = (reminder: Reminder) => `${when(reminder)} ${reminder.id}`;
  expect(actual.map(when).sort()).toEqual(expected.slice(0, limit).map(when).sort());
  const unclaimed = new Set(expected.map(which));
  expect(actual.filter((reminder) => !unclaimed.delete(which(reminder)))).toEqual([]);
}

export const ZONES = [
  "Europe/Rome",
  "America/New_York",
  "America/Santiago",
  "Asia/Kathmandu",
  "Australia/Lord_Howe",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
];
