import * as fc from "fast-check";

import * as field from "./fields";

const plate = field.plate.limits;

/** As the form of release 1.0.0 stored a plate. */
const plateOf100 = (typed: string) =>
  typed
    .normalize("NFKC")
    .replace(/[\s\p{Pd}\p{Cf}.·•・:_/]/gu, "")
    .toUpperCase();

test("every plate that 1.0.0 could store restores unchanged", () => {
  const tricky = fc.constantFrom(..."Aa1´¨ˆ˜ßǰΐᾳͺŉﬃ㍿ －.\u0301\u0323\u0345\u200d가ᅡᆨ𐐨");
  const anyLetter = fc.nat(0xffff).map((code) => String.fromCharCode(code));
  const stored = fc
    .string({ unit: fc.oneof(tricky, anyLetter), minLength: 1, maxLength: 6 })
    .map(plateOf100)
    .filter((text) => /^[\p{L}\p{M}\p{N}]{2,10}$/u.test(text));
  fc.assert(
    fc.property(stored, (text) => plate.safeParse(text).data === text),
    { seed: 1, numRuns: 5_000, examples: [["A\u0301"]] },
  );
});

test.each([
  ["ab-123 cd", "AB123CD"],
  ["ＡＢ１２", "AB12"],
  ["A", undefined],
  ["AB#12", undefined],
  ["ABCDEFGHIJK", undefined],
])("another program's plate %s restores as %s", (written, restored) => {
  expect(plate.safeParse(written).data).toBe(restored);
});
