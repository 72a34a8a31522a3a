import { createInstantResolver, wallMinute, wallTimeAt } from "./wall-clock";

const EngineFormat = Intl.DateTimeFormat;

/** Makes new formatters behave as some phones' do. Each test uses a zone of its own, as they are cached. */
function withOptions(change: (options: Intl.DateTimeFormatOptions) => Intl.DateTimeFormatOptions) {
  jest
    .spyOn(Intl, "DateTimeFormat")
    .mockImplementation((locale, options) => new EngineFormat(locale, change(options)));
}

afterEach(() => jest.restoreAllMocks());

test("a phone that formats with 12 hours moves no reminder", () => {
  withOptions((options) => ({ ...options, hour12: true }));
  const times = ["00:00", "00:30", "09:00", "11:59", "12:00", "12:30", "21:05"];
  const read = times.map((time) =>
    wallTimeAt(Date.parse(`2027-03-01T${time}+09:00`), "Asia/Tokyo"),
  );
  expect(read).toEqual(times.map((time) => ({ day: "2027-03-01", time })));
  expect(createInstantResolver("Asia/Tokyo")(wallMinute(read[2]))).toBe(Date.parse("2027-03-01"));
});

test.each([
  ["GMT+03:00", "2027-03-02", "02:00"],
  ["GMT-03:30", "2027-03-01", "19:30"],
  ["GMT-00:30", "2027-03-01", "22:30"],
  ["GMT+3", "2027-03-02", "02:00"],
  ["+0545", "2027-03-02", "04:45"],
  ["Etc/GMT+3", "2027-03-01", "20:00"],
])("the zone %s is understood", (zone, day, time) => {
  const instant = Date.parse("2027-03-01T23:00Z");
  expect(wallTimeAt(instant, zone)).toEqual({ day, time });
  expect(createInstantResolver(zone)(wallMinute({ day, time }))).toBe(instant);
});

test("a zone that Intl does not know is read as the device's own", () => {
  withOptions((options) => ({ timeZone: "Asia/Dubai", ...options }));
  expect(wallTimeAt(Date.parse("2027-03-01T08:00Z"), "Etc/Nowhere").time).toBe("12:00");
});
