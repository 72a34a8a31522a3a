import * as fc from "fast-check";

import typedValues from "@tests/fixtures/cases/typed-values.json";
import { householdWith } from "@tests/support/households";
import { TODAY } from "@tests/support/now";
import { deadlineFields, sampleVehicle, vehicleFields } from "@tests/support/samples";

import { createCompletionSchema, createDeadlineSchema, createVehicleSchema } from "./forms";
import { changeUnit } from "./number-inputs";
import { toRepeatValues } from "./repeat-form";

const panda = sampleVehicle();
const mini = sampleVehicle({ plate: "MINI1", distanceUnit: "mi" });

const readVehicle = (typed: object, vehicles = [], original = undefined) =>
  createVehicleSchema(vehicles, TODAY, original).safeParse({
    ...vehicleFields(),
    nickname: "",
    notes: "",
    year: "2019",
    mileageKm: "0",
    ...typed,
  });

const readDeadline = (typed: object, locale = "en-US") =>
  createDeadlineSchema(householdWith([panda, mini]), locale).safeParse({
    ...deadlineFields(panda.id),
    ...toRepeatValues(null, null, "km"),
    ...{ title: "", amount: "", notes: "", mileageThresholdKm: "", removedAttachmentIds: [] },
    ...typed,
  });

const refusalOf = (result) =>
  result.error?.issues.map(({ path, message }) => `${path}: ${message}`)[0];

const MORE_CASES = [
  { field: "plate", typed: "TO\u0308L\u00a0AB\u200b123", value: "TÖLAB123" },
  { field: "plate", typed: "ＡＢ–１２", value: "AB12" },
  { field: "amount", typed: "CHF 80.–", locale: "de-CH", value: 80 },
  { field: "amount", typed: "1\u202f234,56\u00a0€", locale: "fr-FR", value: 1234.56 },
  { field: "amount", typed: "R$ 1.200,00", locale: "pt-BR", value: 1200 },
  { field: "amount", typed: "₹1,23,456.50", locale: "en-IN", value: 123456.5 },
  { field: "amount", typed: "٤١٢٫٥", locale: "ar-EG", value: 412.5 },
  { field: "amount", typed: ",5", locale: "it-IT", value: 0.5 },
  ...["5 MIO", "5 TSD", "MAX 500", "5 K€", "5M$"].map((typed) => ({
    field: "amount",
    typed,
    value: null,
  })),
  ...["5 AED", "KES 5", "5 RMB", "5 US$", "GH₵5"].map((typed) => ({
    field: "amount",
    typed,
    value: 5,
  })),
  { field: "plate", typed: "\u3164\u3164\u115f", value: null },
  { field: "plate", typed: "AB\u3164123", value: "AB123" },
  { field: "make", typed: "\u200b \u2060\u00ad", value: null },
  { field: "model", typed: "\u3164\u2800\ufe0f", value: null },
  { field: "make", typed: "ایران\u200cخودرو", value: "ایران\u200cخودرو" },
  { field: "amount", typed: "5k", locale: "en-US", value: null },
  { field: "amount", typed: "0,125", locale: "en-US", value: null },
  { field: "amount", typed: "1.234.56", locale: "en-US", value: null },
  { field: "amount", typed: "€", locale: "en-US", value: null },
  { field: "mileage", typed: " 45000KM ", value: 45000 },
  { field: "mileage", typed: "045000", value: 45000 },
  { field: "mileage", typed: "45000 mi", value: 72420 },
  { field: "mileage", typed: "45,000 Miles", value: 72420 },
  { field: "mileage", typed: "1,242,743 mi", value: null },
  { field: "mileage", typed: "45k", value: null },
  { field: "mileage", typed: "mi", value: null },
  { field: "amount", typed: "Rs. 1,500", locale: "en-IN", value: 1500 },
  { field: "amount", typed: "2 lakh", locale: "en-IN", value: null },
  { field: "amount", typed: "1 500 руб.", locale: "ru-RU", value: 1500 },
  { field: "amount", typed: "១៥០០", locale: "km-KH", value: 1500 },
  { field: "mileage", typed: "1.234,567", value: null },
  { field: "mileage", typed: "", value: null },
];

