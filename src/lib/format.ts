const deviceNumber = new Intl.NumberFormat();

/**
 * The locale in which numbers are written and read. Dates and words are English, so a locale with
 * digits of its own gives way to English. Hermes on iOS ignores the `numberingSystem` option.
 */
export const DEVICE_LOCALE =
  deviceNumber.format(1) === "1" ? deviceNumber.resolvedOptions().locale : "en";

const numberFormats = new Map<string, Intl.NumberFormat>();

/** Formatters are slow to build on a phone. Without `decimals`, a currency has its usual number. */
function getNumberFormat(decimals?: number, currency: string | null = null): Intl.NumberFormat {
  const key = `${decimals}${currency}`;
  const format =
    numberFormats.get(key) ??
    new Intl.NumberFormat(DEVICE_LOCALE, {
      ...(currency && { style: "currency", currency }),
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
  numberFormats.set(key, format);
  return format;
}

/** Right-to-left locales add marks that would turn an English line around. */
const stripDirectionMarks = (text: string): string => text.replace(/[\u200e\u200f\u061c]/g, "");

export function formatCount(count: number): string {
  return stripDirectionMarks(getNumberFormat(0).format(count));
}

/** "1.5" or "2" */
function formatTenths(value: number): string {
  const tenths = Math.round(value * 10);
  return getNumberFormat(tenths % 10 === 0 ? 0 : 1).format(tenths / 10);
}

/** "1 day", "2 days". */
export function pluralize(count: number, noun: string): string {
  return `${formatCount(count)} ${noun}${count === 1 ? "" : "s"}`;
}

/** "€412.50", or "412.50" without a currency. Yen and the like show decimals only if they have some. */
export function formatAmount(amount: number, currency: string | null = null): string {
  const isWholeUnits =
    currency !== null &&
    Number.isInteger(amount) &&
    !/0\D0/.test(getNumberFormat(undefined, currency).format(0));
  return stripDirectionMarks(getNumberFormat(isWholeUnits ? 0 : 2, currency).format(amount));
}

/** "412", "1.2k" or "35k", for a chart. Hermes on iOS has no compact notation. */
export function formatCompact(value: number): string {
  if (value < 999.5) return String(Math.round(value));
  const [scaled, suffix] = value < 999_500 ? [value / 1e3, "k"] : [value / 1e6, "M"];
  return `${scaled < 10 ? formatTenths(scaled) : formatCount(scaled)}${suffix}`;
}

/** "412,50": what a form starts with. It has the decimal mark of the screens, and no grouping. */
export function formatAmountInput(amount: number): string {
  return amount.toFixed(2).replace(".", getNumberFormat(1).format(0.5).charAt(1));
}

/** "€" for EUR, as the amounts on the screens have it. */
export function getCurrencySymbol(currency: string): string {
  return formatAmount(0, currency)
    .replace(/0(\D00)?/, "")
    .trim();
}

export function formatBytes(bytes: number): string {
  if (bytes < 2 ** 20) return `${formatCount(Math.ceil(bytes / 2 ** 10))} KB`;
  if (bytes < 2 ** 30) return `${formatTenths(bytes / 2 ** 20)} MB`;
  return `${formatTenths(bytes / 2 ** 30)} GB`;
}

let uses24HourClock = true;

/** The store passes on the system's switch, which Hermes' Intl does not follow dependably. */
export function set24HourClock(isOn: boolean): void {
  uses24HourClock = isOn;
}

/** Writes HH:mm as the device does: "21:05" or "9:05 PM". */
export function formatTime(time: string): string {
  if (uses24HourClock) return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)}\u00a0${hour < 12 ? "AM" : "PM"}`;
}
