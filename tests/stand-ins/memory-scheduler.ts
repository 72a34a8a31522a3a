import type {
  DatedNotification,
  NotificationAccess,
  NotificationScheduler,
} from "@/platform/notifications.types";

export interface MemoryScheduler extends NotificationScheduler {
  scheduled: DatedNotification[];
  permission: NotificationAccess["permission"];
}

/** Records what is scheduled, and has no faults. Those are in the stand-in for expo-notifications. */
export function createMemoryScheduler(earlier?: MemoryScheduler): MemoryScheduler {
  const scheduler: MemoryScheduler = {
    scheduled: [...(earlier?.scheduled ?? [])],
    permission: "granted",
    capacity: 64,
    lateDeliveryMs: 0,
    needsOpenApp: false,
    systemPages: { app: null, alarms: null, unusedApp: null },
    readAccess: async () => ({ permission: scheduler.permission, blockedSounds: [] }),
    async requestPermission() {},
    listPending: async () => [...scheduler.scheduled],
    async schedule(notification) {
      await scheduler.cancel(notification.id);
      scheduler.scheduled.push(notification);
    },
    async cancel(id) {
      scheduler.scheduled = scheduler.scheduled.filter((pending) => pending.id !== id);
    },
    async showNow() {},
    listShown: async () => [],
    async dismiss() {},
    setBadge: null,
    onResponse: () => () => {},
  };
  return scheduler;
}
