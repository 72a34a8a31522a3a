export interface DeviceLocale {
  /** An ISO 3166 code, such as "IT". Only a starting point: Android takes it from the language. */
  region: string | null;
  /** An ISO 4217 code, and a starting point too. A browser does not say. */
  currency: string | null;
  uses24HourClock: boolean;
}
