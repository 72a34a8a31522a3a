/** Starting points only: Android takes them from the language, wherever the phone is. */
export interface DeviceLocale {
  /** An ISO 3166 code, such as "IT". */
  region: string | null;
  /** An ISO 4217 code. A browser does not say. */
  currency: string | null;
}
