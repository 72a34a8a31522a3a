// The one source of the look. Tailwind reads it for classes, and code for icons and native props.
// Depth is a surface step plus a hairline, never a shadow. All text pairs meet WCAG AA.

const light = {
  page: "#FFFFFF",
  panel: "#F6F6F9",
  raised: "#F0F0F4",
  pressed: "#E8E8ED",
  ink: "#0E0E11",
  "ink-soft": "#53535A",
  "ink-faint": "#666670",
  edge: "#E5E5EB",
  "edge-firm": "#878792",
  brand: "#22C55E",
  "on-brand": "#0E0E11",
  /** Links and selection. */
  accent: "#14652F",
  success: "#166534",
  warning: "#92400E",
  danger: "#B91C1C",
  /** Tints for categories. They keep clear of the hues that mean urgency. */
  blue: "#1D4ED8",
  violet: "#6D28D9",
  teal: "#0B6B64",
  pink: "#A21CAF",
  olive: "#52660A",
  slate: "#475569",
};

export type Color = keyof typeof light;

const dark: Record<Color, string> = {
  page: "#000000",
  panel: "#0F0F12",
  raised: "#16161A",
  pressed: "#1C1C21",
  ink: "#F6F6F7",
  "ink-soft": "#9B9BA4",
  "ink-faint": "#85858F",
  edge: "#1E1E23",
  "edge-firm": "#6A6A74",
  brand: "#22C55E",
  "on-brand": "#0E0E11",
  accent: "#4ADE80",
  success: "#1FC16B",
  warning: "#F5A623",
  danger: "#FF5247",
  blue: "#60A5FA",
  violet: "#A78BFA",
  teal: "#2DD4BF",
  pink: "#F08BE6",
  olive: "#BEDB39",
  slate: "#A3B2C7",
};

export const COLORS = { light, dark };

/** Size and line height, in points. */
export const TYPE_SCALE = {
  hero: [30, 34],
  banner: [28, 34],
  headline: [22, 28],
  title: [18, 24],
  subtitle: [16, 22],
  control: [15, 20],
  tag: [13, 18],
  eyebrow: [11, 14],
  input: [16, 24],
  body: [14, 20],
  caption: [12, 16],
  chart: [10, 14],
} as const;

/** A phone picks a bundled weight by family name. */
export const FONTS = {
  regular: "DMSans_400Regular",
  strong: "DMSans_600SemiBold",
  stronger: "DMSans_700Bold",
  strongest: "DMSans_800ExtraBold",
  plate: "DMMono_500Medium",
} as const;

export const RADII = { chip: 8, control: 12, card: 16, hero: 20, sheet: 28 } as const;

export const TINT_OPACITY = 0.12;

/** A screen lower than this, in points of text, has no room for extras above its list. */
export const SHORT_SCREEN_HEIGHT = 760;

export const GUTTER = 16;
export const COLUMN_WIDTH = 640;
