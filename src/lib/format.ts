const wholeNumber = new Intl.NumberFormat(undefined, { maximumFractionDigits: 0 });
const oneDecimal = new Intl.NumberFormat(undefined, { maximumFractionDigits: 1 });
const twoDecimals = new Intl.NumberFormat(undefined, {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});

export const DEVICE_LOCALE = wholeNumber.resolvedOptions().locale;

export function formatCount(count: number): string {
  return wholeNumber.format(count);
}

/** "1 day", "2 days". */
export function pluralize(count: number, noun: string): string {
  return `${formatCount(count)} ${noun}${count === 1 ? "" : "s"}`;
}

export function formatKm(km: number): string {
  return `${formatCount(km)} km`;
}

export function formatAmount(amount: number, currency: string | null = null): string {
  return currency ? `${twoDecimals.format(amount)} ${currency}` : twoDecimals.format(amount);
}

export function formatBytes(bytes: number): string {
  if (bytes < 2 ** 20) return `${formatCount(Math.ceil(bytes / 2 ** 10))} KB`;
  if (bytes < 2 ** 30) return `${oneDecimal.format(bytes / 2 ** 20)} MB`;
  return `${oneDecimal.format(bytes / 2 ** 30)} GB`;
}
