import { parseAmount } from "@/domain/parse-input";

type Format = typeof import("./format");

/** Loads the module afresh on a device with this locale. */
function loadIn(deviceLocale: string): Format {
  const EngineFormat = Intl.NumberFormat;
  const spy = jest
    .spyOn(Intl, "NumberFormat")
    .mockImplementation((locale, options) => new EngineFormat(locale ?? deviceLocale, options));
  let format!: Format;
  jest.isolateModules(() => {
    format = require("./format");
  });
  spy.mockRestore();
  return format;
}

test.each([
  ["en-GB", 1412.5, "GBP", "£1,412.50"],
  ["en-GB", 1412, null, "1,412.00"],
  ["de-DE", 1412.5, "EUR", "1.412,50\u00a0€"],
  ["en-US", 12000, "JPY", "¥12,000"],
  ["en-US", 12.5, "JPY", "¥12.50"],
  ["en-US", 12.5, "KWD", "KWD\u00a012.50"],
  ["he-IL", 5, "ILS", "5.00\u00a0₪"],
  ["ar-EG", 1412.5, "EUR", "€1,412.50"],
])("in %s, %d %s reads %s", (locale, amount, currency, expected) => {
  expect(loadIn(locale).formatAmount(amount, currency)).toBe(expected);
});

test.each(["ar-EG", "fa-IR", "bn-BD", "ne-NP"])("%s gets the digits that dates have", (locale) => {
  const { pluralize, formatBytes } = loadIn(locale);
  expect(pluralize(1200, "day")).toBe("1,200 days");
  expect(formatBytes(1.5 * 2 ** 20)).toBe("1.5 MB");
});

test.each([
  ["en-GB", "1412.50"],
  ["it-IT", "1412,50"],
  ["de-CH", "1412.50"],
  ["fa-IR", "1412.50"],
])("a form in %s starts with %s, and reads it back", (locale, expected) => {
  const { formatAmountInput, DEVICE_LOCALE } = loadIn(locale);
  expect(formatAmountInput(1412.5)).toBe(expected);
  expect(parseAmount(expected, DEVICE_LOCALE)).toEqual({ value: 1412.5 });
});

test("a currency's symbol is the one beside its amounts", () => {
  const symbols = ["EUR", "JPY", "CHF"].map(loadIn("de-DE").getCurrencySymbol);
  expect(symbols).toEqual(["€", "¥", "CHF"]);
});

test.each([
  ["00:05", "12:05\u00a0AM"],
  ["09:00", "9:00\u00a0AM"],
  ["12:00", "12:00\u00a0PM"],
  ["23:59", "11:59\u00a0PM"],
])("%s is %s on a 12-hour device", (time, expected) => {
  const { formatTime, set24HourClock } = loadIn("en-US");
  expect(formatTime(time)).toBe(time);
  set24HourClock(false);
  expect(formatTime(time)).toBe(expected);
});

test("a chart's figures are at most four characters long", () => {
  const values = [0.4, 412.5, 999.4, 999.5, 1_250, 9_960, 35_400, 999_499, 999_500, 123_456_789];
  expect(values.map(loadIn("en-GB").formatCompact).join(" ")).toBe(
    "0 413 999 1k 1.3k 10k 35k 999k 1M 123M",
  );
});
