import { Platform } from "react-native";

import { freshMedia } from "./media-state";
import { freshNotifications } from "./notification-state";

export const isAndroid = Platform.OS === "android";

export const DOCUMENTS = "file:///app/documents";
export const CACHE = "file:///app/cache";
export const APPLICATION_SUPPORT = "file:///app/Library/Application Support";

/** What outlives the app's process. */
const freshDisk = () => ({
  files: new Map<string, Buffer>(),
  folders: new Set([DOCUMENTS, CACHE, APPLICATION_SUPPORT]),
  /** The names of documents whose addresses hide them. */
  documentNames: new Map<string, string>(),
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
  /** Called while a copy is under way, with its target. */
  duringCopy(_uri: string): unknown {
    return null;
  },
  /** The hook that last ran out of space. While it is in place, the next look finds none free. */
  failedForSpace: null as unknown,
  /** How Android's document providers behave. */
  provider: {
    hidesNames: false,
    /** Gives no size and no date, which the library reports as zero. */
    hidesDetails: false,
    /** How many more reads find a file empty, as before a cloud has taken it in. */
    lateReads: 0,
    /** Serves a pipe, which `File.copy` takes for an empty file. */
    streams: false,
    serve: (bytes: Buffer) => bytes,
    store: (bytes: Buffer) => bytes,
  },
  /** Files that are listed as usual and fail to read, as on a worn card. */
  unreadable: [] as string[],
  /** Picked folders whose grant was withdrawn. */
  revoked: [] as string[],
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

// React Native has this on a phone, and its Jest preset does not.
globalThis.requestIdleCallback = (callback) => setTimeout(callback, 0);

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
  const { files, folders, documentNames, index, largeValues } = phone;
  const saved = {
    files: [...files],
    folders: [...folders],
    documentNames: [...documentNames],
    index: { ...index },
    largeValues: [...largeValues],
  };
  return () => {
    resetPhone();
    Object.assign(phone, {
      files: new Map(saved.files),
      folders: new Set(saved.folders),
      documentNames: new Map(saved.documentNames),
      index: { ...saved.index },
      largeValues: new Map(saved.largeValues),
    });
  };
}

export function fullDiskError(step: string) {
  if (step.startsWith("set")) {
    return new Error(
      isAndroid
        ? "database or disk is full (code 13)"
        : "Failed to write value.Error Domain=NSCocoaErrorDomain Code=640",
    );
  }
  if (isAndroid) return new Error("write failed: ENOSPC (No space left on device)");
  // For files, iOS gives no code, and a text in the phone's language.
  phone.failedForSpace = phone.beforeWrite;
  return new Error("Impossibile salvare il file perché lo spazio non è sufficiente.");
}

let filesOffered = 0;

/** A file as a picker hands it over: on Android a content address, which can only be copied. */
export function pickedFile(name: string, bytes: Uint8Array) {
  const uri = `${isAndroid ? "content://provider" : "file:///app/tmp"}/${filesOffered++}`;
  phone.files.set(uri, Buffer.from(bytes));
  return { uri, name, size: bytes.length };
}
