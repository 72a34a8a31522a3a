import { isAndroid, phone } from "./phone";

export { AndroidImportance } from "expo-notifications/src/NotificationChannelManager.types";
export { IosAuthorizationStatus } from "expo-notifications/src/NotificationPermissions.types";
export const SchedulableTriggerInputTypes = { DATE: "date", TIME_INTERVAL: "timeInterval" };
export const DEFAULT_ACTION_IDENTIFIER = "expo.modules.notifications.actions.DEFAULT";

const IOS_PENDING_LIMIT = 64;
const ANDROID_ALARM_LIMIT = 500;
const ANDROID_SHOWN_LIMIT = 50;
const tapListeners = new Set<(response: unknown) => void>();
let foregroundHandler;

/** Each call takes a turn, as a native one does, so that callers can overlap. */
async function call(name: string) {
  await Promise.resolve();
  phone.beforeNotificationCall(name);
}

/** Neither system gives the trigger or the sound back as they were set. */
const readBack = ({ identifier, content, trigger }) => ({
  identifier,
  content: {
    ...content,
    data: JSON.parse(JSON.stringify(content.data ?? {})),
    sound: content.sound ? "custom" : null,
  },
  trigger: isAndroid ? { type: "date", value: trigger.date } : { type: "timeInterval", seconds: 1 },
});

const isAllowed = () => ["granted", "provisional"].includes(phone.permission);

function show(request) {
  const isBlocked = phone.channels.get(request.trigger.channelId)?.importance === 2;
  const isFull =
    isAndroid && phone.shown.size >= ANDROID_SHOWN_LIMIT && !phone.shown.has(request.identifier);
  if (!isAllowed() || isBlocked || isFull) return false;
  phone.shown.set(request.identifier, request);
  if (!isAndroid && phone.allowsBadge) phone.badge = request.content.badge ?? phone.badge;
  return true;
}

export async function setNotificationCategoryAsync(id: string, buttons) {
  await call("category");
  if (/[:-]/.test(id)) throw new Error("A category id must have no colon or hyphen.");
  phone.categories.set(id, buttons);
}

export async function setBadgeCountAsync(count: number) {
  await call("badge");
  if (isAndroid && count === 0) phone.shown.clear();
  const canShow = !isAndroid && isAllowed() && phone.allowsBadge;
  if (canShow) phone.badge = count;
  return canShow;
}

export const setNotificationHandler = (handler) => (foregroundHandler = handler);

/** A channel cannot be changed once it exists. */
export async function setNotificationChannelAsync(id: string, channel) {
  await call("channel");
  if (!isAndroid) return null;
  if (channel.sound === "default")
    throw new Error("Custom sound 'default' not found in native app.");
  if (!phone.channels.has(id)) phone.channels.set(id, channel);
  return phone.channels.get(id);
}

export async function getPermissionsAsync() {
  await call("permission");
  const { permission } = phone;
  const canAskAgain = permission !== "denied";
  // Android says "denied" before it has ever asked, and its `granted` flag can disagree.
  if (isAndroid)
    return { status: permission === "granted" ? "granted" : "denied", granted: true, canAskAgain };
  const [status, iosStatus] = {
    unasked: ["undetermined", 0],
    denied: ["denied", 1],
    granted: ["granted", 2],
    provisional: ["undetermined", 3],
  }[permission];
  return { status, granted: status === "granted", canAskAgain, ios: { status: iosStatus } };
}

export async function requestPermissionsAsync({ ios }) {
  await call("prompt");
  if (phone.permission === "unasked" && (!isAndroid || phone.channels.size > 0)) {
    phone.prompts++;
    phone.allowsBadge = ios.allowBadge === true;
    phone.permission = phone.answerToPrompt;
  }
  return getPermissionsAsync();
}

