import type { WallTime } from "@/domain/wall-clock";
import type { Deadline } from "@/format/current";
import { selectRemindersOffReason } from "@/store/reminder-status";

import { useReminderLister } from "./use-reminder-lister";
import { useStoreState } from "./use-store";

export type NextReminder =
  /** "waiting" lies beyond the cap, and comes only if the app is opened before then. */
  | ({ status: "coming" | "waiting" } & WallTime)
  /** "off" has times still ahead, but the system will not show them. */
  | { status: "off" | "none" };

/** What the next reminder of an open deadline really is. */
export function useNextReminder(deadline: Deadline): NextReminder {
  const next = useReminderLister()(deadline).find(({ hasPassed }) => !hasPassed);
  const areOff = useStoreState((state) => selectRemindersOffReason(state) !== null);
  const isHeld = useStoreState((state) =>
    state.local.scheduled.some(({ deadlineId }) => deadlineId === deadline.id),
  );
  if (!next) return { status: "none" };
  if (areOff) return { status: "off" };
  return { status: isHeld ? "coming" : "waiting", day: next.day, time: next.time };
}
