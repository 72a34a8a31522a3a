import * as fc from "fast-check";

import { dueIn } from "@tests/support/households";
import { sampleVehicle } from "@tests/support/samples";

import { formatTotal, getTotal } from "./totals";

const panda = sampleVehicle();
const costing = (amount: number | null) => dueIn(panda, "tyres", 5, { amount });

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

test.each([
  [[12.5, 0], "2 deadlines · €12.50"],
  [[0], "1 deadline · €0.00"],
  [[12.5, null], "2 deadlines · at least €12.50"],
  [[null], "1 deadline"],
])("amounts of %j read “%s”", (amounts, expected) => {
  expect(formatTotal(getTotal(amounts.map((amount) => costing(amount))), "EUR")).toBe(expected);
});
