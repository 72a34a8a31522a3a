import { getLocales } from "expo-localization";

import type { DeviceLocale } from "./locale.types";

export function getLocale(): DeviceLocale {
  // In a browser, expo-localization answers null for the clock.
  const { hour12 } = new Intl.DateTimeFormat(undefined, { hour: "numeric" }).resolvedOptions();
  return { region: getLocales()[0].regionCode, currency: null, uses24HourClock: !hour12 };
}
