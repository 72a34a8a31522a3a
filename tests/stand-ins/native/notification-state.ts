export const freshNotifications = () => ({
  permission: "unasked" as "unasked" | "granted" | "denied" | "provisional",
  answerToPrompt: "granted" as "granted" | "denied",
  prompts: 0,
  channels: new Map<string, { importance: number; sound?: string | null }>(),
  /** The library's list of pending notifications, and those of them that have a real alarm. */
  pending: new Map(),
  alarms: new Set<string>(),
  shown: new Map(),
  lastTap: null,
  droppedByLimit: 0,
  /** Called before each call into the notification library. It throws to make the call fail. */
  beforeNotificationCall(_call: string) {},
});
