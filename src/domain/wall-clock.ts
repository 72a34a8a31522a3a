import { formatTime } from "@/lib/format";

import { formatDay, MS_PER_DAY, type Day } from "./calendar";

export interface WallTime {
  day: Day;
  /** HH:mm */
  time: string;
}

export interface ClockReading {
  now: number;
  zone: string;
}

export const MINUTES_PER_DAY = 1_440;
export const MS_PER_MINUTE = 60_000;

/** No zone is further than this from UTC. */
const MAX_OFFSET_MINUTES = 15 * 60;

/** Android reports a zone that was set by hand or by a network like this, and Intl can reject it. */
const FIXED_OFFSET = /^(?:GMT|UTC)?([+-])(\d{1,2}):?(\d{2})?$/;

const FIELDS: Intl.DateTimeFormatOptions = {
  hour12: false,
  year: "numeric",
  month: "2-digit",
  day: "2-digit",
  hour: "2-digit",
  minute: "2-digit",
};

const formatters = new Map<string, Intl.DateTimeFormat>();
const offsetsByZone = new Map<string, Map<number, number>>();

function createFormatter(zone: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat("en-US", { ...FIELDS, timeZone: zone });
  } catch {
    // The id came from the device, so a formatter with no zone uses the one that it stands for.
    return new Intl.DateTimeFormat("en-US", FIELDS);
  }
}

/** What the clocks of a zone show at an instant. Local Date fields are stale on Hermes after travel. */
export function wallTimeAt(instant: number, zone: string): WallTime {
  const [, sign, hours, minutes = "0"] = FIXED_OFFSET.exec(zone) ?? [];
  if (sign) {
    const offset = Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes));
    const iso = new Date(instant + offset * MS_PER_MINUTE).toISOString();
    return { day: iso.slice(0, 10), time: iso.slice(11, 16) };
  }
  const formatter = formatters.get(zone) ?? createFormatter(zone);
  formatters.set(zone, formatter);
  const parts: Partial<Record<string, string>> = {};
  for (const part of formatter.formatToParts(new Date(instant))) parts[part.type] = part.value;
  // A phone set to 12 hours can ignore `hour12`, and some engines call midnight 24.
  const hour = parts.dayPeriod
    ? (Number(parts.hour) % 12) + (/^p/i.test(parts.dayPeriod) ? 12 : 0)
    : Number(parts.hour) % 24;
  return {
    day: `${parts.year}-${parts.month}-${parts.day}`,
    time: `${String(hour).padStart(2, "0")}:${parts.minute}`,
  };
}

/** A wall time as whole minutes since 1970-01-01 00:00, in no zone. */
export function wallMinute({ day, time }: WallTime): number {
  return Date.parse(`${day}T${time}Z`) / MS_PER_MINUTE;
}

/**
 * Turns wall minutes into instants. A time that the clocks skip moves forward, and one that they
 * repeat is taken the first time. Intl is slow on phones, so it is asked about once per day.
 */
export function createInstantResolver(zone: string): (minute: number) => number {
  const offsets = offsetsByZone.get(zone) ?? new Map<number, number>();
  offsetsByZone.set(zone, offsets);
  function offsetAt(instant: number): number {
    const offset =
      offsets.get(instant) ?? wallMinute(wallTimeAt(instant, zone)) * MS_PER_MINUTE - instant;
    offsets.set(instant, offset);
    return offset;
  }

  return (minute) => {
    const wall = minute * MS_PER_MINUTE;
    const midnight = Math.floor(wall / MS_PER_DAY) * MS_PER_DAY;
    const before = offsetAt(midnight - MS_PER_DAY);
    const after = offsetAt(midnight + 2 * MS_PER_DAY);
    if (before === after || offsetAt(wall - before) === before) return wall - before;
    return offsetAt(wall - after) === after ? wall - after : wall - before;
  };
}

/** Tells whether a wall minute is still to come, and makes an instant only for a close call. */
export function createFutureCheck({ now, zone }: ClockReading): (minute: number) => boolean {
  const toInstant = createInstantResolver(zone);
  const surelyFrom = now / MS_PER_MINUTE + MAX_OFFSET_MINUTES;
  const perhapsFrom = now / MS_PER_MINUTE - MAX_OFFSET_MINUTES;
  return (minute) => minute >= surelyFrom || (minute >= perhapsFrom && toInstant(minute) > now);
}

export function formatWallTime({ day, time }: WallTime): string {
  return `${formatDay(day)}, ${formatTime(time)}`;
}

/** "15 Jun 2027, 09:00" */
export function formatInstant(isoInstant: string, zone: string): string {
  return formatWallTime(wallTimeAt(Date.parse(isoInstant), zone));
}
