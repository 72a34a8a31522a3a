/** A number read from typed text, or why it could not be read. */
export type ParseResult = { value: number } | { problem: string };

/** The code point of zero in the scripts whose keypads type their own digits. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];

function normalizeDigits(typed: string): string {
  return typed
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .replace(/\p{Nd}/gu, (digit) => {
      const code = digit.charCodeAt(0);
      const zero = ZEROS.find((first) => code >= first && code <= first + 9);
      return zero === undefined ? digit : String(code - zero);
    })
    .replaceAll("\u066b", ".")
    .replaceAll("\u066c", " ")
    .trim();
}

export function normalizePlate(typed: string): string {
  return (
    typed
      .normalize("NFKC")
      .replace(/[\s\p{Pd}\p{Cf}.·•・:_/]/gu, "")
      .toUpperCase()
      // Dropping a separator can leave a letter and its accent side by side.
      .normalize()
  );
}

/** "45000", "45,000", "45 000" or "1,45,000", with one kind of separator throughout. */
const GROUPED_DIGITS = /^(?:\d+|[1-9]\d{0,2}([.,'’\s])(?:\d{2,3}\1)*\d{3})$/;

const ungroup = (digits: string): string => digits.replace(/\D/g, "");

export function parseInteger(typed: string, problem: string): ParseResult {
  const text = normalizeDigits(typed);
  return GROUPED_DIGITS.test(text) ? { value: Number(ungroup(text)) } : { problem };
}

export function parseKilometres(typed: string): ParseResult {
  if (/^\s*[-−]/.test(typed)) return { problem: "Mileage cannot be negative." };
  return parseInteger(typed.replace(/kms?\.?\s*$/i, ""), "Enter whole kilometres, such as 45000.");
}

const CURRENCY = String.raw`(?:[A-Z]{0,2}\p{Sc}|[A-Z]{3}|[Ee]ur(?:os?)?|usd|gbp|chf|[Kk]r\.?|Fr\.?|zł|Kč|Ft|lei)`;
const CURRENCY_AT_EITHER_END = new RegExp(`^${CURRENCY}|${CURRENCY}$`, "gu");

/** The locale decides only "1,234" and "1.234", which could be either a thousand or decimals. */
export function parseAmount(typed: string, locale: string): ParseResult {
  const text = normalizeDigits(typed).replace(CURRENCY_AT_EITHER_END, "").trim();
  if (/^[-−]/.test(text)) return { problem: "An amount cannot be negative." };

  const localDecimalMark = new Intl.NumberFormat(locale).format(0.5).includes(",") ? "," : ".";
  if (/^\d+([.,])\d{3}$/.exec(text)?.[1] === localDecimalMark) {
    return { problem: `Use at most two decimals. For thousands, type ${ungroup(text)}.` };
  }

  const [, whole = text, mark, decimals = ""] = /^(.*)([.,])(\d{0,2}|[-–])$/.exec(text) ?? [];
  const isNumber =
    /\d/.test(text) && GROUPED_DIGITS.test(whole || "0") && !(mark && whole.includes(mark));
  return isNumber
    ? { value: Number(`${ungroup(whole) || 0}.${ungroup(decimals) || 0}`) }
    : { problem: "Enter an amount with at most two decimals, such as 412.50." };
}
