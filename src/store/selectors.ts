import type { Household } from "@/domain/household";
import type { NotificationAccess } from "@/platform/notifications.types";
import { LIMITS } from "@/registry/limits";
import type { DeviceState } from "@/storage/device-state";
import { recordBytes } from "@/storage/snapshot";

import { selectHousehold, type StoreState } from "./state";

const NEARLY_FULL = 0.8;

export function getStoreUsage(household: Household): { share: number; isNearlyFull: boolean } {
  const share = recordBytes(household) / LIMITS.storeBytes;
  return { share, isNearlyFull: share >= NEARLY_FULL };
}

export function selectLastBackup({
  local,
  snapshot,
}: StoreState): DeviceState["lastBackups"][number] | undefined {
  return local.lastBackups.find(({ folder }) => folder === snapshot?.folder);
}

export function selectIsBackupCurrent(state: StoreState): boolean {
  return selectLastBackup(state)?.revision === state.snapshot?.revision;
}

/** Why reminders cannot be shown, or null. Someone who was never asked and needs none is not told. */
export function selectRemindersOffReason(
  state: StoreState,
): Exclude<NotificationAccess["permission"], "granted"> | null {
  const permission = state.reminders.access?.permission ?? "granted";
  if (permission !== "askable") return permission === "granted" ? null : permission;
  const needsReminders = selectHousehold(state).deadlines.some(({ status }) => status === "open");
  return state.local.permissionAsked || needsReminders ? permission : null;
}
