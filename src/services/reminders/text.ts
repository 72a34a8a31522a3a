import { DAYS_WITHOUT_YEAR, formatDay, formatWeekday } from "@/domain/calendar";
import { formatDistance } from "@/domain/distance";
import { getVehicleLabel, getVehicleName } from "@/domain/household";
import type { PlannedReminder } from "@/domain/reminder-plan";
import { getDistanceReason, type ReminderSchedule } from "@/domain/reminder-schedule";
import { formatCount, pluralize } from "@/lib/format";
import type { Vehicle } from "@/schema/current";

// The text shows on the lock screen, so it has no amount and no notes.

interface TextContext {
  vehicle: Vehicle;
  isLast: boolean;
  asksToOpen: boolean;
  /** The other lapsed jobs, or those whose reminder of the same minute the cap leaves out. */
  speaksFor: readonly ReminderSchedule[];
}

function describeTiming(offsetDays: number): string {
  if (offsetDays < 0) return `${pluralize(-offsetDays, "day")} overdue`;
  return offsetDays === 0 ? "due today" : `due in ${pluralize(offsetDays, "day")}`;
}

function describeOthers(others: readonly ReminderSchedule[]): string {
  const [dueDate, ...otherDates] = new Set(others.map((schedule) => schedule.dueDate));
  if (!dueDate) return "";
  const more = `, and ${formatCount(others.length)} more`;
  if (others.every(({ lacksNextDate }) => lacksNextDate)) return `${more} with no next date`;
  const when = otherDates.length === 0 ? `due ${formatDay(dueDate, "d MMM")}` : "on several dates";
  return `${more} ${when}`;
}

function describeSubject(
  { schedule, offsetDays }: PlannedReminder,
  vehicle: Vehicle,
): [headline: string, detail: string] {
  const { title, status, mileageThresholdKm } = schedule.deadline;
  const year = Math.abs(offsetDays) >= DAYS_WITHOUT_YEAR ? ` ${schedule.dueDate.slice(0, 4)}` : "";
  const date = formatWeekday(schedule.dueDate) + year;
  if (status !== "open") {
    const tense = offsetDays < 0 ? "would have been" : "would be";
    return [`${title} has no next date`, `The next one ${tense} due ${date}. Tap to add it.`];
  }
  const reason = getDistanceReason(schedule, offsetDays);
  if (reason && mileageThresholdKm !== null) {
    const threshold = formatDistance(mileageThresholdKm, vehicle.distanceUnit);
    if (reason === "reached") return [`${title}: mileage reached`, `It was due at ${threshold}.`];
    const why =
      reason === "estimated" ? ", which is about now at your pace" : ". Tap to enter the mileage";
    return ["Check the odometer", `${title} is due by ${date} or at ${threshold}${why}.`];
  }
  return [
    `${title} ${describeTiming(offsetDays)}`,
    `${offsetDays < 0 ? "Was due" : "Due"} ${date}.`,
  ];
}

export function writeReminder(
  reminder: PlannedReminder,
  { vehicle, isLast, asksToOpen, speaksFor }: TextContext,
): { title: string; body: string } {
  const [headline, detail] = describeSubject(reminder, vehicle);
  const sentences = [
    `${getVehicleName(vehicle)}${describeOthers(speaksFor)}.`,
    detail,
    ...(isLast ? ["This is the last reminder."] : []),
    ...(asksToOpen ? ["Open the app to keep your later reminders coming."] : []),
  ];
  return { title: `${headline} · ${getVehicleLabel(vehicle)}`, body: sentences.join(" ") };
}
