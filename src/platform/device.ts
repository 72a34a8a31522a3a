import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";

import { backupFolders } from "./backup-folders";
import { disk } from "./disk";
import { getLocale } from "./locale";
import { notifications } from "./notifications";
import { otherTabs } from "./other-tabs";
import { pause } from "./pause";
import { pickers } from "./pickers";
import type { Device } from "./platform.types";
import { printer } from "./printer";
import { sharing } from "./sharing";

export const device: Device = {
  appVersion: Constants.expoConfig?.version ?? "unknown",
  newId: randomUUID,
  getLocale,
  clock: {
    now: () => Date.now(),
    // A new formatter asks the system for its zone; Hermes caches the one that Date uses.
    zone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
    pause,
  },
  keyValue: {
    read: (key) => AsyncStorage.getItem(key),
    write: (key, value) => AsyncStorage.setItem(key, value),
  },
  otherTabs,
  disk,
  backupFolders,
  notifications,
  pickers,
  printer,
  sharing,
};
