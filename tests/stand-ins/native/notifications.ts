import { isAndroid, phone } from "./phone";

export { AndroidImportance } from "expo-notifications/src/NotificationChannelManager.types";
export { IosAuthorizationStatus } from "expo-notifications/src/NotificationPermissions.types";
export const SchedulableTriggerInputTypes = { DATE: "date" };

const IOS_PENDING_LIMIT = 64;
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

function show(request) {
  const isBlocked = phone.channels.get(request.trigger.channelId)?.importance === 2;
  if (["granted", "provisional"].includes(phone.permission) && !isBlocked)
    phone.shown.set(request.identifier, request);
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

export async function requestPermissionsAsync() {
  if (phone.permission === "unasked" && (!isAndroid || phone.channels.size > 0)) {
    phone.prompts++;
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
  const request = { identifier, content, trigger };
  if (!trigger.type) {
    show(request);
  } else if (trigger.date <= Date.now()) {
    // Android takes a past date as a removal, and iOS refuses it.
    if (!isAndroid) throw new Error("time interval must be greater than 0");
    phone.pending.delete(identifier);
  } else if (isAndroid || phone.pending.has(identifier) || phone.pending.size < IOS_PENDING_LIMIT) {
    phone.pending.set(identifier, request);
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

export const getLastNotificationResponse = () => phone.lastTap;
export const clearLastNotificationResponse = () => (phone.lastTap = null);

export function addNotificationResponseReceivedListener(listener) {
  tapListeners.add(listener);
  return { remove: () => tapListeners.delete(listener) };
}

/** What the system and the owner do to notifications. */
export const system = {
  /** Delivers the alarms that were due at least `lateness` ago. */
  deliver(lateness = 0) {
    for (const [identifier, request] of phone.pending) {
      if (request.trigger.date + lateness > Date.now() || !phone.alarms.has(identifier)) continue;
      phone.pending.delete(identifier);
      show(request);
    }
  },
  /** Android drops the alarms and keeps the library's list of them. */
  forceStop: () => isAndroid && phone.alarms.clear(),
  tap(request) {
    phone.lastTap = { notification: { request: readBack(request) } };
    for (const listener of tapListeners) listener(phone.lastTap);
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
