import { formatDay, type Day } from "./calendar";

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

/** "15 Jun 2027, 09:00" */
export function formatInstant(isoInstant: string, zone: string): string {
  const { day, time } = wallTimeAt(Date.parse(isoInstant), zone);
  return `${formatDay(day)}, ${time}`;
}
