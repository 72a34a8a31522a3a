import { DEADLINE_HUES } from "@/components/deadlines/deadline-icons";

import { COLORS, TINT_OPACITY } from "./tokens";

jest.mock("react-native-svg", () => ({}));

/** WCAG AA for text, which is stricter than the 3 that an icon needs. */
const AA = 4.5;

const toRgb = (hex: string) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

function luminance(rgb: number[]) {
  const [red, green, blue] = rgb.map((part) =>
    part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The contrast of a colour with its own tint, laid over a surface. */
function contrastOnTint(color: string, surface: string, opacity = TINT_OPACITY) {
  const tint = toRgb(surface).map((part, index) => part + (toRgb(color)[index] - part) * opacity);
  const [darker, lighter] = [toRgb(color), tint].map(luminance).sort((left, right) => left - right);
  return (lighter + 0.05) / (darker + 0.05);
}

test("the measure agrees with WCAG's known pairs", () => {
  expect(contrastOnTint("#000000", "#FFFFFF", 0)).toBeCloseTo(21);
  expect(contrastOnTint("#777777", "#FFFFFF", 0)).toBeCloseTo(4.48);
});

describe.each(["light", "dark"] as const)("in the %s scheme", (scheme) => {
  const colors = COLORS[scheme];
  const hues = Object.values(DEADLINE_HUES);

  test.each([...hues, "accent", "success", "warning", "danger"] as const)(
    "%s meets WCAG AA on its tint, over every surface",
    (name) => {
      for (const surface of [colors.page, colors.panel, colors.raised])
        expect(contrastOnTint(colors[name], surface)).toBeGreaterThanOrEqual(AA);
    },
  );

  test("no two types share a tint, and none has the colour of a status", () => {
    const used = [...hues, "success", "warning", "danger"].map((name) => colors[name]);
    expect(new Set(used).size).toBe(used.length);
  });
});
