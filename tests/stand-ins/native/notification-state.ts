export const freshNotifications = () => ({
  permission: "unasked" as "unasked" | "granted" | "denied" | "provisional",
  answerToPrompt: "granted" as "granted" | "denied",
  prompts: 0,
  channels: new Map<string, { importance: number; sound?: string | null }>(),
  /** The library's list of pending notifications, and those of them that have a real alarm. */
  pending: new Map(),
  alarms: new Set<string>(),
  shown: new Map(),
  categories: new Map(),
  /** iOS shows a badge only if the prompt asked for one. */
  allowsBadge: true,
  badge: 0,
  lastResponse: null,
  droppedByLimit: 0,
  /** Whether the system takes this one without an error, and then does not hold it. */
  dropsSilently: (_identifier: string) => false,
  /** Called before each call into the notification library. It throws to make the call fail. */
  beforeNotificationCall(_call: string) {},
});