export async function scheduleNotificationAsync({
  identifier = `generated-${phone.shown.size}`,
  content,
  trigger,
}) {
  await call(`schedule ${identifier}`);
  // iOS refuses an app that is not authorised. Android schedules, and shows nothing.
  if (!isAndroid && !isAllowed()) throw new Error("Source is not authorized.");
  if (trigger.repeats && trigger.seconds < 60) throw new Error("The interval is too short.");
  const date = trigger.date ?? Date.now() + trigger.seconds * 1_000;
  const request = { identifier, content, trigger: { ...trigger, date } };
  if (!trigger.type) {
    show(request);
  } else if (phone.dropsSilently(identifier)) {
    phone.pending.delete(identifier);
  } else if (date <= Date.now()) {
    // Android takes a past date as a removal, and iOS refuses it.
    if (!isAndroid) throw new Error("time interval must be greater than 0");
    phone.pending.delete(identifier);
  } else if (isAndroid || phone.pending.has(identifier) || phone.pending.size < IOS_PENDING_LIMIT) {
    phone.pending.set(identifier, request);
    if (phone.pending.size > ANDROID_ALARM_LIMIT) throw new Error("Too many alarms.");
    phone.alarms.add(identifier);
  } else {
    phone.droppedByLimit++;
  }
  return identifier;
}

export async function cancelScheduledNotificationAsync(identifier: string) {
  await call(`cancel ${identifier}`);
  phone.pending.delete(identifier);
}

export async function getAllScheduledNotificationsAsync() {
  await call("list");
  return [...phone.pending.values()].map(readBack);
}

export async function getPresentedNotificationsAsync() {
  await call("list shown");
  return [...phone.shown.values()].map((request) => ({ request: readBack(request) }));
}

export async function dismissNotificationAsync(identifier: string) {
  await call(`dismiss ${identifier}`);
  phone.shown.delete(identifier);
}

export const getLastNotificationResponse = () => phone.lastResponse;
export const clearLastNotificationResponse = () => (phone.lastResponse = null);

export function addNotificationResponseReceivedListener(listener) {
  tapListeners.add(listener);
  return { remove: () => tapListeners.delete(listener) };
}

/** What the system and the owner do to notifications. */
export const system = {
  /** Delivers the alarms that were due at least `lateness` ago, and gives those that showed. */
  deliver(lateness = 0) {
    const shown = [];
    for (const [identifier, request] of phone.pending) {
      const { trigger } = request;
      if (trigger.date + lateness > Date.now() || !phone.alarms.has(identifier)) continue;
      if (trigger.repeats) trigger.date = Date.now() + trigger.seconds * 1_000;
      else phone.pending.delete(identifier);
      if (show(request)) shown.push(request);
    }
    return shown;
  },
  /** Android drops the alarms and keeps the library's list of them. */
  forceStop: () => isAndroid && phone.alarms.clear(),
  /** Taps a notification, or its button with this title. */
  tap(request, buttonTitle?: string) {
    const { categoryIdentifier, autoDismiss = true } = request.content;
    const button = phone.categories
      .get(categoryIdentifier)
      ?.find((one) => one.buttonTitle === buttonTitle);
    if (buttonTitle && !button) throw new Error(`There is no button "${buttonTitle}".`);
    // Android dismisses a notification on a plain tap only, and iOS on any.
    if (!isAndroid || (autoDismiss && !button)) phone.shown.delete(request.identifier);
    // One that does not open the app is lost. The default differs between the systems.
    if (button && !(button.options?.opensAppToForeground ?? isAndroid)) return;
    system.respond({
      actionIdentifier: button?.identifier ?? DEFAULT_ACTION_IDENTIFIER,
      notification: { request: readBack(request) },
    });
  },
  respond(response) {
    phone.lastResponse = response;
    for (const listener of tapListeners) listener(response);
  },
  foregroundBehaviour: () => foregroundHandler.handleNotification(),
  /** What will really be delivered, earliest first. */
  upcoming: () =>
    [...phone.pending.values()]
      .filter(
        ({ identifier, trigger }) => phone.alarms.has(identifier) && trigger.date > Date.now(),
      )
      .sort((left, right) => left.trigger.date - right.trigger.date),
  upcomingTimes: () => system.upcoming().map(({ trigger }) => new Date(trigger.date).toISOString()),
};
