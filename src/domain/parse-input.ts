import { memoize } from "es-toolkit/function/memoize";

import { CURRENCY_CODES } from "@/registry/currencies";

/** A number read from typed text, or why it could not be read. */
export type ParseResult = { value: number } | { problem: string };

/** Unicode puts each script's digits in a run of ten that starts with zero. */
function getDigitValue(digit: string): number {
  const code = digit.codePointAt(0) ?? 0;
  let first = code;
  while (/\p{Nd}/u.test(String.fromCodePoint(first - 1))) first--;
  return (code - first) % 10;
}

function normalizeDigits(typed: string): string {
  return typed
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .replace(/\p{Nd}/gu, (digit) => String(getDigitValue(digit)))
    .replaceAll("\u066b", ".")
    .replaceAll("\u066c", " ")
    .trim();
}

/** "45000", "45,000", "45 000" or "1,45,000", with one kind of separator throughout. */
const GROUPED_DIGITS = /^(?:\d+|[1-9]\d{0,2}([.,'’\s])(?:\d{2,3}\1)*\d{3})$/;

const ungroup = (digits: string): string => digits.replace(/\D/g, "");

export function parseInteger(typed: string, problem: string): ParseResult {
  const text = normalizeDigits(typed);
  return GROUPED_DIGITS.test(text) ? { value: Number(ungroup(text)) } : { problem };
}

const UNIT_AT_END = /(?:(kms?|kilomet(?:re|er)s?)|mi|miles?)\.?$/i;

/** "28,000 mi" gives "28,000" and "mi". The unit is null if none is typed. */
export function splitUnit(typed: string): [number: string, unit: "km" | "mi" | null] {
  const text = typed.trim();
  const match = UNIT_AT_END.exec(text);
  return match ? [text.slice(0, match.index).trim(), match[1] ? "km" : "mi"] : [text, null];
}

// Any other word is refused, since "5 MIO" or "2 lakh" would otherwise be read as 5 or 2.
const CURRENCY_WORDS =
  "[Ee]ur(?:os?)?|usd|gbp|chf|[Kk]r|Fr|zł|Kč|Ft|[Ll]ei|TL|tl|[Rr]s|Rp|RM|R|S/|din|K[Ss]h|Tk|Dhs?|[KBJ]D|D[AHT]|RMB|NIS|NTD|CFA|KSH|DHS|LEI|DIN|SFR|[DNS]KR|лв|руб|грн|円|元|원";
const CURRENCY = String.raw`${CURRENCY_CODES.join("|")}|(?:${CURRENCY_WORDS})\.?`;
// After the number, only a country's letters may go with a symbol, since "5 K€" is five thousand.
const CURRENCY_AT_EITHER_END = new RegExp(
  String.raw`^(?:[A-Z]{0,2}\p{Sc}|${CURRENCY})|(?:(?:US|AU?|CA?|NZ|HK|SG?|MX|NT|RD?)\$|\p{Sc}|${CURRENCY})$`,
  "gu",
);

/** "12.500" is twelve and a half in dinars, and twelve thousand to someone from abroad. */
function describeThreeDecimals(text: string, mark: string): string {
  const rounded = (Math.round(Number(ungroup(text)) / 10) / 100).toFixed(2).replace(".", mark);
  const thousands = GROUPED_DIGITS.test(text) ? `, or ${ungroup(text)} if you mean thousands` : "";
  return `Use at most two decimals. Type ${rounded}${thousands}.`;
}

/** Formatters are slow to build on a phone, and a spreadsheet has an amount on every row. */
const getDecimalMark = memoize((locale: string) =>
  new Intl.NumberFormat(locale).format(0.5).includes(",") ? "," : ".",
);

/** The locale decides only "1,234" and "1.234", which could be either a thousand or decimals. */
export function parseAmount(typed: string, locale: string): ParseResult {
  const text = normalizeDigits(typed).replace(CURRENCY_AT_EITHER_END, "").trim();
  if (/^[-−].*\d/.test(text)) return { problem: "An amount cannot be negative." };

  const localDecimalMark = getDecimalMark(locale);
  if (/^\d+([.,])\d{3}$/.exec(text)?.[1] === localDecimalMark) {
    return { problem: describeThreeDecimals(text, localDecimalMark) };
  }

  const [, whole = text, mark, decimals = ""] = /^(.*)([.,])(\d{0,2}|[-–])$/.exec(text) ?? [];
  const isNumber =
    /\d/.test(text) && GROUPED_DIGITS.test(whole || "0") && !(mark && whole.includes(mark));
  return isNumber
    ? { value: Number(`${ungroup(whole) || 0}.${ungroup(decimals) || 0}`) }
    : { problem: `Enter an amount with at most two decimals, such as 412${localDecimalMark}50.` };
}
