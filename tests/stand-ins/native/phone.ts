import { Platform } from "react-native";

import { freshMedia } from "./media-state";
import { freshNotifications } from "./notification-state";

export const isAndroid = Platform.OS === "android";

export const DOCUMENTS = "file:///app/documents";
export const CACHE = "file:///app/cache";

/** What outlives the app's process. */
const freshDisk = () => ({
  files: new Map<string, Buffer>(),
  folders: new Set([DOCUMENTS, CACHE]),
  /** AsyncStorage: Android's table, or the index and the files of large values on iOS. */
  index: {} as Record<string, string | null>,
  largeValues: new Map<string, string>(),
});

const freshPhone = () => ({
  ...freshDisk(),
  zone: "Europe/Rome",
  freeBytes: (2 ** 36) as number | null,
  /** Called before each step that changes storage. It throws to make the step fail. */
  beforeWrite(_step: string) {},
  /** What AsyncStorage holds in memory on iOS. */
  loadedIndex: null as Record<string, string | null> | null,
  cachedValues: new Map<string, string>(),
  openHandles: 0,
  /** The app's one store, which lasts as long as its process. */
  store: null,

  locale: { regionCode: "US", currencyCode: null },
  uses24hourClock: true,
  pickedFolder: null as string | null,
  ...freshNotifications(),
  ...freshMedia(),
});

/** The state of the stand-in phone, which all the native stand-ins share. */
export const phone = freshPhone();

export const resetPhone = () => Object.assign(phone, freshPhone());

export function endProcess() {
  Object.assign(phone, {
    store: null,
    loadedIndex: null,
    cachedValues: new Map(),
    beforeWrite() {},
  });
}

export function saveDisk() {
  const { files, folders, index, largeValues } = phone;
  const saved = {
    files: [...files],
    folders: [...folders],
    index: { ...index },
    largeValues: [...largeValues],
  };
  return () => {
    resetPhone();
    Object.assign(phone, {
      files: new Map(saved.files),
      folders: new Set(saved.folders),
      index: { ...saved.index },
      largeValues: new Map(saved.largeValues),
    });
  };
}

export function fullDiskError(step: string) {
  if (!isAndroid)
    return new Error("Failed to write value. Error Domain=NSCocoaErrorDomain Code=640");
  return new Error(
    step.startsWith("set")
      ? "database or disk is full (code 13)"
      : "write failed: ENOSPC (No space left on device)",
  );
}

let filesOffered = 0;

/** A file as a picker hands it over: on Android a content address, which can only be copied. */
export function pickedFile(name: string, bytes: Uint8Array) {
  const uri = `${isAndroid ? "content://provider" : "file:///app/tmp"}/${filesOffered++}`;
  phone.files.set(uri, Buffer.from(bytes));
  return { uri, name, size: bytes.length };
}
