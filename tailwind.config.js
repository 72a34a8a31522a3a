const { spacing } = require("tailwindcss/defaultTheme");

const {
  COLORS,
  COLUMN_WIDTH,
  FONTS,
  RADII,
  TINT_OPACITY,
  TYPE_SCALE,
} = require("./src/theme/tokens.ts");

const mapValues = (table, convert) =>
  Object.fromEntries(Object.entries(table).map(([name, value]) => [name, convert(value, name)]));

const channels = (hex) =>
  hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16))
    .join(" ");

const variables = (colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, hex]) => [`--${name}`, channels(hex)]));

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: ["./app/**/*.tsx", "./src/{shell,screens,components}/**/*.{ts,tsx}"],
  presets: [require("nativewind/preset")],
  // The colours follow the system's scheme either way. With "media", NativeWind throws in a
  // browser's development build.
  darkMode: (process.env.NATIVEWIND_OS ?? "web") === "web" ? "class" : "media",
  theme: {
    // Type is in rem and spacing in px, so a larger text setting grows only the text, as on a phone.
    // The hero figure is large already, and must fit inside its ring.
    fontSize: mapValues(TYPE_SCALE, (sizes, name) =>
      sizes.map((size) => (name === "hero" ? `${size}px` : `${size / 16}rem`)),
    ),
    spacing: mapValues(spacing, (size) =>
      size.endsWith("rem") ? `${parseFloat(size) * 16}px` : size,
    ),
    fontFamily: mapValues(FONTS, (family) => [family, "sans-serif"]),
    extend: {
      colors: mapValues(COLORS.light, (_, name) => `rgb(var(--${name}) / <alpha-value>)`),
      borderRadius: mapValues(RADII, (radius) => `${radius}px`),
      maxWidth: { column: `${COLUMN_WIDTH}px` },
      opacity: { tint: String(TINT_OPACITY) },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ":root": variables(COLORS.light),
        "@media (prefers-color-scheme: dark)": { ":root": variables(COLORS.dark) },
      }),
  ],
};
