import * as fc from "fast-check";

import typedValues from "@tests/fixtures/cases/typed-values.json";
import { TODAY } from "@tests/support/now";
import { deadlineFields, sampleVehicle, vehicleFields } from "@tests/support/samples";

import { createCompletionDateSchema, createDeadlineSchema, createVehicleSchema } from "./forms";

const panda = sampleVehicle();

const readVehicle = (typed: object, others = []) =>
  createVehicleSchema(others, TODAY).safeParse({
    ...vehicleFields(),
    year: "2019",
    mileageKm: "0",
    ...typed,
  });

const readDeadline = (typed: object, locale = "en-US") =>
  createDeadlineSchema(locale).safeParse({
    ...deadlineFields(panda.id),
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
  { field: "amount", typed: "5k", locale: "en-US", value: null },
  { field: "amount", typed: "0,125", locale: "en-US", value: null },
  { field: "amount", typed: "1.234.56", locale: "en-US", value: null },
  { field: "amount", typed: "€", locale: "en-US", value: null },
  { field: "mileage", typed: " 45000KM ", value: 45000 },
  { field: "mileage", typed: "045000", value: 45000 },
  { field: "mileage", typed: "45000 mi", value: null },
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

test("a completion date is never in the future", () => {
  expect(createCompletionDateSchema(TODAY).safeParse(TODAY).data).toBe(TODAY);
  expect(refusalOf(createCompletionDateSchema(TODAY).safeParse("2027-01-07"))).toMatch(
    "cannot be in the future",
  );
});