test.each([...typedValues.cases, ...MORE_CASES])(
  "$field typed as $typed gives $value",
  ({ field, typed, locale, value }) => {
    const name = field === "mileage" ? "mileageKm" : field;
    const result =
      field === "amount" ? readDeadline({ amount: typed }, locale) : readVehicle({ [name]: typed });
    if (value === null)
      expect(refusalOf(result)).toMatch(new RegExp(`^${name}: (?!Invalid|Too )[A-Z].+\\.$`));
    else expect(result.data[name]).toBe(value);
  },
);

test("an amount reads back as each locale writes it", () => {
  const locales = fc.constantFrom("en-US", "it-IT", "fr-FR", "de-CH", "en-IN", "pl-PL", "ar-EG");
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 99_999_999_999 }),
      locales,
      locales,
      (cents, writer, reader) => {
        const typed = (cents / 100).toLocaleString(writer, { minimumFractionDigits: 2 });
        expect(readDeadline({ amount: typed }, reader).data.amount).toBe(cents / 100);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

test("a duplicate plate names the vehicle that has it", () => {
  expect(refusalOf(readVehicle({ plate: "ab 123 cd" }, [panda]))).toBe(
    "plate: Fiat Panda already has the plate AB123CD.",
  );
});

test.each([
  [{ year: "1900" }, undefined],
  [{ year: "2028" }, undefined],
  [{ year: "1899" }, "year: Enter a year from 1900 to 2028."],
  [{ year: "2029" }, "year: Enter a year from 1900 to 2028."],
  [{ make: "  " }, "make: Enter the make."],
  [{ model: "x".repeat(40) }, undefined],
  [{ model: "x".repeat(41) }, "model: Use at most 40 characters."],
])("vehicle %j: %s", (typed, message) => expect(refusalOf(readVehicle(typed))).toBe(message));

test.each([
  [{ type: "custom" }, "title: Enter a title for a custom deadline."],
  [{ type: "custom", title: "\u200b" }, "title: Enter a title for a custom deadline."],
  [{ title: "\u200b", amount: "\u200b" }, undefined],
  [{ dueDate: "" }, "dueDate: Choose the due date."],
  [{ dueDate: "2027-02-30" }, "dueDate: Not a real date in the form YYYY-MM-DD."],
  [{ dueDate: "0027-02-03" }, "dueDate: Choose a year from 1900 to 2199."],
  [{ dueDate: "2001-01-01" }, undefined],
  [{ vehicleId: "" }, "vehicleId: Choose a vehicle."],
  [{ notes: "x".repeat(2001) }, "notes: Use at most 2,000 characters."],
  [{ reminderOffsetsDays: [1, 1] }, "reminderOffsetsDays: Each reminder needs a day of its own."],
  [{ reminderOffsetsDays: [0, 1, 2, 3, 4, 5] }, "reminderOffsetsDays: Choose at most 5 reminders."],
  [{ reminderOffsetsDays: [366] }, "reminderOffsetsDays,0: Enter whole days from 0 to 365."],
])("deadline rule %#", (typed, message) => expect(refusalOf(readDeadline(typed))).toBe(message));

test("the title defaults to the type's label, and only some types keep a mileage threshold", () => {
  expect(readDeadline({ type: "road_tax", mileageThresholdKm: "nonsense" }).data).toMatchObject({
    title: "Road tax",
    mileageThresholdKm: null,
    notes: null,
    amount: null,
  });
  expect(
    readDeadline({ type: "tyres", mileageThresholdKm: "60.000" }).data.mileageThresholdKm,
  ).toBe(60_000);
});

test("a completion date is today unless it is chosen, and never in the future", () => {
  const read = (completedAt) =>
    createCompletionSchema({ unit: "mi" }, TODAY, "en-US").safeParse({
      completedAt,
      amount: "",
      completedKm: "100",
    });
  expect(read(null).data).toEqual({ completedAt: TODAY, amount: null, completedKm: 161 });
  expect(refusalOf(read("2027-01-07"))).toMatch("cannot be in the future");
  expect(refusalOf(read(""))).toBe("completedAt: Choose the completion date.");
});

test.each([
  ["12.500", "ar-KW", "Type 12.50, or 12500 if you mean thousands."],
  ["12,500", "fr-TN", "Type 12,50, or 12500 if you mean thousands."],
  ["0.125", "en-US", "Type 0.13."],
])("%s in %s is refused with each reading", (amount, locale, advice) => {
  expect(refusalOf(readDeadline({ amount }, locale))).toBe(
    `amount: Use at most two decimals. ${advice}`,
  );
});

test.each(["9".repeat(20), "9".repeat(100_000), "1 ".repeat(50_000), "e\u0301".repeat(50_000)])(
  "oversized text %# is refused in the app's own words, in every field",
  (text) => {
    const fill = (names: string) =>
      Object.fromEntries(names.split(" ").map((name) => [name, text]));
    const issues = [
      readVehicle(fill("plate year mileageKm")),
      readDeadline({
        type: "tyres",
        ...fill("dueDate amount mileageThresholdKm repeatMonths repeatDistance"),
      }),
    ].flatMap(({ error }) => error.issues);
    expect(new Set(issues.map(({ path }) => path[0])).size).toBe(8);
    for (const { message } of issues) expect(message).toMatch(/^(?!Invalid|Too )[A-Z].+\.$/);
  },
);

test("a sold vehicle's plate is free, and it can be edited while another has that plate", () => {
  const sold = sampleVehicle({ soldOn: TODAY });
  expect(readVehicle({}, [sold]).success).toBe(true);
  expect(readVehicle({}, [sold, panda], sold).success).toBe(true);
});

test("typing a unit chooses it, and an untouched mileage keeps its kilometres in any unit", () => {
  expect(readVehicle({ mileageKm: "100 mi" }).data.distanceUnit).toBe("mi");
  const stored = { text: "45001", unit: "km", storedKm: 45_001 } as const;
  const inMiles = changeUnit(stored, "mi");
  expect([inMiles.text, changeUnit(inMiles, "km")]).toEqual(["27962", stored]);
  expect(changeUnit({ ...stored, text: "30000 km" }, "mi").text).toBe("30000");
  const original = sampleVehicle({ mileageKm: 45_001 });
  expect(readVehicle({ mileageKm: "27962", distanceUnit: "mi" }, [], original).data).toMatchObject({
    mileageKm: 45_001,
  });
});

const MONTH_END = { months: 6, from: "due", day: 31 } as const;

test.each([
  ["nothing set", {}, null],
  ["never", { isRepeating: false, repeatMonths: "nonsense" }, "never"],
  ["months", { repeatMonths: " 6 " }, { months: 6, from: "due" }],
  ["only the start", { type: "inspection", repeatFrom: "done" }, { months: 24, from: "done" }],
  ["a distance on insurance", { repeatDistance: "100" }, null],
  [
    "miles",
    { vehicleId: mini.id, type: "tyres", repeatDistance: "10,000" },
    { months: 6, from: "due", km: 16_093 },
  ],
  [
    "another month's end",
    { ...toRepeatValues(MONTH_END, "2027-12-31", "km"), dueDate: "2027-11-30" },
    MONTH_END,
  ],
  [
    "a day changed by the owner",
    { ...toRepeatValues(MONTH_END, "2027-12-31", "km"), dueDate: "2027-12-15" },
    { months: 6, from: "due" },
  ],
  [
    "the month's end chosen in this form",
    { ...toRepeatValues(MONTH_END, null, "km"), dueDate: "2027-12-15" },
    MONTH_END,
  ],
])("the repeat rule with %s", (_name, typed, repeat) => {
  expect(readDeadline(typed).data.repeat).toEqual(repeat);
});

test.each([
  [{ repeatMonths: "0" }, "repeatMonths: Enter whole months from 1 to 120."],
  [{ repeatMonths: "121" }, "repeatMonths: Enter whole months from 1 to 120."],
  [
    { type: "tyres", repeatDistance: "0" },
    "repeatDistance: Enter whole kilometres from 1 to 2,000,000.",
  ],
])("repeat rule %j is refused", (typed, message) => {
  expect(refusalOf(readDeadline(typed))).toBe(message);
});
