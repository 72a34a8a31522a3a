import ICAL from "ical.js";

import { selectActiveDeadlines } from "@/domain/active";
import { sortOpenDeadlines } from "@/domain/agenda";
import { shiftDays } from "@/domain/calendar";
import { getDeadlineName, getVehicleFor, getVehicleName } from "@/domain/household";
import type { Deadline, Household } from "@/schema/current";

// The library does not count the space that starts a folded line towards the limit of 75 bytes.
ICAL.foldLength = 74;

const SEQUENCE_START = Date.UTC(2025, 0);

/** In jCal (RFC 7265), which the library escapes and folds. */
const property = (name: string, type: string, value: string | number): unknown[] => [
  name,
  {},
  type,
  value,
];

/** A calendar's text can hold no control character but a line break or a tab. */
const text = (name: string, value: string): unknown[] =>
  property(name, "text", value.replace(/\r\n?/g, "\n").replace(/(?![\n\t])\p{Cc}/gu, ""));

function createAlarms({ reminderOffsetsDays, reminderTime }: Deadline, name: string): unknown[] {
  const [hours = 0, minutes = 0] = reminderTime.split(":").map(Number);
  return reminderOffsetsDays.map((days) => {
    // An all-day event starts at midnight, wherever the calendar is.
    const trigger = ICAL.Duration.fromSeconds(((hours - days * 24) * 60 + minutes) * 60);
    return [
      "valarm",
      [
        text("action", "DISPLAY"),
        text("description", name),
        property("trigger", "duration", trigger.toString()),
      ],
      [],
    ];
  });
}

/** An all-day event for each deadline that reminds. Like a notification, it has no amounts or notes. */
export function writeCalendar(household: Household, now: number): string | null {
  const events = sortOpenDeadlines(selectActiveDeadlines(household)).map((deadline) => {
    const name = getDeadlineName(household, deadline);
    return [
      "vevent",
      [
        text("uid", deadline.id),
        property("dtstamp", "date-time", `${new Date(now).toISOString().slice(0, 19)}Z`),
        // A calendar updates an event only for a higher number, so this counts seconds.
        property("sequence", "integer", Math.max(0, Math.floor((now - SEQUENCE_START) / 1000))),
        property("dtstart", "date", deadline.dueDate),
        property("dtend", "date", shiftDays(deadline.dueDate, 1)),
        text("summary", name),
        text("description", getVehicleName(getVehicleFor(household.vehicles, deadline))),
        text("transp", "TRANSPARENT"),
      ],
      createAlarms(deadline, name),
    ];
  });
  // A calendar without any event is not valid.
  if (events.length === 0) return null;
  const header = [text("version", "2.0"), text("prodid", "-//Vehicle Deadline Tracker//EN")];
  return ICAL.stringify(["vcalendar", header, events]);
}
