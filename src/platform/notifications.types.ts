import type { Sound } from "@/registry/sounds";

export interface NotificationAccess {
  /** "askable" can still be prompted; "blocked" can be changed only in the system's settings. */
  permission: "granted" | "askable" | "blocked" | "unsupported";
  /** Sounds whose Android channel the owner has switched off. */
  blockedSounds: Sound[];
}

export interface NotificationText {
  title: string;
  body: string;
  sound: Sound;
}

/** The systems do not give a trigger back as it was set, so whatever sync needs travels in `data`. */
export interface PendingNotification {
  id: string;
  data: unknown;
}

export interface DatedNotification extends NotificationText {
  id: string;
  fireAt: number;
  data: Record<string, string>;
  /** Makes it come again and again, first this long from now. */
  repeatMs?: number;
  /** "Done" and "Remind me tomorrow". A browser has none. */
  hasButtons?: boolean;
  /** Android only. */
  staysAfterTap?: boolean;
  /** What the icon's badge becomes when it is delivered. */
  badge?: number;
}

/** A plain tap, or one of the two buttons. */
export type ResponseAction = "open" | "complete" | "snooze";

/** Opens pages of the system's settings. Each is null where there is no such page. */
export interface SystemPages {
  app: (() => Promise<void>) | null;
  /** Android's "Alarms & reminders", in a build that needs the owner to allow them. */
  alarms: (() => Promise<void>) | null;
  /** The page with Android's "Pause app activity if unused". */
  unusedApp: (() => Promise<void>) | null;
}

export interface NotificationScheduler {
  /** How many pending notifications the system holds before it drops some. */
  capacity: number;
  /** How long after its time the system may still deliver one. */
  lateDeliveryMs: number;
  /** True in a browser. */
  needsOpenApp: boolean;
  readAccess(): Promise<NotificationAccess>;
  requestPermission(): Promise<void>;
  systemPages: SystemPages;
  listPending(): Promise<PendingNotification[]>;
  /** Replaces a pending one with the same id. */
  schedule(notification: DatedNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  showNow(text: NotificationText): Promise<void>;
  listShown(): Promise<PendingNotification[]>;
  dismiss(id: string): Promise<void>;
  /** Null where the icon has no dependable badge. */
  setBadge: ((count: number) => Promise<void>) | null;
  /** Also reports the response that started the app. Returns a function that stops listening. */
  onResponse(listener: (action: ResponseAction, data: unknown) => void): () => void;
}
