import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";

import { SOUND_LABELS, SOUNDS, type Sound } from "@/registry/sounds";

import type {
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

// Without a handler, a reminder that arrives while the app is open is discarded.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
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
  capacity: isAndroid ? Infinity : 64,
  // Android's inexact alarms can be hours late. iOS needs only a moment for those due together.
  lateDeliveryMs: isAndroid ? 24 * 3_600_000 : 10_000,
  needsOpenApp: false,
  async readAccess() {
    const blockedSounds = await prepareChannels();
    return { permission: toPermission(await Notifications.getPermissionsAsync()), blockedSounds };
  },
  async requestPermission() {
    // Android 13 shows no prompt until a channel exists.
    await prepareChannels();
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },
  // Both of Android's switches came with version 12.
  get systemPages() {
    const hasSwitches = isAndroid && Number(Platform.Version) >= 31;
    const app = (): Promise<void> => Linking.openSettings();
    const alarms = (): Promise<void> =>
      Linking.sendIntent("android.settings.REQUEST_SCHEDULE_EXACT_ALARM");
    return { app, alarms: hasSwitches ? alarms : null, unusedApp: hasSwitches ? app : null };
  },
  listPending: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(toPending),
  async schedule({ id, fireAt, title, body, sound, data }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data, sound: CONTENT_SOUNDS[sound] },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: fireAt,
        channelId: getChannelId(sound),
      },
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
  onTap(listener) {
    function handle(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handle);
    handle(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
