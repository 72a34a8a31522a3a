import { set24HourClock } from "@/lib/format";
import type { DeviceLocale } from "@/platform/locale.types";
import type { Device } from "@/platform/platform.types";

/** Reads the device's conventions, and has `formatTime` follow them. */
export function readLocale(device: Device): DeviceLocale {
  const locale = device.getLocale();
  set24HourClock(locale.uses24HourClock);
  return locale;
}
