import * as fc from "fast-check";

import { dueIn } from "@tests/support/households";
import { TODAY } from "@tests/support/now";
import { sampleVehicle } from "@tests/support/samples";

import { formatTotal, getTotal, getTotalToPay, getYearAhead } from "./totals";

const panda = sampleVehicle();
const costing = (amount: number | null, days = 5) => dueIn(panda, "tyres", days, { amount });
const dueOn = (dueDate: string) => dueIn(panda, "tyres", 0, { dueDate, amount: 10 });

test("sums are exact to the cent", () => {
  expect(getTotal([0.1, 0.2].map((amount) => costing(amount))).amount).toBe(0.3);
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 0, max: 99_999_999_999 }), { maxLength: 40 }),
      (cents) => {
        const exact = cents.reduce((sum, each) => sum + each, 0);
        expect(getTotal(cents.map((each) => costing(each / 100))).amount).toBe(exact / 100);
      },
    ),
    { seed: 1 },
  );
});

test("what is to pay takes everything overdue and runs to day 90", () => {
  const open = [
    costing(1, -400),
    costing(20, 0),
    costing(null, 40),
    costing(300, 90),
    costing(4000, 91),
  ];
  expect(getTotalToPay(open, TODAY)).toEqual({ count: 4, amount: 321, missing: 1 });
});

test("the year ahead runs from today to the end of the twelfth month", () => {
  const days = ["2027-01-30", "2027-01-31", "2027-02-28", "2027-12-31", "2028-01-01"];
  const months = getYearAhead(days.map(dueOn), "2027-01-31");
  expect(months.map(({ count }) => count)).toEqual([1, 1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1]);
  expect(months[0].deadlines[0].dueDate).toBe("2027-01-31");
  expect(getYearAhead([], "2027-08-31").map(({ month }) => month)).toEqual(
    ["08", "09", "10", "11", "12"]
      .map((month) => `2027-${month}`)
      .concat(["01", "02", "03", "04", "05", "06", "07"].map((month) => `2028-${month}`)),
  );
});

test.each([
  [[12.5, 0], "2 deadlines · €12.50"],
  [[0], "1 deadline · €0.00"],
  [[12.5, null], "2 deadlines · at least €12.50"],
  [[null], "1 deadline"],
])("amounts of %j read “%s”", (amounts, expected) => {
  expect(formatTotal(getTotal(amounts.map((amount) => costing(amount))), "EUR")).toBe(expected);
});
