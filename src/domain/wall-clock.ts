import { dayNumber, formatDay, MS_PER_DAY, type Day } from "./calendar";

export interface WallTime {
  day: Day;
  /** HH:mm */
  time: string;
}

const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(zone: string): Intl.DateTimeFormat {
  const formatter =
    formatters.get(zone) ??
    new Intl.DateTimeFormat("en-US", {
      timeZone: zone,
      hour12: false,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
      hour: "2-digit",
      minute: "2-digit",
    });
  formatters.set(zone, formatter);
  return formatter;
}

/** What the clocks of a zone show at an instant. Local Date fields are stale on Hermes after travel. */
export function wallTimeAt(instant: number, zone: string): WallTime {
  const parts: Partial<Record<string, string>> = {};
  for (const part of formatterFor(zone).formatToParts(new Date(instant))) {
    parts[part.type] = part.value;
  }
  // With hour12 off, some engines call midnight 24.
  const hour = String(Number(parts.hour) % 24).padStart(2, "0");
  return { day: `${parts.year}-${parts.month}-${parts.day}`, time: `${hour}:${parts.minute}` };
}

export const MINUTES_PER_DAY = 1_440;
const MS_PER_MINUTE = 60_000;
const offsetsByZone = new Map<string, Map<number, number>>();

export function minuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** A wall time as whole minutes since 1970-01-01 00:00, in no zone. */
export function wallMinute({ day, time }: WallTime): number {
  return dayNumber(day) * MINUTES_PER_DAY + minuteOfDay(time);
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

export function formatWallTime({ day, time }: WallTime): string {
  return `${formatDay(day)}, ${time}`;
}

/** "15 Jun 2027, 09:00" */
export function formatInstant(isoInstant: string, zone: string): string {
  return formatWallTime(wallTimeAt(Date.parse(isoInstant), zone));
}
