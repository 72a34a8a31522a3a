import type { Color } from "@/theme/tokens";

/** A status shows as a tint under full-strength text, and always in words too. */
export type Tone = "neutral" | "accent" | "success" | "warning" | "danger";

/** Tells categories apart, and says nothing about status. */
export type Hue = "blue" | "violet" | "teal" | "pink" | "olive" | "slate";

export const HUE_TINTS: Record<Hue, string> = {
  blue: "bg-blue/tint",
  violet: "bg-violet/tint",
  teal: "bg-teal/tint",
  pink: "bg-pink/tint",
  olive: "bg-olive/tint",
  slate: "bg-slate/tint",
};

export const TONES: Record<Tone, { color: TextColor; tint: string }> = {
  neutral: { color: "ink-soft", tint: "bg-ink-soft/tint" },
  accent: { color: "accent", tint: "bg-accent/tint" },
  success: { color: "success", tint: "bg-success/tint" },
  warning: { color: "warning", tint: "bg-warning/tint" },
  danger: { color: "danger", tint: "bg-danger/tint" },
};

export const TEXT_COLORS = {
  ink: "text-ink",
  "ink-soft": "text-ink-soft",
  "ink-faint": "text-ink-faint",
  "on-brand": "text-on-brand",
  page: "text-page",
  accent: "text-accent",
  success: "text-success",
  warning: "text-warning",
  danger: "text-danger",
} satisfies Partial<Record<Color, string>>;

export type TextColor = keyof typeof TEXT_COLORS;
