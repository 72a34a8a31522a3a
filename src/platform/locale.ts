import { getCalendars, getLocales } from "expo-localization";

import type { DeviceLocale } from "./locale.types";

export function getLocale(): DeviceLocale {
  const [{ regionCode, currencyCode }] = getLocales();
  return {
    region: regionCode,
    currency: /^[A-Z]{3}$/.test(currencyCode ?? "") ? currencyCode : null,
    uses24HourClock: getCalendars()[0].uses24hourClock !== false,
  };
}
