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

/** A deadline's offsets, with more follow-ups than any plan can hold. */
function offsetsOf(deadline: Deadline, remindWhenOverdue: boolean, now: number) {
  const { dueDate, snoozedUntil, reminderOffsetsDays } = deadline;
  const rounds = Math.max(0, (now - Date.parse(dueDate)) / (30 * DAY)) + 64;
  const followUps = [-1, -7, ...Array.from({ length: rounds }, (_, index) => -30 * (index + 1))];
  return new Set([
    ...reminderOffsetsDays,
    ...(snoozedUntil ? [(Date.parse(dueDate) - Date.parse(snoozedUntil)) / DAY] : []),
    ...(remindWhenOverdue ? followUps : []),
  ]);
}

/** The coming reminders of open deadlines, earliest first: at least 61 if there are so many. */
export function oracleReminders(
  deadlines: readonly Deadline[],
  remindWhenOverdue: boolean,
  now: number,
  zone: string,
) {
  const all = deadlines
    .filter(({ status }) => status === "open")
    .flatMap((deadline) =>
      [...offsetsOf(deadline, remindWhenOverdue, now)].map((offset) => ({
        id: deadline.id,
        offset,
        wall: Date.parse(`${deadline.dueDate}T${deadline.reminderTime}Z`) - offset * DAY,
      })),
    )
    .sort((left, right) => left.wall - right.wall);
  const lastWall = all.filter(({ wall }) => wall > now + DAY)[60]?.wall ?? Infinity;
  return all
    .filter(({ wall }) => wall > now - DAY && wall < lastWall + DAY)
    .map(({ id, offset, wall }) => ({ id, offset, fireAt: toInstant(wall, zone) }))
    .filter(({ fireAt }) => fireAt > now)
    .sort(
      (left, right) =>
        left.fireAt - right.fireAt ||
        Math.abs(left.offset) - Math.abs(right.offset) ||
        left.offset - right.offset ||
        (left.id < right.id ? -1 : 1),
    );
}

type Reminder = ReturnType<typeof oracleReminders>[number];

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
