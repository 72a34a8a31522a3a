import { xor } from "es-toolkit/array/xor";

import type { Deadline, Household, Settings } from "@/schema/current";

function hasDefaultsOf(deadline: Deadline, settings: Settings): boolean {
  return (
    deadline.reminderTime === settings.defaultTime &&
    deadline.reminderSound === settings.defaultSound &&
    xor(deadline.reminderOffsetsDays, settings.defaultOffsetsDays).length === 0
  );
}

/** The open deadlines whose reminders are those of earlier settings, and not of the present ones. */
export function selectOnOldDefaults({ deadlines, settings }: Household, old: Settings): Deadline[] {
  return deadlines.filter(
    (deadline) =>
      deadline.status === "open" &&
      hasDefaultsOf(deadline, old) &&
      !hasDefaultsOf(deadline, settings),
  );
}

export function applyDefaultReminders(household: Household, old: Settings, now: string): Household {
  const outdated = new Set(selectOnOldDefaults(household, old));
  const { defaultOffsetsDays, defaultTime, defaultSound } = household.settings;
  const changes = {
    reminderOffsetsDays: defaultOffsetsDays,
    reminderTime: defaultTime,
    reminderSound: defaultSound,
    updatedAt: now,
  };
  const deadlines = household.deadlines.map((deadline) =>
    outdated.has(deadline) ? { ...deadline, ...changes } : deadline,
  );
  return { ...household, deadlines };
}
