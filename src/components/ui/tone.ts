import type { Colour } from "@/theme/tokens";

/** A status shows as a tint under full-strength text, and always in words too. */
export type Tone = "calm" | "done" | "soon" | "late";

export const TONES: Record<Tone, { colour: TextColour; tint: string }> = {
  calm: { colour: "ink-soft", tint: "bg-ink-soft/tint" },
  done: { colour: "done", tint: "bg-done/tint" },
  soon: { colour: "soon", tint: "bg-soon/tint" },
  late: { colour: "late", tint: "bg-late/tint" },
};

export const TEXT_COLOURS = {
  ink: "text-ink",
  "ink-soft": "text-ink-soft",
  "ink-faint": "text-ink-faint",
  "on-brand": "text-on-brand",
  done: "text-done",
  soon: "text-soon",
  late: "text-late",
} satisfies Partial<Record<Colour, string>>;

export type TextColour = keyof typeof TEXT_COLOURS;
