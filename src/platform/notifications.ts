import Constants from "expo-constants";
import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";

import { logError } from "@/lib/errors";
import { SOUND_LABELS, SOUNDS, type Sound } from "@/registry/sounds";

import type {
  DatedNotification,
  NotificationAccess,
  NotificationScheduler,
  PendingNotification,
} from "./notifications.types";

const isAndroid = Platform.OS === "android";

/** Only false is silent. */
const CONTENT_SOUNDS = { default: true, none: false, chime: "chime.wav", bell: "bell.wav" };

/** A channel with no sound key has the default one, and null is silent. */
const CHANNEL_SOUNDS: Record<Sound, { sound?: string | null }> = {
  default: {},
  none: { sound: null },
  chime: { sound: CONTENT_SOUNDS.chime },
  bell: { sound: CONTENT_SOUNDS.bell },
};

/** A channel cannot be changed once it exists, so a new behaviour needs a new number here. */
const getChannelId = (sound: Sound): string => `reminders-${sound}-1`;

const CATEGORY_ID = "deadline";

const BUTTONS = [
  { identifier: "complete", buttonTitle: "Done" },
  { identifier: "snooze", buttonTitle: "Remind me tomorrow" },
] as const;

// Without a handler, a reminder that arrives while the app is open is discarded.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: !isAndroid,
  }),
});

/** Creates the channels that are missing, and gives the sounds of those that are switched off. */
async function prepareChannels(): Promise<Sound[]> {
  const blocked: Sound[] = [];
  for (const sound of isAndroid ? SOUNDS : []) {
    const channel = await Notifications.setNotificationChannelAsync(getChannelId(sound), {
      name: `Reminders (sound: ${SOUND_LABELS[sound]})`,
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: sound !== "none",
      ...CHANNEL_SOUNDS[sound],
    });
    if (channel?.importance === Notifications.AndroidImportance.NONE) blocked.push(sound);
  }
  return blocked;
}

/** Reminders still come without buttons or channels, and Expo Go on Android refuses channels. */
async function prepare(): Promise<Sound[]> {
  // A button that does not open the app is lost when the app is not running.
  const buttons = BUTTONS.map((button) => ({ ...button, options: { opensAppToForeground: true } }));
  await Notifications.setNotificationCategoryAsync(CATEGORY_ID, buttons).catch((error: unknown) =>
    logError("Registering the buttons", error),
  );
  return prepareChannels().catch((error: unknown) => {
    logError("Creating the channels", error);
    return [];
  });
}

function toTrigger({
  fireAt,
  repeatMs,
  sound,
}: DatedNotification): Notifications.SchedulableNotificationTriggerInput {
  const { DATE, TIME_INTERVAL } = Notifications.SchedulableTriggerInputTypes;
  const channelId = getChannelId(sound);
  return repeatMs
    ? { type: TIME_INTERVAL, seconds: repeatMs / 1_000, repeats: true, channelId }
    : { type: DATE, date: fireAt, channelId };
}

function toPermission({
  status,
  canAskAgain,
  ios,
}: Notifications.NotificationPermissionsStatus): NotificationAccess["permission"] {
  // On Android `granted` can be true while the status is denied. On iOS the status hides these two.
  const { PROVISIONAL, EPHEMERAL } = Notifications.IosAuthorizationStatus;
  if (status === "granted" || ios?.status === PROVISIONAL || ios?.status === EPHEMERAL) {
    return "granted";
  }
  // Before Android 13 there is no prompt, only the switch in the system's settings.
  const hasPrompt = !isAndroid || Number(Platform.Version) >= 33;
  return canAskAgain && hasPrompt ? "askable" : "blocked";
}

const toPending = ({
  identifier,
  content,
}: Notifications.NotificationRequest): PendingNotification => ({
  id: identifier,
  data: content.data,
});

export const notifications: NotificationScheduler = {
  // Android throws at 500 alarms, and still lists the one that it refused.
  capacity: isAndroid ? 400 : 64,
  // Android can defer an inexact alarm by a day or more. iOS needs a moment for those due together.
  lateDeliveryMs: isAndroid ? 72 * 3_600_000 : 10_000,
  needsOpenApp: false,
  async readAccess() {
    const blockedSounds = await prepare();
    return { permission: toPermission(await Notifications.getPermissionsAsync()), blockedSounds };
  },
  async requestPermission() {
    // Android 13 shows no prompt until a channel exists.
    await prepare();
    await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true, allowBadge: true },
    });
  },
  // Both of Android's switches came with version 12.
  get systemPages() {
    const hasSwitches = isAndroid && Number(Platform.Version) >= 31;
    const asksForAlarms = hasSwitches && Constants.expoConfig?.extra?.needsAlarmConsent === true;
    const app = (): Promise<void> => Linking.openSettings();
    const alarms = (): Promise<void> =>
      Linking.sendIntent("android.settings.REQUEST_SCHEDULE_EXACT_ALARM");
    return { app, alarms: asksForAlarms ? alarms : null, unusedApp: hasSwitches ? app : null };
  },
  listPending: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(toPending),
  async schedule(notification) {
    const { id, title, body, sound, data, badge, hasButtons, staysAfterTap } = notification;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        data,
        sound: CONTENT_SOUNDS[sound],
        autoDismiss: !staysAfterTap,
        ...(badge !== undefined && { badge }),
        ...(hasButtons && { categoryIdentifier: CATEGORY_ID }),
      },
      trigger: toTrigger(notification),
    });
  },
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  async showNow({ title, body, sound }) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: CONTENT_SOUNDS[sound] },
      // A trigger with a channel and no type fires at once.
      trigger: { channelId: getChannelId(sound) },
    });
  },
  listShown: async () =>
    (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => toPending(request)),
  dismiss: (id) => Notifications.dismissNotificationAsync(id),
  // On Android a count of 0 clears the tray, and other counts show on some launchers only.
  setBadge: isAndroid
    ? null
    : async (count) => void (await Notifications.setBadgeCountAsync(count)),
  onResponse(listener) {
    function handle(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      const button = BUTTONS.find(({ identifier }) => identifier === response.actionIdentifier);
      listener(button?.identifier ?? "open", response.notification.request.content.data);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handle);
    handle(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
