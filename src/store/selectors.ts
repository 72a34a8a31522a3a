import type { Household } from "@/domain/household";
import type { NotificationAccess } from "@/platform/notifications.types";
import { LIMITS } from "@/registry/limits";
import type { DeviceNotes } from "@/storage/device-notes";
import { recordBytes } from "@/storage/snapshot";

import { householdOf, type TrackerState } from "./state";

const NEARLY_FULL = 0.8;

export function recordsFill(household: Household): { share: number; isNearlyFull: boolean } {
  const share = recordBytes(household) / LIMITS.storeBytes;
  return { share, isNearlyFull: share >= NEARLY_FULL };
}

export function lastBackupOf({
  notes,
  snapshot,
}: TrackerState): DeviceNotes["lastBackups"][number] | undefined {
  return notes.lastBackups.find(({ folder }) => folder === snapshot?.folder);
}

export function isBackupCurrent(state: TrackerState): boolean {
  return lastBackupOf(state)?.revision === state.snapshot?.revision;
}

/** Why reminders cannot be shown, or null. Someone who was never asked and needs none is not told. */
export function remindersOffReason(
  state: TrackerState,
): Exclude<NotificationAccess["permission"], "granted"> | null {
  const permission = state.reminders.access?.permission ?? "granted";
  if (permission !== "askable") return permission === "granted" ? null : permission;
  const needsReminders = householdOf(state).deadlines.some(({ status }) => status === "open");
  return state.notes.permissionAsked || needsReminders ? permission : null;
}
