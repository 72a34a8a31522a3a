import type { Deadline } from "@/format/current";

// A slow and simple statement of which reminders are due, sharing no code with the app.

const HOUR = 3_600_000;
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

export function oracleReminders(
  deadlines: readonly Deadline[],
  remindWhenOverdue: boolean,
  now: number,
  zone: string,
) {
  return deadlines
    .filter(({ status }) => status === "open")
    .flatMap(({ id, dueDate, reminderTime, reminderOffsetsDays }) =>
      [...reminderOffsetsDays, ...(remindWhenOverdue ? [-1, -7, -30] : [])].map((offset) => ({
        id,
        offset,
        fireAt: toInstant(Date.parse(`${dueDate}T${reminderTime}Z`) - offset * 24 * HOUR, zone),
      })),
    )
    .filter(({ fireAt }) => fireAt > now)
    .sort(
      (left, right) =>
        left.fireAt - right.fireAt || left.offset - right.offset || (left.id < right.id ? -1 : 1),
    );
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
